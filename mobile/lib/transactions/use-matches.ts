import type { Books } from "@tracker/core/books/books";
import { matcherFor, type MonthMatches, type Search } from "@tracker/core/transactions/matches";
import type { TransactionsQuery } from "@tracker/core/transactions/query";
import { useMemo } from "react";
import { useBooksStatus } from "../store/books";
import { useMonthByMonth } from "./use-month-by-month";

export interface Matches {
  /** Newest first. */
  readonly months: readonly MonthMatches[];
  /** Every month is loaded and has been looked through. Show no total before. */
  readonly isComplete: boolean;
}

/** `query` and `search` must keep their identity between renders. */
export function useMatches(books: Books, query: TransactionsQuery, search?: Search): Matches {
  const { business, categories, useRecords, trips } = books;
  const matcher = useMemo(
    () => matcherFor({ business, categories, useRecords, trips }, query, search),
    [business, categories, useRecords, trips, query, search],
  );
  const { results, isDone } = useMonthByMonth(books.transactionsByMonth, matcher);
  const isComplete = useBooksStatus(({ complete }) => complete) && isDone;
  return useMemo(() => ({ months: results, isComplete }), [results, isComplete]);
}
