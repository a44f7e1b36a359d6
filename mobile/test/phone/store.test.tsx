import { act, render, renderHook, screen } from "@testing-library/react-native";
import { edit, remove } from "@tracker/core/books/change";
import { Buffer } from "node:buffer";
import { RefusedNotice } from "@/components/settings/RefusedNotice";
import { unreachable } from "@/lib/api/api-error";
import { postLogout } from "@/lib/api/auth";
import { api } from "@/lib/api/client";
import "@/lib/i18n";
import { commit, currentBooks, undo, useBooks, useBooksStatus, useRecentlyDeleted } from "@/lib/store/books";
import { deleteAllData, logIn, signOut, startSession, useSession, verifyCode, requestCode } from "@/lib/store/session";
import { syncNow, useSyncStatus } from "@/lib/store/sync-status";
import { aTransaction, recordsToUpload } from "../../../core/test/support/records";
import { onServer, press } from "./support/app";
import { deviceSecrets, deviceStorage, setDiskFull, setNetworkConnected } from "./support/device-mocks";

const PASSWORD = "a long test password";

let email;
let users = 0;
let outage: number | undefined;

function goOffline() {
  outage = api.interceptors.request.use(() => Promise.reject(unreachable()));
  setNetworkConnected(false);
}

function goOnline() {
  api.interceptors.request.eject(outage);
  setNetworkConnected(true);
}

const add = (description) => commit([edit("transaction", aTransaction({ description }))]);
const descriptions = () => [...currentBooks().transactionsByMonth.values()].flat().map((row) => row.description);
const storedBooks = () => [...deviceStorage].filter(([key]) => key.startsWith("books/"));
const whenSignedOut = () =>
  new Promise((resolve) => useSession.subscribe(({ status }) => status === "signed-out" && resolve(undefined)));

async function restartApp() {
  await startSession();
  await syncNow();
}

beforeEach(async () => {
  email = `store-${++users}@example.com`;
  const { token } = await onServer("signUp", email, PASSWORD);
  await onServer("upload", token, recordsToUpload({ transactions: [aTransaction({ id: "old", date: "2026-01-05" })] }));
  await logIn(email, PASSWORD);
  await syncNow();
});

afterEach(goOnline);

test("offline work is sealed on the device, outlives a restart, and is sent on reconnecting", async () => {
  goOffline();
  await add("Café MARKER");
  await restartApp();
  expect(descriptions()).toEqual(["Café MARKER", "Paper"]);
  expect(useSyncStatus.getState()).toMatchObject({ online: false, waiting: 1 });
  expect(useSession.getState().status).toBe("signed-in");
  for (const [key, value] of storedBooks()) expect(key + value + Buffer.from(value, "base64")).not.toMatch(/MARKER/);

  const sent = new Promise((resolve) => useSyncStatus.subscribe(({ waiting }) => waiting === 0 && resolve(waiting)));
  goOnline();
  await expect(sent).resolves.toBe(0);
});

test("a device that has lost its key downloads the books again", async () => {
  deviceSecrets.delete("cache-key");
  await restartApp();
  expect(useBooksStatus.getState()).toMatchObject({ phase: "ready", complete: true });
  expect(descriptions()).toEqual(["Paper"]);
});

test("changes lost with the key are told once", async () => {
  goOffline();
  await add("Unsent");
  deviceSecrets.delete("cache-key");
  await startSession();
  goOnline();
  await syncNow();
  render(<RefusedNotice />);
  await press(/could not be read/);
  await act(restartApp);
  expect(screen.queryByText(/could not be read/)).toBeNull();
});

test("changes that met a 401 wait while another user signs in and out", async () => {
  await postLogout(JSON.parse(deviceSecrets.get("session")).token);
  await Promise.all([whenSignedOut(), add("Unsent")]);
  await onServer("signUp", `other-${email}`, PASSWORD);
  await logIn(`other-${email}`, PASSWORD);
  await syncNow();
  expect([descriptions(), useSyncStatus.getState().waiting]).toEqual([[], 0]);
  await signOut();
  expect(storedBooks().map(([key]) => key)).toEqual(storedBooks().map(() => expect.stringContaining("/journal/")));

  await logIn(email, PASSWORD);
  await syncNow();
  expect([descriptions(), useSyncStatus.getState().waiting]).toEqual([["Unsent", "Paper"], 0]);
});

test("a newer cache is refused untouched", async () => {
  deviceStorage.set("books/2/anyone/manifest", "unknown");
  const stored = storedBooks();
  await restartApp();
  expect(useBooksStatus.getState()).toMatchObject({ phase: "unreadable", problem: "newer-format" });
  await expect(add("Lost")).rejects.toThrow("could not be saved");
  expect(storedBooks()).toEqual(stored);
});

test("a full disk is told, and leaves the books as they were", async () => {
  setDiskFull(true);
  await expect(add("Lost").finally(() => setDiskFull(false))).rejects.toThrow("could not be saved");
  expect(descriptions()).toEqual(["Paper"]);
});

test("signing out offline clears the cache, its key and the token", async () => {
  goOffline();
  await add("Unsent");
  await signOut();
  expect([storedBooks(), [...deviceSecrets], descriptions()]).toEqual([[], [], []]);
});

test("signing out clears the device also when its last sync meets a 401", async () => {
  await postLogout(JSON.parse(deviceSecrets.get("session")).token);
  await add("Unsent");
  await signOut();
  expect([storedBooks(), [...deviceSecrets]]).toEqual([[], []]);
});

test("setting a password keeps this device signed in", async () => {
  await requestCode(email, "en");
  await Promise.all([verifyCode(email, await onServer("codeFor", email), "another long password"), syncNow()]);
  await add("After");
  await syncNow();
  expect(useSyncStatus.getState()).toMatchObject({ online: true, waiting: 0 });
  expect(useSession.getState().status).toBe("signed-in");
});

test("a deletion of all data whose reply is lost still clears the device", async () => {
  const losing = api.interceptors.response.use((reply) =>
    reply.config.url === "/me/data" ? Promise.reject(unreachable()) : reply,
  );
  const signedOut = whenSignedOut();
  await expect(deleteAllData()).rejects.toMatchObject({ code: "unreachable" });
  api.interceptors.response.eject(losing);
  await Promise.all([syncNow(), signedOut]);
  expect([storedBooks(), [...deviceSecrets], useSession.getState().signedOutBecause]).toEqual([[], [], undefined]);
});

test("hooks follow a deletion and its undo, and an idle poll renders nothing", async () => {
  const read = jest.fn(() => ({
    months: useBooks((books) => [...books.transactionsByMonth.keys()]),
    deleted: useRecentlyDeleted().map(({ id }) => id),
    ...useBooksStatus(),
    ...useSyncStatus(),
  }));
  const { result } = renderHook(read);
  const receipt = await act(() => commit([remove("transaction", "old")]));
  expect(result.current).toMatchObject({ months: [], deleted: ["old"] });
  await act(() => undo(receipt).then(syncNow));
  expect(result.current).toMatchObject({ months: ["2026-01"], deleted: [], waiting: 0 });

  read.mockClear();
  await act(syncNow);
  expect(read).not.toHaveBeenCalled();
});
