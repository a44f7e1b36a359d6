import { z } from "zod";
import type { Books } from "../books/books";
import { type Change, edit, remove } from "../books/change";
import { type OwnCategory, ownCategorySchema } from "../records/own-category";
import type { Transaction } from "../records/transaction";
import { foldText } from "../text/fold";
import type { Category } from "./catalogue";

const comparable = (name: string) => foldText(name).trim().replace(/\s+/g, " ");

/** The form's rule. Two categories of one name could not be told apart in a report. */
export function ownCategoryFormSchema(takenNames: readonly string[]) {
  const taken = new Set(takenNames.map(comparable));
  return ownCategorySchema
    .pick({ label: true })
    .extend({ parentId: z.string().min(1, "must_be_chosen") })
    .refine(({ label }) => !taken.has(comparable(label)), { path: ["label"], message: "is_already_a_category" });
}

export function addOwnCategory(id: string, label: string, parent: Category): Change[] {
  const kind = parent.kind === "income" ? "income" : "expense";
  return [edit("category", { id, label, kind, formLine: parent.t2125Line, parentId: parent.builtInId })];
}

/** Hiding takes a category out of the picker. Its transactions stay in it and still count. */
export function changeOwnCategory(own: OwnCategory, fields: Partial<Pick<OwnCategory, "label" | "hidden">>): Change[] {
  return [edit("category", { ...own, ...fields })];
}

type Categorized = Pick<Transaction, "categoryId">;

const isInCategory = (id: string) => (item: Categorized) => item.categoryId === id;

/** Whatever their classification, since a personal one can become business again. */
export function transactionsInCategory(books: Books, id: string): Transaction[] {
  const isIn = isInCategory(id);
  return [...books.transactionsByMonth.values()].flatMap((month) =>
    month.filter((row) => isIn(row) || row.parts?.some(isIn)),
  );
}

/** Moves all that is in the category, split parts, rules and repeats included, and then deletes it. */
export function deleteOwnCategory(books: Books, id: string, moveToId: string): Change[] {
  if (moveToId === id) throw new Error("A category's transactions cannot move to the category that is being deleted.");
  const isIn = isInCategory(id);
  const moved = <Item extends Categorized>(item: Item): Item => (isIn(item) ? { ...item, categoryId: moveToId } : item);
  return [
    ...transactionsInCategory(books, id).map((row) =>
      edit("transaction", { ...moved(row), ...(row.parts && { parts: row.parts.map(moved) }) }),
    ),
    ...books.rules.filter(isIn).map((rule) => edit("rule", moved(rule))),
    ...books.repeats.filter(isIn).map((repeat) => edit("repeat", moved(repeat))),
    remove("category", id),
  ];
}
