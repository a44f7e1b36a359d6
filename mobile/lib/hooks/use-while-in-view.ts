import { createContext, startTransition, use, useCallback, useReducer, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

/** A run of swipes has paused for this long before the screens that are out of view catch up. */
const QUIET_MS = 1_500;

export interface ViewPresence {
  isFocused(): boolean;
  addListener(event: "focus", listener: () => void): () => void;
}

/** The screen that a component is on. Null in the frame, which is always in view. */
export const ViewPresenceContext = createContext<ViewPresence | null>(null);

const behind = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function whenQuiet(catchUp: () => void): void {
  behind.add(catchUp);
  clearTimeout(timer);
  timer = setTimeout(() => {
    // A transition gives way to a tap.
    startTransition(() => behind.forEach((redraw) => redraw()));
    behind.clear();
  }, QUIET_MS);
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
