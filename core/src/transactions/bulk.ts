import type { Books } from "../books/books";
import { type Change, edit } from "../books/change";
import { categoriesById } from "../categories/catalogue";
import { type Classification, isTaxEntered, type Portion, type Transaction } from "../records/transaction";
import { taxOptions, withTaxChoice } from "../sales-tax/suggestion";
import { editPortions, isUncategorized, isUnsorted } from "./sorting";

export type BulkEdit =
  | { readonly kind: "classify"; readonly classification: Classification }
  | { readonly kind: "category"; readonly categoryId: string }
  | { readonly kind: "business-use"; readonly businessUsePct: number }
  | { readonly kind: "account"; readonly accountId: string }
  | { readonly kind: "suggested-tax" };

function withCategory<P extends Portion>(books: Books, portion: P, categoryId: string): P {
  if (portion.classification === "business" && portion.categoryId === categoryId) return portion;
  const moved = { ...portion, classification: "business", categoryId };
  const [from, to] = [portion.categoryId ?? "", categoryId].map((id) => categoriesById(books.categories).get(id));
  if ((from?.usuallyTaxed ?? true) === to?.usuallyTaxed) return moved;
  // Tax that went with the old category would invent a credit on insurance, or hide a missing one on supplies.
  const wentWithCategory = portion.taxChoice?.kind === (to?.usuallyTaxed ? "none" : "rate");
  return wentWithCategory ? { ...moved, taxChoice: null, gstHstCents: 0, pstCents: 0 } : moved;
}

function withSuggestedTax(books: Books, row: Transaction): Transaction {
  const suggestion = (portion: Portion) =>
    isTaxEntered(portion) ? undefined : taxOptions(books, portion, row.date)[0];
  return editPortions(
    row,
    (part) => Boolean(suggestion(part)),
    (portion) => withTaxChoice(portion, row.date, suggestion(portion)?.choice ?? null),
  );
}

/** The same object where the edit changes nothing. */
function edited(books: Books, row: Transaction, bulk: BulkEdit): Transaction {
  switch (bulk.kind) {
    case "classify": {
      const { classification } = bulk;
      if (classification === "unsorted" && row.parts?.length) return row;
      return editPortions(row, isUnsorted, (portion) =>
        portion.classification === classification ? portion : { ...portion, classification },
      );
    }
    case "category":
      return editPortions(
        row,
        (part) => isUnsorted(part) || isUncategorized(books, part),
        (portion) => withCategory(books, portion, bulk.categoryId),
      );
    case "business-use": {
      const { businessUsePct } = bulk;
      return row.parts?.length || row.businessUsePct === businessUsePct ? row : { ...row, businessUsePct };
    }
    case "account":
      return row.accountId === bulk.accountId ? row : { ...row, accountId: bulk.accountId };
    case "suggested-tax":
      return withSuggestedTax(books, row);
  }
}

/** One change for each transaction that the edit alters. Entered tax and the settled parts of a split are kept. */
export function bulkChanges(books: Books, rows: readonly Transaction[], bulk: BulkEdit): Change[] {
  const isSorting = bulk.kind !== "account";
  return rows.flatMap((row) => {
    const after = edited(books, row, bulk);
    if (after === row) return [];
    return edit("transaction", isSorting && row.ruleId ? { ...after, ruleId: null } : after);
  });
}
