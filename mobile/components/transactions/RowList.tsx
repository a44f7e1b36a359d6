import { memo, type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { Section } from "@/components/ui/Section";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";
import { RecyclingList, type RecyclingListProps } from "./RecyclingList";

/** FlashList lays out every item that it is given, so it gets them a page at a time. */
const PAGE = 100;

interface Props<Item> extends Omit<RecyclingListProps<Item>, "data"> {
  /** The first so many items. Keep its identity until they change. */
  firstItems: (count: number) => readonly Item[];
  /** While it is set, the list goes on showing what it showed. */
  isHeld?: boolean;
}

function PagedList<Item>({ firstItems, isHeld, ...passed }: Props<Item>) {
  const styles = useStyles();
  const [count, setCount] = useState(PAGE);
  const items = useMemo(() => firstItems(count), [firstItems, count]);
  return (
    <RecyclingList
      {...passed}
      data={items}
      onEndReached={() => items.length >= count && setCount(count + PAGE)}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.contents}
    />
  );
}

export const RowList = memo(PagedList, (_before, { isHeld = false }) => isHeld) as typeof PagedList;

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
