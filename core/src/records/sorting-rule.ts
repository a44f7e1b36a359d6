import { z } from "zod";
import { percentage, recordId, shortText, stampFields } from "./fields";
import { DIRECTIONS, taxChoiceSchema } from "./transaction";

/** "Always do this" for one merchant. */
export const sortingRuleSchema = z.object({
  ...stampFields,
  merchantKey: shortText,
  merchantName: shortText,
  direction: z.enum(DIRECTIONS),
  classification: z.enum(["business", "personal"]),
  categoryId: recordId.nullable(),
  businessUsePct: percentage,
  taxChoice: taxChoiceSchema.nullish(),
});

export type SortingRule = z.infer<typeof sortingRuleSchema>;
