import type { RecordAddress } from "../sync/by-record";
import { withBooks } from "./session";
import { syncStatusStore } from "./state";

/** Takes a selector too, and has `getState` and `subscribe`. */
export const useSyncStatus = syncStatusStore;

/** Resolves when the attempt has ended, and never rejects: the status tells how it went. */
export function syncNow(): Promise<void> {
  return withBooks(({ schedule }) => schedule.syncNow()).catch(() => undefined);
}

/** Sends refused records again, as they now stand. Those that the server takes leave `refused`. */
export function retryRefused(...refusals: RecordAddress[]): Promise<void> {
  return withBooks(async ({ engine, schedule }) => {
    await engine.retry(refusals);
    await schedule.syncNow();
  });
}

/** Puts the server's copies in the place of refused records. Rejects with an `ApiError` while offline. */
export function discardRefused(...refusals: RecordAddress[]): Promise<void> {
  return withBooks(({ engine }) => engine.discard(refusals));
}

/** If it cannot be saved now, the next fold saves it. */
export function acknowledgeLoss(): Promise<void> {
  return withBooks(({ engine }) => engine.acknowledgeLoss()).catch(() => undefined);
}
