import { addPart, giveRestTo, remainderOf, removePart } from "@tracker/core/entry/splits";
import { MAX_PARTS } from "@tracker/core/records/transaction";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type Editor, useValues } from "@/lib/entry/use-editor";
import { problemText } from "@/lib/i18n";
import { useFormat } from "@/lib/i18n/format";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { AmountField } from "./dollar-fields";
import { DirectionChoice } from "./choices";
import { SortingFields } from "./SortingFields";

export function SplitParts({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  return (
    <>
      {editor.partKeys.map((key, at) => {
        const number = at + 1;
        return (
          <View key={key} role="group" aria-label={t("entry.split.part", { number })}>
            <Card padded>
              <View style={[styles.row, styles.heading]}>
                <AppText variant="caption" tone="secondary" role="heading" aria-level={2}>
                  {t("entry.split.part", { number })}
                </AppText>
                <IconButton
                  icon="close"
                  label={t("entry.split.remove", { number })}
                  onPress={() => editor.update((values, context) => removePart(values, at, context))}
                />
              </View>
              <DirectionChoice editor={editor} at={at} />
              <AmountField editor={editor} at={at} />
              <RestButton editor={editor} at={at} />
              <SortingFields editor={editor} at={at} />
            </Card>
          </View>
        );
      })}
      {editor.partKeys.length < MAX_PARTS && (
        <Button kind="plain" icon="add" label={t("entry.split.add")} onPress={() => editor.update(addPart)} />
      )}
    </>
  );
}

/** Offers a part the amount that would make them all add up. */
function RestButton({ editor, at }: { editor: Editor; at: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rest = useValues(editor, (values) => {
    const others = values.parts.filter((_part, index) => index !== at);
    return remainderOf(values, values.parts, format.decimalMark) && remainderOf(values, others, format.decimalMark);
  });
  if (!rest) return null;
  return (
    <Button
      kind="link"
      label={t(`entry.split.takeRest.${rest.direction}`, { amount: format.money(rest.amountCents) })}
      onPress={() => editor.update((values, context) => giveRestTo(values, at, context))}
      style={styles.rest}
    />
  );
}

/** Stays in view above Save while the parts are filled in. */
export function SplitRemainder({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isSubmitted } = useFormState({ control: editor.form.control });
  const { direction, rest } = useValues(editor, (values) => ({
    direction: values.direction,
    rest: remainderOf(values, values.parts, format.decimalMark),
  }));
  const label = t(`entry.split.${!rest || rest.direction === direction ? "left" : "over"}`);
  const figure = format.money(rest?.amountCents ?? 0);
  return (
    <>
      <View accessible role="group" aria-label={`${label}: ${figure}`} style={styles.row}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="strong" tone={rest ? "danger" : "positive"} figure>
          {figure}
        </AppText>
      </View>
      {rest && isSubmitted && (
        <AppText variant="small" tone="danger" role="alert">
          {problemText("parts_must_add_up_to_the_amount")}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: SPACE.md },
  heading: { marginVertical: -10, marginRight: -10 },
  rest: { justifyContent: "flex-start", marginVertical: -SPACE.md },
});
