import { z } from "zod";
import { moment, recordId, shortText, stampFields } from "./fields";

export const ACCOUNT_TYPES = ["chequing", "savings", "credit"] as const;

export type AccountType = (typeof ACCOUNT_TYPES)[number];

/** The manual account that every business starts with. */
export const FIRST_ACCOUNT_ID = "account-manual";

export const accountSchema = z.object({
  ...stampFields,
  businessId: recordId,
  name: shortText,
  institution: z.string().max(120, "is_over_120_characters").default(""),
  mask: z.string().max(4, "is_over_4_characters").default(""),
  type: z.enum(ACCOUNT_TYPES),
  currency: z.literal("CAD", "must_be_canadian_dollars"),
  source: z.enum(["linked", "manual"]),
  linkStatus: z.enum(["active", "needs_reauth", "disconnected"]).default("active"),
  businessOnly: z.boolean().default(false),
  lastSyncAt: moment.nullable().default(null),
  linkId: recordId.optional(),
  /** A removed account stays on record so that its kept transactions keep its name. */
  removed: z.boolean().optional(),
});

export type Account = z.infer<typeof accountSchema>;
