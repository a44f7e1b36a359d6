import type { Books, MonthOfTransactions } from "../books/books";
import { cachedBy } from "../books/cached";
import { categoriesById } from "../categories/catalogue";
import { merchantOf } from "../categories/merchant";
import type { Direction, Transaction } from "../records/transaction";
import { foldText } from "../text/fold";
import { PERSONAL, type Sorting } from "../transactions/sorting";
import { editAt } from "./edits";
import type { EntryContext, EntryValues } from "./values";

export interface Completion {
  readonly description: string;
  /** How it was last sorted. Null if it never was. */
  readonly sorting: Sorting | null;
}

const MOST_SHOWN = 3;
/** Banks spell one merchant in thousands of ways, and reading each one is slow. */
const MOST_SPELLINGS_READ = 40;

const foldedDescriptions = cachedBy((rows: MonthOfTransactions) => rows.map((row) => foldText(row.description)));

function startsAWord(text: string, start: string): boolean {
  for (let at = text.indexOf(start); at >= 0; at = text.indexOf(start, at + 1)) {
    if (at === 0 || !/[a-z0-9']/.test(text.charAt(at - 1))) return true;
  }
  return false;
}

function sortingOf(row: Transaction, books: Books): Sorting | null {
  const { classification, categoryId, businessUsePct, taxChoice = null } = row;
  if (row.parts?.length || classification === "unsorted") return null;
  if (classification === "personal") return PERSONAL;
  const category = categoriesById(books.categories).get(categoryId ?? "");
  return category && !category.own?.hidden ? { classification, categoryId, businessUsePct, taxChoice } : null;
}

const cameFromBank = ({ origin, externalId }: Transaction) => origin !== "repeat" && Boolean(origin ?? externalId);

/** The latest descriptions with a word that starts as typed, for money going the same way. */
export function completionsFor(books: Books, typed: string, direction: Direction): Completion[] {
  const start = foldText(typed.trim());
  if (!start) return [];
  const found = new Map<string, Completion>();
  const spellings = new Set<string>();
  search: for (const rows of books.transactionsByMonth.values()) {
    const descriptions = foldedDescriptions(rows);
    for (let at = 0; at < rows.length; at++) {
      const row = rows[at];
      if (!startsAWord(descriptions[at] ?? "", start) || row?.direction !== direction) continue;
      if (spellings.add(row.description).size > MOST_SPELLINGS_READ) break search;
      const description = cameFromBank(row) ? merchantOf(row.description).name : row.description;
      const key = foldText(description);
      const known = found.get(key);
      if (known ? known.sorting : found.size === MOST_SHOWN || !startsAWord(key, start)) continue;
      found.set(key, { description: known?.description ?? description, sorting: sortingOf(row, books) });
    }
    if (found.size === MOST_SHOWN) break;
  }
  return [...found.values()];
}

/** Brings a remembered sorting to a form that has none yet. A percentage or a tax that was already set stays. */
export function withSorting(values: EntryValues, sorting: Sorting | null, context: EntryContext): EntryValues {
  if (!sorting || values.parts.length > 0 || values.categoryId || values.classification === "personal") return values;
  const { classification, categoryId, businessUsePct, taxChoice } = sorting;
  // Typed figures belonged to another amount.
  const bringsTax = taxChoice && taxChoice.kind !== "typed" && !values.gstHst && !values.pst && !values.taxChoice;
  const businessUse = values.businessUse === "100" ? String(businessUsePct) : values.businessUse;
  return editAt(values, null, { classification, categoryId, businessUse, ...(bringsTax && { taxChoice }) }, context);
}
