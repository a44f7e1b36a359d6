import { entryChanges } from "@tracker/core/entry/changes";
import { figuresSoFar } from "@tracker/core/entry/schema";
import type { EntryValues } from "@tracker/core/entry/values";
import type { Transaction } from "@tracker/core/records/transaction";
import { useDeferredValue, useMemo } from "react";
import { type Editor, useValues } from "@/lib/entry/use-editor";
import { FiledPeriodNotice } from "../taxes/FiledPeriodNotice";

const withoutWords = (values: EntryValues): EntryValues | null => ({
  ...values,
  description: "",
  note: "",
  // The form changes its parts in place, and a kept reference would never seem to differ.
  parts: values.parts.map((part) => ({ ...part })),
});

/** Says by how much saving the form would put a filed return off. The keystroke is drawn first. */
export function FiledWarning({ editor, id, saved }: { editor: Editor; id: string; saved?: Transaction }) {
  const { context } = editor;
  const values = useDeferredValue(useValues(editor, withoutWords), null);
  const changes = useMemo(() => {
    const entry = values && figuresSoFar(values, context);
    return entry ? entryChanges(entry, { id, saved, repeatsMonthly: values.repeatsMonthly }, context) : [];
  }, [values, context, id, saved]);
  return <FiledPeriodNotice changes={changes} />;
}
