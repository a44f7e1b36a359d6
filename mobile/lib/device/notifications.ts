import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { storage } from "./storage";

const CHANNEL = "reminders";
const ASKED = "asked-for-notifications";

export type NotificationPermission = "granted" | "undetermined" | "denied" | "unavailable";

export interface LocalNotification {
  /** Equal ids mean equal notifications, so that only the differences are scheduled or cancelled. */
  id: string;
  at: Date;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function notificationPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // From Android 13, never having been asked reads just as having said no once.
  return status === "denied" && canAskAgain && !(await storage.get(ASKED)) ? "undetermined" : status;
}

/** Android shows its prompt, and delivers anything, only once a channel exists. */
export async function prepareNotifications(channelName: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function askForNotifications(): Promise<NotificationPermission> {
  const { status } = await Notifications.requestPermissionsAsync();
  await storage.set(ASKED, "yes");
  return status;
}

/** Leaves exactly these pending. */
export async function keepScheduled(wanted: readonly LocalNotification[]): Promise<void> {
  const pending = (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  for (const identifier of pending) {
    if (!wanted.some(({ id }) => id === identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { id, at, title, body, path } of wanted.filter((notification) => !pending.includes(notification.id))) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  }
}

/** Reports each tap, the one that started the app included. Returns a way to stop. */
export function watchNotificationTaps(onTap: (path: unknown) => void): () => void {
  const report = (response: Notifications.NotificationResponse | null) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data?.path);
  };
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
