import { z } from "zod";

// A schema's messages are problem codes. The app translates them and the server spells them out.

export const MAX_AMOUNT_CENTS = 1_000_000_000;
export const MAX_DESCRIPTION_LENGTH = 120;
const MAX_NOTE_LENGTH = 2_000;
export const EARLIEST_DAY = "1990-01-01";

export const recordId = z.string().regex(/^[\w.:-]{1,128}$/, "is_not_an_id");

export const moment = z.iso.datetime({ offset: true, error: "is_not_an_iso_time" });

export const calendarDay = z.iso
  .date({ error: "is_not_a_date", abort: true })
  .refine((day) => day >= EARLIEST_DAY, "is_before_1990");

const wholeCents = z.number("is_not_a_number").max(MAX_AMOUNT_CENTS, "is_above_ten_million").int("is_not_whole_cents");

export const positiveCents = wholeCents.positive("must_be_above_zero");

export const centsOrZero = wholeCents.nonnegative("must_not_be_negative");

export const shortText = z
  .string("is_required")
  .trim()
  .min(1, "is_required")
  .max(MAX_DESCRIPTION_LENGTH, "is_over_120_characters");

export const noteText = z.string().max(MAX_NOTE_LENGTH, "is_over_2000_characters");

export const percentage = z
  .int("is_not_a_whole_percentage")
  .min(0, "is_not_a_whole_percentage")
  .max(100, "is_not_a_whole_percentage");

export const stampFields = {
  id: recordId,
  createdAt: moment.optional(),
  updatedAt: moment,
  /** Breaks a tie between two writes with the same `updatedAt`. */
  writeId: z.string().max(64).optional(),
};
