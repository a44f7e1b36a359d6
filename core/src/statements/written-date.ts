import { isExists } from "date-fns/isExists";
import { type Day, localDay, plusDays } from "../calendar/day";
import { foldText } from "../text/fold";
import { DATE_ORDERS, type DateOrder } from "./choices";
import { unguarded } from "./written-amount";

/** The day that a cell stands for under each order. An order under which it is no date is absent. */
export type DateReadings = Partial<Record<DateOrder, Day>>;

const LONGEST_CELL = 60;
const MONTHS = [
  /^jan(?:uary|v|vier)?$/,
  /^(?:feb(?:ruary)?|fev(?:r|rier)?)$/,
  /^mar(?:ch|s)?$/,
  /^(?:apr(?:il)?|avr(?:il)?)$/,
  /^ma[yi]$/,
  /^(?:june?|juin)$/,
  /^(?:july?|juil(?:l|let)?)$/,
  /^(?:aug(?:ust)?|aout?)$/,
  /^sep(?:t|tember|tembre)?$/,
  /^oct(?:ober|obre)?$/,
  /^nov(?:ember|embre)?$/,
  /^dec(?:ember|embre)?$/,
];
const WEEKDAY =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mer|jeu|ven|sam|dim)[a-z]*|mardi|mar(?=[.,]* \d+ [a-z]{3}))[.,]* /;
const TIME = /(?:t|,? (?:at |a )?)\d{1,2}(?::| ?h ?)\d\d.*$/;
/** The count of days that a spreadsheet leaves when a date loses its format. */
export const SERIAL_DATE = /^([3-5]\d{4})(?:[.,]\d+)?$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:t?\d{4,6}(?:\.\d+)?z?)?(?:\[.*\])?$/;
const THREE_PARTS = /^(\d{1,4}|[a-z]{3,9})[-/., ]*?(?:[-/., ]|\b|(?=[a-z]))(\d{1,2}|[a-z]{3,9})([-/., ]*)(\d{1,4})\.?$/;

function dayOf(year: string, month: string | number, date: string): Day | undefined {
  if (year.length !== 2 && year.length !== 4) return undefined;
  const fullYear = Number(year) + (year.length === 4 ? 0 : year >= "90" ? 1900 : 2000);
  const parts = [fullYear, Number(month) - 1, Number(date)] as const;
  return date.length <= 2 && isExists(...parts) ? localDay(new Date(...parts, 12)) : undefined;
}

const inEveryOrder = (day: Day | undefined): DateReadings => (day ? { mdy: day, dmy: day, ymd: day } : {});

const monthNamed = (word: string) => MONTHS.findIndex((spelling) => spelling.test(word)) + 1;

/** Reads a date in digits or with an English or French month. A weekday, a time and a zone are ignored. */
export function readWrittenDate(cell: string): DateReadings {
  if (cell.length > LONGEST_CELL) return {};
  const text = foldText(unguarded(cell)).replace(/\s+/g, " ").replace(/[‐‑–]/g, "-");
  const [, year, month = "", date = ""] = COMPACT.exec(text) ?? [];
  if (year) return inEveryOrder(dayOf(year, month, date));

  const bare = text
    .replace(WEEKDAY, "")
    .replace(TIME, "")
    .replace(/(\d)(?:st|nd|rd|th|er)\b/, "$1");
  const [, first, second = "", gap, third = ""] = THREE_PARTS.exec(bare) ?? [];
  if (!first || (gap === "" && !monthNamed(second))) return {};
  if (first.length === 4 && !monthNamed(first)) return inEveryOrder(dayOf(first, monthNamed(second) || second, third));
  if (monthNamed(first)) return inEveryOrder(dayOf(third, monthNamed(first), second));
  if (monthNamed(second)) return inEveryOrder(dayOf(third, monthNamed(second), first));
  return { mdy: dayOf(third, first, second), dmy: dayOf(third, second, first), ymd: dayOf(first, second, third) };
}

export function isWrittenDate(cell: string): boolean {
  const readings = readWrittenDate(cell);
  return DATE_ORDERS.some((order) => readings[order]);
}

/** In a column known to hold dates, a spreadsheet may have left a count of days, or made a number of 20260131. */
export function readDateCell(cell: string): DateReadings {
  const serial = SERIAL_DATE.exec(cell);
  if (serial) return inEveryOrder(plusDays("1899-12-30", Number(serial[1])));
  return readWrittenDate(cell.replace(/^(\d\d)[\s,.]?(\d{3})[\s,.]?(\d{3})(?:[.,]0+)?$/, "$1$2$3"));
}
