import { entryChanges } from "@tracker/core/entry/changes";
import { duplicateValues } from "@tracker/core/entry/edits";
import { hasChanges } from "@tracker/core/entry/merge";
import { blankValues, type EntryContext, type EntryValues } from "@tracker/core/entry/values";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useEditor, useEntryContext, useIsTrueOfValues } from "@/lib/entry/use-editor";
import { newId, versionOf } from "@/lib/store/books";
import { save } from "../ui/save";
import { useLeaveGuard } from "../ui/use-leave-guard";
import { EntryPage } from "./EntryPage";

export function NewEntryScreen() {
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  const context = useEntryContext();
  // The id is fixed when the form opens, so a second tap on Save cannot add the transaction twice.
  const [{ id, initial }, setStart] = useState(() => {
    const original = copyOf && versionOf("transaction", copyOf)?.data;
    return { id: newId(), initial: original ? duplicateValues(original, context) : blankValues(context) };
  });
  const startAnother = (last: EntryValues) => setStart({ id: newId(), initial: blankValues(context, last) });
  return <NewEntryForm key={id} id={id} initial={initial} context={context} onAnother={startAnother} />;
}

interface Props {
  id: string;
  initial: EntryValues;
  context: EntryContext;
  onAnother: (last: EntryValues) => void;
}

function NewEntryForm({ id, initial, context, onAnother }: Props) {
  const { t } = useTranslation();
  const editor = useEditor(initial, context);
  const { form } = editor;
  const leave = useLeaveGuard(useIsTrueOfValues(editor, (values) => hasChanges(values, initial, context.decimalMark)));

  const saveThen = (next: (values: EntryValues) => void) =>
    form.handleSubmit(async (entry) => {
      const values = form.getValues();
      const changes = entryChanges(entry, { id, repeatsMonthly: values.repeatsMonthly }, context);
      const count = changes.filter(({ type }) => type === "transaction").length;
      const doneText = t("entry.added", { count, description: entry.description });
      if (await editor.finish(() => save(changes, doneText))) next(values);
    });

  return (
    <EntryPage
      editor={editor}
      id={id}
      title={t("entry.addTitle")}
      onSave={saveThen(() => leave())}
      onSaveAndAdd={saveThen(onAnother)}
    />
  );
}
