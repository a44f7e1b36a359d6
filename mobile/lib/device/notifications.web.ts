import type * as Native from "./notifications";

// A browser cannot show a notification once its page is closed, so the web app has no reminders.

export const notificationPermission: typeof Native.notificationPermission = async () => "unavailable";
export const prepareNotifications: typeof Native.prepareNotifications = async () => undefined;
export const askForNotifications: typeof Native.askForNotifications = notificationPermission;
export const keepScheduled: typeof Native.keepScheduled = async () => undefined;
export const watchNotificationTaps: typeof Native.watchNotificationTaps = () => () => undefined;
