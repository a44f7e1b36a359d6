import type { DayRange } from "@tracker/core/calendar/day";
import { accountantCsv } from "@tracker/core/reports/accountant-csv";
import { linesCsv } from "@tracker/core/reports/lines-csv";
import { formFor } from "@tracker/core/reports/tax-form";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { SideBySide } from "@/components/ui/SideBySide";
import { showToast } from "@/components/ui/toasts";
import { useCategoryNames } from "@/lib/categories/use-category-names";
import { shareCsv } from "@/lib/device/share-file";
import { currentDay } from "@/lib/hooks/use-today";
import { currentBooks } from "@/lib/store/books";
import { useSyncStatus } from "@/lib/store/sync-status";
import { formLineName } from "./form-line-name";

type ExportKind = "lines" | "accountant";

/** Both are disabled offline, and while there is no valid `range`. */
export function ExportButtons({ range }: { range: DayRange | undefined }) {
  const { t } = useTranslation();
  const categoryName = useCategoryNames();
  const isOnline = useSyncStatus(({ online }) => online);
  const [making, setMaking] = useState<ExportKind | null>(null);

  function fileText(kind: ExportKind, days: DayRange): string {
    const books = currentBooks();
    if (kind === "lines") return linesCsv(books, days, categoryName);
    return accountantCsv(books, days, currentDay(), {
      categoryName,
      phrase: (key) => t(`reports.csv.${key}`),
      formLineName: (line) => formLineName(t, formFor(books.business.structure), line),
    });
  }

  async function share(kind: ExportKind) {
    if (!range) return;
    setMaking(kind);
    try {
      // A large year takes a moment to write, so the button shows that it is busy first.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      await shareCsv(`${t(`reports.export.file.${kind}`)}-${range.start}-${range.end}.csv`, fileText(kind, range));
    } catch {
      showToast({ text: t("reports.export.failed"), failure: true });
    }
    setMaking(null);
  }

  const propsFor = (kind: ExportKind) => ({
    label: t(`reports.export.${kind}`),
    disabled: !range || !isOnline || making !== null,
    busy: making === kind,
    onPress: () => share(kind),
  });
  return (
    <>
      {!isOnline && <Footnote text={t("reports.export.offline")} />}
      <SideBySide>
        <Button icon="share-outline" {...propsFor("lines")} />
        <Button kind="plain" {...propsFor("accountant")} />
      </SideBySide>
    </>
  );
}
