import { assembleBooks } from "@tracker/core/books/assemble";
import { buildReport } from "@tracker/core/reports/report";
import { matcherFor, totalsOfMatches } from "@tracker/core/transactions/matches";
import { periodChoices } from "@tracker/core/transactions/periods";
import { contributionOf, figuresBehind } from "@tracker/core/transactions/reconcile";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { aBusiness, aTransaction, aUseRecord, booksWith, TODAY } from "../support/records";
import { aPart, fromBank } from "./support";

const categoryNames = new Map([
  ["office", "Frais de bureau"],
  ["meals", "Repas et représentation"],
]);
const monthsOf = (books, query, text = "") =>
  [...books.transactionsByMonth.values()].map(matcherFor(books, query, { text, categoryNames }));
const found = (books, query, text = "") =>
  monthsOf(books, query, text)
    .flatMap(({ rows }) => rows.map(({ id }) => id))
    .sort();

describe("search", () => {
  const books = booksWith({
    transactions: [
      aTransaction({ id: "cafe", description: "Café Dépôt", categoryId: "meals", amountCents: 413, note: "With Zoë" }),
      aTransaction({ id: "desk", description: "Desk (oak) 50% off", amountCents: 123456 }),
      fromBank({ id: "amazon", description: "AMZN Mktp CA*2K4 WWW.AMAZON.CA", amountCents: 1350 }),
      fromBank({ id: "petro", description: "PETROCAN-7781 TORONTO", categoryId: "office" }),
    ],
  });

  test.each([
    ["CAFE depot", ["cafe"]],
    ["dépôt café", ["cafe"]],
    ["zoe", ["cafe"]],
    ["representation", ["cafe"]],
    ["bureau oak", ["desk"]],
    ["bureau", ["desk"]],
    ["petro-canada", ["petro"]],
    ["(oak) 50%", ["desk"]],
    [".*", []],
    ["13", ["amazon"]],
    ["13.5", ["amazon"]],
    ["13,50", ["amazon"]],
    ["-$113.00", ["petro"]],
    ["$1,234.56", ["desk"]],
    ["1 234,56 $", ["desk"]],
    ["desk 1234", ["desk"]],
    ["7781", ["petro"]],
    ["  ", ["amazon", "cafe", "desk", "petro"]],
  ])("%j finds %j", (text, ids) => expect(found(books, {}, text)).toEqual(ids));
});

describe("filters", () => {
  const payout = aTransaction({
    id: "payout",
    direction: "income",
    amountCents: 904000,
    parts: [
      aPart({ direction: "income", categoryId: "commissions", amountCents: 1130000, gstHstCents: 130000 }),
      aPart({ categoryId: "management-fees", amountCents: 226000, gstHstCents: 26000 }),
    ],
  });
  const books = booksWith({
    useRecords: [aUseRecord({ id: "car" }), aUseRecord({ id: "van", businessQty: 10000 })],
    transactions: [
      payout,
      aTransaction({ id: "blank", date: "2026-09-30", accountId: "visa" }),
      aTransaction({ id: "bare", categoryId: "gone", gstHstCents: 1300 }),
      aTransaction({ id: "own", classification: "personal", ruleId: "rule-1" }),
      aTransaction({ id: "fuel", categoryId: "vehicle-fuel", gstHstCents: 500, pstCents: 700 }),
      aTransaction({ id: "early", date: "2024-05-01", direction: "income", categoryId: "fees", gstHstCents: 1300 }),
    ],
  });

  test.each([
    [{ status: "personal" }, ["own"]],
    [{ category: "office,commissions" }, ["blank", "payout"]],
    [{ group: "vehicle" }, ["fuel"]],
    [{ line: "8871" }, ["payout"]],
    [{ account: "visa" }, ["blank"]],
    [{ account: "visa", start: "2026-10-01" }, []],
    [{ start: "2026-09-30", end: "2026-09-30" }, ["blank"]],
    [{ useRecord: "car" }, ["fuel"]],
    [{ useRecord: "van" }, []],
    [{ rule: "rule-1" }, ["own"]],
    [{ flag: "uncategorized" }, ["bare"]],
    [{ flag: "tax-not-entered" }, ["blank"]],
    [{ flag: "tax-collected" }, ["payout"]],
    [{ flag: "tax-paid" }, ["bare", "fuel", "payout"]],
    [{ flag: "provincial-tax" }, ["fuel"]],
    [{ flag: "tax-while-unregistered" }, ["early"]],
    [{ flag: "use-record-to-choose" }, ["fuel"]],
  ])("%j finds %j", (query, ids) => expect(found(books, query)).toEqual(ids));

  test("a split counts whole, or by the parts that match", () => {
    const totals = (query) => totalsOfMatches(monthsOf(booksWith({ transactions: [payout] }), query));
    expect(totals({})).toEqual({ count: 1, inCents: 904000, outCents: 0 });
    expect(totals({ category: "management-fees" })).toEqual({ count: 1, inCents: 0, outCents: 226000 });
  });

  test("credits tell apart what a return counts and a report leaves out", () => {
    const query = { flag: "tax-paid" } as const;
    expect(figuresBehind(books, query, monthsOf(books, query)).at(-1)).toEqual({
      name: "itcCents",
      isResult: true,
      cents: 26000 + 125 + 1300,
      categorizedCents: 26000 + 125,
      uncategorizedCents: 1300,
    });
    expect(contributionOf(books, query, payout, [payout.parts[1]])).toMatchObject([{ cents: 26000 }]);
  });
});

const CASES = join(__dirname, "../fixtures/tax-cases");

test.each(readdirSync(CASES))("the transactions behind each figure of %s add up to it", (file) => {
  const { business, useRecords = [], transactions, range } = JSON.parse(readFileSync(join(CASES, file), "utf8"));
  const books = assembleBooks({
    business: aBusiness(business),
    useRecords: useRecords.map(aUseRecord),
    transactions: transactions.map((row) => aTransaction({ ...row, parts: row.parts?.map(aPart) })),
  });
  const behind = (filter, ...names) => {
    const query = { ...range, ...filter };
    return figuresBehind(books, query, monthsOf(books, query))
      .filter(({ name }) => names.includes(name))
      .reduce((sum, { categorizedCents }) => sum + categorizedCents, 0);
  };
  const { totals, formLines } = buildReport(books, range);
  expect(totals).toMatchObject({
    incomeCents: behind({ flag: "income" }, "incomeCents"),
    salesCents: behind({ flag: "sales" }, "salesCents"),
    deductibleCents: behind({ flag: "deductions" }, "deductibleCents"),
    collectedCents: behind({ flag: "tax-collected" }, "collectedCents"),
    itcCents: behind({ flag: "tax-paid" }, "itcCents"),
    qstRefundCents: behind({ flag: "provincial-tax" }, "qstRefundCents"),
  });
  for (const { line, cents } of formLines) expect(behind({ line }, "incomeCents", "deductibleCents")).toBe(cents);
});

test("the period filter follows the fiscal year and offers nothing that has not begun", () => {
  const choices = periodChoices("07-01", "2026-03-01", TODAY);
  expect(choices.map(({ id }) => id).join(" ")).toBe(
    "2027-01 2026-12 2027 2027-Q3 2027-Q2 2027-Q1 2026 2026-Q4 2026-Q3 2026-Q2 2026-Q1",
  );
  expect(choices[2].range).toEqual({ start: "2026-07-01", end: "2027-06-30" });
});
