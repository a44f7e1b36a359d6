import { previewBooks } from "@tracker/core/books/preview";
import { frequentTrips, logbookCsv, logbookOf } from "@tracker/core/business-use/logbook";
import { weeksOf } from "@tracker/core/business-use/month-grid";
import { saveTrips, tripAnswers, tripForm } from "@tracker/core/business-use/trip-form";
import { recordShares } from "@tracker/core/deductions/use-share";
import { percentOf } from "@tracker/core/money/fraction";
import { aUseRecord, booksWith } from "./support/records";
import { aTrip, problemsOf } from "./support/trips";

const car = aUseRecord({ id: "car", startDate: "2026-02-01", usesLogbook: true, openingOdometer: 500 });
const settingWith = (fields = {}) => ({
  books: booksWith({ useRecords: [car] }),
  vehicle: { id: "car", taxYear: 2026 },
  today: "2026-08-20",
  decimalMark: ".",
  ...fields,
});
const submit = (typed, setting = settingWith()) =>
  tripForm(setting).safeParse({
    ...tripAnswers(setting),
    destination: "Depot",
    purpose: "Parts",
    km: "12.3",
    ...typed,
  });
const ids = () => {
  let count = 0;
  return () => `new-${++count}`;
};

describe("the trip form", () => {
  test("starts on today, and on no day in a year that has ended", () => {
    expect(tripAnswers(settingWith()).date).toBe("2026-08-20");
    expect(tripAnswers(settingWith({ today: "2027-01-06" })).date).toBe("");
  });

  test("a round trip doubles a typed distance once, however often it is edited", () => {
    const [trip] = submit({ roundTrip: true }).data;
    expect(trip.km).toBe(24.6);
    const editing = settingWith({ saved: aTrip({ ...trip, unknownField: 1 }), decimalMark: "," });
    expect(tripAnswers(editing).km).toBe("12,3");
    const [{ record }] = saveTrips(editing, tripForm(editing).parse(tripAnswers(editing)), ids());
    expect(record).toEqual(editing.saved);
  });

  test("odometer readings already hold the way back, and are not repeated", () => {
    const [trip] = submit({
      usesOdometer: true,
      roundTrip: true,
      startOdometer: "1,000.1",
      endOdometer: "1,020.4",
    }).data;
    expect(trip.km).toBe(20.3);
    expect(tripAnswers(settingWith(), aTrip(trip))).toMatchObject({
      usesOdometer: false,
      km: "10.15",
      endOdometer: "",
    });
  });

  test("a new trip is measured the way the last one was", () => {
    const books = booksWith({ useRecords: [car], trips: [aTrip({ startOdometer: 975, endOdometer: 1000 })] });
    expect(tripAnswers(settingWith({ books }))).toMatchObject({ usesOdometer: true, startOdometer: "" });
  });

  test("several days make one trip each", () => {
    const trips = submit({ onSeveralDays: true, days: ["2026-08-04", "2026-08-03", "2026-08-04"] }).data;
    expect(saveTrips(settingWith(), trips, ids()).map(({ record }) => [record.id, record.date])).toEqual([
      ["new-1", "2026-08-03"],
      ["new-2", "2026-08-04"],
    ]);
  });

  test.each([
    [
      { destination: " ", purpose: "", km: "" },
      { destination: "is_required", purpose: "is_required", km: "is_required" },
    ],
    [{ km: "0" }, { km: "must_be_above_zero" }],
    [{ km: "6000000", roundTrip: true }, { km: "is_above_ten_million" }],
    [{ date: "" }, { date: "is_not_a_date" }],
    [{ date: "2026-08-21" }, { date: "is_later_than_today" }],
    [{ date: "2025-12-31" }, { date: "is_outside_the_tax_year" }],
    [{ date: "2026-01-31" }, { date: "is_outside_the_vehicles_dates" }],
    [{ onSeveralDays: true }, { days: "has_no_day_chosen" }],
    [{ usesOdometer: true, startOdometer: "900", endOdometer: "899" }, { endOdometer: "odometer_runs_backwards" }],
    [{ usesOdometer: true, startOdometer: "900", endOdometer: "900" }, { endOdometer: "odometer_has_not_moved" }],
    [{ usesOdometer: true, startOdometer: "499", endOdometer: "900" }, { startOdometer: "odometer_runs_backwards" }],
  ])("refuses %j", (typed, problems) => {
    expect(problemsOf(submit(typed))).toEqual(problems);
  });

  test("a trip cannot start below an earlier day's reading, unless that reading is its own", () => {
    const earlier = aTrip({ startOdometer: 975, endOdometer: 1000 });
    const books = booksWith({ useRecords: [car], trips: [earlier] });
    const typed = { date: "2026-04-01", usesOdometer: true, startOdometer: "990", endOdometer: "1010" };
    expect(problemsOf(submit(typed, settingWith({ books })))).toEqual({ startOdometer: "odometer_runs_backwards" });
    expect(submit(typed, settingWith({ books, saved: earlier })).success).toBe(true);
  });

  test("a year's first trip starts a record that claims nothing yet and overwrites no other device's", () => {
    const setting = settingWith({ books: booksWith() });
    const changes = saveTrips(setting, submit({}, setting).data, ids());
    expect(percentOf(recordShares(previewBooks(setting.books, changes))[0].share)).toBe(0);
    expect(previewBooks(booksWith({ useRecords: [car] }), changes).useRecords).toEqual([car]);
  });
});

