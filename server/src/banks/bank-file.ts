import { sealJson, unsealJson } from "../crypto/seal";
import { Refusal } from "../errors";
import type { Context } from "../services/context";
import { withUserLocked } from "../services/users";
import type { Clock } from "../time";
import type { BankState, Link } from "./bank-state";

const PLACE = "banks";

/** Reads a user's bank state, lets `change` alter it in place, and saves it, all under the user's lock. */
export function updateBanks<T>(context: Context, userId: string, change: (state: BankState) => T): Promise<T> {
  return withUserLocked(context, userId, async ({ db }, { key }) => {
    const row = await db.selectFrom("banks").select("sealedData").where("userId", "=", userId).executeTakeFirst();
    const state = row ? (unsealJson(key, PLACE, row.sealedData) as BankState) : { links: [], accounts: [] };
    const before = JSON.stringify(state);
    const result = change(state);
    if (JSON.stringify(state) !== before) {
      const sealedData = sealJson(key, PLACE, state);
      await db
        .insertInto("banks")
        .values({ userId, sealedData })
        .onConflict((conflict) => conflict.column("userId").doUpdateSet({ sealedData }))
        .execute();
    }
    return result;
  });
}

export const linkNotFound = (): Refusal => new Refusal(404, "link_not_found", "There is no such bank link.");

export const linkIncomplete = (): Refusal => new Refusal(400, "link_incomplete", "Finish linking this bank first.");

export function findLink({ links }: BankState, linkId: string): Link {
  const link = links.find(({ id }) => id === linkId);
  if (!link) throw linkNotFound();
  return link;
}

/** A provider's access to one link. `change` cannot wait, so no lock is ever held across a call to a bank. */
export interface LinkHandle {
  readonly now: Clock;
  update<T>(change: (link: Link, state: BankState) => T): Promise<T>;
}

export function linkHandle(context: Context, userId: string, linkId: string): LinkHandle {
  return {
    now: context.now,
    update: (change) => updateBanks(context, userId, (state) => change(findLink(state, linkId), state)),
  };
}
