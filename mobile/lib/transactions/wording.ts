import type { Books } from "@tracker/core/books/books";
import type { Day } from "@tracker/core/calendar/day";
import { categoriesById } from "@tracker/core/categories/catalogue";
import type { Suggestion } from "@tracker/core/categories/suggest";
import { sumOf } from "@tracker/core/deductions/amounts";
import type { Account } from "@tracker/core/records/account";
import { type Portion, portionsOf, signedCents, type Transaction } from "@tracker/core/records/transaction";
import { titleOf } from "@tracker/core/transactions/search";
import { isUncategorized, isUnsorted, openPortion, type Sorting } from "@tracker/core/transactions/sorting";
import { categoryName } from "@/lib/categories/category-name";
import { i18n } from "../i18n";
import { currentFormat } from "../i18n/format";

/** All that a row of a list shows. */
export interface RowWords {
  title: string;
  detail: string;
  amount: string;
  isMoneyIn: boolean;
  badge?: string;
  badgeTone?: "goldText" | "danger" | "secondary";
  /** What a screen reader says for the badge, where that is more. */
  spokenBadge?: string;
}

/** What a row's words need besides its transaction. It outlasts a swipe, so that the other rows are not drawn again. */
export type Labels = Pick<Books, "accounts" | "categories"> & { readonly today: Day };

export const joined = (...parts: readonly (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

/** For a plural sentence: `count` picks the form, and `number` is it with its thousands grouped. */
export const counted = (count: number) => ({ count, number: currentFormat().quantity(count) });

export const accountLabel = ({ name, mask }: Pick<Account, "name" | "mask">): string =>
  mask ? `${name} ··${mask}` : name;

/** "Personal", "Office" or "Telephone and utilities · 60%". */
export function sortingLabel(books: Pick<Books, "categories">, sorting: Omit<Sorting, "taxChoice">): string {
  if (sorting.classification === "personal") return i18n.t("common.classification.personal");
  const category = categoriesById(books.categories).get(sorting.categoryId ?? "");
  if (!category) return i18n.t("common.uncategorized");
  const hasShare = category.kind === "expense" && sorting.businessUsePct < 100;
  return joined(categoryName(category), hasShare && currentFormat().percent(sorting.businessUsePct));
}

/** As lists show it: money in has a plus, and money out no sign. */
export function amountLabel(signed: number): string {
  return signed > 0 ? currentFormat().signedMoney(signed) : currentFormat().money(Math.abs(signed));
}

function plainWords(labels: Labels, row: Transaction, someParts: readonly Portion[] | undefined): RowWords {
  const format = currentFormat();
  const account = labels.accounts.find(({ id }) => id === row.accountId);
  const signed = sumOf(someParts ?? [row], signedCents);
  return {
    title: titleOf(row),
    detail: joined(
      format.shortDay(row.date, labels.today),
      account && accountLabel(account),
      someParts && i18n.t("transactions.row.partOf", { amount: format.money(row.amountCents) }),
      row.ruleId && i18n.t("transactions.row.byRule"),
    ),
    amount: amountLabel(signed),
    isMoneyIn: signed > 0,
  };
}

function statusBadge(labels: Labels, portions: readonly Portion[]): Pick<RowWords, "badge" | "badgeTone"> {
  const [first] = portions;
  if (portions.some((portion) => isUncategorized(labels, portion))) {
    return { badge: i18n.t("common.uncategorized"), badgeTone: "danger" };
  }
  if (!first || portions.some(isUnsorted)) {
    return { badge: i18n.t("common.classification.unsorted"), badgeTone: "secondary" };
  }
  if (portions.length > 1) return { badge: i18n.t("transactions.row.split", { count: portions.length }) };
  if (first.classification === "personal") {
    return { badge: i18n.t("common.classification.personal"), badgeTone: "secondary" };
  }
  const kind = categoriesById(labels.categories).get(first.categoryId ?? "")?.kind;
  const isRefund = kind !== "either" && kind !== first.direction;
  const label = sortingLabel(labels, { ...first, classification: "business" });
  return { badge: joined(isRefund && i18n.t("transactions.row.refund"), label) };
}

/** A row of Transactions, which says how it is sorted. */
export function listedWords(labels: Labels, row: Transaction, someParts: readonly Portion[] | undefined): RowWords {
  return { ...plainWords(labels, row, someParts), ...statusBadge(labels, someParts ?? portionsOf(row)) };
}

export type Chip = Omit<Suggestion, "taxChoice">;

/** A row of the Inbox, which says how it is likely to be sorted. */
export function waitingWords(labels: Labels, row: Transaction, chip: Chip | null): RowWords {
  const open = openPortion(labels, row);
  const someParts = open === row ? undefined : [open];
  if (!isUnsorted(open)) return listedWords(labels, row, someParts);
  const words = plainWords(labels, row, someParts);
  if (!chip || someParts) return words;
  const badge = sortingLabel(labels, chip);
  return {
    ...words,
    badge,
    badgeTone: chip.classification === "personal" ? "secondary" : "goldText",
    spokenBadge: i18n.t(chip.reason === "history" ? "inbox.lastChoice" : "inbox.suggested", { choice: badge }),
  };
}
