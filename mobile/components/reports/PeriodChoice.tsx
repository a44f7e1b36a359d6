import type { DayRange } from "@tracker/core/calendar/day";
import { type FiscalStart, quarterRange, taxYearRange } from "@tracker/core/calendar/fiscal-year";
import { reportRangeSchema } from "@tracker/core/reports/report-range";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { DateField } from "@/components/ui/DateField";
import { SideBySide } from "@/components/ui/SideBySide";
import { problemText } from "@/lib/i18n";

const SPANS = [1, 2, 3, 4, "year", "custom"] as const;
const EDGES = ["start", "end"] as const;

type Span = (typeof SPANS)[number];

/** The chosen period. Its `range` is null while custom dates are not valid. */
export function useReportPeriod(year: number, fiscalStart: FiscalStart) {
  const [span, setSpan] = useState<Span>("year");
  const [customDates, setCustomDates] = useState<DayRange>();
  const preset = typeof span === "number" ? quarterRange(year, fiscalStart, span) : taxYearRange(year, fiscalStart);
  const dates = span === "custom" ? (customDates ?? preset) : preset;
  const issues = span === "custom" ? (reportRangeSchema.safeParse(dates).error?.issues ?? []) : [];
  return { span, setSpan, dates, setCustomDates, issues, range: issues.length ? null : dates };
}

export function PeriodChoice({ period }: { period: ReturnType<typeof useReportPeriod> }) {
  const { t } = useTranslation();
  const { span, setSpan, dates, setCustomDates, issues } = period;
  const errorAt = (edge: keyof DayRange) => {
    const issue = issues.find(({ path }) => path[0] === edge);
    return issue && problemText(issue.message);
  };
  return (
    <>
      <ChoiceRow
        label={t("reports.period")}
        hideLabel
        choices={SPANS.map((value) => ({ value, label: t(`reports.spans.${value}`) }))}
        value={span}
        onChange={setSpan}
      />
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
