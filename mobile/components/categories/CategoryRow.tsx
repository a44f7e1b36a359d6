import type { Category } from "@tracker/core/categories/catalogue";
import { memo, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Tappable } from "@/components/ui/Tappable";
import { CATEGORY_ICONS } from "@/lib/categories/icons";
import type { CategoryEntry } from "@/lib/categories/sections";
import { useCategoryNames, useFormLine } from "@/lib/categories/use-category-names";
import { themedStyles } from "@/lib/theme/styles";
import { CROWDED_TEXT_SCALE, SPACE } from "@/lib/theme/tokens";

export interface CategoryActions {
  onPress: (category: Category) => void;
  onToggleKinds?: (category: Category) => void;
  /** Makes the line number a button that opens the category's guidance. */
  onExplain?: (category: Category) => void;
}

interface Props extends CategoryEntry, CategoryActions {
  highlighted?: boolean;
  isChosen?: boolean;
  isRefund?: boolean;
}

export const CategoryRow = memo(function CategoryRow(props: Props) {
  const { category, reason, kindsShown, isKind, highlighted, isChosen, isRefund, onExplain, onToggleKinds } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useCategoryNames();
  const { line } = useFormLine(category);
  const row = useRef<View>(null);
  const wasHighlighted = useRef(highlighted);

  useEffect(() => {
    // A row that starts highlighted is at the top, and scrolling to it would shift a sheet that is still opening.
    const gainedHighlight = highlighted && !wasHighlighted.current;
    wasHighlighted.current = highlighted;
    if (gainedHighlight && Platform.OS === "web")
      (row.current as unknown as HTMLElement).scrollIntoView({ block: "nearest" });
  }, [highlighted]);

  const name = nameOf(category.id);
  const hint = category.own
    ? t("categories.own.under", { name: nameOf(category.builtInId) })
    : t(`categories.guide.${category.builtInId}.hint`);
  const detail = [isRefund && t("categories.refund"), reason ?? hint].filter(Boolean).join(" · ");
  const lineNumber = line !== "" && (
    <AppText variant="small" tone="secondary" figure maxFontSizeMultiplier={CROWDED_TEXT_SCALE}>
      {line}
    </AppText>
  );
  return (
    <View ref={row} style={[styles.row, isKind && styles.kind, (highlighted || isChosen) && styles.highlighted]}>
      <View style={styles.main}>
        <ListRow
          icon={isChosen ? "checkmark" : CATEGORY_ICONS[category.builtInId]}
          title={name}
          detail={detail}
          spokenLabel={[name, detail, line, isChosen && t("categories.chosen")].filter(Boolean).join(", ")}
          selected={highlighted || isChosen}
          trailing={!onExplain && lineNumber}
          onPress={() => props.onPress(category)}
        />
      </View>
      {kindsShown !== undefined && (
        <IconButton
          label={t("categories.kinds", { name })}
          icon={kindsShown ? "chevron-up" : "chevron-down"}
          aria-expanded={kindsShown}
          onPress={() => onToggleKinds?.(category)}
        />
      )}
      {onExplain && (
        <Tappable
          label={`${t("categories.explain", { name })} ${line}`.trim()}
          onPress={() => onExplain(category)}
          style={styles.explain}
        >
          {lineNumber}
          <Icon name="information-circle-outline" size={18} tone="secondary" />
        </Tappable>
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row" },
  kind: { borderLeftWidth: SPACE.md, borderLeftColor: palette.page },
  highlighted: { backgroundColor: palette.tint },
  main: { flex: 1 },
  explain: { alignItems: "center", gap: 1, minWidth: 52, paddingRight: SPACE.sm },
}));
