import type { Books } from "@tracker/core/books/books";
import { confirmTotal, isTotalOutOfDate, type RecordPlace, recordsInYear } from "@tracker/core/business-use/records";
import { taxYearRange } from "@tracker/core/calendar/fiscal-year";
import { missingRecords } from "@tracker/core/deductions/missing-records";
import { isProvisionalYear } from "@tracker/core/deductions/year-end";
import { type ReportWarning, reportWarnings } from "@tracker/core/reports/warnings";
import { useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { save } from "@/components/ui/save";
import type { Drafts } from "@/lib/home-vehicle/use-drafts";
import type { RecordEditor } from "@/lib/home-vehicle/use-record-editor";
import { recordName } from "@/lib/home-vehicle/wording";
import type { Turn } from "@/lib/home-vehicle/year-records";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { openMatches } from "@/lib/navigation/destinations";

/** The next one shows as each is put right. */
const MOST_YEARS_NAMED = 3;

/** What keeps the year in view from being right, as it would stand after Save. */
export function RecordNotices({ editor }: { editor: RecordEditor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { books, preview, place, saved, isDirty } = editor;
  const { kind, taxYear } = place;
  const year = taxYearRange(taxYear, books.business.fiscalYearStart);

  function noticeFor(warning: ReportWarning) {
    if (warning.type === "missing-record" && warning.missing.kind === kind) {
      const records = recordsInYear(preview, kind, taxYear);
      const cause = records.some(({ awaiting }) => awaiting) ? "total" : records.length ? "dates" : "record";
      const amount = format.money(warning.missing.unclaimedCents);
      return <Notice key={warning.type} text={t(`homeVehicle.unclaimed.${cause}`, { amount })} />;
    }
    if (warning.type === "ambiguous-record" && warning.kind === kind) {
      const onPress = () => openMatches({ ...year, group: kind, flag: "use-record-to-choose" });
      const text = t(`homeVehicle.${kind}.ambiguous`, { count: warning.count });
      return (
        <Notice key={warning.type} text={text} action={isDirty ? undefined : { label: t("common.choose"), onPress }} />
      );
    }
    if (warning.type === "trips-exceed-total" && warning.record.id === place.id) {
      return <Notice key={warning.type} kind="danger" text={t("homeVehicle.vehicle.tripsExceedTotal")} />;
    }
    return null;
  }

  return (
    <>
      {reportWarnings(preview, year).map(noticeFor)}
      {saved?.totalAsOf && !isDirty && isTotalOutOfDate(books, saved, today) && (
        <Notice
          text={t("homeVehicle.vehicle.totalOutOfDate", { day: format.day(saved.totalAsOf) })}
          action={{ label: t("homeVehicle.vehicle.stillRight"), onPress: () => void save(confirmTotal(saved, today)) }}
        />
      )}
    </>
  );
}

interface OtherYearProps {
  books: Books;
  drafts: Drafts;
  place: RecordPlace;
  onTurn: (turn: Turn) => void;
}

/** Forms that are typed and out of view, and past years whose expenses no record serves. */
export function OtherYearNotices({ books, drafts, place, onTurn }: OtherYearProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const yearText = ({ taxYear }: Turn) => format.taxYear(taxYear, books.business.fiscalYearStart);
  const opening = (turn: Turn) => ({ label: t("common.open"), onPress: () => onTurn(turn) });
  const unsaved = drafts.unsaved.filter((draft) => draft.place.id !== place.id);
  // This reads every year's transactions, so it waits until the rest of the screen is drawn.
  const drawnBooks = useDeferredValue<Books | null>(books, null);
  const missing = useMemo(() => (drawnBooks ? missingRecords(drawnBooks) : []), [drawnBooks])
    .filter(({ kind, taxYear }) => kind !== place.kind || taxYear !== place.taxYear)
    .filter(({ taxYear }) => !isProvisionalYear(books.business, taxYear, today))
    .slice(0, MOST_YEARS_NAMED);
  return (
    <>
      {unsaved.map(({ place: other, typed }) => (
        <Notice
          key={other.id}
          icon="create-outline"
          text={t("homeVehicle.unsavedElsewhere", {
            name: typed.name || recordName(books, other),
            year: yearText(other),
          })}
          action={opening(other)}
        />
      ))}
      {missing.map((each) => (
        <Notice
          key={each.kind + each.taxYear}
          text={t(`homeVehicle.${each.kind}.missingYear`, {
            year: yearText(each),
            amount: format.money(each.unclaimedCents),
          })}
          action={opening(each)}
        />
      ))}
    </>
  );
}
