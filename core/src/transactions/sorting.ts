import type { Books } from "../books/books";
import type { Day } from "../calendar/day";
import { categoriesById } from "../categories/catalogue";
import type { Draft } from "../records/record-types";
import type { SortingRule } from "../records/sorting-rule";
import { classificationOfParts, isTaxEntered, type Portion, portionsOf } from "../records/transaction";
import { isRegisteredOn } from "../sales-tax/registration";
import { withTaxChoice } from "../sales-tax/suggestion";

type Row = Draft<"transaction">;

/** One way to sort a transaction, which can be repeated on others. */
export type Sorting = Pick<SortingRule, "classification" | "categoryId" | "businessUsePct" | "taxChoice">;

export const PERSONAL: Sorting = { classification: "personal", categoryId: null, businessUsePct: 100, taxChoice: null };

export const isUnsorted = (portion: Portion): boolean => portion.classification === "unsorted";

export function isUncategorized({ categories }: Pick<Books, "categories">, portion: Portion): boolean {
  return portion.classification === "business" && !categoriesById(categories).has(portion.categoryId ?? "");
}

/** Any tax, or an explicit "none". Nothing done to many transactions at once replaces it. */
export const hasTax = (portion: Portion): boolean => isTaxEntered(portion) || portion.pstCents > 0;

/** A split transaction waits in the Inbox while any part does. */
export const awaitsSorting = (row: Row): boolean => portionsOf(row).some(isUnsorted);

type PortionEdit = <P extends Portion>(portion: P) => P;

/**
 * Edits a whole transaction. A split was laid out by hand, so only its parts that `isOpen` are edited. The same object
 * comes back if there are none.
 */
export function editPortions<R extends Row>(row: R, isOpen: (part: Portion) => boolean, change: PortionEdit): R {
  if (!row.parts?.length) return change(row);
  if (!row.parts.some(isOpen)) return row;
  const parts = row.parts.map((part) => (isOpen(part) ? change(part) : part));
  return { ...row, parts, classification: classificationOfParts(parts) };
}

/** Tax that is already entered stays, and so does a share that was lowered. Typed figures fit one amount only. */
function sortPortion<P extends Portion>(books: Books, portion: P, date: Day, sorting: Sorting): P {
  const { classification, categoryId, taxChoice } = sorting;
  if (classification === "personal") return { ...portion, classification };
  const businessUsePct = portion.businessUsePct < 100 ? portion.businessUsePct : sorting.businessUsePct;
  const sorted = { ...portion, classification, categoryId: categoryId ?? portion.categoryId, businessUsePct };
  const takesTax = taxChoice?.kind !== "typed" && !hasTax(portion) && isRegisteredOn(books.business, date);
  return takesTax && taxChoice ? withTaxChoice(sorted, date, taxChoice) : sorted;
}

/** What a swipe is about: the transaction, or the first part of a split that is not settled. */
export function openPortion(books: Pick<Books, "categories">, row: Row): Portion {
  const portions = portionsOf(row);
  return portions.find(isUnsorted) ?? portions.find((portion) => isUncategorized(books, portion)) ?? row;
}

/** Pass the id of the rule that does the sorting, or null for a person. */
export function sortRow<R extends Row>(books: Books, row: R, sorting: Sorting, ruleId: string | null): R {
  const open = openPortion(books, row);
  const sort: PortionEdit = (portion) => sortPortion(books, portion, row.date, sorting);
  return { ...editPortions(row, (part) => part === open, sort), ruleId };
}
