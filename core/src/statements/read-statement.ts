import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import chardet from "chardet";
import type { Day } from "../calendar/day";
import { acceptEntries } from "./accept-row";
import type { ImportChoices } from "./choices";
import { isOfx, readOfxEntries } from "./read-ofx";
import { type FileProblem, MAX_STATEMENT_BYTES, type Statement, StatementRefusal } from "./statement";
import { findTable } from "./table/find-table";
import { readTable } from "./table/read-table";

/** Reads an opened file. The preview calls it again with each choice, without decoding or splitting again. */
export type StatementReader = (today: Day, choices?: ImportChoices) => Statement;

const OTHER_FILES: readonly [RegExp, FileProblem][] = [
  [/^\s*%PDF-/, "pdf"],
  [/^PK\x03\x04|^\xd0\xcf\x11\xe0|<Workbook|<table/i, "workbook"],
  [/^\x89PNG|^\xff\xd8\xff|^GIF8|^.{4}ftyp/, "picture"],
];

function textOf(bytes: Uint8Array): string {
  try {
    return legacyHookDecode(bytes, chardet.detect(bytes) ?? undefined);
  } catch {
    throw new StatementRefusal("not_a_statement");
  }
}

/** Throws a `StatementRefusal` that names the cause when the file is no statement. */
export function openStatement(bytes: Uint8Array): StatementReader {
  if (bytes.length > MAX_STATEMENT_BYTES) throw new StatementRefusal("over_20_mb");
  const opening = String.fromCharCode(...bytes.subarray(0, 512));
  const other = OTHER_FILES.find(([signature]) => signature.test(opening));
  if (other) throw new StatementRefusal(other[1]);

  const text = textOf(bytes).replace(/\r\n?/g, "\n");
  if (text.trim() === "") throw new StatementRefusal("empty");
  if (!isOfx(text)) {
    const table = findTable(text);
    return (today, choices = {}) => readTable(table, choices, today);
  }
  const entries = readOfxEntries(text);
  if (entries.length === 0) throw new StatementRefusal("no_transactions");
  return (today, { outIsPositive = false } = {}) => ({
    format: "ofx",
    layoutKey: "ofx",
    institution: "",
    outIsPositive,
    ...acceptEntries(entries, outIsPositive, today),
  });
}
