import { type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { SIZE } from "@/lib/theme/tokens";
import { PlainPressable } from "./PlainPressable";

export interface TappableProps extends Omit<PressableProps, "style"> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: labelled, large enough for a thumb, and dimmed while held. */
export function Tappable({ label, role = "button", style, disabled, ...props }: TappableProps) {
  return (
    <PlainPressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
