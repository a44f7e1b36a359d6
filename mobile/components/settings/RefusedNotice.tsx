import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { acknowledgeLoss, useSyncStatus } from "@/lib/store/sync-status";

/** About changes that will not reach the server by themselves: those that it refused, and those that were lost. */
export function RefusedNotice() {
  const { t } = useTranslation();
  const count = useSyncStatus(({ refused }) => refused.length);
  const hasLost = useSyncStatus(({ lostChanges }) => lostChanges);
  return (
    <>
      {hasLost && (
        <Notice
          kind="danger"
          text={t("common.lostChanges")}
          action={{ label: t("common.close"), onPress: acknowledgeLoss }}
        />
      )}
      {count > 0 && (
        <Notice
          kind="danger"
          text={t("settings.refused.notice", { count })}
          action={{ label: t("common.fix"), onPress: () => router.push("/settings") }}
        />
      )}
    </>
  );
}
