import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInput } from "react-native";
import { SearchField } from "@/components/ui/SearchField";

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  /** In a browser only: a tablet's keyboard would cover the list. */
  takesFocus?: boolean;
}

export function CategorySearch({ takesFocus, ...field }: Props) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  useEffect(() => {
    // `autoFocus` would scroll a sheet that is still opening out of place.
    if (takesFocus && Platform.OS === "web") (input.current as unknown as HTMLElement).focus({ preventScroll: true });
  }, [takesFocus]);
  return (
    <SearchField
      ref={input}
      label={t("categories.search.label")}
      placeholder={t("categories.search.placeholder")}
      {...field}
    />
  );
}
