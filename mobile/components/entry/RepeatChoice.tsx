import { dayOf } from "@tracker/core/entry/edits";
import { nextRepeatDay, repeatDays } from "@tracker/core/entry/repeats";
import { useTranslation } from "react-i18next";
import { type Editor, useValues } from "@/lib/entry/use-editor";
import { useFormat } from "@/lib/i18n/format";
import { Card } from "../ui/Card";
import { CheckRow } from "../ui/CheckRow";

export function RepeatChoice({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { context } = editor;
  const { date, repeatsMonthly } = useValues(editor, ({ date, repeatsMonthly }) => ({ date, repeatsMonthly }));

  function detail(): string {
    const first = dayOf(date, context);
    const count = repeatDays(first, context.today).length;
    const next = format.day(nextRepeatDay(first, context.today));
    return count > 0 ? t("entry.repeat.fillsPast", { count, next }) : t("entry.repeat.nextOn", { next });
  }

  return (
    <Card>
      <CheckRow
        label={t("entry.repeat.monthly")}
        detail={repeatsMonthly ? detail() : undefined}
        checked={repeatsMonthly}
        onChange={(checked) => editor.update((values) => ({ ...values, repeatsMonthly: checked }))}
      />
    </Card>
  );
}
