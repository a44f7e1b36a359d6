import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

export function SearchField(props: TextFieldProps & { value: string; onChangeText: (text: string) => void }) {
  const { t } = useTranslation();
  const clear = <IconButton label={t("common.clearSearch")} icon="close" onPress={() => props.onChangeText("")} />;
  return (
    <TextField
      hideLabel
      icon="search-outline"
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={120}
      trailing={props.value ? clear : null}
      {...props}
    />
  );
}
