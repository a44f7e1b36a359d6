import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { openPostgres } from "../../src/db/postgres";
import { openSqlite } from "../../src/db/sqlite";
import { afterThisTest, scratchFolder } from "./clean-up";
import { hasPostgres, runOn, startPostgres } from "./postgres";

export const newSqliteDatabase = async () => ({ PORT: "0", DATA_DIR: scratchFolder() });

/** Declares a suite on PostgreSQL. It is given a function that makes an empty database and returns its settings. */
export function describeOnPostgres(title, suite) {
  if (!hasPostgres) {
    const notice = `NOT RUN on PostgreSQL: "${title}". Install PostgreSQL, or set TEST_DATABASE_URL.`;
    if (process.env.CI) throw new Error(notice);
    process.stderr.write(`\n!!! ${notice}\n`);
    return;
  }
  describe(`${title}, on PostgreSQL`, () => {
    let cluster;
    beforeAll(async () => void (cluster = await startPostgres()));
    afterAll(() => cluster?.stop());
    suite(async () => {
      const name = `test_${randomUUID().replaceAll("-", "")}`;
      await runOn(cluster.url, `create database ${name}`);
      afterThisTest(() => runOn(cluster.url, `drop database ${name} with (force)`));
      const url = Object.assign(new URL(cluster.url), { pathname: name });
      return { ...(await newSqliteDatabase()), DATABASE_URL: url.href };
    });
  });
}

export function describeOnBoth(title, suite) {
  describe(`${title}, on SQLite`, () => suite(newSqliteDatabase));
  describeOnPostgres(title, suite);
}

/** Reaches the database behind the server's back, without migrating it. */
export async function inDatabase(env, work) {
  const { db } = env.DATABASE_URL ? openPostgres(env.DATABASE_URL) : openSqlite(join(env.DATA_DIR, "books.sqlite"));
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

export const everyTable = (env) =>
  inDatabase(env, async (db) => {
    const tables = {};
    for (const { name } of await db.introspection.getTables())
      tables[name] = await db.selectFrom(name).selectAll().execute();
    return tables;
  });

/** What someone who took the database would have: SQLite's files whole, and every value of every table. */
export async function storedBytes(env) {
  const files = readdirSync(env.DATA_DIR).map((name) => readFileSync(join(env.DATA_DIR, name)));
  const values = Object.values(await everyTable(env)).flatMap((rows: any) => rows.flatMap(Object.values));
  return Buffer.concat([
    ...files,
    ...values.map((value) => (Buffer.isBuffer(value) ? value : Buffer.from(String(value)))),
  ]);
}
