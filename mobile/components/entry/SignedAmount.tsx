import { type Portion, signedCents } from "@tracker/core/records/transaction";
import { amountLabel } from "@/lib/transactions/wording";
import { AppText } from "../ui/AppText";

export function SignedAmount({ of }: { of: Pick<Portion, "amountCents" | "direction"> }) {
  return (
    <AppText variant="strong" tone={of.direction === "income" ? "positive" : "text"} figure>
      {amountLabel(signedCents(of))}
    </AppText>
  );
}
