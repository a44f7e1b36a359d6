import { monthOf } from "@tracker/core/calendar/day";
import type { RecordType } from "@tracker/core/records/record-types";
import type { Transaction } from "@tracker/core/records/transaction";
import { isDeleted, type Version } from "@tracker/core/sync/version";
import { awaitsSorting } from "@tracker/core/transactions/sorting";
import type { ShardEntry } from "./cache";

/** The business, its accounts and the other small records, which every screen needs. */
export const BASE_SHARD = "base";

export const isInBaseShard = (type: RecordType): boolean => type !== "transaction" && type !== "trip";

export const transactionOf = (version: Version | undefined): Transaction | undefined =>
  version?.type === "transaction" ? ((version.data as Transaction | null) ?? undefined) : undefined;

export function shardOf(version: Version): string {
  if (isInBaseShard(version.type)) return BASE_SHARD;
  if (version.type === "trip") return "trips";
  const transaction = transactionOf(version);
  return transaction ? monthOf(transaction.date) : "erased";
}

export function isUnsorted(version: Version | undefined): boolean {
  const transaction = version && !isDeleted(version) && transactionOf(version);
  return transaction ? awaitsSorting(transaction) : false;
}

const isMonth = (name: string) => /^\d/.test(name);

/** Months from the newest back, then the rest. */
export function inLoadingOrder(shards: readonly ShardEntry[]): ShardEntry[] {
  const months = shards.filter(({ name }) => isMonth(name)).sort((a, b) => (a.name < b.name ? 1 : -1));
  return [...months, ...shards.filter(({ name }) => !isMonth(name))];
}

const OFTEN_REPEATED = ["accountId", "categoryId", "createdAt", "updatedAt", "writeId"] as const;

/** `JSON.parse` makes a copy of a text for every row that holds it, where one copy will do. */
export function shareRepeatedTexts(parsed: readonly Version[]): void {
  const texts = new Map<unknown, unknown>();
  for (const version of parsed) {
    const row: Record<string, unknown> | undefined = transactionOf(version);
    if (!row) continue;
    Object.assign(version, { type: "transaction", id: row.id });
    for (const field of OFTEN_REPEATED) {
      const shared = texts.get(row[field]);
      if (shared) row[field] = shared;
      else texts.set(row[field], row[field]);
    }
  }
}
