import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { NothingHere } from "@/components/ui/NothingHere";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { openCategory } from "@/lib/categories/open-category";
import { useCategories, useCategoryNames } from "@/lib/categories/use-category-names";
import { goBack, openMatches } from "@/lib/navigation/destinations";
import { CategoryRow } from "./CategoryRow";
import { Guidance } from "./Guidance";
import { OwnCategoryActions } from "./OwnCategoryActions";
import { OwnCategoryPanel } from "./OwnCategoryPanel";

/** One page of the guide. */
export function CategoryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const categories = useCategories();
  const nameOf = useCategoryNames();
  const [isEditing, setEditing] = useState(false);
  const category = categories.get(id);
  if (!category) {
    return (
      <Screen title={t("common.places.categories")}>
        <NothingHere icon="pricetags-outline" title={t("categories.gone")}>
          <Button label={t("common.back")} onPress={goBack} />
        </NothingHere>
      </Screen>
    );
  }
  const ownUnder = [...categories.values()].filter(({ own, builtInId }) => own && builtInId === id);
  const edit = () => setEditing(true);
  return (
    <Screen title={nameOf(id)}>
      {category.own && <OwnCategoryActions category={category} own={category.own} onRename={edit} />}
      <Guidance category={category} onOpen={openCategory} />
      <Section caption={t("categories.guidance.yours")}>
        <Card>
          <ListRow
            icon="list-outline"
            title={t("categories.guidance.transactions")}
            onPress={() => openMatches({ category: id })}
          />
          {ownUnder.map((own) => (
            <CategoryRow key={own.id} category={own} onPress={openCategory} />
          ))}
          {!category.own && <ListRow icon="add" title={t("categories.own.addUnder")} onPress={edit} />}
        </Card>
      </Section>
      {isEditing && <OwnCategoryPanel category={category} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
