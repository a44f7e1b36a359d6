import type { Day } from "@tracker/core/calendar/day";

/** Milliseconds since 1970. */
export type Clock = () => number;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const utcDay = (time: number): Day => new Date(time).toISOString().slice(0, 10);

/** No user's "today" is later than this, wherever they travel. */
export const latestDayOnEarth = (time: number): Day => utcDay(time + 14 * HOUR);

/** By this day's date it is "today" or earlier in every Canadian zone. */
export const earliestDayInCanada = (time: number): Day => utcDay(time - 8 * HOUR);
