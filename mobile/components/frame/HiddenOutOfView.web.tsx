import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";

/** In a browser the other tabs only lie under the current one, where the Tab key and page search would reach them. */
export function HiddenOutOfView({ children }: { children: ReactNode }) {
  const visibility = useIsFocused() ? undefined : "hidden";
  return <div style={{ display: "flex", flex: 1, flexDirection: "column", minHeight: 0, visibility }}>{children}</div>;
}
