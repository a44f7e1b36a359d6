import fc from "fast-check";
import { edit, remove } from "@tracker/core/books/change";
import { previewBooks } from "@tracker/core/books/preview";
import { plusDays } from "@tracker/core/calendar/day";
import { quarterRange, taxYearRange } from "@tracker/core/calendar/fiscal-year";
import { BUILT_IN_CATEGORIES } from "@tracker/core/categories/catalogue";
import { sumOf, totalOf } from "@tracker/core/deductions/amounts";
import { homeWorksheet } from "@tracker/core/deductions/year-end";
import { reportLines } from "@tracker/core/reports/lines";
import { buildReport } from "@tracker/core/reports/report";
import { taxForm } from "@tracker/core/reports/tax-form";
import { filingPeriods } from "@tracker/core/sales-tax/periods";
import { setFiled } from "@tracker/core/sales-tax/marks";
import { aBusiness, aTransaction, aUseRecord, booksWith, TODAY } from "./support/records";
import { referenceRange, referenceYear } from "./support/reference-year";

const YEARS = [2024, 2025, 2026];
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const maybe = (value) => fc.option(value, { nil: undefined, freq: 2 });
const day = between(0, 1095).map((days) => plusDays("2024-01-01", days));

const business = fc
  .record({
    structure: fc.constantFrom("sole", "registered", "incorporated"),
    province: fc.constantFrom("AB", "BC", "ON", "QC"),
    salesTaxRegistered: fc.constantFrom(true, true, true, false),
    filingFrequency: fc.constantFrom("monthly", "quarterly", "annual"),
    registrationDate: day,
    lasts: maybe(between(0, 700)),
    fiscalYearStart: fc.constantFrom("01-01", "01-01", "07-01", "01-31", "03-01", "10-15"),
  })
  .map(({ lasts, ...fields }) =>
    aBusiness({
      ...fields,
      registrationEndDate: lasts === undefined ? undefined : plusDays(fields.registrationDate, lasts),
    }),
  );

const portion = fc
  .record({
    amountCents: fc.oneof(between(1, 500), between(1, 3_000_000)),
    against: between(0, 7),
    classification: fc.constantFrom("business", "business", "business", "business", "personal", "unsorted"),
    categoryId: fc.oneof(
      fc.constantFrom(null, ...BUILT_IN_CATEGORIES.map(({ id }) => id)),
      fc.constantFrom("fees", "meals", "home-rent", "vehicle-lease", "vehicle-interest", "equipment"),
    ),
    businessUsePct: fc.oneof(fc.constantFrom(100, 100, 50, 0), between(0, 100)),
    gst: between(0, 13),
    pst: between(0, 9),
    useRecordId: maybe(between(0, 9).map((index) => `record-${index}`)),
  })
  .map(({ against, gst, pst, ...fields }) => {
    const isIncome = BUILT_IN_CATEGORIES.find(({ id }) => id === fields.categoryId)?.kind === "income";
    return {
      ...fields,
      direction: isIncome !== (against === 0) ? "income" : "expense",
      gstHstCents: Math.floor((fields.amountCents * gst) / 100),
      pstCents: Math.floor((fields.amountCents * pst) / 100),
    };
  });

const transaction = fc
  .tuple(day, portion, fc.oneof(fc.constant(undefined), maybe(fc.array(portion, { minLength: 2, maxLength: 3 }))))
  .map(([date, fields, parts]) => aTransaction({ ...fields, date, parts }));

const dated = {
  taxYear: fc.constantFrom(...YEARS),
  a: between(0, 5000),
  b: between(1, 5000),
  startDate: maybe(day),
  endDate: maybe(day),
};
const home = fc.record({
  ...dated,
  kind: fc.constant("home"),
  hoursPerWeek: maybe(between(0, 168)),
  qualifies: fc.constantFrom(undefined, true, true, false),
  carriedInCents: fc.constantFrom(undefined, undefined, undefined, 0, 123_456),
});
const vehicle = fc.record({
  ...dated,
  kind: fc.constant("vehicle"),
  passenger: fc.constantFrom(undefined, true, false),
  acquiredYear: fc.constantFrom(undefined, 2021, 2023, 2025),
  listPriceCents: maybe(between(2_000_000, 12_000_000)),
});
const useRecords = fc
  .array(fc.oneof(home, vehicle), { maxLength: 10, size: "max" })
  .map((list) =>
    list.map(({ a, b, ...fields }, index) =>
      aUseRecord({ ...fields, id: `record-${index}`, businessQty: a / 10, totalQty: (a + b) / 10 }),
    ),
  );

const records = fc.record({
  business,
  useRecords,
  transactions: fc.array(transaction, { maxLength: 80, size: "max" }),
});

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 2125, numRuns: 200 });
const yearReport = (books, year) => buildReport(books, taxYearRange(year, books.business.fiscalYearStart));

