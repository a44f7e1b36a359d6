import type { Draft, RecordType } from "../records/record-types";

/**
 * - `edit`: a person's write. It creates the record or replaces its contents.
 * - `auto-edit`: the app's write to a live record. It never beats a person's.
 * - `auto-create`: the app's first write under a derived id. It does nothing if the id is known, live or deleted,
 *   unless an undo took the record back.
 */
export type WriteKind = "edit" | "auto-edit" | "auto-create";

export type Write = { [T in RecordType]: { kind: WriteKind; type: T; record: Draft<T> } }[RecordType];

/** What a form, a swipe or a rule asks of the store. A list of changes is saved, and undone, as one step. */
export type Change = Write | { kind: "delete" | "restore"; type: RecordType; id: string };

const writing =
  (kind: WriteKind) =>
  <T extends RecordType>(type: T, record: Draft<T>) =>
    ({ kind, type, record }) as Write;

export const edit = writing("edit");
export const autoEdit = writing("auto-edit");
export const autoCreate = writing("auto-create");

export const remove = (type: RecordType, id: string): Change => ({ kind: "delete", type, id });
export const restore = (type: RecordType, id: string): Change => ({ kind: "restore", type, id });
