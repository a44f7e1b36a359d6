import { type Logbook, logbookCsv, logbookOf } from "@tracker/core/business-use/logbook";
import type { VehiclePlace } from "@tracker/core/business-use/trip-form";
import { Redirect } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { RowList } from "@/components/transactions/RowList";
import { Button } from "@/components/ui/Button";
import { HeaderAction } from "@/components/ui/HeaderAction";
import { NothingHere, Waiting } from "@/components/ui/NothingHere";
import { Screen } from "@/components/ui/Screen";
import { showToast } from "@/components/ui/toasts";
import { useAfterFirstFrame } from "@/components/ui/use-after-first-frame";
import { shareCsv } from "@/lib/device/share-file";
import { backToVehicle, openTrip, useVehicleInAddress } from "@/lib/home-vehicle/addresses";
import { recordName } from "@/lib/home-vehicle/wording";
import { useBooks, useBooksStatus } from "@/lib/store/books";
import { useSyncStatus } from "@/lib/store/sync-status";
import { MonthRow, TripRow } from "./logbook-rows";
import { LogbookSummary } from "./LogbookSummary";

type Row = Logbook["rows"][number];

const NO_ROWS: readonly Row[] = [];
/** In points. A browser draws twice as far unless told, which makes opening slow. */
const DRAWN_AHEAD = 250;

const keyOf = (row: Row) => ("month" in row ? row.month : row.id);
const typeOf = (row: Row) => ("month" in row ? "month" : "trip");

export function LogbookScreen() {
  const vehicle = useVehicleInAddress();
  return vehicle ? <VehicleLogbook vehicle={vehicle} /> : <Redirect href="/home-vehicle?kind=vehicle" />;
}

function VehicleLogbook({ vehicle }: { vehicle: VehiclePlace }) {
  const { t } = useTranslation();
  const books = useBooks();
  const isComplete = useBooksStatus(({ complete }) => complete);
  const isOnline = useSyncStatus(({ online }) => online);
  const logbook = logbookOf(books.trips, vehicle.id);

  async function exportTrips(): Promise<void> {
    if (!isOnline) return showToast({ text: t("reports.export.offline") });
    const name = recordName(books, { ...vehicle, kind: "vehicle" });
    try {
      await shareCsv(`${t("homeVehicle.logbook.fileName")}-${vehicle.taxYear}-${name}.csv`, logbookCsv(logbook, name));
    } catch {
      showToast({ text: t("homeVehicle.logbook.exportFailed"), failure: true });
    }
  }

  // On opening, the total shows first, and the trips a frame later.
  const rows = useAfterFirstFrame() ? logbook.rows : NO_ROWS;
  const firstRows = useCallback((count: number) => rows.slice(0, count), [rows]);
  const renderRow = useCallback(
    ({ item }: { item: Row }) =>
      "month" in item ? <MonthRow total={item} /> : <TripRow vehicle={vehicle} trip={item} />,
    [vehicle],
  );

  const canExport = isComplete && logbook.trips.length > 0;
  return (
    <Screen
      list
      title={t("homeVehicle.logbook.title")}
      onBack={() => backToVehicle(vehicle)}
      actions={canExport && <HeaderAction label={t("homeVehicle.logbook.export")} onPress={exportTrips} />}
      footer={<Button icon="add" label={t("homeVehicle.trip.add")} onPress={() => openTrip(vehicle)} />}
    >
      {isComplete ? (
        <RowList
          firstItems={firstRows}
          drawDistance={DRAWN_AHEAD}
          keyExtractor={keyOf}
          getItemType={typeOf}
          renderItem={renderRow}
          ListHeaderComponent={<LogbookSummary books={books} vehicle={vehicle} logbook={logbook} />}
          ListEmptyComponent={
            logbook.trips.length > 0 ? null : (
              <NothingHere
                icon="car-outline"
                title={t("homeVehicle.logbook.empty")}
                text={t("homeVehicle.logbook.emptyDetail")}
              />
            )
          }
        />
      ) : (
        <Waiting text={t("common.loading")} />
      )}
    </Screen>
  );
}
