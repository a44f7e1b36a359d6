import type { SignInReply, User } from "@tracker/core/sync/wire";
import { create } from "zustand";
import { ApiError } from "../api/api-error";
import { deleteCloudData, postCode, postCodeRequest, postLogout, postPassword } from "../api/auth";
import { authorize } from "../api/client";
import { deleteSecret, readSecret, writeSecret } from "../device/secrets";
import { NotSavedError } from "../sync/recorder";
import { Turns } from "../sync/turns";
import { eraseBooks, OpenBooks } from "./open-books";
import type { RunningBooks } from "./running-books";
import { syncStatusStore } from "./state";

const SESSION_SECRET = "session";

interface Session {
  status: "starting" | "signed-out" | "signed-in";
  user: User | undefined;
  /** `expired` when the server ended the session. The queue is kept for that user's next sign-in. */
  signedOutBecause: "expired" | undefined;
}

export const useSession = create<Session>(() => ({ status: "starting", user: undefined, signedOutBecause: undefined }));

let active: (SignInReply & { books: OpenBooks; withdrawToken(): void }) | undefined;
/** If the reply to a deletion is lost, the 401 that follows is what confirms it. */
let tokenAskedToDelete: string | undefined;
const transitions = new Turns();
const tokenChanges = new Turns();

async function storedSession(): Promise<SignInReply | undefined> {
  const text = await readSecret(SESSION_SECRET);
  return text ? (JSON.parse(text) as SignInReply) : undefined;
}

/** `erasing` is the user whose books go too, though a 401 may already have ended their session. */
async function leave({ erasing, because }: { erasing?: User; because?: Session["signedOutBecause"] } = {}) {
  const left = active;
  active = undefined;
  try {
    if (left) await left.books.close({ erase: left.user.id === erasing?.id });
    else if (erasing) await eraseBooks(erasing.id);
  } finally {
    left?.withdrawToken();
    useSession.setState({ status: "signed-out", user: undefined, signedOutBecause: because });
  }
}

/** The same user's books stay open under a new token. */
async function enter({ token, user }: SignInReply): Promise<void> {
  if (active && active.user.id !== user.id) await leave();
  active?.withdrawToken();
  const withdrawToken = authorize(token, () => void expire(token));
  active = { token, user, withdrawToken, books: active?.books ?? new OpenBooks(user.id, () => isStillSignedIn(user)) };
  useSession.setState({ status: "signed-in", user, signedOutBecause: undefined });
}

async function followStoredSession(): Promise<void> {
  const stored = await storedSession().catch(() => undefined);
  if (!stored) await leave();
  else if (stored.token !== active?.token) await enter(stored);
}

/** Another tab may have signed out, or in again, since this one last had the cache. */
async function isStillSignedIn(user: User): Promise<boolean> {
  const stored = await storedSession();
  if (stored?.token !== active?.token) void transitions.take(followStoredSession);
  return stored?.user.id === user.id;
}

async function expire(token: string): Promise<void> {
  // Setting a password or deleting all data kills the token a moment before its own reply says so.
  await tokenChanges.drained();
  await transitions.take(async () => {
    if (active?.token !== token) return;
    const { user } = active;
    const stored = await storedSession().catch(() => undefined);
    if (stored && stored.token !== token) return enter(stored);
    // A token that cannot be deleted is refused again at the next start.
    await deleteSecret(SESSION_SECRET).catch(() => undefined);
    return leave(token === tokenAskedToDelete ? { erasing: user } : { because: "expired" });
  });
}

async function begin({ token, user }: SignInReply): Promise<void> {
  await transitions.take(async () => {
    await writeSecret(SESSION_SECRET, JSON.stringify({ token, user }));
    await enter({ token, user });
  });
}

async function clearDevice(user: User | undefined): Promise<void> {
  // The cache is this tab's to erase only once it has it. Books that cannot be opened are erased all the same.
  await withBooks(async () => undefined).catch(() => undefined);
  await transitions.take(async () => {
    await deleteSecret(SESSION_SECRET);
    await leave({ erasing: user });
  });
}

export function withBooks<Result>(task: (books: RunningBooks) => Promise<Result>): Promise<Result> {
  return active ? active.books.use(task) : Promise.reject(new NotSavedError(new Error("No one is signed in.")));
}

/** Takes up the session that the device holds, without the network. Calling it again reopens the books from disk. */
export async function startSession(): Promise<void> {
  await transitions.take(async () => {
    const reopened = active;
    active = undefined;
    await reopened?.books.close({ erase: false });
    reopened?.withdrawToken();
    await followStoredSession();
  });
}

export const requestCode = postCodeRequest;

/** With a password it also sets that password, which a signed-in user may do too. */
export async function verifyCode(email: string, code: string, password?: string): Promise<void> {
  await tokenChanges.take(async () => begin(await postCode(email, code, password)));
}

export async function logIn(email: string, password: string): Promise<void> {
  await begin(await postPassword(email, password));
}

/** Sends what is queued if it can, then clears the device, offline too. */
export async function signOut(): Promise<void> {
  const user = active?.user;
  const { online, waiting } = syncStatusStore.getState();
  if (online && waiting > 0) await withBooks(({ schedule }) => schedule.syncNow()).catch(() => undefined);
  const token = active?.token;
  await clearDevice(user);
  // Offline, the token is gone from the device and lapses on the server by itself.
  if (token) postLogout(token).catch(() => undefined);
}

/** The device is cleared only once the server has deleted its copy. */
export async function deleteAllData(): Promise<void> {
  await tokenChanges.take(async () => {
    const { token, user } = active ?? {};
    await deleteCloudData().catch((fault: unknown) => {
      if (fault instanceof ApiError && fault.code === "unreachable") tokenAskedToDelete = token;
      throw fault;
    });
    await clearDevice(user);
  });
}
