import { unescape } from "node:querystring";
import type { BankMessages } from "@tracker/core/banks/link-wire";
import type { DayRange } from "@tracker/core/calendar/day";
import { Refusal } from "../../errors";
import { logFailure } from "../../log";
import { DAY } from "../../time";
import { readAccountSet, type AccountSet } from "./account-set";

/** What arrives after the app has stopped waiting is kept, and its retry gets it. */
const CALL_TIMEOUT = 45_000;

const MAX_MESSAGES = 5;

/** The aggregator's messages, as a reply carries them. */
export const relayed = (messages: readonly string[] = []): BankMessages =>
  messages.length > 0 ? { bankMessages: [...new Set(messages)].slice(0, MAX_MESSAGES) } : {};

export const bankUnreachable = (messages?: readonly string[]): Refusal =>
  new Refusal(502, "bank_unreachable", "The bank can't be reached. Try again later.", relayed(messages));

export const tokenRefused = (): Refusal =>
  new Refusal(
    400,
    "setup_token_used",
    "That setup token was already used or was revoked. If you did not use it, disable it at the aggregator. Then make a new one.",
  );

export const below = (root: string | URL, path: string): URL => {
  const { origin, pathname } = new URL(root);
  return new URL(`${origin}${pathname.replace(/\/$/, "")}/${path}`);
};

/** A user's token can never send this server anywhere but to the operator's aggregator. */
function onOrigin(address: string, aggregator: URL): URL | null {
  const url = URL.canParse(address) ? new URL(address) : null;
  return url?.origin === aggregator.origin && url.protocol === aggregator.protocol ? url : null;
}

/** Returns null for a 403. */
async function call<T>(url: URL, init: RequestInit, read: (body: string) => T): Promise<T | null> {
  try {
    const response = await fetch(url, { ...init, redirect: "error", signal: AbortSignal.timeout(CALL_TIMEOUT) });
    const body = await response.text();
    if (response.status === 403) return null;
    if (!response.ok) throw Object.assign(new Error("Unexpected status"), { code: response.status });
    return read(body);
  } catch (error) {
    logFailure("A call to the aggregator", error);
    throw bankUnreachable();
  }
}

export function claimAddressOf(setupToken: string, aggregator: URL): URL {
  const address = onOrigin(Buffer.from(setupToken, "base64").toString(), aggregator);
  if (address && !address.username && !address.password) return address;
  throw new Refusal(400, "invalid_setup_token", `That is not a setup token from ${aggregator.host}.`);
}

/** Works once for each token. */
export async function claimAccess(claimAddress: URL): Promise<string> {
  const access = await call(claimAddress, { method: "POST" }, (body) => {
    const address = onOrigin(body.trim(), claimAddress);
    if (!address) throw Object.assign(new Error("Unusable access address"), { code: "ACCESS_URL_OFF_ORIGIN" });
    return address.href;
  });
  if (access === null) throw tokenRefused();
  return access;
}

/** Returns null when access was revoked. */
export async function fetchAccountSet(accessUrl: string, days: DayRange): Promise<AccountSet | null> {
  const { username, password } = new URL(accessUrl);
  const credentials = Buffer.from(`${unescape(username)}:${unescape(password)}`);
  const url = below(accessUrl, "accounts");
  url.search = new URLSearchParams({
    version: "2",
    "start-date": String(Date.parse(days.start) / 1000),
    "end-date": String((Date.parse(days.end) + DAY) / 1000),
  }).toString();
  const headers = { authorization: `Basic ${credentials.toString("base64")}` };
  const set = await call(url, { headers }, (body) => readAccountSet(JSON.parse(body)));
  if (set?.outcome === "partial" && set.accounts.length + set.leftOut.length === 0) throw bankUnreachable(set.messages);
  return set;
}
