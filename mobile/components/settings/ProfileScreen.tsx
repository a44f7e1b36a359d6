import { changeProfile } from "@tracker/core/business/profile-change";
import { answersFor } from "@tracker/core/business/profile-form";
import { useTranslation } from "react-i18next";
import {
  FiscalYearFields,
  IdentityFields,
  RegistrationFields,
  useProfileForm,
} from "@/components/business/profile-fields";
import { ProfileEffects } from "@/components/business/ProfileEffects";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { save } from "@/components/ui/save";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useLeaveGuard } from "@/components/ui/use-leave-guard";
import { currentBooks, useBooks } from "@/lib/store/books";

export function ProfileScreen() {
  const { t } = useTranslation();
  const business = useBooks((books) => books.business);
  const form = useProfileForm(answersFor(business));
  const { isDirty, isSubmitted, isValid } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const submit = form.handleSubmit(async (profile) => {
    if (await save(changeProfile(currentBooks(), profile), t("settings.profile.saved"))) leave();
  });
  return (
    <Screen
      title={t("settings.profile.title")}
      footer={
        <>
          {isSubmitted && !isValid && <AppText tone="danger">{t("common.checkFields")}</AppText>}
          <Button label={t("common.save")} onPress={submit} />
        </>
      }
    >
      <IdentityFields form={form} />
      <Section caption={t("auth.onboarding.titles.salesTax")} />
      <RegistrationFields form={form} mayEnd={business.salesTaxRegistered} />
      <Section caption={t("auth.onboarding.titles.fiscalYear")} />
      <FiscalYearFields form={form} />
      <ProfileEffects form={form} />
      <Notice kind="info" text={t("settings.profile.keepsFiled")} />
    </Screen>
  );
}
