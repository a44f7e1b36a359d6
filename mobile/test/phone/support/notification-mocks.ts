const mockCentre = {
  status: "undetermined",
  answer: "granted",
  asked: 0,
  pending: new Map(),
  lastTap: null,
  onTap: null,
};

/** The system's notification centre: the permission, what the user will answer, and what is pending. */
export const notificationCentre = mockCentre;

export function resetNotifications() {
  Object.assign(mockCentre, { status: "undetermined", answer: "granted", asked: 0, pending: new Map(), lastTap: null });
}

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  async getPermissionsAsync() {
    const { status, asked } = mockCentre;
    if (require("react-native").Platform.OS === "ios") return { status, canAskAgain: status !== "denied" };
    // As from Android 13: notifications are off until they are allowed, and the user may be asked twice.
    return { status: status === "granted" ? status : "denied", canAskAgain: asked < 2 };
  },
  async requestPermissionsAsync() {
    mockCentre.asked += 1;
    mockCentre.status = mockCentre.answer;
    return { status: mockCentre.status };
  },
  getAllScheduledNotificationsAsync: async () => [...mockCentre.pending.values()],
  scheduleNotificationAsync: async (request) => void mockCentre.pending.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => void mockCentre.pending.delete(identifier),
  getLastNotificationResponse: () => mockCentre.lastTap,
  clearLastNotificationResponse: () => void (mockCentre.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    mockCentre.onTap = listener;
    return { remove: () => void (mockCentre.onTap = null) };
  },
}));
