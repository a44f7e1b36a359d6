import { closeSync, existsSync, mkdirSync, openSync } from "node:fs";
import { dirname, join } from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, sql, SqliteDialect } from "kysely";
import type { Settings } from "../settings";
import type { Engine, Tables } from "./schema";

export const databaseFileOf = (settings: Settings): string => join(settings.DATA_DIR, "books.sqlite");

export function openSqlite(path: string): Engine {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  // SQLite gives its other files the permissions of this one.
  if (!existsSync(path)) closeSync(openSync(path, "a", 0o600));
  const database = new Sqlite(path);
  for (const setting of ["journal_mode = WAL", "synchronous = FULL", "foreign_keys = ON", "secure_delete = ON"]) {
    database.pragma(setting);
  }
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  return {
    db,
    bytesType: "blob",
    beginAlone: ["begin immediate"],
    async scrub() {
      // `secure_delete` misses the copies that a row leaves when it moves between pages. Only a rewrite drops them.
      await sql`vacuum`.execute(db);
      await sql`pragma wal_checkpoint(TRUNCATE)`.execute(db);
    },
  };
}
