import { allTaxYears } from "@tracker/core/books/span";
import { useTranslation } from "react-i18next";
import { ExportButtons } from "@/components/reports/ExportButtons";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { confirm } from "@/components/ui/dialogs";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useAttempt } from "@/components/ui/use-attempt";
import { useToday } from "@/lib/hooks/use-today";
import { useBooks, useBooksStatus } from "@/lib/store/books";
import { deleteAllData } from "@/lib/store/session";

export function DeleteAllScreen() {
  const { t } = useTranslation();
  const { attempt, busy, failure } = useAttempt();
  const books = useBooks();
  const today = useToday();
  const isComplete = useBooksStatus(({ complete }) => complete);

  async function deleteOnceConfirmed() {
    const warning = {
      title: t("settings.deleteAllTitle"),
      message: t("settings.deleteAllDetail"),
      confirmLabel: t("settings.deleteAllConfirm"),
      danger: true,
    };
    if (await confirm(warning)) await attempt(deleteAllData);
  }

  return (
    <Screen title={t("settings.deleteAll")}>
      <Notice text={t("settings.keepRecords")} />
      <ExportButtons range={isComplete ? allTaxYears(books, today) : undefined} />
      <AppText tone="secondary">{t("settings.deleteAllDetail")}</AppText>
      {failure}
      <Button
        kind="danger"
        icon="trash-outline"
        label={t("settings.deleteAll")}
        busy={busy}
        onPress={deleteOnceConfirmed}
      />
    </Screen>
  );
}
