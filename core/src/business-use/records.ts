import type { Books } from "../books/books";
import { type Change, edit, remove } from "../books/change";
import type { Day, DayRange } from "../calendar/day";
import { type FiscalStart, taxYearOf, taxYearRange } from "../calendar/fiscal-year";
import { derivedId } from "../records/derived-id";
import type { Draft } from "../records/record-types";
import type { UseKind, UseRecord } from "../records/use-record";
import { logbookOf } from "./logbook";

/** The Canada Revenue Agency asks for six years of records. */
const YEARS_KEPT = 6;

export type RecordDraft = Draft<"useRecord">;

/** A record, saved or not yet. */
export type RecordPlace = Pick<UseRecord, "id" | "kind" | "taxYear">;

/** The quantities of a vehicle whose kilometres are not known yet. */
export const NO_KILOMETRES = { totalQty: 1, businessQty: 0, usesLogbook: false } as const;

export const recordWithId = ({ useRecords }: Books, id: string | null): UseRecord | undefined =>
  useRecords.find((record) => record.id === id);

/** In the order in which they came into use, the same on every device. */
export function recordsInYear(books: Books, kind: UseKind, taxYear: number): UseRecord[] {
  const order = ({ startDate, createdAt, id }: UseRecord) => `${startDate ?? "0"} ${createdAt ?? ""} ${id}`;
  return books.useRecords
    .filter((record) => record.kind === kind && record.taxYear === taxYear)
    .sort((a, b) => (order(a) < order(b) ? -1 : 1));
}

/**
 * Ids for the records that a year starts with. They are derived, so that two devices that start the same year make the
 * same records. A deleted record's id is passed over, since transactions may still name it.
 */
export function startingIds(kind: UseKind, taxYear: number, count: number, isTaken: (id: string) => boolean): string[] {
  const ids: string[] = [];
  for (let position = 0; ids.length < count; position++) {
    const id = derivedId("use", kind, taxYear, position);
    if (!isTaken(id)) ids.push(id);
  }
  return ids;
}

export function datesInUse(record: Pick<UseRecord, "taxYear" | "startDate" | "endDate">, start: FiscalStart): DayRange {
  const year = taxYearRange(record.taxYear, start);
  return { start: record.startDate ?? year.start, end: record.endDate ?? year.end };
}

export const keepsLogbook = (record: RecordDraft): boolean =>
  Boolean(record.usesLogbook) || record.awaiting === "total";

/** A vehicle has been driven since its total was entered, so its share rests on part of the year. */
export function isTotalOutOfDate(books: Books, record: UseRecord, today: Day): boolean {
  const { totalAsOf } = record;
  const { end } = datesInUse(record, books.business.fiscalYearStart);
  if (!totalAsOf || totalAsOf >= end) return false;
  const lastTrip = record.usesLogbook ? logbookOf(books.trips, record.id).trips[0] : undefined;
  return today > end || (lastTrip !== undefined && lastTrip.date > totalAsOf);
}

export const confirmTotal = (record: UseRecord, today: Day): Change[] => [
  edit("useRecord", { ...record, totalAsOf: today }),
];

/** A vehicle takes its trips with it. */
export function removeRecord(books: Books, id: string): Change[] {
  return [remove("useRecord", id), ...logbookOf(books.trips, id).trips.map((trip) => remove("trip", trip.id))];
}

/** The years to switch between, newest first: the last seven, and any other that holds a transaction or a record. */
export function yearsOnOffer(books: Books, today: Day): number[] {
  const { fiscalYearStart } = books.business;
  const thisYear = taxYearOf(today, fiscalYearStart);
  const years = new Set(Array.from({ length: YEARS_KEPT + 1 }, (_, back) => thisYear - back));
  for (const { taxYear } of books.useRecords) years.add(taxYear);
  for (const rows of books.transactionsByMonth.values()) {
    for (const edge of [rows[0], rows[rows.length - 1]]) if (edge) years.add(taxYearOf(edge.date, fiscalYearStart));
  }
  return [...years].sort((a, b) => b - a);
}
