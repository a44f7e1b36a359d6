// Every total is a sum of tallies. They are cached for each month's list, so one edit recomputes one month, and a
// change to a use record or a trip recomputes only its own year's home and vehicle lines.
import { type Books, type MonthOfTransactions, monthsTouching } from "../books/books";
import { cachedBy } from "../books/cached";
import { type Day, type DayRange, holdsDay } from "../calendar/day";
import { taxYearOf } from "../calendar/fiscal-year";
import { categoriesById, type Category } from "../categories/catalogue";
import type { Business } from "../records/business";
import { type Portion, portionsOf, type Transaction } from "../records/transaction";
import { lacksTax } from "../sales-tax/registration";
import { addAmounts, type Amounts, noAmounts, sumOf } from "./amounts";
import { figureLine, lineUse } from "./line";
import { type LineUse, recordShares, type RecordShare } from "./use-share";

type Categories = ReadonlyMap<string, Category>;

/** The business lines of one month that have the same category and use record. */
export interface Tally {
  readonly category: Category | undefined;
  /** Set on every home and vehicle category, even parking, which belongs to a vehicle but takes no share. */
  readonly use: Pick<LineUse, "kind" | "taxYear" | "record"> | null;
  readonly amounts: Amounts;
  lineCount: number;
  ambiguousCount: number;
  lacksTaxCount: number;
}

interface Slice {
  readonly unsortedCount: number;
  readonly capital: readonly Transaction[];
  readonly tallies: (shares: readonly RecordShare[]) => readonly Tally[];
}

function tallyKeeper(business: Business, shares: readonly RecordShare[]) {
  const tallies: Tally[] = [];
  const byCategory = new Map<Category | undefined, Tally[]>();

  function tallyFor(category: Category | undefined, use: LineUse | null): Tally {
    const siblings = byCategory.get(category) ?? [];
    for (const tally of siblings) {
      if (tally.use?.record === use?.record && tally.use?.taxYear === use?.taxYear) return tally;
    }
    const tally = { category, use, amounts: noAmounts(), lineCount: 0, ambiguousCount: 0, lacksTaxCount: 0 };
    byCategory.set(category, [...siblings, tally]);
    tallies.push(tally);
    return tally;
  }

  function count(portion: Portion, date: Day, category: Category | undefined): void {
    const { use, amounts } = figureLine(business, shares, portion, date, category);
    const owner = use ?? (category?.group === "vehicle" ? lineUse(business, shares, "vehicle", portion, date) : null);
    const tally = tallyFor(category, owner);
    addAmounts(tally.amounts, amounts);
    tally.lineCount += 1;
    if (use?.isAmbiguous) tally.ambiguousCount += 1;
    if (lacksTax(business, portion, date, category)) tally.lacksTaxCount += 1;
  }

  return { tallies, count };
}

function areSame(before: readonly RecordShare[], now: readonly RecordShare[]): boolean {
  const isUnchanged = ({ record, share }: RecordShare, index: number) =>
    record === now[index]?.record &&
    share.numerator === now[index].share.numerator &&
    share.denominator === now[index].share.denominator;
  return before.length === now.length && before.every(isUnchanged);
}

function sliceOf(business: Business, categories: Categories, rows: MonthOfTransactions): Slice {
  const fixed = tallyKeeper(business, []);
  const shared: { portion: Portion; date: Day; category: Category }[] = [];
  const capital = new Set<Transaction>();
  let unsortedCount = 0;
  for (const transaction of rows) {
    const { date } = transaction;
    for (const portion of portionsOf(transaction)) {
      if (portion.classification === "unsorted") unsortedCount += 1;
      if (portion.classification !== "business") continue;
      const category = categories.get(portion.categoryId ?? "");
      if (category?.group === "capital") capital.add(transaction);
      if (category?.group === "home" || category?.group === "vehicle") shared.push({ portion, date, category });
      else fixed.count(portion, date, category);
    }
  }
  const years = [rows[0], rows.at(-1)].map((edge) => edge && taxYearOf(edge.date, business.fiscalYearStart));
  let last: { shares: readonly RecordShare[]; tallies: readonly Tally[] } | undefined;
  const tallies = cachedBy((allShares: readonly RecordShare[]) => {
    const shares = allShares.filter(({ record }) => years.includes(record.taxYear));
    if (last && areSame(last.shares, shares)) return last.tallies;
    const keeper = tallyKeeper(business, shares);
    for (const { portion, date, category } of shared) keeper.count(portion, date, category);
    last = { shares, tallies: [...fixed.tallies, ...keeper.tallies] };
    return last.tallies;
  });
  return { unsortedCount, capital: [...capital], tallies };
}

const sliceCache = cachedBy((_business: Business) =>
  cachedBy((_categories: Categories) => cachedBy((_rows: MonthOfTransactions) => new Map<string, Slice>())),
);

function slicesIn(books: Books, range: DayRange): Slice[] {
  const categories = categoriesById(books.categories);
  const cacheOf = sliceCache(books.business)(categories);
  return monthsTouching(books, range).map((rows) => {
    const isWhole = [rows[0], rows[rows.length - 1]].every((edge) => edge && holdsDay(range, edge.date));
    const key = isWhole ? "" : range.start + range.end;
    const known = cacheOf(rows).get(key);
    if (known) return known;
    const slice = sliceOf(books.business, categories, isWhole ? rows : rows.filter((row) => holdsDay(range, row.date)));
    cacheOf(rows).set(key, slice);
    return slice;
  });
}

const talliesByRange = cachedBy((_books: Books) => new Map<string, readonly Tally[]>());

/** Uncategorized lines included. Read them, never change them: they are shared through the cache. */
export function talliesIn(books: Books, range: DayRange): readonly Readonly<Tally>[] {
  const [known, key] = [talliesByRange(books), range.start + range.end];
  const tallies = known.get(key) ?? slicesIn(books, range).flatMap((slice) => slice.tallies(recordShares(books)));
  known.set(key, tallies);
  return tallies;
}

/** The transactions that hold a capital purchase or sale, newest first. */
export function capitalTransactionsIn(books: Books, range: DayRange): Transaction[] {
  return slicesIn(books, range).flatMap(({ capital }) => capital);
}

export function unsortedCountIn(books: Books, range: DayRange): number {
  return sumOf(slicesIn(books, range), ({ unsortedCount }) => unsortedCount);
}

export function uncategorizedCountOf(tallies: readonly Readonly<Tally>[]): number {
  return sumOf(tallies, ({ category, lineCount }) => (category ? 0 : lineCount));
}

export function lacksTaxCountOf(tallies: readonly Readonly<Tally>[]): number {
  return sumOf(tallies, ({ lacksTaxCount }) => lacksTaxCount);
}
