import { type Books, type MonthOfTransactions, monthsTouching } from "../books/books";
import { cachedBy } from "../books/cached";
import { holdsDay, plusDays } from "../calendar/day";
import type { Transaction } from "../records/transaction";
import { readingOf } from "./merchant";

/** A card payment made before a long weekend lands this much later. */
const DAYS_APART = 4;

const byAmount = cachedBy((month: MonthOfTransactions) => {
  const rowsByAmount = new Map<number, Transaction[]>();
  for (const row of month) {
    const rows = rowsByAmount.get(row.amountCents);
    if (rows) rows.push(row);
    else rowsByAmount.set(row.amountCents, [row]);
  }
  return rowsByAmount;
});

/** $50 at a gas station is no transfer, whatever else happens that week. */
function mayBeTransfer(description: string): boolean {
  const { verdict } = readingOf(description);
  return !verdict || verdict === "transfer";
}

type Leg = Pick<Transaction, "description" | "direction" | "amountCents" | "date" | "accountId">;

/** Whether the same amount moves the other way in another account within a few days. */
export function hasOtherLeg(books: Books, leg: Leg): boolean {
  if (!mayBeTransfer(leg.description)) return false;
  const range = { start: plusDays(leg.date, -DAYS_APART), end: plusDays(leg.date, DAYS_APART) };
  const isOtherLeg = (row: Transaction) =>
    row.direction !== leg.direction &&
    row.accountId !== leg.accountId &&
    holdsDay(range, row.date) &&
    (row.classification !== "business" || row.categoryId === null || row.categoryId === "transfer") &&
    mayBeTransfer(row.description);
  return monthsTouching(books, range).some((month) => byAmount(month).get(leg.amountCents)?.some(isOtherLeg));
}
