import { copyFileSync, existsSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { aTransaction } from "../../core/test/support/records";
import { FORMAT_VERSION } from "../src/db/migrate";
import { startAggregator } from "./support/aggregator";
import { clientOf, serve } from "./support/api";
import { describeOnBoth, inDatabase, storedBytes } from "./support/databases";
import { runOn } from "./support/postgres";

// Each format has a database that it wrote, and the answers that it gave. Never regenerate one: add the next.
const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

async function install(version, env) {
  const fixture = (ending) => join(__dirname, "fixtures", `format-${version}.${ending}`);
  if (env.DATABASE_URL) await runOn(env.DATABASE_URL, readFileSync(fixture("postgres.sql"), "utf8"));
  else copyFileSync(fixture("sqlite.db"), join(env.DATA_DIR, "books.sqlite"));
  return JSON.parse(readFileSync(fixture(env.DATABASE_URL ? "postgres.json" : "sqlite.json"), "utf8"));
}

describeOnBoth("Stored data", (newDatabase) => {
  test.each(VERSIONS)("a database of format %i opens whole, and takes new writes", async (version) => {
    const env = await newDatabase();
    const { now, key, password, token, user, history, records, cursor, linkId, feed } = await install(version, env);
    const AGGREGATOR_URL = (await startAggregator()).url;
    const { url, stranger } = await serve({ ...env, DATA_KEY: key, AGGREGATOR_URL }, { time: now });
    const device = clientOf(url, token);
    expect(await device.download()).toEqual({ records, cursor });
    expect((await stranger.post("/auth/login", { email: user.email, password })).body.user).toEqual(user);
    await device.post(`/links/${linkId}/sync`).expect(200, feed);
    await device.save(aTransaction()).set("x-history", history).expect(200);
    expect((await device.download(cursor)).records).toHaveLength(1);
  });

  async function closedDatabase() {
    const { env, signIn, close } = await serve(await newDatabase());
    await (await signIn()).save(aTransaction());
    await close();
    return env;
  }

  test("a newer format is refused untouched", async () => {
    const env = await closedDatabase();
    await inDatabase(env, (db) =>
      db
        .updateTable("format")
        .set("version", FORMAT_VERSION + 1)
        .execute(),
    );
    const before = await storedBytes(env);
    await expect(serve(env)).rejects.toThrow(`The database has format ${FORMAT_VERSION + 1}`);
    expect((await storedBytes(env)).equals(before)).toBe(true);
  });

  test("a wrong key is refused untouched, and a lost one is not replaced", async () => {
    const env = await closedDatabase();
    const before = await storedBytes(env);
    await expect(serve({ ...env, DATA_KEY: "00".repeat(32) })).rejects.toThrow("DATA_KEY is not the key");
    expect((await storedBytes(env)).equals(before)).toBe(true);
    rmSync(join(env.DATA_DIR, "data.key"));
    await expect(serve(env)).rejects.toThrow("The database's key is missing");
    expect(existsSync(join(env.DATA_DIR, "data.key"))).toBe(false);
  });
});
