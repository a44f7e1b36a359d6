import { type Change, edit } from "../books/change";
import type { Portion, Transaction } from "../records/transaction";
import { isRegisteredOn } from "../sales-tax/registration";
import { repeatIdFor, startRepeat } from "./repeats";
import type { Entry, EntryContext } from "./values";

const sortingKey = ({ classification, categoryId, businessUsePct, taxChoice, parts }: Entry) =>
  JSON.stringify([classification, categoryId, businessUsePct, taxChoice ?? null, parts?.length ?? 0]);

interface Target {
  readonly id: string;
  /** The transaction as it now stands, unless the entry is new. */
  readonly saved?: Transaction;
  readonly repeatsMonthly: boolean;
}

/** One step that saves an entry, and its repeat if it starts one. */
export function entryChanges(entry: Entry, target: Target, { books, today }: EntryContext): Change[] {
  const { id, saved, repeatsMonthly } = target;
  // A rate that gave nothing outside the registration must not pass for tax that was entered.
  const isIdle = ({ taxChoice, gstHstCents }: Portion) =>
    taxChoice?.kind === "rate" && gstHstCents === 0 && !isRegisteredOn(books.business, entry.date);
  const settled = <P extends Portion>(portion: P): P => (isIdle(portion) ? { ...portion, taxChoice: null } : portion);

  const record = { externalId: null, ...saved, ...settled(entry), parts: entry.parts?.map(settled) ?? null, id };
  if (saved?.ruleId && sortingKey(saved) !== sortingKey(record)) record.ruleId = null;
  if (!repeatsMonthly || record.parts) return [edit("transaction", record)];
  const repeatId = repeatIdFor(id);
  return [edit("transaction", { ...record, repeatId }), ...startRepeat(books, repeatId, entry, today)];
}

/** A bank sends each month's row itself, so repeating one would double it. */
export const mayRepeat = (saved: Transaction | undefined): boolean =>
  !(saved?.repeatId ?? saved?.origin ?? saved?.externalId);
