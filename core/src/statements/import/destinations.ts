import { openAccounts } from "../../accounts/accounts";
import type { VersionLookup } from "../../banks/arriving-row";
import type { Books } from "../../books/books";
import type { Account } from "../../records/account";
import type { ImportChoices } from "../choices";
import type { Statement, StatementAccount } from "../statement";
import { rowIdentifier } from "./row-ids";

/** For each account in the file, by its key: the id of the user's account. Without one, a new account is made. */
export type Destinations = Readonly<Record<string, string | undefined>>;

const ROWS_COMPARED = 50;

/** The accounts that have a row to import, in the file's order. */
export const accountsIn = ({ rows }: Statement): StatementAccount[] => [
  ...new Map(rows.map(({ account }) => [account.key, account])).values(),
];

/** Among accounts that took this layout before, the one that already holds the most of the file's first and last rows. */
function likeliest(candidates: readonly Account[], { rows, format }: Statement, versionOf: VersionLookup) {
  const compared = [...rows.slice(0, ROWS_COMPARED), ...rows.slice(ROWS_COMPARED).slice(-ROWS_COMPARED)];
  const overlaps = candidates.map(({ id }) => {
    const idOf = rowIdentifier(format);
    return compared.filter((row) => versionOf("transaction", idOf(id, row))).length;
  });
  return candidates[overlaps.indexOf(Math.max(...overlaps))];
}

/** `startedFrom` is the account on whose screen the user asked to import. */
export function suggestDestinations(
  books: Books,
  statement: Statement,
  versionOf: VersionLookup,
  startedFrom?: string,
): Destinations {
  const accounts = openAccounts(books.accounts);
  const sources = accountsIn(statement);

  function destinationOf({ key, mask }: StatementAccount): Account | undefined {
    const byNumber = accounts.find(({ statementKeys }) => statementKeys?.includes(key));
    const asked = accounts.find(({ id }) => id === startedFrom);
    if (sources.length === 1 && asked) return asked;
    if (byNumber) return byNumber;
    // Desjardins numbers all of a member's accounts alike, so the digits alone may not tell.
    const byMask = accounts.filter((account) => mask && account.mask === mask);
    const isMaskUnique = byMask.length === 1 && sources.filter((source) => source.mask === mask).length === 1;
    if (isMaskUnique) return byMask[0];
    if (key) return undefined;
    const sameLayout = accounts.filter(
      (account) => account.importChoices?.[statement.layoutKey] && !(mask && account.mask && account.mask !== mask),
    );
    return likeliest(sameLayout, statement, versionOf);
  }

  return Object.fromEntries(sources.map((source) => [source.key, destinationOf(source)?.id]));
}

/** What was chosen for this layout the last time, in the accounts that it goes to or, with none known yet, in any. */
export function rememberedChoices({ accounts }: Books, layoutKey: string, destinations: Destinations): ImportChoices {
  const ids = Object.values(destinations);
  const holders = openAccounts(accounts).filter(({ id }) => ids.length === 0 || ids.includes(id));
  return holders.find(({ importChoices }) => importChoices?.[layoutKey])?.importChoices?.[layoutKey] ?? {};
}
