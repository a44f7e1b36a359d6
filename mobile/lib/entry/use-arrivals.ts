import { type EntryField, mergeArrival, takeFields } from "@tracker/core/entry/merge";
import { valuesOf } from "@tracker/core/entry/values";
import type { Transaction } from "@tracker/core/records/transaction";
import { isDeleted } from "@tracker/core/sync/version";
import { useEffect, useRef, useState } from "react";
import { versionOf } from "../store/books";
import { useShown } from "../store/state";
import type { Editor } from "./use-editor";

interface Known {
  /** The transaction as it now stands on this device. */
  readonly saved: Transaction;
  readonly wasDeleted: boolean;
  readonly taken: readonly EntryField[];
  readonly clashes: readonly EntryField[];
}

export interface Arrivals extends Known {
  settleClashes(winner: "mine" | "theirs"): void;
  /** Runs the form's own write, so that it is not taken for another device's. Resolves with whether it was saved. */
  write(save: () => Promise<unknown>): Promise<boolean>;
}

/** Merges what another device does to a transaction into its open form. */
export function useArrivals(editor: Editor, opened: Transaction): Arrivals {
  const [known, setKnown] = useState<Known>({ saved: opened, wasDeleted: false, taken: [], clashes: [] });
  const isWriting = useRef(false);
  const { decimalMark } = editor.context;

  useEffect(() => {
    let latest = known;
    function mergeLatest() {
      const version = versionOf("transaction", opened.id);
      if (!version || isWriting.current) return;
      const [saved, wasDeleted] = [version.data ?? latest.saved, isDeleted(version)];
      if (saved === latest.saved && wasDeleted === latest.wasDeleted) return;
      const [base, theirs] = [valuesOf(latest.saved, decimalMark), valuesOf(saved, decimalMark)];
      const mine = editor.form.getValues();
      const { values, taken, clashes } = mergeArrival({ base, mine, theirs }, latest.clashes, editor.context);
      latest = { saved, wasDeleted, taken: [...new Set([...latest.taken, ...taken])], clashes };
      editor.update(() => values);
      setKnown(latest);
    }
    mergeLatest();
    return useShown.subscribe(mergeLatest);
  }, [editor, opened.id, known, decimalMark]);

  return {
    ...known,
    settleClashes(winner) {
      const theirs = valuesOf(known.saved, decimalMark);
      if (winner === "theirs") editor.update((mine, context) => takeFields(mine, theirs, known.clashes, context));
      setKnown({ ...known, clashes: [] });
    },
    async write(save) {
      isWriting.current = true;
      isWriting.current = await editor.finish(save);
      return isWriting.current;
    },
  };
}
