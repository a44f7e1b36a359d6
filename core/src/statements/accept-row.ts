import type { Day } from "../calendar/day";
import type { AccountType } from "../records/account";
import { derivedId } from "../records/derived-id";
import { EARLIEST_DAY, MAX_AMOUNT_CENTS } from "../records/fields";
import { foldText } from "../text/fold";
import { fitDescription } from "../banks/bank-text";
import type { RowProblem, SkippedRow, StatementAccount, StatementRow, UnreadableRow } from "./statement";
import type { WrittenAmount } from "./written-amount";

/** A row as either format gives it, before the rules that both share. */
export interface Entry extends Pick<StatementRow, "line" | "account" | "date" | "description" | "bankId"> {
  readonly amount: WrittenAmount;
  /** The file's own word for the row, such as Debit or Refund. */
  readonly kind?: string;
}

const LONGEST_QUOTED_VALUE = 40;

export const isSkipped = (row: Entry | StatementRow | SkippedRow): row is SkippedRow => "reason" in row;

export function unreadable(line: number, problem: RowProblem, value = ""): UnreadableRow {
  return { line, reason: "unreadable", problem, value: value.slice(0, LONGEST_QUOTED_VALUE) };
}

export const isForeignCurrency = (currency: string): boolean =>
  !/^(?:|c|ca[dn]?|cdn|canadiandollars?|dollars?canadiens?)$/.test(foldText(currency).replace(/[\s$.]/g, ""));

/** `identity` is whatever names the account in the file. Only a hash of it and its last four digits are kept. */
export function describeAccount(identity: string, usualType: AccountType, card = ""): StatementAccount {
  const folded = foldText(identity);
  // A spreadsheet drops leading zeros, and rounds a long number into an exponent.
  const key = folded.replace(/\b0+|[^a-z0-9]/g, "");
  const number = /\de\+\d/i.test(identity + card) ? undefined : (identity || card).match(/\d{3,}/g)?.at(-1);
  const isCard = /visa|master ?card|amex|credit/.test(folded);
  return {
    key: key && derivedId("number", key),
    mask: number?.slice(-4).padStart(4, "0") ?? "",
    type: isCard ? "credit" : /saving|epargne/.test(folded) ? "savings" : usualType,
  };
}

function acceptEntry(entry: Entry, outIsPositive: boolean, today: Day): StatementRow | SkippedRow {
  const { line, account, date, amount, bankId } = entry;
  const amountCents = Math.abs(amount.cents);
  if (amount.foreign) return { line, reason: "foreign-currency" };
  if (amountCents === 0) return { line, reason: "zero-amount" };
  if (date > today) return { line, reason: "future-date" };
  if (date < EARLIEST_DAY) return unreadable(line, "too_old", date);
  if (amountCents > MAX_AMOUNT_CENTS) return unreadable(line, "too_large");
  const direction = amount.direction ?? (amount.cents > 0 === outIsPositive ? "expense" : "income");
  return { line, account, date, description: fitDescription(entry.description), amountCents, direction, bankId };
}

export function acceptEntries(entries: readonly (Entry | SkippedRow)[], outIsPositive: boolean, today: Day) {
  const rows: StatementRow[] = [];
  const skipped: SkippedRow[] = [];
  for (const entry of entries) {
    const row = isSkipped(entry) ? entry : acceptEntry(entry, outIsPositive, today);
    if (isSkipped(row)) skipped.push(row);
    else rows.push(row);
  }
  return { rows, skipped };
}
