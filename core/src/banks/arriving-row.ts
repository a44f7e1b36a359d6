import type { Books } from "../books/books";
import { autoCreate, type Change } from "../books/change";
import type { Transaction } from "../records/transaction";
import type { Version } from "../sync/version";
import { sortOnArrival } from "../transactions/arrival";

/** What a bank says about a transaction, through a link or in a statement. */
export type ArrivingRow = Pick<
  Transaction,
  "id" | "accountId" | "externalId" | "date" | "description" | "amountCents" | "direction"
>;

export type VersionLookup = (type: "transaction", id: string) => Version | undefined;

/** A row arrives once. Only an undo lets it arrive again. */
export const canArrive = (version: Version | undefined): boolean => !version || Boolean(version.withdrawn);

export function arrive(books: Books, row: ArrivingRow, origin: "linked" | "imported"): Change {
  const untouched = { categoryId: null, businessUsePct: 100, gstHstCents: 0, pstCents: 0, note: "" };
  return autoCreate("transaction", sortOnArrival(books, { ...row, ...untouched, origin, classification: "unsorted" }));
}
