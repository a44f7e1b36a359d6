import type { Day } from "@tracker/core/calendar/day";
import { createURL, openURL } from "expo-linking";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "@/components/ui/Button";
import { NothingHere } from "@/components/ui/NothingHere";
import { useFormat } from "@/lib/i18n/format";

const SETTINGS = "/settings";

export function openSettings(): void {
  // In a browser, following the app's own address would load the whole app again.
  if (Platform.OS === "web") router.push(SETTINGS);
  else void openURL(createURL(SETTINGS));
}

/** `startsOn` is a registration date that is still to come. */
export function TrackingOff({ startsOn }: { startsOn: Day | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <NothingHere
      icon="calculator-outline"
      title={t("taxes.trackingOff")}
      text={startsOn ? t("taxes.trackingStarts", { date: format.longDay(startsOn) }) : t("taxes.trackingOffWhy")}
    >
      <Button label={t("taxes.openSettings")} onPress={openSettings} />
    </NothingHere>
  );
}
