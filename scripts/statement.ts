// Prints one line of JSON for each bank file, as the app's own reader sees it with no choices made.
import { readFileSync, statSync } from "node:fs";
import { localDay } from "@tracker/core/calendar/day";
import { openStatement } from "@tracker/core/statements/read-statement";
import {
  type FileProblem,
  MAX_STATEMENT_BYTES,
  type RowProblem,
  type SkippedRow,
  type Statement,
  StatementRefusal,
  type UnreadableRow,
} from "@tracker/core/statements/statement";

const DOWNLOAD = "Download the transactions from the bank as CSV, OFX, QFX or QBO.";

const FILE_PROBLEMS: Record<FileProblem, string> = {
  over_20_mb: "The file is over 20 MB. Download a shorter range of dates.",
  empty: `The file is empty. ${DOWNLOAD}`,
  pdf: `This is a PDF. ${DOWNLOAD}`,
  workbook: "This is a workbook or an archive. Save the sheet as CSV.",
  picture: `This is a picture. ${DOWNLOAD}`,
  not_a_statement: `No rows with a date and an amount were found. ${DOWNLOAD}`,
  no_transactions: "The file holds no transactions. Download another range of dates.",
  cut_short: "The file ends before its closing </OFX> tag. Download it again.",
  unclosed_quote: "A quotation mark is never closed. Remove it, or download the file again.",
  two_layouts: "A second header names other columns. Import each table as its own file.",
  dates_rewritten: "A spreadsheet rewrote some dates and may have swapped day and month. Use the bank's own file.",
  dates_as_numbers:
    "A spreadsheet seems to have saved the dates as numbers, such as 46023. Format that column as dates, or use the bank's own file.",
};

const ROW_PROBLEMS: Record<RowProblem, string> = {
  bad_date: "the date cannot be read",
  too_old: "the date is before 1990",
  bad_amount: "the amount cannot be read",
  no_amount: "the amount is missing",
  two_amounts: "it has two amounts",
  too_large: "the amount is over 10,000,000.00",
  extra_columns: "it has more columns than the table, so a value with a separator in it needs quotes",
  no_direction: "it does not say whether the money went in or out",
  bad_row: "the transaction cannot be read",
};

function spellRow({ line, problem, value }: UnreadableRow): string {
  return `Line ${line}: ${ROW_PROBLEMS[problem]}${value && ` ("${value}")`}.`;
}

function spellQuestion({ question, doubtfulDate, rows: [row] }: Statement): string {
  return question === "dateOrder"
    ? `Line ${doubtfulDate?.line}: the date "${doubtfulDate?.value}" is ambiguous, since day and month could be either way round. Choose the order in the app, or write dates as YYYY-MM-DD.`
    : `Line ${row?.line}: the signs do not show whether "${row?.description}" is money in or out. Choose in the app, or head the columns Debit and Credit.`;
}

function spellError(error: unknown): string {
  if (!(error instanceof StatementRefusal)) return error instanceof Error ? error.message : String(error);
  return `${error.line ? `Line ${error.line}: ` : ""}${FILE_PROBLEMS[error.problem]}`;
}

const spellSkip = (skip: SkippedRow) =>
  skip.reason === "unreadable"
    ? { reason: skip.reason, line: skip.line, message: spellRow(skip) }
    : { reason: skip.reason };

function readFile(path: string) {
  try {
    if (statSync(path).size > MAX_STATEMENT_BYTES) throw new StatementRefusal("over_20_mb");
    const statement = openStatement(readFileSync(path))(localDay(new Date()));
    const { rows, skipped, question } = statement;
    if (question) return { error: spellQuestion(statement) };
    const unreadable = skipped.find((skip) => skip.reason === "unreadable");
    if (rows.length === 0 && unreadable) return { error: `No row could be read. ${spellRow(unreadable)}` };
    return {
      rows: rows.map(({ date, description, amountCents, direction }) => ({
        date,
        description,
        amountCents,
        direction,
      })),
      skipped: skipped.map(spellSkip),
    };
  } catch (error) {
    return { error: spellError(error) };
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error("Usage: npm run -s statement -- FILE...");
  process.exitCode = 2;
}
for (const path of paths) {
  const result = readFile(path);
  console.log(JSON.stringify(result));
  if ("error" in result) process.exitCode = 1;
}
