import type { VehiclePlace } from "@tracker/core/business-use/trip-form";
import { recordId } from "@tracker/core/records/fields";
import { useRecordSchema } from "@tracker/core/records/use-record";
import { router, useLocalSearchParams } from "expo-router";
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

// Where a screen was opened by its address and the one before it is not there, `dismissTo` puts that in its place.

export const backToVehicle = ({ taxYear: year }: VehiclePlace) =>
  router.dismissTo({ pathname: "/home-vehicle", params: { kind: "vehicle", year } });

export const backToLogbook = (vehicle: VehiclePlace) => router.dismissTo(logbookAddress(vehicle));
