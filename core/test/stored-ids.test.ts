// Users' records hold these ids, and the app derives them again to know what it already has. If one changes, a statement
// is imported twice, a deleted row returns or a choice is forgotten. So mend the code, or migrate: never only the fixture.
import { unusedAccountId } from "@tracker/core/accounts/accounts";
import { takeFetched } from "@tracker/core/banks/linked-rows";
import { startingIds } from "@tracker/core/business-use/records";
import { BUILT_IN_CATEGORIES } from "@tracker/core/categories/catalogue";
import { dueRepeats, repeatIdFor } from "@tracker/core/entry/repeats";
import { filingPeriods } from "@tracker/core/sales-tax/periods";
import { rowIdentifier } from "@tracker/core/statements/import/row-ids";
import { idOf } from "@tracker/core/sync/step";
import stored from "./fixtures/stored-ids.json";
import { fixture, read } from "./statements/support";
import { anAccount, aTransaction, booksWith, TODAY } from "./support/records";

test.each(Object.entries(stored.statements))("%s keeps its layout's key, and its accounts' and rows'", (name, ids) => {
  const { layoutKey, rows, format } = read(fixture(name));
  const idOfRow = rowIdentifier(format);
  const accountKeys = new Set(rows.flatMap(({ account }) => account.key || []));
  expect([layoutKey, ...accountKeys, ...rows.map((row) => idOfRow("account-manual", row))].join(" ")).toBe(ids);
});

test("a linked row, a repeat, a period, a home and an account keep their ids", () => {
  const linked = anAccount({ id: "linked", linkId: "link", externalId: "feed-1" });
  const row = { ...aTransaction({ externalId: "row-1" }), currency: "CAD" };
  const { changes } = takeFetched(
    booksWith({ accounts: [linked] }),
    "link",
    { status: "active", accounts: [{ externalId: "feed-1", transactions: [row] }] },
    { now: `${TODAY}T12:00:00.000Z`, today: TODAY, versionOf: () => undefined },
  );
  const repeat = { ...aTransaction(), id: "repeat-1", firstDate: "2026-11-30" };
  expect({
    linkedRow: idOf(changes.at(-1)),
    repeat: repeatIdFor("row-1"),
    repeatedMonth: idOf(dueRepeats(booksWith({ repeats: [repeat] }), TODAY, () => false)[0]),
    period: filingPeriods(booksWith(), TODAY).find(({ start }) => start === "2026-10-01").id,
    home: startingIds("home", 2026, 1, () => false)[0],
    account: unusedAccountId(booksWith(), "feed-1"),
  }).toEqual(stored.records);
});

test("no built-in category is renamed or removed", () => {
  expect(BUILT_IN_CATEGORIES.map(({ id }) => id)).toEqual(expect.arrayContaining(stored.categories.split(" ")));
});
