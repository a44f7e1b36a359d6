import { accountEffectsToUndo, importChanges } from "@tracker/core/statements/import/plan";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { save, undoStep } from "@/components/ui/save";
import { ShareBar } from "@/components/ui/ShareBar";
import { showToast } from "@/components/ui/toasts";
import type { ImportDraft } from "@/lib/banks/use-import-draft";
import { openTab } from "@/lib/navigation/destinations";
import { currentBooks, type Receipt, undo } from "@/lib/store/books";

const PROGRESS_STEPS = 20;

/** A row that was sorted since stays, and then so does the account that the import made for it. */
async function undoImport({ effects }: Receipt): Promise<void> {
  await undoStep({ effects: effects.filter(({ after }) => after.type === "transaction") });
  await undo({ effects: accountEffectsToUndo(currentBooks(), effects) }).catch(() => undefined);
}

export function ImportButton({ draft: { plan, rows, choices } }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const [stepsDone, setStepsDone] = useState<number>();
  const total = rows.length;

  async function saveRows() {
    setStepsDone(0);
    const onProgress = (done: number, all: number) => setStepsDone(Math.floor((done / all) * PROGRESS_STEPS));
    const receipt = await save(importChanges(currentBooks(), plan, rows, choices), undefined, { onProgress });
    if (!receipt) return setStepsDone(undefined);
    const count = receipt.effects.filter(({ after }) => after.type === "transaction").length;
    openTab("/");
    showToast({
      text: t("statements.done", { count }),
      action: { label: t("common.undo"), onPress: () => void undoImport(receipt) },
    });
  }

  const isSaving = stepsDone !== undefined;
  return (
    <>
      {isSaving && (
        <>
          <AppText variant="small" tone="secondary">
            {t("statements.saving", { done: Math.floor((total * stepsDone) / PROGRESS_STEPS), total })}
          </AppText>
          <ShareBar part={stepsDone} whole={PROGRESS_STEPS} />
        </>
      )}
      <Button
        label={t("statements.confirm", { count: total })}
        disabled={total === 0}
        busy={isSaving}
        onPress={saveRows}
      />
    </>
  );
}
