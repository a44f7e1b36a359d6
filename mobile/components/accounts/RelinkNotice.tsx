import { accountsToRelink, linksInUse } from "@tracker/core/banks/linked-accounts";
import type { Books } from "@tracker/core/books/books";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { refreshLinkedAccounts, useRefreshStatus } from "@/lib/banks/refresh";
import { useBooks } from "@/lib/store/books";
import { useSyncStatus } from "@/lib/store/sync-status";
import { BankMessageNotices } from "./BankMessageNotices";

const accountsOf = (books: Books) => books.accounts;

export const openRelink = (account: string) => router.push({ pathname: "/link-account", params: { account } });

/** Says why linked transactions are not arriving: an expired consent, a bank out of reach, or its own message. */
export function RelinkNotice() {
  const { t } = useTranslation();
  const accounts = useBooks(accountsOf);
  const expired = accountsToRelink(accounts);
  const messages = useRefreshStatus((status) => status.messages);
  const hasFailed = useRefreshStatus(({ failed, refreshing }) => failed && !refreshing);
  const online = useSyncStatus((status) => status.online);
  return (
    <>
      {expired.map(({ id, institution, name }) => (
        <Notice
          key={id}
          icon="unlink-outline"
          text={t("accounts.expired", { institution: institution || name })}
          action={{ label: t("accounts.relink"), onPress: () => openRelink(id) }}
        />
      ))}
      {hasFailed && online && (
        <Notice
          text={t("accounts.refreshFailed")}
          action={{ label: t("common.retry"), onPress: refreshLinkedAccounts }}
        />
      )}
      <BankMessageNotices messages={linksInUse({ accounts }).flatMap((linkId) => messages[linkId] ?? [])} />
    </>
  );
}
