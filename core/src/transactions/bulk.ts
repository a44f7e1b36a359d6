import type { Books } from "../books/books";
import { type Change, edit } from "../books/change";
import type { Day } from "../calendar/day";
import { categoriesById } from "../categories/catalogue";
import { type Classification, type Portion, type Transaction } from "../records/transaction";
import { taxOptions, withTaxChoice } from "../sales-tax/suggestion";
import { startingTick } from "./inbox-pick";
import { editPortions, hasTax, isUncategorized, isUnsorted } from "./sorting";

export type BulkEdit =
  | { readonly kind: "classify"; readonly classification: Classification }
  | { readonly kind: "category"; readonly categoryId: string; readonly withTax: boolean }
  | { readonly kind: "business-use"; readonly businessUsePct: number }
  | { readonly kind: "account"; readonly accountId: string }
  | { readonly kind: "suggested-tax" };

function withSuggestedTax<P extends Portion>(books: Books, portion: P, date: Day): P {
  const [likeliest] = hasTax(portion) ? [] : taxOptions(books, portion, date);
  return likeliest ? withTaxChoice(portion, date, likeliest.choice) : portion;
}

/** Tax that went with the old category would invent a credit on insurance, or hide a missing one on supplies. */
function withCategory<P extends Portion>(books: Books, portion: P, date: Day, categoryId: string): P {
  if (portion.classification === "business" && portion.categoryId === categoryId) return portion;
  const moved = { ...portion, classification: "business", categoryId };
  const [wasTaxed, isTaxed] = [portion.categoryId, categoryId].map(
    (id) => categoriesById(books.categories).get(id ?? "")?.usuallyTaxed,
  );
  const kind = portion.taxChoice?.kind;
  if (wasTaxed && !isTaxed && kind === "rate") return withTaxChoice(moved, date, { kind: "none" });
  return wasTaxed === false && isTaxed && kind === "none" ? { ...moved, taxChoice: null } : moved;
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
        (portion) => {
          const moved = withCategory(books, portion, row.date, bulk.categoryId);
          return bulk.withTax ? withSuggestedTax(books, moved, row.date) : moved;
        },
      );
    case "business-use": {
      const { businessUsePct } = bulk;
      return row.parts?.length || row.businessUsePct === businessUsePct ? row : { ...row, businessUsePct };
    }
    case "account":
      return row.accountId === bulk.accountId ? row : { ...row, accountId: bulk.accountId };
    case "suggested-tax":
      return editPortions(
        row,
        (part) => withSuggestedTax(books, part, row.date) !== part,
        (portion) => withSuggestedTax(books, portion, row.date),
      );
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

/** Whether the tax box of a category for many starts ticked: only if it would for each of them that has no tax yet. */
export function startsWithTax(books: Books, rows: readonly Transaction[]): boolean {
  const blank = rows.filter((row) => !row.parts?.length && !hasTax(row));
  return blank.length > 0 && blank.every((row) => startingTick(books, row)?.isTicked ?? true);
}
