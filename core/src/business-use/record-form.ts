import { z } from "zod";
import type { Books } from "../books/books";
import { type Change, edit } from "../books/change";
import { type Day, holdsDay, plusDays } from "../calendar/day";
import { taxYearRange } from "../calendar/fiscal-year";
import { blankOr, typedCents } from "../money/typed-fields";
import type { DecimalMark } from "../money/typed-number";
import { BUSINESS_ID } from "../records/business";
import { calendarDay, centsOrZero, positiveCents, shortText } from "../records/fields";
import type { Trip } from "../records/trip";
import { quantity, type UseRecord, useRecordSchema } from "../records/use-record";
import { AUTOMATIC_STAMP } from "../sync/version";
import { kmBetween, kmOf } from "./distance";
import { logbookOf } from "./logbook";
import { asksCarriedIn, type RecordAnswers } from "./record-answers";
import { datesInUse, NO_KILOMETRES, type RecordDraft, type RecordPlace, recordWithId } from "./records";
import { type AnswerReader, answerReader, typedMeasure } from "./typed-answers";

const RULES = useRecordSchema.shape;

const fieldsFor = (decimalMark: DecimalMark) => ({
  total: typedMeasure(decimalMark, RULES.totalQty),
  quantity: typedMeasure(decimalMark, quantity),
  hours: typedMeasure(decimalMark, RULES.hoursPerWeek.unwrap().unwrap()),
  carriedIn: blankOr(typedCents(decimalMark).pipe(centsOrZero)),
  listPrice: blankOr(typedCents(decimalMark).pipe(positiveCents)),
});

// Built once, since the form is read at every keystroke.
const TYPED = { ".": fieldsFor("."), ",": fieldsFor(",") };
const NAME = blankOr(shortText);
const DAY = blankOr(calendarDay);
const YEAR = blankOr(z.string().transform(Number).pipe(RULES.acquiredYear.unwrap().unwrap()));

interface RecordOutcome {
  readonly record: RecordDraft;
  /** The record that this one replaces, with its new last day, and its trips after that day, which move to this one. */
  readonly replaced: { readonly record: UseRecord; readonly movedTrips: readonly Trip[] } | null;
  readonly changes: readonly Change[];
}

interface Form extends AnswerReader<RecordAnswers> {
  books: Books;
  place: RecordPlace;
  answers: RecordAnswers;
  typed: (typeof TYPED)[DecimalMark];
}

const isBlank = (text: string) => text.trim() === "";

function readDates({ books, place, read, refuse }: Form) {
  const year = taxYearRange(place.taxYear, books.business.fiscalYearStart);
  const dates = { startDate: read("startDate", DAY), endDate: read("endDate", DAY) };
  for (const field of ["startDate", "endDate"] as const) {
    const day = dates[field];
    if (day && !holdsDay(year, day)) refuse(field, "is_outside_the_tax_year");
  }
  return dates;
}

function readReplaced({ books, answers, refuse }: Form, startDate: Day | null | undefined): RecordOutcome["replaced"] {
  const earlier = recordWithId(books, answers.replacesId);
  if (!earlier) return null;
  const inUse = datesInUse(earlier, books.business.fiscalYearStart);
  if (!startDate) refuse("startDate", "is_not_a_date");
  else if (startDate <= inUse.start) refuse("startDate", "is_not_after_the_earlier_start");
  if (!startDate || startDate > inUse.end) return null;
  return {
    record: { ...earlier, endDate: plusDays(startDate, -1) },
    movedTrips: logbookOf(books.trips, earlier.id).trips.filter(({ date }) => date >= startDate),
  };
}

function readHome({ books, place, answers, typed, read }: Form): Partial<RecordDraft> {
  return {
    totalQty: read("totalQty", typed.total),
    businessQty: read("businessQty", typed.quantity),
    areaUnit: answers.areaUnit,
    hoursPerWeek: answers.isShared ? read("hoursPerWeek", typed.hours) : null,
    qualifies: answers.qualifies,
    ...(asksCarriedIn(books, place.id, place.taxYear) && { carriedInCents: read("carriedInCents", typed.carriedIn) }),
  };
}

