import { z } from "zod";
import type { Books } from "../books/books";
import { autoCreate, type Change, edit, restore } from "../books/change";
import { type Day, type DayRange, holdsDay } from "../calendar/day";
import { taxYearRange } from "../calendar/fiscal-year";
import type { DecimalMark } from "../money/typed-number";
import { BUSINESS_ID } from "../records/business";
import type { Draft } from "../records/record-types";
import { type Trip, tripSchema } from "../records/trip";
import { quantity } from "../records/use-record";
import { kmBetween } from "./distance";
import { logbookOf, readingBefore } from "./logbook";
import { datesInUse, NO_KILOMETRES, type RecordPlace, recordWithId } from "./records";
import { type AnswerReader, answerReader, measureText, typedMeasure } from "./typed-answers";

const RULES = tripSchema.shape;

export interface TripAnswers {
  date: Day | "";
  onSeveralDays: boolean;
  days: Day[];
  destination: string;
  purpose: string;
  usesOdometer: boolean;
  /** One way, on a round trip. */
  km: string;
  roundTrip: boolean;
  startOdometer: string;
  endOdometer: string;
}

export type VehiclePlace = Omit<RecordPlace, "kind">;

export interface TripSetting {
  readonly books: Books;
  /** It need not be saved yet: the first trip of a year starts its record. */
  readonly vehicle: VehiclePlace;
  /** The trip that is being edited. */
  readonly saved?: Trip;
  readonly today: Day;
  readonly decimalMark: DecimalMark;
}

/** One trip for each chosen day, still without an id. */
export type TypedTrips = Omit<Draft<"trip">, "id">[];

const savedVehicle = ({ books, vehicle }: TripSetting) => recordWithId(books, vehicle.id);

/** The days on which the vehicle can have made a trip. */
export function daysForTrips(setting: TripSetting): DayRange {
  const { start, end } = datesInUse(savedVehicle(setting) ?? setting.vehicle, setting.books.business.fiscalYearStart);
  return { start, end: end < setting.today ? end : setting.today };
}

const hasReadings = (trip: Trip | undefined) =>
  typeof trip?.startOdometer === "number" && typeof trip.endOdometer === "number";

/** The form of a saved trip, or of a new one, which may start as `model` did. Odometer readings never repeat. */
export function tripAnswers(setting: TripSetting, model?: Trip): TripAnswers {
  const { books, vehicle, saved, today, decimalMark } = setting;
  const trip = saved ?? model;
  return {
    date: saved?.date ?? (holdsDay(daysForTrips(setting), today) ? today : ""),
    onSeveralDays: false,
    days: [],
    destination: trip?.destination ?? "",
    purpose: trip?.purpose ?? "",
    usesOdometer: !model && hasReadings(saved ?? logbookOf(books.trips, vehicle.id).trips[0]),
    km: measureText(trip && trip.km / (trip.roundTrip ? 2 : 1), decimalMark),
    roundTrip: trip?.roundTrip ?? false,
    startOdometer: measureText(saved?.startOdometer, decimalMark),
    endOdometer: measureText(saved?.endOdometer, decimalMark),
  };
}

type Form = AnswerReader<TripAnswers> & { setting: TripSetting; answers: TripAnswers };

function readDays({ setting, answers, read, refuse }: Form): Day[] {
  const field = answers.onSeveralDays ? "days" : "date";
  const days = answers.onSeveralDays
    ? read("days", z.array(RULES.date).min(1, "has_no_day_chosen"))
    : read(
        "date",
        RULES.date.transform((day) => [day]),
      );
  const year = taxYearRange(setting.vehicle.taxYear, setting.books.business.fiscalYearStart);
  const allowed = daysForTrips(setting);
  for (const day of days ?? []) {
    if (day > setting.today) refuse(field, "is_later_than_today");
    else if (!holdsDay(year, day)) refuse(field, "is_outside_the_tax_year");
    else if (!holdsDay(allowed, day)) refuse(field, "is_outside_the_vehicles_dates");
  }
  return [...new Set(days)].sort();
}

/** The lowest reading that a trip on this day can start from. */
export function lastReading(setting: TripSetting, day: Day): number {
  const others = logbookOf(setting.books.trips, setting.vehicle.id).trips.filter(({ id }) => id !== setting.saved?.id);
  return Math.max(readingBefore(others, day), savedVehicle(setting)?.openingOdometer ?? 0);
}

function readDistance({ setting, answers, read, refuse }: Form) {
  if (!answers.usesOdometer || answers.onSeveralDays) {
    const oneWay = typedMeasure(setting.decimalMark, RULES.km);
    const km = read("km", oneWay.transform((typed) => typed * (answers.roundTrip ? 2 : 1)).pipe(RULES.km));
    return km === undefined ? undefined : { km, startOdometer: null, endOdometer: null };
  }
  const reading = typedMeasure(setting.decimalMark, quantity);
  const [startOdometer, endOdometer] = [read("startOdometer", reading), read("endOdometer", reading)];
  if (startOdometer === undefined || endOdometer === undefined) return undefined;
  const km = kmBetween(startOdometer, endOdometer);
  if (startOdometer < lastReading(setting, answers.date)) refuse("startOdometer", "odometer_runs_backwards");
  if (km <= 0) refuse("endOdometer", km < 0 ? "odometer_runs_backwards" : "odometer_has_not_moved");
  return { km, startOdometer, endOdometer };
}

export function tripForm(setting: TripSetting) {
  return z.custom<TripAnswers>().transform((answers, context): TypedTrips => {
    const form = { setting, answers, ...answerReader(answers, context) };
    const days = readDays(form);
    const [destination, purpose] = [form.read("destination", RULES.destination), form.read("purpose", RULES.purpose)];
    const distance = readDistance(form);
    if (!destination || !purpose || !distance) return z.NEVER;
    const trip = { useRecordId: setting.vehicle.id, destination, purpose, roundTrip: answers.roundTrip, ...distance };
    return days.map((date) => ({ ...trip, date }));
  });
}

export function saveTrips(setting: TripSetting, trips: TypedTrips, newId: () => string): Change[] {
  const { vehicle, saved } = setting;
  const writes = trips.map((trip, index) =>
    edit("trip", saved && index === 0 ? { ...saved, ...trip } : { ...trip, id: newId() }),
  );
  if (savedVehicle(setting)) return writes;
  // An automatic write, so that it never replaces what was typed for this vehicle on another device.
  const started = {
    ...vehicle,
    ...NO_KILOMETRES,
    businessId: BUSINESS_ID,
    kind: "vehicle",
    awaiting: "total",
  } as const;
  // If another device has just deleted the vehicle, it comes back, since a trip without one would be out of sight.
  return [autoCreate("useRecord", started), restore("useRecord", vehicle.id), ...writes];
}
