import { autoCreate, autoEdit, edit, remove, restore } from "@tracker/core/books/change";
import fc from "fast-check";
import { aTransaction, aUseRecord } from "../../../core/test/support/records";
import { TestDevice } from "./support/test-device";

const id = fc.constantFrom("a", "b", "c", "d");

const transaction = fc
  .record({
    id,
    date: fc.constantFrom("2026-09-30", "2026-10-01", "2026-11-10"),
    amountCents: fc.integer({ min: 1, max: 3 }),
    classification: fc.constantFrom("business", "personal", "unsorted"),
  })
  .map(aTransaction);

const change = fc.oneof(
  fc
    .tuple(fc.constantFrom(edit, edit, autoEdit, autoCreate), transaction)
    .map(([kind, row]) => kind("transaction", row)),
  fc
    .tuple(fc.constantFrom(remove, restore), fc.constantFrom("transaction", "useRecord"), id)
    .map(([kind, ...at]) => kind(...at)),
  fc.record({ id, businessQty: fc.nat(3) }).map((fields) => edit("useRecord", aUseRecord(fields))),
);

const steps = fc.array(fc.array(change, { minLength: 1, maxLength: 4 }), { maxLength: 12 });

/** All that a person can see. An undo is a new write, so only its stamps may differ. */
function seen({ state: { books, deleted, unsortedCount } }: TestDevice) {
  const deletedRows = deleted.map(({ data }) => data).sort((a, b) => a.id.localeCompare(b.id));
  const all = { ...books, transactionsByMonth: [...books.transactionsByMonth], deletedRows, unsortedCount };
  return JSON.parse(JSON.stringify(all, (key, value) => (["updatedAt", "writeId"].includes(key) ? undefined : value)));
}

test("any run of steps, undone in reverse, passes back through the same books exactly", async () => {
  const property = fc.asyncProperty(steps, steps, async (earlier, run) => {
    let now = Date.parse("2026-12-01");
    const device = await TestDevice.withBusiness({ now: () => (now += 1) });
    for (const step of earlier) await device.commit(...step);
    const trail = [];
    for (const step of run) trail.push({ before: seen(device), receipt: await device.commit(...step) });
    for (const { before, receipt } of trail.reverse()) {
      expect(await device.engine.undo(receipt)).toBe(0);
      expect(seen(device)).toEqual(before);
    }
    const undone = seen(device);
    expect(seen(await device.open())).toEqual(undone);
  });
  await fc.assert(property, { seed: 20_270_106, numRuns: 300 });
});

test("an undo skips, and counts, the records that have changed since", async () => {
  const device = await TestDevice.withBusiness();
  const rows = ["a", "b", "c"].map((name) => aTransaction({ id: name, classification: "unsorted" }));
  await device.commit(...rows.map((row) => edit("transaction", row)));
  const sorting = await device.commit(
    ...rows.map((row) => edit("transaction", { ...row, classification: "personal" })),
  );
  await device.commit(edit("transaction", { ...device.transaction("a"), note: "Since" }), remove("transaction", "b"));

  expect(await device.engine.undo(sorting)).toBe(2);
  expect(device.transactions).toMatchObject([
    { id: "c", classification: "unsorted" },
    { id: "a", classification: "personal", note: "Since" },
  ]);
});
