import type { Books, MonthOfTransactions } from "../books/books";
import { cachedBy } from "../books/cached";
import { portionsOf, type Transaction } from "../records/transaction";
import { awaitsSorting, isUncategorized } from "./sorting";

type Months = Books["transactionsByMonth"];

function pileOf(belongs: (row: Transaction) => boolean): (months: Months) => readonly Transaction[] {
  const inMonth = cachedBy((rows: MonthOfTransactions) => rows.filter(belongs));
  return cachedBy((months: Months) => ([] as Transaction[]).concat(...[...months.values()].map(inMonth)));
}

const unsortedPile = pileOf(awaitsSorting);

const uncategorizedPile = cachedBy((categories: Books["categories"]) =>
  pileOf((row) => portionsOf(row).some((portion) => isUncategorized({ categories }, portion))),
);

/** The Inbox, newest first. */
export const unsortedRows = (books: Books) => unsortedPile(books.transactionsByMonth);

/** Business transactions that reports leave out until they have a category, newest first. */
export const uncategorizedRows = (books: Books) => uncategorizedPile(books.categories)(books.transactionsByMonth);
