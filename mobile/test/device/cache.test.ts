import { edit } from "@tracker/core/books/change";
import { NewerFormatError } from "@/lib/sync/cache";
import { aTransaction } from "../../../core/test/support/records";
import formatOne from "./fixtures/cache-format-1.json";
import { Disk } from "./support/disk";
import { TestDevice } from "./support/test-device";

const put = (fields) => edit("transaction", aTransaction(fields));

test("a cache of format 1 opens whole, with its queue and its refused write", async () => {
  const { userId, key, values } = formatOne;
  const device = await new TestDevice({ userId, key: Buffer.from(key, "base64"), disk: new Disk(values) }).open();
  const { books, deleted, refused, ...counts } = device.state;
  expect(counts).toMatchObject({ downloaded: true, waiting: 2, unsortedCount: 1 });
  expect(books).toMatchObject({ business: { name: "Test Studio" }, accounts: [{ id: "account-manual" }] });
  expect(books.trips).toMatchObject([{ km: 12 }]);
  expect(device.transactions.map(({ description }) => description)).toEqual([
    "Refused",
    "Only in the journal",
    "Folded and still queued",
    "Café synced",
  ]);
  expect(deleted).toMatchObject([{ id: "deleted", life: 1, data: { description: "Deleted" } }]);
  expect(refused).toMatchObject([{ id: "refused", code: "invalid_record" }]);
  expect(device.disk.writes).toBe(0);
});

test("a newer format is refused untouched, whoever signs in", async () => {
  const values = { ...formatOne.values, "books/2/user-9/manifest": "unknown" };
  const device = new TestDevice({ disk: new Disk(values) });
  await expect(device.open()).rejects.toBeInstanceOf(NewerFormatError);
  await expect(device.commit(put({}))).rejects.toBeInstanceOf(NewerFormatError);
  await expect(device.engine.sync()).rejects.toBeInstanceOf(NewerFormatError);
  await device.engine.fold();
  expect(device.disk.snapshot()).toEqual(values);
});

test("storage that cannot be read is not mistaken for a damaged cache", async () => {
  const device = await TestDevice.withBusiness();
  await device.engine.fold();
  const stored = device.disk.snapshot();
  jest.spyOn(device.disk.storage, "get").mockRejectedValueOnce(new Error("database is locked"));
  await expect(device.open()).rejects.toThrow("locked");
  await device.engine.fold();
  expect(device.disk.snapshot()).toEqual(stored);
  expect((await device.open()).state.books.business.name).toBe("Test Studio");
});

test("no stored value passes 512 KiB, with the longest notes in three-byte characters in one month", async () => {
  const device = await TestDevice.withBusiness();
  await device.engine.commit(Array.from({ length: 600 }, () => put({ note: "€".repeat(2_000) })));
  await device.engine.fold();
  expect(Math.max(...[...device.disk.values.values()].map(({ length }) => length))).toBeLessThanOrEqual(512 * 1024);
  expect((await device.open()).transactions).toHaveLength(600);
});

test("a description is nowhere in storage, and a value opens only under its own key name", async () => {
  const device = await TestDevice.withBusiness();
  await device.commit(put({ id: "a", description: "MARKER-7391" }));
  await device.engine.fold();
  for (const [key, value] of device.disk.values) {
    expect(key + value + Buffer.from(value, "base64").toString("latin1")).not.toMatch(/MARKER|Test Studio/);
  }
  const [first, second] = device.disk.keysLike(/journal/);
  device.disk.values.set(first, device.disk.values.get(second));
  expect((await device.open()).state.waiting).toBe(1);
});

test("the newest month shows first, and the unsorted count already includes the oldest", async () => {
  const device = await TestDevice.withBusiness();
  await device.commit(put({ date: "2019-03-01", classification: "unsorted" }), put({ date: "2022-05-01" }), put({}));
  await device.engine.fold();
  // As after a sync: the journal has been answered, so only the shards hold the rows.
  for (const key of device.disk.keysLike(/journal/)) device.disk.values.delete(key);
  const states = [];
  device.onChange = () => void states.push(device.state);
  await device.open();
  expect([...states[0].books.transactionsByMonth.keys()]).toEqual(["2026-11"]);
  expect(states[0]).toMatchObject({ loaded: false, unsortedCount: 1 });
  expect(states.at(-1)).toMatchObject({ loaded: true, unsortedCount: 1 });
});

test("a kill after any write of a fold loses nothing, and the next fold leaves no litter", async () => {
  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    const device = await TestDevice.withBusiness();
    await device.commit(put({ id: "moved", date: "2026-10-01" }), put({ id: "still", date: "2026-10-02" }));
    await device.engine.fold();
    await device.commit(put({ id: "moved", date: "2026-11-01" }));
    device.disk.writesBeforeDeath = writes;
    await device.engine.fold().catch(() => undefined);
    wasKilled = device.disk.isDead;

    expect((await device.open()).transactions.map(({ date }) => date)).toEqual(["2026-11-01", "2026-10-02"]);
    await device.engine.fold();
    expect(device.disk.keysLike(/shard/)).toHaveLength(3);
  }
});
