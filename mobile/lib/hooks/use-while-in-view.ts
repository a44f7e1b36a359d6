import { createContext, startTransition, use, useCallback, useReducer, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

/** A run of swipes has paused for this long before the screens that are out of view catch up. */
const QUIET_MS = 1_500;

interface ViewPresence {
  isFocused(): boolean;
  addListener(event: "focus", listener: () => void): () => void;
}

/** The screen that a component is on. Null in the frame, which is always in view. */
export const ViewPresenceContext = createContext<ViewPresence | null>(null);

const behind = new Set<() => void>();
let changedAt = 0;

function catchUpIfQuiet(): void {
  const wait = changedAt + QUIET_MS - performance.now();
  if (wait > 0) return void setTimeout(catchUpIfQuiet, wait);
  // A transition gives way to a tap.
  startTransition(() => behind.forEach((redraw) => redraw()));
  behind.clear();
}

function whenQuiet(redraw: () => void): void {
  changedAt = performance.now();
  if (behind.size === 0) setTimeout(catchUpIfQuiet, QUIET_MS);
  behind.add(redraw);
}

/**
 * Reads a store, but lets a screen that is out of view catch up in a pause, or else when it returns. Tabs stay mounted,
 * and a swipe in the Inbox should not pay for drawing the reports again.
 */
export function useWhileInView<State, Selected>(store: StoreApi<State>, select: (state: State) => Selected): Selected {
  const screen = use(ViewPresenceContext);
  const [, redraw] = useReducer((times: number) => times + 1, 0);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopWatchingStore = store.subscribe(() => ((screen?.isFocused() ?? true) ? notify() : whenQuiet(redraw)));
      const stopWatchingFocus = screen?.addListener("focus", notify);
      return () => {
        behind.delete(redraw);
        stopWatchingStore();
        stopWatchingFocus?.();
      };
    },
    [store, screen],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
