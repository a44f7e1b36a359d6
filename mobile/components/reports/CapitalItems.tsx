import { capitalCents, capitalLines, type ReportLine } from "@tracker/core/reports/lines";
import type { Report } from "@tracker/core/reports/report";
import { useTranslation } from "react-i18next";
import { inCategories, opening } from "@/components/taxes/opening";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Workings } from "@/components/ui/Workings";
import { useCategoryNames } from "@/lib/categories/use-category-names";
import { useFormat } from "@/lib/i18n/format";
import { openTransaction } from "@/lib/navigation/destinations";
import { useBooks } from "@/lib/store/books";

const MOST_LISTED = 10;
const TAXES = ["collectedCents", "taxPaidCents", "itcCents", "qstCollectedCents", "qstRefundCents"] as const;

function CapitalItem({ line: { transaction, category, amounts } }: { line: ReportLine }) {
  const { t } = useTranslation();
  const format = useFormat();
  const categoryName = useCategoryNames();
  // A credit of zero is worth saying when tax was paid.
  const taxes = TAXES.filter((name) => amounts[name === "itcCents" ? "taxPaidCents" : name] !== 0).map((name) =>
    t(`reports.capital.${name}`, { amount: format.money(amounts[name]) }),
  );
  const detail = [format.day(transaction.date), categoryName(category.id), ...taxes].join(" · ");
  const value = format.money(capitalCents(amounts));
  return (
    <ListRow
      title={transaction.description}
      detail={detail}
      spokenLabel={`${transaction.description}, ${detail}, ${value}`}
      trailing={
        <AppText variant="strong" figure>
          {value}
        </AppText>
      }
      onPress={() => openTransaction(transaction.id)}
    />
  );
}

/** Purchases and sales that are neither expenses nor income, listed apart for capital cost allowance. */
export function CapitalItems({ report: { capital, range } }: { report: Report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const categoryName = useCategoryNames();
  const lines = capitalLines(useBooks(), range);
  if (!lines.length) return null;

  const totals = capital.map((total) => ({
    label: t("reports.capital.inAll", { name: categoryName(total.category.id), count: total.lineCount }),
    value: format.money(capitalCents(total.amounts)),
    onPress: opening(range, inCategories([total])),
  }));
  const hasVehicle = capital.some(({ category }) => category.rule === "vehicle-purchase");
  return (
    <Section caption={t("reports.capital.title")}>
      <Card>
        {lines.slice(0, MOST_LISTED).map((line, index) => (
          <CapitalItem key={index} line={line} />
        ))}
      </Card>
      {lines.length > capital.length && <Workings rows={totals} />}
      <AppText variant="small" tone="secondary">
        {t("reports.capital.note")}
        {hasVehicle && ` ${t("reports.capital.vehicleNote")}`}
      </AppText>
    </Section>
  );
}
