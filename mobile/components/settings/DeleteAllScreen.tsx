import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { confirm } from "@/components/ui/dialogs";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useAttempt } from "@/components/ui/use-attempt";
import { deleteAllData } from "@/lib/store/session";

export function DeleteAllScreen() {
  const { t } = useTranslation();
  const { attempt, busy, failure } = useAttempt();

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
