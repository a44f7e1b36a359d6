import { costlyPortions } from "@tracker/core/entry/costly";
import type { Editor } from "@/lib/entry/use-editor";
import { settleCategory } from "../categories/equipment-question";

/** Asks the picker's question about equipment where the amount came after the category. False on Cancel. */
export async function settleCostlyPortions(editor: Editor): Promise<boolean> {
  const { form, context, notEquipment } = editor;
  for (const { at, category, subject } of costlyPortions(form.getValues(), context)) {
    // Saving will show the form's errors, which come first.
    if (notEquipment.has(category.id) || !(await form.trigger())) continue;
    const categoryId = await settleCategory(category, subject);
    if (!categoryId) return false;
    editor.edit(at, { categoryId });
  }
  return true;
}
