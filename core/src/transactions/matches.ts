import type { MonthOfTransactions } from "../books/books";
import { cachedBy } from "../books/cached";
import { sumOf } from "../deductions/amounts";
import { type Portion, type Transaction } from "../records/transaction";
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
  const { account, rule, start, end } = query;
  const passes = portionTest(books, query);
  const words = search ? searchTest(search.text, search.categoryNames) : null;
  const isMatch = (portion: Portion, { date }: Transaction, text: string) =>
    passes(portion, date) && (!words || words.passesPortion(text, portion));

  return cachedBy((month: MonthOfTransactions) => {
    const matches = {
      rows: [] as Transaction[],
      someParts: new Map<Transaction, Portion[]>(),
      inCents: 0,
      outCents: 0,
    };
    const texts = words && searchTexts(month);
    const count = ({ direction, amountCents }: Portion) => {
      if (direction === "income") matches.inCents += amountCents;
      else matches.outCents += amountCents;
    };

    month.forEach((row, at) => {
      const text = texts?.[at] ?? "";
      if (words && !words.passesText(text)) return;
      if ((start && row.date < start) || (end && row.date > end)) return;
      if ((account && row.accountId !== account) || (rule && row.ruleId !== rule)) return;
      const parts = row.parts?.length ? row.parts.filter((part) => isMatch(part, row, text)) : null;
      if (parts ? !parts.length : !isMatch(row, row, text)) return;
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
