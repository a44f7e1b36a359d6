import type { Books } from "@tracker/core/books/books";
import type { RecordDraft } from "@tracker/core/business-use/records";
import { shareOf } from "@tracker/core/deductions/use-share";
import { vehicleWorksheet } from "@tracker/core/deductions/vehicle-worksheet";
import { homeWorksheet, isProvisionalYear } from "@tracker/core/deductions/year-end";
import { percentOf } from "@tracker/core/money/fraction";
import { HOURS_IN_A_WEEK } from "@tracker/core/records/use-record";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { HeadlineCard } from "@/components/ui/HeadlineCard";
import { ShareBar } from "@/components/ui/ShareBar";
import type { RecordEditor } from "@/lib/home-vehicle/use-record-editor";
import { businessPartOf, recordName } from "@/lib/home-vehicle/wording";
import { useToday } from "@/lib/hooks/use-today";
import { type Format, useFormat } from "@/lib/i18n/format";

function dollarsText(t: TFunction, { money }: Format, books: Books, { id, kind, taxYear }: RecordDraft): string {
  if (kind === "vehicle") {
    const chart = vehicleWorksheet(books, taxYear).vehicles.find(({ record }) => record.id === id);
    return t("homeVehicle.deductible", { amount: money(chart?.claimCents ?? 0) });
  }
  const sheet = homeWorksheet(books, taxYear);
  const amount = money(sheet.homes.find(({ record }) => record.id === id)?.deductibleCents ?? 0);
  const isClaimedAsItIs = sheet.claimCents === sheet.deductibleCents;
  return t(isClaimedAsItIs ? "homeVehicle.deductible" : "homeVehicle.businessPart", { amount });
}

function measuresText(t: TFunction, { quantity }: Format, books: Books, record: RecordDraft): string {
  if (record.awaiting) return t("homeVehicle.vehicle.awaitsTotal");
  if (record.qualifies === false) return t("homeVehicle.home.doesNotQualify");
  const unit = record.kind === "home" ? t(`homeVehicle.home.units.${record.areaUnit ?? "m2"}`) : "km";
  const part = quantity(businessPartOf(books, record));
  const measures = t("homeVehicle.partOfTotal", { part, total: quantity(record.totalQty), unit });
  if (typeof record.hoursPerWeek !== "number") return measures;
  return t("homeVehicle.home.forHours", { measures, hours: quantity(record.hoursPerWeek), week: HOURS_IN_A_WEEK });
}

export function ShareHeadline({
  editor: { preview, place, record, saved, isDirty, answers },
}: {
  editor: RecordEditor;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const isProvisional = isProvisionalYear(preview.business, place.taxYear, useToday());
  const percent = record ? percentOf(shareOf(record, preview.trips)) : 0;
  const isKnown = record ? !record.awaiting : !saved && !isDirty;
  const isUntyped =
    !answers.usesLogbook && (answers.businessQty === "" || (!answers.usesOdometer && answers.totalQty === ""));
  const detail = [
    record
      ? measuresText(t, format, preview, record)
      : t(isUntyped ? `homeVehicle.${place.kind}.prompt` : "homeVehicle.incomplete"),
    record && isDirty && t("homeVehicle.notSaved"),
    record && isProvisional && t("homeVehicle.provisional"),
  ];
  return (
    <HeadlineCard
      caption={t("homeVehicle.businessUse", { name: recordName(preview, place) })}
      figure={isKnown ? format.percent(percent) : "—"}
      aside={record && dollarsText(t, format, preview, record)}
      detail={detail.filter(Boolean).join(" · ")}
    >
      <ShareBar part={percent} whole={100} onHeadline />
    </HeadlineCard>
  );
}
