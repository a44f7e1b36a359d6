import { edit, remove } from "@tracker/core/books/change";
import { previewBooks } from "@tracker/core/books/preview";
import { checkRecord } from "@tracker/core/records/record-types";
import { needsChecking, nextDeadline, owedCents, owesMoreThanPaid } from "@tracker/core/sales-tax/deadlines";
import { dueDatesOf, isPastDue } from "@tracker/core/sales-tax/due-dates";
import { filedPeriodEffects } from "@tracker/core/sales-tax/filed-effects";
import { setFiled, setPaid } from "@tracker/core/sales-tax/marks";
import { filingPeriods } from "@tracker/core/sales-tax/periods";
import { taxOptions, withTaxChoice } from "@tracker/core/sales-tax/suggestion";
import { aBusiness, aTransaction, aUseRecord, booksWith, TODAY } from "./support/records";

const NOW = "2027-01-06T15:00:00.000Z";
const sale = aTransaction({ direction: "income", categoryId: "fees", amountCents: 113000, gstHstCents: 13000 });
const paper = aTransaction({ gstHstCents: 1300 });
const lastQuarter = (books) => filingPeriods(books, TODAY).find(({ start }) => start === "2026-10-01");
const marked = (books, mark, at = NOW) => previewBooks(books, mark(books, lastQuarter(books), at));

describe("the tax suggestion", () => {
  const offered = (province, fields, date = "2026-11-10", elsewhere = undefined) =>
    taxOptions(
      booksWith({ business: aBusiness({ province, registrationDate: "2019-01-01" }) }),
      aTransaction(fields),
      date,
      elsewhere,
    ).map(({ gstHstCents, pstCents }) => `${gstHstCents}+${pstCents}`);

  test.each([
    ["ON", 11300, "2026-11-10", ["1300+0", "0+0"]],
    ["AB", 10500, "2026-11-10", ["500+0", "0+0"]],
    ["NB", 11500, "2026-11-10", ["1500+0", "0+0"]],
    ["NS", 11500, "2025-03-31", ["1500+0", "0+0"]],
    ["NS", 11400, "2025-04-01", ["1400+0", "0+0"]],
    ["BC", 11200, "2026-11-10", ["533+0", "500+700", "0+0"]],
    ["SK", 11100, "2026-11-10", ["529+0", "500+600", "0+0"]],
    ["MB", 11300, "2019-06-30", ["538+0", "500+800", "0+0"]],
    ["MB", 11200, "2019-07-01", ["533+0", "500+700", "0+0"]],
    ["QC", 114975, "2026-11-10", ["5000+9975", "5475+0", "0+0"]],
  ])("in %s, %d cents on %s hold %j", (province, amountCents, date, expected) => {
    expect(offered(province, { amountCents }, date)).toEqual(expected);
  });

  test("takes typed PST out first", () => {
    expect(offered("BC", { amountCents: 11200, pstCents: 700 })[0]).toBe("500+700");
  });

  test("puts no tax first where none is usually charged", () => {
    expect(offered("ON", { categoryId: "insurance" })).toEqual(["0+0", "1300+0"]);
  });

  test("gives another province's rate on request", () => {
    expect(offered("ON", { amountCents: 10500 }, "2026-11-10", "AB")[0]).toBe("500+0");
  });

  test("is offered only on a registered business line", () => {
    expect(offered("ON", {}, "2018-12-31")).toEqual([]);
    expect(offered("ON", { classification: "personal" })).toEqual([]);
  });

  test("follows the amount once accepted, while a typed figure stays", () => {
    const accepted = withTaxChoice(aTransaction(), TODAY, { kind: "rate", province: "ON", both: false });
    expect(withTaxChoice({ ...accepted, amountCents: 22600 }, TODAY).gstHstCents).toBe(2600);
    expect(withTaxChoice({ ...accepted, amountCents: 22600, taxChoice: { kind: "typed" } }, TODAY).gstHstCents).toBe(
      1300,
    );
  });

  test("drops suggested PST when GST alone is chosen next", () => {
    const both = withTaxChoice(aTransaction({ amountCents: 10500 }), TODAY, {
      kind: "rate",
      province: "BC",
      both: true,
    });
    expect(withTaxChoice(both, TODAY, { kind: "rate", province: "BC", both: false })).toMatchObject({
      gstHstCents: 500,
      pstCents: 0,
    });
  });
});

