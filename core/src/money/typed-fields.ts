import { z } from "zod";
import { type DecimalMark, readCents, type Reading, readQuantity } from "./typed-number";

// Form fields hold text. These turn it into numbers, which a form then pipes into the record's own rules.

function typed(read: (text: string) => Reading) {
  return z.string().transform((text, context) => {
    const reading = read(text);
    if (reading.ok) return reading.value;
    context.addIssue({ code: "custom", message: reading.problem });
    return z.NEVER;
  });
}

export const typedCents = (decimalMark: DecimalMark) => typed((text) => readCents(text, decimalMark));

export const typedQuantity = (decimalMark: DecimalMark) => typed((text) => readQuantity(text, decimalMark));

/** A field that may be left blank, which reads as null. */
export function blankOr<Value>(field: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === "" ? null : text))
    .pipe(field.nullable());
}
