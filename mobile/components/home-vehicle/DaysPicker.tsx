import { weeksOf } from "@tracker/core/business-use/month-grid";
import { type Day, type DayRange, holdsDay, monthOf, plusMonths } from "@tracker/core/calendar/day";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Field, type FieldProps } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/IconButton";
import { Tappable } from "@/components/ui/Tappable";
import { useFormat } from "@/lib/i18n/format";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";

interface Props extends FieldProps {
  allowed: DayRange;
  days: readonly Day[];
  onChange: (days: Day[]) => void;
}

/** A month's calendar on which any number of days can be ticked. The system's pickers choose only one. */
export function DaysPicker({ allowed, days, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [month, setMonth] = useState(monthOf(days.at(-1) ?? allowed.end));
  const turn = (months: number) => setMonth(monthOf(plusMonths(`${month}-01`, months)));
  const toggle = (day: Day) => onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day]);
  return (
    <Field {...field} hint={days.length ? t("homeVehicle.trip.daysChosen", { count: days.length }) : undefined}>
      <View role="group" aria-label={field.label} style={styles.calendar}>
        <View style={styles.heading}>
          <IconButton
            icon="chevron-back"
            label={t("homeVehicle.trip.monthBefore")}
            disabled={month <= monthOf(allowed.start)}
            onPress={() => turn(-1)}
          />
          <AppText variant="rowTitle" aria-live="polite">
            {format.month(month)}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label={t("homeVehicle.trip.monthAfter")}
            disabled={month >= monthOf(allowed.end)}
            onPress={() => turn(1)}
          />
        </View>
        <View aria-hidden style={styles.week}>
          {[...t("homeVehicle.trip.weekdayLetters")].map((letter, column) => (
            <AppText key={column} variant="badge" tone="secondary" style={styles.weekday}>
              {letter}
            </AppText>
          ))}
        </View>
        {weeksOf(month).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) =>
              day ? (
                <DayCell
                  key={column}
                  day={day}
                  chosen={days.includes(day)}
                  disabled={!holdsDay(allowed, day)}
                  onPress={toggle}
                />
              ) : (
                <View key={column} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
    </Field>
  );
}

interface CellProps {
  day: Day;
  chosen: boolean;
  disabled: boolean;
  onPress: (day: Day) => void;
}

function DayCell({ day, chosen, disabled, onPress }: CellProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      label={useFormat().longDay(day)}
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPress(day)}
      style={[styles.cell, chosen && styles.chosen]}
    >
      <AppText variant={chosen ? "action" : "value"} tone={chosen ? "onGold" : "text"} maxFontSizeMultiplier={1.5}>
        {Number(day.slice(8))}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  calendar: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  week: { flexDirection: "row" },
  weekday: { flex: 1, textAlign: "center", paddingBottom: SPACE.xs },
  // Seven columns of 44 do not fit the narrowest phones.
  cell: { flex: 1, minWidth: 0, alignItems: "center", borderWidth: 1, borderColor: palette.card },
  chosen: { backgroundColor: palette.gold },
}));
