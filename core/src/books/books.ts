import { type DayRange, holdsDay, type Month, monthOf } from "../calendar/day";
import type { Account } from "../records/account";
import type { Business } from "../records/business";
import type { OwnCategory } from "../records/own-category";
import type { Repeat } from "../records/repeat";
import type { SortingRule } from "../records/sorting-rule";
import type { TaxPeriod } from "../records/tax-period";
import type { Transaction } from "../records/transaction";
import type { Trip } from "../records/trip";
import type { UseRecord } from "../records/use-record";

export type MonthOfTransactions = readonly Transaction[];

/**
 * A user's live records at one moment. Nothing in it is ever changed in place: a change replaces the lists that it
 * touches and shares the rest, so a result can be cached by the identity of the list that it came from.
 */
export interface Books {
  readonly business: Business;
  /** Newest month first, and newest transaction first within a month. No month is empty. */
  readonly transactionsByMonth: ReadonlyMap<Month, MonthOfTransactions>;
  readonly accounts: readonly Account[];
  readonly categories: readonly OwnCategory[];
  readonly useRecords: readonly UseRecord[];
  readonly trips: readonly Trip[];
  readonly taxPeriods: readonly TaxPeriod[];
  readonly rules: readonly SortingRule[];
  readonly repeats: readonly Repeat[];
}

/** The order of a month's transactions, the same on every device. */
export function newestFirst(a: Transaction, b: Transaction): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  if (a.createdAt !== b.createdAt) return (a.createdAt ?? "") < (b.createdAt ?? "") ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

/** The months that a range touches, newest first. The first and last may hold days outside it. */
export function monthsTouching(books: Books, range: DayRange): MonthOfTransactions[] {
  const [first, last] = [monthOf(range.start), monthOf(range.end)];
  return [...books.transactionsByMonth].filter(([month]) => first <= month && month <= last).map(([, rows]) => rows);
}

/** Newest first. */
export function transactionsIn(books: Books, range: DayRange): Transaction[] {
  return monthsTouching(books, range).flatMap((rows) => rows.filter(({ date }) => holdsDay(range, date)));
}
