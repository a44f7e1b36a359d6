import type { BankAccount, LinkCompletion } from "@tracker/core/banks/link-wire";
import { holdsDay, plusDays, type DayRange } from "@tracker/core/calendar/day";
import { hashToken } from "../../services/sessions";
import { utcDay } from "../../time";
import type { LinkHandle } from "../bank-file";
import type { BankState, KnownAccount, Link } from "../bank-state";
import type { AccountSet } from "./account-set";
import { bankUnreachable, claimAccess, fetchAccountSet, relayed, tokenRefused } from "./client";
import { accountsOf, lastDayOf, takeRows, unusedId } from "./ledger";
import { followSource, matchAccounts } from "./match-accounts";
import { feedOf, reserveCall, windowEnding } from "./refresh";

const MAX_LOOKS_BACK = 3;

interface Look {
  days: DayRange;
  set: AccountSet;
}

/** A token can be claimed only once, so its access is saved before anything else can fail, and a retry finds it. */
async function saveAccess({ update }: LinkHandle, claimAddress: URL): Promise<void> {
  const tokenHash = hashToken(claimAddress.href);
  const claimed = await update((_link, { links }) => links.find(({ feed }) => feed?.tokenHash === tokenHash)?.feed);
  const accessUrl = claimed?.accessUrl ?? (await claimAccess(claimAddress));
  await update((link) => {
    const { covered = null, askedOn = [] } = link.feed ?? {};
    const calls = claimed?.calls ?? [];
    link.feed = { accessUrl, tokenHash, health: "active", failures: 0, nextCheckAt: 0, calls, covered, askedOn };
  });
}

async function look(handle: LinkHandle, days: DayRange): Promise<Look> {
  const feed = await reserveCall(handle);
  if (!feed) throw bankUnreachable();
  const set = await fetchAccountSet(feed.accessUrl, days);
  if (!set) throw tokenRefused();
  if (set.outcome === "needs_reauth" && set.accounts.length === 0) throw bankUnreachable(set.messages);
  return { days, set };
}

/** The first look may match any known account, and a look back those whose last row it shows. */
function matchLooks(link: Link, { accounts }: BankState, looks: readonly Look[]): Map<string, KnownAccount> {
  const source = { linkId: link.id, tokenHash: feedOf(link).tokenHash };
  return looks.reduce((earlier, { days, set }, index) => {
    const candidates = accounts.filter(({ rows }) => index === 0 || holdsDay(days, lastDayOf(rows) ?? ""));
    return matchAccounts(candidates, set.accounts, source, earlier);
  }, new Map<string, KnownAccount>());
}

/** While an account looks new, it may be one last seen long ago. Returns the days that would tell. */
function nextLookBack(link: Link, state: BankState, looks: readonly [Look, ...Look[]]): DayRange | undefined {
  const matches = matchLooks(link, state, looks);
  if (looks.length > MAX_LOOKS_BACK || looks[0].set.accounts.every(({ sourceId }) => matches.has(sourceId))) return;
  const lastUnseen = state.accounts
    .filter((known) => ![...matches.values()].includes(known))
    .flatMap(({ rows }) => lastDayOf(rows) ?? [])
    .filter((day) => !looks.some(({ days }) => holdsDay(days, day)))
    .sort()
    .at(-1);
  return lastUnseen ? windowEnding(lastUnseen) : undefined;
}

function adoptAccounts(link: Link, state: BankState, looks: readonly [Look, ...Look[]], now: number): BankAccount[] {
  const [{ days, set }] = looks;
  const feed = feedOf(link);
  const matches = matchLooks(link, state, looks);
  const gainsAnAccount = set.accounts.some(({ sourceId }) => matches.get(sourceId)?.linkId !== link.id);
  // A new account needs its history too. A window that came back incomplete is left to be fetched again.
  if (!feed.covered || gainsAnAccount) {
    feed.covered = { start: days.start, end: set.outcome === "whole" ? days.end : plusDays(days.start, -1) };
  }
  return set.accounts.map((fetched) => {
    const freshId = unusedId(state.accounts, fetched.institution, fetched.mask || fetched.name);
    const fresh = { ...fetched, externalId: freshId, linkId: link.id, tokenHash: feed.tokenHash, rows: [] };
    const known: KnownAccount = matches.get(fetched.sourceId) ?? fresh;
    if (known === fresh) state.accounts.push(known);
    known.linkId = link.id;
    followSource(known, fetched, feed.tokenHash);
    takeRows(known, fetched.rows, utcDay(now));
    const { externalId, name, institution, mask, type } = known;
    return { externalId, name, institution, mask, type };
  });
}

/** A link that lost all its accounts to this one, or failed on the same token, would hold credentials that nobody can remove. */
function dropSupersededLinks(link: Link, state: BankState): void {
  const isSuperseded = ({ id, feed }: Link) =>
    id !== link.id &&
    (feed?.covered || feed?.tokenHash === feedOf(link).tokenHash) &&
    accountsOf(state, id).length === 0;
  state.links = state.links.filter((other) => !isSuperseded(other));
}

export async function connect(handle: LinkHandle, claimAddress: URL): Promise<Omit<LinkCompletion, "linkId">> {
  await saveAccess(handle, claimAddress);
  // When relinking, ask for days already seen: their rows tell which account is which.
  const lastSeen = await handle.update((link) => feedOf(link).covered?.end);
  const looks: [Look, ...Look[]] = [await look(handle, windowEnding(lastSeen ?? utcDay(handle.now())))];
  for (;;) {
    const days = await handle.update((link, state) => nextLookBack(link, state, looks));
    if (!days) break;
    looks.push(await look(handle, days));
  }
  return handle.update((link, state) => {
    const accounts = adoptAccounts(link, state, looks, handle.now());
    dropSupersededLinks(link, state);
    return { accounts, leftOut: looks[0].set.leftOut, ...relayed(looks[0].set.messages) };
  });
}
