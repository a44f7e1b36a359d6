import { type Day, daysFrom, localDay } from "../calendar/day";
import { DAYS_KEPT_AFTER_DELETION, type Version } from "../sync/version";

/** Zero on the day that a deleted transaction is erased. */
export function daysLeftToRestore({ deletedAt }: Pick<Version, "deletedAt">, today: Day): number {
  const daysGone = deletedAt ? daysFrom(localDay(new Date(deletedAt)), today) : 0;
  return Math.min(Math.max(DAYS_KEPT_AFTER_DELETION - daysGone, 0), DAYS_KEPT_AFTER_DELETION);
}
