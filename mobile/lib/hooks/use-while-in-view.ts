import { createContext, use, useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

export interface ViewPresence {
  isFocused(): boolean;
  addListener(event: "focus", listener: () => void): () => void;
}

/** The screen that a component is on. Null in the frame, which is always in view. */
export const ViewPresenceContext = createContext<ViewPresence | null>(null);

/**
 * Reads a store, but lets a screen that is out of view catch up only when it returns. Tabs stay mounted, and a swipe
 * in the Inbox should not pay for drawing the reports again.
 */
export function useWhileInView<State, Selected>(store: StoreApi<State>, select: (state: State) => Selected): Selected {
  const screen = use(ViewPresenceContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopWatchingStore = store.subscribe(() => (screen?.isFocused() ?? true) && notify());
      const stopWatchingFocus = screen?.addListener("focus", notify);
      return () => {
        stopWatchingStore();
        stopWatchingFocus?.();
      };
    },
    [store, screen],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
