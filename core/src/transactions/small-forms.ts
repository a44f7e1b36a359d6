import { z } from "zod";
import { blankOr, typedCents, typedQuantity } from "../money/typed-fields";
import type { DecimalMark } from "../money/typed-number";
import { centsOrZero, percentage } from "../records/fields";
import { checkTaxFits, type Portion } from "../records/transaction";
import type { TaxFigures } from "./inbox-pick";

export const businessUseForm = (decimalMark: DecimalMark) =>
  z.object({ businessUsePct: typedQuantity(decimalMark).pipe(percentage) });

/** The tax on a receipt, typed in the Inbox's category sheet. A blank is zero. */
export function typedTaxForm(portion: Portion, decimalMark: DecimalMark) {
  const tax = blankOr(typedCents(decimalMark).pipe(centsOrZero));
  return z
    .object({ gstHstCents: tax, pstCents: tax })
    .transform(({ gstHstCents, pstCents }): TaxFigures => ({
      taxChoice: { kind: gstHstCents || pstCents ? "typed" : "none" },
      gstHstCents: gstHstCents ?? 0,
      pstCents: pstCents ?? 0,
    }))
    .superRefine((figures, context) => checkTaxFits({ ...portion, ...figures }, context));
}
