import { entryChanges, mayRepeat } from "@tracker/core/entry/changes";
import { completionsFor, withSorting } from "@tracker/core/entry/completion";
import { duplicateValues, taxOffers } from "@tracker/core/entry/edits";
import { lookAlikeOf } from "@tracker/core/entry/look-alike";
import { blankValues, valuesOf } from "@tracker/core/entry/values";
import { isTaxEntered } from "@tracker/core/records/transaction";
import { aBusiness, anAccount, aTransaction, aUseRecord, booksWith, TODAY } from "../support/records";
import { contextWith, entryOf, filled, HST, problemsOf, typeIn } from "./support";

const ontario = contextWith();
const inProvince = (province) => contextWith({ business: aBusiness({ province }) });
const recordSaved = (context, values, saved?) =>
  (entryChanges(entryOf(context, values), { id: "t", saved, repeatsMonthly: false }, context)[0] as any).record;

describe("reading the form", () => {
  test("an amount and a description are enough", () => {
    expect(entryOf(ontario, filled(ontario, { amount: "80" }))).toMatchObject({
      amountCents: 8000,
      date: TODAY,
      accountId: "account-manual",
      classification: "business",
      businessUsePct: 100,
      gstHstCents: 0,
      taxChoice: null,
    });
  });

  test.each([
    ["1,234.56", 123456],
    ["1 234,56 $", 123456],
    ["$12.5", 1250],
    ["12,50", 1250],
    ["10,000,000.00", 1_000_000_000],
  ])("%s reads as meant in both languages", (amount, cents) => {
    for (const context of [ontario, contextWith({}, ",")]) {
      expect(entryOf(context, filled(context, { amount })).amountCents).toBe(cents);
    }
  });

  test.each([
    [{ amount: "" }, { amount: "is_required" }],
    [{ amount: "0" }, { amount: "must_be_above_zero" }],
    [{ amount: "-5" }, { amount: "must_not_be_negative" }],
    [{ amount: "1e3" }, { amount: "is_not_a_number" }],
    [{ amount: "1.005" }, { amount: "has_more_than_two_decimals" }],
    [{ amount: "10000000.01" }, { amount: "is_above_ten_million" }],
    [{ date: "2027-01-07" }, { date: "is_later_than_today" }],
    [{ date: "2026-02-30" }, { date: "is_not_a_date" }],
    [{ date: "" }, { date: "is_not_a_date" }],
    [{ description: "  " }, { description: "is_required" }],
    [{ description: "x".repeat(121) }, { description: "is_over_120_characters" }],
    [{ note: "x".repeat(2001) }, { note: "is_over_2000_characters" }],
    [{ businessUse: "101" }, { businessUse: "is_not_a_whole_percentage" }],
    [{ businessUse: "33.3" }, { businessUse: "is_not_a_whole_percentage" }],
    [{ gstHst: "10" }, { gstHst: "tax_must_be_less_than_the_amount" }],
    [{ pst: "10" }, { pst: "tax_must_be_less_than_the_amount" }],
  ])("%j is refused at its field", (bad, problems) => {
    expect(problemsOf(ontario, { ...filled(ontario, { amount: "10" }), ...bad })).toEqual(problems);
  });

  test("every problem is named at once", () => {
    const values = { ...blankValues(ontario), date: "2030-01-01", pst: "x" };
    expect(Object.keys(problemsOf(ontario, values)).sort()).toEqual(["amount", "date", "description", "pst"]);
  });

  test("a field that is out of sight does not block the save", () => {
    const bad = { amount: "10", gstHst: "50", businessUse: "x" };
    expect(entryOf(ontario, filled(ontario, bad, { classification: "personal" })).gstHstCents).toBe(0);
    expect(entryOf(ontario, filled(ontario, bad, { categoryId: "transfer" })).businessUsePct).toBe(100);
  });

  test("a saved record comes back unchanged, with the fields that this version does not know", () => {
    const fields = { gstHstCents: 500, pstCents: 700, businessUsePct: 60, externalId: "b1", ruleId: "r", later: 1 };
    const saved = aTransaction({ id: "t", ...fields });
    for (const context of [ontario, contextWith({}, ",")]) {
      expect(recordSaved(context, valuesOf(saved, context.decimalMark), saved)).toMatchObject(saved);
    }
  });

  test("sorting by hand takes a transaction from its rule", () => {
    const saved = aTransaction({ ruleId: "rule-1" });
    const values = valuesOf(saved, ".");
    expect(recordSaved(ontario, { ...values, note: "Receipt in the box" }, saved).ruleId).toBe("rule-1");
    expect(recordSaved(ontario, typeIn(ontario, values, { categoryId: "supplies" }), saved).ruleId).toBeNull();
  });

  test("a bank's row cannot be made to repeat", () => {
    expect([undefined, aTransaction()].map(mayRepeat)).toEqual([true, true]);
    expect([{ origin: "linked" }, { externalId: "x" }, { repeatId: "r" }].map(aTransaction).some(mayRepeat)).toBe(
      false,
    );
  });
});

