import { z } from "zod";
import type { Books } from "../books/books";
import type { Day } from "../calendar/day";
import type { DecimalMark } from "../money/typed-number";
import { type SortingRule, sortingRuleSchema } from "../records/sorting-rule";
import type { TaxChoice } from "../records/transaction";
import { taxOptions } from "../sales-tax/suggestion";
import { businessUseForm } from "./small-forms";
import { PERSONAL, type Sorting } from "./sorting";

/** Stands for a tax choice in a list. Null leaves the tax to be entered. */
export function taxKey(choice: TaxChoice | null | undefined): string {
  return choice?.kind === "rate" ? `${choice.province}${choice.both ? "-both" : ""}` : (choice?.kind ?? "blank");
}

const ANY_PURCHASE = {
  classification: "business",
  categoryId: null,
  amountCents: 0,
  gstHstCents: 0,
  pstCents: 0,
} as const;

/** The home province's rates, no tax, blank, and whatever the rule has now. */
export function ruleTaxChoices(books: Books, rule: SortingRule, today: Day): (TaxChoice | null)[] {
  const usual = taxOptions(books, ANY_PURCHASE, today).map(({ choice }) => choice);
  const choices = [...usual, { kind: "none" } as const, null, rule.taxChoice ?? null];
  return [...new Map(choices.map((choice) => [taxKey(choice), choice])).values()];
}

export const ruleFormValues = ({ classification, categoryId, businessUsePct, taxChoice }: SortingRule) => ({
  classification,
  categoryId,
  businessUsePct: String(businessUsePct),
  tax: taxKey(taxChoice),
});

/** A Personal rule's other fields are out of sight, so they are not read. */
export function ruleForm(taxChoices: readonly (TaxChoice | null)[], decimalMark: DecimalMark) {
  const business = businessUseForm(decimalMark).extend({ categoryId: z.string("must_be_chosen") });
  return sortingRuleSchema
    .pick({ classification: true, categoryId: true })
    .extend({ businessUsePct: z.string(), tax: z.string() })
    .transform((values, context): Sorting => {
      if (values.classification === "personal") return PERSONAL;
      const { data, error } = business.safeParse(values);
      for (const { path, message } of error?.issues ?? []) context.addIssue({ code: "custom", path, message });
      const taxChoice = taxChoices.find((choice) => taxKey(choice) === values.tax) ?? null;
      return data ? { classification: "business", ...data, taxChoice } : z.NEVER;
    });
}
