import type { Day } from "../calendar/day";
import type { AccountType } from "../records/account";
import type { Direction } from "../records/transaction";

/** `GET /links/institutions`: what the user can choose from. The app words the ids that it knows. */
export interface InstitutionList {
  institutions: { id: string; name: string }[];
}

/** `POST /links/start` with `institution`, or with `linkId` to relink; or 400 `institution_not_supported`. */
export interface LinkStart {
  linkId: string;
  needs: "nothing" | "setup_token";
  /** The aggregator's page on which the user makes a setup token. */
  setupUrl?: string;
}

/** On a reply or in its `error`: what the aggregator says went wrong, in its own words. Show them as plain text. */
export interface BankMessages {
  bankMessages?: string[];
}

export interface BankAccount {
  /** The server keeps it the same across relinking, whatever the aggregator does. */
  externalId: string;
  name: string;
  institution: string;
  mask: string;
  type: AccountType;
}

/**
 * `POST /links/complete`, with `linkId` and, where it was asked for, `setupToken`. A token can be refused with 400
 * `invalid_setup_token` or `setup_token_used`. After a 502 or a lost reply, the same token can be sent again.
 */
export interface LinkCompletion extends BankMessages {
  linkId: string;
  accounts: BankAccount[];
  /** The names of the accounts that are not in Canadian dollars. */
  leftOut: string[];
}

export interface BankRow {
  /** Unique within its account, and the same across relinking. */
  externalId: string;
  date: Day;
  description: string;
  amountCents: number;
  direction: Direction;
  currency: string;
}

/** `POST /links/:id/sync`. A bank that cannot be reached is 502 `bank_unreachable`. */
export type LinkSync = BankMessages &
  ({ status: "active"; accounts: { externalId: string; transactions: BankRow[] }[] } | { status: "needs_reauth" });
