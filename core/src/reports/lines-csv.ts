import type { Books } from "../books/books";
import type { DayRange } from "../calendar/day";
import { formLineOf } from "../categories/catalogue";
import type { Structure } from "../records/business";
import { type CsvRow, csvText } from "./csv";
import { type ReportLine, reportLines } from "./lines";

export type CategoryNamer = (categoryId: string) => string;

export const LINE_COLUMNS = [
  "date",
  "description",
  "category",
  "formLine",
  "amount",
  "gstHst",
  "pst",
  "businessUsePct",
  "deductible",
] as const;

export function lineCells(line: ReportLine, structure: Structure, categoryName: CategoryNamer): CsvRow {
  const { transaction, portion, category, amounts } = line;
  const sign = line.isRefund ? -1 : 1;
  return [
    transaction.date,
    transaction.description,
    categoryName(category.id),
    formLineOf(category, structure),
    { cents: amounts.amountCents },
    { cents: sign * portion.gstHstCents },
    { cents: sign * portion.pstCents },
    portion.businessUsePct,
    line.side === "income" ? null : { cents: amounts.deductibleCents },
  ];
}

/** The nine-column export: a row for each business transaction, or business part of a split one. */
export function linesCsv(books: Books, range: DayRange, categoryName: CategoryNamer): string {
  const rows = reportLines(books, range).map((line) => lineCells(line, books.business.structure, categoryName));
  return csvText([LINE_COLUMNS, ...rows]);
}
