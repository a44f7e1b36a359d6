import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdir, open, rename, rm, stat } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { unescape } from "node:querystring";
import { promisify } from "node:util";
import Sqlite from "better-sqlite3";
import { errorCode, SetupProblem } from "../errors";
import type { Settings } from "../settings";
import { databaseFileOf } from "./sqlite";

/** One read transaction, which in WAL mode holds up no writer. */
function copySqlite(source: string, target: string): void {
  if (!existsSync(source)) throw new SetupProblem(`There is no database at ${source}. Check DATA_DIR.`);
  const database = new Sqlite(source, { fileMustExist: true });
  try {
    database.prepare("vacuum into ?").run(target);
  } finally {
    database.close();
  }
}

async function dumpPostgres(databaseUrl: string, target: string): Promise<void> {
  // Arguments are visible to every user of the machine, so the password goes by the environment.
  const password = /^[^/]+\/\/[^:/]*:([^/]*)@/.exec(databaseUrl)?.[1];
  const address = password ? databaseUrl.replace(`:${password}@`, "@") : databaseUrl;
  const env = password ? { ...process.env, PGPASSWORD: unescape(password) } : process.env;
  try {
    await promisify(execFile)("pg_dump", ["--format=custom", "--no-password", "--file", target, address], { env });
  } catch (error) {
    if (errorCode(error) === "ENOENT")
      throw new SetupProblem("pg_dump is not installed. It comes with PostgreSQL's client.");
    throw new SetupProblem(String((error as { stderr?: string }).stderr).trim());
  }
}

async function targetPath(settings: Settings, destination: string | undefined): Promise<string> {
  const stamp = new Date().toISOString().replace(/[-:]|\.\d+/g, "");
  const name = `books-${stamp}.${settings.DATABASE_URL ? "dump" : "sqlite"}`;
  if (!destination) return join(settings.DATA_DIR, "backups", name);
  const isFolder = /[/\\]$/.test(destination) || (existsSync(destination) && (await stat(destination)).isDirectory());
  return isFolder ? resolve(destination, name) : resolve(destination);
}

/** Copies the database as of one moment, while the server runs. The copy gets its name only once it is whole. */
export async function backUp(settings: Settings, destination?: string): Promise<string> {
  const target = await targetPath(settings, destination);
  if (existsSync(target)) throw new SetupProblem(`${target} already exists.`);
  await mkdir(dirname(target), { recursive: true, mode: 0o700 });
  const draft = `${target}.partial`;
  const file = await open(draft, "w", 0o600);
  try {
    if (settings.DATABASE_URL) await dumpPostgres(settings.DATABASE_URL, draft);
    else copySqlite(databaseFileOf(settings), draft);
    await file.sync();
    await file.close();
    await rename(draft, target);
    return target;
  } finally {
    await file.close();
    await rm(draft, { force: true });
  }
}