test("random years agree with a plain reference", () => {
  holds(records, (loose) => {
    const books = booksWith(loose);
    let carried = 0;
    for (const year of YEARS) {
      const expected = referenceYear(loose, year, carried);
      expect(buildReport(books, referenceRange(loose.business, year))).toMatchObject(expected);
      carried = expected.yearEnd.home.carriedOutCents;
    }
  });
});

test("a deduction never exceeds its cost, nor a credit its tax, and the lines add up to the report", () => {
  holds(records, (loose) => {
    const books = booksWith(loose);
    const range = { start: "2024-03-17", end: "2026-02-09" };
    const lines = reportLines(books, range);
    const within = (part, whole) => Math.min(whole, 0) <= part && part <= Math.max(whole, 0);
    const excessive = lines.filter(
      ({ amounts: a }) => !within(a.deductibleCents, a.costCents) || !within(a.itcCents, a.taxPaidCents),
    );
    expect(excessive).toEqual([]);
    const { amountCents, ...figures } = totalOf(lines);
    expect(buildReport(books, range).totals).toMatchObject(figures);
  });
});

test("the four quarters add up to the year", () => {
  holds(records, fc.constantFrom(...YEARS), (loose, year) => {
    const books = booksWith(loose);
    const quarters = [1, 2, 3, 4].map((n) => buildReport(books, quarterRange(year, loose.business.fiscalYearStart, n)));
    expect(totalOf(quarters.map(({ totals }) => ({ amounts: totals })))).toEqual(yearReport(books, year).totals);
  });
});

test("no carried amount is lost or counted twice", () => {
  holds(records, (loose) => {
    const untyped = loose.useRecords.map((record) => ({ ...record, carriedInCents: undefined }));
    const books = booksWith({ ...loose, useRecords: untyped });
    const sheets = YEARS.map((year) => homeWorksheet(books, year));
    const waiting = homeWorksheet(books, 2030).carriedInCents;
    expect(sumOf(sheets, (sheet) => sheet.claimCents) + waiting).toBe(sumOf(sheets, (sheet) => sheet.deductibleCents));
  });
});

test("the tax form's lines lead to the year's net income", () => {
  holds(records, (loose) => {
    const report = yearReport(booksWith(loose), 2025);
    const rows = taxForm(report, loose.business.structure).flatMap((section) => section.rows);
    const at = (line) => rows.find((row) => row.line === line)?.cents ?? 0;
    if (loose.business.structure === "incorporated") {
      expect(at("8299") - at("8518") - at("9367")).toBe(at("9369"));
      expect(at("9369") + at("121") + at("122")).toBe(report.netCents);
    } else {
      expect(at("8299") - at("8518") - at("9368")).toBe(at("9369"));
      expect(at("9369") - at("9945")).toBe(report.netCents);
    }
  });
});

test("figures that reuse the cache after a change equal figures computed afresh", () => {
  holds(records, transaction, useRecords, (loose, replacement, otherRecords) => {
    const [first = replacement, second = replacement, ...rest] = loose.transactions;
    const books = booksWith(loose);
    yearReport(books, 2025);
    const edited = { ...replacement, id: second.id };
    const changed = previewBooks(books, [
      remove("transaction", first.id),
      edit("transaction", edited),
      ...otherRecords.map((record) => edit("useRecord", record)),
    ]);
    const transactions = first.id === second.id ? rest : [edited, ...rest];
    const fresh = booksWith({ business: { ...loose.business }, useRecords: [...changed.useRecords], transactions });
    expect(changed.transactionsByMonth).toEqual(fresh.transactionsByMonth);
    expect(yearReport(changed, 2025)).toEqual(yearReport(fresh, 2025));
  });
});

test("whatever the profile becomes, filed periods keep their dates and figures, with no gap or overlap around them", () => {
  holds(records, business, fc.array(fc.nat(), { maxLength: 3 }), (loose, later, picks) => {
    const books = booksWith({ ...loose, business: { ...loose.business, salesTaxRegistered: true } });
    const periods = filingPeriods(books, TODAY);
    const filed = picks.map((pick) => periods[pick % periods.length]);
    const marks = filed.flatMap((period) => setFiled(books, period, "2027-01-06T12:00:00.000Z"));
    const changed = previewBooks(books, [...marks, edit("business", { ...later, salesTaxRegistered: true })]);

    const after = filingPeriods(changed, TODAY);
    for (const { start, end, dueDate, paymentDueDate, figures } of filed) {
      expect(after).toContainEqual(
        expect.objectContaining({ start, end, dueDate, paymentDueDate, figures, status: "filed" }),
      );
    }
    expect(after.slice(1).map(({ start }) => start)).toEqual(after.slice(0, -1).map(({ end }) => plusDays(end, 1)));
    expect(after[0].start <= later.registrationDate).toBe(true);
    expect(after.at(-1).end >= [TODAY, later.registrationEndDate ?? TODAY].sort()[0]).toBe(true);
  });
});
