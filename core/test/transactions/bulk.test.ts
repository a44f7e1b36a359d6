import { checkRecord } from "@tracker/core/records/record-types";
import { bulkChanges, startsWithTax } from "@tracker/core/transactions/bulk";
import fc from "fast-check";
import { aBusiness, aTransaction, booksWith, TODAY } from "../support/records";
import { after, aPart, fromBank, ONTARIO } from "./support";

function edited(row, bulk) {
  const books = booksWith({ transactions: [row] });
  return after(books, bulkChanges(books, [row], bulk), row);
}
const category = (categoryId, withTax = false) => ({ kind: "category", categoryId, withTax }) as const;

test("a transaction that is already so is not written", () => {
  const same = [
    { kind: "classify", classification: "business" },
    category("office"),
    { kind: "business-use", businessUsePct: 100 },
    { kind: "account", accountId: "account-manual" },
  ] as const;
  expect(same.flatMap((bulk) => bulkChanges(booksWith(), [aTransaction()], bulk))).toEqual([]);
});

test("a category marks it Business, with the tax if asked, and takes a rule's mark off", () => {
  expect(edited(fromBank({ ruleId: "rule-1" }), category("office", true))).toMatchObject({
    classification: "business",
    gstHstCents: 1300,
    ruleId: null,
  });
  expect(edited(fromBank(), category("office")).gstHstCents).toBe(0);
});

test("suggested tax leaves with a category that is not usually taxed, and typed tax stays", () => {
  expect(edited(aTransaction({ gstHstCents: 1300, taxChoice: ONTARIO }), category("insurance")).gstHstCents).toBe(0);
  expect(edited(aTransaction({ gstHstCents: 1300 }), category("insurance")).gstHstCents).toBe(1300);
  const untaxed = aTransaction({ categoryId: "insurance", taxChoice: { kind: "none" } });
  expect(edited(untaxed, category("office")).taxChoice).toBeNull();
});

test("the suggested tax fills only blanks on registered business lines", () => {
  const taxOf = (fields) => edited(aTransaction(fields), { kind: "suggested-tax" }).gstHstCents;
  expect(taxOf({})).toBe(1300);
  expect(taxOf({ gstHstCents: 200 })).toBe(200);
  const untouched = [
    { taxChoice: { kind: "none" } },
    { categoryId: "insurance" },
    { classification: "personal" },
    { date: "2024-06-01" },
  ];
  expect(untouched.map(taxOf)).toEqual([0, 0, 0, 0]);
});

test("a split keeps its settled parts", () => {
  const split = aTransaction({ parts: [aPart({ classification: "personal" }), aPart({ categoryId: null })] });
  expect(edited(split, { kind: "classify", classification: "business" })).toBe(split);
  expect(edited(split, { kind: "business-use", businessUsePct: 50 })).toBe(split);
  expect(edited(split, category("meals")).parts).toEqual([split.parts[0], aPart({ categoryId: "meals" })]);
});

test("the tax box for many starts ticked only if it would for each", () => {
  expect(startsWithTax(booksWith(), [fromBank(), fromBank()])).toBe(true);
  expect(startsWithTax(booksWith(), [fromBank(), aTransaction()])).toBe(false);
});

test("no bulk edit makes a record that the store would refuse", () => {
  const bulk = fc.constantFrom<any>(category("office", true), category("tips", true), { kind: "suggested-tax" });
  const province = fc.constantFrom("ON", "QC", "BC", "NS");
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 300 }), fc.nat(299), province, bulk, (amountCents, pst, province, bulk) => {
      const row = aTransaction({ amountCents, pstCents: pst < amountCents ? pst : 0 });
      const books = booksWith({ business: aBusiness({ province }), transactions: [row] });
      const result = after(books, bulkChanges(books, [row], bulk), row);
      expect(checkRecord("transaction", result, TODAY).ok).toBe(true);
      if (row.pstCents) expect(result.pstCents).toBe(row.pstCents);
    }),
    { seed: 3, numRuns: 300 },
  );
});
