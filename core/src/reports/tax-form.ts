// A tax year laid out as on the T2125, or for a corporation on Schedule 125 with its add-backs on Schedule 1.
import { sumOf, totalOf } from "../deductions/amounts";
import type { CategoryTotal } from "../deductions/category-totals";
import type { YearEnd } from "../deductions/year-end";
import type { Structure } from "../records/business";
import type { FormLineTotal, Report } from "./report";

export type FormName = "t2125" | "s125";

export interface FormRow {
  readonly line: string;
  readonly cents: number;
  readonly isTotal: boolean;
  /** The categories whose transactions are behind the figure. */
  readonly categories: readonly CategoryTotal[];
}

export interface FormSection {
  readonly name: "income" | "costOfSales" | "expenses" | "netIncome" | "addBacks";
  readonly rows: readonly FormRow[];
}

const COST_OF_SALES_LINES = ["8320", "8360"];
const SALES_LINE = "8000";
const VEHICLE_LINE = "9281";
const HOME_LINE = "9945";
const OTHER_EXPENSES_LINE = "9270";

export const formFor = (structure: Structure): FormName => (structure === "incorporated" ? "s125" : "t2125");

const row = ({ line, cents, categories }: FormLineTotal): FormRow => ({ line, cents, categories, isTotal: false });

const centsOf = (rows: readonly FormRow[]) => sumOf(rows, ({ cents }) => cents);

const categoriesOf = (rows: readonly FormRow[]) => rows.flatMap(({ categories }) => categories);

function total(line: string, rows: readonly FormRow[], cents = centsOf(rows)): FormRow {
  return { line, cents, categories: categoriesOf(rows), isTotal: true };
}

function partsOf(form: FormName, lines: readonly FormRow[]) {
  const isIncome = ({ categories }: FormRow) => categories.some(({ category }) => category.kind === "income");
  const isCostOfSales = ({ line }: FormRow) => COST_OF_SALES_LINES.includes(line);
  const income = lines.filter(isIncome);
  const costs = lines.filter(isCostOfSales);
  // The T2125 takes gross profit from all income, and Schedule 125 from sales alone.
  const earned = form === "s125" ? income.filter(({ line }) => line === SALES_LINE) : income;
  const grossProfit = total("8519", [...earned, ...costs], centsOf(earned) - centsOf(costs));
  const opening: FormSection[] = [{ name: "income", rows: [...income, total("8299", income)] }];
  if (costs.length) opening.push({ name: "costOfSales", rows: [...costs, total("8518", costs), grossProfit] });
  return { opening, income, costs, expenses: lines.filter((line) => !isIncome(line) && !isCostOfSales(line)) };
}

function t2125(report: Report, yearEnd: YearEnd): FormSection[] {
  const lines = report.formLines
    .filter(({ line }) => line !== HOME_LINE)
    .map((sum) => row(sum.line === VEHICLE_LINE ? { ...sum, cents: yearEnd.vehicle.claimCents } : sum))
    // The form lists other expenses last, out of number order.
    .sort((a, b) => Number(a.line === OTHER_EXPENSES_LINE) - Number(b.line === OTHER_EXPENSES_LINE));
  const { opening, expenses } = partsOf("t2125", lines);
  const home = row({ line: HOME_LINE, cents: yearEnd.home.claimCents, categories: yearEnd.home.costs });
  const net = [total("9369", lines, yearEnd.beforeHomeCents), home, total("9946", [...lines, home], report.netCents)];
  return [
    ...opening,
    { name: "expenses", rows: [...expenses, total("9368", expenses)] },
    { name: "netIncome", rows: net },
  ];
}

function schedule125(report: Report, yearEnd: YearEnd): FormSection[] {
  const halvedIn = (categories: readonly CategoryTotal[]) =>
    categories.filter(({ category }) => category.rule === "half");
  const disallowedHalf = (categories: readonly CategoryTotal[]) => {
    const { businessCostCents, deductibleCents } = totalOf(halvedIn(categories));
    return businessCostCents - deductibleCents;
  };
  const lines = report.formLines.map((sum) => row({ ...sum, cents: sum.cents + disallowedHalf(sum.categories) }));
  const { opening, income, costs, expenses } = partsOf("s125", lines);
  const allExpenses = total("9368", [...costs, ...expenses]);
  const vehicleCosts = report.expenses.filter(({ category }) => category.group === "vehicle");
  const addBacks = [
    row({ line: "121", cents: disallowedHalf(report.expenses), categories: halvedIn(report.expenses) }),
    row({ line: "122", cents: yearEnd.vehicle.overLimitCents, categories: vehicleCosts }),
  ].filter(({ cents }) => cents !== 0);
  return [
    ...opening,
    { name: "expenses", rows: [...expenses, total("9367", expenses), allExpenses] },
    { name: "netIncome", rows: [total("9369", lines, centsOf(income) - allExpenses.cents)] },
    { name: "addBacks", rows: [...addBacks, total("300", lines, report.netCents)] },
  ];
}

/** The form's lines in its own order, after the year-end limits. Null unless the report covers one tax year. */
export function taxForm(report: Report, structure: Structure): FormSection[] | null {
  if (!report.yearEnd) return null;
  return (formFor(structure) === "s125" ? schedule125 : t2125)(report, report.yearEnd);
}