describe("the tax", () => {
  test("blank is 0 and never entered, while a typed 0 or no tax is entered", () => {
    const entered = (...changes) => isTaxEntered(entryOf(ontario, filled(ontario, { amount: "80" }, ...changes)));
    expect(entered()).toBe(false);
    expect(entered({ gstHst: "9" }, { gstHst: "" })).toBe(false);
    expect(entered({ gstHst: "0" })).toBe(true);
    expect(entered({ taxChoice: { kind: "none" } })).toBe(true);
  });

  test("an accepted suggestion follows the amount, and a typed figure does not", () => {
    const accepted = filled(ontario, { amount: "113" }, { taxChoice: HST });
    expect(accepted.gstHst).toBe("13.00");
    expect(typeIn(ontario, accepted, { amount: "" }, { amount: "226" }).gstHst).toBe("26.00");
    expect(typeIn(ontario, accepted, { gstHst: "12" }, { amount: "226" }, { date: "2026-01-01" }).gstHst).toBe("12");
  });

  test("it follows the rate of the date", () => {
    const halifax = inProvince("NS");
    const values = filled(halifax, { amount: "1000" }, { taxChoice: { ...HST, province: "NS" } });
    expect(values.gstHst).toBe("122.81");
    expect(typeIn(halifax, values, { date: "2025-03-31" }).gstHst).toBe("130.43");
  });

  test("it gives nothing before the registration, and comes back with the date", () => {
    const before = filled(ontario, { amount: "113" }, { taxChoice: HST }, { date: "2024-12-31" });
    expect(taxOffers(before, before.date, ontario)).toEqual([]);
    expect(recordSaved(ontario, before)).toMatchObject({ gstHstCents: 0, taxChoice: null });
    expect(typeIn(ontario, before, { date: "2025-01-01" }).gstHst).toBe("13.00");
  });

  test("both taxes fill both fields, and a typed PST is kept out of the GST's base", () => {
    const bc = inProvince("BC");
    const gstOnly = { ...HST, province: "BC" };
    const both = filled(bc, { amount: "112" }, { taxChoice: { ...gstOnly, both: true } });
    expect(both).toMatchObject({ gstHst: "5.00", pst: "7.00" });
    expect(typeIn(bc, both, { taxChoice: gstOnly })).toMatchObject({ gstHst: "5.33", pst: "" });
    expect(typeIn(bc, both, { taxChoice: null })).toMatchObject({ gstHst: "", pst: "" });
    expect(typeIn(bc, both, { pst: "2" }, { amount: "212" })).toMatchObject({ gstHst: "10.00", pst: "2" });
  });

  test("nothing is offered without an amount, or on what counts nowhere", () => {
    const offers = (...changes) => taxOffers(filled(ontario, ...changes), TODAY, ontario).map((o) => o.gstHstCents);
    expect(offers()).toEqual([]);
    expect(offers({ amount: "113" })).toEqual([1300, 0]);
    expect(offers({ amount: "113", categoryId: "insurance" })).toEqual([0, 1300]);
    expect(offers({ amount: "113", categoryId: "transfer" })).toEqual([]);
  });
});

