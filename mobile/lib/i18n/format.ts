import { type Day, type DayRange, type Month, noonOf, plusDays, yearOf } from "@tracker/core/calendar/day";
import { CALENDAR_YEAR_START, type FiscalStart, taxYearRange } from "@tracker/core/calendar/fiscal-year";
import { type DecimalMark, plainDecimal } from "@tracker/core/money/typed-number";
import { format } from "date-fns/format";
import { enCA } from "date-fns/locale/en-CA";
import { frCA } from "date-fns/locale/fr-CA";
import { type Language, usePreferences } from "@/lib/preferences/preferences";
import { currentLanguage } from "./index";

const CONVENTIONS = {
  en: {
    tag: "en-CA",
    locale: enCA,
    decimalMark: ".",
    percent: "%",
    short: "MMM d",
    day: "MMM d, yyyy",
    long: "MMMM d, yyyy",
  },
  fr: {
    tag: "fr-CA",
    locale: frCA,
    decimalMark: ",",
    percent: "\u00a0%",
    short: "d MMM",
    day: "d MMM yyyy",
    long: "d MMMM yyyy",
  },
} as const;

function buildFormat(language: Language) {
  const convention = CONVENTIONS[language];
  const decimalMark: DecimalMark = convention.decimalMark;
  const dollars = new Intl.NumberFormat(convention.tag, { style: "currency", currency: "CAD" });
  const numbers = new Intl.NumberFormat(convention.tag, { maximumFractionDigits: 3 });
  function date(day: Day, pattern: string): string {
    // French writes the first of a month as "1er", and the other days as plain numbers.
    const isOrdinal = language === "fr" && day.endsWith("-01");
    return format(noonOf(day), isOrdinal ? pattern.replace("d", "do") : pattern, { locale: convention.locale });
  }
  const money = (cents: number) => `${cents < 0 ? "−" : ""}${dollars.format(Math.abs(cents) / 100)}`;

  /** "Jan 1 – Mar 31, 2027" */
  const range = ({ start, end }: DayRange) =>
    `${date(start, yearOf(start) === yearOf(end) ? convention.short : convention.day)} – ${date(end, convention.day)}`;

  /** "Oct – Dec 2026" for whole months, and the days otherwise. */
  function period({ start, end }: DayRange): string {
    if (!start.endsWith("-01") || !plusDays(end, 1).endsWith("-01")) return range({ start, end });
    if (start.slice(0, 7) === end.slice(0, 7)) return date(start, "MMMM yyyy");
    return `${date(start, yearOf(start) === yearOf(end) ? "MMM" : "MMM yyyy")} – ${date(end, "MMM yyyy")}`;
  }

  return {
    decimalMark,
    money,
    /** "+$20.00" or "−$20.00" */
    signedMoney: (cents: number) => `${cents > 0 ? "+" : ""}${money(cents)}`,
    quantity: (value: number) => numbers.format(value),
    percent: (value: number) => `${numbers.format(value)}${convention.percent}`,
    /** What a field starts with. Reading it back gives the same value. */
    typedCents: (cents: number) => plainDecimal(cents, decimalMark),
    /** "Jan 5, 2027" */
    day: (day: Day) => date(day, convention.day),
    /** "January 5, 2027" */
    longDay: (day: Day) => date(day, convention.long),
    /** "Jan 5", with the year too when it is not this year. */
    shortDay: (day: Day, today: Day) => date(day, yearOf(day) === yearOf(today) ? convention.short : convention.day),
    /** "January 2027" */
    month: (month: Month) => date(`${month}-01`, "MMMM yyyy"),
    monthName: (month: Month) => date(`${month}-01`, "MMMM"),
    range,
    period,
    /** "2026", or "Jul 2025 – Jun 2026" */
    taxYear: (year: number, fiscalStart: FiscalStart) =>
      fiscalStart === CALENDAR_YEAR_START ? String(year) : period(taxYearRange(year, fiscalStart)),
  };
}

export type Format = ReturnType<typeof buildFormat>;

const built: Partial<Record<Language, Format>> = {};

export function currentFormat(): Format {
  const language = currentLanguage();
  return (built[language] ??= buildFormat(language));
}

/** Amounts and dates in the user's language. */
export function useFormat(): Format {
  return usePreferences(currentFormat);
}
