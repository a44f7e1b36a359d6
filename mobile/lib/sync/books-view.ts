import { NO_SIDE_RECORDS } from "@tracker/core/books/assemble";
import { type Books, type MonthOfTransactions, newestFirst } from "@tracker/core/books/books";
import { type Month, monthOf } from "@tracker/core/calendar/day";
import type { Business } from "@tracker/core/records/business";
import type { RecordOf, RecordType } from "@tracker/core/records/record-types";
import type { Transaction } from "@tracker/core/records/transaction";
import { isDeleted, type Version } from "@tracker/core/sync/version";
import { isUnsorted, transactionOf } from "./shards";

type Contents = RecordOf<RecordType>;

const LIST_OF_TYPE: Partial<Record<RecordType, keyof typeof NO_SIDE_RECORDS>> = {
  account: "accounts",
  category: "categories",
  useRecord: "useRecords",
  trip: "trips",
  taxPeriod: "taxPeriods",
  rule: "rules",
  repeat: "repeats",
};

/** By id: the row that takes a row's place in one list, or nothing if it leaves. */
type Replacements<Row> = Map<string, Row | undefined>;

function replacementsFor<Key, Row>(all: Map<Key, Replacements<Row>>, key: Key): Replacements<Row> {
  const replacements = all.get(key) ?? new Map<string, Row | undefined>();
  all.set(key, replacements);
  return replacements;
}

function replaced<Row extends { id: string }>(rows: readonly Row[], replacements: Replacements<Row>): Row[] {
  const result = rows.filter(({ id }) => !replacements.has(id));
  for (const row of replacements.values()) if (row) result.push(row);
  return result;
}

function oldestFirst(a: Contents, b: Contents): number {
  if (a.createdAt !== b.createdAt) return (a.createdAt ?? "") < (b.createdAt ?? "") ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

const liveOnly = (version: Version | undefined) => (version && !isDeleted(version) ? version : undefined);

const isRestorable = (version: Version | undefined): version is Version<"transaction"> =>
  version?.type === "transaction" && isDeleted(version) && !version.withdrawn && version.data !== null;

/** Keeps the immutable `Books` in step with the versions, rebuilding only the lists that a change touches. */
export class BooksView {
  unsortedCount = 0;

  private business: Business | undefined;
  private lists: typeof NO_SIDE_RECORDS = NO_SIDE_RECORDS;
  private readonly months = new Map<Month, MonthOfTransactions>();
  private readonly restorable = new Map<string, Version<"transaction">>();

  private readonly staleLists = new Map<keyof typeof NO_SIDE_RECORDS, Replacements<Contents>>();
  private readonly staleMonths = new Map<Month, Replacements<Transaction>>();
  private builtMonths: Books["transactionsByMonth"] | undefined;
  private builtBooks: Books | undefined;
  private builtDeleted: Version<"transaction">[] | undefined;

  replace(before: Version | undefined, after: Version | undefined): void {
    const subject = after ?? before;
    if (!subject) return;
    const { type, id } = subject;
    if (isRestorable(after)) this.restorable.set(id, after);
    else if (isRestorable(before)) this.restorable.delete(id);
    if (isRestorable(before) || isRestorable(after)) this.builtDeleted = undefined;

    const [old, next] = [liveOnly(before), liveOnly(after)];
    if (old?.data === next?.data) return;
    this.unsortedCount += Number(isUnsorted(next)) - Number(isUnsorted(old));
    const list = LIST_OF_TYPE[type];
    if (list) replacementsFor(this.staleLists, list).set(id, next?.data ?? undefined);
    else if (type === "business") this.business = (next?.data as Business | null) ?? undefined;
    else if (type === "transaction") this.replaceTransaction(transactionOf(old), transactionOf(next));
    else return;
    this.builtBooks = undefined;
  }

  /** Does one month of the work that `books` would do at once. Returns whether there was any. */
  rebuildOneMonth(): boolean {
    for (const [month, replacements] of this.staleMonths) {
      const rows = replaced(this.months.get(month) ?? [], replacements).sort(newestFirst);
      if (rows.length > 0) this.months.set(month, rows);
      else this.months.delete(month);
      return this.staleMonths.delete(month);
    }
    return false;
  }

  /** Nothing until there is a business. */
  books(): Books | undefined {
    if (this.builtBooks || !this.business) return this.builtBooks;
    while (this.rebuildOneMonth());
    for (const [list, replacements] of this.staleLists) {
      this.lists = { ...this.lists, [list]: replaced<Contents>(this.lists[list], replacements).sort(oldestFirst) };
    }
    this.staleLists.clear();
    this.builtMonths ??= new Map([...this.months].sort(([a], [b]) => (a < b ? 1 : -1)));
    this.builtBooks = { ...this.lists, business: this.business, transactionsByMonth: this.builtMonths };
    return this.builtBooks;
  }

  /** The deleted transactions that still have their contents, in no order. */
  deleted(): readonly Version<"transaction">[] {
    return (this.builtDeleted ??= [...this.restorable.values()]);
  }

  private replaceTransaction(old: Transaction | undefined, next: Transaction | undefined): void {
    if (old) replacementsFor(this.staleMonths, monthOf(old.date)).set(old.id, undefined);
    if (next) replacementsFor(this.staleMonths, monthOf(next.date)).set(next.id, next);
    this.builtMonths = undefined;
  }
}
