import type { Books } from "../books/books";
import { type Day, type DayRange, plusDays, plusMonths } from "../calendar/day";
import { filedAtOf, paidAtOf } from "../records/tax-period";
import { openDeadlines } from "../sales-tax/deadlines";
import { periodSpans } from "../sales-tax/period-spans";
import { filingPeriods } from "../sales-tax/periods";

const DAYS_OF_NOTICE = [14, 3];
const DEADLINE_HOUR = 10;
/** One fixed hour is what keeps these to one a day, however often they are planned again. */
const SORTING_HOUR = 18;
const DAYS_OF_SORTING_REMINDERS = 7;
/** iOS keeps 64 pending notifications and drops the rest. */
const MOST_PENDING = 60;

interface DueDay {
  period: DayRange;
  dueDate: Day;
  due: "return" | "payment" | "both";
}

export type PlannedReminder = { day: Day; hour: number } & (
  { type: "new_transactions" } | ({ type: "deadline"; daysLeft: number } & DueDay)
);

interface ReminderWishes {
  deadlines: boolean;
  sorting: boolean;
}

function dueDaysOf({ start, end }: DayRange, returnDate: Day | undefined, paymentDate: Day | undefined): DueDay[] {
  const on = (dueDate: Day | undefined, due: DueDay["due"]) =>
    dueDate ? [{ period: { start, end }, dueDate, due }] : [];
  return returnDate === paymentDate
    ? on(returnDate, "both")
    : [...on(paymentDate, "payment"), ...on(returnDate, "return")];
}

/** A year ahead, since the app may not be opened again before the next periods end. */
function dueDays(books: Books, today: Day): DueDay[] {
  const ended = filingPeriods(books, today).filter(({ hasEnded, dueDate }) => hasEnded && dueDate >= today);
  const coming = periodSpans(books.business, books.taxPeriods, plusMonths(today, 12)).filter(({ end }) => end >= today);
  return [
    ...ended.flatMap((period) => {
      const dateOf = (kind: string) => openDeadlines(period, today).find((deadline) => deadline.kind === kind)?.date;
      return dueDaysOf(period, dateOf("return"), dateOf("payment"));
    }),
    ...coming.flatMap((span) =>
      dueDaysOf(
        span,
        span.stored && filedAtOf(span.stored) ? undefined : span.dueDate,
        span.stored && paidAtOf(span.stored) ? undefined : span.paymentDueDate,
      ),
    ),
  ];
}

/** The reminders still to come at a local day and hour, soonest first. */
export function planReminders(
  books: Books,
  wishes: ReminderWishes,
  now: { day: Day; hour: number },
): PlannedReminder[] {
  const deadlines = (wishes.deadlines ? dueDays(books, now.day) : []).flatMap((dueDay) =>
    DAYS_OF_NOTICE.map((daysLeft): PlannedReminder => ({
      ...dueDay,
      type: "deadline",
      daysLeft,
      day: plusDays(dueDay.dueDate, -daysLeft),
      hour: DEADLINE_HOUR,
    })),
  );
  const sorting = Array.from(
    { length: wishes.sorting ? DAYS_OF_SORTING_REMINDERS : 0 },
    (_, offset): PlannedReminder => ({ type: "new_transactions", day: plusDays(now.day, offset), hour: SORTING_HOUR }),
  );
  return [...deadlines, ...sorting]
    .filter(({ day, hour }) => day > now.day || (day === now.day && hour > now.hour))
    .sort((a, b) => a.day.localeCompare(b.day) || a.hour - b.hour)
    .slice(0, MOST_PENDING);
}
