import { useNavigation } from "expo-router";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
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

function AfreshInEachLanguage({ children }: { children: ReactElement }) {
  return <Fragment key={useTranslation().i18n.language}>{children}</Fragment>;
}

/** The tabs outlast a change of language, and would keep the words that they have memoized. */
export const tabLayout = ({ children }: { children: ReactElement }) =>
  screenLayout({ children: <AfreshInEachLanguage>{children}</AfreshInEachLanguage> });
