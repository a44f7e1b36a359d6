import { type Month, monthOf } from "../calendar/day";
import type { RecordOf, RecordType } from "../records/record-types";
import type { Transaction } from "../records/transaction";
import { type Books, type MonthOfTransactions, newestFirst } from "./books";
import type { Change } from "./change";

type ChangesById = ReadonlyMap<string, readonly Change[]>;

function changesTo(type: RecordType, changes: readonly Change[]): ChangesById {
  const byId = new Map<string, Change[]>();
  for (const change of changes) {
    if (change.type !== type) continue;
    const id = "record" in change ? change.record.id : change.id;
    byId.set(id, [...(byId.get(id) ?? []), change]);
  }
  return byId;
}

/** One record after its changes, or undefined if it is then not live. */
function outcome<R extends RecordOf<RecordType>>(before: R | undefined, changes: readonly Change[]): R | undefined {
  let record = before;
  let isDeleted = false;
  for (const change of changes) {
    if (!("record" in change)) isDeleted = change.kind === "delete";
    else if (change.kind === "edit" || (change.kind === "auto-edit") === Boolean(record)) {
      record = { createdAt: record?.createdAt, updatedAt: record?.updatedAt ?? "", ...change.record } as R;
    }
  }
  return isDeleted ? undefined : record;
}

function previewList<R extends RecordOf<RecordType>>(list: readonly R[], changed: ChangesById): readonly R[] {
  if (!changed.size) return list;
  const byId = new Map(list.map((record) => [record.id, record]));
  for (const [id, changes] of changed) {
    const record = outcome(byId.get(id), changes);
    if (record) byId.set(id, record);
    else byId.delete(id);
  }
  return [...byId.values()];
}

function previewMonths(months: Books["transactionsByMonth"], changed: ChangesById): Books["transactionsByMonth"] {
  if (!changed.size) return months;
  const isChanged = ({ id }: Transaction) => changed.has(id);
  const before: Transaction[] = [];
  const touched = new Map<Month, Transaction[]>();
  for (const [month, rows] of months) {
    if (!rows.some(isChanged)) continue;
    const kept: Transaction[] = [];
    for (const row of rows) (isChanged(row) ? before : kept).push(row);
    touched.set(month, kept);
  }
  for (const transaction of previewList(before, changed)) {
    const month = monthOf(transaction.date);
    const rows = touched.get(month) ?? [...(months.get(month) ?? [])];
    rows.push(transaction);
    touched.set(month, rows);
  }
  const next = new Map<Month, MonthOfTransactions>(months);
  for (const [month, rows] of touched) {
    if (rows.length) next.set(month, rows.sort(newestFirst));
    else next.delete(month);
  }
  return new Map([...next].sort(([a], [b]) => (a < b ? 1 : -1)));
}

/**
 * The books as they would be after some changes, with nothing saved. Untouched lists are shared, so their cached
 * figures still serve. Books hold no deleted records, so to preview a restore, pass the record as an edit.
 */
export function previewBooks(books: Books, changes: readonly Change[]): Books {
  return {
    business: previewList([books.business], changesTo("business", changes))[0] ?? books.business,
    transactionsByMonth: previewMonths(books.transactionsByMonth, changesTo("transaction", changes)),
    accounts: previewList(books.accounts, changesTo("account", changes)),
    categories: previewList(books.categories, changesTo("category", changes)),
    useRecords: previewList(books.useRecords, changesTo("useRecord", changes)),
    trips: previewList(books.trips, changesTo("trip", changes)),
    taxPeriods: previewList(books.taxPeriods, changesTo("taxPeriod", changes)),
    rules: previewList(books.rules, changesTo("rule", changes)),
    repeats: previewList(books.repeats, changesTo("repeat", changes)),
  };
}
