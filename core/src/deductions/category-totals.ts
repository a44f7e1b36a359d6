import { BUILT_IN_CATEGORIES, type Category } from "../categories/catalogue";
import { addAmounts, type Amounts, noAmounts } from "./amounts";
import type { Tally } from "./tally";

export interface CategoryTotal {
  readonly category: Category;
  readonly lineCount: number;
  readonly amounts: Readonly<Amounts>;
}

const POSITIONS = new Map(BUILT_IN_CATEGORIES.map(({ id }, position) => [id, position]));

function inCatalogueOrder({ category: a }: CategoryTotal, { category: b }: CategoryTotal): number {
  const apart = (POSITIONS.get(a.builtInId) ?? 0) - (POSITIONS.get(b.builtInId) ?? 0);
  return apart || (a.own?.label ?? "").localeCompare(b.own?.label ?? "");
}

/** One total for each category that has lines, in the catalogue's order. Uncategorized lines are left out. */
export function totalsByCategory(tallies: readonly Readonly<Tally>[]): CategoryTotal[] {
  const totals = new Map<Category, { category: Category; lineCount: number; amounts: Amounts }>();
  for (const { category, lineCount, amounts } of tallies) {
    if (!category) continue;
    const total = totals.get(category) ?? { category, lineCount: 0, amounts: noAmounts() };
    total.lineCount += lineCount;
    addAmounts(total.amounts, amounts);
    totals.set(category, total);
  }
  return [...totals.values()].sort(inCatalogueOrder);
}
