import type { Books } from "@tracker/core/books/books";
import { datesInUse, recordWithId, yearsOnOffer } from "@tracker/core/business-use/records";
import { CALENDAR_YEAR_START } from "@tracker/core/calendar/fiscal-year";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { SelectField } from "@/components/ui/SelectField";
import type { Drafts } from "@/lib/home-vehicle/use-drafts";
import type { RecordEditor } from "@/lib/home-vehicle/use-record-editor";
import { recordName } from "@/lib/home-vehicle/wording";
import type { Turn, YearRecord } from "@/lib/home-vehicle/year-records";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { SPACE } from "@/lib/theme/tokens";

const KINDS = ["home", "vehicle"] as const;
const LONGEST_NAME_IN_A_ROW = 16;

interface YearProps {
  books: Books;
  turn: Turn;
  onTurn: (turn: Turn) => void;
}

export const YearSwitch = memo(function YearSwitch({ books, turn: { kind, taxYear }, onTurn }: YearProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { fiscalYearStart } = books.business;
  const years = new Set([...yearsOnOffer(books, useToday()), taxYear]);
  const yearWidth = fiscalYearStart === CALENDAR_YEAR_START ? 96 : 200;
  return (
    <View style={styles.row}>
      <View style={[styles.kinds, { flexBasis: 170 * fontScale }]}>
        <ChoiceRow
          hideLabel
          label={t("homeVehicle.kind")}
          choices={KINDS.map((value) => ({ value, label: t(`homeVehicle.${value}.name`) }))}
          value={kind}
          onChange={(chosen) => onTurn({ kind: chosen, taxYear })}
        />
      </View>
      <View style={[styles.year, { flexBasis: yearWidth * fontScale }]}>
        <SelectField
          hideLabel
          label={t("homeVehicle.taxYear")}
          choices={[...years].map((value) => ({ value, label: format.taxYear(value, fiscalYearStart) }))}
          value={taxYear}
          onChange={(chosen) => onTurn({ kind, taxYear: chosen })}
        />
      </View>
    </View>
  );
});

interface RecordProps {
  editor: RecordEditor;
  drafts: Drafts;
  records: readonly YearRecord[];
  onTurn: (turn: Turn) => void;
}

export function RecordSwitch({ editor: { books, preview, place }, drafts, records, onTurn }: RecordProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const choices = records.map((record) => {
    const typedName = drafts.all.find((draft) => draft.place.id === record.id)?.typed.name?.trim();
    const dated = recordWithId(preview, record.id);
    return {
      value: record.id,
      label: typedName || (record.saved ? recordName(books, record) : t(`homeVehicle.${place.kind}.new`)),
      detail:
        record.saved && dated
          ? format.period(datesInUse(dated, books.business.fiscalYearStart))
          : t("homeVehicle.notSaved"),
    };
  });
  return (
    <ChoiceRow
      hideLabel
      label={t(`homeVehicle.${place.kind}.which`)}
      stacked={choices.some(({ label }) => label.length > LONGEST_NAME_IN_A_ROW)}
      choices={choices}
      value={place.id}
      onChange={(id) => onTurn({ ...place, id })}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md, rowGap: SPACE.sm },
  kinds: { flexGrow: 2, flexShrink: 1, justifyContent: "center" },
  year: { flexGrow: 1, flexShrink: 1 },
});
