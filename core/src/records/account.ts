import { z } from "zod";
import { importChoicesSchema } from "../statements/choices";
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
  /** What the server calls the bank and this account, so that relinking finds them again. */
  institutionId: z.string().max(200).optional(),
  externalId: z.string().max(256).optional(),
  /** Hashes of the account numbers in the statements that were imported into it. */
  statementKeys: z.array(recordId).optional(),
  /** The layouts of those statements, each with what the user chose for it. */
  importChoices: z.record(recordId, importChoicesSchema).optional(),
  /** A removed account stays on record so that its kept transactions keep its name. */
  removed: z.boolean().optional(),
});

export type Account = z.infer<typeof accountSchema>;
export type LinkStatus = Account["linkStatus"];
