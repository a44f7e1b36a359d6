import { previewBooks } from "@tracker/core/books/preview";
import { logbookOf } from "@tracker/core/business-use/logbook";
import { changeProfile, effectsOnPastYears } from "@tracker/core/business/profile-change";
import { buildReport } from "@tracker/core/reports/report";
import { useRecordSchema } from "@tracker/core/records/use-record";
import { aBusiness, aTransaction, aUseRecord, booksWith } from "./support/records";
import { aTrip } from "./support/trips";

const car = (fields = {}) => aUseRecord({ id: "car", totalQty: 1000, businessQty: 0, usesLogbook: true, ...fields });
const trips = [aTrip({ date: "2026-03-10", km: 100 }), aTrip({ date: "2026-11-10", km: 300 })];

function afterJulyStart(records) {
  const books = booksWith(records);
  const after = previewBooks(books, changeProfile(books, aBusiness({ fiscalYearStart: "07-01" })));
  for (const record of after.useRecords) expect(useRecordSchema.safeParse(record).error).toBeUndefined();
  return after;
}

const loggedKm = ({ useRecords, trips }) => useRecords.map(({ id, taxYear }) => [taxYear, logbookOf(trips, id).km]);

describe("a new fiscal year", () => {
  test("a trip stops counting in the year that no longer holds it, and starts a record in the one that does", () => {
    const fuel = aTransaction({ date: "2026-03-10", categoryId: "vehicle-fuel", amountCents: 10000 });
    const after = afterJulyStart({ useRecords: [car({ name: "Civic" })], trips, transactions: [fuel] });
    expect(buildReport(after, { start: "2025-07-01", end: "2026-06-30" }).totals.deductibleCents).toBe(1000);
    expect(loggedKm(after)).toEqual([
      [2026, 100],
      [2027, 300],
    ]);
    expect(after.useRecords[1]).toMatchObject({ name: "Civic", awaiting: "total", acquiredYear: 2026 });
  });

  test("trips join that year's record of the same vehicle, and no other", () => {
    const useRecords = [
      car({ name: "Civic" }),
      car({ id: "van", name: "Van", taxYear: 2027 }),
      car({ id: "next", name: "Civic", taxYear: 2027 }),
    ];
    expect(loggedKm(afterJulyStart({ useRecords, trips }))).toEqual([
      [2026, 100],
      [2027, 0],
      [2027, 300],
    ]);
  });

  test("after a change of car, each keeps its own trips and the dates that are still in its year", () => {
    const after = afterJulyStart({
      useRecords: [car({ endDate: "2026-08-31" }), car({ id: "second", startDate: "2026-09-01" })],
      trips: [trips[0], aTrip({ date: "2026-08-01", km: 20 }), { ...trips[1], useRecordId: "second" }],
    });
    expect(loggedKm(after)).toEqual([
      [2026, 100],
      [2027, 300],
      [2027, 20],
    ]);
    expect(after.useRecords.map(({ startDate, endDate }) => [startDate ?? null, endDate ?? null])).toEqual([
      [null, null],
      ["2026-09-01", null],
      [null, "2026-08-31"],
    ]);
  });

  test("any other change of profile writes the business alone", () => {
    const books = booksWith({ useRecords: [car()], trips });
    expect(changeProfile(books, aBusiness({ province: "AB" })).map(({ type }) => type)).toEqual(["business"]);
  });
});

test.each([
  [{ structure: "registered", province: "BC", filingFrequency: "annual" }, []],
  [{ structure: "incorporated" }, ["form"]],
  [{ province: "QC" }, ["qst"]],
  [{ fiscalYearStart: "07-01" }, ["useRecords"]],
])("a change to %j reaches past years through %j", (change, effects) => {
  const books = booksWith({ transactions: [aTransaction()], useRecords: [car()] });
  expect(effectsOnPastYears(books, aBusiness(change))).toEqual(effects);
  expect(effectsOnPastYears(booksWith(), aBusiness(change))).toEqual([]);
});
