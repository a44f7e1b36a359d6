import { filingPeriods } from "@tracker/core/sales-tax/periods";
import { registeredDays } from "@tracker/core/sales-tax/registration";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/SideBySide";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { useBooks } from "@/lib/store/books";
import { EndedPeriodNotice } from "./DeadlineNotice";
import { openPeriod } from "./open-period";
import { PastPeriods } from "./PastPeriods";
import { PeriodHeadline } from "./PeriodHeadline";
import { PeriodNotices } from "./PeriodNotices";
import { GstHstWorkings, QstWorkings } from "./TaxWorkings";
import { openSettings, TrackingOff } from "./TrackingOff";
import { WhenLoaded } from "./WhenLoaded";

function Periods() {
  const { t } = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const today = useToday();
  const registered = registeredDays(books.business);
  const periods = filingPeriods(books, today);
  if (!registered || !periods.length) return <TrackingOff startsOn={registered?.start} />;

  const current = periods.find(({ hasEnded }) => !hasEnded);
  const left = (
    <>
      <EndedPeriodNotice />
      {registered.end < today && (
        <Notice
          kind="info"
          text={t("taxes.trackingEnded", { date: format.longDay(registered.end) })}
          action={{ label: t("common.places.settings"), onPress: openSettings }}
        />
      )}
      {current && (
        <>
          <View>
            <PeriodHeadline period={current} />
            <GstHstWorkings figures={current.figures} days={current.countedDays} paid={current} />
          </View>
          <QstWorkings qst={current.figures.qst} days={current.countedDays} />
          <PeriodNotices period={current} />
          <Card>
            <ListRow
              icon="document-text-outline"
              title={t("taxes.return.title")}
              detail={t("taxes.return.detail")}
              onPress={() => openPeriod(current)}
            />
          </Card>
        </>
      )}
    </>
  );
  return (
    <TwoColumns left={left} right={<PastPeriods periods={periods.filter(({ hasEnded }) => hasEnded).reverse()} />} />
  );
}

export function TaxesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.places.taxes")} kind="tab" fullWidth>
      <WhenLoaded>
        <Periods />
      </WhenLoaded>
    </Screen>
  );
}
