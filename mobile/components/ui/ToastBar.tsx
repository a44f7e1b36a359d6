import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { themedStyles } from "@/lib/theme/styles";
import { SIZE, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { HeaderAction } from "./HeaderAction";
import { hideToast, useShownToast } from "./toasts";

export function ToastBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const toast = useShownToast((state) => (isFocused ? state.toast : null));
  if (!toast) return null;
  const { text, action, failure } = toast;
  const act = () => {
    hideToast();
    action?.onPress();
  };
  return (
    <View style={styles.place}>
      <View role={failure ? "alert" : "status"} style={[styles.bar, failure && styles.failure]}>
        <AppText tone="onBar" maxFontSizeMultiplier={1.5} style={styles.text}>
          {text}
        </AppText>
        {action && <HeaderAction label={action.label} onPress={act} />}
        {failure && <HeaderAction label={t("common.close")} icon="close" onPress={hideToast} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: SPACE.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  bar: {
    width: "100%",
    maxWidth: SIZE.column,
    minHeight: SIZE.control,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    backgroundColor: palette.bar,
    borderWidth: 1,
    borderColor: palette.scheme === "dark" ? palette.faint : palette.bar,
  },
  failure: { borderLeftWidth: 4, borderLeftColor: palette.danger },
  text: { flex: 1, paddingVertical: SPACE.sm },
}));
