import type { DayRange } from "@tracker/core/calendar/day";
import { type FiscalStart, type Quarter, quarterRange, taxYearRange } from "@tracker/core/calendar/fiscal-year";
import { reportRangeSchema } from "@tracker/core/reports/report-range";
import { useMemo, useState } from "react";

export type Span = Quarter | "year" | "custom";

/** The chosen period. Its `range` is null while custom dates are not valid. */
export function useReportPeriod(year: number, fiscalStart: FiscalStart) {
  const [span, setSpan] = useState<Span>("year");
  const [customDates, setCustomDates] = useState<DayRange>();
  const [lastQuarter, setLastQuarter] = useState<Quarter>();
  const preset = useMemo(
    () => (lastQuarter ? quarterRange(year, fiscalStart, lastQuarter) : taxYearRange(year, fiscalStart)),
    [year, fiscalStart, lastQuarter],
  );
  // Until a date is typed, Custom starts from the period that was in view.
  const dates = span === "custom" ? (customDates ?? preset) : preset;
  const issues = span === "custom" ? (reportRangeSchema.safeParse(dates).error?.issues ?? []) : [];

  function choose(chosen: Span): void {
    setSpan(chosen);
    if (chosen !== "custom") setLastQuarter(chosen === "year" ? undefined : chosen);
  }

  return { span, choose, dates, setCustomDates, issues, range: issues.length ? null : dates };
}

export type ReportPeriod = ReturnType<typeof useReportPeriod>;
