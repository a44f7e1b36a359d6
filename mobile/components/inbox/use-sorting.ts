import type { Books } from "@tracker/core/books/books";
import { edit } from "@tracker/core/books/change";
import type { Transaction } from "@tracker/core/records/transaction";
import type { Effect } from "@tracker/core/sync/step";
import { isDeleted } from "@tracker/core/sync/version";
import { pickFor, type TaxTick } from "@tracker/core/transactions/inbox-pick";
import { isRepeatable } from "@tracker/core/transactions/rules";
import { titleOf } from "@tracker/core/transactions/search";
import { openPortion, PERSONAL, sortRow } from "@tracker/core/transactions/sorting";
import { useCallback, useState } from "react";
import type { Steps } from "@/components/transactions/use-steps";
import { save } from "@/components/ui/save";
import { hideToast, showToast } from "@/components/ui/toasts";
import { i18n } from "@/lib/i18n";
import { currentBooks, type Receipt, versionOf } from "@/lib/store/books";
import { taxLabel } from "@/lib/transactions/tax-wording";
import { joined, sortingLabel } from "@/lib/transactions/wording";
import type { Side } from "./SwipeRow";

/** A right swipe whose category is still to be picked. */
interface Picking {
  /** The transaction and the books as they were before the swipe. */
  readonly row: Transaction;
  readonly before: Books;
  readonly swiped: Promise<Receipt | null>;
  close(): void;
}

function liveRow(id: string): Transaction | null {
  const version = versionOf("transaction", id);
  return version && !isDeleted(version) ? version.data : null;
}

/** The swipe and the pick as one step, which one Undo reverses. */
function joinedSteps({ before }: Effect, pick: Receipt): Receipt {
  return { effects: pick.effects.map(({ after }) => ({ before, after })) };
}

/** What a swipe, its button and its key do. */
export function useSorting({ saveStep, announce, dismiss }: Steps) {
  const [picking, setPicking] = useState<Picking | null>(null);

  const sort = useCallback(
    async ({ id }: Transaction, side: Side) => {
      const [before, row] = [currentBooks(), liveRow(id)];
      if (!row) return;
      if (side === "personal") {
        const changes = [edit("transaction", sortRow(before, row, PERSONAL, null))];
        const offer = isRepeatable(row) ? { row, sorting: PERSONAL } : undefined;
        await saveStep(changes, i18n.t("inbox.marked.personal", { title: titleOf(row) }), offer);
        return;
      }
      const isBusiness = openPortion(before, row).classification === "business";
      const swiped = save(isBusiness ? [] : [edit("transaction", pickFor(before, row, null, null).row)]);
      hideToast();
      dismiss();
      await new Promise<void>((resolve) => {
        const close = () => {
          setPicking(null);
          resolve();
        };
        setPicking({ row, before, swiped, close });
        void swiped.then((receipt) => receipt ?? close());
      });
    },
    [saveStep, dismiss],
  );

  /** Without a category, the sheet was closed and the transaction stays Business and Uncategorized. */
  async function finish(categoryId: string | null, tick: TaxTick | null) {
    if (!picking) return;
    const swipe = await picking.swiped;
    picking.close();
    const [books, now] = [currentBooks(), liveRow(picking.row.id)];
    const title = titleOf(picking.row);
    if (!swipe) return;
    if (!now) return showToast({ text: i18n.t("inbox.deletedMeanwhile", { title }) });

    // Another device may have edited it while the sheet was open. Its edit then stays, also through an Undo.
    const untouched = swipe.effects.find(({ after }) => after.data?.writeId === now.writeId);
    const { row, sorting, tax } = pickFor(books, untouched ? picking.row : now, categoryId, tick);
    const changes = [edit("transaction", row)];
    const isPicked = categoryId !== null || tax !== null;
    const pick = isPicked ? await save(changes) : swipe;
    if (!pick?.effects.length) return;

    const choice = joined(sortingLabel(books, sorting), tax && taxLabel(books.business, tax, row.date));
    announce(untouched ? joinedSteps(untouched, pick) : pick, {
      text: i18n.t("inbox.marked.business", { title, choice }),
      offer: categoryId && isRepeatable(row) ? { row, sorting } : undefined,
      before: picking.before,
      changes,
    });
  }

  return { sort, picking, finish };
}
