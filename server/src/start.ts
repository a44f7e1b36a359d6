import { createApp } from "./app";
import { loadKeyring } from "./crypto/data-key";
import { openDatabase } from "./db/open";
import { httpServerFor, listen, stopListening } from "./http-server";
import { startHousekeeping } from "./services/housekeeping";
import { codeSender, type SendCode } from "./services/mail";
import { readSettings, type Environment } from "./settings";

interface ServerOptions {
  /** Takes the place of mail. */
  sendCode?: SendCode;
  now?: () => number | Date;
}

interface RunningServer {
  url: string;
  /** Lets requests in flight finish, then closes the database. */
  close(): Promise<void>;
}

export async function startServer(env: Environment, options: ServerOptions = {}): Promise<RunningServer> {
  const settings = readSettings(env);
  const { db, scrub } = await openDatabase(settings);
  try {
    const now = () => Math.floor(Number(options.now?.() ?? Date.now()));
    const context = { db, scrub, now, keyring: await loadKeyring(db, settings) };
    const app = createApp(context, settings, options.sendCode ?? codeSender(settings));
    const server = httpServerFor(app);
    const url = await listen(server, settings);
    const stopHousekeeping = await startHousekeeping(context);
    let closing: Promise<void> | undefined;
    const close = () => (closing ??= Promise.all([stopListening(server), stopHousekeeping()]).then(() => db.destroy()));
    return { url, close };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
