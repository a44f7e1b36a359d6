import { autoCreate, autoEdit, edit, remove } from "@tracker/core/books/change";
import { previewBooks } from "@tracker/core/books/preview";
import { lineFigures } from "@tracker/core/deductions/line";
import { missingRecords } from "@tracker/core/deductions/missing-records";
import { talliesIn } from "@tracker/core/deductions/tally";
import { shareOf } from "@tracker/core/deductions/use-share";
import { vehicleWorksheet } from "@tracker/core/deductions/vehicle-worksheet";
import { homeWorksheet } from "@tracker/core/deductions/year-end";
import { percentOf } from "@tracker/core/money/fraction";
import { buildReport } from "@tracker/core/reports/report";
import { aBusiness, aTransaction, aUseRecord, booksWith } from "./support/records";

const YEAR = { start: "2026-01-01", end: "2026-12-31" };
const spent = (categoryId, amountCents, fields = {}) => aTransaction({ categoryId, amountCents, ...fields });

describe("one line", () => {
  test("shows its workings", () => {
    const car = aUseRecord({ businessQty: 12000 });
    const fuel = spent("vehicle-fuel", 6780, { gstHstCents: 780, businessUsePct: 50 });
    expect(lineFigures(booksWith({ useRecords: [car] }), fuel, fuel.date)).toMatchObject({
      isRefund: false,
      use: { record: car, taxYear: 2026, isAmbiguous: false },
      amounts: { costCents: 6000, businessCostCents: 3000, deductibleCents: 1800, itcCents: 234 },
    });
  });

  test("takes the lowest share of overlapping records until it names one", () => {
    const useRecords = [
      aUseRecord({ id: "van", businessQty: 15000 }),
      aUseRecord({ id: "car" }),
      aUseRecord({ id: "old", taxYear: 2025 }),
    ];
    const use = (useRecordId) =>
      lineFigures(booksWith({ useRecords }), spent("vehicle", 100, { useRecordId }), "2026-05-01").use;
    expect(use(null)).toMatchObject({ record: { id: "car" }, isAmbiguous: true });
    expect(use("old")).toMatchObject({ record: { id: "car" }, isAmbiguous: true });
    expect(use("van")).toMatchObject({ record: { id: "van" }, isAmbiguous: false });
  });

  test("in the user's own category counts as the built-in one above it", () => {
    const categories = [{ id: "coffee", label: "Coffee", kind: "expense", formLine: "8523", parentId: "meals" }];
    expect(lineFigures(booksWith({ categories }), spent("coffee", 801), "2026-05-01").amounts.deductibleCents).toBe(
      401,
    );
  });
});

describe("a logbook", () => {
  const car = aUseRecord({ totalQty: 1000, businessQty: 0, usesLogbook: true });
  const trips = (count, km) =>
    Array.from({ length: count }, (_, id) => ({ id: `trip-${id}`, useRecordId: car.id, km }));

  test("adds its trips exactly", () => {
    const { numerator, denominator } = shareOf(car, [
      ...trips(5000, 0.1),
      ...trips(4, 25),
      { useRecordId: "other", km: 9 },
    ]);
    expect(numerator * 5n).toBe(denominator * 3n);
  });

  test("that still awaits the year's total warns of the costs not yet claimed", () => {
    const useRecords = [aUseRecord({ totalQty: 1, businessQty: 0, awaiting: "total" })];
    const books = booksWith({ useRecords, transactions: [spent("vehicle-fuel", 5000)] });
    expect(buildReport(books, YEAR).warnings).toMatchObject([{ missing: { kind: "vehicle", unclaimedCents: 5000 } }]);
  });

  test("moves its own year's figures with each trip, and leaves other years' cached", () => {
    const lastYear = { start: "2025-01-01", end: "2025-12-31" };
    const transactions = [spent("vehicle", 10000), spent("vehicle", 10000, { date: "2025-06-01" })];
    const books = booksWith({ transactions, useRecords: [car, aUseRecord({ taxYear: 2025 })], trips: trips(1, 100) });
    const [cached] = talliesIn(books, lastYear);
    expect(buildReport(books, YEAR).totals.deductibleCents).toBe(1000);
    const longer = { ...books, trips: trips(2, 100) };
    expect(buildReport(longer, YEAR).totals.deductibleCents).toBe(2000);
    expect(talliesIn(longer, lastYear)[0]).toBe(cached);
  });

  test("is capped at the total, with a warning", () => {
    const books = booksWith({ useRecords: [car], trips: trips(11, 100) });
    expect(percentOf(shareOf(car, books.trips))).toBe(100);
    expect(buildReport(books, YEAR).warnings).toEqual([{ type: "trips-exceed-total", record: car }]);
  });
});

