// Home costs cannot create a loss, and what is left waits for a later year: Income Tax Act 18(12), T2125 Part 7.
import { NO_SIDE_RECORDS } from "../books/assemble";
import { type Books, monthsTouching } from "../books/books";
import { cachedBy } from "../books/cached";
import type { Day } from "../calendar/day";
import { taxYearOf, taxYearRange } from "../calendar/fiscal-year";
import type { Business } from "../records/business";
import { EARLIEST_DAY } from "../records/fields";
import { sumOf, totalOf } from "./amounts";
import { type CategoryTotal, totalsByCategory } from "./category-totals";
import { type MissingRecord, missingRecordsAmong } from "./missing-records";
import { talliesIn, type Tally } from "./tally";
import { type RecordShare, sharesInYear } from "./use-share";
import { type VehicleWorksheet, vehicleWorksheet } from "./vehicle-worksheet";

interface HomeCosts {
  /** Show each one's `amounts.businessCostCents`. */
  readonly costs: readonly CategoryTotal[];
  readonly costCents: number;
  readonly personalPartCents: number;
  /** The sum of the lines, as the report's deductions show it. */
  readonly deductibleCents: number;
}

/** Its costs are those of all the year's homes together, with any that no record serves. */
export interface HomeWorksheet extends HomeCosts {
  readonly taxYear: number;
  /** One for each of the year's home records. */
  readonly homes: readonly (RecordShare & HomeCosts)[];
  readonly missing: MissingRecord | null;
  /** False for a corporation, which claims its share whole and carries nothing. */
  readonly isLimited: boolean;
  readonly hasQualifyingHome: boolean;
  readonly carriedInCents: number;
  /** Typed on a record, and not taken from the previous year. */
  readonly isCarriedInTyped: boolean;
  readonly availableCents: number;
  /** Net income before home costs, or 0 if that is a loss: the most that can be claimed. */
  readonly limitCents: number;
  /** Line 9945. */
  readonly claimCents: number;
  readonly carriedOutCents: number;
}

export interface YearEnd {
  readonly taxYear: number;
  readonly vehicle: VehicleWorksheet;
  readonly home: HomeWorksheet;
  /** Line 9369. */
  readonly beforeHomeCents: number;
  /** Line 9946. */
  readonly netIncomeCents: number;
}

function homeCosts(tallies: readonly Tally[]): HomeCosts {
  const costs = totalsByCategory(tallies);
  const { businessCostCents, deductibleCents } = totalOf(costs);
  return {
    costs,
    costCents: businessCostCents,
    personalPartCents: businessCostCents - deductibleCents,
    deductibleCents,
  };
}

function carriedFromBefore(books: Books, taxYear: number): number {
  const hadHome = books.useRecords.some((record) => record.kind === "home" && record.taxYear < taxYear);
  return hadHome ? homeWorksheet(books, taxYear - 1).carriedOutCents : 0;
}

function partSeven(books: Books, taxYear: number, tallies: readonly Tally[], beforeHomeCents: number): HomeWorksheet {
  const homes = sharesInYear(books, "home", taxYear).map((home) => ({
    ...home,
    ...homeCosts(tallies.filter(({ use }) => use?.record?.id === home.record.id)),
  }));
  const costs = homeCosts(tallies);
  const isLimited = books.business.structure !== "incorporated";
  const hasQualifyingHome = homes.some(({ record }) => record.qualifies !== false);
  const isCarriedInTyped = isLimited && homes.some(({ record }) => typeof record.carriedInCents === "number");

  let carriedInCents = 0;
  if (isCarriedInTyped) carriedInCents = sumOf(homes, ({ record }) => record.carriedInCents ?? 0);
  else if (isLimited) carriedInCents = carriedFromBefore(books, taxYear);

  const availableCents = costs.deductibleCents + carriedInCents;
  const limitCents = Math.max(beforeHomeCents, 0);
  let claimCents = availableCents;
  if (isLimited) claimCents = hasQualifyingHome ? Math.min(availableCents, limitCents) : 0;

  return {
    ...costs,
    // Costs that no record covers are not known to be personal.
    personalPartCents: sumOf(homes, (home) => home.personalPartCents),
    taxYear,
    homes,
    missing: missingRecordsAmong(tallies)[0] ?? null,
    isLimited,
    hasQualifyingHome,
    carriedInCents,
    isCarriedInTyped,
    availableCents,
    limitCents,
    claimCents,
    carriedOutCents: availableCents - claimCents,
  };
}

function figureYearEnd(books: Books, taxYear: number): YearEnd {
  const tallies = talliesIn(books, taxYearRange(taxYear, books.business.fiscalYearStart));
  const vehicle = vehicleWorksheet(books, taxYear);
  const others = totalOf(tallies.filter(({ category }) => category && category.group !== "home"));
  const beforeHomeCents = others.incomeCents - others.deductibleCents + vehicle.overLimitCents;
  const homeTallies = tallies.filter(({ category }) => category?.group === "home");
  const home = partSeven(books, taxYear, homeTallies, beforeHomeCents);
  return { taxYear, vehicle, home, beforeHomeCents, netIncomeCents: beforeHomeCents - home.claimCents };
}

const SIDE_LISTS = Object.keys(NO_SIDE_RECORDS) as (keyof Books)[];

/** All that a year can be figured from: earlier years carry amounts into it, and later ones never do. */
function sourcesOf(books: Books, taxYear: number): unknown[] {
  const { end } = taxYearRange(taxYear, books.business.fiscalYearStart);
  return [...SIDE_LISTS.map((list) => books[list]), ...monthsTouching(books, { start: EARLIEST_DAY, end })];
}

const lastFigured = cachedBy((_business: Business) => new Map<number, { sources: unknown[]; yearEnd: YearEnd }>());

/** An edit to a transaction leaves the years before it as they were figured. */
export function yearEndOf(books: Books, taxYear: number): YearEnd {
  const sources = sourcesOf(books, taxYear);
  const last = lastFigured(books.business).get(taxYear);
  if (last?.sources.length === sources.length && last.sources.every((source, at) => source === sources[at]))
    return last.yearEnd;
  const yearEnd = figureYearEnd(books, taxYear);
  lastFigured(books.business).set(taxYear, { sources, yearEnd });
  return yearEnd;
}

export function homeWorksheet(books: Books, taxYear: number): HomeWorksheet {
  return yearEndOf(books, taxYear).home;
}

/** A year's shares and limits can still move until it has ended. */
export function isProvisionalYear(business: Business, taxYear: number, today: Day): boolean {
  return taxYear >= taxYearOf(today, business.fiscalYearStart);
}
