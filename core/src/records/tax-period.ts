import { z } from "zod";
import { calendarDay, moment, recordId, stampFields } from "./fields";

/** Stored once a period is marked Filed or Paid. It keeps the figures that were filed. */
export const taxPeriodSchema = z.object({
  ...stampFields,
  businessId: recordId,
  start: calendarDay,
  end: calendarDay,
  dueDate: calendarDay,
  status: z.enum(["open", "closed", "filed", "paid"]),
  collectedCents: z.int(),
  itcCents: z.int(),
  filedAt: moment.nullish(),
  paidAt: moment.nullish(),
});

export type TaxPeriod = z.infer<typeof taxPeriodSchema>;
