import { runsAgainst } from "@tracker/core/categories/picker";
import type { Direction } from "@tracker/core/records/transaction";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { NothingHere } from "@/components/ui/NothingHere";
import { Section } from "@/components/ui/Section";
import { SideBySide } from "@/components/ui/SideBySide";
import type { CategoryEntry, CategorySection } from "@/lib/categories/sections";
import { type CategoryActions, CategoryRow } from "./CategoryRow";
import { HomeTile } from "./HomeTile";

interface Props extends CategoryActions {
  sections: readonly CategorySection[];
  highlighted?: CategoryEntry;
  chosenId?: string | null;
  /** Of the money being sorted. A category that runs against it says "Refund". */
  direction?: Direction;
  onClearSearch: () => void;
}

export function CategoryList({ sections, highlighted, chosenId, direction, onClearSearch, ...actions }: Props) {
  const { t } = useTranslation();
  if (sections.length === 0) {
    return (
      <NothingHere icon="search-outline" title={t("categories.search.nothing")} text={t("categories.search.advice")}>
        <Button label={t("categories.search.showAll")} kind="plain" onPress={onClearSearch} />
      </NothingHere>
    );
  }
  const stateOf = (entry: CategoryEntry) => ({
    highlighted: entry === highlighted,
    isRefund: direction !== undefined && runsAgainst(entry.category, direction),
  });
  return sections.map(({ key, caption, entries, sideBySide }) => (
    <Section key={key} caption={caption}>
      {sideBySide ? (
        <SideBySide narrowest={88} gap={6}>
          {entries.map((entry) => (
            <HomeTile key={entry.category.id} category={entry.category} {...stateOf(entry)} onPress={actions.onPress} />
          ))}
        </SideBySide>
      ) : (
        <Card>
          {entries.map((entry) => (
            <CategoryRow
              key={entry.category.id}
              {...entry}
              {...stateOf(entry)}
              {...actions}
              isChosen={entry.category.id === chosenId}
            />
          ))}
        </Card>
      )}
    </Section>
  ));
}
