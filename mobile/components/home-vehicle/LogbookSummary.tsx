import type { Books } from "@tracker/core/books/books";
import { frequentTrips, type Logbook } from "@tracker/core/business-use/logbook";
import { keepsLogbook, recordWithId } from "@tracker/core/business-use/records";
import type { VehiclePlace } from "@tracker/core/business-use/trip-form";
import { tripsExceedTotal } from "@tracker/core/deductions/use-share";
import { useTranslation } from "react-i18next";
import { AboveRows } from "@/components/transactions/RowList";
import { Card } from "@/components/ui/Card";
import { HeadlineCard } from "@/components/ui/HeadlineCard";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { backToVehicle, openTrip } from "@/lib/home-vehicle/addresses";
import { kmText, recordName, tripCountText } from "@/lib/home-vehicle/wording";
import { useFormat } from "@/lib/i18n/format";

interface Props {
  books: Books;
  vehicle: VehiclePlace;
  logbook: Logbook;
}

/** The logbook's total, whether the vehicle's share uses it, and the trips to log again. */
export function LogbookSummary({ books, vehicle, logbook }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const record = recordWithId(books, vehicle.id);
  const year = format.taxYear(vehicle.taxYear, books.business.fiscalYearStart);
  const fix = { label: t("common.fix"), onPress: () => backToVehicle(vehicle) };
  const frequent = frequentTrips(books.trips);
  return (
    <AboveRows>
      <HeadlineCard
        caption={`${recordName(books, { ...vehicle, kind: "vehicle" })} · ${year}`}
        figure={kmText(logbook.km)}
        detail={tripCountText(logbook.trips.length)}
      />
      {record && logbook.km > 0 && !keepsLogbook(record) && (
        <Notice text={t("homeVehicle.logbook.notUsed")} action={fix} />
      )}
      {record && tripsExceedTotal(record, books.trips) && (
        <Notice kind="danger" text={t("homeVehicle.vehicle.tripsExceedTotal")} action={fix} />
      )}
      {frequent.length > 0 && (
        <Section caption={t("homeVehicle.logbook.again")}>
          <Card>
            {frequent.map(({ id, destination, purpose, km }) => (
              <ListRow
                key={id}
                title={destination}
                detail={`${purpose} · ${kmText(km)}`}
                spokenLabel={`${t("homeVehicle.logbook.again")}: ${destination}, ${purpose} · ${kmText(km)}`}
                trailing={<Icon name="add-circle-outline" tone="goldText" size={24} />}
                onPress={() => openTrip(vehicle, { again: id })}
              />
            ))}
          </Card>
        </Section>
      )}
    </AboveRows>
  );
}
