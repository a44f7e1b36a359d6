import { dueRepeats } from "@tracker/core/entry/repeats";
import { useEffect } from "react";
import { useToday } from "../hooks/use-today";
import { commit, currentBooks, useBooksStatus, versionOf } from "../store/books";
import { useShown } from "../store/state";
import { syncNow } from "../store/sync-status";

const RETRY_AFTER_MS = 60_000;

function isMade(id: string): boolean {
  const version = versionOf("transaction", id);
  return version !== undefined && !version.withdrawn;
}

/** Makes each monthly repeat's transaction when its day comes. Mounted once, for as long as the books are open. */
export function useRepeats(): void {
  const today = useToday();
  const isComplete = useBooksStatus((status) => status.complete);
  const repeats = useShown(({ books }) => books.repeats);

  useEffect(() => {
    if (!isComplete || repeats.length === 0) return;
    let isCurrent = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    async function makeDueMonths() {
      // Another device may have stopped a repeat, or changed its amount, while this one slept.
      await syncNow();
      const due = isCurrent ? dueRepeats(currentBooks(), today, isMade) : [];
      if (due.length === 0) return;
      await commit(due).catch(() => (retry = setTimeout(makeDueMonths, RETRY_AFTER_MS)));
    }
    void makeDueMonths();
    return () => {
      isCurrent = false;
      clearTimeout(retry);
    };
  }, [isComplete, repeats, today]);
}
