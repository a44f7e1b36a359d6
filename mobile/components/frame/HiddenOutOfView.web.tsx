import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";

const FRAME = { display: "flex", flex: 1, flexDirection: "column", minHeight: 0, contain: "strict" } as const;

/** In a browser the other tabs only lie under the current one, where the Tab key and page search would reach them. */
export function HiddenOutOfView({ children }: { children: ReactNode }) {
  // Unlike `visibility`, this keeps the screen's styles and layout for its return.
  const contentVisibility = useIsFocused() ? "visible" : "hidden";
  return <div style={{ ...FRAME, contentVisibility }}>{children}</div>;
}
