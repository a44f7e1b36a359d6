import type { Books } from "../books/books";
import type { Day } from "../calendar/day";
import { categoriesById } from "../categories/catalogue";
import { divide, fractionOf, scaleCents } from "../money/fraction";
import type { Province } from "../records/business";
import type { Portion, TaxChoice } from "../records/transaction";
import { hundredPlus, type SalesTaxRates, salesTaxRates } from "./rates";
import { isRegisteredOn, usesQst } from "./registration";

type TaxFields = Pick<Portion, "amountCents" | "gstHstCents" | "pstCents" | "taxChoice">;

export interface TaxOption {
  readonly choice: TaxChoice;
  readonly gstHstCents: number;
  readonly pstCents: number;
  /** The names and percentages behind the figures. Null for "no tax". */
  readonly rates: SalesTaxRates | null;
}

function taxInside(cents: number, percent: number, otherPercent = 0): number {
  return scaleCents(cents, divide(fractionOf(percent), hundredPlus(percent, otherPercent)));
}

const includesProvincial = (choice: Portion["taxChoice"]) => choice?.kind === "rate" && choice.both;

/**
 * The portion with its two tax figures filled from a choice: its own, after a change of amount or date, or a new one.
 * Typed figures, and a portion with no choice, stay as they are.
 */
export function withTaxChoice<P extends TaxFields>(portion: P, date: Day, taxChoice = portion.taxChoice): P {
  if (!taxChoice) return portion;
  if (taxChoice.kind === "typed") return { ...portion, taxChoice };
  if (taxChoice.kind === "none") return { ...portion, taxChoice, gstHstCents: 0, pstCents: 0 };

  const { amountCents } = portion;
  const { gstHstPercent, provincialPercent } = salesTaxRates(taxChoice.province, date);
  if (taxChoice.both) {
    const gstHstCents = taxInside(amountCents, gstHstPercent, provincialPercent);
    return { ...portion, taxChoice, gstHstCents, pstCents: taxInside(amountCents, provincialPercent, gstHstPercent) };
  }
  // Provincial tax that an earlier suggestion filled in was not typed, so it goes with that suggestion.
  const pstCents = includesProvincial(portion.taxChoice) ? 0 : portion.pstCents;
  const gstHstCents = taxInside(Math.max(amountCents - pstCents, 0), gstHstPercent);
  return { ...portion, taxChoice, gstHstCents, pstCents };
}

function rateChoices(province: Province, rates: SalesTaxRates): TaxChoice[] {
  const federal: TaxChoice = { kind: "rate", province, both: false };
  if (!rates.provincialName) return [federal];
  const both: TaxChoice = { kind: "rate", province, both: true };
  return usesQst({ province }) ? [both, federal] : [federal, both];
}

/**
 * The tax that an amount may hold, likeliest first, with "no tax" among the choices. Empty unless the portion is a
 * registered business line. Pass `province` for a trip or a client elsewhere.
 */
export function taxOptions(
  { business, categories }: Pick<Books, "business" | "categories">,
  portion: TaxFields & Pick<Portion, "classification" | "categoryId">,
  date: Day,
  province: Province = business.province,
): TaxOption[] {
  if (portion.classification !== "business" || !isRegisteredOn(business, date)) return [];
  const rates = salesTaxRates(province, date);
  const taxed = rateChoices(province, rates);
  const none: TaxChoice = { kind: "none" };
  const usuallyTaxed = categoriesById(categories).get(portion.categoryId ?? "")?.usuallyTaxed ?? true;
  return (usuallyTaxed ? [...taxed, none] : [none, ...taxed]).map((choice) => {
    const { gstHstCents, pstCents } = withTaxChoice(portion, date, choice);
    return { choice, gstHstCents, pstCents, rates: choice === none ? null : rates };
  });
}
