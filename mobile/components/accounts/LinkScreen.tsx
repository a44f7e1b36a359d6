import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Waiting } from "@/components/ui/NothingHere";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useLinking } from "@/lib/banks/use-linking";
import { problemText } from "@/lib/i18n";
import { openTab } from "@/lib/navigation/destinations";
import { useBooks, useBooksStatus } from "@/lib/store/books";
import { useSyncStatus } from "@/lib/store/sync-status";
import { BankMessageNotices } from "./BankMessageNotices";
import { LinkResult } from "./LinkResult";
import { SetupTokenForm } from "./SetupTokenForm";

const WORTH_RETRYING = ["unreachable", "bank_unreachable"];

/** With an `account` in its address, it relinks that account's bank. */
export function LinkScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ account?: string }>();
  const { accounts } = useBooks();
  const [relinked] = useState(() => accounts.find(({ id }) => id === params.account));
  const online = useSyncStatus((status) => status.online);
  const isComplete = useBooksStatus(({ complete }) => complete);
  const { step, busy, problem, bankMessages, begin, choose, submitToken, retry } = useLinking(relinked);
  const isUnstarted = step.name === "opening";

  useEffect(() => {
    if (online && isComplete && isUnstarted) begin();
  }, [online, isComplete, isUnstarted, begin]);

  const title = t(relinked ? "accounts.linking.relinkTitle" : "accounts.linking.title");
  if (step.name === "linked") {
    return (
      <Screen title={title} footer={<Button label={t("accounts.linking.toInbox")} onPress={() => openTab("/")} />}>
        <LinkResult outcome={step.outcome} />
      </Screen>
    );
  }
  const canRetry = problem && WORTH_RETRYING.includes(problem);
  const isWaiting = step.name !== "token" && (busy || (isUnstarted && online && !problem));
  return (
    <Screen title={title}>
      {!online && !problem && <Notice icon="cloud-offline-outline" text={t("accounts.linkOffline")} />}
      {problem && (
        <Notice
          kind="danger"
          text={problemText(problem)}
          action={canRetry ? { label: t("common.retry"), onPress: retry } : undefined}
        />
      )}
      <BankMessageNotices messages={bankMessages} />
      {problem === "institution_not_supported" && (
        <>
          <Button
            label={t("accounts.linking.addByHand")}
            icon="add"
            onPress={() => router.replace("/transaction/new")}
          />
          <Button
            kind="plain"
            label={t("accounts.import")}
            icon="document-text-outline"
            onPress={() => router.replace("/import")}
          />
        </>
      )}
      {isWaiting && (
        <Waiting text={t(isUnstarted && !relinked ? "accounts.linking.loading" : "accounts.linking.working")} />
      )}
      {step.name === "choosing" && !busy && (
        <Section caption={t("accounts.linking.choose")}>
          <Card>
            {step.institutions.map(({ id, name }) => (
              <ListRow
                key={id}
                icon={id === "other" ? "help-circle-outline" : "business-outline"}
                title={t(`accounts.linking.institutions.${id}`, { defaultValue: name })}
                detail={id.startsWith("sample") ? t("accounts.linking.madeUp") : undefined}
                disabled={!online}
                onPress={() => choose(id)}
              />
            ))}
          </Card>
          <AppText variant="small" tone="secondary">
            {t("accounts.linking.intro")}
          </AppText>
        </Section>
      )}
      {step.name === "token" && (
        <SetupTokenForm
          setupUrl={step.link.setupUrl}
          busy={busy}
          disabled={!online}
          onSubmit={(token) => submitToken(step.link, token)}
        />
      )}
    </Screen>
  );
}
