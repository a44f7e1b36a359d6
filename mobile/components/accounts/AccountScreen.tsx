import { canRemoveAccount, openAccounts, setBusinessOnly, transactionCount } from "@tracker/core/accounts/accounts";
import { localDay } from "@tracker/core/calendar/day";
import type { Account } from "@tracker/core/records/account";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CheckRow } from "@/components/ui/CheckRow";
import { ListRow } from "@/components/ui/ListRow";
import { NothingHere, Waiting } from "@/components/ui/NothingHere";
import { Notice } from "@/components/ui/Notice";
import { save } from "@/components/ui/save";
import { Screen } from "@/components/ui/Screen";
import { Workings } from "@/components/ui/Workings";
import { useFormat } from "@/lib/i18n/format";
import { goBack, openImport, openMatches } from "@/lib/navigation/destinations";
import { useBooks, useBooksStatus } from "@/lib/store/books";
import { AccountFormPanel } from "./AccountFormPanel";
import { statusOf } from "./AccountRow";
import { openRelink } from "./RelinkNotice";
import { askAndRemove } from "./remove-account";

export function AccountScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = openAccounts(useBooks().accounts).find((each) => each.id === id);
  const isComplete = useBooksStatus(({ complete }) => complete);
  return (
    <Screen title={account?.name ?? t("common.places.accounts")}>
      {!isComplete && <Waiting text={t("common.loading")} />}
      {isComplete && account && <AccountDetails account={account} />}
      {isComplete && !account && (
        <NothingHere icon="card-outline" title={t("accounts.detail.missing")}>
          <Button kind="plain" label={t("common.back")} onPress={goBack} />
        </NothingHere>
      )}
    </Screen>
  );
}

function AccountDetails({ account }: { account: Account }) {
  const { t } = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const [isEditing, setEditing] = useState(false);
  const { id, name, institution, mask, lastSyncAt } = account;
  const status = statusOf(account);
  const relink = { label: t("accounts.relink"), onPress: () => openRelink(id) };

  const markBusinessOnly = (isOn: boolean) =>
    save(
      setBusinessOnly(books, account, isOn),
      t(isOn ? "accounts.businessOnlyOn" : "accounts.businessOnlyOff", { name }),
    );

  return (
    <>
      {status === "needs_reauth" && (
        <Notice
          icon="unlink-outline"
          text={t("accounts.expired", { institution: institution || name })}
          action={relink}
        />
      )}
      {status === "disconnected" && <Notice icon="unlink-outline" text={t("accounts.disconnected")} action={relink} />}
      <Workings
        rows={[
          { label: t("accounts.detail.status"), value: t(`accounts.status.${status}`) },
          { label: t("accounts.form.type"), value: t(`accounts.types.${account.type}`) },
          mask !== "" && { label: t("accounts.form.mask"), value: mask },
          lastSyncAt !== null && {
            label: t("accounts.detail.lastSync"),
            value: format.day(localDay(new Date(lastSyncAt))),
          },
          { label: t("accounts.detail.transactions"), value: format.quantity(transactionCount(books, id)) },
        ]}
      />
      <Card>
        <CheckRow
          role="switch"
          label={t("accounts.businessOnly")}
          detail={t("accounts.businessOnlyDetail")}
          checked={account.businessOnly}
          onChange={markBusinessOnly}
        />
      </Card>
      <Card>
        <ListRow
          icon="list-outline"
          title={t("accounts.detail.viewTransactions")}
          onPress={() => openMatches({ account: id })}
        />
        <ListRow icon="document-text-outline" title={t("accounts.import")} onPress={() => openImport(id)} />
        <ListRow
          icon="create-outline"
          title={t(status === "manual" ? "accounts.detail.edit" : "accounts.detail.rename")}
          onPress={() => setEditing(true)}
        />
      </Card>
      <Button
        kind="danger"
        icon="trash-outline"
        label={t("accounts.detail.remove")}
        disabled={!canRemoveAccount(books)}
        onPress={async () => (await askAndRemove(account)) && goBack()}
      />
      {!canRemoveAccount(books) && (
        <AppText variant="small" tone="secondary">
          {t("accounts.detail.lastAccount")}
        </AppText>
      )}
      {isEditing && <AccountFormPanel account={account} onClose={() => setEditing(false)} />}
    </>
  );
}
