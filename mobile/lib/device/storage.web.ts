import { type IDBPDatabase, openDB } from "idb";
import type { KeyValues } from "../sync/ports";

// IndexedDB, because AsyncStorage is localStorage on the web, which stops at 5 MB.

export type Bytes = Uint8Array<ArrayBuffer>;

type Database = IDBPDatabase<{ values: { key: string; value: Bytes }; keys: { key: string; value: CryptoKey } }>;

let opened: Promise<Database> | undefined;

export function database(): Promise<Database> {
  opened ??= openDB("books", 1, {
    upgrade(created: Database) {
      created.createObjectStore("values");
      created.createObjectStore("keys");
    },
    terminated: () => (opened = undefined),
  });
  return opened;
}

async function change(
  write: (values: { put(value: Bytes, key: string): unknown; delete(key: string): unknown }) => unknown[],
) {
  // By default a browser reports a write as done before it is on the disk.
  const transaction = (await database()).transaction("values", "readwrite", { durability: "strict" });
  await Promise.all([...write(transaction.store), transaction.done]);
}

export const storage: KeyValues<Bytes> = {
  keys: async () => (await database()).getAllKeys("values"),
  get: async (key) => (await database()).get("values", key),
  set: (key, value) => change((values) => [values.put(value, key)]),
  remove: (keys) => change((values) => keys.map((key) => values.delete(key))),
};
