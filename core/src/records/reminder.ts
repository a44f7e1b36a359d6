import { z } from "zod";
import { moment, stampFields } from "./fields";

export const reminderSchema = z.object({
  ...stampFields,
  type: z.enum(["new_transactions", "deadline"]),
  fireAt: moment,
  refId: z.string().max(128),
});

export type Reminder = z.infer<typeof reminderSchema>;
