import { categoriesById } from "../categories/catalogue";
import { mayBeEquipment } from "../categories/picker";
import { centsIn } from "./edits";
import type { EntryContext, EntryValues, PortionValues } from "./values";

/** What in a form may be equipment. `at` is the index of a part, or null for the transaction itself. */
export function costlyPortions(values: EntryValues, { books, decimalMark }: EntryContext) {
  const portions: PortionValues[] = values.parts.length > 0 ? values.parts : [values];
  return portions.flatMap(({ classification, categoryId, amount, direction }, index) => {
    const category = classification === "business" && categoriesById(books.categories).get(categoryId ?? "");
    const subject = { amountCents: centsIn(amount, decimalMark), direction };
    const at = values.parts.length > 0 ? index : null;
    return category && mayBeEquipment(category, subject) ? [{ at, category, subject }] : [];
  });
}
