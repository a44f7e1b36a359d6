import type { Day, DayRange } from "../calendar/day";
import { taxYearOf, taxYearRange } from "../calendar/fiscal-year";
import type { Books } from "./books";

/** Every tax year from the oldest transaction's to the current one. */
export function allTaxYears({ business: { fiscalYearStart }, transactionsByMonth }: Books, today: Day): DayRange {
  const oldest = [...transactionsByMonth.values()].at(-1)?.at(-1)?.date ?? today;
  const yearHolding = (day: Day) => taxYearRange(taxYearOf(day, fiscalYearStart), fiscalYearStart);
  return { start: yearHolding(oldest).start, end: yearHolding(today).end };
}
