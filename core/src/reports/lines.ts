import { type Books, transactionsIn } from "../books/books";
import type { DayRange } from "../calendar/day";
import type { Category } from "../categories/catalogue";
import type { Amounts } from "../deductions/amounts";
import { type LineFigures, lineFigures } from "../deductions/line";
import { capitalTransactionsIn } from "../deductions/tally";
import { type Portion, portionsOf, type Transaction } from "../records/transaction";

export interface ReportLine extends LineFigures {
  readonly transaction: Transaction;
  /** The transaction itself, or one part of it. */
  readonly portion: Portion;
  readonly category: Category;
}

function linesOf(books: Books, newestFirst: Transaction[]): ReportLine[] {
  const lines: ReportLine[] = [];
  for (const transaction of newestFirst.reverse()) {
    for (const portion of portionsOf(transaction)) {
      const figures = lineFigures(books, portion, transaction.date);
      if (!figures?.category || !figures.side) continue;
      lines.push({ ...figures, category: figures.category, transaction, portion });
    }
  }
  return lines;
}

/** The lines behind a report's figures, oldest first. Uncategorized lines and those that count nowhere are left out. */
export function reportLines(books: Books, range: DayRange): ReportLine[] {
  return linesOf(books, transactionsIn(books, range));
}

/** A report's capital purchases and sales, oldest first. */
export function capitalLines(books: Books, range: DayRange): ReportLine[] {
  return linesOf(books, capitalTransactionsIn(books, range)).filter(({ category }) => category.group === "capital");
}

/** What was paid for a capital item before recoverable tax, or received for one before tax. */
export const capitalCents = ({ costCents, salesCents }: Amounts): number => costCents + salesCents;
