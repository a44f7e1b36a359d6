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
  /** Absent means the same day as `dueDate`. */
  paymentDueDate: calendarDay.nullish(),
  salesCents: z.int().nullish(),
  /** Set on a Quebec registrant's period. */
  qstCollectedCents: z.int().nullish(),
  qstRefundCents: z.int().nullish(),
  filedAt: moment.nullish(),
  paidAt: moment.nullish(),
});

export type TaxPeriod = z.infer<typeof taxPeriodSchema>;

// A client that knows only `status` sends neither time.
const knowsTimes = ({ filedAt, paidAt }: TaxPeriod) => filedAt !== undefined || paidAt !== undefined;

export function filedAtOf(period: TaxPeriod): string | null {
  if (knowsTimes(period)) return period.filedAt ?? null;
  return period.status === "filed" || period.status === "paid" ? period.updatedAt : null;
}

export function paidAtOf(period: TaxPeriod): string | null {
  if (knowsTimes(period)) return period.paidAt ?? null;
  return period.status === "paid" ? period.updatedAt : null;
}
