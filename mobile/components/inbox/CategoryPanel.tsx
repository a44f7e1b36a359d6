import { pickableCategories } from "@tracker/core/categories/picker";
import type { Subject } from "@tracker/core/categories/suggest";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Panel } from "@/components/ui/Panel";
import { useBooks } from "@/lib/store/books";
import { categoryName } from "@/lib/transactions/wording";

interface Props {
  subject?: Subject;
  header: ReactNode;
  onPick: (categoryId: string) => void;
  onClose: () => void;
}

export function CategorySheet({ subject, header, onPick, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Panel title={subject?.description ?? t("transactions.bulk.category")} onClose={onClose}>
      {header}
      <Card>
        {pickableCategories(useBooks().categories).map((category) => (
          <ListRow key={category.id} title={categoryName(category)} onPress={() => onPick(category.id)} />
        ))}
      </Card>
    </Panel>
  );
}
