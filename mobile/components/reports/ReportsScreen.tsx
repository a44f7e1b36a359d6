import { taxYearOf } from "@tracker/core/calendar/fiscal-year";
import { buildReport, isEmptyReport } from "@tracker/core/reports/report";
import { reportYears } from "@tracker/core/reports/report-range";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { WhenLoaded } from "@/components/taxes/WhenLoaded";
import { Screen } from "@/components/ui/Screen";
import { HeaderSelect } from "@/components/ui/SelectField";
import { TwoColumns } from "@/components/ui/SideBySide";
import { useIsWide } from "@/lib/hooks/use-is-wide";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { useBooks, useBooksStatus } from "@/lib/store/books";
import { EmptyReport } from "./EmptyReport";
import { ExportButtons } from "./ExportButtons";
import { PeriodChoice } from "./PeriodChoice";
import { ReportDetails, ReportLead } from "./ReportDetails";
import { ReportOverview } from "./ReportOverview";
import { useReportPeriod } from "./use-report-period";

export function ReportsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const books = useBooks();
  const today = useToday();
  const { fiscalYearStart } = books.business;
  const [chosenYear, setYear] = useState<number>();
  const year = chosenYear ?? taxYearOf(today, fiscalYearStart);
  const period = useReportPeriod(year, fiscalYearStart);
  const { range } = period;
  const isComplete = useBooksStatus(({ complete }) => complete);
  const report = useMemo(() => (isComplete && range ? buildReport(books, range) : null), [isComplete, books, range]);
  const isEmpty = report !== null && isEmptyReport(report);

  function showYear(chosen: number): void {
    setYear(chosen);
    period.choose("year");
  }

  const years = reportYears(books, today).map((value) => ({ value, label: format.taxYear(value, fiscalYearStart) }));
  const exportButtons = <ExportButtons range={report?.range} />;
  const left = (
    <>
      <PeriodChoice period={period} />
      {report && <ReportOverview report={report} />}
      {isWide && exportButtons}
      {report && !isEmpty && <ReportLead report={report} />}
    </>
  );
  const right =
    report && (isEmpty ? <EmptyReport report={report} onYear={showYear} /> : <ReportDetails report={report} />);
  return (
    <Screen
      title={t("common.places.reports")}
      kind="tab"
      fullWidth
      actions={
        period.span !== "custom" && (
          <HeaderSelect label={t("reports.taxYear")} choices={years} value={year} onChange={setYear} />
        )
      }
      footer={!isWide && exportButtons}
    >
      <WhenLoaded>
        <TwoColumns left={left} right={right} />
      </WhenLoaded>
    </Screen>
  );
}
