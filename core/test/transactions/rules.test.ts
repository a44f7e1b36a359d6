import { previewBooks } from "@tracker/core/books/preview";
import { sortOnArrival } from "@tracker/core/transactions/arrival";
import { ruleForm, ruleFormValues, ruleTaxChoices } from "@tracker/core/transactions/rule-form";
import { othersLike, ruleFor, ruleFrom, saveRule, sortAlike } from "@tracker/core/transactions/rules";
import { PERSONAL } from "@tracker/core/transactions/sorting";
import { aBusiness, anAccount, booksWith, TODAY } from "../support/records";
import { after, fromBank, ONTARIO } from "./support";

const FUEL = {
  classification: "business",
  categoryId: "vehicle-fuel",
  businessUsePct: 80,
  taxChoice: ONTARIO,
} as const;

function withRule(sorting, records = {}) {
  const books = booksWith(records);
  return previewBooks(books, saveRule(books, ruleFrom(books, fromBank(), sorting)));
}

describe("a new transaction", () => {
  test("stays unsorted with no rule", () => {
    const row = fromBank();
    expect(sortOnArrival(booksWith(), row)).toBe(row);
  });

  test("is sorted and marked by its merchant's rule, whatever the store and city", () => {
    const books = withRule(FUEL);
    expect(sortOnArrival(books, fromBank({ description: "PETRO CANADA 00917 OTTAWA ON" }))).toMatchObject({
      ...FUEL,
      gstHstCents: 1300,
      ruleId: books.rules[0].id,
    });
  });

  test("is left alone when money goes the other way, or when it is already sorted", () => {
    for (const row of [fromBank({ direction: "income" }), fromBank({ classification: "personal" })]) {
      expect(sortOnArrival(withRule(FUEL), row)).toBe(row);
    }
  });

  test("gets no tax before the registration date, and the rate of its own date", () => {
    const business = aBusiness({ province: "NS", registrationDate: "2025-03-01" });
    const books = withRule({ ...FUEL, taxChoice: { ...ONTARIO, province: "NS" } }, { business });
    const taxOn = (date) => sortOnArrival(books, fromBank({ date, amountCents: 13110 })).gstHstCents;
    expect(["2025-02-28", "2025-03-31", "2025-04-01"].map(taxOn)).toEqual([0, 1710, 1610]);
  });

  test("is Business in a business-only account, even against a Personal rule", () => {
    const accounts = [anAccount({ businessOnly: true })];
    const uncategorized = { classification: "business", categoryId: null };
    expect(sortOnArrival(booksWith({ accounts }), fromBank())).toMatchObject(uncategorized);
    expect(sortOnArrival(withRule(PERSONAL, { accounts }), fromBank())).toMatchObject(uncategorized);
    expect(sortOnArrival(withRule(FUEL, { accounts }), fromBank()).categoryId).toBe("vehicle-fuel");
  });
});

