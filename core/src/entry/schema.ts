import { z } from "zod";
import type { Day } from "../calendar/day";
import { blankOr, typedCents, typedQuantity } from "../money/typed-fields";
import type { DecimalMark } from "../money/typed-number";
import { calendarDay, centsOrZero, percentage, positiveCents } from "../records/fields";
import {
  checkTaxFits,
  classificationOfParts,
  portionFields,
  transactionSchema,
  unassignedCents,
} from "../records/transaction";
import {
  BLANK_PORTION,
  type Entry,
  type EntryContext,
  type EntryValues,
  fieldsThatCount,
  type PortionValues,
} from "./values";

const FIELD_OF_FIGURE: Record<PropertyKey, keyof PortionValues | undefined> = {
  gstHstCents: "gstHst",
  pstCents: "pst",
};

function typedPortion(decimalMark: DecimalMark) {
  const tax = blankOr(typedCents(decimalMark).pipe(centsOrZero));
  const { direction, classification, categoryId, taxChoice, useRecordId } = portionFields.shape;
  return z
    .object({
      amount: typedCents(decimalMark).pipe(positiveCents),
      gstHst: tax,
      pst: tax,
      businessUse: blankOr(typedQuantity(decimalMark).pipe(percentage)),
      ...{ direction, classification, categoryId, taxChoice, useRecordId },
    })
    .transform(({ amount, gstHst, pst, businessUse, ...sorting }) => ({
      ...sorting,
      amountCents: amount,
      gstHstCents: gstHst ?? 0,
      pstCents: pst ?? 0,
      businessUsePct: businessUse ?? 100,
    }))
    .superRefine(checkTaxFits);
}

const TYPED_PORTION = { ".": typedPortion("."), ",": typedPortion(",") };

const NO_TAX = { gstHst: "", pst: "", taxChoice: null };

/** A field that is out of sight never stands in the way of a save. Sound tax figures are kept for a later re-sort. */
export function readPortion(values: PortionValues, { books, decimalMark }: EntryContext) {
  const counts = fieldsThatCount(values, books);
  const counted = counts.businessUse ? values : { ...values, businessUse: "" };
  const read = TYPED_PORTION[decimalMark].safeParse(counted);
  return read.success || counts.tax ? read : TYPED_PORTION[decimalMark].safeParse({ ...counted, ...NO_TAX });
}

export const isDay = (date: string): date is Day => calendarDay.safeParse(date).success;

const { date, description, accountId, note } = transactionSchema.shape;
const details = z.object({ date, description, accountId, note });

/** The form's values to an entry. Every problem is reported at once, at the field that holds it. */
export function entrySchema(context: EntryContext) {
  return z.custom<EntryValues>().transform((values, { addIssue }): Entry => {
    const refuse = (path: PropertyKey[], message: string) => addIssue({ code: "custom", path, message });
    function accepted<Data>({ data, error }: z.ZodSafeParseResult<Data>, ...at: PropertyKey[]): Data | undefined {
      for (const { path, message } of error?.issues ?? []) {
        refuse([...at, ...path.map((key) => FIELD_OF_FIGURE[key] ?? key)], message);
      }
      return data;
    }

    const isSplit = values.parts.length > 0;
    const own = isSplit ? { ...BLANK_PORTION, amount: values.amount, direction: values.direction } : values;
    const whole = accepted(readPortion(own, context));
    const written = accepted(details.safeParse(values));
    if (values.date > context.today && isDay(values.date)) refuse(["date"], "is_later_than_today");
    const parts = values.parts.flatMap((part, index) => {
      const portion = accepted(readPortion(part, context), "parts", index);
      return portion ? [{ ...part.saved, ...portion }] : [];
    });
    if (!whole || parts.length < values.parts.length) return z.NEVER;
    if (isSplit && unassignedCents(whole, parts) !== 0) refuse(["parts"], "parts_must_add_up_to_the_amount");
    if (!written) return z.NEVER;
    return {
      ...whole,
      ...written,
      ...(isSplit ? { parts, classification: classificationOfParts(parts) } : { parts: null }),
    };
  });
}

/** What a form would save if its words were in order, to show its effect on the figures while it is being filled. */
export function figuresSoFar(values: EntryValues, context: EntryContext): Entry | undefined {
  return entrySchema(context).safeParse({ ...values, description: "…", note: "" }).data;
}
