import type { BankRow } from "@tracker/core/banks/link-wire";
import { plusDays, type Day } from "@tracker/core/calendar/day";
import { firstUnusedId } from "@tracker/core/records/derived-id";
import type { BankState, KnownAccount, KnownRow } from "../bank-state";
import { amountFields } from "../provider";
import type { FetchedRow } from "./account-set";

/** A row is offered on this many different days of use, so that no lost reply or long absence loses it. */
export const DAYS_OFFERED = 30;

/** An account's newest rows are always kept: they are how it is recognized under a new id. */
const DAYS_KEPT_TO_RECOGNIZE = 50;

export const signatureOf = ({ date, cents }: Pick<KnownRow, "date" | "cents">): string => `${date} ${cents}`;

/**
 * Stands for, say, "the second $2.71 on that day in that account". It owes nothing to the aggregator's ids, which can
 * change on relinking, and it comes out the same after the server has forgotten the row or been restored from a backup.
 */
export function unusedId(taken: readonly { externalId: string }[], ...parts: (string | number)[]): string {
  return firstUnusedId((id) => taken.some(({ externalId }) => externalId === id), "feed", ...parts);
}

/** Adds the rows that are new. A known row under a new id is told by its day and amount, and by its old id being gone. */
export function takeRows(account: KnownAccount, fetched: readonly FetchedRow[], today: Day): void {
  const fetchedIds = new Set<string | null>(fetched.map(({ sourceId }) => sourceId));
  const knownIds = new Set(account.rows.map(({ sourceId }) => sourceId));
  const alikeTo = (row: FetchedRow) =>
    account.rows.filter(({ date, cents }) => date === row.date && cents === row.cents);

  function recognize(row: FetchedRow, mustReadAlike: boolean): boolean {
    const known = alikeTo(row).find(
      ({ sourceId, description }) => !fetchedIds.has(sourceId) && (!mustReadAlike || description === row.description),
    );
    if (known) Object.assign(known, row, { fetchedOn: today });
    return known !== undefined;
  }

  const unknown = fetched
    .filter(({ sourceId }) => !knownIds.has(sourceId))
    .filter((row) => !recognize(row, true))
    .filter((row) => !recognize(row, false));
  for (const row of unknown) {
    const externalId = unusedId(alikeTo(row), account.externalId, row.date, row.cents);
    account.rows.push({ ...row, externalId, fetchedOn: today });
  }
}

export function lastDayOf(rows: readonly Pick<KnownRow, "date">[]): Day | undefined {
  return rows.reduce<Day | undefined>((last, { date }) => (last && last > date ? last : date), undefined);
}

export function dropOldRows(account: KnownAccount, isStillOffered: (row: KnownRow) => boolean): void {
  const last = lastDayOf(account.rows);
  if (!last) return;
  const firstKept = plusDays(last, -DAYS_KEPT_TO_RECOGNIZE);
  account.rows = account.rows.filter((row) => row.date >= firstKept || isStillOffered(row));
}

/** A row whose UTC day has not yet come everywhere in Canada waits, since the app takes no date after today. */
export function offeredRows({ rows }: KnownAccount, today: Day): BankRow[] {
  return rows.flatMap(({ externalId, date, description, cents }) =>
    description === null || date > today
      ? []
      : { externalId, date, description, ...amountFields(cents), currency: "CAD" },
  );
}

export const accountsOf = ({ accounts }: BankState, linkId: string): KnownAccount[] =>
  accounts.filter((account) => account.linkId === linkId);

/** Keeps only what it takes to know the link's accounts again. */
export function releaseAccounts(state: BankState, linkId: string): void {
  for (const account of accountsOf(state, linkId)) {
    dropOldRows(account, () => false);
    account.linkId = null;
    account.rows = account.rows.map((row) => ({ ...row, sourceId: null, description: null }));
  }
}
