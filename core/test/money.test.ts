import fc from "fast-check";
import { fractionOf, ratio, scaleCents } from "@tracker/core/money/fraction";
import { plainDecimal, readCents, readQuantity } from "@tracker/core/money/typed-number";

describe("typed amounts", () => {
  test.each([
    ["1,234.56", 123456],
    ["1 234,56 $", 123456],
    ["1\u202f234,56\u00a0$", 123456],
    ["1.234,56", 123456],
    ["$12.5", 1250],
    ["12,50", 1250],
    ["12,5", 1250],
    [".5", 50],
    ["12.", 1200],
    ["1,234", 123400],
    [" CA$ 10,000,000.00 ", 1_000_000_000],
    ["12.50 CAD", 1250],
    ["１２．５０", 1250],
  ])("%s is %i cents", (text, value) => expect(readCents(text)).toEqual({ ok: true, value }));

  test.each([
    ["", "is_required"],
    ["$", "is_not_a_number"],
    ["12 50", "is_not_a_number"],
    ["1,23,456", "is_not_a_number"],
    ["1e3", "is_not_a_number"],
    ["US$5", "is_not_a_number"],
    ["1.234", "has_more_than_two_decimals"],
    ["0,125", "has_more_than_two_decimals"],
  ])("%j is refused: %s", (text, problem) => expect(readCents(text)).toEqual({ ok: false, problem }));

  test.each(["-5", "-$5", "$-5", "(5.00)"])("%s is refused as negative", (text) =>
    expect(readCents(text)).toEqual({ ok: false, problem: "must_not_be_negative" }),
  );

  test("a lone comma before three digits follows the language", () => {
    expect(readCents("12,500", ",")).toEqual({ ok: false, problem: "has_more_than_two_decimals" });
    expect(readQuantity("12,500 km", ".")).toEqual({ ok: true, value: 12500 });
    expect(readQuantity("12,500 m²", ",")).toEqual({ ok: true, value: 12.5 });
  });

  test.each(["40 hours", "40hrs", "40 heures", "40 sq. m", "40 square feet", "40 pi ca", "40 kilomètres"])(
    "a quantity may be followed by its unit in words: %s",
    (typed) => expect(readQuantity(typed)).toEqual({ ok: true, value: 40 }),
  );

  test("any amount reads back from the way either language prints it", () => {
    const formats = ["en-CA", "fr-CA"].map((tag) => new Intl.NumberFormat(tag, { style: "currency", currency: "CAD" }));
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e9 }), fc.constantFrom(".", ","), (value, mark) => {
        for (const text of [...formats.map((format) => format.format(value / 100)), plainDecimal(value, mark)]) {
          expect(readCents(text, mark)).toEqual({ ok: true, value });
        }
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test("any text gives a problem, or cents made of exactly the digits typed", () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,  $-e"), maxLength: 12 }), (text) => {
        const reading = readCents(text);
        if (!reading.ok) return expect(reading.problem).toMatch(/^[a-z_]+$/);
        const digits = Number(text.replace(/\D/g, ""));
        expect([digits, digits * 10, digits * 100]).toContain(reading.value);
      }),
      { seed: 2, numRuns: 20_000 },
    );
  });
});

describe("exact fractions", () => {
  test("round once, half away from zero", () => {
    expect([1, 3, -1, -3].map((cents) => scaleCents(cents, ratio(1, 2)))).toEqual([1, 2, -1, -2]);
    expect(scaleCents(100, fractionOf(1.005))).toBe(101);
    expect(scaleCents(1_000_000_000, ratio(0.1, 0.3))).toBe(333_333_333);
  });
});