/** The total is null while it is not known yet, and undefined when it is refused. */
function readTotalKm({ answers, typed, read, refuse }: Form) {
  if (!answers.usesOdometer) {
    const totalQty = answers.usesLogbook && isBlank(answers.totalQty) ? null : read("totalQty", typed.total);
    return { totalQty, openingOdometer: null, closingOdometer: null };
  }
  const isUnread = answers.usesLogbook && isBlank(answers.openingOdometer) && isBlank(answers.closingOdometer);
  const mayWait = answers.usesLogbook || isBlank(answers.businessQty);
  const openingOdometer = isUnread ? null : read("openingOdometer", typed.quantity);
  const closingOdometer = mayWait && isBlank(answers.closingOdometer) ? null : read("closingOdometer", typed.quantity);
  if (closingOdometer === null) return { totalQty: null, openingOdometer, closingOdometer };
  if (typeof openingOdometer !== "number" || closingOdometer === undefined) return { totalQty: undefined };
  const totalQty = kmBetween(openingOdometer, closingOdometer);
  if (totalQty <= 0) refuse("closingOdometer", totalQty < 0 ? "odometer_runs_backwards" : "odometer_has_not_moved");
  return { totalQty, openingOdometer, closingOdometer };
}

function readVehicle(form: Form, saved: UseRecord | undefined, loggedKm: number, today: Day): Partial<RecordDraft> {
  const { place, answers, typed, read, refuse } = form;
  const { usesLogbook, passenger } = answers;
  const { totalQty, ...readings } = readTotalKm(form);
  const acquiredYear = read("acquiredYear", YEAR);
  if (acquiredYear && acquiredYear > place.taxYear) refuse("acquiredYear", "is_after_the_tax_year");
  const details = { ...readings, passenger, acquiredYear, listPriceCents: read("listPriceCents", typed.listPrice) };
  if (totalQty === null)
    return { ...details, ...NO_KILOMETRES, awaiting: usesLogbook ? "total" : "both", totalAsOf: null };

  const totalAsOf = saved && !saved.awaiting && saved.totalQty === totalQty ? saved.totalAsOf : today;
  const known = { ...details, totalQty, usesLogbook, awaiting: null, totalAsOf };
  if (!usesLogbook) return { ...known, businessQty: read("businessQty", typed.quantity) };

  if (totalQty && totalQty < loggedKm) {
    refuse(answers.usesOdometer ? "closingOdometer" : "totalQty", "is_less_than_the_logbook");
  }
  // A typed figure is kept for the day that the logbook is switched off again.
  const typedKm = typed.quantity.safeParse(answers.businessQty).data ?? 0;
  return { ...known, businessQty: typedKm <= (totalQty ?? 0) ? typedKm : 0 };
}

function changesFor(record: RecordDraft, replaced: RecordOutcome["replaced"]): Change[] {
  const moves = replaced?.movedTrips.map((trip) => edit("trip", { ...trip, useRecordId: record.id })) ?? [];
  return [edit("useRecord", record), ...(replaced ? [edit("useRecord", replaced.record)] : []), ...moves];
}

function readRecord(form: Form, today: Day): RecordOutcome {
  const { books, place, read, refuse, hasRefused } = form;
  const saved = recordWithId(books, place.id);
  const dates = readDates(form);
  const replaced = readReplaced(form, dates.startDate);
  const logbook = logbookOf(books.trips, place.id);
  const moved = replaced?.movedTrips ?? [];
  for (const trip of [logbook.trips[0], logbook.trips.at(-1), moved[0]]) {
    if (trip && dates.startDate && trip.date < dates.startDate) refuse("startDate", "leaves_out_logged_trips");
    if (trip && dates.endDate && trip.date > dates.endDate) refuse("endDate", "leaves_out_logged_trips");
  }
  const own = place.kind === "home" ? readHome(form) : readVehicle(form, saved, kmOf([logbook, ...moved]), today);
  const typedIn = { businessId: BUSINESS_ID, ...saved, ...place, name: read("name", NAME), ...dates, ...own };
  if (hasRefused()) return z.NEVER;

  const { data, error } = useRecordSchema.safeParse({ ...typedIn, updatedAt: AUTOMATIC_STAMP });
  for (const { path, message } of error?.issues ?? []) refuse(path[0] as keyof RecordAnswers, message);
  if (!data) return z.NEVER;
  const { updatedAt, ...checked } = data;
  const record = { ...typedIn, ...checked };
  return { record, replaced, changes: changesFor(record, replaced) };
}

/** Turns a home's or a vehicle's form into the changes that save it. */
export function recordForm(books: Books, place: RecordPlace, today: Day, decimalMark: DecimalMark) {
  return z
    .custom<RecordAnswers>()
    .transform((answers, context) =>
      readRecord({ books, place, answers, typed: TYPED[decimalMark], ...answerReader(answers, context) }, today),
    );
}
