import type { BankAccount } from "@tracker/core/banks/link-wire";
import type { Day } from "@tracker/core/calendar/day";
import type { AccountType } from "@tracker/core/records/account";
import { MAX_DESCRIPTION_LENGTH } from "@tracker/core/records/fields";
import { foldText } from "@tracker/core/text/fold";
import { z } from "zod";
import { utcDay } from "../../time";

export interface FetchedRow {
  sourceId: string;
  date: Day;
  cents: number;
  description: string;
}

export interface FetchedAccount extends Omit<BankAccount, "externalId"> {
  sourceId: string;
  rows: FetchedRow[];
}

export interface AccountSet {
  accounts: FetchedAccount[];
  leftOut: string[];
  /** Whether the rows are all there, and if not, whether only the user can put it right. */
  outcome: "whole" | "partial" | "needs_reauth";
  /** The protocol requires showing these to the user. */
  messages: string[];
}

const MAX_MESSAGE_LENGTH = 300;

const transactionSchema = z.object({
  id: z.string(),
  posted: z.number().nonnegative().max(1e11),
  amount: z.string().regex(/^[+-]?(\d+\.?\d*|\.\d+)$/),
  description: z.string().nullish(),
  pending: z.boolean().nullish(),
});

const accountSchema = z.object({
  id: z.string(),
  conn_id: z.string(),
  name: z.string(),
  currency: z.string(),
  transactions: z.array(transactionSchema).nullish(),
});

/** The "Account Set" of SimpleFIN version 2, as far as it is used. */
const accountSetSchema = z.object({
  errlist: z.array(z.object({ code: z.string(), msg: z.string().nullish() })),
  connections: z.array(z.object({ conn_id: z.string(), name: z.string(), org_name: z.string().nullish() })),
  accounts: z.array(accountSchema),
});

const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, " ").trim();

const label = (text: string, length = MAX_DESCRIPTION_LENGTH) =>
  oneLine(text)
    .slice(0, length)
    .replace(/\p{Surrogate}$/u, "");

/** The protocol gives neither a type nor a number, so both come from the name. */
function typeFromName(name: string): AccountType {
  const folded = foldText(name);
  if (/chequ|checking/.test(folded)) return "chequing";
  if (/saving|epargne/.test(folded)) return "savings";
  return /visa|master ?card|amex|american express|credit(?! union)|\bcard\b|\bcarte\b/.test(folded)
    ? "credit"
    : "chequing";
}

const maskFromName = (name: string) => name.match(/\d{4}(?!\d)/g)?.at(-1) ?? "";

/** Moving the point in the text, not multiplying, keeps every whole number of cents exact. */
function toCents(amount: string): number {
  const cents = Number(`${amount}e2`);
  return Math.sign(cents) * Math.round(Math.abs(cents));
}

function toRows(transactions: z.infer<typeof transactionSchema>[], accountName: string): FetchedRow[] {
  // A pending row comes back under a new id once it posts.
  const posted = transactions.filter(({ pending, posted, amount }) => !pending && posted > 0 && toCents(amount) !== 0);
  const rows = posted.map(({ id, posted, amount, description }) => ({
    sourceId: id,
    date: utcDay(posted * 1000),
    cents: toCents(amount),
    description: oneLine(description ?? "") || accountName,
  }));
  return [...new Map(rows.map((row) => [row.sourceId, row])).values()];
}

/** Throws on anything unreadable, since skipping a row would lose it without a word. */
export function readAccountSet(body: unknown): AccountSet {
  const { errlist, connections, accounts } = accountSetSchema.parse(body);
  const isCanadian = ({ currency }: { currency: string }) => currency.toUpperCase() === "CAD";

  const toAccount = ({ id, conn_id, name, transactions }: z.infer<typeof accountSchema>): FetchedAccount => {
    const connection = connections.find((each) => each.conn_id === conn_id);
    const institution = label(connection?.org_name ?? connection?.name ?? "");
    const shownName = label(name) || institution || "Account";
    return {
      sourceId: JSON.stringify([conn_id, id]),
      name: shownName,
      institution,
      mask: maskFromName(name),
      type: typeFromName(name),
      rows: toRows(transactions ?? [], shownName),
    };
  };

  const needsReauth = errlist.some(({ code }) => code === "con.auth" || code === "gen.auth");
  return {
    accounts: accounts.filter(isCanadian).map(toAccount),
    leftOut: accounts.filter((account) => !isCanadian(account)).map(({ name }) => label(name)),
    outcome: needsReauth ? "needs_reauth" : errlist.length > 0 ? "partial" : "whole",
    // `gen.api` is meant for developers.
    messages: errlist.flatMap(({ code, msg }) => (code !== "gen.api" && label(msg ?? "", MAX_MESSAGE_LENGTH)) || []),
  };
}
