import { type ComponentProps, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormText } from "@/components/ui/form-fields";
import { IconButton } from "@/components/ui/IconButton";

export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormText<Values, Output>>,
) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      label={t(shown ? "auth.hidePassword" : "auth.showPassword")}
      icon={shown ? "eye-off-outline" : "eye-outline"}
      onPress={() => setShown(!shown)}
    />
  );
  return <FormText secureTextEntry={!shown} autoCapitalize="none" autoCorrect={false} trailing={toggle} {...props} />;
}
