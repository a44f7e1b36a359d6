import { Tabs } from "expo-router/js-tabs";
import { BottomTabs } from "@/components/ui/BottomTabs";
import { useArrivalFromOnboarding } from "@/lib/navigation/arrival";
import { useReminderTaps } from "@/lib/reminders/use-reminders";
import { screenLayout } from "./screen-layout";

export function MainTabs() {
  useArrivalFromOnboarding();
  useReminderTaps();
  return (
    <Tabs
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => {
        const name = state.routes[state.index]?.name;
        return <BottomTabs current={name === "index" ? "/" : `/${name}`} />;
      }}
    />
  );
}