describe("due dates", () => {
  test.each([
    [{ filingFrequency: "quarterly" }, "2026-06-30", "2026-07-31", "2026-07-31"],
    [{ filingFrequency: "monthly" }, "2028-01-31", "2028-02-29", "2028-02-29"],
    [{ filingFrequency: "monthly", fiscalYearStart: "03-15" }, "2026-04-14", "2026-05-14", "2026-05-14"],
    [{ filingFrequency: "annual" }, "2026-12-31", "2027-06-15", "2027-04-30"],
    [{ filingFrequency: "annual", structure: "registered" }, "2026-12-31", "2027-03-31", "2027-03-31"],
    [{ filingFrequency: "annual", fiscalYearStart: "07-01" }, "2026-06-30", "2026-09-30", "2026-09-30"],
  ])("%j ending %s files by %s and pays by %s", (profile, end, dueDate, paymentDueDate) => {
    expect(dueDatesOf(aBusiness(profile), end)).toEqual({ dueDate, paymentDueDate });
  });

  test.each([
    ["2026-04-30", "2026-04-30", "2026-05-01"],
    ["2026-10-31", "2026-11-02", "2026-11-03"],
    ["2027-01-31", "2027-02-01", "2027-02-02"],
  ])("%s is on time on %s and late on %s", (due, onTime, late) => {
    expect([isPastDue(due, onTime), isPastDue(due, late)]).toEqual([false, true]);
  });
});

describe("filing periods", () => {
  const books = booksWith({ transactions: [sale, paper] });

  test("give the return's four lines", () => {
    expect(lastQuarter(books).figures).toEqual({
      salesCents: 100000,
      collectedCents: 13000,
      itcCents: 1300,
      netCents: 11700,
      qst: null,
    });
  });

  test("leave sales after the last registered day off the return", () => {
    const ended = booksWith({ business: aBusiness({ registrationEndDate: "2026-11-09" }), transactions: [sale] });
    expect(lastQuarter(ended).figures.salesCents).toBe(0);
  });

  test("do not begin before the registration does", () => {
    expect(filingPeriods(booksWith({ business: aBusiness({ registrationDate: "2027-02-01" }) }), TODAY)).toEqual([]);
  });

  test("count lines whose tax was never entered, but not a chosen zero or an untaxed category", () => {
    const transactions = [
      {},
      { taxChoice: { kind: "none" } },
      { categoryId: "insurance" },
      { classification: "personal" },
    ].map(aTransaction);
    expect(lastQuarter(booksWith({ transactions })).lacksTaxCount).toBe(1);
  });

  test("keep QST apart, and owe it even when GST is refunded", () => {
    const transactions = [{ ...sale, gstHstCents: 0, pstCents: 9975 }, paper];
    const period = lastQuarter(booksWith({ business: aBusiness({ province: "QC" }), transactions }));
    expect(period.figures).toMatchObject({ netCents: -1300, qst: { collectedCents: 9975, netCents: 9975 } });
    expect(owedCents(period)).toBe(9975);
  });

  test("are marked Filed and Paid in either order, and unmarked", () => {
    const paid = marked(books, setPaid);
    expect(lastQuarter(paid)).toMatchObject({ status: "paid", filedAt: null });
    const both = marked(paid, setFiled);
    expect(lastQuarter(both)).toMatchObject({ status: "paid", filedAt: NOW, paidAt: NOW });
    expect(checkRecord("taxPeriod", { ...both.taxPeriods[0], updatedAt: NOW }, TODAY).ok).toBe(true);
    expect(lastQuarter(marked(both, setPaid, null)).status).toBe("filed");
    expect(lastQuarter(marked(marked(both, setPaid, null), setFiled, null))).toMatchObject({
      status: "closed",
      stored: null,
    });
  });

  test("show a later change as a difference from what was filed, even after paying", () => {
    const changed = previewBooks(marked(books, setFiled), [remove("transaction", paper.id)]);
    expect(lastQuarter(marked(changed, setPaid))).toMatchObject({
      figures: { netCents: 11700 },
      current: { netCents: 13000 },
      difference: { netCents: 1300, itcCents: -1300 },
    });
  });

  test("honour a record that has only a status", () => {
    const dates = { start: "2026-10-01", end: "2026-12-31", dueDate: "2027-01-31" };
    const taxPeriods = [{ id: "q4", updatedAt: NOW, ...dates, status: "filed", collectedCents: 500, itcCents: 0 }];
    expect(lastQuarter({ ...books, taxPeriods })).toMatchObject({
      id: "q4",
      status: "filed",
      figures: { netCents: 500 },
    });
  });

  test("fill around a filed quarter after a change to annual filing", () => {
    const annual = previewBooks(marked(books, setFiled), [edit("business", aBusiness({ filingFrequency: "annual" }))]);
    expect(filingPeriods(annual, TODAY).map(({ start, end }) => `${start} ${end}`)).toEqual([
      "2025-01-01 2025-12-31",
      "2026-01-01 2026-09-30",
      "2026-10-01 2026-12-31",
      "2027-01-01 2027-12-31",
    ]);
  });
});

