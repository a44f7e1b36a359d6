import Papa from "papaparse";
import { accountantCsv } from "@tracker/core/reports/accountant-csv";
import { csvText } from "@tracker/core/reports/csv";
import { linesCsv } from "@tracker/core/reports/lines-csv";
import { buildReport } from "@tracker/core/reports/report";
import { reportRangeSchema } from "@tracker/core/reports/report-range";
import { taxForm } from "@tracker/core/reports/tax-form";
import { aBusiness, aTransaction, aUseRecord, booksWith, TODAY } from "./support/records";

const YEAR = { start: "2026-01-01", end: "2026-12-31" };
const on = (day, categoryId, amountCents, fields = {}) =>
  aTransaction({ date: `2026-11-${day}`, categoryId, amountCents, ...fields });
const part = (fields) => ({ ...aTransaction(fields), id: undefined });

const records = {
  useRecords: [
    aUseRecord({ name: "Corolla", acquiredYear: 2025 }),
    aUseRecord({ kind: "home", totalQty: 100, businessQty: 10 }),
  ],
  transactions: [
    on(10, "fees", 1130000, { direction: "income", gstHstCents: 130000, description: "Café Noël, inc.", note: "=1+1" }),
    on(11, "meals", 8000, { description: "=HYPERLINK(1)" }),
    on(12, "office", 11300, { direction: "income", gstHstCents: 1300 }),
    on(13, null, 20000, {
      parts: [
        part({ categoryId: "materials", amountCents: 5650, gstHstCents: 650 }),
        part({ classification: "personal", amountCents: 14350 }),
      ],
    }),
    on(14, "vehicle-interest", 600000),
    on(15, "home-rent", 100000),
    on(16, "equipment", 226000, { gstHstCents: 26000, businessUsePct: 60 }),
    on(17, "training", 3000),
    on(18, "transfer", 90000),
    on(19, null, 4200),
    on(20, null, 500, { classification: "unsorted" }),
  ],
};
const books = booksWith(records);

test.each([
  ["2026-01-01", "2026-01-01", undefined],
  ["2026-01-02", "2026-01-01", "is_before_the_start"],
  ["2024-02-29", "2026-02-28", undefined],
  ["2024-02-29", "2026-03-01", "is_over_24_months_after_the_start"],
  ["", "2026-03-01", "is_not_a_date"],
])("a custom period from %s to %s: %s", (start, end, problem) => {
  expect(reportRangeSchema.safeParse({ start, end }).error?.issues.map(({ message }) => message)).toEqual(
    problem && [problem],
  );
});

test("only a whole year takes the year-end limits into its headline", () => {
  expect(buildReport(books, YEAR)).toMatchObject({ netCents: 881542, claimedCents: 118458 });
  expect(buildReport(books, { ...YEAR, start: "2026-01-02" })).toMatchObject({ netCents: 838000, yearEnd: null });
});

test("a report warns of what it could not count", () => {
  const useRecords = [aUseRecord(), aUseRecord()];
  const unregistered = booksWith({ ...records, useRecords, business: aBusiness({ salesTaxRegistered: false }) });
  expect(buildReport(unregistered, YEAR).warnings).toEqual([
    { type: "uncategorized", count: 1 },
    { type: "unsorted", count: 1 },
    { type: "missing-record", missing: { kind: "home", taxYear: 2026, lineCount: 1, unclaimedCents: 100000 } },
    { type: "ambiguous-record", kind: "vehicle", count: 1 },
    { type: "unregistered-tax", cents: 130000 },
  ]);
});

describe("the tax form", () => {
  const formOf = (structure) =>
    taxForm(buildReport(booksWith({ ...records, business: aBusiness({ structure }) }), YEAR), structure).map(
      ({ rows }) => rows.map(({ line, cents }) => `${line}=${cents}`).join(" "),
    );

  test("the T2125 keeps cost of goods and home costs outside total expenses", () => {
    expect(formOf("sole")).toEqual([
      "8000=1000000 8299=1000000",
      "8320=5000 8518=5000 8519=995000",
      "8523=4000 8810=-10000 9281=106458 9270=3000 9368=103458",
      "9369=891542 9945=10000 9946=881542",
    ]);
  });

  test("a grant is in the T2125's gross profit, but not in Schedule 125's", () => {
    const grant = aTransaction({ direction: "income", categoryId: "grants", amountCents: 70000 });
    const grossProfit = (structure) => {
      const granted = booksWith({
        ...records,
        transactions: [...records.transactions, grant],
        business: aBusiness({ structure }),
      });
      return taxForm(buildReport(granted, YEAR), structure)[1].rows.find(({ line }) => line === "8519").cents;
    };
    expect([grossProfit("sole"), grossProfit("incorporated")]).toEqual([1065000, 995000]);
  });

  test("Schedule 125 takes meals and vehicle costs whole, and Schedule 1 adds back the rest", () => {
    expect(formOf("incorporated").slice(2)).toEqual([
      "8523=8000 8810=-10000 8910=10000 9270=3000 9281=150000 9367=161000 9368=166000",
      "9369=834000",
      "121=4000 122=43542 300=881542",
    ]);
  });
});

