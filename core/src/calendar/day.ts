import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

/** A calendar day, `YYYY-MM-DD`. No time zone moves it, and days compare as text. */
export type Day = string;

/** `YYYY-MM`. */
export type Month = string;

/** Both ends are included. */
export interface DayRange {
  readonly start: Day;
  readonly end: Day;
}

const pad = (value: number, width: number) => String(value).padStart(width, "0");

/** The day that a moment falls on in the device's time zone. */
export function localDay(moment: Date): Day {
  return `${pad(moment.getFullYear(), 4)}-${pad(moment.getMonth() + 1, 2)}-${pad(moment.getDate(), 2)}`;
}

/** Local noon, which no daylight-saving change can push into another day. */
export function noonOf(day: Day): Date {
  return new Date(yearOf(day), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
}

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const plusDays = (day: Day, days: number): Day => localDay(addDays(noonOf(day), days));

/** Stops at the month's last day: January 31 plus one month is February 28. */
export const plusMonths = (day: Day, months: number): Day => localDay(addMonths(noonOf(day), months));

export const daysFrom = (from: Day, to: Day): number => differenceInCalendarDays(noonOf(to), noonOf(from));

export const holdsDay = (range: DayRange, day: Day): boolean => range.start <= day && day <= range.end;
