import { closeSync, existsSync, mkdirSync, openSync } from "node:fs";
import { dirname, join } from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, sql, SqliteDialect, type SqliteDatabase } from "kysely";
import { errorCode } from "../errors";
import type { Settings } from "../settings";
import type { Engine, Tables } from "./schema";

const STATEMENTS_KEPT = 100;
const BUSY_TIMEOUT = 20_000;

export const databaseFileOf = (settings: Settings): string => join(settings.DATA_DIR, "books.sqlite");

/** Kysely prepares every query afresh, which costs more than running a small one. */
function reusingStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(query) {
      // Batches come in many sizes, and each size is another statement.
      if (statements.size >= STATEMENTS_KEPT) statements.clear();
      const statement = statements.get(query) ?? database.prepare(query);
      statements.set(query, statement);
      return statement;
    },
  };
}

/** When two processes make the switch at once, SQLite refuses one of them without waiting. */
function switchToWal(database: Sqlite.Database): void {
  for (const deadline = performance.now() + BUSY_TIMEOUT; ;) {
    try {
      database.pragma("journal_mode = WAL");
      return;
    } catch (error) {
      if (!errorCode(error)?.startsWith("SQLITE_BUSY") || performance.now() > deadline) throw error;
    }
  }
}

export function openSqlite(path: string): Engine {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  // SQLite gives its other files the permissions of this one.
  if (!existsSync(path)) closeSync(openSync(path, "a", 0o600));
  const database = new Sqlite(path, { timeout: BUSY_TIMEOUT });
  switchToWal(database);
  for (const setting of ["synchronous = FULL", "foreign_keys = ON", "secure_delete = ON"]) {
    database.pragma(setting);
  }
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: reusingStatements(database) }) });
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
