import { View } from "react-native";
import { themedStyles } from "@/lib/theme/styles";
import { HAS_LARGE_TEXT, SIZE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

const LOOKS = {
  warning: { icon: "alert-circle-outline", tone: "goldText" },
  danger: { icon: "warning-outline", tone: "danger" },
  info: { icon: "information-circle-outline", tone: "secondary" },
} as const;

interface Props {
  text: string;
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  /** The whole notice leads to its fix. */
  action?: { label: string; onPress: () => void };
}

export function Notice({ text, kind = "warning", icon, action }: Props) {
  const styles = useStyles();
  const style = [styles.notice, styles[kind]];
  const content = (
    <>
      {!HAS_LARGE_TEXT && <Icon name={icon ?? LOOKS[kind].icon} tone={LOOKS[kind].tone} />}
      <AppText variant="label" style={styles.text} role={kind === "danger" ? "alert" : undefined}>
        {text}
      </AppText>
      {action && (
        <AppText variant="action" tone="goldText" style={styles.action}>
          {action.label}
        </AppText>
      )}
    </>
  );
  if (!action) return <View style={style}>{content}</View>;
  return (
    <Tappable label={`${text} ${action.label}`} onPress={() => action.onPress()} style={style}>
      {content}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: {
    flexDirection: HAS_LARGE_TEXT ? "column" : "row",
    alignItems: HAS_LARGE_TEXT ? "stretch" : "center",
    gap: 10,
    minHeight: SIZE.touch,
    paddingHorizontal: 12,
    paddingVertical: 10,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
    borderLeftWidth: 4,
  },
  warning: { borderLeftColor: palette.gold },
  danger: { borderLeftColor: palette.danger },
  info: { borderLeftColor: palette.faint },
  text: HAS_LARGE_TEXT ? {} : { flex: 1 },
  action: { maxWidth: HAS_LARGE_TEXT ? "100%" : "40%", textAlign: "right" },
}));
