import { taxYearRange } from "@tracker/core/calendar/fiscal-year";
import { buildReport, isEmptyReport, type Report } from "@tracker/core/reports/report";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { NothingHere } from "@/components/ui/NothingHere";
import { useFormat } from "@/lib/i18n/format";
import { openNewTransaction } from "@/lib/navigation/destinations";
import { useBooks } from "@/lib/store/books";

/** At tax time the new year is often empty, and the one to file is the year before. */
export function EmptyReport({ report: { yearEnd }, onYear }: { report: Report; onYear: (year: number) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const { fiscalYearStart } = books.business;
  const yearBefore = yearEnd && yearEnd.taxYear - 1;
  return (
    <NothingHere icon="stats-chart-outline" title={t("reports.empty")} text={t("reports.emptyWhy")}>
      {yearBefore !== null && !isEmptyReport(buildReport(books, taxYearRange(yearBefore, fiscalYearStart))) && (
        <Button
          label={t("reports.seeYear", { year: format.taxYear(yearBefore, fiscalYearStart) })}
          onPress={() => onYear(yearBefore)}
        />
      )}
      <Button kind="plain" icon="add" label={t("reports.addTransaction")} onPress={openNewTransaction} />
    </NothingHere>
  );
}
