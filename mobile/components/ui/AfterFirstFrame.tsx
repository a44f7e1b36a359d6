import type { ReactNode } from "react";
import { useAfterFirstFrame } from "./use-after-first-frame";

/** Draws its children once the rest of the screen is up, so that the tap that opened it is answered sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useAfterFirstFrame() && children;
}
