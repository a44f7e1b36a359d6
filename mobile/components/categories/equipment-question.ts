import type { Category } from "@tracker/core/categories/catalogue";
import { mayBeEquipment } from "@tracker/core/categories/picker";
import type { Subject } from "@tracker/core/categories/suggest";
import { ask } from "@/components/ui/dialogs";
import { i18n } from "@/lib/i18n";
import { currentFormat } from "@/lib/i18n/format";
import { categoryName } from "@/lib/categories/category-name";

/** The id to record for a pick: a costly Office or Supplies purchase is asked about first. Null on Cancel. */
export async function settleCategory(
  category: Category,
  subject: Pick<Subject, "amountCents" | "direction"> | null,
): Promise<string | null> {
  if (!subject || !mayBeEquipment(category, subject)) return category.id;
  const name = categoryName(category);
  return ask({
    title: i18n.t("categories.equipment.title"),
    message: i18n.t("categories.equipment.message", { amount: currentFormat().money(subject.amountCents) }),
    answers: [
      { value: "equipment", label: i18n.t("categories.equipment.yes") },
      { value: category.id, label: i18n.t("categories.equipment.no", { name }), kind: "plain" },
    ],
  });
}
