import { useNavigation } from "expo-router";
import type { ReactElement } from "react";
import { ViewPresenceContext } from "@/lib/hooks/use-while-in-view";
import { HiddenOutOfView } from "./HiddenOutOfView";

function WithPresence({ children }: { children: ReactElement }) {
  return <ViewPresenceContext value={useNavigation()}>{children}</ViewPresenceContext>;
}

// These wrap each screen of a navigator, so that what it reads from the store pauses while it is out of view.

export const tabLayout = ({ children }: { children: ReactElement }) => (
  <WithPresence>
    <HiddenOutOfView>{children}</HiddenOutOfView>
  </WithPresence>
);

export const pageLayout = tabLayout;
