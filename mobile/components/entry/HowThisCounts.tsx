import { lineFigures } from "@tracker/core/deductions/line";
import { dayOf } from "@tracker/core/entry/edits";
import { readPortion } from "@tracker/core/entry/schema";
import { useTranslation } from "react-i18next";
import { type Editor, portionAt, useValues } from "@/lib/entry/use-editor";
import { AppText } from "../ui/AppText";
import { Notice } from "../ui/Notice";
import { Section } from "../ui/Section";
import { Workings } from "../ui/Workings";
import type { PortionProps } from "./choices";
import { countingRemarks, countingSteps } from "./counting-rows";

export function HowThisCounts({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  if (editor.partKeys.length === 0) {
    return (
      <Section caption={t("entry.counts.title")}>
        <PortionCounts editor={editor} at={null} />
      </Section>
    );
  }
  return editor.partKeys.map((key, at) => (
    <Section key={key} caption={t("entry.counts.partTitle", { number: at + 1 })}>
      <PortionCounts editor={editor} at={at} />
    </Section>
  ));
}

function PortionCounts({ editor, at }: PortionProps) {
  const { t } = useTranslation();
  const { context } = editor;
  const { business } = context.books;
  const { date, ...values } = useValues(editor, (all) => ({ ...portionAt(all, at), date: all.date }));
  const { classification } = values;
  const portion = readPortion(values, context).data;
  const line = portion && lineFigures(context.books, portion, dayOf(date, context));
  if (!line) {
    const lacking = values.amount.trim() ? "needsFigures" : "needsAmount";
    const reason = classification === "business" ? lacking : classification;
    return <AppText tone="secondary">{t(`entry.counts.${reason}`)}</AppText>;
  }
  if (!line.category) return <Notice kind="info" text={t("entry.counts.uncategorized")} />;
  return (
    <>
      {line.side && <Workings rows={countingSteps(line, business)} />}
      {countingRemarks(line, business).map((remark) => (
        <Notice key={remark.text} {...remark} />
      ))}
    </>
  );
}
