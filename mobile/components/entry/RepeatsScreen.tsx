import { changeRepeat, nextRepeatDay, repeatState, stopRepeat } from "@tracker/core/entry/repeats";
import { refreshed } from "@tracker/core/entry/edits";
import { type EntryContext, fieldsThatCount, valuesOf } from "@tracker/core/entry/values";
import type { Repeat } from "@tracker/core/records/repeat";
import { signedCents } from "@tracker/core/records/transaction";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useEditor, useEntryContext } from "@/lib/entry/use-editor";
import { useFormat } from "@/lib/i18n/format";
import { openNewTransaction } from "@/lib/navigation/destinations";
import { amountLabel } from "@/lib/transactions/wording";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { NothingHere } from "../ui/NothingHere";
import { Panel } from "../ui/Panel";
import { save } from "../ui/save";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { AmountField } from "./dollar-fields";
import { TaxFields } from "./TaxFields";

export function RepeatsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const context = useEntryContext();
  const { books, today } = context;
  const [openId, setOpenId] = useState<string>();
  const running = books.repeats.filter((repeat) => repeatState(repeat, books) === "running");
  const ended = books.repeats.filter((repeat) => !running.includes(repeat));
  const open = running.find(({ id }) => id === openId);

  function row(repeat: Repeat) {
    const { id, description, firstDate, stoppedOn } = repeat;
    const amount = amountLabel(signedCents(repeat));
    const isRunning = running.includes(repeat);
    const ending = stoppedOn
      ? t("entry.repeat.stoppedOn", { day: format.day(stoppedOn) })
      : t("entry.repeat.noAccount");
    const detail = isRunning ? t("entry.repeat.next", { next: format.day(nextRepeatDay(firstDate, today)) }) : ending;
    return (
      <ListRow
        key={id}
        icon={isRunning ? "repeat" : "stop-circle-outline"}
        title={description}
        detail={detail}
        spokenLabel={`${description}, ${detail}, ${amount}`}
        trailing={
          <AppText variant="strong" tone={repeat.direction === "income" ? "positive" : "text"} figure>
            {amount}
          </AppText>
        }
        onPress={isRunning ? () => setOpenId(id) : undefined}
      />
    );
  }

  return (
    <Screen kind="more" title={t("common.places.repeats")}>
      {books.repeats.length === 0 && (
        <NothingHere icon="repeat" title={t("entry.repeat.none")} text={t("entry.repeat.howTo")}>
          <Button label={t("entry.addTitle")} onPress={openNewTransaction} />
        </NothingHere>
      )}
      {running.length > 0 && (
        <Section caption={t("entry.repeat.running")}>
          <Card>{running.map(row)}</Card>
        </Section>
      )}
      {ended.length > 0 && (
        <Section caption={t("entry.repeat.ended")}>
          <Card>{ended.map(row)}</Card>
        </Section>
      )}
      {open && <RepeatPanel repeat={open} context={context} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}

function RepeatPanel({ repeat, context, onClose }: { repeat: Repeat; context: EntryContext; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { books, today, decimalMark } = context;
  const { description } = repeat;
  const editor = useEditor(refreshed(valuesOf({ ...repeat, date: today }, decimalMark), context), context);
  const counts = fieldsThatCount(repeat, books);

  const saveAmount = editor.form.handleSubmit(async (entry) => {
    if (await save(changeRepeat(repeat, entry), t("entry.saved", { description }))) onClose();
  });
  async function stop() {
    if (await save(stopRepeat(repeat, today), t("entry.repeat.stopped", { description }))) onClose();
  }

  const footer = (
    <>
      <Button label={t("common.save")} onPress={saveAmount} />
      <Button kind="danger" label={t("entry.repeat.stop")} onPress={stop} />
    </>
  );
  return (
    <Panel title={description} onClose={onClose} footer={footer}>
      <AppText tone="secondary">
        {t("entry.repeat.appliesFrom", { next: format.day(nextRepeatDay(repeat.firstDate, today)) })}
      </AppText>
      <AmountField editor={editor} at={null} />
      {counts.tax && <TaxFields editor={editor} at={null} hasBusinessUse={counts.businessUse} />}
    </Panel>
  );
}
