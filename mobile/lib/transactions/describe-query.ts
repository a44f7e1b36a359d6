import type { Books } from "@tracker/core/books/books";
import { categoriesById } from "@tracker/core/categories/catalogue";
import type { TransactionsQuery } from "@tracker/core/transactions/query";
import { i18n } from "../i18n";
import { currentFormat } from "../i18n/format";
import { categoryName } from "@/lib/categories/category-name";
import { accountLabel, joined } from "./wording";

function datesOf({ start, end }: TransactionsQuery): string | undefined {
  const format = currentFormat();
  if (start && end) return format.period({ start, end });
  if (start) return `${i18n.t("transactions.filters.start")} ${format.day(start)}`;
  return end && `${i18n.t("transactions.filters.end")} ${format.day(end)}`;
}

/** A query in words: its most telling part as a title, the rest as its scope, and what to do about its rows. */
export function describeQuery(books: Books, query: TransactionsQuery) {
  const { status, group, line, flag } = query;
  const categories = query.category?.split(",").flatMap((id) => categoriesById(books.categories).get(id) ?? []) ?? [];
  const names = categories.map(categoryName);
  const account = books.accounts.find(({ id }) => id === query.account);
  const rule = books.rules.find(({ id }) => id === query.rule);
  const [title, ...rest] = [
    flag && i18n.t(`transactions.flags.${flag}`),
    line && i18n.t("transactions.line", { line }),
    group && i18n.t(`transactions.groups.${group}`),
    names.length === 1 && names[0],
    books.useRecords.find(({ id }) => id === query.useRecord)?.name,
    rule && i18n.t("transactions.rules.sortedBy", { merchant: rule.merchantName }),
    account && accountLabel(account),
    status && i18n.t(`common.classification.${status}`),
  ].filter(Boolean);
  const needsAdvice = flag === "uncategorized" || flag === "tax-not-entered" || flag === "use-record-to-choose";
  return {
    title: title || i18n.t("common.places.transactions"),
    scope: joined(datesOf(query), ...rest, names.length > 1 && names.join(", ")),
    advice: needsAdvice ? i18n.t(`transactions.advice.${flag}`) : "",
  };
}
