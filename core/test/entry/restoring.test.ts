import { daysLeftToRestore } from "@tracker/core/entry/restoring";

test("the days left to restore count down from 30 and stop at the last day", () => {
  const deletedAt = new Date(2026, 11, 7, 23, 30).toISOString();
  const days = ["2026-12-06", "2026-12-07", "2026-12-08", "2027-01-06", "2027-01-09"];
  expect(days.map((today) => daysLeftToRestore({ deletedAt }, today))).toEqual([30, 30, 29, 0, 0]);
});
