import type { Day } from "../../calendar/day";
import { acceptEntries, type Entry, isSkipped } from "../accept-row";
import { ASSIGNABLE_COLUMNS, type ImportChoices } from "../choices";
import type { Statement, TableShape } from "../statement";
import { readDateCell } from "../written-date";
import { type Columns, firstFilled, type Line } from "./columns";
import { type DateSpelling, findDateOrder } from "./date-order";
import type { Table } from "./find-table";
import { readEntries } from "./read-entries";
import { findSigns } from "./signs";

const LINES_SEARCHED_FOR_EXAMPLES = 50;

function withChoices(found: Columns, chosen: ImportChoices["columns"] = {}): Columns {
  const columns = { ...found };
  for (const role of ASSIGNABLE_COLUMNS) {
    const position = chosen[role];
    if (position !== undefined) columns[role] = position === null ? undefined : [position];
  }
  return columns;
}

function spellingsOf(lines: readonly Line[], columns: Columns): Map<string, DateSpelling> {
  const spellings = new Map<string, DateSpelling>();
  for (const line of lines) {
    const value = firstFilled(line, columns.date);
    if (spellings.has(value)) continue;
    const description = firstFilled(line, columns.description) || firstFilled(line, columns.fallback);
    spellings.set(value, { line: line.number, value, description, readings: readDateCell(value) });
  }
  return spellings;
}

function shapeOf({ lines, header, width }: Table, columns: Columns): TableShape {
  const full = lines.slice(0, LINES_SEARCHED_FOR_EXAMPLES).filter(({ cells }) => cells.filter(Boolean).length > 1);
  return {
    columns: Array.from({ length: width }, (_, at) => ({
      name: header?.cells[at] ?? "",
      example: full.find(({ cells }) => cells[at])?.cells[at] ?? "",
    })),
    assigned: Object.fromEntries(ASSIGNABLE_COLUMNS.map((role) => [role, columns[role]?.[0] ?? null])),
  };
}

export function readTable(table: Table, choices: ImportChoices, today: Day): Statement {
  const { lines, layout } = table;
  const columns = withChoices(table.columns, choices.columns);
  const spellings = spellingsOf(lines, columns);
  const isMonthFirst = Boolean(layout?.monthFirst) && columns.date === table.columns.date;
  const dates = findDateOrder([...spellings.values()], isMonthFirst, choices.dateOrder, today);
  const entries = readEntries(table, columns, (value) => spellings.get(value)?.readings[dates.order]);

  const isPairNamed = !columns.amount && (!table.isGuessed || choices.columns?.out !== undefined);
  const signs = isPairNamed
    ? { outIsPositive: false, isSure: true }
    : findSigns(
        entries.filter((entry): entry is Entry => !isSkipped(entry)),
        layout,
      );
  const outIsPositive = choices.outIsPositive ?? signs.outIsPositive;
  const { rows, skipped } = acceptEntries(entries, outIsPositive, today);
  const areSignsOpen = rows.length > 0 && !signs.isSure && choices.outIsPositive === undefined;

  return {
    format: "csv",
    layoutKey: table.layoutKey,
    institution: layout?.institution ?? "",
    rows,
    skipped,
    outIsPositive,
    doubtfulDate: dates.doubtful,
    question: dates.isSure ? (areSignsOpen ? "signs" : undefined) : "dateOrder",
    table: shapeOf(table, columns),
  };
}
