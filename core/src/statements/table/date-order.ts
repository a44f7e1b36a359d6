import type { Day } from "../../calendar/day";
import { DATE_ORDERS, type DateOrder } from "../choices";
import { type DoubtfulDate, StatementRefusal } from "../statement";
import type { DateReadings } from "../written-date";

/** A distinct date as the file spells it, with the first row that holds it. */
export interface DateSpelling {
  readonly line: number;
  readonly value: string;
  readonly description: string;
  readonly readings: DateReadings;
}

const distinct = (values: readonly unknown[]) => new Set(values).size;
const dayOfMonth = (day: Day | undefined) => Number(day?.slice(8));

/** In 26-03-24 either end could be the year. The year is the end that changes less. */
function withoutUnlikelyYears(orders: DateOrder[], spellings: readonly DateSpelling[]): DateOrder[] {
  const years = (order: DateOrder) => distinct(spellings.map(({ readings }) => readings[order]?.slice(0, 4)));
  const fewest = Math.min(...orders.map(years));
  return orders.filter((order) => years(order) === fewest);
}

/** How a file's days lie when they are read in one order. */
function runOf(spellings: readonly DateSpelling[], order: DateOrder, today: Day) {
  const days = spellings.flatMap(({ readings }) => readings[order] ?? []);
  const gaps = days.slice(1).map((day, at) => Date.parse(day) - Date.parse(days[at] ?? day));
  return {
    length: gaps.reduce((sum, gap) => sum + Math.abs(gap), 0),
    isSorted: gaps.every((gap) => gap >= 0) || gaps.every((gap) => gap <= 0),
    isPast: days.every((day) => day <= today),
  };
}

/**
 * A spreadsheet may have rewritten a month-first bank's dates day first. That is suspected when reading them so brings
 * them closer together, puts them in order, or takes them out of the future. One charge a month is the exception.
 */
function looksDayFirst(spellings: readonly DateSpelling[], today: Day): boolean {
  const [asWritten, swapped] = [runOf(spellings, "mdy", today), runOf(spellings, "dmy", today)];
  if (swapped.isPast && !asWritten.isPast) return true;
  const isMonthly =
    distinct(spellings.map(({ readings, description }) => `${dayOfMonth(readings.mdy)} ${description}`)) === 1;
  return !isMonthly && (swapped.length < asWritten.length || (swapped.isSorted && !asWritten.isSorted));
}

/** A day-first spreadsheet swaps the dates that it can read, rewrites them, and leaves those after the 12th alone. */
function refuseHalfRewritten(settled: readonly DateSpelling[], open: readonly DateSpelling[]): void {
  const isLate = ({ readings }: DateSpelling) => dayOfMonth(readings.mdy) > 12;
  if (settled[0] && open.length > 0 && open.every(isLate) && !settled.some(isLate)) {
    throw new StatementRefusal("dates_rewritten", settled[0].line);
  }
}

/** The order that fits every date, or else the likeliest one. */
export function findDateOrder(
  spellings: readonly DateSpelling[],
  bankIsMonthFirst: boolean,
  chosen: DateOrder | undefined,
  today: Day,
): { order: DateOrder; isSure: boolean; doubtful?: DoubtfulDate } {
  const dates = spellings.filter(({ readings }) => DATE_ORDERS.some((order) => readings[order]));
  const isOpen = ({ readings }: DateSpelling) => distinct(DATE_ORDERS.map((order) => readings[order])) > 1;
  const [open, settled] = [dates.filter(isOpen), dates.filter((date) => !isOpen(date))];
  if (bankIsMonthFirst) refuseHalfRewritten(settled, open);

  const fitting = DATE_ORDERS.filter((order) => open.every(({ readings }) => readings[order]));
  const orders = fitting.length > 0 ? withoutUnlikelyYears(fitting, open) : (["mdy", "dmy"] satisfies DateOrder[]);
  const example = open.find(({ readings }) => distinct(orders.map((each) => readings[each])) > 1);
  // A remembered choice gives way to a file that can only be read another way.
  const isAnswered = chosen !== undefined && orders.includes(chosen);
  const order = isAnswered ? chosen : (orders[0] ?? "mdy");
  if (!example) return { order, isSure: true };

  const { line, value, readings } = example;
  const days = orders.map((each) => ({ order: each, day: readings[each] }));
  const isBanksOwn = bankIsMonthFirst && fitting.includes("mdy") && open.every((date) => date.value.includes("/"));
  const isSure = isAnswered || (isBanksOwn && order === "mdy" && !looksDayFirst(dates, today));
  return { order, isSure, doubtful: { line, value, days, readAs: order } };
}
