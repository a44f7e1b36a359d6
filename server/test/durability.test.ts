import { execFileSync } from "node:child_process";
import { copyFileSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { aTransaction } from "../../core/test/support/records";
import { clientOf, putting, refusalOf, serve } from "./support/api";
import { scratchFolder } from "./support/clean-up";
import { describeOnBoth } from "./support/databases";
import { postgresFolder } from "./support/postgres";
import { launch, serveApart } from "./support/process";

const KILLS = 50;
const BATCH = 5;

const row = (id) => aTransaction({ id, date: "2020-01-01" });
const idsOf = ({ records }) => records.map(({ id }) => id);

/** Writes batches until told to stop or until the server dies, and notes each id that was acknowledged. */
async function keepWriting(client, prefix, acknowledged, isDone = () => false) {
  for (let batch = 0; !isDone(); batch += 1) {
    const ids = Array.from({ length: BATCH }, (_, index) => `${prefix}-${batch}:${index}`);
    const reply = await client.post("/records/batch", { ops: ids.map(row).map(putting) }).catch(() => null);
    if (!reply) return;
    expect(reply.status).toBe(200);
    acknowledged.push(...ids);
  }
}

async function until(condition) {
  while (!condition()) await pause(1);
}

function expectWhole(download, acknowledged) {
  const stored = new Set<string>(idsOf(download));
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  // No batch is there in part, and no sequence number was taken without its record.
  expect(new Set([...stored].map((id) => id.split(":")[0])).size * BATCH).toBe(stored.size);
  expect(download.cursor).toBe(stored.size);
}

describeOnBoth("Durability", (newDatabase) => {
  test(`every acknowledged write survives ${KILLS} kills during writes`, async () => {
    const env = await newDatabase();
    const acknowledged = [];
    let server = await serveApart(env);
    const { token } = await server.signIn();
    for (let kill = 0; kill < KILLS; kill += 1) {
      const before = acknowledged.length;
      const writers = ["a", "b", "c"].map((name) =>
        keepWriting(clientOf(server.url, token), name + kill, acknowledged),
      );
      await until(() => acknowledged.length > before);
      await pause(kill % 17);
      await server.stop("SIGKILL");
      await Promise.all(writers);
      server = await serveApart(env);
    }
    expectWhole(await clientOf(server.url, token).download(), acknowledged);
  }, 600_000);

  test("two processes that start together on one database never make a client miss a record", async () => {
    const env = await newDatabase();
    const servers = await Promise.all([serveApart(env), serveApart(env)]);
    const { token } = await servers[0].signIn();
    const clients = servers.map(({ url }) => clientOf(url, token));
    const acknowledged = [];
    let writing = true;
    const writers = Promise.all(
      [0, 1, 2, 3, 4, 5].map((n) =>
        keepWriting(clients[n % 2], `w${n}`, acknowledged, () => acknowledged.length > 1_500),
      ),
    ).finally(() => (writing = false));

    const seen = [];
    for (let poll = 0, cursor = 0, pair = "", isLast = false; !isLast; poll += 1) {
      const ended = !writing;
      const { body, headers } = await clients[poll % 2].get(`/sync?since=${cursor}`).set("x-history", pair).expect(200);
      seen.push(...idsOf(body));
      [cursor, pair, isLast] = [body.cursor, headers["x-history"], ended && !body.more];
    }
    await writers;
    expect(acknowledged.length).toBeGreaterThan(1_500);
    expect(seen.sort()).toEqual(acknowledged.sort());
  });

  test("a backup taken during writes restores whole, and a device that has seen more is told", async () => {
    const env = await newDatabase();
    const owner = await (await serveApart(env)).signIn();
    const acknowledged = [];
    let finished = false;
    const writer = keepWriting(owner, "row", acknowledged, () => finished);
    await until(() => acknowledged.length >= 50);
    const beforeBackup = [...acknowledged];
    const folder = scratchFolder();
    const { code, output } = await launch("backup-command", env, [folder]).exited;
    finished = true;
    await writer;
    expect({ code, output }).toEqual({ code: 0, output: expect.stringContaining("Keep a copy of that key") });
    const newerPair = (await owner.save(row("after-the-backup"))).headers["x-history"];

    const [copy, ...leftovers] = readdirSync(folder).map((name) => join(folder, name));
    expect(leftovers).toEqual([]);
    const target = await newDatabase();
    if (target.DATABASE_URL) {
      execFileSync(join(postgresFolder ?? "", "pg_restore"), ["--no-owner", "--dbname", target.DATABASE_URL, copy]);
    } else copyFileSync(copy, join(target.DATA_DIR, "books.sqlite"));
    await expect(serve(target)).rejects.toThrow("The database's key is missing");

    const DATA_KEY = readFileSync(join(env.DATA_DIR, "data.key"), "utf8");
    const device = clientOf((await serve({ ...target, DATA_KEY }, { time: Date.now() })).url, owner.token);
    const restored = await device.download();
    expectWhole(restored, beforeBackup);
    // Even once the restored server has issued that same sequence number again.
    await device.saveAll(
      Array.from({ length: parseInt(newerPair) - restored.cursor }, (_, index) => row(`new-${index}`)),
    );
    expect(refusalOf(await device.get("/sync").set("x-history", newerPair))).toBe("409 history_unknown");

    expect(await launch("backup-command", env, [copy]).exited).toEqual({
      code: 1,
      output: `No backup was made: ${copy} already exists.\n`,
    });
  });
});
