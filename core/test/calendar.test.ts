import fc from "fast-check";
import { daysFrom, holdsDay, plusDays, plusMonths } from "@tracker/core/calendar/day";
import { quarterRange, taxYearOf, taxYearRange } from "@tracker/core/calendar/fiscal-year";
import { calendarDay } from "@tracker/core/records/fields";

test("days cross months, leap days and clock changes", () => {
  expect(plusDays("2028-02-28", 1)).toBe("2028-02-29");
  expect(plusMonths("2027-01-31", 1)).toBe("2027-02-28");
  expect(daysFrom("2027-01-06", "2027-04-30")).toBe(114);
});

test("a tax year is named for the year in which it ends", () => {
  expect(taxYearRange(2026, "07-01")).toEqual({ start: "2025-07-01", end: "2026-06-30" });
  expect(["2026-06-30", "2026-07-01"].map((day) => taxYearOf(day, "07-01"))).toEqual([2026, 2027]);
  expect(quarterRange(2027, "08-31", 3)).toEqual({ start: "2027-02-28", end: "2027-05-30" });
});

test("any day lies in exactly one quarter of its tax year", () => {
  fc.assert(
    fc.property(fc.nat(364), fc.nat(4000), (startOffset, dayOffset) => {
      const fiscalStart = plusDays("2001-01-01", startOffset).slice(5);
      const day = plusDays("2020-01-01", dayOffset);
      const quarters = [1, 2, 3, 4].map((quarter) => quarterRange(taxYearOf(day, fiscalStart), fiscalStart, quarter));
      expect(quarters.filter((range) => holdsDay(range, day))).toHaveLength(1);
    }),
    { seed: 3, numRuns: 2000 },
  );
});

test("a date is accepted only when the calendar has it", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1990, max: 2100 }), fc.nat(13), fc.nat(32), (year, month, date) => {
      const text = `${year}-${String(month).padStart(2, "0")}-${String(date).padStart(2, "0")}`;
      const exists = new Date(Date.UTC(year, month - 1, date)).toISOString().startsWith(text);
      expect(calendarDay.safeParse(text).success).toBe(exists);
    }),
    { seed: 4, numRuns: 5000 },
  );
});
