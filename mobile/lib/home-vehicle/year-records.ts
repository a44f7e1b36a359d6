import type { Books } from "@tracker/core/books/books";
import { datesInUse, type RecordPlace, recordsInYear, startingIds } from "@tracker/core/business-use/records";
import { type Day, holdsDay } from "@tracker/core/calendar/day";
import type { UseKind, UseRecord } from "@tracker/core/records/use-record";
import { versionOf } from "@/lib/store/books";
import type { Drafts } from "./use-drafts";

/** What the screen is turned to. Without an id, it shows the record that is in use today, or else the last. */
export interface Turn {
  readonly kind: UseKind;
  readonly taxYear: number;
  readonly id?: string;
}

export interface YearRecord extends RecordPlace {
  readonly saved?: UseRecord;
}

export function startingPlaces({ kind, taxYear }: Turn, count: number): RecordPlace[] {
  const isTaken = (id: string) => versionOf("useRecord", id) !== undefined;
  return startingIds(kind, taxYear, count, isTaken).map((id) => ({ id, kind, taxYear }));
}

/** A year's saved records and those still being typed. A year with neither has one blank form. */
export function yearRecords(books: Books, drafts: Drafts, turn: Turn, today: Day) {
  const { kind, taxYear } = turn;
  const saved = recordsInYear(books, kind, taxYear).map((record) => ({ id: record.id, kind, taxYear, saved: record }));
  const unsaved = drafts.all
    .map(({ place }) => place)
    .filter((place) => place.kind === kind && place.taxYear === taxYear && !saved.some(({ id }) => id === place.id));
  const records: YearRecord[] = saved.length || unsaved.length ? [...saved, ...unsaved] : startingPlaces(turn, 1);
  const inUse = saved.find((record) => holdsDay(datesInUse(record.saved, books.business.fiscalYearStart), today));
  const shown: YearRecord | undefined = records.find(({ id }) => id === turn.id) ?? inUse ?? saved.at(-1) ?? records[0];
  return { records, shown };
}
