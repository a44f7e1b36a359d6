import { type Books, monthsTouching } from "../books/books";
import { holdsDay, plusDays } from "../calendar/day";
import type { Transaction } from "../records/transaction";

const DAYS_APART = 3;

/** A saved transaction that a new one may be doubling: the same money, in the same account, within three days. */
export function lookAlikeOf(
  books: Books,
  entry: Pick<Transaction, "id" | "amountCents" | "direction" | "accountId" | "date">,
): Transaction | undefined {
  const near = { start: plusDays(entry.date, -DAYS_APART), end: plusDays(entry.date, DAYS_APART) };
  const isAlike = ({ id, amountCents, direction, accountId, date }: Transaction) =>
    amountCents === entry.amountCents &&
    direction === entry.direction &&
    accountId === entry.accountId &&
    id !== entry.id &&
    holdsDay(near, date);
  return monthsTouching(books, near)
    .map((rows) => rows.find(isAlike))
    .find(Boolean);
}
