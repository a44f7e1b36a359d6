import type { DayRange } from "@tracker/core/calendar/day";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { DateField } from "@/components/ui/DateField";
import { SideBySide } from "@/components/ui/SideBySide";
import { problemText } from "@/lib/i18n";
import type { ReportPeriod, Span } from "./use-report-period";

// Two groups, so that a narrow screen or large text breaks the row between them.
const GROUPS = [
  { name: "quarter", spans: [1, 2, 3, 4] },
  { name: "period", spans: ["year", "custom"] },
] as const;

const EDGES = ["start", "end"] as const;

export function PeriodChoice({ period }: { period: ReportPeriod }) {
  const { t } = useTranslation();
  const { span, choose, dates, setCustomDates, issues } = period;
  const errorAt = (edge: keyof DayRange) => {
    const issue = issues.find(({ path }) => path[0] === edge);
    return issue && problemText(issue.message);
  };
  return (
    <>
      <View style={styles.groups}>
        {GROUPS.map(({ name, spans }) => (
          <View key={name} style={{ flexGrow: spans.length, flexShrink: 1 }}>
            <ChoiceRow<Span>
              label={t(`reports.${name}`)}
              hideLabel
              choices={spans.map((value) => ({ value, label: t(`reports.spans.${value}`) }))}
              value={span}
              onChange={choose}
            />
          </View>
        ))}
      </View>
      {span === "custom" && (
        <SideBySide>
          {EDGES.map((edge) => (
            <DateField
              key={edge}
              label={t(`reports.${edge}`)}
              value={dates[edge]}
              error={errorAt(edge)}
              onChange={(day) => setCustomDates({ ...dates, [edge]: day })}
            />
          ))}
        </SideBySide>
      )}
    </>
  );
}

const styles = StyleSheet.create({ groups: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
