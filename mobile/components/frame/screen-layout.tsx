import { useNavigation } from "expo-router";
import type { ReactElement } from "react";
import { ViewPresenceContext } from "@/lib/hooks/use-while-in-view";
import { HiddenOutOfView } from "./HiddenOutOfView";

function WithPresence({ children }: { children: ReactElement }) {
  return <ViewPresenceContext value={useNavigation()}>{children}</ViewPresenceContext>;
}

/** Wraps each screen of a navigator, so that it is hidden, and its reading of the store paused, while out of view. */
export const screenLayout = ({ children }: { children: ReactElement }) => (
  <WithPresence>
    <HiddenOutOfView>{children}</HiddenOutOfView>
  </WithPresence>
);
