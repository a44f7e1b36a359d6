import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { VehiclePlace } from "@tracker/core/business-use/trip-form";
import { NothingHere, Waiting } from "@/components/ui/NothingHere";
import { Screen } from "@/components/ui/Screen";
import { useAddress, useVehicleInAddress } from "@/lib/home-vehicle/addresses";
import { currentBooks, useBooksStatus } from "@/lib/store/books";
import { TripEditor } from "./TripEditor";

export function TripScreen() {
  const { t } = useTranslation();
  const vehicle = useVehicleInAddress();
  const isComplete = useBooksStatus(({ complete }) => complete);
  if (!vehicle) return <Redirect href="/home-vehicle?kind=vehicle" />;
  if (isComplete) return <TripInAddress vehicle={vehicle} />;
  return (
    <Screen title={t("homeVehicle.logbook.title")}>
      <Waiting text={t("common.loading")} />
    </Screen>
  );
}

const tripWithId = (wanted: string | undefined) => currentBooks().trips.find(({ id }) => id === wanted);

function TripInAddress({ vehicle }: { vehicle: VehiclePlace }) {
  const { t } = useTranslation();
  const address = useAddress();
  // Read once, so that the form keeps what is typed if another device deletes the trip.
  const [{ saved, model }] = useState(() => ({ saved: tripWithId(address.trip), model: tripWithId(address.again) }));
  if (saved || !address.trip) return <TripEditor vehicle={vehicle} saved={saved} model={model} />;
  return (
    <Screen title={t("homeVehicle.trip.edit")}>
      <NothingHere icon="car-outline" title={t("homeVehicle.trip.gone")} />
    </Screen>
  );
}
