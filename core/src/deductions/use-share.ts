// The business share of a home (Income Tax Act 18(12), T2125 Part 7) and of a vehicle (T2125 Chart A).
import type { Books } from "../books/books";
import { cachedBy } from "../books/cached";
import type { Day } from "../calendar/day";
import { taxYearOf } from "../calendar/fiscal-year";
import { add, divide, type Fraction, fractionOf, isLess, multiply, ONE, ratio, ZERO } from "../money/fraction";
import type { Trip } from "../records/trip";
import { HOURS_IN_A_WEEK, type UseKind, type UseRecord } from "../records/use-record";

type ShareFields = Pick<
  UseRecord,
  "id" | "kind" | "totalQty" | "businessQty" | "hoursPerWeek" | "qualifies" | "usesLogbook"
>;

export interface RecordShare {
  readonly record: UseRecord;
  readonly share: Fraction;
}

/** The record that a home or vehicle line is shared by. */
export interface LineUse {
  readonly kind: UseKind;
  readonly taxYear: number;
  /** Null when no record serves the line. The share is then 0. */
  readonly record: UseRecord | null;
  readonly share: Fraction;
  /** Several records hold the line's date and it names none, so the lowest share was used. */
  readonly isAmbiguous: boolean;
}

const kmByRecord = cachedBy((trips: readonly Trip[]) => {
  const sums = new Map<string, Fraction>();
  const exact = new Map<number, Fraction>();
  for (const { useRecordId, km } of trips) {
    // Distances repeat, and reading one as a decimal costs far more than adding it.
    const term = exact.get(km) ?? fractionOf(km);
    exact.set(km, term);
    sums.set(useRecordId, addDecimal(sums.get(useRecordId) ?? ZERO, term));
  }
  return sums;
});

/** Keeps the larger power of ten as the denominator, which plain addition would multiply at every step. */
function addDecimal(sum: Fraction, term: Fraction): Fraction {
  const [fine, coarse] = sum.denominator > term.denominator ? [sum, term] : [term, sum];
  const scale = fine.denominator / coarse.denominator;
  return add(fine, { numerator: coarse.numerator * scale, denominator: fine.denominator });
}

/** The business area, or the business kilometres: typed, or the exact sum of the logbook's trips. */
export function businessQuantity(record: ShareFields, trips: readonly Trip[]): Fraction {
  if (record.kind === "vehicle" && record.usesLogbook) return kmByRecord(trips).get(record.id) ?? ZERO;
  return fractionOf(record.businessQty);
}

export function tripsExceedTotal(record: ShareFields, trips: readonly Trip[]): boolean {
  return isLess(fractionOf(record.totalQty), businessQuantity(record, trips));
}

/** A record's business share, from 0 to 1 and never rounded. Its total must be above zero. */
export function shareOf(record: ShareFields, trips: readonly Trip[]): Fraction {
  if (tripsExceedTotal(record, trips)) return ONE;
  const share = divide(businessQuantity(record, trips), fractionOf(record.totalQty));
  if (record.kind === "vehicle") return share;
  if (record.qualifies === false) return ZERO;
  return multiply(share, ratio(record.hoursPerWeek ?? HOURS_IN_A_WEEK, HOURS_IN_A_WEEK));
}

const sharesFrom = cachedBy((records: readonly UseRecord[]) =>
  cachedBy((trips: readonly Trip[]): readonly RecordShare[] =>
    records.map((record) => ({ record, share: shareOf(record, trips) })),
  ),
);

/** Every record with its share. The list keeps its identity until a record or a trip changes. */
export function recordShares({ useRecords, trips }: Pick<Books, "useRecords" | "trips">): readonly RecordShare[] {
  return sharesFrom(useRecords)(trips);
}

export function sharesInYear(books: Books, kind: UseKind, taxYear: number): RecordShare[] {
  return recordShares(books).filter(({ record }) => record.kind === kind && record.taxYear === taxYear);
}

function isInUseOn({ startDate, endDate }: UseRecord, day: Day): boolean {
  return (startDate ?? day) <= day && day <= (endDate ?? day);
}

/** The records whose dates hold a day. A form asks which one is meant only when there are several. */
export function recordsServing(books: Books, kind: UseKind, date: Day): RecordShare[] {
  const taxYear = taxYearOf(date, books.business.fiscalYearStart);
  return sharesInYear(books, kind, taxYear).filter(({ record }) => isInUseOn(record, date));
}

/** The record that a line names, or else the one in use on its date with the lowest share. */
export function findLineUse(
  shares: readonly RecordShare[],
  kind: UseKind,
  taxYear: number,
  date: Day,
  namedId: string | null | undefined,
): LineUse {
  let lowest: RecordShare | undefined;
  let matches = 0;
  for (const candidate of shares) {
    const { record, share } = candidate;
    if (record.kind !== kind || record.taxYear !== taxYear) continue;
    if (record.id === namedId) return { kind, taxYear, record, share, isAmbiguous: false };
    if (!isInUseOn(record, date)) continue;
    matches += 1;
    if (!lowest || isLess(share, lowest.share)) lowest = candidate;
  }
  return { kind, taxYear, record: lowest?.record ?? null, share: lowest?.share ?? ZERO, isAmbiguous: matches > 1 };
}
