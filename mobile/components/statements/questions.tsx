import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import type { ImportDraft } from "@/lib/banks/use-import-draft";
import { useFormat } from "@/lib/i18n/format";

export function DateOrderChoice({ draft: { plan, choices, choose } }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { doubtfulDate, question } = plan.statement;
  if (!doubtfulDate) return null;
  return (
    <ChoiceRow
      stacked
      label={t("statements.question.dateOrder", { value: doubtfulDate.value })}
      choices={doubtfulDate.days.map(({ order, day }) => ({
        value: order,
        label: day ? format.longDay(day) : t("statements.question.notADate"),
        detail: t(`statements.question.orders.${order}`),
      }))}
      value={question === "dateOrder" ? undefined : doubtfulDate.readAs}
      onChange={(dateOrder) => choose({ ...choices, dateOrder })}
    />
  );
}

export function SignsChoice({ draft: { plan, choices, choose } }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { rows, outIsPositive } = plan.statement;
  const [example] = rows;
  if (!example) return null;
  return (
    <ChoiceRow
      label={t("statements.question.signs", {
        amount: format.money(example.amountCents),
        description: example.description,
      })}
      choices={[
        { value: "expense", label: t("statements.summary.out") },
        { value: "income", label: t("statements.summary.in") },
      ]}
      value={undefined}
      onChange={(direction) =>
        choose({ ...choices, outIsPositive: outIsPositive === (direction === example.direction) })
      }
    />
  );
}
