import { z } from "zod";
import { calendarDay, noteText, recordId, shortText, stampFields } from "./fields";
import { checkTaxFits, portionFields } from "./transaction";

/** A transaction that recurs monthly, on the day of the month of `firstDate`. */
export const repeatSchema = portionFields
  .extend({
    ...stampFields,
    accountId: recordId,
    description: shortText,
    note: noteText.default(""),
    firstDate: calendarDay,
    stoppedOn: calendarDay.nullish(),
  })
  .superRefine(checkTaxFits);

export type Repeat = z.infer<typeof repeatSchema>;