describe("the same for a merchant's other transactions", () => {
  const row = fromBank();
  const other = fromBank({ description: "PETRO-CANADA 77 HAMILTON ON", amountCents: 2260 });
  const typedTax = fromBank({ gstHstCents: 400 });
  const byHand = fromBank({ classification: "personal" });
  const unrelated = [fromBank({ direction: "income" }), fromBank({ description: "STAPLES #12" })];
  const books = booksWith({ transactions: [row, other, typedTax, byHand, ...unrelated] });

  test("reaches only its unsorted ones going the same way", () => {
    expect(new Set(othersLike(books, row, FUEL))).toEqual(new Set([other, typedTax]));
  });

  test("works out each one's tax and keeps tax that was typed", () => {
    const changes = sortAlike(books, othersLike(books, row, FUEL), FUEL);
    expect(after(books, changes, other)).toMatchObject({ categoryId: "vehicle-fuel", gstHstCents: 260, ruleId: null });
    expect(after(books, changes, typedTax).gstHstCents).toBe(400);
  });

  test("gives a category to its Uncategorized ones, but never makes them Personal", () => {
    const bare = fromBank({ classification: "business" });
    const withBare = booksWith({ transactions: [row, bare] });
    expect([othersLike(withBare, row, FUEL), othersLike(withBare, row, PERSONAL)]).toEqual([[bare], []]);
  });

  test("does not carry a typed figure to another amount", () => {
    const changes = sortAlike(books, [other], { ...FUEL, taxChoice: { kind: "typed" } });
    expect(after(books, changes, other).gstHstCents).toBe(0);
    expect(after(books, changes, other).taxChoice).toBeUndefined();
  });

  test("is not offered for cheques, which name no one", () => {
    const cheques = [fromBank({ description: "CHEQUE 104" }), fromBank({ description: "CHEQUE 105" })];
    expect(othersLike(booksWith({ transactions: cheques }), cheques[0], FUEL)).toEqual([]);
  });

  test("as a rule sorts what waits, and never what was sorted by hand", () => {
    const rule = ruleFrom(books, row, FUEL);
    const changes = saveRule(books, rule);
    expect(after(books, changes, other).ruleId).toBe(rule.id);
    expect(after(books, changes, byHand)).toBe(byHand);
  });

  test("as a rule replaces the merchant's earlier one", () => {
    const ruled = withRule(FUEL);
    const { rules } = previewBooks(ruled, saveRule(ruled, ruleFrom(ruled, other, PERSONAL)));
    expect(rules).toMatchObject([{ classification: "personal", merchantName: "Petro-Canada" }]);
  });
});

describe("a rule from a release that read merchants otherwise", () => {
  const stored = (fields) => ({
    id: "rule-old",
    updatedAt: "2026-01-01T00:00:00.000Z",
    description: "PETROCAN-0231 BARRIE ON",
    merchantName: "Petrocan Barrie",
    direction: "expense",
    ...FUEL,
    ...fields,
  });

  test("holds the bank's own words, and matches by today's reading of them", () => {
    expect(withRule(FUEL).rules[0].description).toBe("PETRO-CANADA #4412 TORONTO ON");
    expect(sortOnArrival(booksWith({ rules: [stored({})] }), fromBank()).ruleId).toBe("rule-old");
  });

  test("is replaced in place", () => {
    expect(withRule(PERSONAL, { rules: [stored({})] }).rules).toMatchObject([{ id: "rule-old", ...PERSONAL }]);
  });

  test("gives way to a later one whose merchant is now read as the same", () => {
    const later = stored({ id: "rule-later", description: "PETRO-CANADA 77", updatedAt: "2026-02-01T00:00:00.000Z" });
    for (const rules of [
      [stored({}), later],
      [later, stored({})],
    ]) {
      expect(ruleFor({ rules }, fromBank()).id).toBe("rule-later");
    }
  });

  test("is not overwritten by a rule for a merchant that it was once mistaken for", () => {
    const mistaken = stored({ id: withRule(FUEL).rules[0].id, description: "PETRO PIZZA" });
    const books = withRule(PERSONAL, { rules: [mistaken] });
    const sideOf = (description) => sortOnArrival(books, fromBank({ description })).classification;
    expect(["PETRO PIZZA", "PETRO-CANADA 77"].map(sideOf)).toEqual(["business", "personal"]);
  });
});

describe("a rule's form", () => {
  const books = withRule({ ...FUEL, taxChoice: { ...ONTARIO, province: "BC", both: true } });
  const [rule] = books.rules;
  const read = (typed) =>
    ruleForm(ruleTaxChoices(books, rule, TODAY), ".").safeParse({ ...ruleFormValues(rule), ...typed });

  test("keeps another province's rate through an edit", () => {
    expect(read({ businessUsePct: "50 %" }).data).toEqual({ ...FUEL, businessUsePct: 50, taxChoice: rule.taxChoice });
  });

  test("needs a category and a whole share, unless it is Personal", () => {
    const typed = { categoryId: null, businessUsePct: "12.5" };
    expect(read(typed).error.issues.map(({ message }) => message)).toEqual([
      "is_not_a_whole_percentage",
      "must_be_chosen",
    ]);
    expect(read({ ...typed, classification: "personal" }).data).toEqual(PERSONAL);
  });
});
