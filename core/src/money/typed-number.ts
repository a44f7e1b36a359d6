import BigNumber from "bignumber.js";

export type DecimalMark = "." | ",";

export type Reading = { ok: true; value: number } | { ok: false; problem: string };

const LONGEST_NUMBER = 40;
const CURRENCY = /^(?:cad? ?|c)?\$ ?|^cad ?| ?\$(?: ?cad?)?$| ?cad$/i;
const UNIT =
  / ?(?:%|kms?|kilom[eè]t(?:re|er)s?|m2|ft2|pi2|pi\.? ?ca\.?|sq\.? ?(?:ft|m)\.?|square (?:feet|met(?:re|er)s)|(?:pieds|m[eè]tres) carr[eé]s|h|hrs?|hours?|heures?)$/i;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const LONE_COMMA_GROUP = /^[1-9]\d{0,2},\d{3}$/;

function splitDigits(text: string, decimalMark: DecimalMark): { whole: string; decimals: string } | null {
  // "1,234" is the one spelling that English and French read differently.
  const plain = decimalMark === "." && LONE_COMMA_GROUP.test(text) ? null : PLAIN.exec(text);
  if (plain) return /\d/.test(text) ? { whole: plain[1] ?? "", decimals: plain[2] ?? "" } : null;
  const grouped = GROUPED.exec(text);
  return grouped && { whole: (grouped[1] ?? "").replace(/\D/g, ""), decimals: grouped[3] ?? "" };
}

function readUnsigned(text: string, unit: RegExp, decimalMark: DecimalMark) {
  const tidy = text.normalize("NFKC").replace(/\s+/g, " ").trim();
  if (tidy === "") return "is_required";
  if (tidy.length > LONGEST_NUMBER) return "is_not_a_number";
  const bare = tidy.replace(unit, "");
  if (/^[-−–(]/.test(bare)) return "must_not_be_negative";
  return splitDigits(bare.replace(/^\+/, ""), decimalMark) ?? "is_not_a_number";
}

/** Reads dollars as people type them in either language: `1,234.56`, `1 234,56 $`, `$12.5`, `12,50`. */
export function readCents(text: string, decimalMark: DecimalMark = "."): Reading {
  const digits = readUnsigned(text, CURRENCY, decimalMark);
  if (typeof digits === "string") return { ok: false, problem: digits };
  if (digits.decimals.length > 2) return { ok: false, problem: "has_more_than_two_decimals" };
  return { ok: true, value: Number(digits.whole + digits.decimals.padEnd(2, "0")) };
}

/** Reads a distance, an area, hours or a percentage, with or without its unit. */
export function readQuantity(text: string, decimalMark: DecimalMark = "."): Reading {
  const digits = readUnsigned(text, UNIT, decimalMark);
  if (typeof digits === "string") return { ok: false, problem: digits };
  return { ok: true, value: new BigNumber(`0${digits.whole}.${digits.decimals}0`).toNumber() };
}

/** `-12.50`: no currency sign and no grouping, for a spreadsheet or a field. */
export function plainDecimal(cents: number, decimalMark: DecimalMark = "."): string {
  const digits = String(Math.abs(cents)).padStart(3, "0");
  return `${cents < 0 ? "-" : ""}${digits.slice(0, -2)}${decimalMark}${digits.slice(-2)}`;
}
