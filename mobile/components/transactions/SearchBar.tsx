import { type ReactNode, startTransition, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SearchField } from "@/components/ui/SearchField";
import { SPACE } from "@/lib/theme/tokens";

/** It holds what is typed, so that a letter never waits for the list. Its children stand beside the field. */
export function SearchBar({ onSearch, children }: { onSearch: (text: string) => void; children: ReactNode }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const type = (typed: string) => {
    setText(typed);
    startTransition(() => onSearch(typed));
  };
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          label={t("transactions.search")}
          placeholder={t("transactions.searchHint")}
          value={text}
          onChangeText={type}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingLeft: SPACE.lg, paddingRight: 6, paddingTop: SPACE.md },
  field: { flex: 1, marginRight: SPACE.xs },
});
