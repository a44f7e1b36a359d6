import type { Books } from "@tracker/core/books/books";
import type { Transaction } from "@tracker/core/records/transaction";
import { startingTick, type TaxTick } from "@tracker/core/transactions/inbox-pick";
import { titleOf } from "@tracker/core/transactions/search";
import { openPortion } from "@tracker/core/transactions/sorting";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CategorySheet } from "@/components/categories/CategorySheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CheckRow } from "@/components/ui/CheckRow";
import { GIVES_WAY_TO_FIGURE } from "@/lib/theme/tokens";
import { taxLabel } from "@/lib/transactions/tax-wording";
import { TaxPanel } from "./TaxPanel";

interface Props {
  /** As they were before the swipe. */
  books: Books;
  row: Transaction;
  /** The category is null when the sheet is closed without a pick. */
  onFinish: (categoryId: string | null, tick: TaxTick | null) => void;
}

/** The category sheet after a right swipe, with the tax that the amount holds. */
export function SortSheet({ books, row, onFinish }: Props) {
  const { t } = useTranslation();
  const [tick, setTick] = useState(() => startingTick(books, row));
  const [isEditing, setIsEditing] = useState(false);
  const { amountCents, direction } = openPortion(books, row);

  const header = tick && (
    <Card>
      <View style={styles.line}>
        <View style={styles.box}>
          <CheckRow
            label={t("inbox.tax.includes", { tax: taxLabel(books.business, tick.figures, row.date) })}
            checked={tick.isTicked}
            onChange={(isTicked) => setTick({ ...tick, isTicked, setBy: "user" })}
          />
        </View>
        <Button
          kind="link"
          label={t("common.edit")}
          spokenLabel={t("inbox.tax.edit")}
          style={styles.edit}
          onPress={() => setIsEditing(true)}
        />
        {isEditing && (
          <TaxPanel
            books={books}
            row={row}
            figures={tick.figures}
            onClose={() => setIsEditing(false)}
            onSet={(figures) => {
              const isTicked = figures.taxChoice?.kind !== "none";
              setTick({ figures: isTicked ? figures : tick.figures, isTicked, setBy: "user" });
              setIsEditing(false);
            }}
          />
        )}
      </View>
    </Card>
  );
  return (
    <CategorySheet
      title={titleOf(row)}
      amountCents={amountCents}
      subject={{ ...row, amountCents, direction }}
      header={header}
      onPick={(categoryId) => onFinish(categoryId, tick)}
      onClose={() => onFinish(null, tick)}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  edit: { justifyContent: "flex-end", paddingRight: 14 },
  box: GIVES_WAY_TO_FIGURE,
});
