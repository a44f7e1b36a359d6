import { useEffect } from "react";
import { AppState } from "react-native";
import { watchNotificationTaps } from "@/lib/device/notifications";
import { openTab } from "@/lib/navigation/destinations";
import { usePreferences } from "@/lib/preferences/preferences";
import { useBooksStatus } from "@/lib/store/books";
import { useSession } from "@/lib/store/session";
import { useShown } from "@/lib/store/state";
import { scheduleReminders } from "./schedule-reminders";

/** Long enough to stay out of the way of a run of swipes. */
const SETTLE_MS = 1_500;

/** Keeps reminders current with the books, the switches and the session. */
export function useReminderSchedule(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleSoon = () => {
      clearTimeout(timer);
      timer = setTimeout(scheduleReminders, SETTLE_MS);
    };
    const unsubscribes = [useShown, useBooksStatus, usePreferences, useSession].map((store) =>
      store.subscribe(scheduleSoon),
    );
    // Timers stop in the background, and the permission may have been changed there.
    const appState = AppState.addEventListener("change", () => void scheduleReminders());
    scheduleSoon();
    return () => {
      clearTimeout(timer);
      appState.remove();
      for (const unsubscribe of unsubscribes) unsubscribe();
    };
  }, []);
}

export function useReminderTaps(): void {
  useEffect(() => watchNotificationTaps((path) => openTab(path === "/taxes" ? path : "/")), []);
}