test("a chosen vehicle is dropped when the date or the category leaves it", () => {
  const context = contextWith({ useRecords: [aUseRecord({ id: "old", endDate: "2026-06-30" })] });
  const values = filled(context, { date: "2026-06-01" }, { categoryId: "vehicle" }, { useRecordId: "old" });
  expect(typeIn(context, values, { categoryId: "vehicle-fuel" }).useRecordId).toBe("old");
  expect(typeIn(context, values, { date: "2026-07-01" }).useRecordId).toBeNull();
  expect(typeIn(context, values, { categoryId: "home" }).useRecordId).toBeNull();
});

test("a duplicate is dated today, at today's rate, in an account that is still in use", () => {
  const accounts = [anAccount({ id: "gone", removed: true }), anAccount()];
  const context = contextWith({ business: aBusiness({ province: "NS" }), accounts });
  const taxChoice = { ...HST, province: "NS" };
  const old = aTransaction({ accountId: "gone", date: "2025-02-01", amountCents: 11400, gstHstCents: 1487, taxChoice });
  expect(duplicateValues(old, context)).toMatchObject({ date: TODAY, gstHst: "14.00", accountId: "account-manual" });
});

describe("completing a description", () => {
  const transactions = [
    aTransaction({ description: "PETRO-CANADA 1234 TORONTO ON", origin: "linked", classification: "unsorted" }),
    aTransaction({ description: "PETRO-CANADA 77", origin: "linked", date: "2026-03-01", categoryId: "vehicle-fuel" }),
    aTransaction({ description: "Café Pétale", date: "2026-05-01", businessUsePct: 60, taxChoice: HST }),
    aTransaction({ description: "Carpet cleaning" }),
    aTransaction({ description: "Peters Design", direction: "income", categoryId: "fees" }),
  ];
  const context = contextWith({ transactions });
  const [petro, cafe, ...others] = completionsFor(context.books, "PET", "expense");

  test("offers each merchant once, whatever the case or accents, with its latest sorting", () => {
    expect(petro).toMatchObject({ description: "Petro-Canada", sorting: { categoryId: "vehicle-fuel" } });
    expect(cafe.description).toBe("Café Pétale");
    expect(others).toEqual([]);
  });

  test("brings the category, the business use and the tax choice", () => {
    const values = withSorting(filled(context, { amount: "22.60" }), cafe.sorting, context);
    expect(values).toMatchObject({ categoryId: "office", businessUse: "60", gstHst: "2.60" });
  });

  test("leaves alone what was already set", () => {
    const typed = filled(context, { amount: "22.60", businessUse: "80" }, { gstHst: "1" });
    expect(withSorting(typed, cafe.sorting, context)).toMatchObject({ businessUse: "80", gstHst: "1" });
    expect(withSorting({ ...typed, categoryId: "meals" }, cafe.sorting, context).categoryId).toBe("meals");
  });
});

test("a look-alike has the same amount in the same account within three days, across a month's end", () => {
  const saved = aTransaction({ date: "2026-11-29" });
  const finds = (fields) =>
    lookAlikeOf(booksWith({ transactions: [saved] }), { ...saved, id: "new", ...fields }) === saved;
  expect([{ date: "2026-12-02" }, { date: "2026-11-26" }].map(finds)).toEqual([true, true]);
  const unlike = [{ date: "2026-12-03" }, { amountCents: 11301 }, { accountId: "other" }, { direction: "income" }];
  expect(unlike.some(finds)).toBe(false);
});
