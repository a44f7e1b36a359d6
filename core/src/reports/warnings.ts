import type { Books } from "../books/books";
import type { DayRange } from "../calendar/day";
import { sumOf } from "../deductions/amounts";
import { type MissingRecord, missingRecordsAmong } from "../deductions/missing-records";
import { talliesIn, uncategorizedCountOf, unsortedCountIn } from "../deductions/tally";
import { tripsExceedTotal } from "../deductions/use-share";
import type { UseKind, UseRecord } from "../records/use-record";
import { taxYearsTouching } from "./report-range";

export type ReportWarning =
  | { readonly type: "unsorted" | "uncategorized"; readonly count: number }
  | { readonly type: "missing-record"; readonly missing: MissingRecord }
  /** Lines that several records could serve. The lowest share is used until the user chooses. */
  | { readonly type: "ambiguous-record"; readonly kind: UseKind; readonly count: number }
  | { readonly type: "trips-exceed-total"; readonly record: UseRecord }
  /** Tax that was charged must be remitted, even by someone who is not registered. */
  | { readonly type: "unregistered-tax"; readonly cents: number };

const USE_KINDS: readonly UseKind[] = ["home", "vehicle"];

export function reportWarnings(books: Books, range: DayRange): ReportWarning[] {
  const tallies = talliesIn(books, range);
  const warnings: ReportWarning[] = [];

  const uncategorized = uncategorizedCountOf(tallies);
  if (uncategorized) warnings.push({ type: "uncategorized", count: uncategorized });
  const unsorted = unsortedCountIn(books, range);
  if (unsorted) warnings.push({ type: "unsorted", count: unsorted });

  for (const missing of missingRecordsAmong(tallies)) warnings.push({ type: "missing-record", missing });
  for (const kind of USE_KINDS) {
    const count = sumOf(tallies, ({ use, ambiguousCount }) => (use?.kind === kind ? ambiguousCount : 0));
    if (count) warnings.push({ type: "ambiguous-record", kind, count });
  }

  const taxYears = taxYearsTouching(range, books.business.fiscalYearStart);
  for (const record of books.useRecords.filter(({ taxYear }) => taxYears.includes(taxYear))) {
    if (tripsExceedTotal(record, books.trips)) warnings.push({ type: "trips-exceed-total", record });
  }

  const cents = sumOf(tallies, ({ amounts }) => amounts.unregisteredTaxCents);
  if (cents > 0) warnings.push({ type: "unregistered-tax", cents });
  return warnings;
}
