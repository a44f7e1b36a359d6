import type { DayRange } from "@tracker/core/calendar/day";
import type { CategoryTotal } from "@tracker/core/deductions/category-totals";
import { openMatches, type TransactionsQuery } from "@/lib/navigation/destinations";

/** A press handler that opens the business transactions behind a figure. */
export function opening({ start, end }: DayRange, query?: TransactionsQuery): () => void {
  return () => openMatches({ status: "business", start, end, ...query });
}

export const inCategories = (totals: readonly CategoryTotal[]): TransactionsQuery => ({
  category: totals.map(({ category }) => category.id).join(","),
});
