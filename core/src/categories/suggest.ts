import type { Books } from "../books/books";
import type { Direction, Transaction } from "../records/transaction";
import { foldText } from "../text/fold";
import { BUILT_IN_CATEGORIES, type BuiltInCategoryId, categoriesById } from "./catalogue";
import { type LastChoice, lastChoiceFor } from "./history";
import { readingOf } from "./merchant";
import { payoutVerdict } from "./recognize";
import { hasOtherLeg } from "./transfers";

/** A transaction, saved or still being typed. */
export type Subject = Pick<Transaction, "description" | "direction" | "amountCents"> &
  Partial<Pick<Transaction, "date" | "id" | "accountId">>;

/** `timesRunning` is 0 unless the reason is the user's history. */
export interface Suggestion extends LastChoice {
  readonly reason: "history" | "transfer" | "merchant";
}

const REFUND_WORDING = /refund|return|reversal|rebate|rembours|retour|correction/;

/** Money in: a payout, a refund from a shop, or a client, of whom the tables know nothing. */
function incomingVerdict(description: string, isOnCard: boolean) {
  const { payee, chain, verdict } = readingOf(description);
  const isRefund = isOnCard || REFUND_WORDING.test(foldText(description));
  const payout = isRefund ? undefined : payoutVerdict(payee);
  if (payout) return payout;
  const goesBothWays = BUILT_IN_CATEGORIES.some(({ id, kind }) => id === verdict && kind === "either");
  // A café that pays its designer is a client, not a refund.
  return isRefund || chain || payee.processor || goesBothWays ? verdict : undefined;
}

/** The category that a description points to, with no history. */
export function suggestCategory(
  description: string,
  direction: Direction = "expense",
  isOnCard = false,
): BuiltInCategoryId | null {
  const verdict = direction === "expense" ? readingOf(description).verdict : incomingVerdict(description, isOnCard);
  return !verdict || verdict === "none" ? null : verdict;
}

function fromHistory(books: Books, subject: Subject): Suggestion | null {
  const last = lastChoiceFor(books, subject);
  if (!last || categoriesById(books.categories).get(last.categoryId ?? "")?.own?.hidden) return null;
  return { ...last, reason: "history" };
}

/**
 * The user's own history first, then a matching transfer, then the tables. It only ever suggests. `businessOnly` is
 * for when the user has already said Business, and passes over a history of Personal.
 */
export function suggestFor(books: Books, subject: Subject, { businessOnly = false } = {}): Suggestion | null {
  const { description, direction, date, accountId } = subject;
  if (!description.trim()) return null;
  const recall = (way: Direction) => {
    const last = fromHistory(books, { ...subject, direction: way });
    return businessOnly && !last?.categoryId ? null : last;
  };
  const remembered = recall(direction);
  if (remembered) return remembered;

  const fresh = { classification: "business", businessUsePct: 100, taxChoice: null, timesRunning: 0 } as const;
  if (date && accountId && hasOtherLeg(books, { ...subject, date, accountId })) {
    return { ...fresh, categoryId: "transfer", reason: "transfer" };
  }
  const isOnCard = books.accounts.some(({ id, type }) => id === accountId && type === "credit");
  const categoryId = suggestCategory(description, direction, isOnCard);
  // A refund goes back where the user put the purchase.
  const isRefund = direction === "income" && (isOnCard || categoryId === suggestCategory(description));
  const isShop = isOnCard || readingOf(description).chain;
  const purchase = isRefund && isShop ? recall("expense") : null;
  return purchase ?? (categoryId && { ...fresh, categoryId, reason: "merchant" });
}
