import { changeProfile, effectsOnPastYears } from "@tracker/core/business/profile-change";
import { profileForm } from "@tracker/core/business/profile-form";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FiledPeriodNotice } from "@/components/taxes/FiledPeriodNotice";
import { Notice } from "@/components/ui/Notice";
import { useToday } from "@/lib/hooks/use-today";
import { useBooks } from "@/lib/store/books";
import type { ProfileEditor } from "./profile-fields";

/** What saving the profile as it is typed would do to past years and to filed returns. */
export function ProfileEffects({ form: { control } }: { form: ProfileEditor }) {
  const { t } = useTranslation();
  const books = useBooks();
  const today = useToday();
  // The name moves no figure, so typing it does not work the filed returns out again.
  const answers = useWatch({ control, compute: (typed) => ({ ...typed, name: "-" }) });
  const profile = profileForm(today).safeParse(answers).data;
  const changes = profile ? changeProfile(books, profile) : [];
  return (
    <>
      {(profile ? effectsOnPastYears(books, profile) : []).map((effect) => (
        <Notice key={effect} text={t(`settings.profile.effects.${effect}`)} />
      ))}
      <FiledPeriodNotice changes={changes} />
    </>
  );
}
