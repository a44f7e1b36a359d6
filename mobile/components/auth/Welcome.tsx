import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";

const PROMISES = [
  { name: "sort", icon: "swap-horizontal-outline" },
  { name: "deduct", icon: "stats-chart-outline" },
  { name: "owe", icon: "calculator-outline" },
] as const;

export function Welcome() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <AppText variant="caption" tone="gold">
        {t("auth.audience")}
      </AppText>
      {PROMISES.map(({ name, icon }) => (
        <View key={name} style={styles.promise}>
          <Icon name={icon} tone="gold" />
          <AppText variant="rowTitle" tone="onBar">
            {t(`auth.promises.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.md,
    padding: 20,
    marginBottom: SPACE.xs,
    backgroundColor: palette.bar,
    borderWidth: 1,
    borderColor: palette.barBorder,
  },
  promise: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
}));
