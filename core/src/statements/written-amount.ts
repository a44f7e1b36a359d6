import BigNumber from "bignumber.js";
import { type DecimalMark, readCents } from "../money/typed-number";
import type { Direction } from "../records/transaction";

export interface WrittenAmount {
  /** With the sign that the file gave it. */
  readonly cents: number;
  /** Set where the cell itself says CR or DR. */
  readonly direction?: Direction;
  readonly foreign?: boolean;
}

const LONGEST_CELL = 60;
const USUAL = /^(-?)(\d{1,12})(?:\.(\d\d?))?$/;
const EXPONENT = /^-?\d(?:[.,]\d+)?e[-+]0\d$/i;
const NOTHING = /^\$? ?[-−–—]? ?\$?$/;
const SIDE = / ?(?:(cr|ct)|dr|db|dt)\.?$/i;
const FOREIGN = /\bus ?\$|\$ ?us\b|[€£¥]|(?<![a-z])(?:usd|eur|gbp|mxn|aud|chf|jpy)(?![a-z])/i;
const NEGATIVE = [/^([a-z]{0,3} ?\$? ?)[-−–] ?(.*)$/i, /^()(.*?) ?[-−–]$/, /^(\$? ?)\( ?(.*?) ?\)(?: ?\$)?$/];
const THREE_DIGIT_TAIL = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;
const SPARE_ZEROS = /([.,]\d\d)0+(?=\D*$)/;

/** Spreadsheets guard a value as `="12"` or `'12`, and BMO puts one between single quotes. */
export const unguarded = (cell: string): string => cell.replace(/^="(.*)"$|^'(.*?)'?$/, "$1$2").trim();

export const isBlankAmount = (cell: string): boolean => cell === "" || NOTHING.test(cell);

/** The mark that a file's unambiguous amounts use. */
export function decimalMarkOf(cells: readonly string[]): DecimalMark | undefined {
  let lead = 0;
  for (const cell of cells) {
    const mark = THREE_DIGIT_TAIL.test(cell) ? undefined : /\d([.,])\d+\D*$/.exec(cell.slice(0, LONGEST_CELL))?.[1];
    if (mark) lead += mark === "." ? 1 : -1;
  }
  if (lead === 0) return undefined;
  return lead > 0 ? "." : ",";
}

function readUnsigned(text: string, decimalMark: DecimalMark | undefined): number | undefined {
  const mark = THREE_DIGIT_TAIL.exec(text)?.[1];
  // Alone, 1.200 could be either of two amounts. The file's other amounts settle it.
  if (mark === "." && !decimalMark) return undefined;
  const isGrouped = mark !== undefined && mark !== decimalMark;
  const hasSpareZeros = !/\d([.,])\d{3}\1\d{3}\D*$/.test(text);
  const digits = isGrouped ? text.replace(mark, "") : hasSpareZeros ? text.replace(SPARE_ZEROS, "$1") : text;
  const reading = readCents(digits, decimalMark);
  return reading.ok ? reading.value : undefined;
}

/** Reads `-12.5`, `($1,234.56)`, `1 234,56 $`, `12.00-` and `12.00 CR`. */
export function readWrittenAmount(cell: string, decimalMark?: DecimalMark): WrittenAmount | undefined {
  const usual = USUAL.exec(cell);
  if (usual) return { cents: Number(`${usual[1]}${usual[2]}${(usual[3] ?? "").padEnd(2, "0")}`) };
  if (cell.length > LONGEST_CELL) return undefined;
  if (EXPONENT.test(cell)) return readWrittenAmount(new BigNumber(cell.replace(",", ".")).toFixed());

  const tidy = unguarded(cell).normalize("NFKC").replace(/\s+/g, " ");
  const side = SIDE.exec(tidy);
  const signed = tidy.replace(SIDE, "").replace(FOREIGN, "").replace(/^\+ ?/, "").trim();
  const negative = NEGATIVE.map((spelling) => spelling.exec(signed)).find(Boolean);
  const cents = readUnsigned(negative ? `${negative[1]}${negative[2]}` : signed, decimalMark);
  if (cents === undefined) return undefined;
  return {
    cents: negative ? -cents : cents,
    ...(side && { direction: side[1] ? "income" : "expense" }),
    ...(FOREIGN.test(tidy) && { foreign: true }),
  };
}
