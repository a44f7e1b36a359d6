import { remove } from "@tracker/core/books/change";
import { entryChanges } from "@tracker/core/entry/changes";
import { hasChanges } from "@tracker/core/entry/merge";
import { type EntryValues, valuesOf } from "@tracker/core/entry/values";
import type { Transaction } from "@tracker/core/records/transaction";
import { isDeleted } from "@tracker/core/sync/version";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useArrivals } from "@/lib/entry/use-arrivals";
import { useEditor, useEntryContext, useIsTrueOfValues } from "@/lib/entry/use-editor";
import { useFormat } from "@/lib/i18n/format";
import { useBooksStatus, useVersion, versionOf } from "@/lib/store/books";
import { filedEffectTexts } from "../taxes/difference-words";
import { Button } from "../ui/Button";
import { confirm } from "../ui/dialogs";
import { HeaderAction } from "../ui/HeaderAction";
import { NothingHere, Waiting } from "../ui/NothingHere";
import { save } from "../ui/save";
import { Screen } from "../ui/Screen";
import { useLeaveGuard } from "../ui/use-leave-guard";
import { ArrivalNotices, mayOverwrite } from "./ArrivalNotices";
import { EntryPage } from "./EntryPage";

export function EditEntryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const version = useVersion("transaction", id);
  const isComplete = useBooksStatus((status) => status.complete);
  const live = version && !isDeleted(version) ? version.data : null;
  // Once open, the form stays, whatever another device does to the transaction.
  const [opened, setOpened] = useState(live);
  if (live && opened?.id !== id) setOpened(live);

  if (opened?.id === id) return <EditEntryForm key={id} opened={opened} />;
  return (
    <Screen title={t("entry.editTitle")}>
      {version || isComplete ? (
        <NothingHere icon="trash-outline" title={t("entry.gone.title")} text={t("entry.gone.text")}>
          <Button label={t("common.places.recentlyDeleted")} onPress={() => router.replace("/recently-deleted")} />
        </NothingHere>
      ) : (
        <Waiting text={t("common.loading")} />
      )}
    </Screen>
  );
}

function EditEntryForm({ opened }: { opened: Transaction }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = opened;
  const here = useEntryContext();
  // A device further east may have dated it on a day that has not begun here.
  const context = useMemo(() => (opened.date > here.today ? { ...here, today: opened.date } : here), [here, opened]);
  const editor = useEditor(valuesOf(opened, format.decimalMark), context);
  const arrivals = useArrivals(editor, opened);
  const { saved } = arrivals;
  const isChanged = (values: EntryValues) =>
    hasChanges(values, valuesOf(saved, format.decimalMark), format.decimalMark);
  const leave = useLeaveGuard(useIsTrueOfValues(editor, isChanged));

  const submit = editor.form.handleSubmit(async (entry) => {
    const values = editor.form.getValues();
    // Writing the same contents again could only beat a change that is still on its way from another device.
    if (!isChanged(values) && !arrivals.wasDeleted) return leave();
    const latest = versionOf("transaction", id)?.data ?? saved;
    const changes = entryChanges(entry, { id, saved: latest, repeatsMonthly: values.repeatsMonthly }, context);
    if (await arrivals.write(() => save(changes, t("entry.saved", { description: entry.description })))) leave();
  });

  // The fields are read after the question, since more may arrive while it is open.
  async function saveEntry() {
    if (await mayOverwrite(arrivals, context)) await submit();
  }

  async function deleteEntry() {
    const { description, amountCents } = saved;
    const changes = [remove("transaction", id)];
    const message = t("entry.delete.message", { description, amount: format.money(amountCents) });
    const isConfirmed = await confirm({
      title: t("entry.delete.title"),
      message: [message, ...filedEffectTexts(changes)].join("\n\n"),
      confirmLabel: t("common.delete"),
      danger: true,
    });
    if (isConfirmed && (await arrivals.write(() => save(changes, t("entry.delete.done", { description }))))) leave();
  }

  const duplicate = () => router.replace({ pathname: "/transaction/new", params: { copyOf: id } });
  const actions = (
    <>
      <HeaderAction label={t("entry.duplicate")} icon="copy-outline" onPress={duplicate} />
      {!arrivals.wasDeleted && (
        <HeaderAction label={t("common.delete")} icon="trash-outline" onPress={() => void deleteEntry()} />
      )}
    </>
  );
  return (
    <EntryPage editor={editor} id={id} saved={saved} title={t("entry.editTitle")} actions={actions} onSave={saveEntry}>
      <ArrivalNotices arrivals={arrivals} context={context} />
    </EntryPage>
  );
}
