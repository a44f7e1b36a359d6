import type { Day } from "../../calendar/day";
import { foldText } from "../../text/fold";
import { describeAccount, type Entry, isForeignCurrency, unreadable } from "../accept-row";
import { joinTexts } from "../../banks/bank-text";
import { type SkippedRow, type StatementAccount, StatementRefusal } from "../statement";
import { cellsAt, type Columns, filledWidth, firstFilled, type Line } from "./columns";
import type { Table } from "./find-table";
import { headingOf, isHeader } from "./headings";
import { moneyReader } from "./read-money";

const PENDING = /pending|en attente|en cours|^authori[sz]ed|^autorise|processing|^hold/;
const DECLINED = /declined|refuse|cancel|annule|failed|echou|^void/;
const BALANCE =
  /^(?:(?:opening|closing|previous|starting|ending) balance|balance forward|solde (?:d'ouverture|de cl[oô]ture|pr[eé]c[eé]dent|report[eé]))$/i;
const TOTAL = /^(?:(?:grand |sub-?|sous-)?tota(?:ls?|ux)|sum|somme|(?:\w+ )?balance|solde)\b/i;
const REMARK = /^#|^following data|^les donn/i;

/** A title, a total or a repeated header. Any other line without a date is reported. */
function isFurniture(line: Line, { header }: Table, isAmongRows: boolean, hasAmount: boolean): boolean {
  const filled = line.cells.filter(Boolean);
  const [first = ""] = filled;
  if (isHeader(line.cells)) {
    const isSame = line.cells.every((cell, at) => headingOf(cell) === headingOf(header?.cells[at] ?? ""));
    if (!isSame) throw new StatementRefusal("two_layouts", line.number);
    return true;
  }
  if (/^\d/.test(first)) return false;
  const total = filled.slice(0, 2).find((cell) => TOTAL.test(cell));
  // Among the rows, more words than "Total" may be a merchant's name.
  if (REMARK.test(first) || (total && !(isAmongRows && total.includes(" ")))) return true;
  return !isAmongRows && !hasAmount;
}

export function readEntries(table: Table, columns: Columns, dayOf: (value: string) => Day | undefined) {
  const { lines, layout, width } = table;
  const readMoney = moneyReader(lines, columns, layout !== undefined);
  const accounts = new Map<string, StatementAccount>();

  function accountOf(line: Line): StatementAccount {
    const identity = cellsAt(line, columns.account).join(" ").trim();
    const account =
      accounts.get(identity) ?? describeAccount(identity, layout?.type ?? "chequing", firstFilled(line, columns.card));
    accounts.set(identity, account);
    return account;
  }

  function readDated(line: Line, date: Day): Entry | SkippedRow {
    const { number } = line;
    if (filledWidth(line) > width) return unreadable(number, "extra_columns");
    const status = foldText(firstFilled(line, columns.status));
    if (PENDING.test(status)) return { line: number, reason: "pending" };
    if (DECLINED.test(status)) return { line: number, reason: "declined" };
    if (isForeignCurrency(firstFilled(line, columns.currency))) return { line: number, reason: "foreign-currency" };
    const written = joinTexts(cellsAt(line, columns.description));
    const description =
      (layout?.noise ? written.replace(layout.noise, "") : written) || firstFilled(line, columns.fallback);
    if (BALANCE.test(description)) return { line: number, reason: "balance" };
    const amount = readMoney(line);
    if ("reason" in amount) return amount;
    return { line: number, account: accountOf(line), date, description, amount, kind: firstFilled(line, columns.side) };
  }

  const days = lines.map((line) => dayOf(firstFilled(line, columns.date)));
  const firstDated = days.findIndex(Boolean);
  const lastDated = days.reduce((last, day, index) => (day ? index : last), -1);
  return lines.flatMap((line, index): (Entry | SkippedRow)[] => {
    const date = days[index];
    if (date) return [readDated(line, date)];
    const isAmongRows = firstDated < index && index < lastDated;
    const money = readMoney(line);
    if (isFurniture(line, table, isAmongRows, "cents" in money && money.cents !== 0)) return [];
    if (PENDING.test(foldText(firstFilled(line, [...(columns.status ?? []), ...(columns.date ?? [])])))) {
      return [{ line: line.number, reason: "pending" }];
    }
    return [unreadable(line.number, "bad_date", firstFilled(line, columns.date))];
  });
}
