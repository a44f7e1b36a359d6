import type { Books } from "../books/books";
import { cachedBy } from "../books/cached";
import { type Change, edit, restore } from "../books/change";
import { merchantOf, readingOf } from "../categories/merchant";
import { firstUnusedId } from "../records/derived-id";
import type { Draft } from "../records/record-types";
import type { SortingRule } from "../records/sorting-rule";
import type { Transaction } from "../records/transaction";
import { uncategorizedRows, unsortedRows } from "./piles";
import { type Sorting, sortRow } from "./sorting";

type Subject = Pick<Transaction, "description" | "direction">;

const scopeOf = ({ description, direction }: Subject) => `${direction} ${merchantOf(description).key}`;

/** Rules that were made for two merchants may later be read as being for one. The last one saved then holds. */
const rulesByScope = cachedBy((rules: Books["rules"]) => {
  const inOrderSaved = [...rules].sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
  return new Map(inOrderSaved.map((rule) => [scopeOf(rule), rule]));
});

export function ruleFor({ rules }: Pick<Books, "rules">, subject: Subject): SortingRule | undefined {
  return rules.length ? rulesByScope(rules).get(scopeOf(subject)) : undefined;
}

/** False for a split, and for "CHEQUE 104" and the like, since the next one may be to someone else. */
export const isRepeatable = ({ description, parts }: Transaction): boolean =>
  !parts?.length && readingOf(description).namesSomeone;

/** A Business row without a category takes one, but never becomes Personal: that would overrule whoever sorted it. */
function waitingFor(books: Books, { description, direction }: Subject, { classification, categoryId }: Sorting) {
  const { key } = merchantOf(description);
  const givesCategory = classification === "business" && categoryId !== null;
  return [...unsortedRows(books), ...(givesCategory ? uncategorizedRows(books) : [])].filter(
    (row) => row.direction === direction && !row.parts?.length && merchantOf(row.description).key === key,
  );
}

/** A merchant's other transactions that wait for a sorting like this one, with money going the same way. */
export function othersLike(books: Books, row: Transaction, sorting: Sorting): Transaction[] {
  return isRepeatable(row) ? waitingFor(books, row, sorting).filter(({ id }) => id !== row.id) : [];
}

export function sortAlike(books: Books, rows: readonly Transaction[], sorting: Sorting): Change[] {
  return rows.map((row) => edit("transaction", sortRow(books, row, sorting, null)));
}

/** Two devices agree on it. It passes over the id of a rule whose merchant was once read as this one. */
function unusedRuleId({ rules }: Books, subject: Subject): string {
  return firstUnusedId((id) => rules.some((rule) => rule.id === id), "rule", scopeOf(subject));
}

/** The rule that "Always do this" makes. A merchant has one rule for each direction, on every device. */
export function ruleFrom(books: Books, row: Subject, sorting: Sorting): Draft<"rule"> {
  const { description, direction } = row;
  const { classification, categoryId, businessUsePct, taxChoice } = sorting;
  return {
    id: unusedRuleId(books, row),
    ...ruleFor(books, row),
    description,
    direction,
    merchantName: merchantOf(description).name,
    classification,
    categoryId,
    businessUsePct,
    taxChoice: taxChoice?.kind === "typed" ? null : taxChoice,
  };
}

/** Saves a rule, even one that was removed before, and sorts what waits for it. What is sorted stays as it is. */
export function saveRule(books: Books, rule: Draft<"rule">): Change[] {
  const sorted = waitingFor(books, rule, rule).map((row) => edit("transaction", sortRow(books, row, rule, rule.id)));
  return [edit("rule", rule), restore("rule", rule.id), ...sorted];
}
