import type { BankAccount } from "@tracker/core/banks/link-wire";
import type { Day } from "@tracker/core/calendar/day";

// What the server keeps about one user's banks, sealed as one value. Add fields only as optional ones.

export interface BankState {
  links: Link[];
  /** Every account that an aggregator ever showed. They outlive their link, to be known if it is made again. */
  accounts: KnownAccount[];
}

export interface Link {
  id: string;
  providerId: string;
  /** One of these two is set once the link is complete. */
  sample?: { linkedOn: Day; syncsLeft: number | null };
  feed?: Feed;
}

export interface Feed {
  /** Holds the credentials. */
  accessUrl: string;
  tokenHash: string;
  health: "active" | "needs_reauth" | "unreachable";
  /** What the aggregator said during the last refresh. */
  messages?: string[];
  failures: number;
  nextCheckAt: number;
  /** When each call of the last 24 hours was made. */
  calls: number[];
  /** Every row from the first day through the second has been fetched. Null before the first fetch. */
  covered: { start: Day; end: Day } | null;
  /** The latest days on which a device asked for rows. */
  askedOn: Day[];
}

export interface KnownAccount extends BankAccount {
  linkId: string | null;
  /** The aggregator's id for it, and the setup token under which that id holds. */
  sourceId: string;
  tokenHash: string;
  /** The aggregator no longer lists it. */
  missing?: boolean;
  rows: KnownRow[];
}

export interface KnownRow {
  externalId: string;
  sourceId: string | null;
  date: Day;
  /** Money in is positive. */
  cents: number;
  /** Null once its link is removed. */
  description: string | null;
  fetchedOn: Day;
}