describe("the worksheets", () => {
  test("Chart A limits interest by the days in use, and counts parking in full with or without a record", () => {
    const transactions = [
      spent("vehicle-interest", 100000, { date: "2026-12-15" }),
      spent("vehicle-parking", 1500, { date: "2026-12-15" }),
      spent("vehicle-parking", 700),
      spent("vehicle-fuel", 5000),
    ];
    const books = booksWith({ transactions, useRecords: [aUseRecord({ startDate: "2026-12-02" })] });
    expect(vehicleWorksheet(books, 2026)).toMatchObject({
      vehicles: [
        {
          costCents: 100000,
          businessShareCents: 25000,
          limits: [{ days: 30, limitCents: 35000, overLimitCents: 16250, isProvisional: false }],
          claimCents: 10250,
        },
      ],
      missing: { unclaimedCents: 5000 },
      claimCents: 10950,
    });
  });

  test("limits for a year with no published figures are provisional", () => {
    const books = booksWith({
      transactions: [spent("vehicle-lease", 100, { date: "2027-01-02" })],
      useRecords: [aUseRecord({ taxYear: 2027 })],
    });
    expect(vehicleWorksheet(books, 2027).vehicles[0].limits).toMatchObject([
      { per30DaysCents: 110000, isProvisional: true },
    ]);
  });

  const home = (taxYear, fields = {}) =>
    aUseRecord({ kind: "home", taxYear, totalQty: 100, businessQty: 10, ...fields });
  const transactions = [
    spent("home-rent", 1000000, { date: "2024-06-01" }),
    spent("fees", 30000, { direction: "income" }),
  ];

  test("Part 7 carries an amount across a year with no record", () => {
    const books = booksWith({ transactions, useRecords: [home(2024), home(2026)] });
    expect(homeWorksheet(books, 2026)).toMatchObject({
      carriedInCents: 100000,
      claimCents: 30000,
      carriedOutCents: 70000,
    });
  });

  const sale = (date) => spent("fees", 10000, { direction: "income", date });

  test.each([
    ["an earlier year's cost", edit("transaction", { ...transactions[0], amountCents: 2000000 }), 170000],
    ["an earlier year's share", edit("useRecord", home(2024, { id: "first", businessQty: 5 })), 20000],
    ["an earlier year's sale", edit("transaction", sale("2024-03-01")), 60000],
    ["a sale on the year's last day", edit("transaction", sale("2026-12-31")), 60000],
    ["a deleted cost", remove("transaction", transactions[0].id), 0],
  ])("what a year carries out follows %s, and returns when that is undone", (_name, change, carriedOutCents) => {
    const books = booksWith({ transactions, useRecords: [home(2024, { id: "first" }), home(2026)] });
    const carriedOut = [books, previewBooks(books, [change]), books].map(
      (each) => homeWorksheet(each, 2026).carriedOutCents,
    );
    expect(carriedOut).toEqual([70000, carriedOutCents, 70000]);
  });

  test("a typed zero replaces what was carried", () => {
    const books = booksWith({ transactions, useRecords: [home(2024), home(2026, { carriedInCents: 0 })] });
    expect(homeWorksheet(books, 2026)).toMatchObject({ carriedInCents: 0, isCarriedInTyped: true, claimCents: 0 });
  });

  test("a corporation claims its share whole, into a loss", () => {
    const books = booksWith({
      business: aBusiness({ structure: "incorporated" }),
      transactions,
      useRecords: [home(2024)],
    });
    expect(homeWorksheet(books, 2024)).toMatchObject({ claimCents: 100000, carriedOutCents: 0 });
  });

  test("years with expenses and no record are listed with their dollars", () => {
    expect(
      missingRecords(booksWith({ transactions: [...transactions, spent("vehicle", 11300, { gstHstCents: 1300 })] })),
    ).toEqual([
      { kind: "vehicle", taxYear: 2026, lineCount: 1, unclaimedCents: 10000 },
      { kind: "home", taxYear: 2024, lineCount: 1, unclaimedCents: 1000000 },
    ]);
  });
});

describe("a preview of the books", () => {
  const [june, november] = [aTransaction({ date: "2026-06-01" }), aTransaction()];
  const books = booksWith({ transactions: [june, november] });

  test("shares what it does not touch, and leaves no empty month", () => {
    const preview = previewBooks(books, [edit("transaction", { ...november, date: "2026-01-05" })]);
    expect([...preview.transactionsByMonth.keys()]).toEqual(["2026-06", "2026-01"]);
    expect(preview.transactionsByMonth.get("2026-06")).toBe(books.transactionsByMonth.get("2026-06"));
    expect(preview.business).toBe(books.business);
    expect(preview.useRecords).toBe(books.useRecords);
  });

  test("lets an automatic write neither replace a record nor edit an absent one", () => {
    const changes = [autoCreate("transaction", { ...june, amountCents: 1 }), autoEdit("transaction", aTransaction())];
    expect(previewBooks(books, changes).transactionsByMonth).toEqual(books.transactionsByMonth);
  });
});
