// When a return and its payment are due: Excise Tax Act 238 and 228(2).
import { type Day, noonOf, plusDays, plusMonths, yearOf } from "../calendar/day";
import { CALENDAR_YEAR_START } from "../calendar/fiscal-year";
import type { Business } from "../records/business";

export interface DueDates {
  /** The day by which the return is filed. */
  readonly dueDate: Day;
  readonly paymentDueDate: Day;
}

export function dueDatesOf({ filingFrequency, structure, fiscalYearStart }: Business, periodEnd: Day): DueDates {
  const isAnnual = filingFrequency === "annual";
  if (isAnnual && structure === "sole" && fiscalYearStart === CALENDAR_YEAR_START && periodEnd.endsWith("12-31")) {
    const nextYear = yearOf(periodEnd) + 1;
    return { dueDate: `${nextYear}-06-15`, paymentDueDate: `${nextYear}-04-30` };
  }
  // Counted from the next period's first day, so that June 30 is due on July 31.
  const dueDate = plusDays(plusMonths(plusDays(periodEnd, 1), isAnnual ? 3 : 1), -1);
  return { dueDate, paymentDueDate: dueDate };
}

/** By `Date.getDay`: Sunday and Saturday. */
const DAYS_TO_MONDAY: Partial<Record<number, number>> = { 0: 1, 6: 2 };

/** What is due on a weekend is on time until the Monday after it has passed. */
export function isPastDue(dueDate: Day, today: Day): boolean {
  return today > dueDate && today > plusDays(dueDate, DAYS_TO_MONDAY[noonOf(dueDate).getDay()] ?? 0);
}
