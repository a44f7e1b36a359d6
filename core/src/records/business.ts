import { z } from "zod";
import { calendarDay, recordId, shortText, stampFields } from "./fields";

export const PROVINCES = ["AB", "BC", "MB", "NB", "NL", "NS", "NT", "NU", "ON", "PE", "QC", "SK", "YT"] as const;
export const STRUCTURES = ["sole", "registered", "incorporated"] as const;
export const FILING_FREQUENCIES = ["monthly", "quarterly", "annual"] as const;
export const OCCUPATIONS = [
  "freelancer",
  "consultant",
  "contract-worker",
  "rideshare-driver",
  "designer",
  "real-estate-agent",
  "architect",
  "performer",
  "artist",
  "fitness-instructor",
  "other",
] as const;

export type Province = (typeof PROVINCES)[number];
export type Structure = (typeof STRUCTURES)[number];
export type FilingFrequency = (typeof FILING_FREQUENCIES)[number];
export type Occupation = (typeof OCCUPATIONS)[number];

/** A user has one business, so every device gives it the same id. */
export const BUSINESS_ID = "business";

// Checked against a common year, which rules out February 29.
const fiscalStart = z.string().refine((start) => calendarDay.safeParse(`2001-${start}`).success, "is_not_a_year_start");

export const businessFields = z.object({
  name: shortText,
  structure: z.enum(STRUCTURES, "must_be_chosen"),
  province: z.enum(PROVINCES, "must_be_chosen"),
  occupation: z.enum(OCCUPATIONS).nullish(),
  salesTaxRegistered: z.boolean("must_be_chosen"),
  filingFrequency: z.enum(FILING_FREQUENCIES).nullable().default(null),
  registrationDate: calendarDay.nullable().default(null),
  /** The last registered day. `salesTaxRegistered` stays true, since earlier periods still count. */
  registrationEndDate: calendarDay.nullish(),
  fiscalYearStart: fiscalStart,
});

export function checkRegistration(business: z.infer<typeof businessFields>, context: z.RefinementCtx): void {
  if (!business.salesTaxRegistered) return;
  const refuse = (field: string, message: string) => context.addIssue({ code: "custom", path: [field], message });
  if (!business.filingFrequency) refuse("filingFrequency", "must_be_chosen");
  if (!business.registrationDate) refuse("registrationDate", "is_required");
  else if (business.registrationEndDate && business.registrationEndDate < business.registrationDate) {
    refuse("registrationEndDate", "is_before_the_start");
  }
}

export const businessSchema = businessFields
  .extend({ ...stampFields, userId: recordId.optional() })
  .superRefine(checkRegistration);

export type Business = z.infer<typeof businessSchema>;
