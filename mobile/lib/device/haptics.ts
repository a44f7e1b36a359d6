import { selectionAsync } from "expo-haptics";

/** A light tick. A phone without a motor, or with haptics off, stays still. */
export function hapticTick(): void {
  selectionAsync().catch(() => undefined);
}
