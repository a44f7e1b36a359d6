import type { Books } from "../books/books";
import { cachedBy } from "../books/cached";
import type { Day, DayRange } from "../calendar/day";
import { totalOf } from "../deductions/amounts";
import { type MissingRecord, missingRecordsAmong } from "../deductions/missing-records";
import { lacksTaxCountOf, talliesIn, uncategorizedCountOf, unsortedCountIn } from "../deductions/tally";
import type { Business } from "../records/business";
import { derivedId } from "../records/derived-id";
import { filedAtOf, paidAtOf, type TaxPeriod } from "../records/tax-period";
import { type PeriodSpan, periodSpans } from "./period-spans";
import { registeredDays, usesQst } from "./registration";
import { returnDifference, type ReturnFigures, returnFigures } from "./return-figures";

export interface FilingPeriod extends PeriodSpan {
  /** The id that its record has or will have, the same on every device. */
  readonly id: string;
  readonly status: TaxPeriod["status"];
  readonly hasEnded: boolean;
  /** Its days on which the business was registered. */
  readonly countedDays: DayRange;
  readonly filedAt: string | null;
  readonly paidAt: string | null;
  /** What the period stands at: as filed once it is filed, and until then as the books say. */
  readonly figures: ReturnFigures;
  /** As the books say now. */
  readonly current: ReturnFigures;
  /** `current` less what was filed. Null unless the period is filed and the books have moved since. */
  readonly difference: ReturnFigures | null;
  /** `current` less what it stood at when it was marked Paid. Null once it is filed, and while nothing has moved. */
  readonly sincePayment: ReturnFigures | null;
  /** GST/HST paid on business expenses, and the part of it that gives no credit. */
  readonly taxPaidCents: number;
  readonly notClaimableCents: number;
  /** Business lines with no category. They count here as plain income or expenses. */
  readonly uncategorizedCount: number;
  readonly lacksTaxCount: number;
  readonly unsortedCount: number;
  /** Home and vehicle expenses whose credit waits for a use record. */
  readonly missingRecords: readonly MissingRecord[];
}

export function periodStatus(period: Pick<FilingPeriod, "filedAt" | "paidAt" | "hasEnded">): TaxPeriod["status"] {
  if (period.paidAt) return "paid";
  if (period.filedAt) return "filed";
  return period.hasEnded ? "closed" : "open";
}

/** The days of a period whose lines are on its return. It ends before it starts if there are none. */
export function countedDays(business: Business, period: DayRange): DayRange {
  const { start, end } = registeredDays(business) ?? period;
  return { start: start > period.start ? start : period.start, end: end < period.end ? end : period.end };
}

/** The return for a period's days, as the books say now. */
export function currentReturn(books: Books, period: DayRange): ReturnFigures {
  return returnFigures(totalOf(talliesIn(books, countedDays(books.business, period))), usesQst(books.business));
}

function asMarked(stored: TaxPeriod, current: ReturnFigures): ReturnFigures {
  const salesCents = stored.salesCents ?? current.salesCents;
  return returnFigures({ ...stored, salesCents }, typeof stored.qstCollectedCents === "number");
}

function changeInNetTax(now: ReturnFigures, before: ReturnFigures): ReturnFigures | null {
  const difference = returnDifference(now, before);
  return difference?.netCents || difference?.qst?.netCents ? difference : null;
}

const idOf = cachedBy((span: PeriodSpan) => span.stored?.id ?? derivedId("period", span.start));

function figurePeriod(books: Books, span: PeriodSpan, today: Day): FilingPeriod {
  const days = countedDays(books.business, span);
  const tallies = talliesIn(books, days);
  const totals = totalOf(tallies);
  const current = returnFigures(totals, usesQst(books.business));
  const { stored } = span;
  const marks = {
    filedAt: stored && filedAtOf(stored),
    paidAt: stored && paidAtOf(stored),
    hasEnded: span.end < today,
  };
  const marked = stored ? asMarked(stored, current) : current;
  const figures = marks.filedAt ? marked : current;
  return {
    ...span,
    ...marks,
    id: idOf(span),
    countedDays: days,
    status: periodStatus(marks),
    figures,
    current,
    difference: returnDifference(current, figures),
    sincePayment: marks.filedAt ? null : changeInNetTax(current, marked),
    taxPaidCents: totals.taxPaidCents,
    notClaimableCents: totals.taxPaidCents - totals.itcCents,
    uncategorizedCount: uncategorizedCountOf(tallies),
    lacksTaxCount: lacksTaxCountOf(tallies),
    unsortedCount: unsortedCountIn(books, days),
    missingRecords: missingRecordsAmong(tallies.filter(({ amounts }) => amounts.taxPaidCents !== 0)),
  };
}

function cachedByDay<Result>(compute: (today: Day) => Result): (today: Day) => Result {
  let last: { today: Day; result: Result } | undefined;
  return (today) => (last?.today === today ? last : (last = { today, result: compute(today) })).result;
}

const spansOf = cachedBy((business: Business) =>
  cachedBy((taxPeriods: readonly TaxPeriod[]) => cachedByDay((today) => periodSpans(business, taxPeriods, today))),
);

const filingSpans = (books: Books, today: Day): readonly PeriodSpan[] =>
  spansOf(books.business)(books.taxPeriods)(today);

const periodsOf = cachedBy((books: Books) =>
  cachedByDay((today) => filingSpans(books, today).map((span) => figurePeriod(books, span, today))),
);

/** Every filing period up to today, oldest first. Empty for a business that is not registered. */
export function filingPeriods(books: Books, today: Day): readonly FilingPeriod[] {
  return periodsOf(books)(today);
}

/** The periods marked Filed, without the cost of figuring the others. */
export function filedPeriods(books: Books, today: Day): FilingPeriod[] {
  const filed = filingSpans(books, today).filter(({ stored }) => stored && filedAtOf(stored));
  return filed.map((span) => figurePeriod(books, span, today));
}
