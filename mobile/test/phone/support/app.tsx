import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Picker } from "@react-native-picker/picker";
import { act, cleanup, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { noonOf } from "@tracker/core/calendar/day";
import { ExpoRoot, router } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import { fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { Platform } from "react-native";
import { hideToast } from "@/components/ui/toasts";
import { usePreferences } from "@/lib/preferences/preferences";
import { logIn, signOut } from "@/lib/store/session";
import { syncNow } from "@/lib/store/sync-status";
import { shiftClock } from "../../../../core/test/support/clock";
import { recordsToUpload, TODAY } from "../../../../core/test/support/records";
import { resetDevice } from "./device-mocks";
import { resetNotifications } from "./notification-mocks";

const PASSWORD = "a long test password";
const START = noonOf(TODAY).getTime();

let serverProcess;

const nextReply = () =>
  new Promise<any>((resolve, reject) =>
    serverProcess.once("message", ({ result, error }) => (error ? reject(new Error(error)) : resolve(result))),
  );

/** Calls the real server's test controls: `signUp`, `upload` or `codeFor`. */
export function onServer(call, ...args) {
  serverProcess.send({ call, args });
  return nextReply();
}

configure({ asyncUtilTimeout: 20_000 });

beforeAll(async () => {
  serverProcess = fork(join(__dirname, "server-process.ts"), [String(START)], { execArgv: ["--import", "tsx"] });
  process.env.EXPO_PUBLIC_API_URL = await nextReply();
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  shiftClock(START - Date.now());
});

afterEach(async () => {
  cleanup();
  hideToast();
  await signOut();
  usePreferences.setState(usePreferences.getInitialState());
  resetDevice();
  resetNotifications();
});

afterAll(() => serverProcess.disconnect());

/** Renders the whole app, with its real routes, store and device modules. */
export function launchApp() {
  render(<ExpoRoot context={getMockContext(join(__dirname, "../../../app"))} />);
}

/** Gives a new user these records on the server, signs in, and launches the app. */
export async function openBooks(records = {}, location?: string) {
  const email = `owner-${randomUUID()}@example.com`;
  const { token } = await onServer("signUp", email, PASSWORD);
  await onServer("upload", token, recordsToUpload(records));
  await logIn(email, PASSWORD);
  await syncNow();
  launchApp();
  await screen.findAllByRole("heading");
  if (location) await act(async () => router.navigate(location));
  return { email, token };
}

export async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function fill(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Chooses in the system's picker, the way that each platform shows it. */
export async function pick(label, value) {
  if (Platform.OS === "ios") await press(label);
  const picker = screen.UNSAFE_getAllByType(Picker).findLast(({ props }) => props.prompt === label);
  await act(async () => picker.props.onValueChange(String(value)));
  if (Platform.OS === "ios") await press("Done");
}

export async function pickDate(label, day) {
  await press(label);
  const { onValueChange } =
    Platform.OS === "ios"
      ? screen.getByTestId("date-picker").props
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  await act(async () => onValueChange({}, noonOf(day)));
  if (Platform.OS === "ios") await press("Done");
}
