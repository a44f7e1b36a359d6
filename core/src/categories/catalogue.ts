import { cachedBy } from "../books/cached";
import type { Structure } from "../records/business";
import type { OwnCategory } from "../records/own-category";

export type CategoryGroup = "income" | "expenses" | "vehicle" | "home" | "capital" | "not-counted";

/** How a line in the category turns into a deduction and a credit. */
type CountingRule = "plain" | "half" | "home" | "vehicle" | "equipment" | "vehicle-purchase" | "capital-sale" | "none";

// id, kind, group, T2125 line, GIFI code, rule, usually taxed
const TABLE = [
  ["sales", "income", "income", "8000", "8000", "plain", true],
  ["fees", "income", "income", "8000", "8000", "plain", true],
  ["commissions", "income", "income", "8000", "8120", "plain", true],
  ["tips", "income", "income", "8000", "8000", "plain", false],
  ["grants", "income", "income", "8230", "8242", "plain", false],
  ["other-income", "income", "income", "8230", "8230", "plain", false],
  ["advertising", "expense", "expenses", "8521", "8521", "plain", true],
  ["meals", "expense", "expenses", "8523", "8523", "half", true],
  ["insurance", "expense", "expenses", "8690", "8690", "plain", false],
  ["interest", "expense", "expenses", "8710", "8710", "plain", false],
  ["bank-fees", "expense", "expenses", "8710", "8715", "plain", false],
  ["licences", "expense", "expenses", "8760", "8760", "plain", false],
  ["office", "expense", "expenses", "8810", "8810", "plain", true],
  ["software", "expense", "expenses", "8810", "9150", "plain", true],
  ["supplies", "expense", "expenses", "8811", "9130", "plain", true],
  ["legal-accounting", "expense", "expenses", "8860", "8860", "plain", true],
  ["management-fees", "expense", "expenses", "8871", "8871", "plain", true],
  ["rent", "expense", "expenses", "8910", "8910", "plain", true],
  ["repairs", "expense", "expenses", "8960", "8960", "plain", true],
  ["wages", "expense", "expenses", "9060", "9060", "plain", false],
  ["property-tax", "expense", "expenses", "9180", "9180", "plain", false],
  ["travel", "expense", "expenses", "9200", "9200", "plain", true],
  ["telephone-utilities", "expense", "expenses", "9220", "9220", "plain", true],
  ["equipment-fuel", "expense", "expenses", "9224", "9224", "plain", true],
  ["delivery", "expense", "expenses", "9275", "9275", "plain", true],
  ["materials", "expense", "expenses", "8320", "8320", "plain", true],
  ["subcontracts", "expense", "expenses", "8360", "9110", "plain", true],
  ["bad-debts", "expense", "expenses", "8590", "8590", "plain", false],
  ["training", "expense", "expenses", "9270", "9270", "plain", true],
  ["other", "expense", "expenses", "9270", "9270", "plain", true],
  ["vehicle", "expense", "vehicle", "9281", "9281", "vehicle", true],
  ["vehicle-fuel", "expense", "vehicle", "9281", "9281", "vehicle", true],
  ["vehicle-charging", "expense", "vehicle", "9281", "9281", "vehicle", true],
  ["vehicle-insurance", "expense", "vehicle", "9281", "9281", "vehicle", false],
  ["vehicle-licence", "expense", "vehicle", "9281", "9281", "vehicle", false],
  ["vehicle-repairs", "expense", "vehicle", "9281", "9281", "vehicle", true],
  ["vehicle-interest", "expense", "vehicle", "9281", "9281", "vehicle", false],
  ["vehicle-lease", "expense", "vehicle", "9281", "9281", "vehicle", true],
  ["vehicle-parking", "expense", "vehicle", "9281", "9281", "plain", true],
  ["vehicle-extra-insurance", "expense", "vehicle", "9281", "9281", "plain", false],
  ["home", "expense", "home", "9945", "8910", "home", false],
  ["home-rent", "expense", "home", "9945", "8910", "home", false],
  ["home-heat", "expense", "home", "9945", "8910", "home", true],
  ["home-electricity", "expense", "home", "9945", "8910", "home", true],
  ["home-insurance", "expense", "home", "9945", "8910", "home", false],
  ["home-maintenance", "expense", "home", "9945", "8910", "home", true],
  ["home-mortgage-interest", "expense", "home", "9945", "8910", "home", false],
  ["home-property-tax", "expense", "home", "9945", "8910", "home", false],
  ["equipment", "expense", "capital", "", "", "equipment", true],
  ["vehicle-purchase", "expense", "capital", "", "", "vehicle-purchase", true],
  ["capital-sale", "income", "capital", "", "", "capital-sale", true],
  ["transfer", "either", "not-counted", "", "", "none", false],
  ["owner", "either", "not-counted", "", "", "none", false],
  ["loan", "either", "not-counted", "", "", "none", false],
  ["sales-tax-payment", "either", "not-counted", "", "", "none", false],
  ["income-tax-payment", "either", "not-counted", "", "", "none", false],
  ["not-deductible", "either", "not-counted", "", "", "none", false],
] as const;

export type BuiltInCategoryId = (typeof TABLE)[number][0];

export interface Category {
  readonly id: string;
  /** Its own id, or that of the built-in category that a user's category stands under. */
  readonly builtInId: BuiltInCategoryId;
  readonly kind: "expense" | "income" | "either";
  readonly group: CategoryGroup;
  /** Empty where the category is on no line of the form. */
  readonly t2125Line: string;
  readonly gifiCode: string;
  readonly rule: CountingRule;
  readonly usuallyTaxed: boolean;
  /** Set on a category that the user named. */
  readonly own?: OwnCategory;
}

export const BUILT_IN_CATEGORIES: readonly Category[] = TABLE.map(
  ([id, kind, group, t2125Line, gifiCode, rule, usuallyTaxed]) => ({
    id,
    builtInId: id,
    kind,
    group,
    t2125Line,
    gifiCode,
    rule,
    usuallyTaxed,
  }),
);

function parentOf(own: OwnCategory): Category | undefined {
  return (
    BUILT_IN_CATEGORIES.find(({ id }) => id === own.parentId) ??
    BUILT_IN_CATEGORIES.find(({ kind, t2125Line }) => kind === own.kind && t2125Line === own.formLine)
  );
}

/** Every category by id, the user's own included. A transaction whose id is not in it is uncategorized. */
export const categoriesById = cachedBy((ownCategories: readonly OwnCategory[]): ReadonlyMap<string, Category> => {
  const byId = new Map(BUILT_IN_CATEGORIES.map((category) => [category.id, category]));
  for (const own of ownCategories) {
    const parent = parentOf(own);
    if (parent && !byId.has(own.id)) byId.set(own.id, { ...parent, id: own.id, own });
  }
  return byId;
});

/** A corporation sees GIFI codes wherever others see T2125 lines. */
export function formLineOf(category: Category, structure: Structure): string {
  return structure === "incorporated" ? category.gifiCode : category.t2125Line;
}
