import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { memo, type ReactNode, type Ref, useMemo, useState } from "react";
import { Platform, View } from "react-native";
import { shallow } from "zustand/shallow";
import { Section } from "@/components/ui/Section";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";
import { OrderedCell } from "./OrderedCell";

/** FlashList lays out every item that it is given, so it gets them a page at a time. */
const PAGE = 100;
// A browser draws rows at a higher cost, and would take any scroll for a drag that closes the keyboard.
const BY_PLATFORM = Platform.OS === "web" ? { drawDistance: 100 } : ({ keyboardDismissMode: "on-drag" } as const);
const STAY_AT_OFFSET = { disabled: true };

interface Props<Item> extends Omit<FlashListProps<Item>, "data"> {
  ref?: Ref<FlashListRef<Item>>;
  /** The first so many items. Keep its identity until they change. */
  firstItems: (count: number) => readonly Item[];
  /** While it is set, the list goes on showing what it showed. */
  isHeld?: boolean;
}

function PagedList<Item>({ firstItems, isHeld, renderItem, ...passed }: Props<Item>) {
  const styles = useStyles();
  const [count, setCount] = useState(PAGE);
  const items = useMemo(() => firstItems(count), [firstItems, count]);
  return (
    <FlashList
      {...passed}
      data={items}
      // FlashList takes in new items while it renders. If a tap interrupts that render, it asks for them too soon.
      renderItem={(cell) => (cell.item === undefined ? null : (renderItem?.(cell) ?? null))}
      onEndReached={() => items.length >= count && setCount(count + PAGE)}
      onEndReachedThreshold={2}
      CellRendererComponent={OrderedCell}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      {...BY_PLATFORM}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.contents}
    />
  );
}

export const RowList = memo(PagedList, (before, now) => now.isHeld || shallow(before, now)) as typeof PagedList;

/** A caption over a run of rows. */
export function RowsHeading({ caption, aside }: { caption: string; aside?: ReactNode }) {
  return (
    <View style={useStyles().heading}>
      <Section caption={caption} aside={aside} />
    </View>
  );
}

/** What stands above the rows and scrolls with them. */
export function AboveRows({ children }: { children: ReactNode }) {
  return <View style={useStyles().above}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  // The bottom margin leaves room for a toast.
  contents: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: 72 },
  above: { gap: SPACE.sm },
  heading: { paddingTop: SPACE.md, paddingBottom: SPACE.sm, borderBottomWidth: 1, borderColor: palette.border },
}));
