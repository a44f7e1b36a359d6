import { edit, remove } from "@tracker/core/books/change";
import { rememberedChoices, suggestDestinations } from "@tracker/core/statements/import/destinations";
import { accountEffectsToUndo, importChanges, planImport, totalsOf } from "@tracker/core/statements/import/plan";
import { aLedger } from "../support/ledger";
import { anAccount, aTransaction } from "../support/records";
import { fixture, read } from "./support";

const csv = (...rows) => ["Date,Description,Debit,Credit", ...rows.map((row) => `${row},`)].join("\n");
const COFFEE = "2026-03-02,TIM HORTONS,2.75";

function plan(ledger, file, { into = undefined, choices = {} } = {}) {
  const [books, statement, { versionOf }] = [ledger.books(), read(file, choices), ledger];
  const destinations = suggestDestinations(books, statement, versionOf, into);
  return planImport(books, statement, { destinations, versionOf, nameOf: () => "New" });
}

function importFile(ledger, file, options = {}) {
  const planned = plan(ledger, file, options);
  return {
    ...planned,
    effects: ledger.commit(importChanges(ledger.books(), planned, planned.rows, options.choices ?? {})),
  };
}

const descriptions = (rows) => rows.map(({ description }) => description);

test("what was previewed is what is saved", () => {
  const ledger = aLedger();
  const { rows } = importFile(ledger, fixture("td-visa.csv"));
  expect(totalsOf(rows)).toEqual({
    count: 7,
    range: { start: "2026-03-02", end: "2026-03-24" },
    inCents: 71690,
    outCents: 45943,
  });
  expect(ledger.live("transaction")).toMatchObject(
    rows.map((row) => ({ ...row, origin: "imported", classification: "unsorted" })),
  );
});

test.each(["td-visa.csv", "rbc-french.csv", "ofx-card-xml.ofx", "desjardins-several-accounts.csv"])(
  "%s twice adds nothing",
  (name) => {
    const ledger = aLedger();
    const first = importFile(ledger, fixture(name));
    expect(plan(ledger, fixture(name))).toMatchObject({ rows: [], alreadyImported: first.statement.rows.length });
  },
);

test("an overlapping file adds only what is new, a third identical coffee included", () => {
  const ledger = aLedger();
  importFile(ledger, csv("2026-03-01,ESSO,40", COFFEE, COFFEE));
  const next = plan(ledger, csv("2026-03-03,TIM HORTONS,2.75", COFFEE, COFFEE, COFFEE.toLowerCase()));
  expect(next.rows.map(({ date }) => date)).toEqual(["2026-03-03", "2026-03-02"]);
  expect([next.alreadyImported, next.lookalikes.size]).toEqual([2, 0]);
});

test("a deleted row stays deleted, an edited one stays edited, and undone ones can come back", () => {
  const ledger = aLedger();
  const file = csv(COFFEE, "2026-03-01,ESSO,40", "2026-03-01,STAPLES,9");
  const { effects } = importFile(ledger, file);
  const [coffee, fuel] = ledger.live("transaction");
  ledger.commit([
    remove("transaction", coffee.id),
    edit("transaction", { ...fuel, amountCents: 1, date: "2026-01-01" }),
  ]);
  ledger.undo(effects.filter(({ after }) => after.type === "transaction"));
  expect(accountEffectsToUndo(ledger.books(), effects)).toEqual([]);
  expect(plan(ledger, file)).toMatchObject({
    rows: [{ description: "STAPLES" }],
    deletedBefore: 1,
    alreadyImported: 1,
  });
});

test("an undo takes back the account that the import made, and the file can be imported again", () => {
  const ledger = aLedger();
  const { effects } = importFile(ledger, csv(COFFEE));
  ledger.undo(effects.filter(({ after }) => after.type === "transaction"));
  ledger.undo(accountEffectsToUndo(ledger.books(), effects));
  expect(ledger.live("account")).toHaveLength(1);
  importFile(ledger, csv(COFFEE));
  expect([ledger.live("account").length, ledger.live("transaction").length]).toEqual([2, 1]);
});

