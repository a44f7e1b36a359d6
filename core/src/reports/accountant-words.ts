import type { Structure } from "../records/business";
import type { TaxPeriod } from "../records/tax-period";
import type { CsvRow } from "./csv";
import type { CategoryNamer, LINE_COLUMNS } from "./lines-csv";
import type { FormName, FormSection } from "./tax-form";

export type AccountantPhrase =
  | (typeof LINE_COLUMNS)[number]
  | Structure
  | FormName
  | FormSection["name"]
  | TaxPeriod["status"]
  | ("business" | "structure" | "province" | "from" | "to" | "madeOn" | "registeredFrom" | "registeredTo")
  | ("byFormLine" | "totalIncome" | "totalDeductions" | "incomeLessDeductions")
  | ("salesTax" | "collected" | "credits" | "netTax" | "pstPaid" | "pstCollected")
  | ("qstCollected" | "qstRefund" | "qstNet")
  | ("periods" | "returnDue" | "paymentDue" | "status" | "paidNotFiled" | "changeSinceFiled" | "qstChangeSinceFiled")
  | ("line101" | "line105" | "line108" | "line109")
  | ("homeYear" | "vehicleYear")
  | ("home" | "vehicle" | "businessArea" | "totalArea" | "m2" | "ft2" | "hoursPerWeek" | "doesNotQualify")
  | (
      | "businessKm"
      | "logbookKm"
      | "totalKm"
      | "awaitingKm"
      | "sharePct"
      | "totalCosts"
      | "withoutRecord"
      | "personalPart"
      | "businessPart"
    )
  | ("carriedIn" | "available" | "noLossLimit" | "claim" | "carriedOut" | "allVehicles")
  | ("interestLimit" | "leaseLimit" | "allowedPct" | "overLimit" | "provisional")
  | ("capital" | "beforeTax" | "credit")
  | ("leftOut" | "count" | "uncategorized" | "unsorted" | "noHomeRecord" | "noVehicleRecord" | "taxNotEntered")
  | ("unregisteredTax" | "lines" | "direction" | "moneyIn" | "moneyOut" | "account" | "useRecord" | "note");

/** The accountant's export in the user's language. */
export interface AccountantWords {
  readonly phrase: (key: AccountantPhrase) => string;
  readonly categoryName: CategoryNamer;
  readonly formLineName: (line: string) => string;
}

/** A titled block with a blank row after it, or nothing if it has no rows. */
export function csvSection(title: string, rows: readonly CsvRow[], header?: CsvRow): CsvRow[] {
  if (!rows.length) return [];
  return [[title], ...(header ? [header] : []), ...rows, []];
}
