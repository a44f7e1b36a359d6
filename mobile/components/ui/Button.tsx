import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { themedStyles, usePalette } from "@/lib/theme/styles";
import { SIZE, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

const TONE_OF_KIND = { primary: "onGold", plain: "text", danger: "danger", link: "goldText" } as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof TONE_OF_KIND;
  icon?: IconName;
  /** What a screen reader says, where the label alone would not tell one button from the next. */
  spokenLabel?: string;
  disabled?: boolean;
  busy?: boolean;
  /** For a crowded bar, as the tabs and the header have. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = "primary",
  icon,
  spokenLabel,
  disabled,
  busy,
  style,
  maxFontSizeMultiplier,
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONE_OF_KIND[kind];
  return (
    <Tappable
      label={spokenLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.content, kind !== "link" && styles.box, kind === "primary" && styles.primary, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <AppText
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        variant={kind === "link" ? "action" : "strong"}
        tone={tone}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  content: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  box: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  primary: { backgroundColor: palette.gold, borderColor: palette.gold },
  label: { textAlign: "center" },
}));
