import { openDeadlines } from "@tracker/core/sales-tax/deadlines";
import type { FilingPeriod } from "@tracker/core/sales-tax/periods";
import { useTranslation } from "react-i18next";
import { HeadlineCard } from "@/components/ui/HeadlineCard";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { netTax } from "./net-tax";

export function PeriodHeadline({ period }: { period: FilingPeriod }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [next] = openDeadlines(period, useToday());
  const { figures, dueDate, paymentDueDate } = period;
  const net = netTax(t, format, figures.netCents);
  const qst = figures.qst && netTax(t, format, figures.qst.netCents, "qst");

  const dates =
    dueDate === paymentDueDate
      ? t("taxes.dueOn", { date: format.longDay(dueDate) })
      : t("taxes.payAndFileBy", { pay: format.longDay(paymentDueDate), file: format.longDay(dueDate) });
  let standing: string = t(period.paidAt ? "taxes.filedAndPaid" : "taxes.status.filed");
  if (next?.isLate) standing = t("taxes.daysLate", { count: -next.daysLeft });
  else if (next) standing = next.daysLeft > 0 ? t("taxes.daysLeft", { count: next.daysLeft }) : t("taxes.dueNow");

  return (
    <HeadlineCard
      caption={`${net.label} · ${format.range(period)}`}
      figure={net.value}
      aside={qst ? `${qst.label} ${qst.value}` : undefined}
      detail={`${dates} · ${standing}`}
    />
  );
}
