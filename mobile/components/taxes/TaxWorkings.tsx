import type { DayRange } from "@tracker/core/calendar/day";
import type { QstFigures, ReturnFigures } from "@tracker/core/sales-tax/return-figures";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/ui/Section";
import { Workings } from "@/components/ui/Workings";
import { useFormat } from "@/lib/i18n/format";
import type { TransactionsQuery } from "@/lib/navigation/destinations";
import { netTax } from "./net-tax";
import { opening } from "./opening";

interface Props {
  figures: ReturnFigures;
  /** The days whose transactions are behind the figures. */
  days: DayRange;
  /** Narrows them, as a report does to leave out what has no category. */
  query?: TransactionsQuery;
  /** The steps from the tax that was paid to the credits. */
  paid?: { taxPaidCents: number; notClaimableCents: number };
}

export function GstHstWorkings({ figures, days, query, paid }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const openPaid = opening(days, { ...query, flag: "tax-paid" });
  const steps = paid?.notClaimableCents
    ? [
        { label: t("taxes.taxPaid"), value: format.money(paid.taxPaidCents), onPress: openPaid },
        { label: t("taxes.notClaimable"), value: format.money(-paid.notClaimableCents), onPress: openPaid },
      ]
    : [];
  return (
    <Workings
      rows={[
        {
          label: t("taxes.collected"),
          value: format.money(figures.collectedCents),
          onPress: opening(days, { ...query, flag: "tax-collected" }),
        },
        ...steps,
        { label: t("taxes.credits"), value: format.money(figures.itcCents), onPress: openPaid },
        { ...netTax(t, format, figures.netCents), total: true, onPress: opening(days, query) },
      ]}
    />
  );
}

export function QstWorkings({ qst, days, query }: Pick<Props, "days" | "query"> & { qst: QstFigures | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!qst) return null;
  const onPress = opening(days, { ...query, flag: "provincial-tax" });
  return (
    <Section caption={t("taxes.qst.title")}>
      <Workings
        rows={[
          { label: t("taxes.qst.collected"), value: format.money(qst.collectedCents), onPress },
          { label: t("taxes.qst.refundable"), value: format.money(qst.refundCents), onPress },
          { ...netTax(t, format, qst.netCents, "qst"), total: true, onPress },
        ]}
      />
    </Section>
  );
}
