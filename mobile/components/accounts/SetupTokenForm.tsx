import { openURL } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";

interface Props {
  setupUrl: string | undefined;
  busy: boolean;
  disabled: boolean;
  onSubmit: (token: string) => void;
}

export function SetupTokenForm({ setupUrl, busy, disabled, onSubmit }: Props) {
  const { t } = useTranslation();
  const [token, setToken] = useState("");
  return (
    <>
      <AppText>{t("accounts.linking.tokenIntro")}</AppText>
      {setupUrl && (
        <Button
          kind="plain"
          icon="open-outline"
          label={t("accounts.linking.getToken")}
          onPress={() => openURL(setupUrl)}
        />
      )}
      <TextField
        label={t("accounts.linking.token")}
        value={token}
        onChangeText={setToken}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        label={t("accounts.linking.submit")}
        busy={busy}
        disabled={disabled || token.trim() === ""}
        onPress={() => onSubmit(token)}
      />
    </>
  );
}
