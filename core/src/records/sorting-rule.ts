import { z } from "zod";
import { percentage, recordId, shortText, stampFields } from "./fields";
import { DIRECTIONS, taxChoiceSchema } from "./transaction";

/** "Always do this" for one merchant. */
export const sortingRuleSchema = z.object({
  ...stampFields,
  /** Of the transaction that it was made from. The merchant is read from it anew, since that reading improves. */
  description: shortText,
  /** Only a label. */
  merchantName: shortText,
  direction: z.enum(DIRECTIONS),
  classification: z.enum(["business", "personal"]),
  categoryId: recordId.nullable(),
  businessUsePct: percentage,
  taxChoice: taxChoiceSchema.nullish(),
});

export type SortingRule = z.infer<typeof sortingRuleSchema>;
