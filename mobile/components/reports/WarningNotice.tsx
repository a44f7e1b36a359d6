import type { DayRange } from "@tracker/core/calendar/day";
import type { ReportWarning } from "@tracker/core/reports/warnings";
import { useTranslation } from "react-i18next";
import { MissingRecordNotice } from "@/components/taxes/MissingRecordNotice";
import { opening } from "@/components/taxes/opening";
import { Notice } from "@/components/ui/Notice";
import { useFormat } from "@/lib/i18n/format";
import { openHomeVehicle } from "@/lib/navigation/destinations";

export function WarningNotice({ warning, range }: { warning: ReportWarning; range: DayRange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const notice = (text: string, onPress: () => void) => (
    <Notice text={text} action={{ label: t("common.fix"), onPress }} />
  );
  switch (warning.type) {
    case "uncategorized":
      return notice(
        t("reports.warnings.uncategorized", { count: warning.count }),
        opening(range, { flag: "uncategorized" }),
      );
    case "unsorted":
      return notice(t("taxes.check.unsortedCount", { count: warning.count }), opening(range, { status: "unsorted" }));
    case "missing-record":
      return <MissingRecordNotice missing={warning.missing} />;
    case "ambiguous-record":
      return notice(
        t(`reports.warnings.ambiguous.${warning.kind}`, { count: warning.count }),
        opening(range, { flag: "use-record-to-choose", group: warning.kind }),
      );
    case "trips-exceed-total":
      return notice(
        t("reports.warnings.tripsExceedTotal", { name: warning.record.name ?? t("categories.names.vehicle") }),
        () => openHomeVehicle({ kind: "vehicle", year: warning.record.taxYear }),
      );
    case "unregistered-tax":
      return notice(
        t("reports.warnings.unregisteredTax", { amount: format.money(warning.cents) }),
        opening(range, { flag: "tax-while-unregistered" }),
      );
  }
}
