// What a pick in the Inbox's category sheet records.
import type { Books } from "../books/books";
import { categoriesById } from "../categories/catalogue";
import { lastChoiceFor } from "../categories/history";
import { isTaxEntered, type Portion, type Transaction } from "../records/transaction";
import { type TaxOption, taxOptions, withTaxChoice } from "../sales-tax/suggestion";
import { isFromBank } from "./search";
import { editPortions, openPortion, type Sorting } from "./sorting";

export type TaxFigures = Pick<Portion, "taxChoice" | "gstHstCents" | "pstCents">;

/** The sheet's tax tick box. */
export interface TaxTick {
  /** What the amount holds while the box is ticked. */
  readonly figures: TaxFigures;
  readonly isTicked: boolean;
  /** Who decided: the user, their last choice for this merchant, or nobody yet. */
  readonly setBy: "user" | "history" | "default";
}

const NO_TAX: TaxFigures = { taxChoice: { kind: "none" }, gstHstCents: 0, pstCents: 0 };

const taxOf = ({ taxChoice, gstHstCents, pstCents }: TaxFigures): TaxFigures => ({ taxChoice, gstHstCents, pstCents });

/** The rates that the amount may hold, likeliest first. Empty unless the business was registered on its date. */
export function rateOptions(books: Books, row: Transaction, province = books.business.province): TaxOption[] {
  const blank = { ...openPortion(books, row), ...NO_TAX, classification: "business", categoryId: null } as const;
  return taxOptions(books, blank, row.date, province).filter(({ rates }) => rates);
}

export const figuresOfOption = ({ choice, gstHstCents, pstCents }: TaxOption): TaxFigures => ({
  taxChoice: choice,
  gstHstCents,
  pstCents,
});

/** Null unless the business was registered on the transaction's date. */
export function startingTick(books: Books, row: Transaction): TaxTick | null {
  const [likeliest] = rateOptions(books, row);
  if (!likeliest) return null;
  const portion = openPortion(books, row);
  if (portion.gstHstCents + portion.pstCents > 0) return { figures: taxOf(portion), isTicked: true, setBy: "user" };

  const last = lastChoiceFor(books, row);
  const lastTax = last?.classification === "business" ? last.taxChoice : null;
  const figures = taxOf(withTaxChoice(portion, row.date, lastTax?.kind === "rate" ? lastTax : likeliest.choice));
  if (isTaxEntered(portion)) return { figures, isTicked: false, setBy: "user" };
  if (lastTax?.kind === "none") return { figures, isTicked: false, setBy: "history" };
  return { figures, isTicked: isFromBank(row), setBy: "default" };
}

/** Null leaves the tax as never entered, which the Taxes tab then asks about. */
function pickedTax(books: Books, tick: TaxTick | null, categoryId: string): TaxFigures | null {
  if (!tick) return null;
  if (tick.setBy !== "user" && !categoriesById(books.categories).get(categoryId)?.usuallyTaxed) return NO_TAX;
  if (tick.isTicked) return tick.figures;
  return tick.setBy === "default" ? null : NO_TAX;
}

/** The share that the user last gave this merchant comes along with the same category. */
function pickedShare(books: Books, row: Transaction, portion: Portion, categoryId: string): number {
  const last = portion.businessUsePct === 100 ? lastChoiceFor(books, row) : null;
  return last?.categoryId === categoryId ? last.businessUsePct : portion.businessUsePct;
}

export interface Picked {
  readonly row: Transaction;
  /** The same choice, for the merchant's other transactions. */
  readonly sorting: Sorting;
  readonly tax: TaxFigures | null;
}

/** A pick marks the transaction Business. Without a category it is Uncategorized, and has only the tax that the user set. */
export function pickFor(books: Books, row: Transaction, categoryId: string | null, tick: TaxTick | null): Picked {
  const open = openPortion(books, row);
  const tax = categoryId || tick?.setBy === "user" ? pickedTax(books, tick, categoryId ?? "") : null;
  const choice = {
    classification: "business",
    categoryId: categoryId ?? open.categoryId,
    businessUsePct: categoryId ? pickedShare(books, row, open, categoryId) : open.businessUsePct,
  } as const;
  const sorted = editPortions(
    row,
    (part) => part === open,
    (portion) => ({ ...portion, ...choice, ...tax }),
  );
  return { row: { ...sorted, ruleId: null }, sorting: { ...choice, taxChoice: tax?.taxChoice ?? null }, tax };
}
