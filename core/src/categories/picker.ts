import type { Books } from "../books/books";
import { cachedBy } from "../books/cached";
import type { OwnCategory } from "../records/own-category";
import type { Direction } from "../records/transaction";
import { BUILT_IN_CATEGORIES, categoriesById, type Category, type CategoryGroup } from "./catalogue";
import { SEVERAL_HOMES } from "./data/search-words";
import { commonCategories } from "./occupations";
import { type Subject, suggestFor, type Suggestion } from "./suggest";
import { recentCategoryIds } from "./usage";

const MAX_RECENT = 3;
const MAX_COMMON = 3;
const EQUIPMENT_QUESTION_CENTS = 50_000;

/** The categories that can be picked, each of the user's own right after the one that it stands under. */
export const pickableCategories = cachedBy((own: readonly OwnCategory[]): readonly Category[] => {
  const shown = [...categoriesById(own).values()].filter((category) => category.own && !category.own.hidden);
  shown.sort((a, b) => (a.own?.label ?? "").localeCompare(b.own?.label ?? ""));
  return BUILT_IN_CATEGORIES.flatMap((parent) => [parent, ...shown.filter(({ builtInId }) => builtInId === parent.id)]);
});

/** Whether picking the category takes the money back out of it. */
export const runsAgainst = ({ kind }: Category, direction: Direction): boolean =>
  kind !== "either" && kind !== direction;

/** A costly purchase in Office or Supplies is often equipment, which is not deducted at once. */
export function mayBeEquipment({ builtInId }: Category, subject: Pick<Subject, "amountCents" | "direction">): boolean {
  const isCostly = subject.direction === "expense" && subject.amountCents >= EQUIPMENT_QUESTION_CENTS;
  return isCostly && (builtInId === "office" || builtInId === "supplies");
}

export function groupsInOrder(direction: Direction): CategoryGroup[] {
  const costs: CategoryGroup[] = ["vehicle", "home", "expenses", "capital"];
  return direction === "income" ? ["income", "not-counted", ...costs] : [...costs, "not-counted", "income"];
}

export interface Shortlists {
  readonly suggested?: { readonly category: Category; readonly suggestion: Suggestion };
  /** An insurer's name does not say what it insures, so the choices stand side by side. */
  readonly homes: readonly Category[];
  readonly recent: readonly Category[];
  readonly common: readonly Category[];
}

/** What the picker offers before the whole list. No category is in two of them. */
export function shortlistsFor(books: Books, subject: Subject | null): Shortlists {
  const byId = categoriesById(books.categories);
  const suggestion = subject && suggestFor(books, subject, { businessOnly: true });
  const category = byId.get(suggestion?.categoryId ?? "");
  const isInsurer = category?.id === "insurance" && suggestion?.reason === "merchant";
  const homeIds = isInsurer ? SEVERAL_HOMES.find(({ ids }) => ids.includes("insurance"))?.ids : undefined;
  const homes = homeIds?.flatMap((id) => byId.get(id) ?? []) ?? [];
  const offered = new Set([category, ...homes]);

  function offer(candidates: readonly Category[], count: number): Category[] {
    const fits = (one: Category) =>
      !offered.has(one) && !one.own?.hidden && !runsAgainst(one, subject?.direction ?? "expense");
    const chosen = candidates.filter(fits).slice(0, count);
    for (const one of chosen) offered.add(one);
    return chosen;
  }

  const recent = offer(
    recentCategoryIds(books).flatMap((id) => byId.get(id) ?? []),
    MAX_RECENT,
  );
  const common = books.business.occupation ? offer(commonCategories(books), MAX_COMMON) : [];
  return {
    suggested: suggestion && category && !isInsurer ? { category, suggestion } : undefined,
    homes,
    recent,
    common,
  };
}
