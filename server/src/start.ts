import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";
import { createApp } from "./app";
import { loadKeyring } from "./crypto/data-key";
import { openDatabase } from "./db/open";
import { errorCode, SetupProblem } from "./errors";
import { startHousekeeping } from "./services/housekeeping";
import { codeSender, type SendCode } from "./services/mail";
import { readSettings, type Environment, type Settings } from "./settings";

/** Longer than the minute for which proxies and phones keep an idle connection, so that they close it first. */
const KEEP_ALIVE = 65_000;
const CLOSING_GRACE = 3_000;

export interface ServerOptions {
  /** Takes the place of mail. */
  sendCode?: SendCode;
  now?: () => number | Date;
}

export interface RunningServer {
  url: string;
  /** Lets requests in flight finish, then closes the database. */
  close(): Promise<void>;
}

async function listen(server: Server, { HOST, PORT }: Settings): Promise<string> {
  try {
    await once(server.listen(PORT, HOST), "listening");
  } catch (error) {
    const code = errorCode(error);
    if (code === "EADDRINUSE") throw new SetupProblem(`Port ${PORT} is in use. Set PORT to another one.`);
    throw new SetupProblem(`Cannot listen on ${HOST}, port ${PORT} (${code}). Check HOST and PORT.`);
  }
  const host = HOST === "0.0.0.0" || HOST === "::" ? "127.0.0.1" : HOST;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}

async function stopListening(server: Server): Promise<void> {
  // A connection that is busy now stays open after its reply, so look for idle ones until none is left.
  const closeIdle = setInterval(() => server.closeIdleConnections(), 10);
  const closeAll = setTimeout(() => server.closeAllConnections(), CLOSING_GRACE);
  await once(server.close(), "close");
  clearInterval(closeIdle);
  clearTimeout(closeAll);
}

export async function startServer(env: Environment, options: ServerOptions = {}): Promise<RunningServer> {
  const settings = readSettings(env);
  const { db, scrub } = await openDatabase(settings);
  try {
    const now = () => Math.floor(Number(options.now?.() ?? Date.now()));
    const context = { db, scrub, now, keyring: await loadKeyring(db, settings) };
    const app = createApp(context, settings, options.sendCode ?? codeSender(settings));
    const server = createServer({ keepAliveTimeout: KEEP_ALIVE }, app);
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
