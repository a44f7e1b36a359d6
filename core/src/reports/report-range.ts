import { z } from "zod";
import type { Books } from "../books/books";
import { allTaxYears } from "../books/span";
import { type Day, type DayRange, plusMonths } from "../calendar/day";
import { type FiscalStart, taxYearOf, taxYearRange } from "../calendar/fiscal-year";
import { calendarDay } from "../records/fields";

const LONGEST_RANGE_MONTHS = 24;

export const reportRangeSchema = z.object({ start: calendarDay, end: calendarDay }).superRefine((range, context) => {
  const refuse = (message: string) => context.addIssue({ code: "custom", path: ["end"], message });
  if (range.end < range.start) refuse("is_before_the_start");
  else if (range.end > plusMonths(range.start, LONGEST_RANGE_MONTHS)) refuse("is_over_24_months_after_the_start");
});

/** The tax year that a range covers exactly, or null. */
export function wholeTaxYear(range: DayRange, fiscalStart: FiscalStart): number | null {
  const taxYear = taxYearOf(range.start, fiscalStart);
  const { start, end } = taxYearRange(taxYear, fiscalStart);
  return start === range.start && end === range.end ? taxYear : null;
}

/** Oldest first. */
export function taxYearsTouching({ start, end }: DayRange, fiscalStart: FiscalStart): number[] {
  const first = taxYearOf(start, fiscalStart);
  return Array.from({ length: taxYearOf(end, fiscalStart) - first + 1 }, (_, index) => first + index);
}

/** The tax years to choose from, newest first: this one, the last, and any earlier that the books reach. */
export function reportYears(books: Books, today: Day): number[] {
  const { start, end } = allTaxYears(books, today);
  const lastYear = plusMonths(today, -12);
  return taxYearsTouching(
    { start: start < lastYear ? start : lastYear, end },
    books.business.fiscalYearStart,
  ).reverse();
}
