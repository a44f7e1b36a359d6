import { z } from "zod";

export const emailAddress = z
  .string("is_required")
  .trim()
  .toLowerCase()
  .max(254, "is_not_an_email_address")
  .pipe(z.email("is_not_an_email_address"));

export const newPassword = z.string("is_required").min(10, "is_under_10_characters").max(200, "is_over_200_characters");

/** People paste a code with the spaces that their mail program added. */
export const signInCode = z
  .string("is_required")
  .transform((code) => code.replace(/[\s-]/g, ""))
  .pipe(z.string().regex(/^\d{6}$/, "is_not_six_digits"));
