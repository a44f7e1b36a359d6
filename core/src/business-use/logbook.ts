import { cachedBy } from "../books/cached";
import { type Day, type Month, monthOf } from "../calendar/day";
import type { Trip } from "../records/trip";
import { csvText } from "../reports/csv";
import { foldText } from "../text/fold";
import { kmOf, toKm, toMetres } from "./distance";

/** Habits change, so only the latest trips say which ones are frequent. */
const TRIPS_THAT_SHOW_A_HABIT = 200;
const FREQUENT_TRIPS_OFFERED = 3;

export interface MonthTotal {
  readonly month: Month;
  readonly tripCount: number;
  readonly km: number;
}

export interface Logbook {
  /** Newest first. */
  readonly trips: readonly Trip[];
  readonly km: number;
  /** The trips, with each month's total standing before its own. */
  readonly rows: readonly (MonthTotal | Trip)[];
}

function latestFirst(a: Trip, b: Trip): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  if (a.createdAt !== b.createdAt) return (a.createdAt ?? "") < (b.createdAt ?? "") ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

const inOrder = cachedBy((trips: readonly Trip[]) => [...trips].sort(latestFirst));

function buildLogbook(trips: readonly Trip[]): Logbook {
  const rows: (MonthTotal | Trip)[] = [];
  let current = { month: "", tripCount: 0, km: 0 };
  for (const trip of trips) {
    const month = monthOf(trip.date);
    if (month !== current.month) rows.push((current = { month, tripCount: 0, km: 0 }));
    rows.push(trip);
    current.tripCount += 1;
    current.km = toKm(toMetres(current.km) + toMetres(trip.km));
  }
  return { trips, km: kmOf(trips), rows };
}

const logbooksIn = cachedBy((_trips: readonly Trip[]) => new Map<string, Logbook>());

export function logbookOf(trips: readonly Trip[], recordId: string): Logbook {
  const logbooks = logbooksIn(trips);
  const logbook =
    logbooks.get(recordId) ?? buildLogbook(inOrder(trips).filter((trip) => trip.useRecordId === recordId));
  logbooks.set(recordId, logbook);
  return logbook;
}

/** The latest trip of each kind that is made most often, in any vehicle, so that a new year starts with the old habits. */
export const frequentTrips = cachedBy((trips: readonly Trip[]): readonly Trip[] => {
  const habits = new Map<string, { latest: Trip; times: number }>();
  for (const trip of inOrder(trips).slice(0, TRIPS_THAT_SHOW_A_HABIT)) {
    const key = foldText(JSON.stringify([trip.destination, trip.purpose, trip.km, trip.roundTrip]));
    const habit = habits.get(key) ?? { latest: trip, times: 0 };
    habit.times += 1;
    habits.set(key, habit);
  }
  const mostFrequent = [...habits.values()].sort((a, b) => b.times - a.times || latestFirst(a.latest, b.latest));
  return mostFrequent.slice(0, FREQUENT_TRIPS_OFFERED).map(({ latest }) => latest);
});

/** The highest reading that a logbook holds from before a day. */
export function readingBefore(trips: readonly Trip[], day: Day): number {
  return trips.reduce((highest, trip) => (trip.date < day ? Math.max(highest, trip.endOdometer ?? 0) : highest), 0);
}

/** Oldest first. `km` is the whole distance, so the column adds up to the business kilometres. */
export function logbookCsv({ trips }: Logbook, vehicleName: string): string {
  const rows = trips.map((trip) => [
    trip.date,
    trip.destination,
    trip.purpose,
    trip.km,
    trip.roundTrip ? "yes" : "no",
    trip.startOdometer ?? null,
    trip.endOdometer ?? null,
    vehicleName,
  ]);
  const header = ["date", "destination", "purpose", "km", "roundTrip", "startOdometer", "endOdometer", "vehicle"];
  return csvText([header, ...rows.reverse()]);
}
