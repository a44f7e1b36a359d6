import type { Books } from "@tracker/core/books/books";
import { type Deadline, nextDeadline, owedCents } from "@tracker/core/sales-tax/deadlines";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { useBooks, useBooksStatus } from "@/lib/store/books";
import { dueWords } from "./deadline-words";
import { openPeriod } from "./open-period";

function useNextDeadline(books: Books | null): Deadline | null {
  const today = useToday();
  return books && nextDeadline(books, today);
}

function useWholeBooks(): Books | null {
  const books = useBooks();
  return useBooksStatus(({ complete }) => complete) ? books : null;
}

function Alarm({ deadline, text, actionLabel }: { deadline: Deadline; text: string; actionLabel: string }) {
  return (
    <Notice
      icon="alarm-outline"
      kind={deadline.isLate ? "danger" : "warning"}
      text={text}
      action={{ label: actionLabel, onPress: () => openPeriod(deadline.period) }}
    />
  );
}

/** The short form, for the Inbox: "GST/HST is due in 25 days". */
export function DeadlineNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  // A swipe should not wait for it.
  const deadline = useNextDeadline(useDeferredValue(useWholeBooks()));
  if (!deadline) return null;
  const { kind, period } = deadline;
  const subject = kind === "payment" && period.figures.qst ? "paymentWithQst" : kind;
  return (
    <Alarm
      deadline={deadline}
      text={t(`taxes.notice.${subject}`, { due: dueWords(t, deadline) })}
      actionLabel={kind === "payment" ? format.money(owedCents(period)) : t("common.open")}
    />
  );
}

/** The long form, for the Taxes tab, which names the period. */
export function EndedPeriodNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const deadline = useNextDeadline(useWholeBooks());
  if (!deadline) return null;
  const text = t(`taxes.notice.${deadline.kind}For`, {
    amount: format.money(owedCents(deadline.period)),
    period: format.period(deadline.period),
    due: dueWords(t, deadline),
  });
  return <Alarm deadline={deadline} text={text} actionLabel={t("common.open")} />;
}
