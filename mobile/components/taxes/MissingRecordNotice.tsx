import type { MissingRecord } from "@tracker/core/deductions/missing-records";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { useFormat } from "@/lib/i18n/format";
import { openHomeVehicle } from "@/lib/navigation/destinations";
import { useBooks } from "@/lib/store/books";

export function MissingRecordNotice({ missing: { kind, taxYear, unclaimedCents } }: { missing: MissingRecord }) {
  const { t } = useTranslation();
  const format = useFormat();
  const year = format.taxYear(taxYear, useBooks().business.fiscalYearStart);
  return (
    <Notice
      text={t(`taxes.missingRecord.${kind}`, { amount: format.money(unclaimedCents), year })}
      action={{ label: t("common.add"), onPress: () => openHomeVehicle({ kind, year: taxYear }) }}
    />
  );
}
