import type { Books } from "@tracker/core/books/books";
import type { RecordPlace } from "@tracker/core/business-use/records";
import type { CategoryTotal } from "@tracker/core/deductions/category-totals";
import { vehicleWorksheet } from "@tracker/core/deductions/vehicle-worksheet";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Footnote } from "@/components/ui/Footnote";
import { Workings } from "@/components/ui/Workings";
import type { RecordField } from "@/lib/home-vehicle/use-record-editor";
import { recordName, shareText } from "@/lib/home-vehicle/wording";
import { useFormat } from "@/lib/i18n/format";
import { LimitWorkings } from "./LimitWorkings";
import { CostsFootnote, useCostRow, useLineOf, YearSection } from "./worksheet-parts";

interface Props {
  books: Books;
  place: RecordPlace;
  onAskFor: (field: RecordField) => void;
}

/** T2125 Chart A for one vehicle, then the form's line where more than that vehicle goes into it. */
export const VehicleWorkings = memo(function VehicleWorkings({ books, place: { id, taxYear }, onAskFor }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const costRow = useCostRow(books, taxYear);
  const line = useLineOf("vehicle");
  const sheet = vehicleWorksheet(books, taxYear);
  const chart = sheet.vehicles.find(({ record }) => record.id === id);
  const hasOthers = sheet.vehicles.some((other) => other !== chart) || sheet.inFullWithoutVehicle.length > 0;
  const hasCosts = chart && chart.costs.length + chart.inFull.length > 0;
  const row = (label: string, cents: number) => ({ label, value: money(cents) });
  const inFullRow = (cost: CategoryTotal, recordId?: string) => {
    const plain = costRow(cost, recordId);
    return { ...plain, label: t("homeVehicle.sheet.inFull", { name: plain.label }) };
  };

  const title = t("homeVehicle.vehicle.sheet");
  const caption = `${title} · ${chart && hasOthers ? recordName(books, chart.record) : line}`;
  return (
    <>
      {(chart || !hasOthers) && (
        <YearSection books={books} taxYear={taxYear} caption={caption}>
          {hasCosts ? (
            <Workings
              rows={[
                ...chart.costs.map((cost) => costRow(cost, id)),
                row(
                  t("homeVehicle.sheet.share", { share: shareText(books, chart), cost: money(chart.costCents) }),
                  chart.businessShareCents,
                ),
                ...chart.limits.map(
                  ({ kind, overLimitCents }) =>
                    overLimitCents !== 0 && row(t(`homeVehicle.limits.${kind}.over`), -overLimitCents),
                ),
                ...chart.inFull.map((cost) => inFullRow(cost, id)),
                { ...row(t("homeVehicle.sheet.deductible"), chart.claimCents), total: true },
              ]}
            />
          ) : (
            <Footnote
              text={t(!chart && sheet.missing ? "homeVehicle.vehicle.sheetWaits" : "homeVehicle.vehicle.noCosts")}
            />
          )}
          {hasCosts && <CostsFootnote books={books} />}
        </YearSection>
      )}
      {chart?.limits.map((limit) => (
        <LimitWorkings key={limit.kind} books={books} chart={chart} limit={limit} onAskFor={onAskFor} />
      ))}
      {hasOthers && (
        <YearSection books={books} taxYear={taxYear} caption={`${t("homeVehicle.vehicle.all")} · ${line}`}>
          <Workings
            rows={[
              ...sheet.vehicles.map(({ record, claimCents }) => row(recordName(books, record), claimCents)),
              ...sheet.inFullWithoutVehicle.map((cost) => inFullRow(cost)),
              { ...row(t("homeVehicle.sheet.yearTotal"), sheet.claimCents), total: true },
            ]}
          />
        </YearSection>
      )}
    </>
  );
});
