import type { Report } from "@tracker/core/reports/report";
import type { YearEnd } from "@tracker/core/deductions/year-end";
import type { UseKind } from "@tracker/core/records/use-record";
import { useTranslation } from "react-i18next";
import { opening } from "@/components/taxes/opening";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Workings } from "@/components/ui/Workings";
import { useFormat } from "@/lib/i18n/format";
import { openHomeVehicle } from "@/lib/navigation/destinations";

/** From the sum of the lines to what can be claimed for the year, with the worksheets behind the difference. */
export function YearEndLimits({ report, yearEnd: { taxYear, home, vehicle } }: { report: Report; yearEnd: YearEnd }) {
  const { t } = useTranslation();
  const format = useFormat();
  const worksheet = (kind: UseKind) => () => openHomeVehicle({ kind, year: taxYear });
  const step = (key: "overLimit" | "carriedIn" | "carriedOut", cents: number, kind: UseKind) =>
    cents !== 0 && { label: t(`reports.yearEnd.${key}`), value: format.signedMoney(cents), onPress: worksheet(kind) };
  const steps = [
    step("overLimit", -vehicle.overLimitCents, "vehicle"),
    step("carriedIn", home.carriedInCents, "home"),
    step("carriedOut", -home.carriedOutCents, "home"),
  ];
  const onPress = opening(report.range, { flag: "deductions" });
  const link = (kind: UseKind, cents: number) => (
    <ListRow
      icon={kind === "home" ? "home-outline" : "car-outline"}
      title={t(`reports.yearEnd.worksheet.${kind}`)}
      detail={t("reports.yearEnd.claim", { amount: format.money(cents) })}
      onPress={worksheet(kind)}
    />
  );
  return (
    <Section caption={t("reports.yearEnd.title")}>
      {steps.some(Boolean) && (
        <Workings
          rows={[
            { label: t("reports.yearEnd.beforeLimits"), value: format.money(report.totals.deductibleCents), onPress },
            ...steps,
            { label: t("reports.yearEnd.claimed"), value: format.money(report.claimedCents), total: true, onPress },
          ]}
        />
      )}
      <Card>
        {link("home", home.claimCents)}
        {link("vehicle", vehicle.claimCents)}
      </Card>
    </Section>
  );
}
