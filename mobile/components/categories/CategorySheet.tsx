import type { Category } from "@tracker/core/categories/catalogue";
import { pickableCategories } from "@tracker/core/categories/picker";
import type { Subject } from "@tracker/core/categories/suggest";
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Overlay } from "@/components/ui/Overlay";
import { useAfterFirstFrame } from "@/components/ui/use-after-first-frame";
import { firstEntries, groupedSections, matchSections, shortlistSections } from "@/lib/categories/sections";
import { useCategories, useCategoryNames } from "@/lib/categories/use-category-names";
import { useHighlight } from "@/lib/categories/use-highlight";
import { useOpenedGroups } from "@/lib/categories/use-opened-groups";
import { useIsWide } from "@/lib/hooks/use-is-wide";
import { useFormat } from "@/lib/i18n/format";
import { currentBooks } from "@/lib/store/books";
import { SPACE } from "@/lib/theme/tokens";
import { CategoryList } from "./CategoryList";
import { CategorySearch } from "./CategorySearch";
import { settleCategory } from "./equipment-question";
import { GuidancePanel } from "./GuidancePanel";
import { SheetFrame } from "./SheetFrame";

/** Drawn at once. The rest follow without holding up the opening. */
const FIRST_ENTRIES = 4;
/** On a shorter screen, or with large text, the header scrolls away with the list. */
const ROOM_FOR_HEADER = 700;

interface Props {
  title: string;
  amountCents?: number;
  /** The transaction being sorted. Without one there is no suggestion. */
  subject: Subject | null;
  selectedId?: string | null;
  /** One of the user's own categories that must not be offered. */
  excludedId?: string;
  /** Stands under the search field. */
  header?: ReactNode;
  onPick: (categoryId: string) => void;
  onClose: () => void;
}

/** The category picker, shown over everything while it is mounted. */
export function CategorySheet({ title, amountCents, subject, selectedId, excludedId, header, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const { height, fontScale } = useWindowDimensions();
  const nameOf = useCategoryNames();
  const scroll = useRef<ScrollView>(null);
  const [typed, setTyped] = useState("");
  const [explained, setExplained] = useState<Category>();
  const [opened, toggleKinds] = useOpenedGroups(useCategories().get(selectedId ?? ""));
  const isWhole = useAfterFirstFrame();

  // Taken once, so that a sync does not move rows under the finger.
  const [books] = useState(() => {
    const { categories, ...rest } = currentBooks();
    return { ...rest, categories: excludedId ? categories.filter(({ id }) => id !== excludedId) : categories };
  });
  const [shortlists] = useState(() => shortlistSections(books, subject));
  const direction = subject?.direction;
  const isSearching = typed.trim() !== "";
  const sections = useMemo(
    () =>
      isSearching
        ? matchSections(books, typed, nameOf)
        : [...shortlists, ...groupedSections(pickableCategories(books.categories), direction ?? "expense", opened)],
    [books, direction, isSearching, nameOf, opened, shortlists, typed],
  );

  // The rows keep one handler, so that a change in the header does not draw them all again.
  const latest = useRef({ subject, onPick });
  useEffect(() => {
    latest.current = { subject, onPick };
  });
  const pick = useCallback(async (category: Category) => {
    const id = await settleCategory(category, latest.current.subject);
    if (id) latest.current.onPick(id);
  }, []);

  const startsOnFirst = isSearching ? isWide : sections[0]?.key === "suggested";
  const { highlighted, reset } = useHighlight(sections, {
    startsOnFirst,
    enabled: isWide && !explained,
    onChoose: pick,
  });
  const search = (text: string) => {
    setTyped(text);
    reset();
    scroll.current?.scrollTo({ y: 0, animated: false });
  };

  const isHeaderFixed = height / fontScale >= ROOM_FOR_HEADER;
  const top = (
    <>
      <View style={styles.heading}>
        <AppText variant="total" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {amountCents ? (
          <AppText variant="total" figure>
            {format.money(amountCents)}
          </AppText>
        ) : null}
        <IconButton label={t("common.close")} icon="close" onPress={onClose} />
      </View>
      <CategorySearch value={typed} onChangeText={search} takesFocus={isWide} />
      {isHeaderFixed && header}
    </>
  );
  return (
    <Overlay label={t("categories.sheet")} onClose={onClose}>
      <SheetFrame top={top} scrollRef={scroll} onClose={onClose}>
        {!isHeaderFixed && header}
        <CategoryList
          sections={isWhole ? sections : firstEntries(sections, FIRST_ENTRIES)}
          highlighted={highlighted}
          chosenId={selectedId}
          direction={direction}
          onPress={pick}
          onToggleKinds={toggleKinds}
          onExplain={setExplained}
          onClearSearch={() => search("")}
        />
      </SheetFrame>
      {explained && (
        <GuidancePanel
          category={explained}
          onOpen={setExplained}
          onPick={pick}
          onClose={() => setExplained(undefined)}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    marginRight: -SPACE.md,
    marginBottom: -SPACE.xs,
  },
  title: { flex: 1 },
});
