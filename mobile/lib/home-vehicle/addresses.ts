import type { VehiclePlace } from "@tracker/core/business-use/trip-form";
import { recordId } from "@tracker/core/records/fields";
import { useRecordSchema } from "@tracker/core/records/use-record";
import { type Href, router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { z } from "zod";

const { kind, taxYear } = useRecordSchema.shape;
const orNothing = <Value>(schema: z.ZodType<Value>) => schema.optional().catch(undefined);

// An address can be typed or kept from long ago, so whatever makes no sense in it is left out.
const addressSchema = z.object({
  kind: orNothing(kind),
  year: orNothing(z.coerce.number().pipe(taxYear)),
  vehicle: orNothing(recordId),
  /** The trip to edit. */
  trip: orNothing(recordId),
  /** The trip that a new one starts from. */
  again: orNothing(recordId),
});

type Address = z.infer<typeof addressSchema>;

export const useAddress = (): Address => addressSchema.parse(useLocalSearchParams());

export function useVehicleInAddress(): VehiclePlace | undefined {
  const { vehicle, year } = useAddress();
  return useMemo(() => (vehicle && year ? { id: vehicle, taxYear: year } : undefined), [vehicle, year]);
}

const logbookAddress = ({ id, taxYear: year }: VehiclePlace) => ({
  pathname: "/logbook",
  params: { vehicle: id, year },
});

export const openLogbook = (vehicle: VehiclePlace) => router.push(logbookAddress(vehicle));

export const openTrip = ({ id, taxYear: year }: VehiclePlace, from: Pick<Address, "trip" | "again"> = {}) =>
  router.push({ pathname: "/trip", params: { vehicle: id, year, ...from } });

/** A screen that was opened by its address has nothing behind it, so the one that should be there takes its place. */
function backTo(href: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(href);
}

export const backToVehicle = ({ taxYear: year }: VehiclePlace) =>
  backTo({ pathname: "/home-vehicle", params: { kind: "vehicle", year } });

export const backToLogbook = (vehicle: VehiclePlace) => backTo(logbookAddress(vehicle));
