import type { Books, MonthOfTransactions } from "@tracker/core/books/books";
import { useEffect, useMemo, useState } from "react";

type Months = Books["transactionsByMonth"];
type Work<Result> = (month: MonthOfTransactions) => Result;

/** Work stops for the screen after this long, which leaves most of a tap's 100 ms for drawing. */
const SLICE_MS = 24;
/** Drawing each slice would take longer than the work, so unfinished results show only this often. */
const SHOW_EVERY_MS = 200;

function oneSliceMore<Result>(months: Months, work: Work<Result>, done: readonly Result[]): readonly Result[] {
  const results = [...done];
  const stopAt = performance.now() + SLICE_MS;
  for (const month of [...months.values()].slice(done.length)) {
    results.push(work(month));
    if (performance.now() > stopAt) break;
  }
  return results;
}

/** Goes on with the months after `done`, between frames. Returns the way to stop. */
function workOn<Result>(
  months: Months,
  work: Work<Result>,
  done: readonly Result[],
  onResults?: (results: readonly Result[]) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let shownAt = performance.now();
  const next = (results: readonly Result[]) => {
    if (results.length >= months.size) return;
    timer = setTimeout(() => {
      const more = oneSliceMore(months, work, results);
      if (more.length === months.size || performance.now() - shownAt > SHOW_EVERY_MS) {
        shownAt = performance.now();
        onResults?.(more);
      }
      next(more);
    });
  };
  next(done);
  return () => clearTimeout(timer);
}

/** A result for each month: the newest at once, and the rest as they are worked out. `work` should remember its results. */
export function useMonthByMonth<Result>(months: Months, work: Work<Result>) {
  const first = useMemo(() => oneSliceMore(months, work, []), [months, work]);
  const [later, setLater] = useState({ first, results: first });
  useEffect(() => workOn(months, work, first, (results) => setLater({ first, results })), [months, work, first]);
  const results = later.first === first ? later.results : first;
  return { results, isDone: results.length === months.size };
}

/** Fills a cache between frames, ahead of the tap that needs it. */
export function useWarmUp(months: Months | null, work: Work<unknown>): void {
  useEffect(() => (months ? workOn(months, work, []) : undefined), [months, work]);
}
