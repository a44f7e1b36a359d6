import { AppState } from "react-native";

export const isInForeground = (): boolean => AppState.currentState !== "background";

/** On the web, a tab is in the foreground while it is visible. Returns what stops the watch. */
export function watchForeground(onChange: (isInFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => onChange(state !== "background"));
  return () => subscription?.remove();
}
