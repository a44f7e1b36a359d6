import type { hapticTick as onPhone } from "./haptics";

const TICK_MS = 8;

/** A browser vibrates only after the first tap, and Safari never does. */
export const hapticTick: typeof onPhone = () => {
  if ("vibrate" in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate(TICK_MS);
};
