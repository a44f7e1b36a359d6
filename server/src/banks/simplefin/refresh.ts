import { plusDays, yearOf, type Day, type DayRange } from "@tracker/core/calendar/day";
import { Refusal } from "../../errors";
import { DAY, HOUR, MINUTE, utcDay } from "../../time";
import { linkIncomplete, type LinkHandle } from "../bank-file";
import type { Feed, Link } from "../bank-state";
import type { AccountSet } from "./account-set";
import { fetchAccountSet, relayed } from "./client";
import { accountsOf, takeRows } from "./ledger";
import { followSource, matchAccounts } from "./match-accounts";

// Aggregators allow about 24 calls a day and 45 days a call.
const CALLS_A_DAY = 20;
const WINDOW_DAYS = 44;
/** Banks post rows late, under earlier dates. */
const OVERLAP_DAYS = 5;
const REFRESH_EVERY = 90 * MINUTE;
/** Older history waits its turn: it leaves calls for new rows, and does not keep the user waiting. */
const CALLS_FOR_HISTORY = 14;
const TIME_FOR_HISTORY = 4_000;

export const windowEnding = (end: Day): DayRange => ({ start: plusDays(end, 1 - WINDOW_DAYS), end });

export function feedOf({ feed }: Link): Feed {
  if (!feed) throw linkIncomplete();
  return feed;
}

/** Counts a call before it is made. Returns null when the ration is spent. */
export function reserveCall({ update, now }: LinkHandle, ration = CALLS_A_DAY): Promise<Feed | null> {
  return update((link) => {
    const feed = feedOf(link);
    feed.calls = feed.calls.filter((time) => time > now() - DAY);
    if (feed.calls.length >= ration) return null;
    feed.calls.push(now());
    return feed;
  });
}

/** Widens the covered days by a window that touches them. One beyond a gap counts for nothing until the gap is filled. */
function cover({ covered }: Feed, { start, end }: DayRange): void {
  if (!covered || start > plusDays(covered.end, 1) || end < plusDays(covered.start, -1)) return;
  if (start < covered.start) covered.start = start;
  if (end > covered.end) covered.end = end;
}

function keepMessages(feed: Feed, messages: readonly string[] = []): void {
  feed.messages = relayed([...(feed.messages ?? []), ...messages]).bankMessages;
}

type Outcome = AccountSet["outcome"] | "unreachable" | "postponed";

async function fetchWindow(handle: LinkHandle, days: DayRange, ration?: number): Promise<Outcome> {
  const feed = await reserveCall(handle, ration);
  if (!feed) return "postponed";
  let set: AccountSet | null;
  try {
    set = await fetchAccountSet(feed.accessUrl, days);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await handle.update((link) => keepMessages(feedOf(link), error.details.bankMessages));
    return "unreachable";
  }
  return handle.update((link, state) => {
    // It was relinked meanwhile, and this answer speaks of the old access.
    if (feedOf(link).tokenHash !== feed.tokenHash) return "postponed";
    if (!set) return "needs_reauth";
    keepMessages(feedOf(link), set.messages);
    const accounts = accountsOf(state, link.id);
    if (set.outcome === "whole" && days.end === utcDay(handle.now())) {
      for (const account of accounts) account.missing = true;
    }
    const matches = matchAccounts(accounts, set.accounts, {
      linkId: link.id,
      tokenHash: feed.tokenHash,
    });
    for (const fetched of set.accounts) {
      const known = matches.get(fetched.sourceId);
      // An account that is new at the aggregator joins when the user relinks.
      if (!known) continue;
      followSource(known, fetched, feed.tokenHash);
      takeRows(known, fetched.rows, utcDay(handle.now()));
    }
    if (set.outcome === "whole") cover(feedOf(link), days);
    return set.outcome;
  });
}

async function fetchRecent(handle: LinkHandle, coveredThrough: Day, today: Day): Promise<Outcome> {
  for (let start = plusDays(coveredThrough, -OVERLAP_DAYS); ; start = plusDays(start, WINDOW_DAYS)) {
    const end = plusDays(start, WINDOW_DAYS - 1);
    const outcome = await fetchWindow(handle, { start, end: end < today ? end : today });
    if (end >= today || (outcome !== "whole" && outcome !== "partial")) return outcome;
  }
}

/** Goes back to the start of last year, for which a return may still be due. Returns false if time ran out first. */
async function fetchHistory(handle: LinkHandle, coveredFrom: Day, today: Day, deadline: number): Promise<boolean> {
  const horizon = `${yearOf(today) - 1}-01-01`;
  for (let end = plusDays(coveredFrom, -1); end >= horizon; end = plusDays(end, -WINDOW_DAYS)) {
    if (handle.now() > deadline) return false;
    const { start } = windowEnding(end);
    const outcome = await fetchWindow(handle, { start: start > horizon ? start : horizon, end }, CALLS_FOR_HISTORY);
    if (outcome !== "whole") break;
  }
  return true;
}

/** Fetches from the aggregator if it is time to. However many devices ask, one of them does the fetching. */
export async function refreshFeed(handle: LinkHandle): Promise<void> {
  const startedAt = handle.now();
  const today = utcDay(startedAt);
  const covered = await handle.update((link) => {
    const feed = feedOf(link);
    if (!feed.covered) throw linkIncomplete();
    if (feed.nextCheckAt > startedAt) return null;
    feed.nextCheckAt = startedAt + 2 * MINUTE;
    feed.messages = undefined;
    return feed.covered;
  });
  if (!covered) return;

  const outcome = await fetchRecent(handle, covered.end, today);
  if (outcome === "postponed") return;
  const worked = outcome === "whole" || outcome === "partial";
  const finished = worked && (await fetchHistory(handle, covered.start, today, startedAt + TIME_FOR_HISTORY));
  await handle.update((link) => {
    const feed = feedOf(link);
    // The first retry is at once. Later ones wait longer, so that an outage does not spend the day's calls.
    const wait = worked ? (finished ? REFRESH_EVERY : MINUTE) : Math.min(feed.failures ** 2 * MINUTE, 2 * HOUR);
    feed.nextCheckAt = handle.now() + wait;
    feed.failures = worked ? 0 : feed.failures + 1;
    feed.health = worked ? "active" : outcome;
  });
}
