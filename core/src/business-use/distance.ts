// Distances are added as whole metres, because 0.1 km + 0.2 km is not 0.3 km in floating point.

export const toMetres = (km: number): number => Math.round(km * 1000);

export const toKm = (metres: number): number => metres / 1000;

export const kmBetween = (firstReading: number, secondReading: number): number =>
  toKm(toMetres(secondReading) - toMetres(firstReading));

export const kmOf = (trips: readonly { km: number }[]): number =>
  toKm(trips.reduce((sum, { km }) => sum + toMetres(km), 0));
