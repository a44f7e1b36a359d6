import { randomBytes, randomUUID } from "node:crypto";
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import type { Db } from "../db/schema";
import { errorCode, SetupProblem } from "../errors";
import { dataKeyText, type Settings } from "../settings";
import { createKeyring, type Keyring } from "./keyring";
import { KEY_BYTES } from "./seal";

export const keyFileOf = (settings: Settings): string => join(settings.DATA_DIR, "data.key");

/** The file appears whole or not at all, and of two processes that race, one key wins. */
function createKeyFile(path: string): void {
  const draft = `${path}.${randomUUID()}`;
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  writeFileSync(draft, `${randomBytes(KEY_BYTES).toString("base64")}\n`, { mode: 0o600, flush: true });
  try {
    linkSync(draft, path);
  } catch (error) {
    if (errorCode(error) !== "EEXIST") throw error;
  } finally {
    rmSync(draft);
  }
}

function keyFromFile(path: string, mayCreate: boolean): Buffer {
  if (mayCreate && !existsSync(path)) createKeyFile(path);
  if (!existsSync(path)) throw new SetupProblem(`The database's key is missing. Put back ${path}, or set DATA_KEY.`);
  const key = dataKeyText.safeParse(readFileSync(path, "utf8"));
  if (!key.success) throw new SetupProblem(`${path} does not hold a key. Put back the original, or set DATA_KEY.`);
  return key.data;
}

/** The first key that opens a database is the only one that ever will. */
export async function loadKeyring(db: Db, settings: Settings): Promise<Keyring> {
  const recorded = async () =>
    (await db.selectFrom("format").select("keyFingerprint").executeTakeFirstOrThrow()).keyFingerprint;
  const isNew = (await recorded()) === null;
  const keyring = createKeyring(settings.DATA_KEY ?? keyFromFile(keyFileOf(settings), isNew));
  if (isNew) {
    await db
      .updateTable("format")
      .set("keyFingerprint", keyring.fingerprint)
      .where("keyFingerprint", "is", null)
      .execute();
  }
  if ((await recorded()) !== keyring.fingerprint) {
    const source = settings.DATA_KEY ? "DATA_KEY" : keyFileOf(settings);
    throw new SetupProblem(`${source} is not the key that this database was sealed with.`);
  }
  return keyring;
}
