import type { Change } from "@tracker/core/books/change";
import { i18n } from "@/lib/i18n";
import { commit, type Receipt, undo } from "@/lib/store/books";
import { showToast } from "./toasts";

const reportFailure = () => showToast({ text: i18n.t("common.saveFailed"), failure: true });

export async function undoStep(receipt: Receipt): Promise<void> {
  try {
    const skipped = await undo(receipt);
    showToast({ text: skipped > 0 ? i18n.t("common.undoneExcept", { count: skipped }) : i18n.t("common.undone") });
  } catch {
    reportFailure();
  }
}

/**
 * Saves changes as one step. With `doneText`, a toast says so and offers Undo. A failure is shown and resolves with
 * null, so that a form stays open with what was typed.
 */
export async function save(
  changes: readonly Change[],
  doneText?: string,
  options?: Parameters<typeof commit>[1],
): Promise<Receipt | null> {
  try {
    const receipt = await commit(changes, options);
    if (doneText)
      showToast({ text: doneText, action: { label: i18n.t("common.undo"), onPress: () => void undoStep(receipt) } });
    return receipt;
  } catch {
    reportFailure();
    return null;
  }
}
