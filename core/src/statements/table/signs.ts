import { foldText } from "../../text/fold";
import type { Entry } from "../accept-row";
import type { BankLayout } from "./bank-layouts";

const ROWS_WEIGHED = 500;
const MONEY_IN =
  /thank you|merci|(?:payment|paiement) (?:received|recu|from)|\b(?:deposit|depot|payroll|refund|remboursement|received?|recu|credit$)\b/;
const MONEY_OUT = /\b(?:purchase|achat|withdrawal|retrait|fees?|frais|charge|bill payment|facture|debit$)\b/;

const wordsOf = ({ description, kind = "" }: Entry) => foldText(`${description} ${kind}`.trim());
const saysMoneyIn = (entry: Entry) => MONEY_IN.test(wordsOf(entry));

/** Above zero where the rows' own words say that a positive figure is money out, and below where they say money in. */
function weighWords(entries: readonly Entry[]): number {
  return entries.reduce((lead, entry) => {
    const outward = saysMoneyIn(entry) ? -1 : Number(MONEY_OUT.test(wordsOf(entry)));
    return lead + outward * Math.sign(entry.amount.cents);
  }, 0);
}

/** Whether a positive figure is money out, for a file with one signed column or with columns that were guessed. */
export function findSigns(
  allEntries: readonly Entry[],
  layout: BankLayout | undefined,
): { outIsPositive: boolean; isSure: boolean } {
  const entries = allEntries.slice(0, ROWS_WEIGHED).filter(({ amount }) => amount.cents && !amount.direction);
  if (entries.length === 0) return { outIsPositive: layout?.outIsPositive ?? false, isSure: true };
  const lead = weighWords(entries);
  const positive = entries.filter(({ amount }) => amount.cents > 0).length / entries.length;

  if (layout) {
    // A card that mostly takes money in has had its signs changed since the download, or is another bank's.
    const outIsPositive = layout.outIsPositive ?? false;
    const [inward, support] = outIsPositive ? [1 - positive, lead] : [positive, -lead];
    const isOdd = support < 0 ? inward > 0.5 : support === 0 && inward === 1 && entries.length >= 3;
    return { outIsPositive, isSure: !(layout.type === "credit" && isOdd) };
  }
  // Where only the credits are marked, the rest is money out.
  const marked = allEntries.find(({ amount }) => amount.direction)?.amount.direction;
  if (marked && positive === 1) return { outIsPositive: marked === "income", isSure: true };
  // Most rows of most accounts are money out, so words that say otherwise are put to the user.
  if (lead > 0) return { outIsPositive: true, isSure: positive >= 0.5 && (positive < 1 || !entries.some(saysMoneyIn)) };
  if (lead < 0) return { outIsPositive: false, isSure: positive < 1 || entries.every(saysMoneyIn) };
  return { outIsPositive: positive > 0.5, isSure: positive <= 0.5 };
}
