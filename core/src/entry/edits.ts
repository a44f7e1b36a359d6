// What one change in the form does to the other fields.
import { openAccounts } from "../accounts/accounts";
import type { Day } from "../calendar/day";
import { categoriesById } from "../categories/catalogue";
import { sharedBy } from "../deductions/line";
import { type RecordShare, recordsServing } from "../deductions/use-share";
import { type DecimalMark, plainDecimal, readCents } from "../money/typed-number";
import type { Province } from "../records/business";
import { MAX_AMOUNT_CENTS } from "../records/fields";
import type { TaxChoice } from "../records/transaction";
import { isRegisteredOn } from "../sales-tax/registration";
import { type TaxOption, taxOptions, withTaxChoice } from "../sales-tax/suggestion";
import { isDay } from "./schema";
import {
  type Entry,
  type EntryContext,
  type EntryValues,
  fieldsThatCount,
  type PortionValues,
  usualAccountId,
  valuesOf,
} from "./values";

/** Zero for anything that is not an amount yet. */
export function centsIn(text: string, decimalMark: DecimalMark): number {
  const reading = readCents(text, decimalMark);
  return reading.ok && reading.value <= MAX_AMOUNT_CENTS ? reading.value : 0;
}

/** The day that rates and records are looked up on while the date is half typed. */
export const dayOf = (date: EntryValues["date"], { today }: EntryContext): Day => (isDay(date) ? date : today);

function taxFigures({ amount, gstHst, pst, taxChoice }: PortionValues, decimalMark: DecimalMark) {
  const cents = (text: string) => centsIn(text, decimalMark);
  return { amountCents: cents(amount), gstHstCents: cents(gstHst), pstCents: cents(pst), taxChoice };
}

const fillsPst = (choice: TaxChoice | null) => choice?.kind === "rate" && choice.both;

/** An accepted rate fills the tax fields. With no amount, or on a day outside the registration, it leaves them blank. */
function followRate<Values extends PortionValues>(values: Values, day: Day, context: EntryContext): Values {
  if (values.taxChoice?.kind !== "rate") return values;
  const { amountCents, gstHstCents, pstCents } = withTaxChoice(taxFigures(values, context.decimalMark), day);
  const applies = amountCents > 0 && isRegisteredOn(context.books.business, day);
  const text = (cents: number) => (applies ? plainDecimal(cents, context.decimalMark) : "");
  return { ...values, gstHst: text(gstHstCents), pst: fillsPst(values.taxChoice) ? text(pstCents) : values.pst };
}

function taxAfter(before: PortionValues, change: Partial<PortionValues>, decimalMark: DecimalMark) {
  const { taxChoice, gstHst, pst } = change;
  if (taxChoice?.kind === "none") return { gstHst: plainDecimal(0, decimalMark), pst: "" };
  if (taxChoice === null) return { gstHst: "", pst: fillsPst(before.taxChoice) ? "" : before.pst };
  if (taxChoice) return fillsPst(before.taxChoice) ? { pst: "" } : {};
  const typed: TaxChoice = { kind: "typed" };
  if (gstHst !== undefined) return { taxChoice: gstHst.trim() ? typed : null };
  if (pst === undefined || !before.taxChoice) return {};
  // A typed PST leaves an accepted GST/HST rate to work on the rest of the amount.
  return { taxChoice: before.taxChoice.kind === "rate" ? { ...before.taxChoice, both: false } : typed };
}

/** The homes or vehicles that could share this portion on a day. */
export function recordsFor(
  { categoryId }: Pick<PortionValues, "categoryId">,
  day: Day,
  { books }: EntryContext,
): RecordShare[] {
  const kind = sharedBy(categoriesById(books.categories).get(categoryId ?? ""));
  return kind ? recordsServing(books, kind, day) : [];
}

function dropStaleRecord<Values extends PortionValues>(values: Values, day: Day, context: EntryContext): Values {
  const serves = ({ record }: RecordShare) => record.id === values.useRecordId;
  return !values.useRecordId || recordsFor(values, day, context).some(serves)
    ? values
    : { ...values, useRecordId: null };
}

function editPortion<Values extends PortionValues>(
  before: Values,
  change: Partial<PortionValues>,
  day: Day,
  context: EntryContext,
): Values {
  let after: Values = { ...before, ...change, ...taxAfter(before, change, context.decimalMark) };
  if ("amount" in change || "pst" in change || "taxChoice" in change) after = followRate(after, day, context);
  return "categoryId" in change ? dropStaleRecord(after, day, context) : after;
}

/** Brings accepted rates, and the choice of a home or vehicle, into line with the date and the amounts. */
export function refreshed(values: EntryValues, context: EntryContext): EntryValues {
  if (!isDay(values.date)) return values;
  const refresh = <Values extends PortionValues>(portion: Values) =>
    dropStaleRecord(followRate(portion, values.date, context), values.date, context);
  return { ...refresh(values), parts: values.parts.map(refresh) };
}

export const withDate = (values: EntryValues, date: EntryValues["date"], context: EntryContext) =>
  refreshed({ ...values, date }, context);

/** Changes the part at an index, or the transaction itself when `at` is null. */
export function editAt(
  values: EntryValues,
  at: number | null,
  change: Partial<PortionValues>,
  context: EntryContext,
): EntryValues {
  const day = dayOf(values.date, context);
  if (at === null) return editPortion(values, change, day, context);
  const parts = values.parts.map((part, index) => (index === at ? editPortion(part, change, day, context) : part));
  return { ...values, parts };
}

/** The same purchase again, today. */
export function duplicateValues(entry: Entry, context: EntryContext): EntryValues {
  const { books, today, decimalMark } = context;
  const isInUse = openAccounts(books.accounts).some(({ id }) => id === entry.accountId);
  const accountId = isInUse ? entry.accountId : usualAccountId(books);
  return withDate({ ...valuesOf(entry, decimalMark), accountId }, today, context);
}

/** The tax that the amount may hold, likeliest first. Empty until there is an amount on a registered business line. */
export function taxOffers(values: PortionValues, day: Day, context: EntryContext, province?: Province): TaxOption[] {
  const figures = taxFigures(values, context.decimalMark);
  if (figures.amountCents === 0 || !fieldsThatCount(values, context.books).tax) return [];
  return taxOptions(context.books, { ...values, ...figures }, day, province);
}
