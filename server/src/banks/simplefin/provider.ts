import type { LinkSync } from "@tracker/core/banks/link-wire";
import { Refusal } from "../../errors";
import { earliestDayInCanada, utcDay } from "../../time";
import type { Feed, KnownAccount } from "../bank-state";
import type { BankLinkProvider } from "../provider";
import { bankUnreachable, below, claimAddressOf, relayed } from "./client";
import { connect } from "./connect";
import { accountsOf, DAYS_OFFERED, dropOldRows, offeredRows } from "./ledger";
import { feedOf, refreshFeed } from "./refresh";

function offerRows(feed: Feed, accounts: KnownAccount[], now: number): LinkSync {
  feed.askedOn = [...new Set([...feed.askedOn, utcDay(now)])].slice(-DAYS_OFFERED);
  const [oldestAsk = ""] = feed.askedOn.length === DAYS_OFFERED ? feed.askedOn : [];
  for (const account of accounts) dropOldRows(account, ({ fetchedOn }) => fetchedOn >= oldestAsk);
  const today = earliestDayInCanada(now);
  // The app shows an account that is left out as disconnected. Its last rows are offered for a few more days first.
  const recentAsk = feed.askedOn.slice(-3)[0] ?? "";
  const listed = accounts.filter(
    ({ missing, rows }) => !missing || rows.some(({ fetchedOn }) => fetchedOn >= recentAsk),
  );
  return {
    status: "active",
    accounts: listed.map((each) => ({ externalId: each.externalId, transactions: offeredRows(each, today) })),
    ...relayed(feed.messages),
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
      return connect(handle, claimAddressOf(setupToken, aggregator));
    },

    async sync(handle) {
      await refreshFeed(handle);
      return handle.update((link, state) => {
        const feed = feedOf(link);
        if (feed.health === "unreachable") throw bankUnreachable(feed.messages);
        if (feed.health === "needs_reauth") return { status: feed.health, ...relayed(feed.messages) };
        return offerRows(feed, accountsOf(state, link.id), handle.now());
      });
    },
  };
}
