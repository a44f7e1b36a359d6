import { useTranslation } from "react-i18next";
import { SearchField } from "@/components/ui/SearchField";

export function CategorySearch(props: { value: string; onChangeText: (text: string) => void; autoFocus?: boolean }) {
  const { t } = useTranslation();
  return (
    <SearchField label={t("categories.search.label")} placeholder={t("categories.search.placeholder")} {...props} />
  );
}
