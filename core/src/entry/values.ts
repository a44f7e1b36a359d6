import { openAccounts } from "../accounts/accounts";
import type { Books } from "../books/books";
import type { Day } from "../calendar/day";
import { categoriesById } from "../categories/catalogue";
import { type DecimalMark, plainDecimal } from "../money/typed-number";
import { FIRST_ACCOUNT_ID } from "../records/account";
import {
  type Classification,
  type Direction,
  isTaxEntered,
  type Portion,
  type TaxChoice,
  type Transaction,
} from "../records/transaction";

/** A transaction's figures and sorting, or those of one of its parts, with numbers as they were typed. */
export interface PortionValues {
  amount: string;
  direction: Direction;
  classification: Classification;
  categoryId: string | null;
  businessUse: string;
  gstHst: string;
  pst: string;
  taxChoice: TaxChoice | null;
  useRecordId: string | null;
}

interface PartValues extends PortionValues {
  /** The part as it was saved, which may hold fields that this version does not know. */
  saved?: Portion;
}

export interface EntryValues extends PortionValues {
  date: Day | "";
  description: string;
  accountId: string;
  note: string;
  parts: PartValues[];
  repeatsMonthly: boolean;
}

export interface EntryContext {
  readonly books: Books;
  readonly today: Day;
  readonly decimalMark: DecimalMark;
}

export const BLANK_PORTION: PortionValues = {
  amount: "",
  direction: "expense",
  classification: "business",
  categoryId: null,
  businessUse: "100",
  gstHst: "",
  pst: "",
  taxChoice: null,
  useRecordId: null,
};

export function portionIn(values: PortionValues): PortionValues {
  const { amount, direction, classification, categoryId, businessUse, gstHst, pst, taxChoice, useRecordId } = values;
  return { amount, direction, classification, categoryId, businessUse, gstHst, pst, taxChoice, useRecordId };
}

function portionValues(portion: Portion, decimalMark: DecimalMark): PortionValues {
  return {
    amount: plainDecimal(portion.amountCents, decimalMark),
    direction: portion.direction,
    classification: portion.classification,
    categoryId: portion.categoryId,
    businessUse: String(portion.businessUsePct),
    gstHst: isTaxEntered(portion) ? plainDecimal(portion.gstHstCents, decimalMark) : "",
    pst: portion.pstCents ? plainDecimal(portion.pstCents, decimalMark) : "",
    taxChoice: portion.taxChoice ?? null,
    useRecordId: portion.useRecordId ?? null,
  };
}

/** What the form saves: a transaction without its id, its stamps or where it came from. */
export type Entry = Portion & Pick<Transaction, "date" | "description" | "accountId" | "note" | "parts">;

export function valuesOf(entry: Entry, decimalMark: DecimalMark): EntryValues {
  const { date, description, accountId, note } = entry;
  const parts = (entry.parts ?? []).map((saved) => ({ ...portionValues(saved, decimalMark), saved }));
  return { ...portionValues(entry, decimalMark), date, description, accountId, note, parts, repeatsMonthly: false };
}

const RECENT_MONTHS = 3;

/** The account of the latest typed transaction, or else the first that no bank fills. */
export function usualAccountId(books: Books): string {
  const accounts = openAccounts(books.accounts);
  const isTyped = ({ origin, externalId, accountId }: Transaction) =>
    !origin && !externalId && accounts.some(({ id }) => id === accountId);
  for (const rows of [...books.transactionsByMonth.values()].slice(0, RECENT_MONTHS)) {
    const typed = rows.find(isTyped);
    if (typed) return typed.accountId;
  }
  const manual = accounts.filter(({ source }) => source === "manual");
  return (manual.find(({ id }) => id === FIRST_ACCOUNT_ID) ?? manual[0] ?? accounts[0])?.id ?? FIRST_ACCOUNT_ID;
}

/** An empty form. After "Save and add another" it keeps the last one's day, account and direction. */
export function blankValues({ books, today }: EntryContext, last?: EntryValues): EntryValues {
  return {
    ...BLANK_PORTION,
    direction: last?.direction ?? "expense",
    date: last?.date ?? today,
    description: "",
    accountId: last?.accountId ?? usualAccountId(books),
    note: "",
    parts: [],
    repeatsMonthly: false,
  };
}

/** Which of a portion's fields have any effect. The form shows only those. */
export function fieldsThatCount(
  { classification, categoryId, direction }: Pick<PortionValues, "classification" | "categoryId" | "direction">,
  { categories }: Pick<Books, "categories">,
): { tax: boolean; businessUse: boolean } {
  const kind = categoriesById(categories).get(categoryId ?? "")?.kind ?? direction;
  const tax = classification === "business" && kind !== "either";
  return { tax, businessUse: tax && kind === "expense" };
}
