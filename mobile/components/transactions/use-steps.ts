import type { Change } from "@tracker/core/books/change";
import { type FiledPeriodEffect, filedPeriodEffects } from "@tracker/core/sales-tax/filed-effects";
import type { Books } from "@tracker/core/books/books";
import type { Transaction } from "@tracker/core/records/transaction";
import type { Sorting } from "@tracker/core/transactions/sorting";
import { useCallback, useMemo, useState } from "react";
import { save, undoStep } from "@/components/ui/save";
import { showToast } from "@/components/ui/toasts";
import { currentDay } from "@/lib/hooks/use-today";
import { i18n } from "@/lib/i18n";
import { currentBooks, type Receipt, useBooksStatus } from "@/lib/store/books";
import { counted } from "@/lib/transactions/wording";

const STEPS_KEPT = 100;
/** A step with more changes than this takes long enough to say that it has begun. */
const MANY_CHANGES = 200;

/** A sorting that can be repeated on the merchant's other transactions. */
export interface Offer {
  readonly row: Transaction;
  readonly sorting: Sorting;
}

/** What the last step leaves to be said. */
export interface Aftermath {
  readonly filed: readonly FiledPeriodEffect[];
  readonly offer?: Offer;
}

interface Outcome {
  text: string;
  offer?: Offer;
  /** The books before the step, and its changes. */
  before: Books;
  changes: readonly Change[];
}

/** Saves what a list does, and keeps the steps so that they can be undone one after the other. */
export function useSteps() {
  const [receipts, setReceipts] = useState<readonly Receipt[]>([]);
  const [aftermath, setAftermath] = useState<Aftermath | null>(null);
  const dismiss = useCallback(() => setAftermath(null), []);

  const takeBack = useCallback((receipt: Receipt) => {
    setReceipts((kept) => kept.filter((other) => other !== receipt));
    setAftermath(null);
    void undoStep(receipt);
  }, []);

  const announce = useCallback(
    (receipt: Receipt, { text, offer, before, changes }: Outcome) => {
      setReceipts((kept) => [...kept.slice(1 - STEPS_KEPT), receipt]);
      const filed = useBooksStatus.getState().complete ? filedPeriodEffects(before, changes, currentDay()) : [];
      setAftermath(offer || filed.length ? { filed, offer } : null);
      showToast({ text, action: { label: i18n.t("common.undo"), onPress: () => takeBack(receipt) } });
    },
    [takeBack],
  );

  const saveStep = useCallback(
    async (changes: readonly Change[], text: string, offer?: Offer) => {
      const before = currentBooks();
      if (changes.length > MANY_CHANGES) showToast({ text: i18n.t("transactions.saving", counted(changes.length)) });
      const receipt = await save(changes);
      if (receipt) announce(receipt, { text, offer, before, changes });
      return receipt !== null;
    },
    [announce],
  );

  return useMemo(() => {
    const last = receipts.at(-1);
    return { saveStep, announce, aftermath, dismiss, undoLast: last ? () => takeBack(last) : null };
  }, [saveStep, announce, aftermath, dismiss, receipts, takeBack]);
}

export type Steps = ReturnType<typeof useSteps>;
