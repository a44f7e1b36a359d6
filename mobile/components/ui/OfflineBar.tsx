import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSyncStatus } from "@/lib/store/sync-status";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function OfflineBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const waiting = useSyncStatus((status) => (status.online ? null : status.waiting));
  if (waiting === null) return null;
  return (
    <View role="status" style={styles.bar}>
      <Icon name="cloud-offline-outline" size={15} tone="onAmber" />
      <AppText variant="label" tone="onAmber">
        {waiting > 0 ? t("common.offlineWaiting", { count: waiting }) : t("common.offline")}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    backgroundColor: palette.amber,
  },
}));
