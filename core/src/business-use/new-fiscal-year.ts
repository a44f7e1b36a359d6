// A vehicle's share counts the trips in its logbook, so they must stay inside its tax year when that year's dates move.
import type { Books } from "../books/books";
import { type Change, edit } from "../books/change";
import { type Day, holdsDay } from "../calendar/day";
import { type FiscalStart, taxYearOf, taxYearRange } from "../calendar/fiscal-year";
import { derivedId } from "../records/derived-id";
import type { UseRecord } from "../records/use-record";
import { datesInUse, NO_KILOMETRES, type RecordDraft } from "./records";

/** The vehicle in a tax year, with only those of its dates that fall inside it. */
function inTaxYear(vehicle: UseRecord, taxYear: number, start: FiscalStart): UseRecord {
  const inside = (day: Day | null | undefined) => (day && !holdsDay(taxYearRange(taxYear, start), day) ? null : day);
  const [startDate, endDate] = [inside(vehicle.startDate), inside(vehicle.endDate)];
  if (taxYear === vehicle.taxYear && startDate === vehicle.startDate && endDate === vehicle.endDate) return vehicle;
  const acquiredYear = Math.min(vehicle.acquiredYear ?? vehicle.taxYear, taxYear);
  return { ...vehicle, taxYear, startDate, endDate, acquiredYear };
}

/** Its own tax year, unless it was not in use on any day of it. */
function yearInUse({ taxYear, startDate, endDate }: UseRecord, start: FiscalStart): number {
  const year = taxYearRange(taxYear, start);
  if (startDate && startDate > year.end) return taxYearOf(startDate, start);
  return endDate && endDate < year.start ? taxYearOf(endDate, start) : taxYear;
}

function awaitingItsTotal(vehicle: UseRecord, taxYear: number, start: FiscalStart): RecordDraft {
  return {
    ...inTaxYear(vehicle, taxYear, start),
    ...NO_KILOMETRES,
    id: derivedId("use", vehicle.id, taxYear),
    awaiting: "total",
    openingOdometer: null,
    closingOdometer: null,
    totalAsOf: null,
  };
}

/** Puts each vehicle and trip in the tax year that holds its dates once the fiscal year starts on another day. */
export function fitVehiclesTo({ useRecords, trips }: Books, start: FiscalStart): Change[] {
  const before = new Map(useRecords.filter(({ kind }) => kind === "vehicle").map((vehicle) => [vehicle.id, vehicle]));
  const vehicles = new Map<string, RecordDraft>();
  for (const [id, vehicle] of before) vehicles.set(id, inTaxYear(vehicle, yearInUse(vehicle, start), start));

  const moves = trips.flatMap((trip) => {
    const own = before.get(trip.useRecordId);
    const taxYear = taxYearOf(trip.date, start);
    if (!own || vehicles.get(own.id)?.taxYear === taxYear) return [];
    const isTheSameCar = (other: RecordDraft) =>
      other.taxYear === taxYear &&
      (other.name ?? "") === (own.name ?? "") &&
      holdsDay(datesInUse(other, start), trip.date);
    const vehicle = [...vehicles.values()].find(isTheSameCar) ?? awaitingItsTotal(own, taxYear, start);
    vehicles.set(vehicle.id, vehicle);
    return [edit("trip", { ...trip, useRecordId: vehicle.id })];
  });
  const changed = [...vehicles.values()].filter((vehicle) => vehicle !== before.get(vehicle.id));
  return [...changed.map((vehicle) => edit("useRecord", vehicle)), ...moves];
}
