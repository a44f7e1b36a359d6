import type { Books } from "../books/books";
import type { DayRange } from "../calendar/day";
import { type CategoryGroup, formLineOf } from "../categories/catalogue";
import { type Amounts, totalOf } from "../deductions/amounts";
import { type CategoryTotal, totalsByCategory } from "../deductions/category-totals";
import { lacksTaxCountOf, talliesIn } from "../deductions/tally";
import { type YearEnd, yearEndOf } from "../deductions/year-end";
import type { Structure } from "../records/business";
import { usesQst } from "../sales-tax/registration";
import { type ReturnFigures, returnFigures } from "../sales-tax/return-figures";
import { wholeTaxYear } from "./report-range";
import { type ReportWarning, reportWarnings } from "./warnings";

/** The categories that go on one T2125 line, or under one GIFI code. */
export interface FormLineTotal {
  readonly line: string;
  readonly categories: readonly CategoryTotal[];
  /** Income or deductible, before the year-end limits. */
  readonly cents: number;
}

export interface Report {
  readonly range: DayRange;
  /** The sum of every categorized business line. */
  readonly totals: Readonly<Amounts>;
  readonly income: readonly CategoryTotal[];
  readonly expenses: readonly CategoryTotal[];
  readonly capital: readonly CategoryTotal[];
  /** Transfers, draws and the like. */
  readonly notCounted: readonly CategoryTotal[];
  /** In the order of their numbers. */
  readonly formLines: readonly FormLineTotal[];
  readonly salesTax: ReturnFigures;
  /** Registered lines in usually taxed categories whose tax was never entered, and so counts as 0. */
  readonly lacksTaxCount: number;
  /** Null unless the range is exactly one tax year. */
  readonly yearEnd: YearEnd | null;
  /** The deductions; for a whole tax year, after the vehicle and home limits. */
  readonly claimedCents: number;
  /** The headline: income less `claimedCents`. */
  readonly netCents: number;
  readonly warnings: readonly ReportWarning[];
}

function byFormLine(totals: readonly CategoryTotal[], structure: Structure): FormLineTotal[] {
  const lines = new Set(totals.map(({ category }) => formLineOf(category, structure)).filter(Boolean));
  return [...lines].sort().map((line) => {
    const categories = totals.filter(({ category }) => formLineOf(category, structure) === line);
    const { incomeCents, deductibleCents } = totalOf(categories);
    return { line, categories, cents: incomeCents + deductibleCents };
  });
}

export function buildReport(books: Books, range: DayRange): Report {
  const { business } = books;
  const tallies = talliesIn(books, range);
  const categories = totalsByCategory(tallies);
  const inGroups = (...groups: CategoryGroup[]) => categories.filter(({ category }) => groups.includes(category.group));
  const totals = totalOf(categories);
  const taxYear = wholeTaxYear(range, business.fiscalYearStart);
  const yearEnd = taxYear === null ? null : yearEndOf(books, taxYear);
  const netCents = yearEnd?.netIncomeCents ?? totals.incomeCents - totals.deductibleCents;
  return {
    range,
    totals,
    income: inGroups("income"),
    expenses: inGroups("expenses", "vehicle", "home"),
    capital: inGroups("capital"),
    notCounted: inGroups("not-counted"),
    formLines: byFormLine(categories, business.structure),
    salesTax: returnFigures(totals, usesQst(business) && business.salesTaxRegistered),
    lacksTaxCount: lacksTaxCountOf(tallies),
    yearEnd,
    claimedCents: totals.incomeCents - netCents,
    netCents,
    warnings: reportWarnings(books, range),
  };
}

export const isEmptyReport = ({ income, expenses, capital, yearEnd }: Report): boolean =>
  !income.length && !expenses.length && !capital.length && !yearEnd?.home.carriedInCents;
