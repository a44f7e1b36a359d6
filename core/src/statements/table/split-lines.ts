import Papa from "papaparse";
import { StatementRefusal } from "../statement";
import { isWrittenDate, SERIAL_DATE } from "../written-date";
import type { Line } from "./columns";
import { isHeader } from "./headings";

const SEPARATORS = [",", ";", "\t", "|"];
const SAMPLE_CHARACTERS = 12_000;
const MOST_COLUMNS = 100;

function parse(text: string, delimiter: string) {
  // Papa Parse sees a quote only at the very start of a field.
  const tight = text.replaceAll(`${delimiter} "`, `${delimiter}"`);
  return Papa.parse<string[]>(tight, { delimiter, newline: "\n" });
}

const mayBeDate = (cell: string) => isWrittenDate(cell) || SERIAL_DATE.test(cell);

/** Papa Parse's own guess is thrown off by a title and by decimal commas. The right separator sets dates apart. */
function separatorOf(text: string): string | undefined {
  const sample = text.trimStart().slice(0, SAMPLE_CHARACTERS);
  const scores = SEPARATORS.map((separator) => {
    const rows = parse(sample, separator).data.map((cells) => cells.slice(0, MOST_COLUMNS).map((cell) => cell.trim()));
    return rows.filter((cells) => cells.length > 1 && (cells.some(mayBeDate) || isHeader(cells))).length;
  });
  const best = Math.max(...scores);
  return best > 0 ? SEPARATORS[scores.indexOf(best)] : undefined;
}

/** A spreadsheet that expected another separator holds each line in one cell, and saves it quoted. */
function unwrapped(text: string): string {
  return text.replace(/^"(.*)"[;,]*$/gm, (_, line: string) => line.replaceAll('""', '"'));
}

function split(text: string, separator: string): Line[] {
  const { data, errors } = parse(text, separator);
  const misquoted = new Set(errors.map(({ row }) => row));
  const lines: Line[] = [];
  let number = 1;
  data.forEach((row, index) => {
    const breaks = row.reduce((sum, cell) => sum + (cell.includes("\n") ? cell.split("\n").length - 1 : 0), 0);
    // The open quote has swallowed the rows after it.
    if (breaks > 0 && misquoted.has(index)) throw new StatementRefusal("unclosed_quote", number);
    const cells = row.slice(0, MOST_COLUMNS).map((cell) => cell.trim());
    if (cells.some(Boolean)) lines.push({ number, cells });
    number += 1 + breaks;
  });
  return lines;
}

/** The lines that hold anything, cut into trimmed cells. */
export function splitLines(text: string): Line[] {
  const separator = separatorOf(text);
  if (separator) return split(text, separator);
  const inner = unwrapped(text);
  const innerSeparator = separatorOf(inner);
  if (!innerSeparator) throw new StatementRefusal("not_a_statement");
  return split(inner, innerSeparator);
}
