import { zodResolver } from "@hookform/resolvers/zod";
import { openAccounts } from "@tracker/core/accounts/accounts";
import type { Transaction } from "@tracker/core/records/transaction";
import { type BulkEdit, startsWithTax } from "@tracker/core/transactions/bulk";
import { businessUseForm } from "@tracker/core/transactions/small-forms";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CategorySheet } from "@/components/categories/CategorySheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CheckRow } from "@/components/ui/CheckRow";
import { FormText } from "@/components/ui/form-fields";
import { ListRow } from "@/components/ui/ListRow";
import { Panel } from "@/components/ui/Panel";
import { useFormat } from "@/lib/i18n/format";
import { useBooks } from "@/lib/store/books";
import { accountLabel, counted } from "@/lib/transactions/wording";

export type BulkPanel = "menu" | "category" | "business-use" | "account";

interface Props {
  onApply: (bulk: BulkEdit) => void;
  onClose: () => void;
}

export function BulkMenu({
  onOpen,
  onApply,
  onDelete,
  onClose,
}: Props & { onOpen: (panel: BulkPanel) => void; onDelete: () => void }) {
  const { t } = useTranslation();
  const isRegistered = useBooks().business.salesTaxRegistered;
  return (
    <Panel title={t("transactions.bulk.menu")} onClose={onClose}>
      <Card>
        <ListRow
          icon="pie-chart-outline"
          title={t("transactions.bulk.businessUse")}
          onPress={() => onOpen("business-use")}
        />
        <ListRow icon="card-outline" title={t("transactions.bulk.account")} onPress={() => onOpen("account")} />
        {isRegistered && (
          <ListRow
            icon="calculator-outline"
            title={t("transactions.bulk.tax")}
            detail={t("transactions.bulk.taxDetail")}
            trailing={false}
            onPress={() => onApply({ kind: "suggested-tax" })}
          />
        )}
        <ListRow
          icon="file-tray-outline"
          title={t("transactions.bulk.unsort")}
          trailing={false}
          onPress={() => onApply({ kind: "classify", classification: "unsorted" })}
        />
      </Card>
      <Button kind="danger" icon="trash-outline" label={t("common.delete")} onPress={onDelete} />
    </Panel>
  );
}

export function BulkCategorySheet({ rows, onApply, onClose }: Props & { rows: readonly Transaction[] }) {
  const { t } = useTranslation();
  const books = useBooks();
  const [withTax, setWithTax] = useState(() => startsWithTax(books, rows));
  const header = books.business.salesTaxRegistered && (
    <Card>
      <CheckRow
        label={t("transactions.bulk.tax")}
        detail={t("transactions.bulk.taxDetail")}
        checked={withTax}
        onChange={setWithTax}
      />
    </Card>
  );
  return (
    <CategorySheet
      title={t("transactions.bulk.categoryFor", counted(rows.length))}
      subject={null}
      header={header}
      onPick={(categoryId) => onApply({ kind: "category", categoryId, withTax })}
      onClose={onClose}
    />
  );
}

export function BusinessUsePanel({ onApply, onClose }: Props) {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const { control, handleSubmit } = useForm({
    defaultValues: { businessUsePct: "" },
    resolver: zodResolver(businessUseForm(decimalMark)),
  });
  const submit = handleSubmit(({ businessUsePct }) => onApply({ kind: "business-use", businessUsePct }));
  return (
    <Panel
      title={t("transactions.bulk.businessUse")}
      onClose={onClose}
      footer={<Button label={t("transactions.apply")} onPress={submit} />}
    >
      <FormText
        control={control}
        name="businessUsePct"
        label={t("transactions.businessUse")}
        hint={t("transactions.businessUseHint")}
        unit="%"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => submit()}
      />
    </Panel>
  );
}

export function BulkAccountPanel({ onApply, onClose }: Props) {
  const { t } = useTranslation();
  const { accounts } = useBooks();
  return (
    <Panel title={t("transactions.bulk.account")} onClose={onClose}>
      <Card>
        {openAccounts(accounts).map((account) => (
          <ListRow
            key={account.id}
            title={accountLabel(account)}
            trailing={false}
            onPress={() => onApply({ kind: "account", accountId: account.id })}
          />
        ))}
      </Card>
    </Panel>
  );
}
