import type { Books } from "../books/books";
import type { DayRange } from "../calendar/day";
import type { Occupation } from "../records/business";
import { type BuiltInCategoryId, categoriesById, type Category } from "./catalogue";
import { categoryIdsUsed } from "./usage";

/** What each occupation most often earns and spends, most common first. */
const COMMON: Record<Occupation, readonly BuiltInCategoryId[]> = {
  freelancer: [
    "fees",
    "software",
    "telephone-utilities",
    "home",
    "management-fees",
    "advertising",
    "rent",
    "subcontracts",
    "bank-fees",
  ],
  consultant: [
    "fees",
    "travel",
    "meals",
    "software",
    "telephone-utilities",
    "home",
    "insurance",
    "licences",
    "advertising",
    "training",
  ],
  "contract-worker": [
    "fees",
    "supplies",
    "materials",
    "vehicle-fuel",
    "telephone-utilities",
    "insurance",
    "management-fees",
    "training",
  ],
  "rideshare-driver": [
    "fees",
    "tips",
    "vehicle-fuel",
    "vehicle-repairs",
    "management-fees",
    "vehicle-insurance",
    "telephone-utilities",
    "vehicle-licence",
    "supplies",
    "licences",
  ],
  designer: [
    "fees",
    "sales",
    "software",
    "meals",
    "advertising",
    "home",
    "telephone-utilities",
    "supplies",
    "delivery",
    "subcontracts",
  ],
  "real-estate-agent": [
    "commissions",
    "advertising",
    "vehicle-fuel",
    "management-fees",
    "licences",
    "rent",
    "meals",
    "telephone-utilities",
    "vehicle-parking",
    "insurance",
  ],
  architect: ["fees", "software", "licences", "insurance", "supplies", "subcontracts", "travel", "home", "training"],
  performer: ["fees", "grants", "management-fees", "training", "travel", "licences", "advertising", "rent", "supplies"],
  artist: ["sales", "grants", "materials", "rent", "management-fees", "delivery", "advertising", "home", "bank-fees"],
  "fitness-instructor": [
    "fees",
    "rent",
    "supplies",
    "training",
    "insurance",
    "licences",
    "software",
    "advertising",
    "subcontracts",
  ],
  other: [
    "sales",
    "fees",
    "telephone-utilities",
    "office",
    "software",
    "meals",
    "home",
    "bank-fees",
    "advertising",
    "legal-accounting",
  ],
};

const MAX_UNCLAIMED = 5;

export function commonCategories({ business, categories }: Books): Category[] {
  const byId = categoriesById(categories);
  return COMMON[business.occupation ?? "other"].flatMap((id) => byId.get(id) ?? []);
}

/** The deductions that the user's occupation usually has and that no transaction of the year is in. */
export function unclaimedDeductions(books: Books, year: DayRange): Category[] {
  const byId = categoriesById(books.categories);
  const used = [...categoryIdsUsed(books, year)].flatMap((id) => byId.get(id) ?? []);
  // "Vehicle" stands for all of its kinds, and any home cost for "Home office".
  const covers = (claimed: Category, { id, group }: Category) =>
    claimed.builtInId === id || claimed.builtInId === group || claimed.group === id;
  return commonCategories(books)
    .filter((category) => category.kind === "expense" && !used.some((claimed) => covers(claimed, category)))
    .slice(0, MAX_UNCLAIMED);
}
