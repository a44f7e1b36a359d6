import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { autoCreate, autoEdit, edit, remove, restore } from "@tracker/core/books/change";
import { localDay } from "@tracker/core/calendar/day";
import { unreachable } from "@/lib/api/api-error";
import { aTransaction } from "../../../../core/test/support/records";
import { DAY } from "../support/sync-server";
import { Model } from "./model";
import type { Client, World } from "./world";

type Action = (world: World, client: Client) => Promise<unknown>;

const HOUR = DAY / 24;
const YEAR = 365 * DAY;
const numbered = (name: string, count: number) => Array.from({ length: count }, (_, index) => `${name}-${index}`);

// Few ids, so that devices meet on them. The long rows together need more than one stored value.
const IDS = numbered("row", 6);
const LONG_ROW_IDS = numbered("long", 60);

function draft(world: World, id: string, fields = {}) {
  const { createdAt, updatedAt, ...row } = aTransaction({
    id,
    // Early enough for a device whose clock is a year behind.
    date: world.pick(["2025-09-03", "2025-10-14", "2025-10-30", "2025-11-21"]),
    description: `Purchase ${world.below(1e9)}`,
    classification: world.pick(["business", "personal", "unsorted"]),
    ...fields,
  });
  return row;
}

const editByHand: Action = async (world, client) => {
  const row = draft(world, world.pick(IDS));
  const previous = client.engine.versionOf("transaction", row.id)?.data;
  const saving = world.commit(client, [edit("transaction", row)]);
  const shown = client.engine.versionOf("transaction", row.id);
  assert.deepEqual([shown.life % 2, shown.data.description], [0, row.description], "an edit did not show at once");
  if (client.knowsTheTime) {
    const due = Math.max(world.server.now, previous ? Date.parse(previous.updatedAt) + 1 : 0);
    assert.ok(Math.abs(Date.parse(shown.data.updatedAt) - due) <= 2_000, "a wrong clock reached a stamp");
  }
  await saving;
};

const importRow: Action = (world, client) =>
  world.commit(client, [autoCreate("transaction", draft(world, world.pick(IDS)))]);

const applyRule: Action = (world, client) =>
  world.commit(client, [autoEdit("transaction", draft(world, world.pick(IDS)))]);

const deleteRow: Action = (world, client) => world.commit(client, [remove("transaction", world.pick(IDS))]);

const restoreRow: Action = (world, client) => world.commit(client, [restore("transaction", world.pick(IDS))]);

const editMany: Action = (world, client) =>
  world.commit(
    client,
    LONG_ROW_IDS.map((id) => edit("transaction", draft(world, id, { note: "n".repeat(2_000) }))),
  );

const undoLast: Action = async (world, client) => {
  const receipt = client.receipts.pop();
  const ids = receipt?.effects.map(({ after }) => after.id);
  if (receipt) await world.watchStep(client, ids, () => client.engine.undo(receipt));
};

const WRITES = [editByHand, editByHand, editByHand, importRow, applyRule, deleteRow, deleteRow, restoreRow, undoLast];

const write: Action = (world, client) => (world.random() < 0.03 ? editMany : world.pick(WRITES))(world, client);

const sync: Action = async (world, client) => {
  // Set once a reply is on its way, and not before: a sync may end in a 401.
  client.inFlight ??= async () => void (client.knowsTheTime = true);
  await world.sync(client);
  client.inFlight = undefined;
};

const fold: Action = (_world, client) => client.engine.fold().catch(() => undefined);

const loseReply: Action = (world, client) => {
  client.inFlight = () => Promise.reject(unreachable());
  return sync(world, client);
};

const writeWhileInFlight: Action = (world, client) => {
  client.inFlight = async () => {
    await write(world, client);
    if (world.random() < 0.5) await fold(world, client);
  };
  return sync(world, client);
};

const createSyncDeleteSync: Action = async (world, client) => {
  const row = draft(world, `brief-${world.below(1e9)}`);
  for (const change of [edit("transaction", row), remove("transaction", row.id)]) {
    await world.commit(client, [change]);
    await sync(world, client);
  }
};

const setClock: Action = async (world, client) => {
  client.skew = world.pick([0, HOUR, -HOUR, YEAR, -YEAR]);
  client.knowsTheTime = false;
};

const restart: Action = (_world, client) => client.open();

const killBetweenWrites: Action = async (world, client) => {
  const { engine } = client;
  client.disk.writesBeforeDeath = world.below(8);
  for (const action of [world.pick([write, editMany]), fold, sync, fold]) {
    if (client.engine === engine) await action(world, client);
  }
  await client.open();
};

const fillDisk: Action = async (world, client) => {
  client.disk.room = world.below(4);
  for (let turn = 0; turn < 4; turn++) await world.pick([write, editMany, fold, sync])(world, client);
  client.disk.room = Infinity;
};

