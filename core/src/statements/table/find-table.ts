import { derivedId } from "../../records/derived-id";
import { foldText } from "../../text/fold";
import { StatementRefusal } from "../statement";
import { readWrittenAmount } from "../written-amount";
import { isWrittenDate, SERIAL_DATE } from "../written-date";
import { type BankLayout, HEADED_LAYOUTS } from "./bank-layouts";
import { cellsAt, type Columns, filledWidth, firstFilled, holdsForMost, type Line } from "./columns";
import { bareLayoutOf, guessColumns } from "./guess-columns";
import { headingOf, isHeader, namedColumns } from "./headings";
import { splitLines } from "./split-lines";

export interface Table {
  /** Everything under the header. */
  readonly lines: readonly Line[];
  readonly header?: Line;
  readonly columns: Columns;
  /** A row that is filled beyond this has a separator inside a value. */
  readonly width: number;
  readonly layout?: BankLayout;
  readonly layoutKey: string;
  /** Neither headings nor a known layout said which column is which. */
  readonly isGuessed: boolean;
}

const LINES_SAMPLED = 120;
const MOST_ACCOUNTS = 20;

const isDatedAmount = ({ cells }: Line) => {
  const dateAt = cells.findIndex(isWrittenDate);
  return dateAt >= 0 && cells.some((cell, at) => at !== dateAt && readWrittenAmount(cell));
};

const keyOf = (...parts: (string | number)[]) => derivedId("layout", ...parts);

function headedTable(header: Line, lines: readonly Line[]): Table {
  if (lines.length === 0) throw new StatementRefusal("no_transactions");
  const headings = header.cells.map(headingOf);
  const layout = HEADED_LAYOUTS.find((known) => known.headings.every((heading) => headings.includes(heading)));
  const named = namedColumns(headings, layout?.roles);
  const description =
    named.description ?? (named.fallback ? [] : guessColumns(lines.slice(0, LINES_SAMPLED)).description);
  // In a bookkeeper's export, "Account" is the ledger account of each row.
  const isLedger = new Set(lines.map((line) => cellsAt(line, named.account).join())).size > MOST_ACCOUNTS;
  const columns = { ...named, description, account: isLedger ? undefined : named.account };
  const layoutKey = keyOf(...header.cells.filter(Boolean).map(foldText));
  return { lines, header, columns, width: filledWidth(header), layout, layoutKey, isGuessed: false };
}

/** With no heading to say that they are dates, counts of days could as well be cheque numbers, so they are not read. */
function refusalOfUndated(sample: readonly Line[]): StatementRefusal {
  const isCounted = ({ cells }: Line) =>
    cells.some((cell) => SERIAL_DATE.test(cell)) && cells.filter((cell) => readWrittenAmount(cell)).length > 1;
  return holdsForMost(sample, isCounted)
    ? new StatementRefusal("dates_as_numbers", sample.find(isCounted)?.number)
    : new StatementRefusal("not_a_statement");
}

function bareTable(allLines: readonly Line[]): Table {
  const opening = allLines.slice(0, LINES_SAMPLED);
  const dated = opening.filter(isDatedAmount);
  if (dated.length === 0) throw refusalOfUndated(opening);
  const margin = Math.min(...dated.map(({ cells }) => cells.findIndex(Boolean)));
  const shifted = (line: Line) => (margin ? { ...line, cells: line.cells.slice(margin) } : line);
  const [lines, sample] = [allLines.map(shifted), dated.map(shifted)];

  const above = lines[lines.findIndex(({ number }) => number === dated[0]?.number) - 1];
  const isHeadings = above && above.cells.filter(Boolean).length >= 3 && !above.cells.some((cell) => /\d\d/.test(cell));
  // Under headings that no bank writes, the shape of a bank's download proves nothing.
  const layout = isHeadings ? undefined : bareLayoutOf(sample);
  const columns = layout?.columns ?? guessColumns(sample);
  const widest = Math.max(...sample.map(filledWidth));
  const usual = sample.find((line) => holdsForMost(sample, ({ cells }) => cells.length === line.cells.length));
  const lastUsed = Math.max(...Object.values(columns).flat());
  const width = layout?.width[1] ?? Math.max(usual?.cells.length ?? widest, lastUsed + 1);
  const header = isHeadings ? above : undefined;
  const layoutKey = keyOf(
    layout?.institution ?? "",
    layout?.type ?? "",
    width,
    ...(columns.date ?? []),
    ...(header?.cells ?? []),
  );
  return {
    lines: header ? lines.slice(lines.indexOf(header) + 1) : lines,
    header,
    columns,
    width,
    layout,
    layoutKey,
    isGuessed: !layout,
  };
}

/** Finds the rows under any title, and what each column is for. */
export function findTable(text: string): Table {
  const lines = splitLines(text);
  const headerAt = lines.slice(0, LINES_SAMPLED).findIndex(({ cells }) => isHeader(cells));
  const header = lines[headerAt];
  if (!header) return bareTable(lines);
  // Sorting a sheet can move its header down among the rows, so those above it are kept.
  const { date } = namedColumns(header.cells.map(headingOf));
  const isRow = (line: Line) => isDatedAmount(line) && isWrittenDate(firstFilled(line, date));
  return headedTable(
    header,
    lines
      .slice(0, headerAt)
      .filter(isRow)
      .concat(lines.slice(headerAt + 1)),
  );
}
