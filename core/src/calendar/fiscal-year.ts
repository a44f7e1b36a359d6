import { type Day, type DayRange, plusDays, plusMonths, yearOf } from "./day";

/** `MM-DD`. */
export type FiscalStart = string;

export type Quarter = 1 | 2 | 3 | 4;

export const CALENDAR_YEAR_START: FiscalStart = "01-01";

const yearsSpanned = (fiscalStart: FiscalStart) => (fiscalStart === CALENDAR_YEAR_START ? 0 : 1);

/** A tax year is named for the calendar year in which it ends. */
export function taxYearOf(day: Day, fiscalStart: FiscalStart): number {
  const startYear = day.slice(5) >= fiscalStart ? yearOf(day) : yearOf(day) - 1;
  return startYear + yearsSpanned(fiscalStart);
}

/** A run of months within a tax year. Both edges count from the year's start, so a start on the 31st never drifts. */
export function fiscalMonths(taxYear: number, fiscalStart: FiscalStart, skipped: number, length: number): DayRange {
  const first = `${taxYear - yearsSpanned(fiscalStart)}-${fiscalStart}`;
  return { start: plusMonths(first, skipped), end: plusDays(plusMonths(first, skipped + length), -1) };
}

export function taxYearRange(taxYear: number, fiscalStart: FiscalStart): DayRange {
  return fiscalMonths(taxYear, fiscalStart, 0, 12);
}

export function quarterRange(taxYear: number, fiscalStart: FiscalStart, quarter: Quarter): DayRange {
  return fiscalMonths(taxYear, fiscalStart, (quarter - 1) * 3, 3);
}
