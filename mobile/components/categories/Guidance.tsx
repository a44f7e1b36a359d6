import type { Books } from "@tracker/core/books/books";
import type { BuiltInCategoryId, Category } from "@tracker/core/categories/catalogue";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { CATEGORY_ICONS } from "@/lib/categories/icons";
import { useCategories, useCategoryNames, useFormLine } from "@/lib/categories/use-category-names";
import { useBooks } from "@/lib/store/books";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";

const selectIsRegistered = (books: Books) => books.business.salesTaxRegistered;

/** What belongs in a category, how it counts, and where the things that do not belong go. */
export function Guidance({ category, onOpen }: { category: Category; onOpen: (category: Category) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const categories = useCategories();
  const nameOf = useCategoryNames();
  const isRegistered = useBooks(selectIsRegistered);
  const { inWords } = useFormLine(category);
  const { builtInId, kind, rule, usuallyTaxed } = category;
  const guide = t(`categories.guide.${builtInId}`, { returnObjects: true });
  const elsewhere = Object.entries(guide.elsewhere) as [BuiltInCategoryId, string][];
  const counting = t(`categories.counts.${kind === "income" && rule === "plain" ? "income" : rule}`);
  const salesTax =
    isRegistered && rule !== "none" && t(usuallyTaxed ? "categories.counts.taxed" : "categories.counts.untaxed");
  return (
    <>
      <Card padded>
        <View style={styles.heading}>
          <View style={styles.tile}>
            <Icon name={CATEGORY_ICONS[builtInId]} size={24} tone="onGold" />
          </View>
          <View style={styles.badges}>
            <Badge label={inWords || t("categories.line.none")} />
            {category.own && <Badge label={t("categories.own.under", { name: nameOf(builtInId) })} tone="secondary" />}
          </View>
        </View>
        <AppText>{guide.belongs}</AppText>
      </Card>
      <Section caption={t("categories.guidance.examples")}>
        <Card padded>
          <AppText>{guide.examples}</AppText>
        </Card>
      </Section>
      <Section caption={t("categories.guidance.counts")}>
        <Card padded>
          <AppText>{[counting, salesTax].filter(Boolean).join(" ")}</AppText>
        </Card>
      </Section>
      <Section caption={t("categories.guidance.elsewhere")}>
        <Card>
          {elsewhere.map(([id, thing]) => {
            const home = categories.get(id);
            const detail = t("categories.guidance.goesIn", { name: nameOf(id) });
            return (
              home && (
                <ListRow
                  key={id}
                  icon={CATEGORY_ICONS[id]}
                  title={thing}
                  detail={detail}
                  onPress={() => onOpen(home)}
                />
              )
            );
          })}
        </Card>
      </Section>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  tile: { width: 44, height: 44, alignItems: "center", justifyContent: "center", backgroundColor: palette.gold },
  badges: { flex: 1, alignItems: "flex-start", gap: SPACE.xs },
}));
