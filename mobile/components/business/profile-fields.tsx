import { zodResolver } from "@hookform/resolvers/zod";
import { beforeLastYear, type Profile, type ProfileAnswers, profileForm } from "@tracker/core/business/profile-form";
import { FILING_FREQUENCIES, OCCUPATIONS, PROVINCES, STRUCTURES } from "@tracker/core/records/business";
import { useController, useForm, type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { FormChoice, FormDate, FormSelect, FormText } from "@/components/ui/form-fields";
import { SelectField } from "@/components/ui/SelectField";
import { SideBySide } from "@/components/ui/SideBySide";
import { useToday } from "@/lib/hooks/use-today";
import { problemText } from "@/lib/i18n";
import { useFormat } from "@/lib/i18n/format";

export type ProfileEditor = UseFormReturn<ProfileAnswers, unknown, Profile>;

type Props = { form: ProfileEditor };

/** When `values` change, as they do after an edit on another device, the fields that were not touched follow them. */
export function useProfileForm(values: ProfileAnswers): ProfileEditor {
  return useForm({
    defaultValues: values,
    values,
    resetOptions: { keepDirtyValues: true },
    mode: "onChange",
    resolver: zodResolver(profileForm(useToday())),
  });
}

export function IdentityFields({ form: { control } }: Props) {
  const { t, i18n } = useTranslation();
  const provinces = PROVINCES.map((value) => ({ value, label: t(`common.provinces.${value}`) }));
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t("settings.profile.name")}
        hint={t("settings.profile.nameHint")}
        autoCapitalize="words"
      />
      <FormChoice
        control={control}
        name="structure"
        label={t("settings.profile.structure")}
        stacked
        choices={STRUCTURES.map((value) => ({
          value,
          label: t(`settings.profile.structures.${value}`),
          detail: t(`settings.profile.structureDetails.${value}`),
        }))}
      />
      <FormSelect
        control={control}
        name="province"
        label={t("settings.profile.province")}
        choices={provinces.sort((a, b) => a.label.localeCompare(b.label, i18n.language))}
      />
      <FormSelect
        control={control}
        name="occupation"
        label={t("settings.profile.occupation")}
        hint={t("settings.profile.occupationHint")}
        choices={OCCUPATIONS.map((value) => ({ value, label: t(`categories.occupations.${value}`) }))}
      />
    </>
  );
}

/** `mayEnd` offers "no longer registered", which only makes sense for books that had a registration. */
export function RegistrationFields({ form: { control, setValue }, mayEnd }: Props & { mayEnd?: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const registration = useWatch({ control, name: "registration" });
  const choices = mayEnd
    ? (["registered", "ended", "never"] as const).map((value) => ({
        value,
        label: t(`settings.profile.registrations.${value}`),
        detail: t(`settings.profile.registrationDetails.${value}`),
      }))
    : [
        { value: "registered", label: t("common.yes") },
        { value: "never", label: t("common.no") },
      ];
  return (
    <>
      <FormChoice
        control={control}
        name="registration"
        label={t("settings.profile.registered")}
        hint={mayEnd ? undefined : t("settings.profile.registeredHint")}
        stacked={mayEnd}
        choices={choices}
      />
      {registration === "ended" && (
        <FormDate control={control} name="registrationEndDate" label={t("settings.profile.endDate")} latest={today} />
      )}
      {registration && registration !== "never" && (
        <>
          <FormChoice
            control={control}
            name="filingFrequency"
            label={t("settings.profile.frequency")}
            choices={FILING_FREQUENCIES.map((value) => ({ value, label: t(`settings.profile.frequencies.${value}`) }))}
          />
          <FormDate
            control={control}
            name="registrationDate"
            label={t("settings.profile.startDate")}
            hint={t("settings.profile.startDateHint")}
            latest={today}
          />
          <Button
            kind="plain"
            label={t("settings.profile.beforeLastYear")}
            onPress={() =>
              setValue("registrationDate", beforeLastYear(today), { shouldValidate: true, shouldDirty: true })
            }
          />
        </>
      )}
    </>
  );
}

const twoDigitsUpTo = (last: number) => Array.from({ length: last }, (_, index) => String(index + 1).padStart(2, "0"));

export function FiscalYearFields({ form: { control } }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: "fiscalYearStart" });
  const [month, day] = field.value.split("-");
  return (
    <SideBySide>
      <SelectField
        label={t("settings.profile.fiscalMonth")}
        value={month}
        choices={twoDigitsUpTo(12).map((value) => ({ value, label: format.monthName(`2001-${value}`) }))}
        onChange={(picked) => field.onChange(`${picked}-${day}`)}
      />
      <SelectField
        label={t("settings.profile.fiscalDay")}
        value={day}
        error={fieldState.error && problemText(fieldState.error.message ?? "")}
        choices={twoDigitsUpTo(31).map((value) => ({ value, label: String(Number(value)) }))}
        onChange={(picked) => field.onChange(`${month}-${picked}`)}
      />
    </SideBySide>
  );
}
