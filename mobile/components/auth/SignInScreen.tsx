import { zodResolver } from "@hookform/resolvers/zod";
import { emailAddress, newPassword } from "@tracker/core/records/credentials";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/ui/Button";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { FormText } from "@/components/ui/form-fields";
import { HeaderAction } from "@/components/ui/HeaderAction";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useAttempt } from "@/components/ui/use-attempt";
import { demoCredentials } from "@/lib/device/demo-credentials";
import { currentLanguage } from "@/lib/i18n";
import { usePreferences } from "@/lib/preferences/preferences";
import { logIn, requestCode, useSession } from "@/lib/store/session";
import { CodeForm } from "./CodeForm";
import { PasswordField } from "./PasswordField";
import { Welcome } from "./Welcome";

const RESOLVERS = {
  signIn: zodResolver(z.object({ email: emailAddress, password: z.string() })),
  signUp: zodResolver(
    z.object({
      email: emailAddress,
      password: z.string().pipe(z.union([newPassword, z.literal("")], "is_under_10_characters")),
    }),
  ),
};

export function SignInScreen() {
  const { t } = useTranslation();
  const hasExpired = useSession((session) => session.signedOutBecause === "expired");
  const [purpose, setPurpose] = useState<keyof typeof RESOLVERS>("signIn");
  const [awaited, setAwaited] = useState<{ email: string; password?: string } | null>(null);
  const { attempt, busy, failure } = useAttempt();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: RESOLVERS[purpose],
    defaultValues: { email: "", password: "" },
  });
  const isNew = purpose === "signUp";

  useEffect(() => {
    const demo = demoCredentials();
    if (demo) void logIn(demo.email, demo.password);
  }, []);

  const sendCode = handleSubmit(({ email, password }) =>
    attempt(async () => {
      await requestCode(email, currentLanguage());
      setAwaited({ email, password: (isNew && password) || undefined });
    }),
  );
  const enterWithPassword = handleSubmit(({ email, password }) =>
    password ? attempt(() => logIn(email, password)) : setError("password", { message: "password_or_code_needed" }),
  );
  const submit = isNew ? sendCode : enterWithPassword;

  if (awaited) {
    return (
      <Screen kind="alone" title={t("auth.checkMail")} onBack={() => setAwaited(null)}>
        <CodeForm {...awaited} />
      </Screen>
    );
  }
  const switchLanguage = () => usePreferences.setState({ language: currentLanguage() === "fr" ? "en" : "fr" });
  return (
    <Screen
      kind="alone"
      title={t("common.appName")}
      actions={<HeaderAction label={t("auth.otherLanguage")} onPress={switchLanguage} />}
    >
      <Welcome />
      {hasExpired && <Notice text={t("auth.expired")} />}
      <ChoiceRow
        label={t("auth.purpose")}
        hideLabel
        value={purpose}
        onChange={setPurpose}
        choices={(["signIn", "signUp"] as const).map((value) => ({ value, label: t(`auth.${value}`) }))}
      />
      <FormText
        control={control}
        name="email"
        label={t("auth.email")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label={t("auth.password")}
        hint={isNew ? t("auth.passwordOptional") : undefined}
        autoComplete={isNew ? "new-password" : "current-password"}
        onSubmitEditing={submit}
      />
      {failure}
      <Button label={t(isNew ? "auth.createAccount" : "auth.signIn")} onPress={submit} busy={busy} />
      {!isNew && (
        <Button label={t("auth.mailCode")} kind="plain" icon="mail-outline" onPress={sendCode} disabled={busy} />
      )}
    </Screen>
  );
}
