import { type Books, type MonthOfTransactions, monthsTouching } from "../books/books";
import { cachedBy } from "../books/cached";
import { type Day, type DayRange, holdsDay } from "../calendar/day";
import { portionsOf } from "../records/transaction";

interface Usage {
  readonly days: Set<Day>;
  lastChosenAt: string;
}

const usageIn = cachedBy((month: MonthOfTransactions): ReadonlyMap<string, Usage> => {
  const byCategory = new Map<string, Usage>();
  for (const row of month) {
    for (const { classification, categoryId } of portionsOf(row)) {
      if (classification !== "business" || !categoryId) continue;
      const usage = byCategory.get(categoryId) ?? { days: new Set(), lastChosenAt: "" };
      usage.days.add(row.date);
      if (row.updatedAt > usage.lastChosenAt) usage.lastChosenAt = row.updatedAt;
      byCategory.set(categoryId, usage);
    }
  }
  return byCategory;
});

/** Far enough back for someone who sorts a whole year at tax time. */
const RECENT_ROWS = 2_000;

/** The latest choice first. */
export function recentCategoryIds(books: Books): string[] {
  const chosen: [string, Usage][] = [];
  let rows = 0;
  for (const month of books.transactionsByMonth.values()) {
    chosen.push(...usageIn(month));
    rows += month.length;
    if (rows >= RECENT_ROWS) break;
  }
  chosen.sort(([, a], [, b]) => Date.parse(b.lastChosenAt) - Date.parse(a.lastChosenAt));
  return [...new Set(chosen.map(([id]) => id))];
}

export function categoryIdsUsed(books: Books, range: DayRange): Set<string> {
  const used = monthsTouching(books, range).flatMap((month) => [...usageIn(month)]);
  return new Set(used.filter(([, { days }]) => [...days].some((day) => holdsDay(range, day))).map(([id]) => id));
}
