import type { MonthOfTransactions } from "../books/books";
import { cachedBy } from "../books/cached";
import { merchantOf } from "../categories/merchant";
import { plainDecimal, readCents } from "../money/typed-number";
import type { Portion, Transaction } from "../records/transaction";
import { foldText } from "../text/fold";

const MAX_SEARCH_LENGTH = 120;

/** Stands before each amount in a row's text, so that "13" finds $13.50 and $130.00 but not $4.13. */
const AMOUNT_MARK = "\u0001";

/** A bank's wording is shown as the merchant's name. What a person typed is shown as typed. */
export function titleOf(row: Transaction): string {
  return isFromBank(row) ? merchantOf(row.description).name : row.description;
}

export function isFromBank({ origin, externalId }: Pick<Transaction, "origin" | "externalId">): boolean {
  return origin === "linked" || origin === "imported" || Boolean(externalId);
}

const textOf = cachedBy((row: Transaction): string => {
  const amounts = [row, ...(row.parts ?? [])].map(({ amountCents }) => AMOUNT_MARK + plainDecimal(amountCents));
  return foldText(`${row.description} ${titleOf(row)} ${row.note}`) + amounts.join("");
});

/** The text that a search looks through, for each row of a month. */
export const searchTexts = cachedBy((rows: MonthOfTransactions): readonly string[] => rows.map((row) => textOf(row)));

interface Term {
  readonly word: string;
  readonly amount: string | null;
  readonly categoryIds: ReadonlySet<string>;
}

/** The start of the amounts that some typing means: `$1,234.5` is the start of 1234.50 and 1234.59. */
function amountStart(typed: string): string | null {
  const unsigned = typed.replace(/^[-−+]/, "");
  const reading = readCents(unsigned);
  if (!reading.ok) return null;
  const decimals = /[.,](\d{0,2})\D*$/.exec(unsigned)?.[1];
  const whole = plainDecimal(reading.value);
  return AMOUNT_MARK + whole.slice(0, whole.length - (decimals === undefined ? 3 : 2 - decimals.length));
}

function termsOf(search: string, categoryNames: ReadonlyMap<string, string>): Term[] {
  const folded = foldText(search.slice(0, MAX_SEARCH_LENGTH)).trim();
  const words = amountStart(folded) ? [folded] : folded.split(/\s+/).filter((word) => word && word !== "$");
  const names = [...categoryNames].map(([id, name]) => ({ id, name: foldText(name) }));
  return words.map((word) => ({
    word,
    amount: amountStart(word),
    categoryIds: new Set(names.filter(({ name }) => name.includes(word)).map(({ id }) => id)),
  }));
}

function holdsTerm(text: string, { word, amount }: Term): boolean {
  if (!amount) return text.includes(word);
  const at = text.indexOf(word);
  return (at >= 0 && at < text.indexOf(AMOUNT_MARK)) || text.includes(amount);
}

function isInCategory(portion: Portion, { categoryIds }: Term): boolean {
  return portion.classification === "business" && categoryIds.has(portion.categoryId ?? "");
}

export interface SearchTest {
  /** The words that name no category. Most rows fail here, which spares reading them. */
  passesText(text: string): boolean;
  /** The other words. */
  passesPortion(text: string, portion: Portion): boolean;
}

/** Every word must be in the row's text or in the name of the part's category. Null for a blank search. */
export function searchTest(search: string, categoryNames: ReadonlyMap<string, string>): SearchTest | null {
  const terms = termsOf(search, categoryNames);
  if (!terms.length) return null;
  const inTextOnly = terms.filter(({ categoryIds }) => categoryIds.size === 0);
  const inEither = terms.filter(({ categoryIds }) => categoryIds.size > 0);
  return {
    passesText: (text) => inTextOnly.every((term) => holdsTerm(text, term)),
    passesPortion: (text, portion) => inEither.every((term) => holdsTerm(text, term) || isInCategory(portion, term)),
  };
}
