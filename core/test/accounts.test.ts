import { canRemoveAccount, openAccounts, removeAccount, setBusinessOnly } from "@tracker/core/accounts/accounts";
import { abandonedLinks, accountsToRelink, adoptLink, forgetLink } from "@tracker/core/banks/linked-accounts";
import { takeFetched } from "@tracker/core/banks/linked-rows";
import { edit, remove } from "@tracker/core/books/change";
import { aLedger } from "./support/ledger";
import { anAccount, aTransaction, TODAY } from "./support/records";
import { aPart } from "./transactions/support";

const NOW = `${TODAY}T16:00:00.000Z`;
const bankAccount = (externalId) => ({
  externalId,
  name: externalId,
  institution: "Bank",
  mask: "1234",
  type: "credit",
});
const bankRow = (externalId, fields = {}) => ({
  externalId,
  date: "2027-01-02",
  description: "Coffee",
  amountCents: 275,
  direction: "expense",
  currency: "CAD",
  ...fields,
});

function link(ledger, linkId = "link", names = ["visa"]) {
  ledger.commit(adoptLink(ledger.books(), { linkId, accounts: names.map(bankAccount), leftOut: [] }, "sample"));
  return ledger;
}

function refresh(ledger, transactions, linkId = "link") {
  const sync = transactions
    ? { status: "active", accounts: [{ externalId: "visa", transactions }] }
    : { status: "needs_reauth" };
  const fetched = takeFetched(ledger.books(), linkId, sync, { now: NOW, today: TODAY, versionOf: ledger.versionOf });
  ledger.commit(fetched.changes);
  return fetched;
}

const linked = (ledger, name = "visa") =>
  openAccounts(ledger.books().accounts).find(({ externalId }) => externalId === name);
const removeLinked = (ledger, transactions, name = "visa") =>
  ledger.commit(removeAccount(ledger.books(), linked(ledger, name), transactions, TODAY));

describe("fetching", () => {
  test("keeps two identical coffees, and ignores a repeated id and other currencies", () => {
    const ledger = link(aLedger());
    const rows = [bankRow("a"), bankRow("b"), bankRow("a"), bankRow("c", { currency: "USD" })];
    expect(refresh(ledger, rows)).toMatchObject({ added: 2, foreign: 1 });
    expect(refresh(ledger, rows).added).toBe(0);
    expect(ledger.live("transaction")).toMatchObject([{ externalId: "a", origin: "linked" }, { externalId: "b" }]);
    expect(linked(ledger).lastSyncAt).toBe(NOW);
  });

  test("gives a row the same id on two devices", () => {
    const [one, other] = [link(aLedger()), link(aLedger())];
    for (const ledger of [one, other]) refresh(ledger, [bankRow("a")]);
    expect(one.live("transaction")[0].id).toBe(other.live("transaction")[0].id);
  });

  test("never undoes sorting or a deletion", () => {
    const ledger = link(aLedger());
    refresh(ledger, [bankRow("a"), bankRow("b")]);
    const [sorted, deleted] = ledger.live("transaction");
    ledger.commit([edit("transaction", { ...sorted, classification: "personal" }), remove("transaction", deleted.id)]);
    refresh(ledger, [bankRow("a"), bankRow("b")]);
    expect(ledger.live("transaction")).toMatchObject([{ id: sorted.id, classification: "personal" }]);
  });

  test("shortens a long description, and is not stopped by a row that cannot be kept", () => {
    const ledger = link(aLedger());
    refresh(ledger, [
      bankRow("a", { amountCents: 0 }),
      bankRow("b", { date: "2099-01-01" }),
      bankRow("c", { description: "x".repeat(500) }),
    ]);
    expect(ledger.live("transaction").map(({ description }) => description.length)).toEqual([120]);
  });
});

describe("relinking", () => {
  test("an expired link is one banner, and relinking keeps the user's name and doubles nothing", () => {
    const ledger = link(aLedger(), "link", ["visa", "chequing"]);
    refresh(ledger, [bankRow("a")]);
    ledger.commit([edit("account", { ...linked(ledger), name: "Studio card" })]);
    refresh(ledger, undefined);
    expect(accountsToRelink(ledger.books().accounts)).toHaveLength(1);
    link(ledger, "link", ["visa"]);
    expect(linked(ledger)).toMatchObject({ name: "Studio card", linkStatus: "active" });
    expect(linked(ledger, "chequing").linkStatus).toBe("disconnected");
    expect(refresh(ledger, [bankRow("a")]).added).toBe(0);
  });

  test("does not bring back an account that was removed from the link", () => {
    const ledger = link(aLedger(), "link", ["visa", "chequing"]);
    removeLinked(ledger, "keep");
    expect(abandonedLinks(ledger.books())).toEqual([]);
    expect(linked(link(ledger, "link", ["visa", "chequing"]))).toBeUndefined();
    expect(refresh(ledger, [bankRow("a")]).added).toBe(0);
  });

  test.each(["keep", "delete"])(
    "after removing with %s, a new link leaves each row in the books once",
    (transactions) => {
      const ledger = link(aLedger());
      refresh(ledger, [bankRow("a")]);
      removeLinked(ledger, transactions);
      expect(abandonedLinks(ledger.books())).toEqual(["link"]);
      ledger.commit(forgetLink(ledger.books(), "link"));
      expect(abandonedLinks(ledger.books())).toEqual([]);
      refresh(link(ledger, "second"), [bankRow("a")], "second");
      expect(ledger.live("transaction")).toMatchObject([{ accountId: linked(ledger).id }]);
    },
  );
});

test("business only sorts what waits in that account, and leaves what was sorted", () => {
  const transactions = [
    aTransaction({ classification: "unsorted" }),
    aTransaction({ classification: "personal" }),
    aTransaction({ classification: "unsorted", accountId: "other" }),
  ];
  const ledger = aLedger({ transactions });
  ledger.commit(setBusinessOnly(ledger.books(), ledger.live("account")[0], true));
  expect(ledger.live("transaction").map(({ classification }) => classification)).toEqual([
    "business",
    "personal",
    "unsorted",
  ]);
});

test("business only sorts the waiting part of a split, and leaves its personal part", () => {
  const parts = [aPart({ classification: "unsorted", categoryId: null }), aPart({ classification: "personal" })];
  const ledger = aLedger({ transactions: [aTransaction({ classification: "unsorted", parts })] });
  ledger.commit(setBusinessOnly(ledger.books(), ledger.live("account")[0], true));
  expect(ledger.live("transaction")).toMatchObject([
    { classification: "business", parts: [{ classification: "business" }, { classification: "personal" }] },
  ]);
});

test("removing an account stops its monthly repeats, and the last account stays", () => {
  const repeats = [{ ...aTransaction(), firstDate: "2026-01-01" }];
  const ledger = aLedger({ accounts: [anAccount(), anAccount({ id: "other" })], repeats });
  expect(canRemoveAccount(ledger.books())).toBe(true);
  ledger.commit(removeAccount(ledger.books(), ledger.live("account")[0], "keep", TODAY));
  expect(ledger.live("repeat")).toMatchObject([{ stoppedOn: TODAY }]);
  expect(canRemoveAccount(ledger.books())).toBe(false);
});
