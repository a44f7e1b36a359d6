import { type Day, type Month, monthOf, noonOf, plusDays } from "../calendar/day";

/** A month's weeks from Sunday to Saturday, with null for the days of its neighbours. */
export function weeksOf(month: Month): (Day | null)[][] {
  const first = `${month}-01`;
  const weeks: (Day | null)[][] = [];
  for (let sunday = plusDays(first, -noonOf(first).getDay()); monthOf(sunday) <= month; sunday = plusDays(sunday, 7)) {
    const days = Array.from({ length: 7 }, (_, offset) => plusDays(sunday, offset));
    weeks.push(days.map((day) => (monthOf(day) === month ? day : null)));
  }
  return weeks;
}
