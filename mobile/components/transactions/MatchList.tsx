import type { FlashListRef } from "@shopify/flash-list";
import type { Books } from "@tracker/core/books/books";
import { type Month, monthOf } from "@tracker/core/calendar/day";
import type { Portion, Transaction } from "@tracker/core/records/transaction";
import type { MonthMatches } from "@tracker/core/transactions/matches";
import { type ReactElement, useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Waiting } from "@/components/ui/NothingHere";
import { useFormat } from "@/lib/i18n/format";
import { useLabels } from "@/lib/transactions/use-labels";
import type { Matches } from "@/lib/transactions/use-matches";
import type { Selection } from "@/lib/transactions/use-selection";
import { RowList, RowsHeading } from "./RowList";
import { TransactionRow } from "./TransactionRow";

type SomeParts = readonly Portion[] | undefined;
type Item = Month | { row: Transaction; someParts: SomeParts };

interface Props {
  books: Books;
  matches: Matches;
  selection: Selection;
  header: ReactElement;
  /** Shown once it is certain that nothing matches. */
  empty: ReactElement;
  /** The list returns to its top when this changes. */
  searchText?: string;
  footnoteOf?: (row: Transaction, someParts: SomeParts) => string;
}

function itemsOf(months: readonly MonthMatches[], count: number): Item[] {
  const items: Item[] = [];
  for (const { rows, someParts } of months) {
    if (items.length >= count) break;
    if (!rows[0]) continue;
    items.push(monthOf(rows[0].date));
    for (const row of rows.slice(0, Math.max(1, count - items.length)))
      items.push({ row, someParts: someParts.get(row) });
  }
  return items;
}

const keyOf = (item: Item) => (typeof item === "string" ? item : item.row.id);
const typeOf = (item: Item) => typeof item;

/** Transactions under month headings, newest first. */
export function MatchList({ books, matches, selection, header, empty, searchText, footnoteOf }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = useLabels(books);
  const { ids, toggle } = selection;
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  const firstItems = useCallback((count: number) => itemsOf(matches.months, count), [matches.months]);
  const renderItem = useCallback(
    ({ item }: { item: Item }) => {
      if (typeof item === "string") return <RowsHeading caption={format.month(item)} />;
      const { row, someParts } = item;
      return (
        <TransactionRow
          row={row}
          someParts={someParts}
          labels={labels}
          footnote={footnoteOf?.(row, someParts)}
          isSelected={ids?.has(row.id)}
          onToggle={toggle}
        />
      );
    },
    [labels, format, ids, toggle, footnoteOf],
  );
  return (
    <RowList
      ref={list}
      firstItems={firstItems}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      ListHeaderComponent={header}
      ListEmptyComponent={matches.isComplete ? empty : <Waiting text={t("transactions.looking")} />}
    />
  );
}
