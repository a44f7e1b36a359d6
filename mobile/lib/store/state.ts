import { assembleBooks } from "@tracker/core/books/assemble";
import type { Books } from "@tracker/core/books/books";
import { BUSINESS_ID } from "@tracker/core/records/business";
import { AUTOMATIC_STAMP, type Version } from "@tracker/core/sync/version";
import { create, type StoreApi } from "zustand";
import { shallow } from "zustand/shallow";
import type { BooksEngine, EngineState } from "../sync/engine";
import type { Refusal } from "../sync/outbox";

interface BooksStatus {
  /** A device waits in `first-sync` until it knows whether the user has a business. */
  phase: "opening" | "first-sync" | "needs-onboarding" | "ready" | "unreadable";
  /** Why the phase is `unreadable`. Nothing on the device has been changed. */
  problem?: "newer-format" | "storage";
  /** Every shard is loaded and the first download has finished. Show no total before. */
  complete: boolean;
  unsortedCount: number;
}

interface SyncStatus {
  /** False when the device has no network or the server cannot be reached. */
  online: boolean;
  /** How many changes are queued. */
  waiting: number;
  refused: readonly Refusal[];
  /** Changes that may not have been sent could not be read from the device. */
  lostChanges: boolean;
  /** One sync has finished since the books were opened. */
  hasSynced: boolean;
}

interface Shown {
  engine: BooksEngine | undefined;
  books: Books;
  revision: number;
  deleted: readonly Version<"transaction">[];
}

/** What a screen reads in the moment between a sign-out and its own removal. */
const BLANK_BOOKS = assembleBooks({
  business: {
    id: BUSINESS_ID,
    updatedAt: AUTOMATIC_STAMP,
    name: "",
    structure: "sole",
    province: "ON",
    salesTaxRegistered: false,
    filingFrequency: null,
    registrationDate: null,
    fiscalYearStart: "01-01",
  },
});

export const useShown = create<Shown>(() => ({ engine: undefined, books: BLANK_BOOKS, revision: 0, deleted: [] }));

export const booksStatusStore = create<BooksStatus>(() => ({ phase: "opening", complete: false, unsortedCount: 0 }));

export const syncStatusStore = create<SyncStatus>(() => ({
  online: true,
  waiting: 0,
  refused: [],
  lostChanges: false,
  hasSynced: false,
}));

/** Tells no one when nothing differs, so that an idle poll renders nothing. */
export function patch<State extends object>(store: StoreApi<State>, fields: Partial<State>): void {
  const next = { ...store.getState(), ...fields };
  if (!shallow(store.getState(), next)) store.setState(next, true);
}

function phaseOf({ books, loaded, downloaded }: EngineState): BooksStatus["phase"] {
  if (books) return "ready";
  if (!loaded) return "opening";
  return downloaded ? "needs-onboarding" : "first-sync";
}

export function showEngine(engine: BooksEngine): void {
  const state = engine.state();
  const { books = BLANK_BOOKS, revision, deleted, unsortedCount, waiting, refused, lostChanges } = state;
  patch(useShown, { engine, books, revision, deleted });
  patch(booksStatusStore, { phase: phaseOf(state), complete: state.loaded && state.downloaded, unsortedCount });
  patch(syncStatusStore, { waiting, refused, lostChanges });
}

export function showNothing(): void {
  booksStatusStore.setState(booksStatusStore.getInitialState(), true);
  syncStatusStore.setState(syncStatusStore.getInitialState(), true);
  useShown.setState(useShown.getInitialState(), true);
}
