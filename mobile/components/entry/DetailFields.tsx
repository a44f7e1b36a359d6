import { withDate } from "@tracker/core/entry/edits";
import { EARLIEST_DAY } from "@tracker/core/records/fields";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type Editor, useValues } from "@/lib/entry/use-editor";
import { problemText } from "@/lib/i18n";
import { accountLabel } from "@/lib/transactions/wording";
import { DateField } from "../ui/DateField";
import { FormSelect, FormText } from "../ui/form-fields";
import { SideBySide } from "../ui/SideBySide";
import { AmountField } from "./dollar-fields";
import { DirectionChoice } from "./choices";
import { Completions } from "./Completions";

const HALF_A_ROW = 155;
const LETTERS_IN_HALF_A_ROW = 16;

/** What was paid or received, when, and through which account. */
export function DetailFields({ editor, isNew }: { editor: Editor; isNew: boolean }) {
  const { t } = useTranslation();
  const { form } = editor;
  const [isLong] = useState(() => form.getValues("description").length > LETTERS_IN_HALF_A_ROW);
  const [isCompleting, setCompleting] = useState(false);
  return (
    <>
      <DirectionChoice editor={editor} at={null} />
      <SideBySide narrowest={HALF_A_ROW}>
        <AmountField editor={editor} at={null} autoFocus={isNew} onSubmitEditing={() => form.setFocus("description")} />
        <EntryDate editor={editor} />
      </SideBySide>
      <SideBySide upwards={isNew} narrowest={isLong ? 2 * HALF_A_ROW : HALF_A_ROW}>
        <FormText
          control={form.control}
          name="description"
          label={t("entry.description")}
          autoComplete="off"
          onChangeText={() => setCompleting(isNew)}
        />
        <AccountField editor={editor} />
      </SideBySide>
      {isCompleting && <Completions editor={editor} onPicked={() => setCompleting(false)} />}
    </>
  );
}

function EntryDate({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: editor.form.control, name: "date" });
  return (
    <DateField
      label={t("entry.date")}
      value={field.value}
      error={fieldState.error && problemText(fieldState.error.message ?? "")}
      earliest={EARLIEST_DAY}
      latest={editor.context.today}
      onChange={(date) => editor.update((values, context) => withDate(values, date, context))}
    />
  );
}

function AccountField({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const chosen = useValues(editor, (values) => values.accountId);
  const choices = editor.context.books.accounts
    .filter(({ id, removed }) => !removed || id === chosen)
    .map((account) => ({ value: account.id, label: accountLabel(account) }));
  return <FormSelect control={editor.form.control} name="accountId" label={t("entry.account")} choices={choices} />;
}
