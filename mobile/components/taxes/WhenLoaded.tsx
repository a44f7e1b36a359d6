import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Waiting } from "@/components/ui/NothingHere";
import { useBooksStatus } from "@/lib/store/books";

/** A total of half-loaded books would be a wrong figure, so none is shown until every month is in. */
export function WhenLoaded({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return useBooksStatus(({ complete }) => complete) ? children : <Waiting text={t("common.loading")} />;
}
