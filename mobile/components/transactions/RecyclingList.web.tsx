import { FlatList } from "react-native";
import type { RecyclingListProps } from "./RecyclingList";

const byPlace = (_item: unknown, index: number) => String(index);

/** FlashList reuses its views out of order, and a browser's Tab key and screen reader follow the order of the views. */
export function RecyclingList<Item>({ listRef, keyExtractor, getItemType, ...props }: RecyclingListProps<Item>) {
  return (
    <FlatList
      {...props}
      ref={listRef}
      keyExtractor={keyExtractor ?? byPlace}
      initialNumToRender={10}
      windowSize={2}
      onScrollToIndexFailed={() => undefined}
    />
  );
}
