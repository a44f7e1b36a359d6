import type { Report } from "@tracker/core/reports/report";
import { countedDays } from "@tracker/core/sales-tax/periods";
import { usesQst } from "@tracker/core/sales-tax/registration";
import { useTranslation } from "react-i18next";
import { inCategories, opening } from "@/components/taxes/opening";
import { GstHstWorkings, QstWorkings } from "@/components/taxes/TaxWorkings";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Workings } from "@/components/ui/Workings";
import { useFormat } from "@/lib/i18n/format";
import { useBooks } from "@/lib/store/books";

export function ReportSalesTax({ report }: { report: Report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { business } = useBooks();
  const { range, salesTax, lacksTaxCount, totals, income, expenses, capital } = report;
  const days = countedDays(business, range);
  const isRegistered = business.salesTaxRegistered && days.start <= days.end;
  const query = inCategories([...income, ...expenses, ...capital]);

  const name = t(usesQst(business) ? "reports.provincial.qst" : "reports.provincial.pst");
  const provincial = (key: "collected" | "paid", cents: number) =>
    cents !== 0 && {
      label: t(`reports.provincial.${key}`, { name }),
      value: format.money(cents),
      onPress: opening(range, { ...query, flag: "provincial-tax" }),
    };
  const provincialRows = [provincial("collected", totals.pstCollectedCents), provincial("paid", totals.pstPaidCents)];
  const hasProvincial = provincialRows.some(Boolean);
  if (!isRegistered && !hasProvincial) return null;
  return (
    <>
      <Section caption={t("reports.salesTax")}>
        {isRegistered && <GstHstWorkings figures={salesTax} days={days} query={query} />}
        {lacksTaxCount > 0 && (
          <Notice
            text={t("taxes.check.lacksTaxCount", { count: lacksTaxCount })}
            action={{ label: t("common.fix"), onPress: opening(days, { flag: "tax-not-entered" }) }}
          />
        )}
        {hasProvincial && <Workings rows={provincialRows} />}
      </Section>
      {isRegistered && <QstWorkings qst={salesTax.qst} days={days} query={query} />}
    </>
  );
}
