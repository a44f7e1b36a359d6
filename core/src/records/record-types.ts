import type { z } from "zod";
import type { Day } from "../calendar/day";
import { accountSchema } from "./account";
import { businessSchema } from "./business";
import { ownCategorySchema } from "./own-category";
import { reminderSchema } from "./reminder";
import { repeatSchema } from "./repeat";
import { sortingRuleSchema } from "./sorting-rule";
import { taxPeriodSchema } from "./tax-period";
import { transactionSchema } from "./transaction";
import { tripSchema } from "./trip";
import { useRecordSchema } from "./use-record";

const SCHEMAS = {
  business: businessSchema,
  account: accountSchema,
  transaction: transactionSchema,
  category: ownCategorySchema,
  useRecord: useRecordSchema,
  trip: tripSchema,
  taxPeriod: taxPeriodSchema,
  reminder: reminderSchema,
  rule: sortingRuleSchema,
  repeat: repeatSchema,
};

export type RecordType = keyof typeof SCHEMAS;
export type RecordOf<T extends RecordType> = z.infer<(typeof SCHEMAS)[T]>;

/** A record before the store stamps it. */
export type Draft<T extends RecordType> = T extends RecordType
  ? Omit<RecordOf<T>, "createdAt" | "updatedAt" | "writeId">
  : never;

export const RECORD_TYPES = Object.keys(SCHEMAS) as RecordType[];

export const isRecordType = (type: string): type is RecordType => Object.hasOwn(SCHEMAS, type);

export interface FieldProblem {
  field: string;
  problem: string;
}

export type Checked<T extends RecordType> = { ok: true; record: RecordOf<T> } | { ok: false; problems: FieldProblem[] };

/**
 * The one check that a record passes on the device and on the server. Fields that this version does not know are
 * kept, so that an older phone does not erase a newer one's.
 */
export function checkRecord<T extends RecordType>(type: T, input: object, today: Day): Checked<T> {
  const parsed = SCHEMAS[type].safeParse(input);
  if (!parsed.success) {
    const problems = parsed.error.issues.map(({ path, message }) => ({ field: path.join("."), problem: message }));
    return { ok: false, problems };
  }
  if ("date" in parsed.data && parsed.data.date > today) {
    return { ok: false, problems: [{ field: "date", problem: "is_later_than_today" }] };
  }
  return { ok: true, record: { ...input, ...parsed.data } as RecordOf<T> };
}

export function describeProblems(problems: readonly FieldProblem[]): string {
  return problems.map(({ field, problem }) => `${field}: ${problem.replaceAll("_", " ")}`).join("; ");
}
