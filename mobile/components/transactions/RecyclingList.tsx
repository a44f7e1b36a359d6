import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";

type Shared =
  "contentContainerStyle" | "keyboardShouldPersistTaps" | "onEndReachedThreshold" | "refreshControl" | "getItemType";

export interface ListHandle {
  scrollToIndex(place: { index: number; viewPosition: number }): unknown;
}

export interface RecyclingListProps<Item> extends Pick<FlashListProps<Item>, Shared> {
  data: readonly Item[];
  renderItem: (info: { item: Item }) => ReactElement;
  /** Without it, a view keeps its place and takes whichever item comes to stand there. */
  keyExtractor?: (item: Item) => string;
  onEndReached?: () => void;
  ListHeaderComponent: ReactElement;
  ListFooterComponent?: ReactElement | null;
  ListEmptyComponent: ReactElement;
  listRef?: (list: ListHandle | null) => void;
}

const STAY_AT_OFFSET = { disabled: true };

export function RecyclingList<Item>({ listRef, ...props }: RecyclingListProps<Item>) {
  return (
    <FlashList {...props} ref={listRef} keyboardDismissMode="on-drag" maintainVisibleContentPosition={STAY_AT_OFFSET} />
  );
}
