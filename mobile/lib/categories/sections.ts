import type { Books } from "@tracker/core/books/books";
import { categoriesById, type Category, type CategoryGroup } from "@tracker/core/categories/catalogue";
import { groupsInOrder, pickableCategories, shortlistsFor } from "@tracker/core/categories/picker";
import { searchCategories } from "@tracker/core/categories/search";
import type { Subject, Suggestion } from "@tracker/core/categories/suggest";
import type { Direction } from "@tracker/core/records/transaction";
import { i18n } from "@/lib/i18n";

export interface CategoryEntry {
  readonly category: Category;
  /** Why it is offered. It stands in place of the category's hint. */
  readonly reason?: string;
  /** On "Vehicle" and "Home office": whether their kinds are listed below them. */
  readonly kindsShown?: boolean;
  readonly isKind?: boolean;
}

export interface CategorySection {
  readonly key: string;
  readonly caption: string;
  readonly entries: readonly CategoryEntry[];
  readonly sideBySide?: boolean;
}

const plain = (categories: readonly Category[]) => categories.map((category) => ({ category }));
const hasEntries = ({ entries }: CategorySection) => entries.length > 0;

function homesSection(homes: readonly Category[]): CategorySection {
  return { key: "homes", caption: i18n.t("categories.sections.homes"), entries: plain(homes), sideBySide: true };
}

function reasonFor({ reason, timesRunning }: Suggestion): string | undefined {
  if (reason === "history") return i18n.t("categories.reasons.history", { count: timesRunning });
  return reason === "transfer" ? i18n.t("categories.reasons.transfer") : undefined;
}

export function shortlistSections(books: Books, subject: Subject | null): CategorySection[] {
  const { suggested, homes, recent, common } = shortlistsFor(books, subject);
  const suggestion = suggested ? [{ category: suggested.category, reason: reasonFor(suggested.suggestion) }] : [];
  return [
    { key: "suggested", caption: i18n.t("categories.sections.suggested"), entries: suggestion },
    homesSection(homes),
    { key: "recent", caption: i18n.t("categories.sections.recent"), entries: plain(recent) },
    {
      key: "common",
      caption: i18n.t(`categories.commonFor.${books.business.occupation ?? "other"}`),
      entries: plain(common),
    },
  ].filter(hasEntries);
}

/** Every category. Vehicle and home head the expenses, with their kinds folded away unless they are `opened`. */
export function groupedSections(
  categories: readonly Category[],
  direction: Direction,
  opened: readonly CategoryGroup[],
): CategorySection[] {
  const entriesByCaption = new Map<Exclude<CategoryGroup, "vehicle" | "home">, CategoryEntry[]>();
  for (const group of groupsInOrder(direction)) {
    const members = categories.filter((category) => category.group === group);
    const hasKinds = group === "vehicle" || group === "home";
    const kindsShown = opened.includes(group);
    const entries = members.flatMap((category): CategoryEntry[] => {
      if (!hasKinds) return [{ category }];
      if (category.id === group) return [{ category, kindsShown }];
      return kindsShown ? [{ category, isKind: true }] : [];
    });
    const key = hasKinds ? "expenses" : group;
    entriesByCaption.set(key, [...(entriesByCaption.get(key) ?? []), ...entries]);
  }
  return [...entriesByCaption].map(([key, entries]) => ({ key, caption: i18n.t(`categories.groups.${key}`), entries }));
}

/** The user's own categories, hidden ones included. */
export function ownSections(books: Books): CategorySection[] {
  const entries = [...categoriesById(books.categories).values()]
    .filter(({ own }) => own)
    .map((category) => ({ category, reason: category.own?.hidden ? i18n.t("categories.own.hidden") : undefined }));
  return [{ key: "own", caption: i18n.t("categories.sections.own"), entries }].filter(hasEntries);
}

export function matchSections(books: Books, typed: string, nameOf: (id: string) => string): CategorySection[] {
  const { homes, matches } = searchCategories(typed, pickableCategories(books.categories), nameOf);
  const entries = matches.map(({ category, via }) => ({
    category,
    reason: via && i18n.t("categories.reasons.word", { word: via }),
  }));
  const caption = i18n.t(homes.length > 0 ? "categories.sections.otherMatches" : "categories.sections.matches");
  return [homesSection(homes), { key: "matches", caption, entries }].filter(hasEntries);
}

/** The first `count` entries, in their sections. */
export function firstEntries(sections: readonly CategorySection[], count: number): CategorySection[] {
  let left = count;
  return sections
    .map((section) => {
      const entries = section.entries.slice(0, left);
      left -= entries.length;
      return { ...section, entries };
    })
    .filter(hasEntries);
}
