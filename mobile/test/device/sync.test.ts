import { randomBytes } from "node:crypto";
import { autoCreate, autoEdit, edit, remove, restore } from "@tracker/core/books/change";
import { ApiError, unreachable } from "@/lib/api/api-error";
import { aTransaction } from "../../../core/test/support/records";
import { nodeCipher } from "./support/node-cipher";
import { DAY, SyncServer } from "./support/sync-server";
import { TestDevice } from "./support/test-device";

const put = (fields) => edit("transaction", aTransaction(fields));

let server: SyncServer;
let phone: TestDevice;
let laptop: TestDevice;

async function syncAll() {
  for (const { engine } of [phone, laptop, phone]) await engine.sync();
}

beforeEach(async () => {
  server = await SyncServer.start();
  const { token, user } = await server.signIn("owner@example.com");
  const setup = () => ({ userId: user.id, remote: server.remote(() => token), now: () => server.now });
  phone = await TestDevice.withBusiness(setup());
  laptop = await new TestDevice(setup()).open();
  await phone.commit(put({ id: "a", description: "First" }));
  await syncAll();
});

afterEach(() => server.stop());

test("the later edit wins whichever arrives first, though its device's clock is a year behind", async () => {
  laptop.now = () => server.now - 365 * DAY;
  await laptop.engine.sync();
  server.now += 10_000;
  await phone.commit(put({ id: "a", description: "Earlier" }));
  server.now += 10_000;
  await laptop.commit(put({ id: "a", description: "Later" }));
  await laptop.engine.sync();
  await syncAll();
  expect([phone, laptop].map((device) => device.transaction("a").description)).toEqual(["Later", "Later"]);
});

test("a rule and a second import lose to a person's earlier choice", async () => {
  const row = aTransaction({ id: "bank", classification: "unsorted" });
  await phone.commit(autoCreate("transaction", row));
  await phone.commit(edit("transaction", { ...row, classification: "personal" }));
  server.now += DAY;
  await laptop.commit(autoCreate("transaction", row), autoEdit("transaction", { ...row, classification: "business" }));
  await syncAll();
  expect(laptop.transaction("bank").classification).toBe("personal");
});

test("an edit that meets a deletion leaves the row deleted, and is what a restore brings back", async () => {
  await phone.commit(remove("transaction", "a"));
  await laptop.commit(put({ id: "a", description: "Edited meanwhile" }));
  await syncAll();
  expect([phone.transactions, laptop.transactions]).toEqual([[], []]);
  await laptop.commit(restore("transaction", "a"));
  await syncAll();
  expect(phone.transaction("a").description).toBe("Edited meanwhile");
});

test("an idle poll and a write's own echo change nothing on screen, and the poll nothing on disk", async () => {
  await phone.commit(put({ id: "b" }));
  const { books, revision } = phone.state;
  await phone.engine.sync();
  await phone.engine.fold();
  const { writes } = phone.disk;
  server.now += 3_000;
  await phone.engine.sync();
  await phone.engine.fold();
  expect(phone.state.books).toBe(books);
  expect([phone.state.revision, phone.disk.writes]).toEqual([revision, writes]);
});

test("a deleted row is erased from the device after 30 days of the server's time, not of its own", async () => {
  const storedText = async () => {
    await phone.engine.sync();
    await phone.engine.fold();
    const opened = [...phone.disk.values].map(([key, value]) => nodeCipher(phone.key).unseal(value, key));
    return (await Promise.all(opened)).join();
  };
  await phone.commit(remove("transaction", "a"));
  await syncAll();
  phone.now = () => server.now + 365 * DAY;
  server.now += 29 * DAY;
  expect(await storedText()).toContain("First");
  server.now += DAY;
  expect(await storedText()).not.toContain("First");
  expect(phone.state.deleted).toEqual([]);
  expect((await phone.commit(autoCreate("transaction", aTransaction({ id: "a" })))).effects).toEqual([]);
});

test("contents that the server has erased are sent again when another device restores an older copy", async () => {
  await phone.commit(put({ id: "a", description: "Newer" }), remove("transaction", "a"));
  await phone.engine.sync();
  await laptop.commit(remove("transaction", "a"), restore("transaction", "a"));
  server.now += 31 * DAY;
  await laptop.engine.sync();
  await phone.engine.sync();
  await laptop.engine.sync();
  expect([phone, laptop].map((device) => device.transaction("a").description)).toEqual(["Newer", "Newer"]);
});

test("thousands of changes go in batches, and a second device downloads them in pages", async () => {
  const push = jest.spyOn(phone.remote, "push");
  await phone.engine.commit(Array.from({ length: 2_300 }, () => put({})));
  await syncAll();
  expect(push.mock.calls.map(([operations]) => operations.length)).toEqual([500, 500, 500, 500, 300]);
  expect(laptop.transactions).toEqual(phone.transactions);
});

