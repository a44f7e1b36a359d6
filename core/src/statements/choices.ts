import { z } from "zod";

export const DATE_ORDERS = ["mdy", "dmy", "ymd"] as const;
export const ASSIGNABLE_COLUMNS = ["date", "description", "amount", "out", "in"] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];
type AssignableColumn = (typeof ASSIGNABLE_COLUMNS)[number];

/** What the user said about a file, over what the reader worked out. A null column is one not to use. */
export const importChoicesSchema = z.object({
  dateOrder: z.enum(DATE_ORDERS).optional(),
  outIsPositive: z.boolean().optional(),
  columns: z.partialRecord(z.enum(ASSIGNABLE_COLUMNS), z.int().nonnegative().nullable()).optional(),
});

export type ImportChoices = z.infer<typeof importChoicesSchema>;

/** A file has one signed amount or a pair of columns, so naming one kind lets go of the other. */
export function withColumn(choices: ImportChoices, role: AssignableColumn, column: number | null): ImportChoices {
  const isMoney = column !== null && role !== "date" && role !== "description";
  const released = role === "amount" ? { out: null, in: null } : { amount: null };
  return {
    dateOrder: role === "date" ? undefined : choices.dateOrder,
    outIsPositive: isMoney ? undefined : choices.outIsPositive,
    columns: { ...choices.columns, ...(isMoney && released), [role]: column },
  };
}
