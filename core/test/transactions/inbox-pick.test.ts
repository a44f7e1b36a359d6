import { pickFor, startingTick } from "@tracker/core/transactions/inbox-pick";
import { uncategorizedRows, unsortedRows } from "@tracker/core/transactions/piles";
import { typedTaxForm } from "@tracker/core/transactions/small-forms";
import { aBusiness, aTransaction, booksWith } from "../support/records";
import { aPart, fromBank, ONTARIO } from "./support";

const NONE = { kind: "none" };
const pick = (books, row, categoryId, tick = {}) => {
  const start = startingTick(books, row);
  return pickFor(books, row, categoryId, start && { ...start, ...tick }).row;
};
const sortedBefore = (fields, records = {}) =>
  booksWith({
    transactions: [fromBank({ date: "2026-10-01", classification: "business", categoryId: "office", ...fields })],
    ...records,
  });

test("a bank row starts ticked and records the tax inside its amount", () => {
  expect(pick(booksWith(), fromBank(), "office")).toMatchObject({
    classification: "business",
    categoryId: "office",
    gstHstCents: 1300,
    taxChoice: ONTARIO,
  });
});

test("a typed row starts unticked, and its tax stays as never entered", () => {
  const row = pick(booksWith(), aTransaction({ classification: "unsorted" }), "office");
  expect([row.gstHstCents, row.taxChoice]).toEqual([0, undefined]);
});

test("there is no box on a day when the business was not registered", () => {
  expect(startingTick(booksWith(), fromBank({ date: "2024-12-31" }))).toBeNull();
  expect(pick(booksWith(), fromBank({ date: "2024-12-31" }), "office").gstHstCents).toBe(0);
});

test("it starts unticked after no tax at that merchant, and goes on remembering", () => {
  expect(pick(sortedBefore({ taxChoice: NONE }), fromBank(), "office")).toMatchObject({
    gstHstCents: 0,
    taxChoice: NONE,
  });
});

test("it offers the rate last chosen for the merchant, and both taxes in Quebec", () => {
  const books = sortedBefore({ taxChoice: { ...ONTARIO, province: "BC", both: true } });
  expect(pick(books, fromBank({ amountCents: 11200 }), "office")).toMatchObject({ gstHstCents: 500, pstCents: 700 });
  const quebec = booksWith({ business: aBusiness({ province: "QC" }) });
  expect(pick(quebec, fromBank({ amountCents: 114975 }), "office")).toMatchObject({
    gstHstCents: 5000,
    pstCents: 9975,
  });
});

test("a category that is not usually taxed records none, unless the user set the tax", () => {
  expect(pick(booksWith(), fromBank(), "insurance")).toMatchObject({ gstHstCents: 0, taxChoice: NONE });
  expect(pick(booksWith(), fromBank(), "insurance", { setBy: "user" }).gstHstCents).toBe(1300);
  expect(pick(booksWith(), fromBank({ gstHstCents: 250 }), "insurance").gstHstCents).toBe(250);
});

test("unticking records no tax", () => {
  expect(pick(booksWith(), fromBank(), "office", { isTicked: false, setBy: "user" }).taxChoice).toEqual(NONE);
});

test("the merchant's last share comes with the same category only", () => {
  const books = sortedBefore({ businessUsePct: 60 });
  expect(["office", "supplies"].map((id) => pick(books, fromBank(), id).businessUsePct)).toEqual([60, 100]);
});

test("no pick leaves it Business and Uncategorized, with no invented credit", () => {
  const row = pick(booksWith(), fromBank(), null);
  expect(row).toMatchObject({ classification: "business", categoryId: null, gstHstCents: 0 });
  expect(uncategorizedRows(booksWith({ transactions: [row] }))).toEqual([row]);
});

test("a split waits while a part is unsorted, and a pick settles that part alone", () => {
  const split = fromBank({ parts: [aPart(), aPart({ classification: "unsorted", categoryId: null })] });
  expect(unsortedRows(booksWith({ transactions: [split] }))).toEqual([split]);
  const row = pick(booksWith(), split, "supplies");
  expect(row.classification).toBe("business");
  expect(row.parts).toMatchObject([aPart(), { categoryId: "supplies", gstHstCents: 650 }]);
});

test("typed tax is read as people type it, and must fit in the amount", () => {
  const read = (gstHstCents, pstCents = "") => typedTaxForm(fromBank(), ".").safeParse({ gstHstCents, pstCents });
  expect(read("12,50 $").data).toEqual({ taxChoice: { kind: "typed" }, gstHstCents: 1250, pstCents: 0 });
  expect(read("").data.taxChoice).toEqual(NONE);
  expect(read("100", "13").error.issues).toMatchObject([{ message: "tax_must_be_less_than_the_amount" }]);
  expect(read("abc").error.issues).toMatchObject([{ path: ["gstHstCents"], message: "is_not_a_number" }]);
});
