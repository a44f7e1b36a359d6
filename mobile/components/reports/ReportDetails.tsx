import { formLineOf } from "@tracker/core/categories/catalogue";
import type { Report } from "@tracker/core/reports/report";
import { formFor } from "@tracker/core/reports/tax-form";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { UnclaimedDeductions } from "@/components/categories/UnclaimedDeductions";
import { inCategories, opening } from "@/components/taxes/opening";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useAfterFirstFrame } from "@/components/ui/use-after-first-frame";
import { Workings } from "@/components/ui/Workings";
import { useCategoryNames } from "@/lib/categories/use-category-names";
import { useIsWide } from "@/lib/hooks/use-is-wide";
import { useFormat } from "@/lib/i18n/format";
import { useBooks } from "@/lib/store/books";
import { CapitalItems } from "./CapitalItems";
import { Deductions } from "./Deductions";
import { ReportSalesTax } from "./ReportSalesTax";
import { YearEndLimits } from "./YearEndLimits";

function Income({ report: { income, totals, range } }: { report: Report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const categoryName = useCategoryNames();
  const { structure } = useBooks().business;
  if (!income.length) return null;
  const rows = income.map((total) => ({
    label: categoryName(total.category.id),
    line: formLineOf(total.category, structure),
    value: format.money(total.amounts.incomeCents),
    onPress: opening(range, inCategories([total])),
  }));
  const total = { label: t("reports.totalIncome"), value: format.money(totals.incomeCents), total: true };
  return (
    <Section caption={t("reports.sections.income")}>
      <Workings rows={[...rows, { ...total, onPress: opening(range, inCategories(income)) }]} />
    </Section>
  );
}

/** What stands under the headline: the way to the form, the income and, beside a second column, the sales tax. */
export function ReportLead({ report }: { report: Report }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const form = t(`reports.forms.${formFor(useBooks().business.structure)}`);
  const { yearEnd } = report;
  return (
    <>
      {yearEnd && (
        <Card>
          <ListRow
            icon="document-text-outline"
            title={t("reports.formView.open", { form })}
            detail={t("reports.formView.detail")}
            onPress={() => router.push({ pathname: "/tax-form", params: { year: yearEnd.taxYear } })}
          />
        </Card>
      )}
      <Income report={report} />
      {isWide && <ReportSalesTax report={report} />}
    </>
  );
}

export function ReportDetails({ report }: { report: Report }) {
  const isWide = useIsWide();
  const isWhole = useAfterFirstFrame(report.range) || isWide;
  const { yearEnd } = report;
  return (
    <>
      <Deductions report={report} isWhole={isWhole} />
      {isWhole && (
        <>
          {yearEnd && <YearEndLimits report={report} yearEnd={yearEnd} />}
          <CapitalItems report={report} />
          {!isWide && <ReportSalesTax report={report} />}
          {yearEnd && <UnclaimedDeductions taxYear={yearEnd.taxYear} />}
        </>
      )}
    </>
  );
}
