import { sql } from "kysely";
import { SetupProblem } from "../errors";
import { createFirstTables } from "./migrations/1-first-tables";
import type { Db, Engine } from "./schema";

/** A database's format version is how many of these it has run. Add to the end, and never edit one. */
const MIGRATIONS = [createFirstTables];

export const FORMAT_VERSION = MIGRATIONS.length;

async function formatVersion(db: Db): Promise<number> {
  await db.schema
    .createTable("format")
    .ifNotExists()
    .addColumn("version", "integer", (column) => column.notNull())
    .addColumn("keyFingerprint", "text")
    .execute();
  const stored = await db.selectFrom("format").select("version").executeTakeFirst();
  if (!stored) await db.insertInto("format").values({ version: 0 }).execute();
  return stored?.version ?? 0;
}

/** All or nothing. Kysely's own migrator is not: on SQLite, a kill would leave half of a migration behind. */
export function migrate({ db: pool, beginAlone, bytesType }: Engine): Promise<void> {
  return pool.connection().execute(async (db) => {
    for (const statement of beginAlone) await sql.raw(statement).execute(db);
    try {
      const version = await formatVersion(db);
      if (version > FORMAT_VERSION) {
        throw new SetupProblem(
          `The database has format ${version}, and this server knows formats up to ${FORMAT_VERSION}. Upgrade the server.`,
        );
      }
      for (const [index, migration] of MIGRATIONS.slice(version).entries()) {
        await migration(db, bytesType);
        await db
          .updateTable("format")
          .set("version", version + index + 1)
          .execute();
      }
      await sql`commit`.execute(db);
    } catch (error) {
      await sql`rollback`.execute(db);
      throw error;
    }
  });
}
