import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import type { useKeys as onPhone } from "./use-keys";

const TAKES_KEYS = "input, textarea, select";

/** Keys reach the screen in view, unless a field or a dialog has them. */
export const useKeys: typeof onPhone = (actions) => {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!actions || !isFocused) return;
    const onKey = (event: KeyboardEvent) => {
      const action = actions[event.key];
      if (!action || event.altKey || document.querySelector("[role=dialog]")) return;
      if (event.key.length > 1 && (event.metaKey || event.ctrlKey || event.shiftKey)) return;
      if (event.target instanceof Element && event.target.matches(TAKES_KEYS)) return;
      event.preventDefault();
      action(event.repeat);
    };
    document.addEventListener("keydown", onKey);
    return () => document.removeEventListener("keydown", onKey);
  }, [actions, isFocused]);
};
