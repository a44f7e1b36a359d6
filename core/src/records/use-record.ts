import { z } from "zod";
import { calendarDay, centsOrZero, positiveCents, recordId, shortText, stampFields } from "./fields";

export const HOURS_IN_A_WEEK = 168;

export const quantity = z
  .number("is_not_a_number")
  .nonnegative("must_not_be_negative")
  .max(10_000_000, "is_above_ten_million");

const year = z.int("is_not_a_year").min(1990, "is_not_a_year").max(2200, "is_not_a_year");

export const useRecordSchema = z
  .object({
    ...stampFields,
    businessId: recordId,
    kind: z.enum(["home", "vehicle"]),
    taxYear: year,
    totalQty: quantity.positive("must_be_above_zero"),
    businessQty: quantity,
    name: shortText.nullish(),
    startDate: calendarDay.nullish(),
    endDate: calendarDay.nullish(),

    /** The unit of a home's two areas. Square metres when absent. */
    areaUnit: z.enum(["m2", "ft2"]).nullish(),
    hoursPerWeek: quantity.max(HOURS_IN_A_WEEK, "is_over_168_hours").nullish(),
    qualifies: z.boolean().nullish(),
    carriedInCents: centsOrZero.nullish(),

    passenger: z.boolean().nullish(),
    acquiredYear: year.nullish(),
    listPriceCents: positiveCents.nullish(),
    openingOdometer: quantity.nullish(),
    closingOdometer: quantity.nullish(),
    /** Business kilometres are the sum of this vehicle's trips, and `businessQty` is not read. */
    usesLogbook: z.boolean().nullish(),
    /**
     * Set until a vehicle's kilometres are known: `total` while a logbook runs, `both` with only an opening reading.
     * The record then holds 0 of 1 km and no `usesLogbook`, so that every version of the app claims nothing for it.
     */
    awaiting: z.enum(["total", "both"]).nullish(),
    /** The day on which the total was last entered. One entered before the year's end is only the total so far. */
    totalAsOf: calendarDay.nullish(),
  })
  .superRefine((record, context) => {
    const refuse = (field: string, message: string) => context.addIssue({ code: "custom", path: [field], message });
    if (record.businessQty > record.totalQty) refuse("businessQty", "is_more_than_the_total");
    if (record.startDate && record.endDate && record.endDate < record.startDate)
      refuse("endDate", "is_before_the_start");
    if ((record.closingOdometer ?? Infinity) < (record.openingOdometer ?? 0)) {
      refuse("closingOdometer", "odometer_runs_backwards");
    }
  });

export type UseRecord = z.infer<typeof useRecordSchema>;
export type UseKind = UseRecord["kind"];
