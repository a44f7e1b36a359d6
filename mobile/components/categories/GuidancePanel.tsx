import type { Category } from "@tracker/core/categories/catalogue";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { useCategoryNames } from "@/lib/categories/use-category-names";
import { Guidance } from "./Guidance";

interface Props {
  category: Category;
  onOpen: (category: Category) => void;
  onPick: (category: Category) => void;
  onClose: () => void;
}

export function GuidancePanel({ category, onOpen, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const name = useCategoryNames()(category.id);
  const choose = <Button label={t("categories.guidance.choose", { name })} onPress={() => onPick(category)} />;
  return (
    <Panel title={name} onClose={onClose} footer={choose}>
      <Guidance category={category} onOpen={onOpen} />
    </Panel>
  );
}
