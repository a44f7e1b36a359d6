import type { Books } from "../books/books";
import { type Day, daysFrom } from "../calendar/day";
import { isPastDue } from "./due-dates";
import { type FilingPeriod, filingPeriods } from "./periods";

export interface Deadline {
  readonly period: FilingPeriod;
  readonly kind: "payment" | "return";
  readonly date: Day;
  /** Below zero once the date has passed, which on a weekend is not yet late. */
  readonly daysLeft: number;
  readonly isLate: boolean;
}

/** What is to be paid for a period. GST/HST and QST are separate debts, so a refund of one does not reduce the other. */
export function owedCents({ figures }: Pick<FilingPeriod, "figures">): number {
  return Math.max(figures.netCents, 0) + Math.max(figures.qst?.netCents ?? 0, 0);
}

/** What is still to be done for a period, soonest first: a payment if tax is owed and unpaid, and an unfiled return. */
export function openDeadlines(period: FilingPeriod, today: Day): Deadline[] {
  const deadline = (kind: Deadline["kind"], date: Day): Deadline => ({
    period,
    kind,
    date,
    daysLeft: daysFrom(today, date),
    isLate: isPastDue(date, today),
  });
  return [
    ...(!period.paidAt && owedCents(period) > 0 ? [deadline("payment", period.paymentDueDate)] : []),
    ...(period.filedAt ? [] : [deadline("return", period.dueDate)]),
  ];
}

/** Something in the books is unfinished, so the period's figures may still move. */
export function needsChecking(period: FilingPeriod): boolean {
  const { lacksTaxCount, uncategorizedCount, unsortedCount, missingRecords } = period;
  return !period.filedAt && lacksTaxCount + uncategorizedCount + unsortedCount + missingRecords.length > 0;
}

/** It was marked Paid, and filing the figures that the books give now would leave more to pay. */
export function owesMoreThanPaid({ paidAt, figures, current }: FilingPeriod): boolean {
  return Boolean(paidAt) && owedCents({ figures: current }) > owedCents({ figures });
}

/** Nothing in the books falls in it, as for the periods from before someone began to use the app. */
function isBlankPeriod({ stored, figures, taxPaidCents }: FilingPeriod): boolean {
  const { salesCents, collectedCents, itcCents, qst } = figures;
  return !stored && ![salesCents, collectedCents, itcCents, taxPaidCents, qst?.refundCents].some(Boolean);
}

export type PeriodStanding = "blank" | "late" | "toFile" | "toPay" | "filed" | "paid";

/** Where an ended period stands, in one word. A blank one may have been filed elsewhere, so it is never called late. */
export function periodStanding(period: FilingPeriod, today: Day): PeriodStanding {
  const deadlines = openDeadlines(period, today);
  if (!deadlines.length) return period.paidAt ? "paid" : "filed";
  if (deadlines.some(({ isLate }) => isLate)) return isBlankPeriod(period) ? "blank" : "late";
  return period.filedAt ? "toPay" : "toFile";
}

/** The most pressing deadline of the periods that have ended, leaving out blank ones. */
export function nextDeadline(books: Books, today: Day): Deadline | null {
  const deadlines = filingPeriods(books, today)
    .filter((period) => period.hasEnded && !isBlankPeriod(period))
    .flatMap((period) => openDeadlines(period, today));
  return deadlines.reduce<Deadline | null>((first, next) => (first && first.date <= next.date ? first : next), null);
}
