import { localDay } from "@tracker/core/calendar/day";
import { plainDecimal } from "@tracker/core/money/typed-number";
import { readWrittenAmount } from "@tracker/core/statements/written-amount";
import { readDateCell, readWrittenDate } from "@tracker/core/statements/written-date";
import { format } from "date-fns/format";
import { enCA } from "date-fns/locale/en-CA";
import { frCA } from "date-fns/locale/fr-CA";
import fc from "fast-check";

const SEEDED = { seed: 2125, numRuns: 2_000 };

describe("amounts", () => {
  test.each([
    ["-95", -9500],
    ["0.5", 50],
    ["-$1,050.00", -105000],
    ["$-12.34", -1234],
    ["(1,234.56)", -123456],
    ["($12.00)", -1200],
    ["12.00-", -1200],
    ["−1 234,56 $", -123456],
    ["+7,5", 750],
    ["CAD 12.50", 1250],
    ["1,234", 123400],
    ["12.5000", 1250],
    ['="-3.18"', -318],
    ["-6.419E+01", -6419],
  ])("%s is %d cents", (cell, cents) => expect(readWrittenAmount(cell)).toEqual({ cents }));

  test.each(["", "n/a", "#VALUE!", "12.3456", "1.200", "1,2,3", "12 to 14", "--5", "4.51E+15", "2026-01-05"])(
    "%j is not read",
    (cell) => expect(readWrittenAmount(cell)).toBeUndefined(),
  );

  test("the file's decimal mark settles three digits after a mark", () => {
    expect(readWrittenAmount("1.200", ",")?.cents).toBe(120000);
    expect(readWrittenAmount("1.200", ".")?.cents).toBe(120);
    expect(readWrittenAmount("1.234", ".")).toBeUndefined();
  });

  test("a cell can name its own side or currency", () => {
    expect(readWrittenAmount("12.00 CR")).toEqual({ cents: 1200, direction: "income" });
    expect(readWrittenAmount("12.00DR")).toEqual({ cents: 1200, direction: "expense" });
    for (const cell of ["US$12.00", "12,00 $ US", "12.00 USD", "€12.00"])
      expect(readWrittenAmount(cell)?.foreign).toBe(true);
  });

  test("any amount reads back in any spelling", () => {
    const marks = fc.constantFrom([".", ""], [".", ","], [".", " "], [",", ""], [",", "\u00a0"], [",", "."]);
    const negatives = fc.constantFrom("-#", "-$#", "$-#", "(#)", "($#)", "#-", "−# $", "(# $)", "-# CAD");
    const positives = fc.constantFrom("#", "+#", "$#", "# $", "CA$#");
    fc.assert(
      fc.property(
        fc.integer({ min: -1e9, max: 1e9 }),
        marks,
        negatives,
        positives,
        (cents, [mark, group], minus, plus) => {
          const [whole, decimals] = plainDecimal(Math.abs(cents)).split(".");
          const digits = `${whole.replace(/\B(?=(\d{3})+$)/g, group)}${mark}${decimals}`;
          const cell = (cents < 0 ? minus : plus).replace("#", () => digits);
          expect(readWrittenAmount(cell, mark)?.cents).toBe(cents);
        },
      ),
      SEEDED,
    );
  });

  test("noise gives whole cents made of its own digits, or nothing", () => {
    const significant = (text) => text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,-()$ '"), maxLength: 12 }), (cell) => {
        const cents = readWrittenAmount(cell)?.cents;
        if (cents === undefined) return;
        expect(Number.isSafeInteger(cents)).toBe(true);
        expect(significant(String(cents))).toBe(significant(cell));
      }),
      SEEDED,
    );
  });
});

describe("dates", () => {
  const days = fc.date({ min: new Date(1995, 0), max: new Date(2060, 0), noInvalidDate: true });
  const CLEAR = [
    "yyyy-MM-dd",
    "yyyy/M/d",
    "yyyy.MM.dd",
    "yyyyMMdd",
    "yyyyMMddHHmmss",
    "yyyy-MM-dd'T'HH:mm:ssXXX",
    "yyyy-MM-dd h:mm a",
    "dd MMM yyyy",
    "dd-MMM-yy",
    "ddMMMyyyy",
    "d MMMM yyyy",
    "MMM d, yyyy",
    "MMMM do, yyyy",
    "EEE, d MMM yyyy",
    "EEE d MMM yyyy",
    "EEEE d MMMM yyyy",
    "yyyy-MMM-dd",
  ];

  test("a clear spelling reads back in either language and any case", () => {
    fc.assert(
      fc.property(days, fc.constantFrom(...CLEAR), fc.boolean(), fc.boolean(), (date, pattern, isFrench, upper) => {
        const cell = format(date, pattern, { locale: isFrench ? frCA : enCA });
        const day = localDay(date);
        expect([cell, readWrittenDate(upper ? cell.toUpperCase() : cell)]).toEqual([
          cell,
          { mdy: day, dmy: day, ymd: day },
        ]);
      }),
      SEEDED,
    );
  });

  test("digits read back under their own order", () => {
    const spellings = fc.constantFrom(
      ["M/d/yyyy", "mdy"],
      ["MM-dd-yy", "mdy"],
      ["M/d/yyyy H:mm", "mdy"],
      ["dd/MM/yyyy", "dmy"],
      ["d.M.yy", "dmy"],
      ["yy-MM-dd", "ymd"],
    );
    fc.assert(
      fc.property(days, spellings, (date, [pattern, order]) => {
        expect(readWrittenDate(format(date, pattern))[order]).toBe(localDay(date));
      }),
      SEEDED,
    );
  });

  test("noise never gives a day that does not exist", () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0123/-. ", "20", "31", "feb"), maxLength: 9 }), (cell) => {
        for (const day of Object.values(readDateCell(cell)).filter(Boolean)) {
          expect(new Date(day).toISOString().slice(0, 10)).toBe(day);
        }
      }),
      SEEDED,
    );
  });

  test.each(["2026-02-30", "13/13/2026", "March 2026", "1,234.56", "12.50", "00000-5000001", "Total"])(
    "%s is no date",
    (cell) => expect(Object.values(readDateCell(cell)).filter(Boolean)).toEqual([]),
  );

  test.each(["46027", "20,260,105", "20260105.0"])("a spreadsheet's %s is January 5, 2026", (cell) =>
    expect(readDateCell(cell).ymd).toBe("2026-01-05"),
  );
});