describe("the next deadline", () => {
  const books = booksWith({ transactions: [sale] });

  test("is the payment, then the return, then nothing", () => {
    expect(nextDeadline(books, TODAY)).toMatchObject({
      kind: "payment",
      date: "2027-01-31",
      daysLeft: 25,
      isLate: false,
    });
    expect(nextDeadline(marked(books, setPaid), TODAY).kind).toBe("return");
    expect(nextDeadline(marked(marked(books, setPaid), setFiled), TODAY)).toBeNull();
  });

  test("is the oldest one outstanding", () => {
    const behind = booksWith({ transactions: [sale, aTransaction({ ...sale, id: "spring", date: "2026-05-01" })] });
    expect(nextDeadline(behind, TODAY)).toMatchObject({ date: "2026-07-31", isLate: true });
  });

  test("passes over periods with nothing in them", () => {
    expect(nextDeadline(booksWith(), TODAY)).toBeNull();
  });
});

describe("the effect of a change on filed returns", () => {
  const fuel = aTransaction({ categoryId: "vehicle-fuel", gstHstCents: 1300 });
  const car = aUseRecord();
  const books = marked(booksWith({ transactions: [sale, paper, fuel], useRecords: [car] }), setFiled);
  const offBy = (changes) => filedPeriodEffects(books, changes, TODAY).map(({ difference }) => difference.netCents);

  test.each([
    ["a deleted sale", [remove("transaction", sale.id)], [-13000]],
    ["an expense moved to another period", [edit("transaction", { ...paper, date: TODAY })], [1300]],
    ["a larger vehicle share", [edit("useRecord", { ...car, businessQty: 10000 })], [-325]],
    ["a new description", [edit("transaction", { ...paper, description: "Ink" })], []],
    ["an expense in an unfiled period", [edit("transaction", aTransaction({ date: TODAY, gstHstCents: 1300 }))], []],
  ])("%s", (_, changes, expected) => {
    expect(offBy(changes)).toEqual(expected);
  });
});

describe("what a period still needs", () => {
  const adding = (books, transaction) => previewBooks(books, [edit("transaction", transaction)]);

  test.each([
    ["nothing", paper, false],
    ["a blank tax", aTransaction(), true],
    ["a category", { ...paper, categoryId: null }, true],
    ["sorting", { ...paper, classification: "unsorted" }, true],
    ["a vehicle's share", { ...paper, categoryId: "vehicle-fuel" }, true],
  ])("with a line that waits for %s, it is to be checked until it is filed", (_need, line, expected) => {
    const books = booksWith({ transactions: [sale, line] });
    expect(needsChecking(lastQuarter(books))).toBe(expected);
    expect(needsChecking(lastQuarter(marked(books, setFiled)))).toBe(false);
  });

  test("a change between paying and filing says how far the payment is off", () => {
    const paid = marked(booksWith({ transactions: [paper] }), setPaid);
    expect(lastQuarter(paid).sincePayment).toBeNull();
    expect(lastQuarter(adding(paid, sale)).sincePayment).toMatchObject({ netCents: 13000 });
    expect(lastQuarter(adding(paid, { ...sale, gstHstCents: 0 })).sincePayment).toBeNull();
    expect(lastQuarter(marked(adding(paid, sale), setFiled)).sincePayment).toBeNull();
  });

  test("a paid return that is corrected upwards leaves more to pay, and one corrected downwards does not", () => {
    const done = marked(marked(booksWith({ transactions: [sale] }), setFiled), setPaid);
    expect(owesMoreThanPaid(lastQuarter(adding(done, { ...sale, id: "another" })))).toBe(true);
    expect(owesMoreThanPaid(lastQuarter(adding(done, paper)))).toBe(false);
  });
});
