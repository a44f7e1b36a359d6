import { zodResolver } from "@hookform/resolvers/zod";
import { newPassword } from "@tracker/core/records/credentials";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { CodeForm } from "@/components/auth/CodeForm";
import { PasswordField } from "@/components/auth/PasswordField";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { showToast } from "@/components/ui/toasts";
import { useAttempt } from "@/components/ui/use-attempt";
import { currentLanguage } from "@/lib/i18n";
import { goBack } from "@/lib/navigation/destinations";
import { requestCode, useSession } from "@/lib/store/session";

const resolver = zodResolver(z.object({ password: newPassword }));

export function PasswordScreen() {
  const { t } = useTranslation();
  const email = useSession(({ user }) => user?.email ?? "");
  const [chosen, setChosen] = useState<string | null>(null);
  const { attempt, busy, failure } = useAttempt();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { password: "" } });
  const sendCode = handleSubmit(({ password }) =>
    attempt(() => requestCode(email, currentLanguage()).then(() => setChosen(password))),
  );
  const finish = () => {
    showToast({ text: t("settings.passwordSet") });
    goBack();
  };
  return (
    <Screen title={t("settings.setPassword")}>
      {chosen ? (
        <CodeForm email={email} password={chosen} onVerified={finish} />
      ) : (
        <>
          <PasswordField
            control={control}
            name="password"
            label={t("settings.newPassword")}
            hint={t("settings.setPasswordDetail")}
            autoComplete="new-password"
            onSubmitEditing={sendCode}
          />
          {failure}
          <Button label={t("common.continue")} onPress={sendCode} busy={busy} />
        </>
      )}
    </Screen>
  );
}
