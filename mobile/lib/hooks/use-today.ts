import { type Day, localDay } from "@tracker/core/calendar/day";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const CHECK_EVERY_MS = 60_000;

export const currentDay = (): Day => localDay(new Date());

function onPossibleNewDay(notify: () => void) {
  const timer = setInterval(notify, CHECK_EVERY_MS);
  const subscription = AppState.addEventListener("change", notify);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The device's local day. It follows midnight, also while the app is in the background. */
export function useToday(): Day {
  return useSyncExternalStore(onPossibleNewDay, currentDay);
}
