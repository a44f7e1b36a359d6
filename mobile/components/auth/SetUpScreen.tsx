import { useTranslation } from "react-i18next";
import { Onboarding } from "@/components/business/Onboarding";
import { Button } from "@/components/ui/Button";
import { HeaderAction } from "@/components/ui/HeaderAction";
import { NothingHere, Waiting } from "@/components/ui/NothingHere";
import { Screen } from "@/components/ui/Screen";
import { problemText } from "@/lib/i18n";
import { useBooksStatus } from "@/lib/store/books";
import { signOut, startSession } from "@/lib/store/session";
import { syncNow, useSyncStatus } from "@/lib/store/sync-status";
import { confirmSignOut } from "./confirm-sign-out";

/** Between signing in and having books to show. Onboarding starts only once the server has said that there are none. */
export function SetUpScreen() {
  const { t } = useTranslation();
  const phase = useBooksStatus((status) => status.phase);
  const problem = useBooksStatus((status) => status.problem ?? "storage");
  const online = useSyncStatus((status) => status.online);
  if (phase === "needs-onboarding") return <Onboarding />;
  if (phase === "unreadable") {
    return (
      <Screen kind="alone" title={t("common.appName")}>
        <NothingHere
          icon="lock-closed-outline"
          title={t("auth.unreadable")}
          text={t(`auth.unreadableBecause.${problem}`)}
        >
          <Button label={t("common.retry")} onPress={startSession} />
          {problem === "storage" && <Button kind="danger" label={t("auth.eraseAndSignOut")} onPress={signOut} />}
        </NothingHere>
      </Screen>
    );
  }
  return (
    <Screen
      kind="alone"
      title={t("common.appName")}
      actions={
        <HeaderAction label={t("settings.signOut")} onPress={async () => (await confirmSignOut()) && signOut()} />
      }
    >
      {online ? (
        <Waiting text={t("common.loading")} />
      ) : (
        <NothingHere icon="cloud-offline-outline" title={problemText("unreachable")} text={t("auth.firstSyncNeeded")}>
          <Button label={t("common.retry")} onPress={syncNow} />
        </NothingHere>
      )}
    </Screen>
  );
}
