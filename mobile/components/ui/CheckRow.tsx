import { View } from "react-native";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** A switch acts at once; a tick box is part of a form. */
  role?: "checkbox" | "switch";
  disabled?: boolean;
}

/** A row for a `Card` that turns something on or off. */
export function CheckRow({ label, detail, checked, onChange, role = "checkbox", disabled }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      label={label}
      accessibilityHint={detail}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      {role === "checkbox" && <TickBox checked={checked} />}
      <View style={styles.words}>
        <AppText variant={role === "switch" ? "rowTitle" : "value"}>{label}</AppText>
        {detail ? (
          <AppText variant="small" tone="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {role === "switch" && (
        <View style={[styles.track, checked && styles.trackOn]}>
          <View style={[styles.knob, checked && styles.knobOn]} />
        </View>
      )}
    </Tappable>
  );
}

export function TickBox({ checked }: { checked: boolean }) {
  return <Icon name={checked ? "checkbox" : "square-outline"} tone={checked ? "goldText" : "secondary"} size={22} />;
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: 14, paddingVertical: 10 },
  words: { flex: 1, gap: 1 },
  track: { width: 44, padding: 3, marginLeft: SPACE.xs, borderWidth: 1, borderColor: palette.secondary },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.gold, borderColor: palette.gold },
  knob: { width: 18, height: 18, backgroundColor: palette.secondary },
  knobOn: { backgroundColor: palette.onGold },
}));
