import { useEffect } from "react";
import { watchForeground } from "../device/foreground";
import { useBooksStatus } from "../store/books";
import { useSyncStatus } from "../store/sync-status";
import { refreshLinkedAccounts, useRefreshStatus } from "./refresh";

/** A glance at another app is not opening this one again. */
const FRESH_FOR_MS = 5 * 60_000;

function refreshIfStale(): void {
  const { at, failed } = useRefreshStatus.getState();
  if (failed || Date.now() - at > FRESH_FOR_MS) void refreshLinkedAccounts();
}

/** Refreshes linked accounts on opening the app, once the books are in step with the server. Mount it once. */
export function useBankRefresh(): void {
  const isComplete = useBooksStatus(({ complete }) => complete);
  const isInStep = useSyncStatus(({ hasSynced, online }) => hasSynced && online);
  useEffect(() => {
    if (!isComplete || !isInStep) return undefined;
    refreshIfStale();
    return watchForeground((isInFront) => isInFront && refreshIfStale());
  }, [isComplete, isInStep]);
}
