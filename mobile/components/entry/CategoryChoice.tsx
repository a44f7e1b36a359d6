import type { Category } from "@tracker/core/categories/catalogue";
import { pickableCategories } from "@tracker/core/categories/picker";
import { useTranslation } from "react-i18next";
import { portionAt, useValues } from "@/lib/entry/use-editor";
import { i18n } from "@/lib/i18n";
import { SelectField } from "../ui/SelectField";
import type { PortionProps } from "./choices";

export const categoryName = ({ own, builtInId }: Category): string =>
  own?.label ?? i18n.t(`categories.names.${builtInId}`);

export function CategoryChoice({ editor, at }: PortionProps) {
  const { t } = useTranslation();
  const categories = pickableCategories(editor.context.books.categories);
  return (
    <SelectField
      label={t("entry.category")}
      choices={categories.map((category) => ({ value: category.id, label: categoryName(category) }))}
      value={useValues(editor, (values) => portionAt(values, at).categoryId)}
      onChange={(categoryId) => editor.edit(at, { categoryId })}
    />
  );
}
