// GST and HST: Excise Tax Act 165 and Schedule VIII. PST and QST: each province's own act.
import type { Day } from "../calendar/day";
import { add, type Fraction, fractionOf } from "../money/fraction";
import type { Province } from "../records/business";

export interface SalesTaxRates {
  readonly gstHstName: "GST" | "HST";
  readonly gstHstPercent: number;
  /** Null where the province has no separate tax. */
  readonly provincialName: "PST" | "QST" | null;
  readonly provincialPercent: number;
}

const harmonized = (gstHstPercent: number): SalesTaxRates => ({
  gstHstName: "HST",
  gstHstPercent,
  provincialName: null,
  provincialPercent: 0,
});

const gstAnd = (provincialName: SalesTaxRates["provincialName"], provincialPercent: number): SalesTaxRates => ({
  gstHstName: "GST",
  gstHstPercent: 5,
  provincialName,
  provincialPercent,
});

const GST_ONLY = gstAnd(null, 0);

const CURRENT_RATES: Record<Province, SalesTaxRates> = {
  AB: GST_ONLY,
  BC: gstAnd("PST", 7),
  MB: gstAnd("PST", 7),
  NB: harmonized(15),
  NL: harmonized(15),
  NS: harmonized(14),
  NT: GST_ONLY,
  NU: GST_ONLY,
  ON: harmonized(13),
  PE: harmonized(15),
  QC: gstAnd("QST", 9.975),
  SK: gstAnd("PST", 6),
  YT: GST_ONLY,
};

const FORMER_RATES: Partial<Record<Province, { lastDay: Day; rates: SalesTaxRates }>> = {
  MB: { lastDay: "2019-06-30", rates: gstAnd("PST", 8) },
  NS: { lastDay: "2025-03-31", rates: harmonized(15) },
};

export function salesTaxRates(province: Province, day: Day): SalesTaxRates {
  const former = FORMER_RATES[province];
  return former && day <= former.lastDay ? former.rates : CURRENT_RATES[province];
}

/** What a price of 100 comes to with these percentages of tax on it. */
export function hundredPlus(...percents: number[]): Fraction {
  return percents.map(fractionOf).reduce(add, fractionOf(100));
}
