// Adds up the transactions behind a figure, so that a person can see that they come to that figure.
import { categoriesById } from "../categories/catalogue";
import { addAmounts, type Amounts, noAmounts } from "../deductions/amounts";
import { figureLine } from "../deductions/line";
import { recordShares } from "../deductions/use-share";
import { type Portion, portionsOf, type Transaction } from "../records/transaction";
import type { MonthMatches } from "./matches";
import type { QueryContext, QueryFlag, TransactionsQuery } from "./query";

type FigureName = Exclude<keyof Amounts, "amountCents" | "businessCostCents" | "untaxedCostHundredths">;

interface Wanted {
  /** The figures that lead to the results. */
  readonly steps: readonly FigureName[];
  readonly results: readonly FigureName[];
}

const OF_A_CATEGORY: Wanted = {
  steps: ["collectedCents", "costCents", "itcCents"],
  results: ["incomeCents", "deductibleCents"],
};

const OF_A_FLAG: Record<QueryFlag, Wanted | null> = {
  uncategorized: null,
  "tax-not-entered": null,
  "use-record-to-choose": null,
  income: OF_A_CATEGORY,
  deductions: OF_A_CATEGORY,
  sales: { steps: [], results: ["salesCents"] },
  "tax-collected": { steps: [], results: ["collectedCents"] },
  "tax-paid": { steps: ["taxPaidCents"], results: ["itcCents"] },
  "provincial-tax": {
    steps: [],
    results: ["qstCollectedCents", "qstRefundCents", "pstCollectedCents", "pstPaidCents"],
  },
  "tax-while-unregistered": { steps: [], results: ["unregisteredTaxCents"] },
};

function wantedBy({ flag, category, group, line, useRecord, status }: TransactionsQuery): Wanted | null {
  if (flag) return OF_A_FLAG[flag];
  return category || group || line || useRecord || status === "business" ? OF_A_CATEGORY : null;
}

export interface Figure {
  readonly name: FigureName;
  readonly isResult: boolean;
  readonly cents: number;
  /** The two parts of `cents`. A filing period counts both, and a report only the first. */
  readonly categorizedCents: number;
  readonly uncategorizedCents: number;
}

type Lines = readonly (readonly [Transaction, readonly Portion[] | undefined])[];

function figuresOf(books: QueryContext, wanted: Wanted, lines: Lines): Figure[] {
  const [categorized, uncategorized] = [noAmounts(), noAmounts()];
  const [categories, shares] = [categoriesById(books.categories), recordShares(books)];
  for (const [row, someParts] of lines) {
    for (const portion of someParts ?? portionsOf(row)) {
      const category = categories.get(portion.categoryId ?? "");
      if (portion.classification !== "business" || (!category && wanted === OF_A_CATEGORY)) continue;
      const { amounts } = figureLine(books.business, shares, portion, row.date, category);
      addAmounts(category ? categorized : uncategorized, amounts);
    }
  }
  const figure = (name: FigureName, isResult: boolean): Figure => ({
    name,
    isResult,
    cents: categorized[name] + uncategorized[name],
    categorizedCents: categorized[name],
    uncategorizedCents: uncategorized[name],
  });
  // A cost with no deduction, or tax paid with no credit, is the very thing that a person came to understand.
  const cause: Partial<Record<FigureName, FigureName>> = { deductibleCents: "costCents", itcCents: "taxPaidCents" };
  const isShown = (name: FigureName) => categorized[name] !== 0 || uncategorized[name] !== 0;
  return [
    ...wanted.steps.filter(isShown).map((name) => figure(name, false)),
    ...wanted.results.filter((name) => isShown(name) || isShown(cause[name] ?? name)).map((name) => figure(name, true)),
  ];
}

/** The figures that a query stands for. None if it only lists work to do. */
export function figuresBehind(
  books: QueryContext,
  query: TransactionsQuery,
  months: readonly MonthMatches[],
): Figure[] {
  const wanted = wantedBy(query);
  if (!wanted) return [];
  const lines = months.flatMap(({ rows, someParts }) => rows.map((row) => [row, someParts.get(row)] as const));
  return figuresOf(books, wanted, lines);
}

/** What one transaction adds to the results. */
export function contributionOf(
  books: QueryContext,
  query: TransactionsQuery,
  row: Transaction,
  someParts: readonly Portion[] | undefined,
): Figure[] {
  const wanted = wantedBy(query);
  return wanted ? figuresOf(books, wanted, [[row, someParts]]).filter(({ isResult }) => isResult) : [];
}
