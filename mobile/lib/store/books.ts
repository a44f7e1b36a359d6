import type { Books } from "@tracker/core/books/books";
import { cachedBy } from "@tracker/core/books/cached";
import type { Change } from "@tracker/core/books/change";
import type { RecordType } from "@tracker/core/records/record-types";
import { idOf } from "@tracker/core/sync/step";
import { isPastKeeping, type Version } from "@tracker/core/sync/version";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { useWhileInView } from "../hooks/use-while-in-view";
import type { BooksEngine } from "../sync/engine";
import { type CommitOptions, NotSavedError, type Receipt } from "../sync/recorder";
import { withBooks } from "./session";
import { booksStatusStore, useShown } from "./state";

export type { Receipt };

const whole = (books: Books) => books;

/** For screens that are shown once a business exists. A selector may build a new value: it runs once for each `Books`. */
export function useBooks(): Books;
export function useBooks<Selected>(selector: (books: Books) => Selected): Selected;
export function useBooks(selector: (books: Books) => unknown = whole): unknown {
  const select = useMemo(() => cachedBy(selector), [selector]);
  return useWhileInView(useShown, ({ books }) => select(books));
}

export const currentBooks = (): Books => useShown.getState().books;

/** Takes a selector too, and has `getState` and `subscribe`. */
export const useBooksStatus = booksStatusStore;

function saveAndSync<Result>(save: (engine: BooksEngine) => Promise<Result>): Promise<Result> {
  return withBooks(async ({ engine, schedule }) => {
    const result = await save(engine);
    if (engine.state().waiting > 0) schedule.syncSoon();
    return result;
  });
}

/** An edit made from what this tab last saw must not wipe what another tab has saved since. */
async function refuseIfOvertaken(changes: readonly Change[], seen: BooksEngine, current: BooksEngine): Promise<void> {
  await current.loaded;
  const writeIn = (engine: BooksEngine, change: Change) => engine.versionOf(change.type, idOf(change))?.data?.writeId;
  if (changes.some((change) => change.kind === "edit" && writeIn(seen, change) !== writeIn(current, change))) {
    throw new NotSavedError(new Error("The record was changed in another tab."));
  }
}

/**
 * Saves changes as one step, which shows at once and resolves when it is on disk. It rejects, keeping nothing of the
 * step, with `InvalidRecordError` (its `problems` name the fields) or with `NotSavedError`.
 */
export function commit(changes: readonly Change[], options?: CommitOptions): Promise<Receipt> {
  const shown = useShown.getState().engine;
  return saveAndSync(async (engine) => {
    if (shown && shown !== engine) await refuseIfOvertaken(changes, shown, engine);
    return engine.commit(changes, options);
  });
}

/** Resolves with how many records were left alone because they have changed since. */
export function undo(receipt: Receipt): Promise<number> {
  return saveAndSync((engine) => engine.undo(receipt));
}

/** A record's version, live or deleted. Until the books are complete, a transaction or trip may not be in yet. */
export function versionOf<T extends RecordType>(type: T, id: string): Version<T> | undefined {
  return useShown.getState().engine?.versionOf(type, id);
}

export function useVersion<T extends RecordType>(type: T, id: string | undefined): Version<T> | undefined {
  // A version that is merged on the way out would be a new object at each reading.
  const read = useMemo(() => cachedBy((_shown: object) => (id ? versionOf(type, id) : undefined)), [type, id]);
  return useWhileInView(useShown, read);
}

function lastDeletedFirst(a: Version, b: Version): number {
  if (a.deletedAt !== b.deletedAt) return (a.deletedAt ?? "") < (b.deletedAt ?? "") ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

/** The transactions that can still be restored. */
export function useRecentlyDeleted(): Version<"transaction">[] {
  const deleted = useWhileInView(useShown, (shown) => shown.deleted);
  const engine = useShown((shown) => shown.engine);
  return useMemo(() => {
    const now = engine?.now() ?? 0;
    return deleted.filter((version) => !isPastKeeping(version, now)).sort(lastDeletedFirst);
  }, [deleted, engine]);
}

export const newId = (): string => randomUUID();
