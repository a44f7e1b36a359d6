import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { useSyncStatus } from "@/lib/store/sync-status";

export function RefusedNotice() {
  const { t } = useTranslation();
  const count = useSyncStatus(({ refused }) => refused.length);
  if (count === 0) return null;
  return (
    <Notice
      kind="danger"
      text={t("settings.refused.notice", { count })}
      action={{ label: t("common.fix"), onPress: () => router.push("/settings") }}
    />
  );
}
