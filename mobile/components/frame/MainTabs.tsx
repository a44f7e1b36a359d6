import { Tabs } from "expo-router/js-tabs";
import { type ComponentProps, useEffect } from "react";
import { BottomTabs } from "@/components/ui/BottomTabs";
import { useArrivalFromOnboarding } from "@/lib/navigation/arrival";
import type { TabPath } from "@/lib/navigation/destinations";
import { useReminderTaps } from "@/lib/reminders/use-reminders";
import { useBooksStatus } from "@/lib/store/books";
import { tabLayout } from "./screen-layout";

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>["tabBar"]>>[0];

const OPTIONS = { headerShown: false };
const PRELOAD_EVERY_MS = 700;

/** Once the books are in, it draws the other tabs one at a time, so that a first visit is as quick as a later one. */
function TabBar({ state, navigation }: TabBarProps) {
  const isComplete = useBooksStatus(({ complete }) => complete);
  useEffect(() => {
    if (!isComplete) return;
    const preload = (name: string) => {
      const { routes, index } = navigation.getState();
      if (routes[index]?.name !== name) navigation.preload(name);
    };
    const timers = navigation
      .getState()
      .routeNames.map((name, position) => setTimeout(preload, (position + 1) * PRELOAD_EVERY_MS, name));
    return () => timers.forEach(clearTimeout);
  }, [isComplete, navigation]);

  const name = state.routes[state.index]?.name;
  // Going by name spares the router reading an address.
  const open = (path: TabPath) => navigation.navigate(path.slice(1) || "index");
  return <BottomTabs current={name === "index" ? "/" : `/${name}`} onOpen={open} />;
}

/** Each tab's route is memoized, because the router draws every route again at each change of tab. */
export function MainTabs() {
  useArrivalFromOnboarding();
  useReminderTaps();
  return <Tabs screenLayout={tabLayout} screenOptions={OPTIONS} tabBar={(props) => <TabBar {...props} />} />;
}
