import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { themedStyles, usePalette } from "@/lib/theme/styles";
import { SIZE, SPACE, TYPE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Field, FieldBox, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Such as "km" or "%". */
  unit?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  unit,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <FieldBox invalid={Boolean(error)} focused={focused}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} tone="secondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.secondary}
          keyboardAppearance={palette.scheme}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, !input.value && styles.empty]}
        />
        {unit ? (
          <AppText tone="secondary" figure style={styles.unit} aria-hidden>
            {unit}
          </AppText>
        ) : null}
        {trailing}
      </FieldBox>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    fontFamily: TYPE.rowTitle.fontFamily,
    // Mobile Safari zooms the page on a field with smaller text.
    fontSize: 16,
    color: palette.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  empty: { fontFamily: TYPE.body.fontFamily },
  icon: { paddingLeft: SPACE.md },
  unit: { paddingRight: SPACE.md },
}));
