import type { Category } from "@tracker/core/categories/catalogue";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { useCategoryNames, useFormLine } from "@/lib/categories/use-category-names";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";

const ICONS = { business: "briefcase-outline", home: "home-outline", vehicle: "car-outline" } as const;

interface Props {
  category: Category;
  highlighted: boolean;
  isRefund: boolean;
  onPress: (category: Category) => void;
}

/** One of the business, home and vehicle choices that stand side by side for a word such as "insurance". */
export function HomeTile({ category, highlighted, isRefund, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useCategoryNames()(category.id);
  const { line } = useFormLine(category);
  const place = category.group === "home" || category.group === "vehicle" ? category.group : "business";
  const title = t(`categories.homes.${place}`);
  const refund = isRefund && t("categories.refund");
  return (
    <Tappable
      label={[name, refund, line, title].filter(Boolean).join(", ")}
      onPress={() => onPress(category)}
      style={[styles.tile, highlighted && styles.highlighted]}
    >
      <AppText variant="small" tone="secondary" style={styles.centred}>
        {[name, refund, line].filter(Boolean).join("\n")}
      </AppText>
      <AppText variant="rowTitle" style={styles.centred}>
        {title}
      </AppText>
      <Icon name={ICONS[place]} size={24} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    // The category's name comes first for a screen reader, and last for the eye.
    flexDirection: "column-reverse",
    justifyContent: "flex-end",
    gap: 2,
    paddingVertical: SPACE.md,
    paddingHorizontal: 2,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  highlighted: { backgroundColor: palette.tint, borderColor: palette.gold },
  centred: { textAlign: "center" },
}));
