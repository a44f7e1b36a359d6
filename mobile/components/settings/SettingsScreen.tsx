import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { confirmSignOut } from "@/components/auth/confirm-sign-out";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useAttempt } from "@/components/ui/use-attempt";
import { usePreferences } from "@/lib/preferences/preferences";
import { useBooks } from "@/lib/store/books";
import { signOut, useSession } from "@/lib/store/session";
import { RefusedChanges } from "./RefusedChanges";
import { ReminderSettings } from "./ReminderSettings";

export function SettingsScreen() {
  const { t } = useTranslation();
  const business = useBooks((books) => books.business);
  const email = useSession(({ user }) => user?.email);
  const { language, appearance } = usePreferences();
  const { attempt, busy, failure } = useAttempt();

  return (
    <Screen kind="more" title={t("common.places.settings")}>
      <RefusedChanges />
      <Section caption={t("settings.business")}>
        <Card>
          <ListRow
            icon="briefcase-outline"
            title={t("settings.profile.title")}
            detail={[
              business.name,
              t(`settings.profile.structures.${business.structure}`),
              t(`common.provinces.${business.province}`),
            ].join(" · ")}
            onPress={() => router.push("/settings/profile")}
          />
        </Card>
      </Section>
      <ReminderSettings />
      <Section caption={t("settings.display")}>
        <ChoiceRow
          label={t("settings.language")}
          value={language}
          onChange={(chosen) => usePreferences.setState({ language: chosen })}
          choices={
            [
              { value: "system", label: t("settings.system") },
              { value: "en", label: "English" },
              { value: "fr", label: "Français" },
            ] as const
          }
        />
        <ChoiceRow
          label={t("settings.theme")}
          value={appearance}
          onChange={(chosen) => usePreferences.setState({ appearance: chosen })}
          choices={(["system", "light", "dark"] as const).map((value) => ({ value, label: t(`settings.${value}`) }))}
        />
      </Section>
      <Section caption={t("settings.account")}>
        <AppText tone="secondary">{email}</AppText>
        <Card>
          <ListRow
            icon="key-outline"
            title={t("settings.setPassword")}
            onPress={() => router.push("/settings/password")}
          />
          <ListRow
            icon="trash-outline"
            title={t("settings.deleteAll")}
            onPress={() => router.push("/settings/delete-all")}
          />
        </Card>
        {failure}
        <Button
          kind="plain"
          icon="log-out-outline"
          label={t("settings.signOut")}
          busy={busy}
          onPress={async () => (await confirmSignOut()) && attempt(signOut)}
        />
      </Section>
    </Screen>
  );
}
