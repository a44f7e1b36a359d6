import { zodResolver } from "@hookform/resolvers/zod";
import type { Books } from "@tracker/core/books/books";
import { PROVINCES } from "@tracker/core/records/business";
import type { Transaction } from "@tracker/core/records/transaction";
import { usesQst } from "@tracker/core/sales-tax/registration";
import { figuresOfOption, rateOptions, type TaxFigures } from "@tracker/core/transactions/inbox-pick";
import { typedTaxForm } from "@tracker/core/transactions/small-forms";
import { openPortion } from "@tracker/core/transactions/sorting";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FormText } from "@/components/ui/form-fields";
import { ListRow } from "@/components/ui/ListRow";
import { Panel } from "@/components/ui/Panel";
import { Section } from "@/components/ui/Section";
import { SelectField } from "@/components/ui/SelectField";
import { SideBySide } from "@/components/ui/SideBySide";
import { useFormat } from "@/lib/i18n/format";
import { taxLabel } from "@/lib/transactions/tax-wording";

interface Props {
  books: Books;
  row: Transaction;
  figures: TaxFigures;
  onSet: (figures: TaxFigures) => void;
  onClose: () => void;
}

/** Another province's rate, or the figures on the receipt. */
export function TaxPanel({ books, row, figures, onSet, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { business } = books;
  const [province, setProvince] = useState(
    figures.taxChoice?.kind === "rate" ? figures.taxChoice.province : business.province,
  );
  const typed = (cents: number) => (cents ? format.typedCents(cents) : "");
  const { control, handleSubmit } = useForm({
    defaultValues: { gstHstCents: typed(figures.gstHstCents), pstCents: typed(figures.pstCents) },
    resolver: zodResolver(typedTaxForm(openPortion(books, row), format.decimalMark)),
  });
  // Figures that were left alone are still a rate, which can be repeated on other amounts.
  const submit = handleSubmit((entered) =>
    onSet(entered.gstHstCents === figures.gstHstCents && entered.pstCents === figures.pstCents ? figures : entered),
  );
  const amountField = {
    control,
    inputMode: "decimal",
    selectTextOnFocus: true,
    onSubmitEditing: () => submit(),
  } as const;
  return (
    <Panel
      title={t("inbox.tax.title")}
      onClose={onClose}
      footer={<Button label={t("transactions.apply")} onPress={submit} />}
    >
      <SelectField
        label={t("inbox.tax.province")}
        choices={PROVINCES.map((value) => ({ value, label: t(`common.provinces.${value}`) }))}
        value={province}
        onChange={setProvince}
      />
      <Card>
        {rateOptions(books, row, province)
          .map(figuresOfOption)
          .map((option) => {
            const title = taxLabel(business, option, row.date);
            return <ListRow key={JSON.stringify(option.taxChoice)} title={title} onPress={() => onSet(option)} />;
          })}
      </Card>
      <Section caption={t("inbox.tax.fromReceipt")}>
        <SideBySide>
          <FormText {...amountField} name="gstHstCents" label={t("inbox.tax.names.GST/HST")} />
          <FormText
            {...amountField}
            name="pstCents"
            label={t(usesQst(business) ? "inbox.tax.names.QST" : "inbox.tax.names.PST")}
          />
        </SideBySide>
      </Section>
    </Panel>
  );
}
