import type { Books, MonthOfTransactions } from "../books/books";
import { cachedBy } from "../books/cached";
import { type Change, edit, remove } from "../books/change";
import type { Day } from "../calendar/day";
import type { Account } from "../records/account";
import { BUSINESS_ID } from "../records/business";
import { firstUnusedId } from "../records/derived-id";
import type { Draft } from "../records/record-types";
import type { Transaction } from "../records/transaction";
import { awaitsSorting, editPortions, isUnsorted } from "../transactions/sorting";

/** Those that the user has not removed, by name. */
export const openAccounts = cachedBy((accounts: readonly Account[]): readonly Account[] =>
  accounts
    .filter(({ removed }) => !removed)
    .sort((a, b) => a.name.localeCompare(b.name) || a.mask.localeCompare(b.mask)),
);

const countsOf = cachedBy((month: MonthOfTransactions) => {
  const counts = new Map<string, number>();
  for (const { accountId } of month) counts.set(accountId, (counts.get(accountId) ?? 0) + 1);
  return counts;
});

export function transactionCount(books: Books, accountId: string): number {
  return [...books.transactionsByMonth.values()].reduce((sum, month) => sum + (countsOf(month).get(accountId) ?? 0), 0);
}

function transactionsOf(books: Books, accountId: string): Transaction[] {
  return [...books.transactionsByMonth.values()].flatMap((month) => month.filter((row) => row.accountId === accountId));
}

export function manualAccount(
  fields: Pick<Account, "id" | "name" | "institution" | "mask" | "type">,
): Draft<"account"> {
  return {
    ...fields,
    businessId: BUSINESS_ID,
    currency: "CAD",
    source: "manual",
    linkStatus: "active",
    businessOnly: false,
    lastSyncAt: null,
  };
}

/** The same on every device, and never that of an earlier account, whose deleted rows would stay deleted. */
export function unusedAccountId({ accounts }: Books, ...standsFor: string[]): string {
  return firstUnusedId((id) => accounts.some((account) => account.id === id), "account", ...standsFor);
}

/** Turning it on also sorts what is waiting. A transaction that was sorted as personal stays so. */
export function setBusinessOnly(books: Books, account: Account, businessOnly: boolean): Change[] {
  const waiting = businessOnly ? transactionsOf(books, account.id).filter(awaitsSorting) : [];
  const asBusiness = (row: Transaction) =>
    editPortions(row, isUnsorted, (open) => ({ ...open, classification: "business" }));
  return [edit("account", { ...account, businessOnly }), ...waiting.map((row) => edit("transaction", asBusiness(row)))];
}

/** A typed transaction needs an account to go in. */
export const canRemoveAccount = ({ accounts }: Books): boolean => openAccounts(accounts).length > 1;

export function removeAccount(books: Books, account: Account, transactions: "keep" | "delete", today: Day): Change[] {
  const running = books.repeats.filter((repeat) => repeat.accountId === account.id && !repeat.stoppedOn);
  const linkStatus = account.source === "linked" ? "disconnected" : account.linkStatus;
  return [
    edit("account", { ...account, removed: true, linkStatus }),
    ...running.map((repeat) => edit("repeat", { ...repeat, stoppedOn: today })),
    ...(transactions === "delete" ? transactionsOf(books, account.id).map(({ id }) => remove("transaction", id)) : []),
  ];
}
