import type { Portion } from "@tracker/core/records/transaction";
import { useFormat } from "@/lib/i18n/format";
import { AppText } from "../ui/AppText";

/** Money in is green, with a plus sign. */
export function SignedAmount({ of }: { of: Pick<Portion, "amountCents" | "direction"> }) {
  const format = useFormat();
  const isIncome = of.direction === "income";
  return (
    <AppText variant="strong" tone={isIncome ? "positive" : "text"} figure>
      {(isIncome ? format.signedMoney : format.money)(of.amountCents)}
    </AppText>
  );
}
