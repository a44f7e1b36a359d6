import type { Books } from "@tracker/core/books/books";
import { type RecordDraft, type RecordPlace, recordsInYear } from "@tracker/core/business-use/records";
import { logbookOf } from "@tracker/core/business-use/logbook";
import type { RecordShare } from "@tracker/core/deductions/use-share";
import { type Fraction, percentOf } from "@tracker/core/money/fraction";
import { HOURS_IN_A_WEEK } from "@tracker/core/records/use-record";
import { i18n } from "@/lib/i18n";
import { currentFormat } from "@/lib/i18n/format";

/** Its own name, or else "Vehicle", numbered where the year has several. */
export function recordName(books: Books, { id, kind, taxYear }: RecordPlace): string {
  const records = recordsInYear(books, kind, taxYear);
  const record = records.find((candidate) => candidate.id === id);
  if (record?.name) return record.name;
  const word = i18n.t(`homeVehicle.${kind}.name`);
  return record && records.length > 1 ? `${word} ${records.indexOf(record) + 1}` : word;
}

export const kmText = (km: number): string => `${currentFormat().quantity(km)}\u00a0km`;

export const tripCountText = (count: number): string =>
  i18n.t("homeVehicle.logbook.trips", { count, number: currentFormat().quantity(count) });

export const tripsText = (count: number, km: number): string => `${tripCountText(count)} · ${kmText(km)}`;

export const businessPartOf = (books: Books, record: RecordDraft): number =>
  record.usesLogbook ? logbookOf(books.trips, record.id).km : record.businessQty;

const isExactPercent = ({ numerator, denominator }: Fraction) => (numerator * 10_000n) % denominator === 0n;

/** "60%", or the division itself where a rounded percentage would not give the figure beside it. */
export function shareText(books: Books, { record, share }: RecordShare): string {
  const { percent, quantity } = currentFormat();
  if (isExactPercent(share)) return percent(percentOf(share));
  const hours = typeof record.hoursPerWeek === "number" ? ` × ${quantity(record.hoursPerWeek)}/${HOURS_IN_A_WEEK}` : "";
  return `${quantity(businessPartOf(books, record))}/${quantity(record.totalQty)}${hours}`;
}
