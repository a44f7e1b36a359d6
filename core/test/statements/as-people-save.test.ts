import Papa from "papaparse";
import { brief, fixture, read, SAMPLES } from "./support";

const TABLES = SAMPLES.filter((name) => name.endsWith(".csv"));

function cellsOf(name) {
  const bytes = fixture(name);
  const text = bytes.toString().includes("\ufffd") ? bytes.toString("latin1") : bytes.toString();
  return Papa.parse<string[]>(text.replaceAll("\r", ""), { delimiter: name.startsWith("national") ? ";" : "," }).data;
}

const write = (rows, options = {}) => Papa.unparse(rows, { newline: "\n", ...options });
const eachCell = (rows, change) => rows.map((cells) => cells.map(change));
const isAmount = (cell) => /^ ?-?\$?[\d,]+\.\d\d?$/.test(cell);
const widest = (rows) => Math.max(...rows.map((cells) => cells.length));
const ragged = (cells) => cells.slice(0, cells.findLastIndex(Boolean) + 1);

const WAYS = {
  "tabs in UTF-16": (rows) => Buffer.from(`\ufeff${write(rows, { delimiter: "\t" })}`, "utf16le"),
  "semicolons and decimal commas": (rows) =>
    write(
      eachCell(rows, (cell) => (isAmount(cell) ? cell.replace(",", "\u00a0").replace(".", ",") : cell)),
      { delimiter: ";" },
    ),
  "CRLF, a byte order mark and quotes everywhere": (rows) => `\ufeff${write(rows, { newline: "\r\n", quotes: true })}`,
  "old Mac line ends": (rows) => write(rows, { newline: "\r" }),
  "a space after each comma": (rows) => write(rows, { delimiter: ", ", quotes: true }),
  "a title and blank rows": (rows) =>
    write([["My account, 2026"], [""], ...rows.flatMap((cells) => [cells, ["", ""]])]),
  "a separator hint": (rows) => `sep=;\n${write(rows, { delimiter: ";" })}`,
  "a total at the foot": (rows) => write([...rows, ["Total", ...Array(widest(rows) - 2).fill(""), "99.00"]]),
  "an empty first column": (rows) => write(rows.map((cells) => ["", ...cells])),
  "a trailing comma": (rows) => write(rows.map((cells) => [...cells, ""])),
  "no empty cells at the end": (rows) => write(rows.map(ragged)),
  "negatives in brackets": (rows) =>
    write(eachCell(rows, (cell) => (isAmount(cell) ? cell.replace(/-(.*)/, "($1)") : cell))),
  capitals: (rows) => write(rows).toUpperCase(),
  "ISO dates": (rows) =>
    write(
      eachCell(rows, (cell) =>
        cell.replace(/^(\d\d?)\/(\d\d?)\/(\d{4})$/, (_, m, d, y) => `${y}-${m.padStart(2, "0")}-${d.padStart(2, "0")}`),
      ),
    ),
};

describe.each(Object.keys(WAYS))("saved with %s", (way) => {
  test.each(TABLES)("%s reads the same", (name) => {
    const [clean, saved] = [read(fixture(name)), read(WAYS[way](cellsOf(name)))];
    const outcome = (statement) => ({
      rows: brief(statement).map((row) => row.toUpperCase()),
      skipped: statement.skipped.map(({ reason }) => reason),
      question: statement.question,
    });
    expect(outcome(saved)).toEqual(outcome(clean));
  });
});

test("a file whose lines were each saved as one cell reads the same", () => {
  const lines = fixture("cibc-visa.csv").toString().trim().split("\n");
  const wrapped = write(lines.map((line) => [line]));
  expect(brief(read(wrapped))).toEqual(brief(read(fixture("cibc-visa.csv"))));
});
