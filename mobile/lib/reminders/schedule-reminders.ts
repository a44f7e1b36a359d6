import { localDay, noonOf } from "@tracker/core/calendar/day";
import { derivedId } from "@tracker/core/records/derived-id";
import { type PlannedReminder, planReminders } from "@tracker/core/reminders/plan";
import { create } from "zustand";
import {
  askForNotifications,
  keepScheduled,
  type LocalNotification,
  type NotificationPermission,
  notificationPermission,
  prepareNotifications,
} from "@/lib/device/notifications";
import { i18n } from "@/lib/i18n";
import { currentFormat } from "@/lib/i18n/format";
import { usePreferences } from "@/lib/preferences/preferences";
import { currentBooks, useBooksStatus } from "@/lib/store/books";
import { useSession } from "@/lib/store/session";
import { Turns } from "@/lib/sync/turns";

export const useNotificationPermission = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

const turns = new Turns();

/** These show on the lock screen, so they name no amount. */
function wordsFor(reminder: PlannedReminder): Pick<LocalNotification, "title" | "body" | "path"> {
  if (reminder.type === "new_transactions")
    return { title: i18n.t("reminders.sortTitle"), body: i18n.t("reminders.sortBody"), path: "/" };
  const format = currentFormat();
  return {
    title: i18n.t(`reminders.due.${reminder.due}`, { days: reminder.daysLeft }),
    body: i18n.t("reminders.dueBody", {
      period: format.period(reminder.period),
      date: format.longDay(reminder.dueDate),
    }),
    path: "/taxes",
  };
}

function toNotification(reminder: PlannedReminder): LocalNotification {
  const words = wordsFor(reminder);
  const at = noonOf(reminder.day);
  at.setHours(reminder.hour);
  return { ...words, at, id: derivedId("reminder", at.getTime(), words.title, words.body) };
}

function currentPlan(): PlannedReminder[] {
  const { remindOfDeadlines, remindToSort } = usePreferences.getState();
  const wishes = { deadlines: remindOfDeadlines, sorting: remindToSort && useBooksStatus.getState().unsortedCount > 0 };
  const now = new Date();
  return planReminders(currentBooks(), wishes, { day: localDay(now), hour: now.getHours() });
}

async function reschedule(askNow: boolean): Promise<void> {
  if (useSession.getState().status === "signed-out") return keepScheduled([]);
  let permission = await notificationPermission();
  if (useBooksStatus.getState().complete && permission !== "unavailable") {
    const plan = currentPlan();
    await prepareNotifications(i18n.t("reminders.title"));
    // Permission first matters once there is something in the books to be reminded of.
    const matters = plan.length > 0 && currentBooks().transactionsByMonth.size > 0;
    if (permission === "undetermined" && (matters || askNow)) permission = await askForNotifications();
    await keepScheduled(permission === "granted" ? plan.map(toNotification) : []);
  }
  useNotificationPermission.setState({ permission });
}

/** Brings the device's pending reminders in line with the books. A failure is mended by the next change or start. */
export async function scheduleReminders({ askNow = false } = {}): Promise<void> {
  try {
    await turns.take(() => reschedule(askNow));
  } catch (error) {
    console.warn("Reminders were not scheduled.", error);
  }
}
