import type { FilingPeriod } from "@tracker/core/sales-tax/periods";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { MissingRecordNotice } from "./MissingRecordNotice";
import { opening } from "./opening";

const CHECKS = [
  ["lacksTaxCount", { flag: "tax-not-entered" }],
  ["uncategorizedCount", { flag: "uncategorized" }],
  ["unsortedCount", { status: "unsorted" }],
] as const;

/** What to put right before a period's return is filed. */
export function PeriodNotices({ period }: { period: FilingPeriod }) {
  const { t } = useTranslation();
  return (
    <>
      {CHECKS.filter(([count]) => period[count] > 0).map(([count, query]) => (
        <Notice
          key={count}
          text={t(`taxes.check.${count}`, { count: period[count] })}
          action={{ label: t("common.fix"), onPress: opening(period.countedDays, query) }}
        />
      ))}
      {period.missingRecords.map((missing) => (
        <MissingRecordNotice key={missing.kind + missing.taxYear} missing={missing} />
      ))}
    </>
  );
}
