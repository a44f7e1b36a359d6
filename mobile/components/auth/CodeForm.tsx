import { zodResolver } from "@hookform/resolvers/zod";
import { signInCode } from "@tracker/core/records/credentials";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FormText } from "@/components/ui/form-fields";
import { showToast } from "@/components/ui/toasts";
import { useAttempt } from "@/components/ui/use-attempt";
import { currentLanguage } from "@/lib/i18n";
import { requestCode, verifyCode } from "@/lib/store/session";

const resolver = zodResolver(z.object({ code: signInCode }));

interface Props {
  email: string;
  /** Set once the code has proved the address. */
  password?: string;
  onVerified?: () => void;
}

export function CodeForm({ email, password, onVerified }: Props) {
  const { t } = useTranslation();
  const { attempt, busy, failure } = useAttempt();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { code: "" } });
  const verify = handleSubmit(({ code }) => attempt(() => verifyCode(email, code, password).then(onVerified)));
  const resend = () =>
    attempt(async () => {
      await requestCode(email, currentLanguage());
      showToast({ text: t("auth.codeSentAgain") });
    });
  return (
    <>
      <AppText>{t("auth.codeSent", { email })}</AppText>
      <FormText
        control={control}
        name="code"
        label={t("auth.code")}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={verify}
      />
      {failure}
      <Button label={t("common.continue")} onPress={verify} busy={busy} />
      <Button label={t("auth.sendAgain")} kind="link" onPress={resend} disabled={busy} />
    </>
  );
}
