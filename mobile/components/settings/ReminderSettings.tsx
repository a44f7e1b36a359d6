import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { CheckRow } from "@/components/ui/CheckRow";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { usePreferences } from "@/lib/preferences/preferences";
import { scheduleReminders, useNotificationPermission } from "@/lib/reminders/schedule-reminders";

export function ReminderSettings() {
  const { t } = useTranslation();
  const { remindOfDeadlines, remindToSort } = usePreferences();
  const { permission } = useNotificationPermission();
  return (
    <Section caption={t("reminders.title")}>
      {permission === "unavailable" && <Notice kind="info" text={t("reminders.unavailable")} />}
      {permission === "denied" && (
        <Notice
          text={t("reminders.denied")}
          action={{ label: t("reminders.openSystemSettings"), onPress: openSettings }}
        />
      )}
      {permission === "undetermined" && (remindOfDeadlines || remindToSort) && (
        <Notice
          text={t("reminders.undetermined")}
          action={{ label: t("reminders.allow"), onPress: () => scheduleReminders({ askNow: true }) }}
        />
      )}
      <Card>
        <CheckRow
          role="switch"
          label={t("reminders.deadlines")}
          detail={t("reminders.deadlinesDetail")}
          checked={remindOfDeadlines}
          onChange={(on) => usePreferences.setState({ remindOfDeadlines: on })}
        />
        <CheckRow
          role="switch"
          label={t("reminders.sorting")}
          detail={t("reminders.sortingDetail")}
          checked={remindToSort}
          onChange={(on) => usePreferences.setState({ remindToSort: on })}
        />
      </Card>
    </Section>
  );
}
