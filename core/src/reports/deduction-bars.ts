import { BUILT_IN_CATEGORIES, type Category } from "../categories/catalogue";
import { type Amounts, totalOf } from "../deductions/amounts";
import type { CategoryTotal } from "../deductions/category-totals";

export interface DeductionBar {
  /** The category that names the bar. */
  readonly category: Category;
  readonly categories: readonly CategoryTotal[];
  readonly amounts: Readonly<Amounts>;
}

// "Vehicle" and "Home office" have their group's name as their id.
const headOf = (category: Category) => BUILT_IN_CATEGORIES.find(({ id }) => id === category.group) ?? category;

/** A report's expenses, largest deduction first. The kinds of vehicle cost make one bar, and so do those of the home. */
export function deductionBars(expenses: readonly CategoryTotal[]): DeductionBar[] {
  return [...new Set(expenses.map(({ category }) => headOf(category)))]
    .map((category) => {
      const categories = expenses.filter((total) => headOf(total.category) === category);
      return { category, categories, amounts: totalOf(categories) };
    })
    .sort((a, b) => b.amounts.deductibleCents - a.amounts.deductibleCents);
}
