import { z } from "zod";
import { accountSchema } from "../records/account";

const { name, type, institution, mask } = accountSchema.shape;

export const renameFormSchema = z.object({ name, type, institution: institution.unwrap().trim(), mask: mask.unwrap() });

export const accountFormSchema = renameFormSchema.extend({
  mask: z
    .string()
    .trim()
    .regex(/^(?:\d{4})?$/, "is_not_four_digits"),
});
