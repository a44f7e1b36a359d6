import type { Books } from "../books/books";
import type { Change } from "../books/change";
import { previewBooks } from "../books/preview";
import type { Day } from "../calendar/day";
import { currentReturn, filedPeriods, type FilingPeriod } from "./periods";
import { returnDifference, type ReturnFigures } from "./return-figures";

export interface FiledPeriodEffect {
  readonly period: FilingPeriod;
  /** The return after the changes, less the one that was filed. A `netCents` above zero means that more is owed. */
  readonly difference: ReturnFigures;
}

/** The filed returns that some changes would move, oldest first, and by how much each would then be off. */
export function filedPeriodEffects(books: Books, changes: readonly Change[], today: Day): FiledPeriodEffect[] {
  const filed = changes.length ? filedPeriods(books, today) : [];
  if (!filed.length) return [];
  const preview = previewBooks(books, changes);
  return filed.flatMap((period) => {
    const after = currentReturn(preview, period);
    const difference = returnDifference(after, period.current) && returnDifference(after, period.figures);
    return difference ? [{ period, difference }] : [];
  });
}
