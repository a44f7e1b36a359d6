import type { z } from "zod";
import { typedQuantity } from "../money/typed-fields";
import type { DecimalMark } from "../money/typed-number";
import { toKm, toMetres } from "./distance";

/** A typed distance, area or number of hours, held to a record's own rule for it. */
export function typedMeasure(decimalMark: DecimalMark, rule: z.ZodType<number, number>) {
  return typedQuantity(decimalMark)
    .pipe(rule)
    .refine((value) => toKm(toMetres(value)) === value, "has_more_than_three_decimals");
}

/** What a field starts with. Reading it back gives the same value. */
export function measureText(value: number | null | undefined, decimalMark: DecimalMark): string {
  return String(value ?? "").replace(".", decimalMark);
}

/** Reads a form field by field, so that a hidden field is skipped and every problem shows at once. */
export function answerReader<Answers extends object>(answers: Answers, context: z.RefinementCtx) {
  type Field = keyof Answers & string;
  const refused = new Set<Field>();

  function refuse(field: Field, message: string): void {
    if (!refused.has(field)) context.addIssue({ code: "custom", path: [field], message });
    refused.add(field);
  }

  /** Undefined when the field is refused. */
  function read<Value>(field: Field, schema: z.ZodType<Value>): Value | undefined {
    const { data, error } = schema.safeParse(answers[field]);
    for (const { message } of error?.issues ?? []) refuse(field, message);
    return data;
  }

  return { read, refuse, hasRefused: () => refused.size > 0 };
}

export type AnswerReader<Answers extends object> = ReturnType<typeof answerReader<Answers>>;
