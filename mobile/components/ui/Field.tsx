import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/lib/theme/styles";
import { SIZE, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export interface FieldProps {
  label: string;
  /** The label is only spoken. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above and its error or hint below. */
export function Field({ label, hideLabel, hint, error, children }: FieldProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      {error || hint ? (
        <AppText variant="small" tone={error ? "danger" : "secondary"} role={error ? "alert" : undefined}>
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface BoxProps {
  invalid?: boolean;
  focused?: boolean;
  children: ReactNode;
}

export function FieldBox({ invalid, focused, children }: BoxProps) {
  const styles = useStyles();
  return <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>{children}</View>;
}

/** What a field that opens a picker shows inside its box. */
export function ChosenValue({ text, placeholder, icon }: { text?: string; placeholder: string; icon: IconName }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.chosen}>
      <AppText variant={text ? "rowTitle" : "body"} tone={text ? "text" : "secondary"}>
        {text || placeholder}
      </AppText>
      <Icon name={icon} size={18} tone="text" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SIZE.control,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  focused: { borderColor: palette.goldText },
  invalid: { borderColor: palette.danger },
  chosen: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
}));
