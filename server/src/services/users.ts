import { randomUUID } from "node:crypto";
import type { User } from "@tracker/core/sync/wire";
import { sealJson, unsealJson } from "../crypto/seal";
import type { UserRow } from "../db/schema";
import { logFailure } from "../log";
import { forgetAddress } from "./attempts";
import type { Context } from "./context";
import { headAt, logHead } from "./history";
import { notSignedIn } from "./sessions";

export type OpenedUser = UserRow & { key: Buffer };

export const hashEmail = ({ keyring }: Context, email: string): string => keyring.blind("email", email);

function withKey({ keyring }: Context, user: UserRow | undefined): OpenedUser {
  // Another device deleted everything while this request was on its way.
  if (!user) throw notSignedIn();
  return { ...user, key: keyring.openUserKey(user.id, user.sealedKey) };
}

export function describeUser({ id, key, sealedEmail, createdAt }: OpenedUser): User {
  return { id, email: unsealJson(key, "email", sealedEmail) as string, createdAt: new Date(createdAt).toISOString() };
}

export function findUser({ db }: Context, emailHash: string): Promise<UserRow | undefined> {
  return db.selectFrom("users").selectAll().where("emailHash", "=", emailHash).executeTakeFirst();
}

export async function openUser(context: Context, userId: string): Promise<OpenedUser> {
  return withKey(context, await context.db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirst());
}

/** Call within a transaction. Returns the user's id. */
export async function ensureUser(context: Context, email: string): Promise<string> {
  const { db, keyring, now } = context;
  const emailHash = hashEmail(context, email);
  const known = await findUser(context, emailHash);
  if (known) return known.id;
  const [id, head] = [randomUUID(), headAt(0)];
  const sealedKey = keyring.newSealedUserKey(id);
  const sealedEmail = sealJson(keyring.openUserKey(id, sealedKey), "email", email);
  await db
    .insertInto("users")
    .values({ id, emailHash, sealedEmail, sealedKey, createdAt: now(), recordCount: 0, ...head })
    .execute();
  await logHead(db, id, head);
  return id;
}

/** Runs a transaction that holds the user's row lock, so that one user's writes commit one at a time, in order. */
export function withUserLocked<T>(
  context: Context,
  userId: string,
  work: (locked: Context, user: OpenedUser) => Promise<T>,
): Promise<T> {
  return context.db.transaction().execute(async (db) => {
    // An update that changes nothing is the one way to lock that both databases share.
    const user = await db
      .updateTable("users")
      .set(({ ref }) => ({ sequence: ref("sequence") }))
      .where("id", "=", userId)
      .returningAll()
      .executeTakeFirst();
    return work({ ...context, db }, withKey(context, user));
  });
}

/** Sessions, records, history and bank links go with the user's row, as does the key that sealed them. */
export async function deleteUser(context: Context, userId: string): Promise<void> {
  await withUserLocked(context, userId, async (locked, { emailHash }) => {
    await locked.db.deleteFrom("codes").where("emailHash", "=", emailHash).execute();
    await forgetAddress(locked, emailHash);
    await locked.db.deleteFrom("users").where("id", "=", userId).execute();
  });
  // The user is gone either way, so a failure here must not tell the app to keep its copy.
  await context.scrub().catch((error: unknown) => logFailure("Scrubbing the database", error));
}
