import { type Day, type DayRange, monthOf, plusDays, plusMonths } from "../calendar/day";
import { type FiscalStart, type Quarter, quarterRange, taxYearOf, taxYearRange } from "../calendar/fiscal-year";

export type PeriodChoice = { readonly id: string; readonly range: DayRange } & (
  | { readonly kind: "month" }
  | { readonly kind: "year"; readonly taxYear: number }
  | { readonly kind: "quarter"; readonly quarter: Quarter }
);

const QUARTERS: readonly Quarter[] = [4, 3, 2, 1];
const YEARS_WITH_QUARTERS = 2;

function monthFrom(start: Day): PeriodChoice {
  return { kind: "month", id: monthOf(start), range: { start, end: plusDays(plusMonths(start, 1), -1) } };
}

/** What the period filter offers: this month and last, each tax year back to `earliest`, and recent quarters. */
export function periodChoices(fiscalStart: FiscalStart, earliest: Day, today: Day): PeriodChoice[] {
  const thisMonth = `${monthOf(today)}-01`;
  const choices = [monthFrom(thisMonth), monthFrom(plusMonths(thisMonth, -1))];
  const thisYear = taxYearOf(today, fiscalStart);
  for (let taxYear = thisYear; taxYear >= Math.min(thisYear, taxYearOf(earliest, fiscalStart)); taxYear--) {
    choices.push({ kind: "year", id: String(taxYear), taxYear, range: taxYearRange(taxYear, fiscalStart) });
    if (taxYear <= thisYear - YEARS_WITH_QUARTERS) continue;
    for (const quarter of QUARTERS) {
      const range = quarterRange(taxYear, fiscalStart, quarter);
      if (range.start <= today) choices.push({ kind: "quarter", id: `${taxYear}-Q${quarter}`, quarter, range });
    }
  }
  return choices;
}
