import { removeAccount, transactionCount } from "@tracker/core/accounts/accounts";
import type { Account } from "@tracker/core/records/account";
import { ask } from "@/components/ui/dialogs";
import { save } from "@/components/ui/save";
import { showToast } from "@/components/ui/toasts";
import { dropAbandonedLinks } from "@/lib/banks/refresh";
import { currentDay } from "@/lib/hooks/use-today";
import { i18n } from "@/lib/i18n";
import { currentBooks } from "@/lib/store/books";

function askWhatToKeep(name: string, count: number) {
  const { t } = i18n;
  const title = t("accounts.remove.title", { name });
  if (count === 0) {
    const answers = [{ value: "keep", label: t("accounts.remove.confirm"), kind: "danger" }] as const;
    return ask({ title, message: t("accounts.remove.empty"), answers });
  }
  const answers = [
    { value: "keep", label: t("accounts.remove.keep"), kind: "primary" },
    { value: "delete", label: t("accounts.remove.delete"), kind: "danger" },
  ] as const;
  return ask({ title, message: t("accounts.remove.message", { count }), answers });
}

/** Resolves with whether the account was removed. */
export async function askAndRemove(account: Account): Promise<boolean> {
  const transactions = await askWhatToKeep(account.name, transactionCount(currentBooks(), account.id));
  if (!transactions) return false;
  const changes = removeAccount(currentBooks(), account, transactions, currentDay());
  const text = i18n.t("accounts.remove.done", { name: account.name });
  if (account.source === "manual") return Boolean(await save(changes, text));
  // The server drops the bank's credentials, which no undo could bring back.
  if (!(await save(changes))) return false;
  showToast({ text });
  void dropAbandonedLinks();
  return true;
}
