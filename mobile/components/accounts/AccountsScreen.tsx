import { openAccounts } from "@tracker/core/accounts/accounts";
import { accountsToRelink } from "@tracker/core/banks/linked-accounts";
import type { Books } from "@tracker/core/books/books";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { HeaderAction } from "@/components/ui/HeaderAction";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { showToast } from "@/components/ui/toasts";
import { refreshLinkedAccounts } from "@/lib/banks/refresh";
import { openImport, openLinkAccount } from "@/lib/navigation/destinations";
import { currentBooks, useBooks } from "@/lib/store/books";
import { useSyncStatus } from "@/lib/store/sync-status";
import { AccountFormPanel } from "./AccountFormPanel";
import { AccountRow } from "./AccountRow";
import { RelinkNotice } from "./RelinkNotice";

const accountsOf = (books: Books) => openAccounts(books.accounts);

export function AccountsScreen() {
  const { t } = useTranslation();
  const accounts = useBooks(accountsOf);
  const online = useSyncStatus((status) => status.online);
  const [isAdding, setAdding] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const rowsOf = (source: string) =>
    accounts.filter((each) => each.source === source).map((each) => <AccountRow key={each.id} account={each} />);
  const [linked, manual] = [rowsOf("linked"), rowsOf("manual")];

  async function refresh() {
    setRefreshing(true);
    const { added, failed } = await refreshLinkedAccounts();
    setRefreshing(false);
    const isAnyExpired = accountsToRelink(currentBooks().accounts).length > 0;
    if (added > 0 || !(failed || isAnyExpired)) showToast({ text: t("accounts.refreshed", { count: added }) });
  }

  return (
    <Screen
      kind="more"
      title={t("common.places.accounts")}
      refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} />}
      actions={
        linked.length > 0 && (
          <HeaderAction
            icon="refresh"
            label={t("accounts.refresh")}
            onPress={refresh}
            disabled={!online || refreshing}
          />
        )
      }
    >
      <RelinkNotice />
      <Section caption={t("accounts.linked")}>
        {linked.length > 0 ? <Card>{linked}</Card> : <AppText tone="secondary">{t("accounts.noneLinked")}</AppText>}
        <Button label={t("accounts.link")} icon="link-outline" onPress={openLinkAccount} disabled={!online} />
        {!online && (
          <AppText variant="small" tone="secondary">
            {t("accounts.linkOffline")}
          </AppText>
        )}
      </Section>
      <Section caption={t("accounts.manual")}>
        {manual.length > 0 && <Card>{manual}</Card>}
        <Button kind="plain" label={t("accounts.import")} icon="document-text-outline" onPress={openImport} />
        <Button kind="plain" label={t("accounts.addManual")} icon="add" onPress={() => setAdding(true)} />
      </Section>
      {isAdding && <AccountFormPanel onClose={() => setAdding(false)} />}
    </Screen>
  );
}