const damaging =
  (pattern: RegExp, tellModel: (model: Model, keeper: string) => void): Action =>
  async (world, client) => {
    const key = world.pick(client.disk.keysLike(pattern));
    if (!key) return;
    client.disk.damage(key);
    tellModel(world.model, client.name);
    await client.open();
  };

const loseKey: Action = async (world, client) => {
  client.key = randomBytes(32);
  world.model.deviceLostAll(client.name);
  await world.signIn(client);
};

/** A date that only a clock which runs ahead lets through. It is first in the queue, with a good write behind it. */
const queueRefusedWrite: Action = async (world, client) => {
  await world.signIn(client);
  await client.engine.sync();
  client.skew = YEAR;
  const row = draft(world, `future-${world.below(1e9)}`, { date: localDay(new Date(world.server.now + YEAR / 2)) });
  await client.commit(edit("transaction", row));
  await write(world, client);
  await client.engine.sync();
  assert.equal(client.state.waiting, 0, "a refused write held up the queue");
  assert.match(client.state.refused.find(({ id }) => id === row.id).message, /later than today/);
};

async function expireWithFullQueue(world: World, client: Client) {
  await world.server
    .http(client.token)
    .post("/auth/logout")
    .catch(() => undefined);
  await editByHand(world, client);
  await assert.rejects(client.engine.sync(), { status: 401 });
}

const expireThenSameUser: Action = async (world, client) => {
  await expireWithFullQueue(world, client);
  await world.signIn(client);
  assert.ok(client.state.waiting > 0, "a 401 emptied the queue");
};

const expireThenOtherUser: Action = async (world, client) => {
  await expireWithFullQueue(world, client);
  await world.signIn(client, "other@example.com");
  world.model.deviceLostShard(client.name);
  await client.engine.sync();
  assert.deepEqual(await world.server.records(client.token), [], "one user's queue went to another's books");
  assert.deepEqual([client.state.books, client.state.revision], [undefined, 0], "one user saw another's books");
  await world.signIn(client);
  assert.ok(client.state.waiting > 0, "another user's sign-in emptied the queue");
};

const backUpOrRestoreServer: Action = async (world) => {
  if (world.hasBackup && world.random() < 0.7) {
    await world.server.restore();
    world.model.serverRestored();
    // Sessions that began after the backup are gone with it.
    for (const client of world.clients) if (world.random() < 0.7) await world.signIn(client);
  } else {
    await world.server.backUp();
    world.model.serverBackedUp();
    world.hasBackup = true;
  }
};

const deleteAllData: Action = async (world, client) => {
  for (const other of world.clients) await write(world, other);
  await world.signIn(client);
  await world.server.http(client.token).delete("/me/data");
  for (const other of world.clients) await assert.rejects(other.engine.sync(), { status: 401 });
  Object.assign(world, { model: new Model(), hasBackup: false });
  await world.signEveryoneIn();
};

/** A second tab takes the cache while the first is saving and folding. */
const handOverToAnotherTab: Action = async (world, client) => {
  const firstTab = client.engine;
  await Promise.all([write(world, client), fold(world, client), firstTab.close()]);
  await client.open();
  await write(world, client);
  const stored = client.disk.snapshot();
  await assert.rejects(firstTab.commit([edit("transaction", draft(world, IDS[0]))]));
  await firstTab.fold().catch(() => undefined);
  assert.deepEqual(client.disk.snapshot(), stored, "a tab wrote to a cache that it had handed over");
};

const letMonthPass: Action = async (world) => {
  world.server.now += 31 * DAY;
  world.model.monthPassed();
  for (const client of world.clients) await world.signIn(client);
};

/** Each with its weight. A late write with an old stamp needs no action: devices go many turns without a sync. */
export const ACTIONS: Record<string, [number, Action]> = {
  write: [36, write],
  sync: [20, sync],
  fold: [8, fold],
  loseReply: [4, loseReply],
  writeWhileInFlight: [4, writeWhileInFlight],
  createSyncDeleteSync: [1, createSyncDeleteSync],
  setClock: [3, setClock],
  restart: [3, restart],
  killBetweenWrites: [4, killBetweenWrites],
  fillDisk: [2, fillDisk],
  damageShard: [2, damaging(/shard/, (model, keeper) => model.deviceLostShard(keeper))],
  damageManifest: [1, damaging(/manifest/, () => undefined)],
  damageJournal: [0.5, damaging(/journal/, (model, keeper) => model.deviceLostAll(keeper))],
  loseKey: [0.5, loseKey],
  queueRefusedWrite: [1, queueRefusedWrite],
  expireThenSameUser: [1, expireThenSameUser],
  expireThenOtherUser: [0.5, expireThenOtherUser],
  backUpOrRestoreServer: [4, backUpOrRestoreServer],
  deleteAllData: [0.3, deleteAllData],
  handOverToAnotherTab: [1.5, handOverToAnotherTab],
  letMonthPass: [0.4, letMonthPass],
};
