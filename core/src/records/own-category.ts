import { z } from "zod";
import { recordId, shortText, stampFields } from "./fields";

/** A category that the user named. It counts exactly as the built-in one that it stands under. */
export const ownCategorySchema = z.object({
  ...stampFields,
  label: shortText,
  kind: z.enum(["expense", "income"]),
  formLine: z.string().max(8),
  parentId: recordId.optional(),
  hidden: z.boolean().optional(),
});

export type OwnCategory = z.infer<typeof ownCategorySchema>;
