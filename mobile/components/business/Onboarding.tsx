import { BLANK_ANSWERS, openBusiness } from "@tracker/core/business/profile-form";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { HeaderAction } from "@/components/ui/HeaderAction";
import { NothingHere } from "@/components/ui/NothingHere";
import { save } from "@/components/ui/save";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { ShareBar } from "@/components/ui/ShareBar";
import { linkAccountOnArrival } from "@/lib/navigation/arrival";
import { signOut, useSession } from "@/lib/store/session";
import { FiscalYearFields, IdentityFields, RegistrationFields, useProfileForm } from "./profile-fields";

const STEPS = [
  { name: "identity", Fields: IdentityFields, checks: ["name", "structure", "province"] },
  { name: "salesTax", Fields: RegistrationFields, checks: ["registration", "filingFrequency", "registrationDate"] },
  { name: "fiscalYear", Fields: FiscalYearFields, checks: ["fiscalYearStart"] },
] as const;

export function Onboarding() {
  const { t } = useTranslation();
  const userId = useSession(({ user }) => user?.id);
  const form = useProfileForm(BLANK_ANSWERS);
  const [position, setPosition] = useState(0);
  const step = STEPS[position];
  const { errors } = form.formState;

  useEffect(() => {
    if (Platform.OS !== "android" || position === 0) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setPosition(position - 1);
      return true;
    });
    return () => subscription.remove();
  }, [position]);

  const finish = (thenLink: boolean) =>
    form.handleSubmit(async (profile) => {
      linkAccountOnArrival(thenLink);
      await save(openBusiness(profile, userId, t("auth.onboarding.firstAccount")));
    });

  const advance = async () => {
    if (await form.trigger(step?.checks)) setPosition(position + 1);
  };

  return (
    <Screen
      key={position}
      kind="alone"
      title={t(`auth.onboarding.titles.${step?.name ?? "ready"}`)}
      onBack={position > 0 ? () => setPosition(position - 1) : undefined}
      actions={position === 0 && <HeaderAction label={t("settings.signOut")} onPress={signOut} />}
      footer={
        step && (
          <>
            {step.checks.some((name) => errors[name]) && <AppText tone="danger">{t("common.checkFields")}</AppText>}
            <Button label={t("common.continue")} onPress={advance} />
          </>
        )
      }
    >
      {step ? (
        <>
          <Section caption={t("auth.onboarding.step", { step: position + 1, steps: STEPS.length })}>
            <ShareBar part={position + 1} whole={STEPS.length} />
          </Section>
          <AppText tone="secondary">{t(`auth.onboarding.intros.${step.name}`)}</AppText>
          <step.Fields form={form} />
        </>
      ) : (
        <NothingHere
          icon="swap-horizontal-outline"
          title={t("auth.onboarding.source")}
          text={t("auth.onboarding.sourceDetail")}
        >
          <Button label={t("auth.onboarding.link")} icon="link-outline" onPress={finish(true)} />
          <Button label={t("auth.onboarding.manual")} icon="create-outline" kind="plain" onPress={finish(false)} />
        </NothingHere>
      )}
    </Screen>
  );
}
