// The limits on a passenger vehicle's loan interest and lease costs: Income Tax Act 67.2 and 67.3, with the figures
// of Income Tax Regulations 7307 (2026: Finance Canada's release).
import { type DayRange, daysFrom } from "../calendar/day";
import {
  divide,
  type Fraction,
  fractionOf,
  isLess,
  multiply,
  ONE,
  ratio,
  scaleCents,
  subtract,
} from "../money/fraction";
import type { Province } from "../records/business";
import type { UseRecord } from "../records/use-record";
import { hundredPlus, salesTaxRates } from "../sales-tax/rates";
import type { Amounts } from "./amounts";

export type LimitKind = "interest" | "lease";

/** Dollars: lease and interest for 30 days, and the ceiling on a vehicle's price. */
const NEWEST = { upTo: 2026, lease: 1_100, interest: 350, ceiling: 39_000 };
const PRESCRIBED = [
  { upTo: 2021, lease: 800, interest: 300, ceiling: 30_000 },
  { upTo: 2022, lease: 900, interest: 300, ceiling: 34_000 },
  { upTo: 2023, lease: 950, interest: 300, ceiling: 36_000 },
  { upTo: 2024, lease: 1_050, interest: 350, ceiling: 37_000 },
  { upTo: 2025, lease: 1_100, interest: 350, ceiling: 38_000 },
];
const LIST_PRICE_PERCENT = 85;

export interface VehicleLimit {
  readonly kind: LimitKind;
  readonly acquiredYear: number;
  /** The vehicle was acquired after the last year with published figures, so that year's stand in. */
  readonly isProvisional: boolean;
  readonly per30DaysCents: number;
  readonly days: number;
  /** The cost before sales tax and its limit, rounded for display only. */
  readonly costCents: number;
  readonly limitCents: number;
  /** Set when a lease's list price, and not the 30-day figure, decides the allowed part. */
  readonly priceCeilingCents: number | null;
  readonly allowed: Fraction;
  /** The part of these lines' deductible that cannot be claimed. */
  readonly overLimitCents: number;
}

function daysInUse({ startDate, endDate }: UseRecord, year: DayRange): number {
  const first = startDate && startDate > year.start ? startDate : year.start;
  const last = endDate && endDate < year.end ? endDate : year.end;
  return Math.max(daysFrom(first, last) + 1, 0);
}

function allowedByPrice(ceilingCents: number, listPriceCents: number, province: Province, year: DayRange): Fraction {
  const { gstHstPercent, provincialPercent } = salesTaxRates(province, year.end);
  const taxedCeiling = multiply(fractionOf(ceilingCents), hundredPlus(gstHstPercent, provincialPercent));
  return divide(taxedCeiling, fractionOf(LIST_PRICE_PERCENT * listPriceCents));
}

/** `lines` is the sum of one vehicle's interest lines, or of its lease lines, in a tax year. */
export function vehicleLimit(
  kind: LimitKind,
  record: UseRecord,
  lines: Readonly<Amounts>,
  province: Province,
  year: DayRange,
): VehicleLimit {
  const acquiredYear = record.acquiredYear ?? record.taxYear;
  const prescribed = PRESCRIBED.find(({ upTo }) => acquiredYear <= upTo) ?? NEWEST;
  const per30DaysCents = prescribed[kind] * 100;
  const ceilingCents = prescribed.ceiling * 100;
  const days = daysInUse(record, year);
  const cost = ratio(lines.untaxedCostHundredths, 100);
  const limit = ratio(per30DaysCents * days, 30);

  const byDays = isLess(limit, cost) ? divide(limit, cost) : ONE;
  const listPriceCents = kind === "lease" ? record.listPriceCents : null;
  const byPrice = listPriceCents ? allowedByPrice(ceilingCents, listPriceCents, province, year) : ONE;
  const priceDecides = isLess(byPrice, byDays);
  const allowed = priceDecides ? byPrice : byDays;
  return {
    kind,
    acquiredYear,
    isProvisional: acquiredYear > NEWEST.upTo,
    per30DaysCents,
    days,
    costCents: scaleCents(1, cost),
    limitCents: scaleCents(1, limit),
    priceCeilingCents: priceDecides ? ceilingCents : null,
    allowed,
    overLimitCents: scaleCents(lines.deductibleCents, subtract(ONE, allowed)),
  };
}
