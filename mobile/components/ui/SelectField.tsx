import { Picker } from "@react-native-picker/picker";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { themedStyles } from "@/lib/theme/styles";
import { CROWDED_TEXT_SCALE, SIZE, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import type { Choice } from "./ChoiceRow";
import { ChosenValue, Field, FieldBox, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { WheelButton } from "./WheelButton";

const NOT_CHOSEN = "(none)";

interface SelectProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** The system's picker behind a face of our own. */
function Select<Value>({
  label,
  choices,
  value,
  onChange,
  face,
}: SelectProps<Value> & { face: (text: string | undefined, focused: boolean) => ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const picker = (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={chosen ? String(chosen.value) : NOT_CHOSEN}
      onValueChange={(picked) => {
        const choice = choices.find((candidate) => String(candidate.value) === picked);
        if (choice) onChange(choice.value);
      }}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={Platform.OS === "ios" ? undefined : styles.unseen}
      itemStyle={styles.item}
    >
      {!chosen && <Picker.Item label={t("common.choose")} value={NOT_CHOSEN} />}
      {choices.map((choice) => (
        <Picker.Item key={String(choice.value)} label={choice.label} value={String(choice.value)} />
      ))}
    </Picker>
  );
  if (Platform.OS === "ios") {
    return (
      <WheelButton label={label} valueText={chosen?.label} picker={picker}>
        {face(chosen?.label, false)}
      </WheelButton>
    );
  }
  return (
    <View>
      {face(chosen?.label, focused)}
      {picker}
    </View>
  );
}

export type SelectFieldProps<Value> = SelectProps<Value> & FieldProps;

export function SelectField<Value>({ hideLabel, hint, error, ...select }: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const face = (text: string | undefined, focused: boolean) => (
    <FieldBox invalid={Boolean(error)} focused={focused}>
      <ChosenValue text={text} placeholder={t("common.choose")} icon="chevron-down" />
    </FieldBox>
  );
  return (
    <Field label={select.label} hideLabel={hideLabel} hint={hint} error={error}>
      <Select {...select} face={face} />
    </Field>
  );
}

/** A choice in the header bar, such as the year. */
export function HeaderSelect<Value>(select: SelectProps<Value>) {
  const styles = useStyles();
  const face = (text: string | undefined, focused: boolean) => (
    <View aria-hidden style={styles.headerFace}>
      <AppText variant="action" tone={focused ? "onBar" : "gold"} maxFontSizeMultiplier={CROWDED_TEXT_SCALE}>
        {text}
      </AppText>
      <Icon name="chevron-down" tone="gold" size={18} />
    </View>
  );
  return <Select {...select} face={face} />;
}

const useStyles = themedStyles((palette) => ({
  unseen: { position: "absolute", width: "100%", height: "100%", opacity: 0 },
  item: { color: palette.text },
  headerFace: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.sm,
  },
}));
