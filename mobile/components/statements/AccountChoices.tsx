import { openAccounts } from "@tracker/core/accounts/accounts";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/ui/SelectField";
import { type ImportDraft, newAccountName } from "@/lib/banks/use-import-draft";
import { useBooks } from "@/lib/store/books";
import { accountLabel } from "@/lib/transactions/wording";

const NEW_ACCOUNT = "(new)";

/** One field for each account in the file. */
export function AccountChoices({ draft: { plan, sendTo } }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const existing = openAccounts(useBooks().accounts).map(({ id, name, mask }) => ({
    value: id,
    label: accountLabel({ name, mask }),
  }));
  return plan.accounts.map(({ source, account, isNew }) => {
    const name = accountLabel({ name: newAccountName(plan.statement.institution, source), mask: source.mask });
    return (
      <SelectField
        key={source.key}
        label={plan.accounts.length > 1 ? t("statements.account.labelFor", { name }) : t("statements.account.label")}
        choices={[{ value: NEW_ACCOUNT, label: t("statements.account.new", { name }) }, ...existing]}
        value={isNew ? NEW_ACCOUNT : account.id}
        onChange={(id) => sendTo(source.key, id === NEW_ACCOUNT ? undefined : id)}
      />
    );
  });
}
