import type { Deadline } from "@tracker/core/sales-tax/deadlines";
import type { TFunction } from "i18next";

/** How near a deadline is, as the end of a sentence: "is due in 25 days". */
export function dueWords(t: TFunction, { daysLeft, isLate }: Deadline): string {
  if (isLate) return t("taxes.due.late", { count: -daysLeft });
  if (daysLeft < 0) return t("taxes.due.monday");
  return daysLeft === 0 ? t("taxes.due.today") : t("taxes.due.inDays", { count: daysLeft });
}
