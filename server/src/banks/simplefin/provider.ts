import { randomUUID } from "node:crypto";
import type { BankAccount, LinkSync } from "@tracker/core/banks/link-wire";
import { plusDays, type DayRange } from "@tracker/core/calendar/day";
import { Refusal } from "../../errors";
import { hashToken } from "../../services/sessions";
import { earliestDayInCanada, utcDay } from "../../time";
import type { LinkHandle } from "../bank-file";
import type { BankState, Feed, KnownAccount, Link } from "../bank-state";
import type { BankLinkProvider } from "../provider";
import type { AccountSet } from "./account-set";
import { bankUnreachable, below, claimAccess, claimAddressOf, fetchAccountSet, tokenRefused } from "./client";
import { accountsOf, DAYS_OFFERED, dropOldRows, offeredRows, takeRows } from "./ledger";
import { followSource, matchAccounts } from "./match-accounts";
import { feedOf, refreshFeed, reserveCall, windowEnding } from "./refresh";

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

function adoptAccounts(link: Link, state: BankState, set: AccountSet, days: DayRange, now: number): BankAccount[] {
  const feed = feedOf(link);
  const matches = matchAccounts(state.accounts, set.accounts, link.id, feed.tokenHash);
  const gainsAnAccount = set.accounts.some((fetched) => matches.get(fetched)?.linkId !== link.id);
  // A new account needs its history too. A window that came back incomplete is left to be fetched again.
  if (!feed.covered || gainsAnAccount) {
    feed.covered = { start: days.start, end: set.outcome === "whole" ? days.end : plusDays(days.start, -1) };
  }
  return set.accounts.map((fetched) => {
    const fresh = { ...fetched, externalId: randomUUID(), linkId: link.id, tokenHash: feed.tokenHash, rows: [] };
    const known: KnownAccount = matches.get(fetched) ?? fresh;
    if (known === fresh) state.accounts.push(known);
    known.linkId = link.id;
    followSource(known, fetched, feed.tokenHash);
    takeRows(known, fetched.rows, utcDay(now));
    const { externalId, name, institution, mask, type } = known;
    return { externalId, name, institution, mask, type };
  });
}

function offerRows(feed: Feed, accounts: KnownAccount[], now: number): LinkSync {
  feed.askedOn = [...new Set([...feed.askedOn, utcDay(now)])].slice(-DAYS_OFFERED);
  const [oldestAsk = ""] = feed.askedOn.length === DAYS_OFFERED ? feed.askedOn : [];
  for (const account of accounts) dropOldRows(account, ({ fetchedOn }) => fetchedOn >= oldestAsk);
  const today = earliestDayInCanada(now);
  return {
    status: "active",
    accounts: accounts.map((each) => ({ externalId: each.externalId, transactions: offeredRows(each, today) })),
  };
}

/** Speaks version 2 of the SimpleFIN protocol to the one server that the operator named. */
export function simplefinProvider(aggregator: URL): BankLinkProvider {
  return {
    id: "simplefin",
    name: "Your bank, through SimpleFIN",
    asks: { needs: "setup_token", setupUrl: below(aggregator, "create").href },

    async complete(handle, setupToken) {
      if (!setupToken) throw new Refusal(400, "invalid_setup_token", "setupToken: is required");
      await saveAccess(handle, claimAddressOf(setupToken, aggregator));
      const feed = await reserveCall(handle);
      if (!feed) throw bankUnreachable();
      // When relinking, ask for days already seen: their rows tell which account is which.
      const days = windowEnding(feed.covered?.end ?? utcDay(handle.now()));
      const set = await fetchAccountSet(feed.accessUrl, days);
      if (!set) throw tokenRefused();
      if (set.outcome === "needs_reauth" && set.accounts.length === 0) throw bankUnreachable();
      const accounts = await handle.update((link, state) => adoptAccounts(link, state, set, days, handle.now()));
      return { accounts, leftOut: set.leftOut };
    },

    async sync(handle) {
      await refreshFeed(handle);
      return handle.update((link, state) => {
        const feed = feedOf(link);
        if (feed.health === "unreachable") throw bankUnreachable();
        if (feed.health === "needs_reauth") return { status: feed.health };
        return offerRows(feed, accountsOf(state, link.id), handle.now());
      });
    },
  };
}
