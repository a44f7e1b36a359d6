import { centsIn } from "@tracker/core/entry/edits";
import { lookAlikeOf } from "@tracker/core/entry/look-alike";
import { isDay } from "@tracker/core/entry/schema";
import { useTranslation } from "react-i18next";
import { type Editor, useValues } from "@/lib/entry/use-editor";
import { useFormat } from "@/lib/i18n/format";
import { openTransaction } from "@/lib/navigation/destinations";
import { Notice } from "../ui/Notice";

export function LookAlikeWarning({ editor, id }: { editor: Editor; id: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { books, today } = editor.context;
  const entry = useValues(editor, ({ amount, direction, accountId, date }) => ({
    amountCents: centsIn(amount, format.decimalMark),
    direction,
    accountId,
    date,
  }));
  const twin = isDay(entry.date) && lookAlikeOf(books, { ...entry, id });
  if (!twin) return null;
  const words = {
    description: twin.description,
    amount: format.money(twin.amountCents),
    day: format.shortDay(twin.date, today),
  };
  return (
    <Notice
      icon="copy-outline"
      text={t("entry.lookAlike", words)}
      action={{ label: t("common.open"), onPress: () => openTransaction(twin.id) }}
    />
  );
}
