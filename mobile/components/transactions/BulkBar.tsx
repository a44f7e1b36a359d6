import { remove } from "@tracker/core/books/change";
import type { Transaction } from "@tracker/core/records/transaction";
import { bulkChanges, type BulkEdit } from "@tracker/core/transactions/bulk";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { confirm } from "@/components/ui/dialogs";
import { showToast } from "@/components/ui/toasts";
import { currentBooks } from "@/lib/store/books";
import { CROWDED_TEXT_SCALE, SPACE } from "@/lib/theme/tokens";
import type { Selection } from "@/lib/transactions/use-selection";
import { counted } from "@/lib/transactions/wording";
import { BulkAccountPanel, BulkCategorySheet, BulkMenu, type BulkPanel, BusinessUsePanel } from "./bulk-panels";
import type { Steps } from "./use-steps";

interface Props {
  runs: readonly { readonly rows: readonly Transaction[] }[];
  isComplete: boolean;
  ids: ReadonlySet<string>;
  selection: Selection;
  saveStep: Steps["saveStep"];
}

/** What can be done to the selected transactions. A row that a filter hides is not touched. */
export function BulkBar({ runs, isComplete, ids, selection, saveStep }: Props) {
  const { t } = useTranslation();
  const [panel, setPanel] = useState<BulkPanel | null>(null);
  const all = useMemo(() => ([] as Transaction[]).concat(...runs.map(({ rows }) => rows)), [runs]);
  const rows = useMemo(() => (ids.size ? all.filter(({ id }) => ids.has(id)) : []), [all, ids]);
  const close = () => setPanel(null);

  async function apply(bulk: BulkEdit) {
    close();
    const changes = bulkChanges(currentBooks(), rows, bulk);
    if (changes.length === 0)
      return showToast({
        text: t(bulk.kind === "suggested-tax" ? "transactions.bulk.nothingToTax" : "transactions.bulk.nothing"),
      });
    const left = rows.length - changes.length;
    const changed = t("transactions.bulk.changed", counted(changes.length));
    selection.stop();
    const isSaved = await saveStep(
      changes,
      left ? `${changed}. ${t("transactions.bulk.left", counted(left))}` : changed,
    );
    if (!isSaved) selection.select([...ids]);
  }

  async function deleteAll() {
    close();
    const words = counted(rows.length);
    const isSure = await confirm({
      title: t("transactions.bulk.confirmDelete", words),
      message: t("transactions.bulk.restorable"),
      confirmLabel: t("common.delete"),
      danger: true,
    });
    if (!isSure) return;
    selection.stop();
    const changes = rows.map(({ id }) => remove("transaction", id));
    if (!(await saveStep(changes, t("transactions.bulk.deleted", words)))) selection.select([...ids]);
  }

  const hasAll = rows.length === all.length;
  const action = (label: string, onPress: () => void) => (
    <Button
      kind="plain"
      label={label}
      onPress={onPress}
      disabled={!rows.length || !isComplete}
      maxFontSizeMultiplier={CROWDED_TEXT_SCALE}
      style={styles.action}
    />
  );
  const classify = (classification: "business" | "personal") =>
    action(t(`common.classification.${classification}`), () => apply({ kind: "classify", classification }));
  return (
    <>
      <View style={styles.counts}>
        <AppText variant="strong" role="status">
          {t("transactions.select.count", counted(rows.length))}
        </AppText>
        {isComplete && all.length > 0 && (
          <Button
            kind="link"
            label={hasAll ? t("transactions.select.none") : t("transactions.select.all", counted(all.length))}
            onPress={() => selection.select(hasAll ? [] : all.map(({ id }) => id))}
          />
        )}
      </View>
      <View style={styles.actions}>
        {classify("personal")}
        {classify("business")}
        {action(t("transactions.bulk.category"), () => setPanel("category"))}
        {action(t("transactions.bulk.more"), () => setPanel("menu"))}
      </View>
      {panel === "menu" && <BulkMenu onOpen={setPanel} onApply={apply} onDelete={deleteAll} onClose={close} />}
      {panel === "category" && <BulkCategorySheet rows={rows} onApply={apply} onClose={close} />}
      {panel === "business-use" && <BusinessUsePanel onApply={apply} onClose={close} />}
      {panel === "account" && <BulkAccountPanel onApply={apply} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
    minHeight: 44,
    marginVertical: -SPACE.sm,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  action: { flexGrow: 1, paddingHorizontal: 6 },
});
