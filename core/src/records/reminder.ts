import { z } from "zod";
import { moment, stampFields } from "./fields";

/** The API keeps these for any client that wants to. The app writes none: each device plans its own from the books. */
export const reminderSchema = z.object({
  ...stampFields,
  type: z.enum(["new_transactions", "deadline"]),
  fireAt: moment,
  refId: z.string().max(128),
});
