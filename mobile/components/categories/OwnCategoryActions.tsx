import type { Category } from "@tracker/core/categories/catalogue";
import { changeOwnCategory, deleteOwnCategory, transactionsInCategory } from "@tracker/core/categories/own";
import type { OwnCategory } from "@tracker/core/records/own-category";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ask } from "@/components/ui/dialogs";
import { ListRow } from "@/components/ui/ListRow";
import { save } from "@/components/ui/save";
import { useCategoryNames } from "@/lib/categories/use-category-names";
import { goBack } from "@/lib/navigation/destinations";
import { currentBooks, useBooksStatus } from "@/lib/store/books";
import { CategorySheet } from "./CategorySheet";

interface Props {
  category: Category;
  own: OwnCategory;
  onRename: () => void;
}

export function OwnCategoryActions({ category, own, onRename }: Props) {
  const { t } = useTranslation();
  const nameOf = useCategoryNames();
  // A transaction that has not loaded yet would be left without a category.
  const isComplete = useBooksStatus((status) => status.complete);
  const [isMoving, setMoving] = useState(false);
  const { id, label: name, hidden } = own;

  async function deleteInto(moveToId: string) {
    setMoving(false);
    if (await save(deleteOwnCategory(currentBooks(), id, moveToId), t("categories.own.deleted", { name }))) goBack();
  }

  async function askToDelete() {
    const count = transactionsInCategory(currentBooks(), id).length;
    const parent = nameOf(category.builtInId);
    const toParent = {
      value: "parent",
      label: count > 0 ? t("categories.own.moveTo", { name: parent }) : t("common.delete"),
      kind: "danger",
    } as const;
    const elsewhere = { value: "elsewhere", label: t("categories.own.moveElsewhere"), kind: "plain" } as const;
    const answer = await ask<"parent" | "elsewhere">({
      title: t("categories.own.deleteTitle", { name }),
      message:
        count > 0 ? t("categories.own.deleteText", { count }) : t("categories.own.deleteUnused", { name: parent }),
      answers: count > 0 ? [toParent, elsewhere] : [toParent],
    });
    if (answer === "parent") await deleteInto(category.builtInId);
    else setMoving(answer === "elsewhere");
  }

  const toggleHidden = () =>
    save(
      changeOwnCategory(own, { hidden: !hidden }),
      t(hidden ? "categories.own.nowShown" : "categories.own.nowHidden", { name }),
    );
  return (
    <>
      <Card>
        <ListRow icon="pencil-outline" title={t("categories.own.rename")} onPress={onRename} />
        <ListRow
          icon={hidden ? "eye-outline" : "eye-off-outline"}
          title={t(hidden ? "categories.own.show" : "categories.own.hide")}
          detail={t("categories.own.hideDetail")}
          trailing={false}
          onPress={toggleHidden}
        />
        <ListRow icon="trash-outline" title={t("categories.own.delete")} disabled={!isComplete} onPress={askToDelete} />
      </Card>
      {isMoving && (
        <CategorySheet
          title={t("categories.own.moveTitle", { name })}
          subject={null}
          excludedId={id}
          onPick={deleteInto}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
