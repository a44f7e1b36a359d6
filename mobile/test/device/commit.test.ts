import { autoCreate, autoEdit, edit, remove, restore } from "@tracker/core/books/change";
import { InvalidRecordError } from "@tracker/core/sync/step";
import { AUTOMATIC_STAMP } from "@tracker/core/sync/version";
import { NotSavedError } from "@/lib/sync/recorder";
import { anAccount, aTransaction } from "../../../core/test/support/records";
import { TestDevice } from "./support/test-device";

const put = (fields) => edit("transaction", aTransaction(fields));
const many = (count, fields = {}) => Array.from({ length: count }, (_, index) => put({ id: `r${index}`, ...fields }));

let device: TestDevice;
beforeEach(async () => (device = await TestDevice.withBusiness()));

test("steps show in the tick that asks for them, and are there after a kill once they resolve", async () => {
  const saving = [device.commit(put({ id: "a" })), device.commit(put({ id: "b" }))];
  expect(device.transactions).toHaveLength(2);
  await Promise.all(saving);
  expect((await device.open()).transactions.map(({ id }) => id)).toEqual(["b", "a"]);
  expect(device.state.waiting).toBe(3);
});

test("one bad record refuses the whole step and names the field", async () => {
  const refusal = await device.commit(put({}), put({ amountCents: 0 })).catch((fault) => fault);
  expect(refusal).toBeInstanceOf(InvalidRecordError);
  expect(refusal.problems).toEqual([{ field: "amountCents", problem: "must_be_above_zero" }]);
  await expect(device.commit(put({ date: "2026-12-17" }))).rejects.toThrow("later than today");
  expect(device.transactions).toEqual([]);
});

test("a failed write takes back its own step and leaves the next", async () => {
  await device.commit(put({ id: "a", description: "Kept" }));
  device.disk.room = 0;
  const failing = device.commit(put({ id: "a", description: "Lost" }), put({ id: "b" }));
  device.onChange = () => void (device.disk.room < 0 && (device.disk.room = Infinity));
  await expect(failing).rejects.toBeInstanceOf(NotSavedError);
  await device.commit(put({ id: "c", description: "Next" }));
  expect(device.transactions.map(({ description }) => description)).toEqual(["Next", "Kept"]);
  expect((await device.open()).transactions).toHaveLength(2);
});

test("an edit rebuilds only the months that it touches", async () => {
  const rows = ["2026-09-01", "2026-10-01", "2026-11-01"].map((date) => put({ id: date, date }));
  await device.commit(edit("account", anAccount()), ...rows);
  const before = device.state.books;
  await device.commit(put({ id: "2026-11-01", date: "2026-10-05" }));
  const after = device.state.books;
  expect([...after.transactionsByMonth.keys()]).toEqual(["2026-10", "2026-09"]);
  expect(after.transactionsByMonth.get("2026-09")).toBe(before.transactionsByMonth.get("2026-09"));
  expect(after.accounts).toBe(before.accounts);
  expect(before.transactionsByMonth.get("2026-11")).toHaveLength(1);
});

test("fields that this version does not know survive an edit and a restart", async () => {
  await device.commit(put({ id: "a", receiptUrl: "kept" }));
  await device.commit(edit("transaction", { ...device.transaction("a"), note: "Edited" }));
  await device.engine.fold();
  expect((await device.open()).transaction("a")).toMatchObject({ receiptUrl: "kept", note: "Edited" });
});

test("a long step reports its progress, and a kill before its last value leaves none of it", async () => {
  const progress = [];
  await device.engine.commit(many(1_500), { onProgress: (done) => progress.push(done) });
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1_500);

  device.disk.writesBeforeDeath = device.disk.keysLike(/journal/).length - 2;
  await expect(device.engine.commit(many(1_500, { note: "x" }))).rejects.toThrow();
  expect((await device.open()).transactions.filter(({ note }) => note === "")).toHaveLength(1_500);
});

describe("automatic writes", () => {
  const bankRow = aTransaction({ id: "bank", classification: "unsorted" });

  test("create once, at stamp zero, and never bring back what was deleted by hand", async () => {
    await device.commit(autoCreate("transaction", bankRow));
    expect(device.transaction("bank").updatedAt).toBe(AUTOMATIC_STAMP);
    await device.commit(remove("transaction", "bank"));
    const receipt = await device.commit(autoCreate("transaction", bankRow), autoEdit("transaction", bankRow));
    expect([receipt.effects, device.transactions]).toEqual([[], []]);
    await device.commit(restore("transaction", "bank"));
    expect(device.state).toMatchObject({ unsortedCount: 1, deleted: [] });
  });

  test("create again what an undo took back", async () => {
    await device.engine.undo(await device.commit(autoCreate("transaction", bankRow)));
    expect(device.state.deleted).toEqual([]);
    await device.commit(autoCreate("transaction", { ...bankRow, description: "Again" }));
    expect(device.transaction("bank").description).toBe("Again");
  });

  test("wait for the shard that holds their id", async () => {
    await device.commit(put({ id: "bank", date: "2020-01-01", note: "Mine" }), put({}));
    await device.engine.fold();
    device.start();
    expect((await device.commit(autoCreate("transaction", bankRow))).effects).toEqual([]);
    expect(device.transaction("bank").note).toBe("Mine");
  });

  test("do nothing when made from a copy that a person has since changed, or when nothing differs", async () => {
    await device.commit(autoCreate("transaction", bankRow));
    const copy = device.transaction("bank");
    expect((await device.commit(autoEdit("transaction", copy))).effects).toEqual([]);
    await device.commit(edit("transaction", { ...copy, classification: "personal" }));
    await device.commit(autoEdit("transaction", { ...copy, classification: "business" }));
    expect(device.transaction("bank").classification).toBe("personal");
  });
});
