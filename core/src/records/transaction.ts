import { z } from "zod";
import { PROVINCES } from "./business";
import {
  calendarDay,
  centsOrZero,
  noteText,
  percentage,
  positiveCents,
  recordId,
  shortText,
  stampFields,
} from "./fields";

export const DIRECTIONS = ["expense", "income"] as const;
export const CLASSIFICATIONS = ["business", "personal", "unsorted"] as const;
export const MAX_PARTS = 50;

export type Direction = (typeof DIRECTIONS)[number];
export type Classification = (typeof CLASSIFICATIONS)[number];

/** How the tax figures came about. Without one, a zero means that the tax was never entered. */
export const taxChoiceSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("none") }),
  z.object({ kind: z.literal("typed") }),
  /** An accepted suggestion, which follows the amount. `both` adds the provincial tax. */
  z.object({ kind: z.literal("rate"), province: z.enum(PROVINCES), both: z.boolean() }),
]);

export type TaxChoice = z.infer<typeof taxChoiceSchema>;

/** What a whole transaction and a part of a split one have in common. */
export const portionFields = z.object({
  amountCents: positiveCents,
  direction: z.enum(DIRECTIONS),
  classification: z.enum(CLASSIFICATIONS),
  categoryId: recordId.nullable().default(null),
  businessUsePct: percentage.default(100),
  gstHstCents: centsOrZero.default(0),
  pstCents: centsOrZero.default(0),
  taxChoice: taxChoiceSchema.nullish(),
  useRecordId: recordId.nullish(),
});

export type Portion = z.infer<typeof portionFields>;

/** Money in is positive. */
export function signedCents({ amountCents, direction }: Pick<Portion, "amountCents" | "direction">): number {
  return direction === "income" ? amountCents : -amountCents;
}

type Signed = Parameters<typeof signedCents>[0];

/** What the parts leave of the whole. Money in is positive. */
export function unassignedCents(whole: Signed, parts: readonly Signed[]): number {
  return parts.reduce((left, part) => left - signedCents(part), signedCents(whole));
}

export function checkTaxFits(portion: Portion, context: z.RefinementCtx): void {
  if (portion.amountCents > 0 && portion.gstHstCents + portion.pstCents >= portion.amountCents) {
    const field = portion.gstHstCents > 0 ? "gstHstCents" : "pstCents";
    context.addIssue({ code: "custom", path: [field], message: "tax_must_be_less_than_the_amount" });
  }
}

export const transactionSchema = portionFields
  .extend({
    ...stampFields,
    accountId: recordId,
    externalId: z.string().max(256).nullable().default(null),
    date: calendarDay,
    description: shortText,
    note: noteText.default(""),
    /** When there are parts, they alone count, and the transaction's own category and tax do not. */
    parts: z.array(portionFields.loose().superRefine(checkTaxFits)).max(MAX_PARTS, "has_over_50_parts").nullish(),
    /** Absent on a typed transaction. */
    origin: z.enum(["linked", "imported", "repeat"]).optional(),
    repeatId: recordId.nullish(),
    /** The rule that sorted it, until someone sorts it by hand. */
    ruleId: recordId.nullish(),
  })
  .superRefine((transaction, context) => {
    checkTaxFits(transaction, context);
    const { parts } = transaction;
    if (parts?.length && unassignedCents(transaction, parts) !== 0) {
      context.addIssue({ code: "custom", path: ["parts"], message: "parts_must_add_up_to_the_amount" });
    }
  });

export type Transaction = z.infer<typeof transactionSchema>;

/** The parts of a split transaction, or else the transaction itself. */
export function portionsOf(transaction: Portion & Pick<Transaction, "parts">): readonly Portion[] {
  return transaction.parts?.length ? transaction.parts : [transaction];
}

/** A split transaction stays in the Inbox while any part is unsorted, and is business if any part is. */
export function classificationOfParts(parts: readonly Portion[]): Classification {
  const has = (wanted: Classification) => parts.some(({ classification }) => classification === wanted);
  return has("unsorted") ? "unsorted" : has("business") ? "business" : "personal";
}

export function isTaxEntered(portion: Portion): boolean {
  return portion.gstHstCents > 0 || Boolean(portion.taxChoice);
}
