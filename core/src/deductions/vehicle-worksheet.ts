// T2125 Chart A, motor vehicle expenses, which gives line 9281.
import type { Books } from "../books/books";
import type { DayRange } from "../calendar/day";
import { taxYearRange } from "../calendar/fiscal-year";
import { sumOf, totalOf } from "./amounts";
import { type CategoryTotal, totalsByCategory } from "./category-totals";
import { type MissingRecord, missingRecordsAmong } from "./missing-records";
import { talliesIn, type Tally } from "./tally";
import { type RecordShare, sharesInYear, tripsExceedTotal } from "./use-share";
import { type LimitKind, type VehicleLimit, vehicleLimit } from "./vehicle-limits";

const LIMIT_KINDS: readonly LimitKind[] = ["interest", "lease"];

export interface VehicleChart extends RecordShare {
  /** The logbook holds more kilometres than the total, so the share is capped at 100%. */
  readonly tripsExceedTotal: boolean;
  /** The costs that the share applies to. Show each one's `amounts.businessCostCents`. */
  readonly costs: readonly CategoryTotal[];
  readonly costCents: number;
  readonly businessShareCents: number;
  readonly personalPartCents: number;
  /** Business parking and extra insurance. Show each one's `amounts.deductibleCents`. */
  readonly inFull: readonly CategoryTotal[];
  /** One for interest and one for a lease, where the vehicle has such costs and is a passenger vehicle. */
  readonly limits: readonly VehicleLimit[];
  readonly overLimitCents: number;
  /** Business share + costs in full − what is over the limits. */
  readonly claimCents: number;
}

export interface VehicleWorksheet {
  readonly taxYear: number;
  /** One for each of the year's vehicle records. */
  readonly vehicles: readonly VehicleChart[];
  /** Parking and extra insurance on days that no record holds. They count all the same. */
  readonly inFullWithoutVehicle: readonly CategoryTotal[];
  readonly missing: MissingRecord | null;
  /** The sum of the lines, as the report's deductions show it. */
  readonly deductibleCents: number;
  readonly overLimitCents: number;
  /** Line 9281. */
  readonly claimCents: number;
}

const countsInFull = ({ category }: CategoryTotal) => category.rule === "plain";

function chartOf(books: Books, vehicle: RecordShare, tallies: readonly Tally[], year: DayRange): VehicleChart {
  const { record } = vehicle;
  const totals = totalsByCategory(tallies.filter(({ use }) => use?.record?.id === record.id));
  const costs = totals.filter((total) => !countsInFull(total));
  const shared = totalOf(costs);
  const limits = (record.passenger === false ? [] : LIMIT_KINDS).flatMap((kind) => {
    const limited = costs.filter(({ category }) => category.builtInId === `vehicle-${kind}`);
    return limited.length ? [vehicleLimit(kind, record, totalOf(limited), books.business.province, year)] : [];
  });
  const overLimitCents = sumOf(limits, (limit) => limit.overLimitCents);
  return {
    ...vehicle,
    tripsExceedTotal: tripsExceedTotal(record, books.trips),
    costs,
    costCents: shared.businessCostCents,
    businessShareCents: shared.deductibleCents,
    personalPartCents: shared.businessCostCents - shared.deductibleCents,
    inFull: totals.filter(countsInFull),
    limits,
    overLimitCents,
    claimCents: totalOf(totals).deductibleCents - overLimitCents,
  };
}

export function vehicleWorksheet(books: Books, taxYear: number): VehicleWorksheet {
  const year = taxYearRange(taxYear, books.business.fiscalYearStart);
  const tallies = talliesIn(books, year).filter(({ use }) => use?.kind === "vehicle");
  const vehicles = sharesInYear(books, "vehicle", taxYear).map((vehicle) => chartOf(books, vehicle, tallies, year));
  const { deductibleCents } = totalOf(tallies);
  const overLimitCents = sumOf(vehicles, (vehicle) => vehicle.overLimitCents);
  return {
    taxYear,
    vehicles,
    inFullWithoutVehicle: totalsByCategory(tallies.filter(({ use }) => !use?.record)).filter(countsInFull),
    missing: missingRecordsAmong(tallies)[0] ?? null,
    deductibleCents,
    overLimitCents,
    claimCents: deductibleCents - overLimitCents,
  };
}
