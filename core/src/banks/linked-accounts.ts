import { manualAccount, openAccounts, transactionCount, unusedAccountId } from "../accounts/accounts";
import type { Books } from "../books/books";
import { autoCreate, autoEdit, type Change, edit } from "../books/change";
import type { Account, LinkStatus } from "../records/account";
import { fitDescription } from "./bank-text";
import type { BankAccount, LinkCompletion } from "./link-wire";

export const accountsOnLink = ({ accounts }: Books, linkId: string): Account[] =>
  openAccounts(accounts).filter((account) => account.linkId === linkId);

const distinctLinks = (accounts: readonly Account[]) => [...new Set(accounts.flatMap(({ linkId }) => linkId ?? []))];

export const linksInUse = ({ accounts }: Pick<Books, "accounts">): string[] => distinctLinks(openAccounts(accounts));

/** Links whose accounts were all removed, and which the server should therefore forget. */
export function abandonedLinks(books: Books): string[] {
  const inUse = linksInUse(books);
  return distinctLinks(books.accounts).filter((linkId) => !inUse.includes(linkId));
}

export function forgetLink({ accounts }: Books, linkId: string): Change[] {
  return accounts
    .filter((account) => account.removed && account.linkId === linkId)
    .map((account) => autoEdit("account", { ...account, linkId: undefined }));
}

/** One account for each link that has stopped working. */
export function accountsToRelink(accounts: readonly Account[]): Account[] {
  const expired = openAccounts(accounts).filter(({ linkStatus }) => linkStatus === "needs_reauth");
  return expired.filter(({ linkId }, index) => expired.findIndex((other) => other.linkId === linkId) === index);
}

export function markLink(books: Books, linkId: string, linkStatus: LinkStatus): Change[] {
  return accountsOnLink(books, linkId).map((account) => autoEdit("account", { ...account, linkStatus }));
}

/** A removed account whose transactions were kept is taken up again, so that they do not arrive twice. */
function recordOf(books: Books, { externalId }: BankAccount): Account | undefined {
  const records = books.accounts.filter((account) => account.externalId === externalId);
  return records.find(({ removed }) => !removed) ?? records.find(({ id }) => transactionCount(books, id) > 0);
}

/** The accounts after linking or relinking. Names and settings that the user chose are kept. */
export function adoptLink(books: Books, { linkId, accounts }: LinkCompletion, institutionId: string): Change[] {
  const link = { source: "linked", linkStatus: "active", linkId, institutionId } as const;
  const wasRemovedFromLink = ({ externalId }: BankAccount) =>
    books.accounts.some((account) => account.removed && account.linkId === linkId && account.externalId === externalId);

  const adopted = accounts.flatMap((offered) => {
    const known = recordOf(books, offered);
    if ((!known || known.removed) && wasRemovedFromLink(offered)) return [];
    if (known) return edit("account", { ...known, ...link, removed: false });
    const { externalId, mask, type } = offered;
    const [name, institution] = [
      fitDescription(offered.name),
      offered.institution && fitDescription(offered.institution),
    ];
    const account = manualAccount({ id: unusedAccountId(books, externalId), name, institution, mask, type });
    return autoCreate("account", { ...account, ...link, externalId });
  });
  const gone = accountsOnLink(books, linkId).filter(
    (mine) => !accounts.some((it) => it.externalId === mine.externalId),
  );
  return [...adopted, ...gone.map((account) => edit("account", { ...account, linkStatus: "disconnected" }))];
}
