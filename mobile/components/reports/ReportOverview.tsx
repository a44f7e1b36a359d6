import { isProvisionalYear } from "@tracker/core/deductions/year-end";
import type { Report } from "@tracker/core/reports/report";
import { useTranslation } from "react-i18next";
import { HeadlineCard } from "@/components/ui/HeadlineCard";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { useBooks } from "@/lib/store/books";
import { WarningNotice } from "./WarningNotice";

/** The headline, and what keeps it from being complete. */
export function ReportOverview({ report }: { report: Report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { business } = useBooks();
  const today = useToday();
  const { range, yearEnd, totals, netCents, claimedCents, warnings } = report;
  const caption = [
    t(netCents < 0 ? "reports.netLoss" : "reports.netIncome"),
    yearEnd ? format.taxYear(yearEnd.taxYear, business.fiscalYearStart) : format.period(range),
    yearEnd && isProvisionalYear(business, yearEnd.taxYear, today) && t("reports.provisional"),
  ];
  return (
    <>
      <HeadlineCard
        caption={caption.filter(Boolean).join(" · ")}
        figure={format.money(netCents)}
        detail={t("reports.headlineSum", {
          income: format.money(totals.incomeCents),
          deductions: format.money(claimedCents),
        })}
      />
      {warnings.map((warning, index) => (
        <WarningNotice key={index} warning={warning} range={range} />
      ))}
    </>
  );
}
