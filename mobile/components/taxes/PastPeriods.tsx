import { needsChecking, openDeadlines, type PeriodStanding, periodStanding } from "@tracker/core/sales-tax/deadlines";
import type { FilingPeriod } from "@tracker/core/sales-tax/periods";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { SPACE } from "@/lib/theme/tokens";
import { MarkButtons } from "./MarkButtons";
import { netTax } from "./net-tax";
import { openPeriod } from "./open-period";

const SHOWN_AT_ONCE = 12;

const TONES = {
  blank: "secondary",
  late: "danger",
  toFile: "goldText",
  toPay: "goldText",
  filed: "positive",
  paid: "positive",
} as const satisfies Record<PeriodStanding, string>;

function PastPeriod({ period }: { period: FilingPeriod }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const standing = periodStanding(period, today);
  const [next] = openDeadlines(period, today);
  const { netCents, qst } = period.figures;
  const title = format.period(period);
  const net = netTax(t, format, netCents);
  const qstNet = qst && qst.netCents !== 0 && netTax(t, format, qst.netCents, "qst");
  const amount = netCents < 0 ? t("taxes.refundOf", { amount: net.value }) : net.value;
  const status = t(`taxes.status.${standing}`);
  const details = [
    t("taxes.dueOn", { date: format.shortDay(next?.date ?? period.dueDate, today) }),
    next && period.filedAt && t("taxes.status.filed"),
    next && period.paidAt && t("taxes.status.paid"),
    qstNet && `${qstNet.label} ${qstNet.value}`,
    period.difference && t("taxes.changedSinceFiling"),
    period.sincePayment && t("taxes.changedSincePayment"),
  ];
  const detail = details.filter(Boolean).join(" · ");
  const isToDo = next && standing !== "blank";
  return (
    <>
      <ListRow
        title={title}
        detail={detail}
        spokenLabel={`${title}, ${detail}, ${amount}, ${status}`}
        onPress={() => openPeriod(period)}
        trailing={
          <View style={styles.trailing}>
            <AppText variant="strong" tone={netCents < 0 ? "positive" : "text"} figure>
              {amount}
            </AppText>
            <Badge label={status} tone={TONES[standing]} />
          </View>
        }
      />
      {isToDo && (
        <View style={styles.buttons}>
          {needsChecking(period) && (
            <Notice
              text={t("taxes.checkFirst", { period: title })}
              action={{ label: t("common.open"), onPress: () => openPeriod(period) }}
            />
          )}
          <MarkButtons period={period} />
        </View>
      )}
    </>
  );
}

/** `periods` is newest first. */
export function PastPeriods({ periods }: { periods: readonly FilingPeriod[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  return (
    <Section caption={t("taxes.pastPeriods")}>
      <Card padded={!periods.length}>
        {!periods.length && <AppText tone="secondary">{t("taxes.noPastPeriods")}</AppText>}
        {periods.slice(0, shown).map((period) => (
          <PastPeriod key={period.id} period={period} />
        ))}
      </Card>
      {periods.length > shown && (
        <Button kind="plain" label={t("taxes.showEarlier")} onPress={() => setShown(shown + SHOWN_AT_ONCE)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: "flex-end", gap: 2, maxWidth: "45%" },
  buttons: { gap: SPACE.sm, paddingHorizontal: 14, paddingBottom: SPACE.md },
});
