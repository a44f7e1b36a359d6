import fc from "fast-check";
import { previewBooks } from "@tracker/core/books/preview";
import {
  answersForAnother,
  answersFromYearBefore,
  asksCarriedIn,
  BLANK_RECORD,
  recordAnswers,
} from "@tracker/core/business-use/record-answers";
import { recordForm } from "@tracker/core/business-use/record-form";
import {
  confirmTotal,
  isTotalOutOfDate,
  recordsInYear,
  removeRecord,
  startingIds,
  yearsOnOffer,
} from "@tracker/core/business-use/records";
import { vehicleWorksheet } from "@tracker/core/deductions/vehicle-worksheet";
import { checkRecord } from "@tracker/core/records/record-types";
import { aBusiness, aTransaction, aUseRecord, booksWith, TODAY } from "./support/records";
import { aTrip, problemsOf } from "./support/trips";

const CAR = { id: "car", kind: "vehicle", taxYear: 2026 };
const HOME = { id: "home", kind: "home", taxYear: 2026 };
const KM = { totalQty: "20000", businessQty: "5000" };

const submit = (place, typed, books = booksWith(), mark = ".") =>
  recordForm(books, place, TODAY, mark).safeParse({ ...BLANK_RECORD, ...typed });

describe("typed text to a record", () => {
  test("two numbers give the deduction", () => {
    const books = booksWith({ transactions: [aTransaction({ categoryId: "vehicle", amountCents: 10000 })] });
    const { changes } = submit(CAR, { totalQty: "20,000", businessQty: "5 000 km" }, books).data;
    expect(vehicleWorksheet(previewBooks(books, changes), 2026).claimCents).toBe(2500);
  });

  test("a French home in square feet, with a shared room and an amount carried in", () => {
    const typed = { totalQty: "1 000,5 pi²", businessQty: "120", areaUnit: "ft2", carriedInCents: "1 234,50 $" };
    const { record } = submit(HOME, { ...typed, isShared: true, hoursPerWeek: "37,5" }, booksWith(), ",").data;
    expect(record).toMatchObject({ totalQty: 1000.5, areaUnit: "ft2", hoursPerWeek: 37.5, carriedInCents: 123450 });
  });

  test("odometer readings subtract exactly", () => {
    const typed = { usesOdometer: true, openingOdometer: "10000.1", closingOdometer: "10000.4", businessQty: "0.3" };
    expect(submit(CAR, typed).data.record).toMatchObject({ totalQty: 0.3, businessQty: 0.3 });
  });

  test.each([
    [CAR, {}, { totalQty: "is_required", businessQty: "is_required" }],
    [CAR, { ...KM, totalQty: "0" }, { totalQty: "must_be_above_zero" }],
    [CAR, { ...KM, totalQty: "-5" }, { totalQty: "must_not_be_negative" }],
    [CAR, { ...KM, totalQty: "lots" }, { totalQty: "is_not_a_number" }],
    [CAR, { ...KM, totalQty: "10000001" }, { totalQty: "is_above_ten_million" }],
    [CAR, { ...KM, businessQty: "0.0001" }, { businessQty: "has_more_than_three_decimals" }],
    [CAR, { ...KM, businessQty: "20001" }, { businessQty: "is_more_than_the_total" }],
    [CAR, { ...KM, startDate: "2026-06-02", endDate: "2026-06-01" }, { endDate: "is_before_the_start" }],
    [CAR, { ...KM, startDate: "2025-12-31" }, { startDate: "is_outside_the_tax_year" }],
    [CAR, { ...KM, endDate: "2027-01-01" }, { endDate: "is_outside_the_tax_year" }],
    [CAR, { ...KM, acquiredYear: "26" }, { acquiredYear: "is_not_a_year" }],
    [CAR, { ...KM, acquiredYear: "2027" }, { acquiredYear: "is_after_the_tax_year" }],
    [CAR, { ...KM, listPriceCents: "0" }, { listPriceCents: "must_be_above_zero" }],
    [CAR, { ...KM, name: "x".repeat(121) }, { name: "is_over_120_characters" }],
    [CAR, { ...KM, usesOdometer: true, openingOdometer: "9" }, { closingOdometer: "is_required" }],
    [CAR, { ...KM, usesOdometer: true, closingOdometer: "9" }, { openingOdometer: "is_required" }],
    [
      CAR,
      { ...KM, usesOdometer: true, openingOdometer: "9", closingOdometer: "8" },
      { closingOdometer: "odometer_runs_backwards" },
    ],
    [
      CAR,
      { ...KM, usesOdometer: true, openingOdometer: "9", closingOdometer: "9" },
      { closingOdometer: "odometer_has_not_moved" },
    ],
    [HOME, { ...KM, isShared: true }, { hoursPerWeek: "is_required" }],
    [HOME, { ...KM, isShared: true, hoursPerWeek: "169" }, { hoursPerWeek: "is_over_168_hours" }],
    [HOME, { ...KM, carriedInCents: "1.234" }, { carriedInCents: "has_more_than_two_decimals" }],
  ])("refuses %j with %j", (place, typed, problems) => {
    expect(problemsOf(submit(place, typed))).toEqual(problems);
  });

  test("dates follow a July fiscal year", () => {
    const books = booksWith({ business: aBusiness({ fiscalYearStart: "07-01" }) });
    expect(submit(CAR, { ...KM, startDate: "2025-07-01", endDate: "2026-06-30" }, books).success).toBe(true);
    expect(problemsOf(submit(CAR, { ...KM, endDate: "2026-07-01" }, books))).toEqual({
      endDate: "is_outside_the_tax_year",
    });
  });

  test("a hidden field is not read, and an unknown one is kept", () => {
    const books = booksWith({ useRecords: [aUseRecord({ ...HOME, hoursPerWeek: 40, fromTheFuture: 1 })] });
    const { record } = submit(HOME, { ...KM, hoursPerWeek: "nonsense" }, books).data;
    expect(record).toMatchObject({ hoursPerWeek: null, fromTheFuture: 1 });
  });

  test("whatever the form saves is a valid record that reads back and saves again unchanged", () => {
    const measure = fc.integer({ min: 0, max: 99_999_999 }).map((metres) => (metres / 1000).toFixed(3));
    const maybe = (values) => fc.oneof(fc.constant(""), values, values);
    const typed = fc.record({
      ...Object.fromEntries(
        ["totalQty", "businessQty", "openingOdometer", "closingOdometer"].map((f) => [f, maybe(measure)]),
      ),
      ...Object.fromEntries(["usesOdometer", "usesLogbook", "isShared", "qualifies"].map((f) => [f, fc.boolean()])),
      hoursPerWeek: fc.constantFrom("40", "7.5"),
      carriedInCents: fc.constantFrom("", "0", "12.05"),
    });
    fc.assert(
      fc.property(fc.constantFrom(CAR, HOME), typed, fc.constantFrom(".", ","), (place, answers, mark) => {
        const first = submit(place, answers);
        fc.pre(first.success);
        const { record } = first.data;
        expect(checkRecord("useRecord", { ...record, updatedAt: `${TODAY}T00:00:00Z` }, TODAY).ok).toBe(true);
        const again = submit(place, recordAnswers(record, mark), booksWith({ useRecords: [record] }), mark);
        expect(again.data.record).toEqual(record);
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});

describe("a logbook and its total", () => {
  const trips = [aTrip({ km: 300, date: "2026-03-10" })];
  const transactions = [aTransaction({ categoryId: "vehicle-fuel", amountCents: 10000 })];
  const claimAfter = (typed) => {
    const books = booksWith({ trips, transactions });
    return vehicleWorksheet(previewBooks(books, submit(CAR, typed, books).data.changes), 2026).claimCents;
  };

  test("nothing is claimed until the total is known", () => {
    expect(claimAfter({ usesLogbook: true })).toBe(0);
    expect(claimAfter({ usesOdometer: true, openingOdometer: "41000" })).toBe(0);
    expect(claimAfter({ usesLogbook: true, totalQty: "1200" })).toBe(2500);
  });

  test("the total and the dates must hold the trips", () => {
    const books = booksWith({ trips });
    const refused = (typed) => problemsOf(submit(CAR, { ...KM, usesLogbook: true, ...typed }, books));
    expect(refused({ totalQty: "299.9" })).toEqual({ totalQty: "is_less_than_the_logbook" });
    expect(refused({ startDate: "2026-03-11" })).toEqual({ startDate: "leaves_out_logged_trips" });
    expect(refused({ endDate: "2026-03-09" })).toEqual({ endDate: "leaves_out_logged_trips" });
  });

  test("a total is out of date after later trips, or once the year has ended without a new one", () => {
    const outOfDate = (fields, today) =>
      isTotalOutOfDate(booksWith({ trips }), aUseRecord({ ...CAR, ...fields }), today);
    expect(outOfDate({ totalAsOf: "2026-03-10", usesLogbook: true }, "2026-08-01")).toBe(false);
    expect(outOfDate({ totalAsOf: "2026-03-09", usesLogbook: true }, "2026-08-01")).toBe(true);
    expect(outOfDate({ totalAsOf: "2026-03-09" }, "2026-08-01")).toBe(false);
    expect(outOfDate({ totalAsOf: "2026-03-09" }, TODAY)).toBe(true);
    expect(outOfDate({ totalAsOf: "2026-12-31" }, TODAY)).toBe(false);
    expect(outOfDate(confirmTotal(aUseRecord(CAR), TODAY)[0].record, TODAY)).toBe(false);
  });

  test("only a new total moves the day on which it was entered", () => {
    const books = booksWith({ useRecords: [aUseRecord({ ...CAR, totalAsOf: "2026-03-09" })] });
    expect(submit(CAR, { ...KM, name: "Civic" }, books).data.record.totalAsOf).toBe("2026-03-09");
    expect(submit(CAR, { ...KM, totalQty: "21000" }, books).data.record.totalAsOf).toBe(TODAY);
  });

  test("deleting a vehicle deletes its trips and no others", () => {
    const other = aTrip({ useRecordId: "van" });
    const books = booksWith({ useRecords: [aUseRecord(CAR)], trips: [...trips, other] });
    expect(previewBooks(books, removeRecord(books, "car"))).toMatchObject({ useRecords: [], trips: [other] });
  });
});

describe("a change of car", () => {
  const old = aUseRecord({ ...CAR, usesLogbook: true });
  const trips = [aTrip({ date: "2026-06-14" }), aTrip({ date: "2026-06-15", km: 40 })];
  const books = booksWith({ useRecords: [old], trips });
  const change = (typed, from = books) =>
    submit({ ...CAR, id: "new" }, { ...answersForAnother(old, true, "."), totalQty: "9000", ...typed }, from);

  test("ends the earlier record the day before, and takes over its later trips", () => {
    const after = previewBooks(books, change({ startDate: "2026-06-15" }).data.changes);
    expect(recordsInYear(after, "vehicle", 2026)).toMatchObject([
      { id: "car", endDate: "2026-06-14" },
      { id: "new", startDate: "2026-06-15", usesLogbook: true },
    ]);
    expect(after.trips.map(({ useRecordId }) => useRecordId)).toEqual(["car", "new"]);
  });

  test("needs a day after the earlier record's first, and a total that holds the moved trips", () => {
    expect(problemsOf(change({}))).toEqual({ startDate: "is_not_a_date" });
    expect(problemsOf(change({ startDate: "2026-01-01" }))).toEqual({ startDate: "is_not_after_the_earlier_start" });
    expect(problemsOf(change({ startDate: "2026-06-15", totalQty: "39" }))).toEqual({
      totalQty: "is_less_than_the_logbook",
    });
  });

  test("does not end before the trips that it takes over", () => {
    expect(problemsOf(change({ startDate: "2026-06-01", endDate: "2026-06-14" }))).toEqual({
      endDate: "leaves_out_logged_trips",
    });
  });

  test("never lengthens a record that has already ended", () => {
    const ended = booksWith({ useRecords: [{ ...old, endDate: "2026-04-30" }] });
    expect(change({ startDate: "2026-06-15" }, ended).data.changes).toHaveLength(1);
  });
});

describe("starting a year", () => {
  const from = (kind, ...useRecords) => answersFromYearBefore(booksWith({ useRecords }), kind, 2027, ".");

  test("a vehicle keeps its details and closing reading, and loses its kilometres and dates", () => {
    const sold = aUseRecord({ name: "Civic", endDate: "2026-06-14" });
    const kept = aUseRecord({ name: "Kona", startDate: "2026-06-15", openingOdometer: 12, closingOdometer: 20012 });
    expect(from("vehicle", sold, kept)).toEqual([
      { ...BLANK_RECORD, name: "Kona", usesOdometer: true, openingOdometer: "20012", acquiredYear: "2026" },
    ]);
  });

  test("a reading taken before the year ended is no opening reading", () => {
    const [answers] = from(
      "vehicle",
      aUseRecord({ openingOdometer: 0, closingOdometer: 20000, totalAsOf: "2026-10-01" }),
    );
    expect(answers.openingOdometer).toBe("");
  });

  test("a home keeps its areas and loses the amount carried in", () => {
    const home = aUseRecord({ ...HOME, totalQty: 900, businessQty: 90, areaUnit: "ft2", carriedInCents: 5000 });
    expect(from("home", home)).toEqual([{ ...BLANK_RECORD, totalQty: "900", businessQty: "90", areaUnit: "ft2" }]);
  });

  test("two devices derive the same ids, and pass over a deleted record's", () => {
    const [first, second] = startingIds("vehicle", 2027, 2, () => false);
    expect(startingIds("vehicle", 2027, 1, () => false)).toEqual([first]);
    expect(startingIds("vehicle", 2027, 1, (id) => id === first)).toEqual([second]);
    expect(startingIds("home", 2027, 1, () => false)).not.toEqual([first]);
  });

  test("only one of a year's homes asks for the amount carried in, and a corporation's never does", () => {
    const books = booksWith({ useRecords: [aUseRecord({ ...HOME, carriedInCents: 100 })] });
    expect([asksCarriedIn(books, "home", 2026), asksCarriedIn(books, "second", 2026)]).toEqual([true, false]);
    expect(asksCarriedIn(booksWith({ business: aBusiness({ structure: "incorporated" }) }), "home", 2026)).toBe(false);
  });

  test("the year switch reaches every year with a transaction", () => {
    const books = booksWith({ transactions: [aTransaction({ date: "2015-03-01" })] });
    expect(yearsOnOffer(books, TODAY)).toEqual([2027, 2026, 2025, 2024, 2023, 2022, 2021, 2015]);
  });
});
