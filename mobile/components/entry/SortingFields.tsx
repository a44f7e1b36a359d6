import { categoriesById } from "@tracker/core/categories/catalogue";
import { runsAgainst } from "@tracker/core/categories/picker";
import { dayOf, recordsFor } from "@tracker/core/entry/edits";
import { fieldsThatCount } from "@tracker/core/entry/values";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { portionAt, useValues } from "@/lib/entry/use-editor";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { ChoiceRow } from "../ui/ChoiceRow";
import { CategoryChoice } from "./CategoryChoice";
import { ClassificationChoice, type PortionProps } from "./choices";
import { recordName } from "./counting-rows";
import { TaxFields } from "./TaxFields";

/** How a transaction, or one part of it, is sorted. `aside` stands at the right of the category's label. */
export function SortingFields({ editor, at, aside }: PortionProps & { aside?: ReactNode }) {
  const { t } = useTranslation();
  const { books } = editor.context;
  const sorting = useValues(editor, (values) => {
    const { classification, categoryId, direction } = portionAt(values, at);
    return { classification, categoryId, direction };
  });
  const category = categoriesById(books.categories).get(sorting.categoryId ?? "");
  const counts = fieldsThatCount(sorting, books);
  return (
    <>
      <ClassificationChoice editor={editor} at={at} />
      {sorting.classification === "business" ? (
        <>
          <View>
            <View style={styles.besideLabel}>{aside}</View>
            <CategoryChoice editor={editor} at={at} />
          </View>
          {category && runsAgainst(category, sorting.direction) && (
            <AppText variant="small" tone="secondary">
              {t(`entry.refundWhen.${sorting.direction}`)}
            </AppText>
          )}
          <RecordChoice editor={editor} at={at} />
          {counts.tax && <TaxFields editor={editor} at={at} hasBusinessUse={counts.businessUse} />}
        </>
      ) : (
        aside && <View style={styles.alone}>{aside}</View>
      )}
    </>
  );
}

/** Asks which home or vehicle only when more than one was in use on the day. */
function RecordChoice({ editor, at }: PortionProps) {
  const { t } = useTranslation();
  const { context } = editor;
  const { date, categoryId, useRecordId } = useValues(editor, (values) => {
    const { categoryId, useRecordId } = portionAt(values, at);
    return { date: values.date, categoryId, useRecordId };
  });
  const records = recordsFor({ categoryId }, dayOf(date, context), context);
  const [first, second] = records;
  if (!first || !second) return null;
  return (
    <ChoiceRow
      label={t(`entry.whichRecord.${first.record.kind}`)}
      hint={useRecordId ? undefined : t("entry.lowestUntilChosen")}
      choices={records.map(({ record }, index) => ({
        value: record.id,
        label: record.name ?? `${recordName(record)} ${index + 1}`,
      }))}
      value={useRecordId}
      onChange={(id) => editor.edit(at, { useRecordId: id })}
    />
  );
}

const styles = StyleSheet.create({
  // A full touch target, centred on a label that is only one line high.
  besideLabel: { position: "absolute", top: -13, right: 0, zIndex: 1 },
  alone: { alignItems: "flex-end", marginVertical: -SPACE.sm },
});
