import { centsIn, dayOf } from "@tracker/core/entry/edits";
import { useTranslation } from "react-i18next";
import { portionAt, useValues } from "@/lib/entry/use-editor";
import { CategoryField } from "../categories/CategoryField";
import type { PortionProps } from "./choices";

export function CategoryChoice({ editor, at }: PortionProps) {
  const { t } = useTranslation();
  const { context } = editor;
  const { categoryId, amount, date, ...subject } = useValues(editor, (values) => {
    const { categoryId, amount, direction } = portionAt(values, at);
    const { description, date, accountId } = values;
    return { categoryId, amount, direction, description, date, accountId };
  });
  return (
    <CategoryField
      label={t("entry.category")}
      value={categoryId}
      subject={{ ...subject, amountCents: centsIn(amount, context.decimalMark), date: dayOf(date, context) }}
      onChange={(picked) => editor.edit(at, { categoryId: picked })}
    />
  );
}
