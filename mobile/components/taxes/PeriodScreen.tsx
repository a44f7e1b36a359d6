import { holdsDay } from "@tracker/core/calendar/day";
import { owesMoreThanPaid } from "@tracker/core/sales-tax/deadlines";
import { type FilingPeriod, filingPeriods } from "@tracker/core/sales-tax/periods";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { useBooks, useBooksStatus } from "@/lib/store/books";
import { differenceWords } from "./difference-words";
import { MarkButton, MarkButtons } from "./MarkButtons";
import { PeriodHeadline } from "./PeriodHeadline";
import { PeriodNotices } from "./PeriodNotices";
import { ChangesSinceFiling, ReturnLines } from "./ReturnLines";
import { GstHstWorkings, QstWorkings } from "./TaxWorkings";
import { WhenLoaded } from "./WhenLoaded";

function PeriodDetail({ period }: { period: FilingPeriod }) {
  const { t } = useTranslation();
  const { figures, countedDays, difference, sincePayment } = period;
  return (
    <>
      <View>
        <PeriodHeadline period={period} />
        <GstHstWorkings figures={figures} days={countedDays} paid={difference ? undefined : period} />
      </View>
      {difference && <Notice text={differenceWords({ period, difference }, "now")} />}
      {sincePayment && <Notice text={differenceWords({ period, difference: sincePayment }, "sincePayment")} />}
      <PeriodNotices period={period} />
      <ReturnLines period={period} />
      <QstWorkings qst={figures.qst} days={countedDays} />
      {difference && (
        <>
          <ChangesSinceFiling period={period} difference={difference} />
          <Footnote text={t("taxes.return.howToCorrect")} />
          <MarkButton period={period} action={owesMoreThanPaid(period) ? "refileAndPay" : "refile"} />
        </>
      )}
      {!period.filedAt && <Footnote text={t(period.hasEnded ? "taxes.return.howToFile" : "taxes.return.stillOpen")} />}
    </>
  );
}

/** The filing period that holds the day in the address. */
export function PeriodScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { day = "" } = useLocalSearchParams<{ day?: string }>();
  const isComplete = useBooksStatus(({ complete }) => complete);
  const period = filingPeriods(useBooks(), useToday()).find((candidate) => holdsDay(candidate, day));
  const canMark = isComplete && period && (period.hasEnded || period.stored);
  return (
    <Screen
      title={period ? format.period(period) : t("common.places.taxes")}
      footer={canMark && <MarkButtons period={period} canUndo />}
    >
      <WhenLoaded>{period ? <PeriodDetail period={period} /> : <Redirect href="/taxes" />}</WhenLoaded>
    </Screen>
  );
}
