import { costlyPortions } from "@tracker/core/entry/costly";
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
  function pick(picked: string) {
    editor.edit(at, { categoryId: picked });
    // The picker has just asked about it.
    const costly = costlyPortions(editor.form.getValues(), context).find((portion) => portion.at === at);
    if (costly) editor.notEquipment.add(picked);
  }
  return (
    <CategoryField
      label={t("entry.category")}
      value={categoryId}
      subject={{ ...subject, amountCents: centsIn(amount, context.decimalMark), date: dayOf(date, context) }}
      onChange={pick}
    />
  );
}
