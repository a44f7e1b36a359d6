import { taxYearOf } from "@tracker/core/calendar/fiscal-year";
import type { Books } from "@tracker/core/books/books";
import type { UseKind } from "@tracker/core/records/use-record";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Waiting } from "@/components/ui/NothingHere";
import { Screen } from "@/components/ui/Screen";
import { useLeaveGuard } from "@/components/ui/use-leave-guard";
import { useAddress } from "@/lib/home-vehicle/addresses";
import { useDrafts } from "@/lib/home-vehicle/use-drafts";
import { type Turn, yearRecords } from "@/lib/home-vehicle/year-records";
import { useToday } from "@/lib/hooks/use-today";
import { useBooks, useBooksStatus } from "@/lib/store/books";
import { RecordPage } from "./RecordPage";

function likelyKind({ useRecords }: Books): UseKind {
  return useRecords.length > 0 && useRecords.every(({ kind }) => kind === "vehicle") ? "vehicle" : "home";
}

export function HomeVehicleScreen() {
  const { kind, year } = useAddress();
  return <HomeAndVehicle kind={kind} year={year} />;
}

/** Apart from the page, because it follows the navigator's state. */
function LeaveGuard({ hasUnsaved }: { hasUnsaved: boolean }) {
  useLeaveGuard(hasUnsaved);
  return null;
}

// The route draws again at every move between screens, even while it lies under the logbook.
const HomeAndVehicle = memo(function HomeAndVehicle({ kind, year }: { kind?: UseKind; year?: number }) {
  const { t } = useTranslation();
  const books = useBooks();
  const isComplete = useBooksStatus(({ complete }) => complete);
  const today = useToday();
  const drafts = useDrafts(books);
  const [turn, setTurn] = useState<Turn>(() => ({
    kind: kind ?? likelyKind(books),
    taxYear: year ?? taxYearOf(today, books.business.fiscalYearStart),
  }));

  const { records, shown } = yearRecords(books, drafts, turn, today);
  if (!isComplete || !shown) {
    return (
      <Screen kind="more" title={t("common.places.homeVehicle")}>
        <Waiting text={t("common.loading")} />
      </Screen>
    );
  }
  return (
    <>
      <LeaveGuard hasUnsaved={drafts.unsaved.length > 0} />
      <RecordPage books={books} drafts={drafts} records={records} shown={shown} onTurn={setTurn} />
    </>
  );
});
