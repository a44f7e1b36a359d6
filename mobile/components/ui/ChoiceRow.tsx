import { View } from "react-native";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Field, type FieldProps } from "./Field";
import { Tappable } from "./Tappable";

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceRowProps<Value> extends FieldProps {
  choices: readonly (Choice<Value> & { detail?: string })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** One under the other, for choices that need a sentence. */
  stacked?: boolean;
}

/** Up to six choices, all in view. */
export function ChoiceRow<Value>({ choices, value, onChange, stacked, ...field }: ChoiceRowProps<Value>) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={stacked ? styles.column : styles.row}>
        {choices.map((choice) => {
          const chosen = choice.value === value;
          return (
            <Tappable
              key={String(choice.value)}
              role="radio"
              label={choice.label}
              accessibilityHint={choice.detail}
              aria-checked={chosen}
              onPress={() => onChange(choice.value)}
              style={[styles.choice, stacked ? styles.stackedChoice : styles.inlineChoice, chosen && styles.chosen]}
            >
              <AppText variant={chosen ? "action" : "value"} tone={chosen || stacked ? "text" : "secondary"}>
                {choice.label}
              </AppText>
              {choice.detail ? (
                <AppText variant="small" tone="secondary">
                  {choice.detail}
                </AppText>
              ) : null}
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  column: { gap: 6 },
  choice: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border },
  inlineChoice: { flexGrow: 1, alignItems: "center", paddingHorizontal: SPACE.sm },
  stackedChoice: { paddingHorizontal: 14, paddingVertical: 10 },
  chosen: { backgroundColor: palette.tint, borderColor: palette.gold },
}));
