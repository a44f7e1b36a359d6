import type { Books } from "../books/books";
import type { Day } from "../calendar/day";
import { taxYearRange } from "../calendar/fiscal-year";
import { type DecimalMark, plainDecimal } from "../money/typed-number";
import type { UseKind, UseRecord } from "../records/use-record";
import { kmBetween } from "./distance";
import { keepsLogbook, recordsInYear } from "./records";
import { measureText } from "./typed-answers";

/** A home or a vehicle as its form holds it. */
export interface RecordAnswers {
  name: string;
  totalQty: string;
  businessQty: string;
  startDate: Day | "";
  endDate: Day | "";
  /** After a move or a change of car: the record that ends the day before this one starts. */
  replacesId: string | null;

  areaUnit: "m2" | "ft2";
  isShared: boolean;
  hoursPerWeek: string;
  qualifies: boolean;
  carriedInCents: string;

  usesOdometer: boolean;
  openingOdometer: string;
  closingOdometer: string;
  usesLogbook: boolean;
  passenger: boolean;
  acquiredYear: string;
  listPriceCents: string;
}

export const BLANK_RECORD: RecordAnswers = {
  name: "",
  totalQty: "",
  businessQty: "",
  startDate: "",
  endDate: "",
  replacesId: null,
  areaUnit: "m2",
  isShared: false,
  hoursPerWeek: "",
  qualifies: true,
  carriedInCents: "",
  usesOdometer: false,
  openingOdometer: "",
  closingOdometer: "",
  usesLogbook: false,
  passenger: true,
  acquiredYear: "",
  listPriceCents: "",
};

function totalComesFromOdometer({ openingOdometer, closingOdometer, totalQty, awaiting }: UseRecord): boolean {
  if (typeof openingOdometer !== "number") return false;
  return typeof closingOdometer === "number" ? kmBetween(openingOdometer, closingOdometer) === totalQty : !!awaiting;
}

export function recordAnswers(record: UseRecord, decimalMark: DecimalMark): RecordAnswers {
  const measure = (value: number | null | undefined) => measureText(value, decimalMark);
  const dollars = (cents: number | null | undefined) =>
    typeof cents === "number" ? plainDecimal(cents, decimalMark) : "";
  const hasNoTypedPart = record.awaiting || (record.usesLogbook && record.businessQty === 0);
  return {
    name: record.name ?? "",
    totalQty: record.awaiting ? "" : measure(record.totalQty),
    businessQty: hasNoTypedPart ? "" : measure(record.businessQty),
    startDate: record.startDate ?? "",
    endDate: record.endDate ?? "",
    replacesId: null,
    areaUnit: record.areaUnit ?? "m2",
    isShared: typeof record.hoursPerWeek === "number",
    hoursPerWeek: measure(record.hoursPerWeek),
    qualifies: record.qualifies ?? true,
    carriedInCents: dollars(record.carriedInCents),
    usesOdometer: totalComesFromOdometer(record),
    openingOdometer: measure(record.openingOdometer),
    closingOdometer: measure(record.closingOdometer),
    usesLogbook: keepsLogbook(record),
    passenger: record.passenger ?? true,
    acquiredYear: String(record.acquiredYear ?? ""),
    listPriceCents: dollars(record.listPriceCents),
  };
}

/** A second home or vehicle is measured the way the first one is. */
export function answersForAnother(first: UseRecord, replacesIt: boolean, decimalMark: DecimalMark): RecordAnswers {
  const { areaUnit, usesOdometer, usesLogbook } = recordAnswers(first, decimalMark);
  return { ...BLANK_RECORD, areaUnit, usesOdometer, usesLogbook, replacesId: replacesIt ? first.id : null };
}

/**
 * A form for each home or vehicle that was still in use when the year before ended. It leaves out what belongs to that
 * year alone: its dates, its kilometres and the amount carried into it.
 */
export function answersFromYearBefore(
  books: Books,
  kind: UseKind,
  taxYear: number,
  decimalMark: DecimalMark,
): RecordAnswers[] {
  const { end } = taxYearRange(taxYear - 1, books.business.fiscalYearStart);
  const stillInUse = recordsInYear(books, kind, taxYear - 1).filter(({ endDate }) => (endDate ?? end) >= end);
  return stillInUse.map((record) => {
    const answers = { ...recordAnswers(record, decimalMark), startDate: "", endDate: "", carriedInCents: "" };
    if (kind === "home") return answers;
    const wasReadAtYearEnd = (record.totalAsOf ?? end) >= end;
    return {
      ...answers,
      totalQty: "",
      businessQty: "",
      openingOdometer: wasReadAtYearEnd ? answers.closingOdometer : "",
      closingOdometer: "",
      // Left blank it would mean the new year, whose limits can be higher.
      acquiredYear: String(record.acquiredYear ?? record.taxYear),
    };
  });
}

/** The year's homes add up what is typed as carried in, so only one of them asks for it. */
export function asksCarriedIn(books: Books, id: string, taxYear: number): boolean {
  if (books.business.structure === "incorporated") return false;
  const holders = recordsInYear(books, "home", taxYear).filter((home) => typeof home.carriedInCents === "number");
  return holders.length === 0 || holders.some((home) => home.id === id);
}
