import { BUILT_IN_CATEGORIES } from "@tracker/core/categories/catalogue";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { HeaderAction } from "@/components/ui/HeaderAction";
import { Screen } from "@/components/ui/Screen";
import { useAfterFirstFrame } from "@/components/ui/use-after-first-frame";
import { openCategory } from "@/lib/categories/open-category";
import { firstEntries, groupedSections, matchSections, ownSections } from "@/lib/categories/sections";
import { useCategoryNames } from "@/lib/categories/use-category-names";
import { useOpenedGroups } from "@/lib/categories/use-opened-groups";
import { useBooks } from "@/lib/store/books";
import { CategoryList } from "./CategoryList";
import { CategorySearch } from "./CategorySearch";
import { OwnCategoryPanel } from "./OwnCategoryPanel";

const FIRST_ENTRIES = 8;

/** The whole guide, with the user's own categories first. */
export function GuideScreen() {
  const { t } = useTranslation();
  const books = useBooks();
  const nameOf = useCategoryNames();
  const [typed, setTyped] = useState("");
  const [isAdding, setAdding] = useState(false);
  const [opened, toggleKinds] = useOpenedGroups();
  const isWhole = useAfterFirstFrame();
  const sections = typed.trim()
    ? matchSections(books, typed, nameOf)
    : [...ownSections(books), ...groupedSections(BUILT_IN_CATEGORIES, "expense", opened)];
  const add = <HeaderAction label={t("categories.own.add")} icon="add" onPress={() => setAdding(true)} />;
  return (
    <Screen title={t("common.places.categories")} kind="more" actions={add}>
      <CategorySearch value={typed} onChangeText={setTyped} />
      <CategoryList
        sections={isWhole ? sections : firstEntries(sections, FIRST_ENTRIES)}
        onPress={openCategory}
        onToggleKinds={toggleKinds}
        onClearSearch={() => setTyped("")}
      />
      <AppText variant="small" tone="secondary">
        {t("categories.guidance.caution")}
      </AppText>
      {isAdding && <OwnCategoryPanel onClose={() => setAdding(false)} />}
    </Screen>
  );
}
