import { type Books, transactionsIn } from "../books/books";
import type { DayRange } from "../calendar/day";
import type { Category } from "../categories/catalogue";
import { type LineFigures, lineFigures } from "../deductions/line";
import { type Portion, portionsOf, type Transaction } from "../records/transaction";

export interface ReportLine extends LineFigures {
  readonly transaction: Transaction;
  /** The transaction itself, or one part of it. */
  readonly portion: Portion;
  readonly category: Category;
}

/** The lines behind a report's figures, oldest first. Uncategorized lines and those that count nowhere are left out. */
export function reportLines(books: Books, range: DayRange): ReportLine[] {
  const lines: ReportLine[] = [];
  for (const transaction of transactionsIn(books, range).reverse()) {
    for (const portion of portionsOf(transaction)) {
      const figures = lineFigures(books, portion, transaction.date);
      if (figures?.category && figures.side)
        lines.push({ ...figures, category: figures.category, transaction, portion });
    }
  }
  return lines;
}
