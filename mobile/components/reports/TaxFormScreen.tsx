import { taxYearOf, taxYearRange } from "@tracker/core/calendar/fiscal-year";
import { isProvisionalYear } from "@tracker/core/deductions/year-end";
import { buildReport } from "@tracker/core/reports/report";
import { reportYears } from "@tracker/core/reports/report-range";
import { formFor, type FormRow, taxForm } from "@tracker/core/reports/tax-form";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { inCategories, opening } from "@/components/taxes/opening";
import { WhenLoaded } from "@/components/taxes/WhenLoaded";
import { Footnote } from "@/components/ui/Footnote";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Workings } from "@/components/ui/Workings";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { useBooks } from "@/lib/store/books";
import { formLineName } from "./form-line-name";
import { WarningNotice } from "./WarningNotice";

function FormLines({ year }: { year: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const today = useToday();
  const { business } = books;
  const form = formFor(business.structure);
  const report = buildReport(books, taxYearRange(year, business.fiscalYearStart));
  const working = ({ line, cents, isTotal, categories }: FormRow) => ({
    line,
    label: formLineName(t, form, line),
    value: format.money(cents),
    total: isTotal,
    onPress: categories.length ? opening(report.range, inCategories(categories)) : undefined,
  });
  return (
    <>
      {isProvisionalYear(business, year, today) && <Notice kind="info" text={t("reports.formView.provisional")} />}
      {report.warnings.map((warning, index) => (
        <WarningNotice key={index} warning={warning} range={report.range} />
      ))}
      {taxForm(report, business.structure)?.map(({ name, rows }) => (
        <Section key={name} caption={t(`reports.sections.${name}`)}>
          <Workings rows={rows.map(working)} />
        </Section>
      ))}
      <Footnote text={t(`reports.formView.note.${form}`)} />
    </>
  );
}

/** A tax year as its form lays it out, to be copied into tax software. */
export function TaxFormScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const today = useToday();
  const { structure, fiscalYearStart } = books.business;
  const asked = Number(useLocalSearchParams<{ year?: string }>().year);
  const year = reportYears(books, today).includes(asked) ? asked : taxYearOf(today, fiscalYearStart);
  return (
    <Screen title={`${t(`reports.forms.${formFor(structure)}`)} · ${format.taxYear(year, fiscalYearStart)}`}>
      <WhenLoaded>
        <FormLines year={year} />
      </WhenLoaded>
    </Screen>
  );
}
