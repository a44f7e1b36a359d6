import type { Books } from "../books/books";
import type { Draft } from "../records/record-types";
import { ruleFor } from "./rules";
import { sortRow } from "./sorting";

/**
 * Sorts a new transaction from a bank or a statement: by the user's rule for its merchant, and else as Business if its
 * account is business-only. Nothing in such an account arrives as Personal, whatever a rule says.
 */
export function sortOnArrival(books: Books, draft: Draft<"transaction">): Draft<"transaction"> {
  if (draft.classification !== "unsorted" || draft.parts?.length) return draft;
  const isBusinessOnly = books.accounts.some(({ id, businessOnly }) => businessOnly && id === draft.accountId);
  const rule = ruleFor(books, draft);
  if (rule && (rule.classification === "business" || !isBusinessOnly)) return sortRow(books, draft, rule, rule.id);
  return isBusinessOnly ? { ...draft, classification: "business" } : draft;
}
