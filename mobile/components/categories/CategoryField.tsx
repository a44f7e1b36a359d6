import { runsAgainst } from "@tracker/core/categories/picker";
import type { Subject } from "@tracker/core/categories/suggest";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Field, FieldBox, type FieldProps } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { CATEGORY_ICONS } from "@/lib/categories/icons";
import { useCategories, useCategoryNames, useFormLine } from "@/lib/categories/use-category-names";
import { SPACE } from "@/lib/theme/tokens";
import { CategorySheet } from "./CategorySheet";

interface Props extends FieldProps {
  value: string | null;
  subject: Subject | null;
  onChange: (categoryId: string) => void;
}

/** A form's field that opens the picker. It is a button named "Category: Office, 8810". */
export function CategoryField({ value, subject, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const category = useCategories().get(value ?? "");
  const nameOf = useCategoryNames();
  const { line } = useFormLine(category);
  const shown = category ? nameOf(category.id) : t("common.choose");
  const refund = category && subject && runsAgainst(category, subject.direction) ? t("categories.refund") : "";

  const open = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const pick = (categoryId: string) => {
    setOpen(false);
    onChange(categoryId);
  };
  return (
    <Field {...field}>
      <Tappable label={`${field.label}: ${[shown, refund, line].filter(Boolean).join(", ")}`} onPress={open}>
        <FieldBox invalid={Boolean(field.error)}>
          <View style={styles.contents}>
            {category && <Icon name={CATEGORY_ICONS[category.builtInId]} size={18} />}
            <AppText
              variant={category ? "rowTitle" : "body"}
              tone={category ? "text" : "secondary"}
              style={styles.name}
            >
              {shown}
            </AppText>
            {refund ? <Badge label={refund} /> : null}
            <AppText variant="small" tone="secondary" figure>
              {line}
            </AppText>
            <Icon name="chevron-down" size={18} tone="text" />
          </View>
        </FieldBox>
      </Tappable>
      {isOpen && (
        <CategorySheet
          title={subject?.description.trim() || field.label}
          amountCents={subject?.amountCents}
          subject={subject}
          selectedId={value}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  contents: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  name: { flex: 1 },
});
