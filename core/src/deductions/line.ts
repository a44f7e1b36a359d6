// One line's deduction and credit. Input tax credits follow business use: Excise Tax Act 169, and 199(2) for
// equipment. Meals count at half: Income Tax Act 67.1 and Excise Tax Act 236.
import type { Books } from "../books/books";
import type { Day } from "../calendar/day";
import { taxYearOf } from "../calendar/fiscal-year";
import { categoriesById, type Category } from "../categories/catalogue";
import { type Fraction, multiply, ONE, ratio, scaleCents, ZERO } from "../money/fraction";
import type { Business } from "../records/business";
import type { Portion } from "../records/transaction";
import type { UseKind } from "../records/use-record";
import { isRegisteredOn, usesQst } from "../sales-tax/registration";
import { type Amounts, noAmounts } from "./amounts";
import { findLineUse, type LineUse, recordShares, type RecordShare } from "./use-share";

const NOTHING: Readonly<Amounts> = noAmounts();
const HALF = ratio(1, 2);
const PERCENTS = Array.from({ length: 101 }, (_, percent) => ratio(percent, 100));

/** A line's figures, with the steps that led to them. */
export interface LineFigures {
  /** Undefined on an uncategorized line, which a filing period counts as plain and a report leaves out. */
  readonly category: Category | undefined;
  /** Which side of the books it is on. Null for what counts nowhere, such as a transfer. */
  readonly side: "income" | "expense" | null;
  readonly isRefund: boolean;
  readonly isRegistered: boolean;
  readonly businessUsePct: number;
  /** Meals and entertainment. */
  readonly isHalved: boolean;
  /** Set where a home's or a vehicle's share applies. */
  readonly use: LineUse | null;
  readonly amounts: Readonly<Amounts>;
}

/** The kind of use record whose share a category takes, if any. */
export function sharedBy(category: Category | undefined): UseKind | null {
  return category?.rule === "home" || category?.rule === "vehicle" ? category.rule : null;
}

export function lineUse(business: Business, shares: readonly RecordShare[], kind: UseKind, line: Portion, date: Day) {
  return findLineUse(shares, kind, taxYearOf(date, business.fiscalYearStart), date, line.useRecordId);
}

// Subtracting from zero never gives -0, which would print as "-$0.00".
const signed = (cents: number, isRefund: boolean) => (isRefund ? 0 - cents : cents);

const scaled = (cents: number, by: Fraction) => (cents === 0 ? 0 : scaleCents(cents, by));

function lineAmounts(business: Business, portion: Portion, line: Omit<LineFigures, "amounts">): Amounts {
  const amounts = noAmounts();
  const { category, isRefund, isRegistered, businessUsePct, use } = line;
  const amount = signed(portion.amountCents, isRefund);
  amounts.amountCents = amount;
  if (!line.side) return amounts;

  const typedGst = signed(portion.gstHstCents, isRefund);
  const provincial = signed(portion.pstCents, isRefund);
  const gst = isRegistered ? typedGst : 0;
  const qst = isRegistered && usesQst(business) ? provincial : 0;

  if (line.side === "income") {
    amounts.salesCents = amount - gst - provincial;
    amounts.incomeCents = category?.group === "capital" ? 0 : amounts.salesCents;
    amounts.collectedCents = gst;
    amounts.qstCollectedCents = qst;
    amounts.pstCollectedCents = provincial - qst;
    amounts.unregisteredTaxCents = typedGst - gst;
    return amounts;
  }

  const cost = amount - gst - qst;
  const ownUse = PERCENTS[businessUsePct] ?? ratio(businessUsePct, 100);
  amounts.costCents = cost;
  amounts.businessCostCents = businessUsePct === 100 ? cost : scaled(cost, ownUse);
  amounts.untaxedCostHundredths = businessUsePct && (amount - typedGst - provincial) * businessUsePct;
  amounts.taxPaidCents = gst;
  amounts.pstPaidCents = provincial - qst;

  let claimed = ownUse;
  if (category?.group === "capital") {
    claimed = category.rule === "equipment" && businessUsePct > 50 ? ONE : ZERO;
  } else if (use || line.isHalved) {
    claimed = multiply(ownUse, use ? use.share : HALF);
    amounts.deductibleCents = scaled(cost, claimed);
  } else {
    amounts.deductibleCents = amounts.businessCostCents;
  }
  amounts.itcCents = scaled(gst, claimed);
  amounts.qstRefundCents = scaled(qst, claimed);
  return amounts;
}

/** `lineFigures` for a loop, which looks up the category and the shares itself. */
export function figureLine(
  business: Business,
  shares: readonly RecordShare[],
  portion: Portion,
  date: Day,
  category: Category | undefined,
): LineFigures {
  const kind = category?.kind ?? portion.direction;
  const side = kind === "either" ? null : kind;
  const useKind = sharedBy(category);
  const line = {
    category,
    side,
    isRefund: side !== null && side !== portion.direction,
    isRegistered: isRegisteredOn(business, date),
    businessUsePct: portion.businessUsePct,
    isHalved: category?.rule === "half",
    use: useKind && lineUse(business, shares, useKind, portion, date),
    amounts: NOTHING,
  };
  line.amounts = lineAmounts(business, portion, line);
  return line;
}

/** How a transaction or a part, saved or not, counts on a date. Null unless it is classified as business. */
export function lineFigures(books: Books, portion: Portion, date: Day): LineFigures | null {
  if (portion.classification !== "business") return null;
  const category = categoriesById(books.categories).get(portion.categoryId ?? "");
  return figureLine(books.business, recordShares(books), portion, date, category);
}
