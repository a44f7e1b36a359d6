import type { MonthOfTransactions } from "../books/books";
import { cachedBy } from "../books/cached";
import { categoriesById } from "../categories/catalogue";
import { addAmounts, type Amounts, noAmounts, sumOf } from "../deductions/amounts";
import { figureLine } from "../deductions/line";
import { recordShares } from "../deductions/use-share";
import { type Portion, portionsOf, type Transaction } from "../records/transaction";
import { portionTest, type QueryContext, type TransactionsQuery } from "./query";
import { searchTest, searchTexts } from "./search";

export interface MonthMatches {
  readonly rows: readonly Transaction[];
  /** For a split of which only some parts match, those parts. */
  readonly someParts: ReadonlyMap<Transaction, readonly Portion[]>;
  readonly inCents: number;
  readonly outCents: number;
}

export interface Search {
  readonly text: string;
  /** By id, in the user's language. */
  readonly categoryNames: ReadonlyMap<string, string>;
}

export type Matcher = (month: MonthOfTransactions) => MonthMatches;

/** Filters one month at a time and remembers each, so keep the matcher for as long as its arguments are the same. */
export function matcherFor(books: QueryContext, query: TransactionsQuery, search?: Search): Matcher {
  const { account, rule, start = "0000", end = "9999" } = query;
  const passes = portionTest(books, query);
  const isFound = search ? searchTest(search.text, search.categoryNames) : null;

  return cachedBy((month: MonthOfTransactions) => {
    const matches = {
      rows: [] as Transaction[],
      someParts: new Map<Transaction, Portion[]>(),
      inCents: 0,
      outCents: 0,
    };
    let texts: readonly string[] | undefined;
    const isMatch = (portion: Portion, row: Transaction, at: number) =>
      passes(portion, row.date) && (!isFound || isFound((texts ??= searchTexts(month))[at] ?? "", portion));
    const count = ({ direction, amountCents }: Portion) => {
      if (direction === "income") matches.inCents += amountCents;
      else matches.outCents += amountCents;
    };

    month.forEach((row, at) => {
      if (row.date < start || row.date > end) return;
      if ((account && row.accountId !== account) || (rule && row.ruleId !== rule)) return;
      const parts = row.parts?.length ? row.parts.filter((part) => isMatch(part, row, at)) : null;
      if (parts ? !parts.length : !isMatch(row, row, at)) return;
      matches.rows.push(row);
      if (!parts || parts.length === row.parts?.length) return count(row);
      matches.someParts.set(row, parts);
      parts.forEach(count);
    });
    return matches;
  });
}

export interface MatchTotals {
  readonly count: number;
  readonly inCents: number;
  readonly outCents: number;
}

export function totalsOfMatches(months: readonly MonthMatches[]): MatchTotals {
  return {
    count: sumOf(months, ({ rows }) => rows.length),
    inCents: sumOf(months, ({ inCents }) => inCents),
    outCents: sumOf(months, ({ outCents }) => outCents),
  };
}

/** A report counts the categorized lines. A filing period counts both. */
export interface MatchFigures {
  readonly categorized: Amounts;
  readonly uncategorized: Amounts;
}

/** What the matching business lines of some transactions add to a report or a return. */
export function figuresOfMatches(
  books: QueryContext,
  months: readonly Pick<MonthMatches, "rows" | "someParts">[],
): MatchFigures {
  const figures = { categorized: noAmounts(), uncategorized: noAmounts() };
  const [categories, shares] = [categoriesById(books.categories), recordShares(books)];
  for (const { rows, someParts } of months) {
    for (const row of rows) {
      for (const portion of someParts.get(row) ?? portionsOf(row)) {
        if (portion.classification !== "business") continue;
        const category = categories.get(portion.categoryId ?? "");
        const { amounts } = figureLine(books.business, shares, portion, row.date, category);
        addAmounts(category ? figures.categorized : figures.uncategorized, amounts);
      }
    }
  }
  return figures;
}