describe("the logbook", () => {
  test("totals each month exactly, newest first, for one vehicle", () => {
    const trips = [
      aTrip({ date: "2026-03-01", km: 0.1 }),
      aTrip({ date: "2026-04-02", km: 7 }),
      aTrip({ date: "2026-03-31", km: 0.2 }),
      aTrip({ useRecordId: "van" }),
    ];
    expect(logbookOf(trips, "car")).toMatchObject({
      km: 7.3,
      rows: [
        { month: "2026-04", tripCount: 1, km: 7 },
        trips[1],
        { month: "2026-03", tripCount: 2, km: 0.3 },
        trips[2],
        trips[0],
      ],
    });
  });

  test("offers the trips made most often, whatever their spelling", () => {
    const to = (destination, date) => aTrip({ destination, date });
    const trips = [
      to("Café", "2026-01-01"),
      to("CAFE", "2026-01-02"),
      to("A", "2026-02-01"),
      to("B", "2026-02-02"),
      to("C", "2026-02-03"),
    ];
    expect(frequentTrips(trips).map(({ destination }) => destination)).toEqual(["CAFE", "C", "B"]);
  });

  test("exports oldest first, with a user's text as text", () => {
    const trips = [
      aTrip({
        date: "2026-04-02",
        destination: "=1+1",
        purpose: 'Lévis, "quai"',
        km: 20.5,
        startOdometer: 0,
        endOdometer: 20.5,
      }),
      aTrip({ roundTrip: true }),
    ];
    expect(logbookCsv(logbookOf(trips, "car"), "@home").split("\r\n")).toEqual([
      "\uFEFFdate,destination,purpose,km,roundTrip,startOdometer,endOdometer,vehicle",
      "2026-03-10,Airport,Client pickup,25,yes,,,'@home",
      `2026-04-02,'=1+1,"Lévis, ""quai""",20.5,no,0,20.5,'@home`,
      "",
    ]);
  });

  test("a month's grid holds each of its days once, under the right weekday", () => {
    expect(weeksOf("2026-02")).toHaveLength(4);
    const august = weeksOf("2026-08");
    expect(august[0]).toEqual([null, null, null, null, null, null, "2026-08-01"]);
    expect(august.flat().filter(Boolean)).toHaveLength(31);
  });
});
