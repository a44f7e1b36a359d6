import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/lib/theme/styles";
import { CROWDED_TEXT_SCALE, SIZE, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { HeaderAction } from "./HeaderAction";

interface Props {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, onBack, actions }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, minHeight: top + SIZE.header }]}>
      {onBack && <HeaderAction label={t("common.back")} icon="arrow-back" onPress={onBack} />}
      <AppText
        variant="title"
        tone="onBar"
        role="heading"
        aria-level={1}
        maxFontSizeMultiplier={CROWDED_TEXT_SCALE}
        style={[styles.title, !onBack && styles.first]}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 6,
    backgroundColor: palette.bar,
    borderBottomWidth: 1,
    borderColor: palette.barBorder,
  },
  title: { flex: 1, paddingVertical: SPACE.xs },
  first: { paddingLeft: 10 },
}));
