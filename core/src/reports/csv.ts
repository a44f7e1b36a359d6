import Papa from "papaparse";
import { plainDecimal } from "../money/typed-number";

/** Text always stays text. A number is written plainly, cents as dollars, and null as a blank. */
export type CsvCell = string | number | { readonly cents: number } | null;

export type CsvRow = readonly CsvCell[];

// Without it, Excel reads UTF-8 in the system's code page and garbles accents.
const BYTE_ORDER_MARK = "\uFEFF";
const STARTS_A_FORMULA = /^\s*[=+\-@]|^[\t\r]/;
// A spreadsheet may split on these as well as on commas, which would let a formula start in mid-text.
const OTHER_SEPARATORS = /[;\t]/;

function cellText(cell: CsvCell): string {
  if (cell === null) return "";
  if (typeof cell === "string") return STARTS_A_FORMULA.test(cell) ? `'${cell}` : cell;
  return typeof cell === "number" ? String(cell) : plainDecimal(cell.cents);
}

/** A whole CSV file that a spreadsheet opens with its accents intact and runs no part of as a formula. */
export function csvText(rows: readonly CsvRow[]): string {
  const cells = rows.map((row) => row.map(cellText));
  return `${BYTE_ORDER_MARK}${Papa.unparse(cells, { quotes: (text: string) => OTHER_SEPARATORS.test(text) })}\r\n`;
}
