import { useEffect } from "react";
import { openLinkAccount } from "./destinations";

let linksOnArrival = false;

/** Onboarding's screens are gone by the time the app's exist, so its last choice waits here. */
export function linkAccountOnArrival(wanted: boolean): void {
  linksOnArrival = wanted;
}

export function useArrivalFromOnboarding(): void {
  useEffect(() => {
    if (linksOnArrival) openLinkAccount();
    linksOnArrival = false;
  }, []);
}
