import { manualAccount, transactionCount, unusedAccountId } from "../../accounts/accounts";
import { arrive, type ArrivingRow, canArrive, type VersionLookup } from "../../banks/arriving-row";
import type { Books } from "../../books/books";
import { autoCreate, type Change, edit } from "../../books/change";
import type { DayRange } from "../../calendar/day";
import type { Draft } from "../../records/record-types";
import type { Transaction } from "../../records/transaction";
import type { Effect } from "../../sync/step";
import { isDeleted } from "../../sync/version";
import type { ImportChoices } from "../choices";
import type { Statement, StatementAccount } from "../statement";
import { accountsIn, type Destinations } from "./destinations";
import { findLookalikes } from "./lookalikes";
import { rowIdentifier } from "./row-ids";

interface PlannedAccount {
  readonly source: StatementAccount;
  readonly account: Draft<"account">;
  readonly isNew: boolean;
}

interface ImportPlan {
  readonly statement: Statement;
  readonly accounts: readonly PlannedAccount[];
  /** The rows that the books do not hold, in the file's order. */
  readonly rows: readonly ArrivingRow[];
  /** By row id: the transaction that it may duplicate. The row is still imported unless the user leaves it out. */
  readonly lookalikes: ReadonlyMap<string, Transaction>;
  readonly alreadyImported: number;
  readonly deletedBefore: number;
}

interface ImportTotals {
  readonly count: number;
  readonly range: DayRange | undefined;
  readonly inCents: number;
  readonly outCents: number;
}

interface Surroundings {
  readonly destinations: Destinations;
  readonly versionOf: VersionLookup;
  /** The name of a new account, in the user's language. */
  nameOf(source: StatementAccount): string;
}

export function totalsOf(rows: readonly ArrivingRow[]): ImportTotals {
  let [start, end, inCents, outCents] = [rows[0]?.date, rows[0]?.date, 0, 0];
  for (const { date, amountCents, direction } of rows) {
    if (start && date < start) start = date;
    if (end && date > end) end = date;
    if (direction === "income") inCents += amountCents;
    else outCents += amountCents;
  }
  return { count: rows.length, range: start && end ? { start, end } : undefined, inCents, outCents };
}

function planAccounts(books: Books, statement: Statement, { destinations, nameOf }: Surroundings): PlannedAccount[] {
  return accountsIn(statement).map((source) => {
    const chosen = books.accounts.find(({ id }) => id === destinations[source.key]);
    if (chosen) return { source, account: chosen, isNew: false };
    const { key, mask, type } = source;
    const id = unusedAccountId(books, statement.layoutKey, key);
    const account = manualAccount({ id, name: nameOf(source), institution: statement.institution, mask, type });
    return { source, account, isNew: true };
  });
}

export function planImport(books: Books, statement: Statement, surroundings: Surroundings): ImportPlan {
  const accounts = planAccounts(books, statement, surroundings);
  const accountIds = new Map(accounts.map(({ source, account }) => [source.key, account.id]));
  const idOf = rowIdentifier(statement.format);
  const rows: ArrivingRow[] = [];
  const ownIds = new Set<string>();
  let deletedBefore = 0;
  for (const row of statement.rows) {
    const { date, description, amountCents, direction } = row;
    const accountId = accountIds.get(row.account.key) ?? "";
    const id = idOf(accountId, row);
    const version = surroundings.versionOf("transaction", id);
    if (canArrive(version)) rows.push({ id, accountId, externalId: null, date, description, amountCents, direction });
    else if (version && isDeleted(version)) deletedBefore++;
    else ownIds.add(id);
  }
  const { range } = totalsOf(rows);
  const lookalikes = range ? findLookalikes(books, rows, { range, format: statement.format, ownIds }) : new Map();
  return { statement, accounts, rows, lookalikes, alreadyImported: ownIds.size, deletedBefore };
}

/** Each account remembers the file's account numbers and the user's choices for the next import. */
function rememberInAccounts(books: Books, { accounts, statement }: ImportPlan, choices: ImportChoices): Change[] {
  const distinct = new Map(accounts.map((planned) => [planned.account.id, planned]));
  return [...distinct.values()].map(({ account: planned, isNew }) => {
    const account = books.accounts.find(({ id }) => id === planned.id) ?? planned;
    const keys = accounts.filter((each) => each.account.id === account.id).flatMap(({ source }) => source.key || []);
    return (isNew ? autoCreate : edit)("account", {
      ...account,
      statementKeys: [...new Set([...(account.statementKeys ?? []), ...keys])],
      importChoices: { ...account.importChoices, [statement.layoutKey]: choices },
    });
  });
}

/** `rows` are the plan's, less those that the user left out. */
export function importChanges(books: Books, plan: ImportPlan, rows: readonly ArrivingRow[], choices: ImportChoices) {
  return [...rememberInAccounts(books, plan, choices), ...rows.map((row) => arrive(books, row, "imported"))];
}

/** Once an import's rows are undone: its effects on accounts, less the making of one that still holds a row. */
export function accountEffectsToUndo(books: Books, effects: readonly Effect[]): Effect[] {
  return effects.filter(({ before, after }) => {
    const wasThere = before !== undefined && !isDeleted(before);
    return after.type === "account" && (wasThere || transactionCount(books, after.id) === 0);
  });
}
