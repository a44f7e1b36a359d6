import { z } from "zod";
import { calendarDay, recordId, shortText, stampFields } from "./fields";
import { quantity } from "./use-record";

export const tripSchema = z.object({
  ...stampFields,
  useRecordId: recordId,
  date: calendarDay,
  destination: shortText,
  purpose: shortText,
  /** The whole distance driven, the way back included. */
  km: quantity.positive("must_be_above_zero"),
  roundTrip: z.boolean().default(false),
  startOdometer: quantity.nullish(),
  endOdometer: quantity.nullish(),
});

export type Trip = z.infer<typeof tripSchema>;
