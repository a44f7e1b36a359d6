import { zodResolver } from "@hookform/resolvers/zod";
import type { Category } from "@tracker/core/categories/catalogue";
import { addOwnCategory, changeOwnCategory, ownCategoryFormSchema } from "@tracker/core/categories/own";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { confirmDiscard } from "@/components/ui/dialogs";
import { FormText } from "@/components/ui/form-fields";
import { Panel } from "@/components/ui/Panel";
import { save } from "@/components/ui/save";
import { useCategories, useCategoryNames } from "@/lib/categories/use-category-names";
import { problemText } from "@/lib/i18n";
import { newId } from "@/lib/store/books";
import { CategoryField } from "./CategoryField";

interface Props {
  /** One of the user's own is renamed. A built-in one is where the new category stands. */
  category?: Category;
  onClose: () => void;
}

export function OwnCategoryPanel({ category, onClose }: Props) {
  const { t } = useTranslation();
  const categories = useCategories();
  const nameOf = useCategoryNames();
  const own = category?.own;
  const takenNames = [...categories.keys()].filter((id) => id !== own?.id).map(nameOf);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ownCategoryFormSchema(takenNames)),
    defaultValues: { label: own?.label ?? "", parentId: category?.builtInId ?? "" },
  });
  const { isDirty, isSubmitting } = formState;
  const { field: parent, fieldState } = useController({ control, name: "parentId" });

  const submit = handleSubmit(async ({ label, parentId }) => {
    const under = categories.get(parentId);
    if (!under) return;
    const changes = own ? changeOwnCategory(own, { label }) : addOwnCategory(newId(), label, under);
    if (await save(changes, t(own ? "categories.own.renamed" : "categories.own.added", { name: label }))) onClose();
  });
  const close = async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Panel
      title={t(own ? "categories.own.rename" : "categories.own.add")}
      onClose={close}
      footer={<Button label={t("common.save")} onPress={submit} busy={isSubmitting} />}
    >
      <FormText control={control} name="label" label={t("categories.own.name")} autoFocus onSubmitEditing={submit} />
      {!own && (
        <CategoryField
          label={t("categories.own.parent")}
          hint={t("categories.own.parentHint")}
          error={fieldState.error && problemText(fieldState.error.message ?? "")}
          value={parent.value}
          subject={null}
          onChange={(id) => parent.onChange(categories.get(id)?.builtInId)}
        />
      )}
    </Panel>
  );
}
