import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";

const AT_FIRST = 5;
const AT_A_TIME = 25;

/** A card of the first few items. A long file can have thousands. */
export function ShortList<Item>({
  items,
  rowOf,
}: {
  items: readonly Item[];
  rowOf: (item: Item, index: number) => ReactNode;
}) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <Card>
      {items.slice(0, shown).map(rowOf)}
      {items.length > shown && (
        <Button
          kind="link"
          label={t("statements.showMore", { count: items.length - shown })}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </Card>
  );
}
