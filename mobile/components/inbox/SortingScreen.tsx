import type { FlashListRef } from "@shopify/flash-list";
import type { Books } from "@tracker/core/books/books";
import { suggestFor } from "@tracker/core/categories/suggest";
import type { Transaction } from "@tracker/core/records/transaction";
import { type ReactElement, type ReactNode, useCallback, useDeferredValue, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type ScrollViewProps } from "react-native";
import { ListScreen } from "@/components/transactions/ListScreen";
import { AboveRows, RowList, RowsHeading } from "@/components/transactions/RowList";
import { useSteps } from "@/components/transactions/use-steps";
import { AppText } from "@/components/ui/AppText";
import { HeaderAction } from "@/components/ui/HeaderAction";
import { Waiting } from "@/components/ui/NothingHere";
import { useAfterFirstFrame } from "@/components/ui/use-after-first-frame";
import { useIsWide } from "@/lib/hooks/use-is-wide";
import { useFormat } from "@/lib/i18n/format";
import { useKeys } from "@/lib/transactions/use-keys";
import { useLabels } from "@/lib/transactions/use-labels";
import { useSelection } from "@/lib/transactions/use-selection";
import { SortSheet } from "./SortSheet";
import { type Side, SwipeRow } from "./SwipeRow";
import { useSorting } from "./use-sorting";

interface Props {
  title: string;
  kind: "tab" | "page";
  books: Books;
  rows: readonly Transaction[];
  /** Null until every row is in. */
  count: number | null;
  notices: ReactNode;
  empty: ReactElement;
  /** Stands under the last row. */
  closing?: ReactElement;
  refreshControl?: ScrollViewProps["refreshControl"];
}

const idOf = ({ id }: Transaction) => id;

/** Transactions that wait for a swipe. */
export function SortingScreen({ title, kind, books, rows, count, notices, empty, closing, refreshControl }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = useLabels(books);
  const isWide = useIsWide();
  const hasKeys = isWide && Platform.OS === "web";
  const selection = useSelection();
  const steps = useSteps();
  const { sort, picking, finish } = useSorting(steps);
  const { ids, toggle } = selection;

  const list = useRef<FlashListRef<Transaction>>(null);
  const [place, setPlace] = useState(0);
  const at = Math.max(0, Math.min(place, rows.length - 1));
  const current = rows[at];

  const move = (by: number) => {
    const index = Math.max(0, Math.min(at + by, rows.length - 1));
    setPlace(index);
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  };
  // A key that is held down would sort the whole list.
  const sortCurrent = (side: Side) => (isHeld: boolean) => void (current && !isHeld && sort(current, side));
  useKeys(
    ids || picking
      ? null
      : {
          ArrowLeft: sortCurrent("personal"),
          ArrowRight: sortCurrent("business"),
          ArrowUp: () => move(-1),
          ArrowDown: () => move(1),
          z: (isHeld) => !isHeld && steps.undoLast?.(),
        },
  );

  // The swipe is answered first. The chips, and the list behind the sheet, follow it.
  const settledBooks = useDeferredValue(books);
  const isSheetOpening = !useAfterFirstFrame(picking) && picking !== null;

  const currentId = ids ? undefined : current?.id;
  const firstItems = useCallback((wanted: number) => rows.slice(0, wanted), [rows]);
  const renderItem = useCallback(
    ({ item: row }: { item: Transaction }) => (
      <SwipeRow
        labels={labels}
        chip={suggestFor(settledBooks, row)}
        row={row}
        isSelected={ids?.has(row.id)}
        isCurrent={hasKeys && row.id === currentId}
        buttons={isWide && !ids ? "beside" : row.id === currentId ? "below" : null}
        onToggle={toggle}
        onSort={sort}
      />
    ),
    [settledBooks, labels, ids, currentId, hasKeys, isWide, toggle, sort],
  );

  const hint = ids ? "" : t(hasKeys ? "inbox.keysHint" : "inbox.swipeHint");
  const caption = count === null ? t("inbox.toSortUncounted") : t("inbox.toSort", { number: format.quantity(count) });
  const hasRows = rows.length > 0;
  const header = useMemo(
    () => (
      <>
        <AboveRows>{notices}</AboveRows>
        {hasRows && (
          <RowsHeading
            caption={caption}
            aside={
              <AppText variant="small" tone="secondary">
                {hint}
              </AppText>
            }
          />
        )}
      </>
    ),
    [notices, hasRows, caption, hint],
  );
  return (
    <ListScreen
      title={title}
      kind={kind}
      runs={useMemo(() => [{ rows }], [rows])}
      isComplete={count !== null}
      selection={selection}
      steps={steps}
      actions={
        steps.undoLast && (
          <HeaderAction label={t("inbox.undoLast")} icon="arrow-undo-outline" onPress={steps.undoLast} />
        )
      }
    >
      <RowList
        ref={list}
        isHeld={isSheetOpening}
        firstItems={firstItems}
        renderItem={renderItem}
        keyExtractor={idOf}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListFooterComponent={hasRows ? closing : null}
        ListEmptyComponent={count === null ? <Waiting text={t("common.loading")} /> : empty}
      />
      {picking && <SortSheet books={picking.before} row={picking.row} onFinish={finish} />}
    </ListScreen>
  );
}