test("a batch that is refused as too large is sent in halves", async () => {
  const { push } = phone.remote;
  phone.remote.push = (operations, history) =>
    operations.length > 2 ? Promise.reject(new ApiError("too_large", "Too large.", 413)) : push(operations, history);
  await phone.engine.commit(Array.from({ length: 9 }, () => put({})));
  await syncAll();
  expect([laptop.transactions.length, phone.state.refused]).toEqual([10, []]);
});

test("batches shrink while the server is out of reach, and grow back", async () => {
  const push = jest.spyOn(phone.remote, "push");
  await phone.engine.commit(Array.from({ length: 1_275 }, () => put({})));
  for (let outage = 0; outage < 12; outage++) {
    push.mockRejectedValueOnce(unreachable());
    await expect(phone.engine.sync()).rejects.toThrow();
  }
  push.mockClear();
  await phone.engine.sync();
  expect(push.mock.calls.map(([operations]) => operations.length)).toEqual([25, 50, 100, 200, 400, 500]);
});

describe("unsent changes", () => {
  const ids = (device) => device.transactions.map(({ id }) => id).sort();
  const damageStep = (at) => phone.disk.damage(phone.disk.keysLike(/journal/)[at]);

  beforeEach(async () => {
    await phone.engine.fold();
    for (const id of ["b", "c", "d"]) await phone.commit(put({ id }));
  });

  test("outlive a damaged neighbour, whose loss is told until it is acknowledged", async () => {
    damageStep(1);
    expect((await phone.open()).state.lostChanges).toBe(true);
    await syncAll();
    await phone.engine.fold();
    expect(ids(laptop)).toEqual(["a", "b", "d"]);
    expect((await phone.open()).state.lostChanges).toBe(true);
    await phone.engine.acknowledgeLoss();
    expect([phone.state.lostChanges, (await phone.open()).state.lostChanges]).toEqual([false, false]);
  });

  test("are sent from their shard when their folded step is damaged, with no alarm", async () => {
    await phone.engine.fold();
    damageStep(1);
    await phone.open();
    await syncAll();
    expect([ids(laptop), phone.state.lostChanges]).toEqual([["a", "b", "c", "d"], false]);
  });

  test("are told as lost with the key, but a key lost with nothing unsent is no alarm", async () => {
    for (const device of [phone, laptop]) {
      await device.engine.fold();
      device.key = randomBytes(32);
      await (await device.open()).engine.sync();
    }
    expect([ids(phone), phone.state.lostChanges, laptop.state.lostChanges]).toEqual([["a"], true, false]);
  });

  test("are all that another user's sign-in leaves of the books, and are sent on their owner's return", async () => {
    await phone.engine.fold();
    const other = await new TestDevice({ disk: phone.disk, key: phone.key }).open();
    expect([other.state.books, other.state.waiting]).toEqual([undefined, 0]);
    expect(phone.disk.keysLike(/shard|manifest/)).toEqual([]);
    await phone.open();
    await syncAll();
    expect([ids(phone), ids(laptop)]).toEqual(Array(2).fill(["a", "b", "c", "d"]));
  });
});

describe("a write that the server refuses", () => {
  beforeEach(async () => {
    phone.now = () => server.now + 10 * DAY;
    await phone.commit(put({ id: "a", date: "2026-12-20" }), put({ id: "new", date: "2026-12-20" }), put({ id: "b" }));
    await syncAll();
  });

  test("is set aside, also across a restart, and does not hold up the rest", async () => {
    await phone.engine.fold();
    expect((await phone.open()).state).toMatchObject({
      waiting: 0,
      refused: ["a", "new"].map((id) => ({ type: "transaction", id, message: "date: is later than today" })),
    });
    expect(laptop.transactions.map(({ id }) => id).sort()).toEqual(["a", "b"]);
  });

  test("outlives another user's sign-in, and is told as lost if its shard is damaged", async () => {
    await phone.engine.fold();
    await new TestDevice({ disk: phone.disk, key: phone.key }).open();
    expect([(await phone.open()).transaction("new").date, phone.state.lostChanges]).toEqual(["2026-12-20", false]);
    phone.disk.damage(phone.disk.keysLike(/2026-12/)[0]);
    expect((await phone.open()).state.lostChanges).toBe(true);
  });

  test("can be sent again", async () => {
    server.now += 10 * DAY;
    await phone.engine.retry(phone.state.refused);
    await syncAll();
    expect([phone.state.refused, laptop.transaction("a").date]).toEqual([[], "2026-12-20"]);
  });

  test("can be discarded for what the server has", async () => {
    await phone.engine.discard(phone.state.refused);
    expect((await phone.open()).transactions).toEqual(laptop.transactions);
    expect(phone.state.refused).toEqual([]);
  });
});
