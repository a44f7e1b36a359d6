// Reporting periods follow the fiscal year: Excise Tax Act 245.
import { type Day, type DayRange, plusDays } from "../calendar/day";
import { fiscalMonths, taxYearOf } from "../calendar/fiscal-year";
import type { Business, FilingFrequency } from "../records/business";
import { filedAtOf, paidAtOf, type TaxPeriod } from "../records/tax-period";
import { type DueDates, dueDatesOf } from "./due-dates";
import { registeredDays } from "./registration";

const MONTHS_IN_PERIOD: Record<FilingFrequency, number> = { monthly: 1, quarterly: 3, annual: 12 };

export interface PeriodSpan extends DayRange, DueDates {
  /** Set once the period is marked Filed or Paid, which fixes its dates. */
  readonly stored: TaxPeriod | null;
}

/** The last day of each period, from the one that holds `from`, without end. */
function* periodEnds({ fiscalYearStart }: Business, months: number, from: Day): Generator<Day, never> {
  for (let taxYear = taxYearOf(from, fiscalYearStart); ; taxYear += 1) {
    for (let skipped = 0; skipped < 12; skipped += months) {
      const { end } = fiscalMonths(taxYear, fiscalYearStart, skipped, months);
      if (end >= from) yield end;
    }
  }
}

/** Oldest first. Of two that overlap, which two devices with different settings can make, the earlier stands. */
function markedPeriods(taxPeriods: readonly TaxPeriod[]): TaxPeriod[] {
  const marked = taxPeriods
    .filter((period) => period.start <= period.end && (filedAtOf(period) ?? paidAtOf(period)))
    .sort((a, b) => a.start.localeCompare(b.start) || a.id.localeCompare(b.id));
  const kept: TaxPeriod[] = [];
  for (const period of marked) if (period.start > (kept[kept.length - 1]?.end ?? "")) kept.push(period);
  return kept;
}

/**
 * Every period up to today, oldest first, with no gap or overlap. A period marked Filed or Paid keeps its dates
 * whatever the profile says now, and the others are cut to fit around it.
 */
export function periodSpans(business: Business, taxPeriods: readonly TaxPeriod[], today: Day): PeriodSpan[] {
  const registered = registeredDays(business);
  if (!registered || !business.filingFrequency) return [];
  const months = MONTHS_IN_PERIOD[business.filingFrequency];
  const marked = markedPeriods(taxPeriods);
  const spans: PeriodSpan[] = [];
  let start = marked[0] && marked[0].start < registered.start ? marked[0].start : registered.start;

  const fillThrough = (lastDay: Day, cutAtLastDay: boolean) => {
    const ends = periodEnds(business, months, start);
    while (start <= lastDay) {
      const usualEnd = ends.next().value;
      const end = cutAtLastDay && lastDay < usualEnd ? lastDay : usualEnd;
      spans.push({ start, end, ...dueDatesOf(business, end), stored: null });
      start = plusDays(end, 1);
    }
  };

  for (const stored of marked) {
    fillThrough(plusDays(stored.start, -1), true);
    const { end, dueDate, paymentDueDate } = stored;
    spans.push({ start, end, dueDate, paymentDueDate: paymentDueDate ?? dueDate, stored });
    start = plusDays(end, 1);
  }
  fillThrough(today < registered.end ? today : registered.end, false);
  return spans;
}
