import type { Books } from "@tracker/core/books/books";
import { taxYearRange } from "@tracker/core/calendar/fiscal-year";
import { totalOf } from "@tracker/core/deductions/amounts";
import type { VehicleLimit } from "@tracker/core/deductions/vehicle-limits";
import type { VehicleChart } from "@tracker/core/deductions/vehicle-worksheet";
import { percentOf } from "@tracker/core/money/fraction";
import { salesTaxRates } from "@tracker/core/sales-tax/rates";
import { useTranslation } from "react-i18next";
import { Footnote } from "@/components/ui/Footnote";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Workings } from "@/components/ui/Workings";
import type { RecordField } from "@/lib/home-vehicle/use-record-editor";
import { useFormat } from "@/lib/i18n/format";

interface Props {
  books: Books;
  chart: VehicleChart;
  limit: VehicleLimit;
  onAskFor: (field: RecordField) => void;
}

/** How a passenger vehicle's loan interest or lease is held to its limit. */
export function LimitWorkings({ books: { business }, chart: { record, costs }, limit, onAskFor }: Props) {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const { kind, days, acquiredYear, priceCeilingCents, overLimitCents } = limit;
  const row = (label: string, cents: number) => ({ label, value: money(cents) });
  const { deductibleCents } = totalOf(costs.filter(({ category }) => category.builtInId === `vehicle-${kind}`));
  const adding = (field: RecordField) => ({ label: t("common.add"), onPress: () => onAskFor(field) });

  function allowedText(): string {
    if (!priceCeilingCents || !record.listPriceCents) {
      return t("homeVehicle.limits.allowedByDays", { limit: money(limit.limitCents), cost: money(limit.costCents) });
    }
    const rates = salesTaxRates(business.province, taxYearRange(record.taxYear, business.fiscalYearStart).end);
    const tax = [rates.gstHstPercent, rates.provincialPercent].filter(Boolean).map(percent).join(" + ");
    return t("homeVehicle.limits.allowedByPrice", {
      ceiling: money(priceCeilingCents),
      tax,
      price: money(record.listPriceCents),
    });
  }

  return (
    <Section caption={t(`homeVehicle.limits.${kind}.title`, { year: acquiredYear })}>
      <Workings
        rows={[
          row(t("homeVehicle.limits.cost"), limit.costCents),
          row(t("homeVehicle.limits.limit", { count: days, amount: money(limit.per30DaysCents) }), limit.limitCents),
          overLimitCents !== 0 && { label: allowedText(), value: percent(percentOf(limit.allowed)) },
          overLimitCents === 0
            ? row(t("homeVehicle.limits.within"), 0)
            : row(t("homeVehicle.limits.rest", { amount: money(deductibleCents) }), overLimitCents),
        ]}
      />
      {!record.acquiredYear && (
        <Notice text={t("homeVehicle.limits.yearUnknown", { year: acquiredYear })} action={adding("acquiredYear")} />
      )}
      {kind === "lease" && !record.listPriceCents && (
        <Notice text={t("homeVehicle.limits.priceUnknown")} action={adding("listPriceCents")} />
      )}
      {limit.isProvisional && <Footnote text={t("homeVehicle.limits.provisional", { year: acquiredYear })} />}
    </Section>
  );
}