describe("rows that resemble a transaction", () => {
  const held = (fields) => aTransaction({ date: "2026-03-01", amountCents: 275, description: "Coffee", ...fields });
  const flagged = (transaction, file = csv(COFFEE, COFFEE)) => {
    const { rows, lookalikes } = plan(aLedger({ transactions: [transaction] }), file);
    expect(rows).toHaveLength(2);
    return lookalikes.size;
  };

  test("are flagged one to one, and kept", () => {
    expect(flagged(held({}))).toBe(1);
    expect(flagged(held({ origin: "linked", description: "Tim Hortons #12" }))).toBe(1);
  });

  test("are not flagged for another amount, direction, week, or another account's merchant", () => {
    for (const other of [{ amountCents: 276 }, { direction: "income" }, { date: "2026-02-20" }, { origin: "linked" }]) {
      expect(flagged(held(other))).toBe(0);
    }
  });

  test("include the same rows in the other format", () => {
    const ledger = aLedger();
    importFile(ledger, fixture("ofx-card-xml.ofx"), { into: "account-manual" });
    const { rows, lookalikes } = plan(ledger, csv("2026-06-29,Creperie Quebec,36.73", COFFEE), {
      into: "account-manual",
    });
    expect(descriptions(rows.filter(({ id }) => lookalikes.has(id)))).toEqual(["Creperie Quebec"]);
  });
});

test("a file's accounts go to the ones with their digits, or to new ones", () => {
  const ledger = aLedger({ accounts: [anAccount(), anAccount({ id: "visa", mask: "1111" })] });
  const { accounts } = importFile(ledger, fixture("rbc-french.csv"), { into: "account-manual" });
  expect(accounts).toMatchObject([
    { isNew: true, account: { institution: "RBC", mask: "0001", type: "chequing" } },
    { isNew: false, account: { id: "visa" } },
  ]);
  expect(descriptions(ledger.live("transaction").filter(({ accountId }) => accountId === "visa"))).toEqual([
    "EXAMPLE HOSTING",
  ]);
});

test("of two accounts with one layout, a file goes to the one that holds its rows", () => {
  const ledger = aLedger({ accounts: [anAccount({ id: "first" }), anAccount({ id: "second" })] });
  const files = { first: csv(COFFEE), second: csv("2026-03-01,ESSO,40") };
  for (const [into, file] of Object.entries(files)) importFile(ledger, file, { into });
  for (const [id, file] of Object.entries(files)) expect(plan(ledger, file).accounts[0].account.id).toBe(id);
});

test("a TD card's file does not go to the TD chequing account, whose columns it shares", () => {
  const ledger = aLedger();
  importFile(ledger, fixture("td-chequing.csv"));
  expect(plan(ledger, fixture("td-visa.csv")).accounts).toMatchObject([{ isNew: true, account: { type: "credit" } }]);
});

test("choices are remembered for that account and layout alone", () => {
  const ledger = aLedger({ accounts: [anAccount(), anAccount({ id: "other" })] });
  const choices = { outIsPositive: true, columns: { description: 1 } };
  const { statement } = importFile(ledger, csv(COFFEE), { into: "account-manual", choices });
  expect(rememberedChoices(ledger.books(), statement.layoutKey, { "": "account-manual" })).toEqual(choices);
  expect(rememberedChoices(ledger.books(), statement.layoutKey, { "": "other" })).toEqual({});
  expect(rememberedChoices(ledger.books(), "ofx", { "": "account-manual" })).toEqual({});
});

test("rules and business-only accounts sort rows as they arrive", () => {
  const rule = {
    id: "rule",
    description: "STAPLES",
    merchantName: "Staples",
    direction: "expense",
    classification: "business",
    categoryId: "office",
    businessUsePct: 100,
  };
  const ledger = aLedger({ accounts: [anAccount({ businessOnly: true })], rules: [rule] });
  importFile(ledger, csv("2026-03-01,STAPLES #12,9", COFFEE), { into: "account-manual" });
  expect(ledger.live("transaction")).toMatchObject([
    { classification: "business", categoryId: "office" },
    { classification: "business", categoryId: null },
  ]);
});