describe("the exports", () => {
  test("text that could run as a formula stays text, and a negative amount stays a number", () => {
    const row = ["=1", "+1", "-1", "@a", " =1", "a;=1", 'say "hi"\nthere', { cents: -1250 }, 60, null];
    expect(csvText([row])).toBe(`\uFEFF'=1,'+1,'-1,'@a,' =1,"a;=1","say ""hi""\nthere",-12.50,60,\r\n`);
  });

  test("the nine columns hold each business line, with refunds negative", () => {
    expect(linesCsv(books, YEAR, (id) => id).split("\r\n")).toEqual([
      "\uFEFFdate,description,category,formLine,amount,gstHst,pst,businessUsePct,deductible",
      '2026-11-10,"Café Noël, inc.",fees,8000,11300.00,1300.00,0.00,100,',
      "2026-11-11,'=HYPERLINK(1),meals,8523,80.00,0.00,0.00,100,40.00",
      "2026-11-12,Paper,office,8810,-113.00,-13.00,0.00,100,-100.00",
      "2026-11-13,Paper,materials,8320,56.50,6.50,0.00,100,50.00",
      "2026-11-14,Paper,vehicle-interest,9281,6000.00,0.00,0.00,100,1500.00",
      "2026-11-15,Paper,home-rent,9945,1000.00,0.00,0.00,100,100.00",
      "2026-11-16,Paper,equipment,,2260.00,260.00,0.00,60,0.00",
      "2026-11-17,Paper,training,9270,30.00,0.00,0.00,100,30.00",
      "",
    ]);
  });

  const words = { phrase: (key) => key, categoryName: (id) => id, formLineName: (line) => `line ${line}` };
  const sections = Object.fromEntries(
    accountantCsv(books, YEAR, TODAY, words)
      .trim()
      .split("\r\n\r\n")
      .map((block) => block.split("\r\n"))
      .map(([title, ...rows]) => [title, rows]),
  );

  test("the accountant's file does not call home costs personal while no record covers them", () => {
    const rent = aTransaction({ categoryId: "home-rent", amountCents: 100000 });
    expect(accountantCsv(booksWith({ transactions: [rent] }), YEAR, TODAY, words)).toContain(
      "withoutRecord,1000.00\r\npersonalPart,0.00\r\nbusinessPart,0.00",
    );
  });

  test("the accountant's file has the totals and workings", () => {
    expect(sections.t2125).toContain("line 9946,8815.42,9946");
    expect(sections.periods.at(-1)).toBe(
      "2026-10-01,2026-12-31,2027-01-31,2027-01-31,closed,10000.00,1300.00,253.50,1046.50,",
    );
    expect(sections["homeYear 2026"]).toEqual(expect.arrayContaining(["personalPart,900.00", "claim,100.00"]));
    expect(sections["vehicleYear 2026"]).toEqual(
      expect.arrayContaining(["vehicle,Corolla", "overLimit,435.42", "allVehicles,1064.58"]),
    );
    expect(sections.capital[1]).toBe("2026-11-16,Paper,equipment,2260.00,2000.00,260.00,60,260.00");
    expect(sections.leftOut.slice(1)).toEqual([
      "uncategorized,1,42.00",
      "unsorted,1",
      "taxNotEntered,2",
      "transfer,1,900.00",
    ]);
  });

  test("its lines add up to the report", () => {
    const { data } = Papa.parse(sections.lines.join("\r\n"), { header: true });
    const cents = (column) => data.reduce((sum, row) => sum + Math.round(row[column] * 100), 0);
    expect(buildReport(books, YEAR).totals).toMatchObject({
      incomeCents: cents("income"),
      deductibleCents: cents("deductible"),
      collectedCents: cents("collected"),
      itcCents: cents("credit"),
    });
    expect(data[0]).toMatchObject({ direction: "moneyIn", account: "Cash and other", note: "'=1+1" });
  });
});
