import { createHash, randomBytes } from "node:crypto";
import type { Db, UserRow } from "../db/schema";
import { Refusal } from "../errors";
import { DAY } from "../time";
import type { Context } from "./context";

/** A session ends after this long without use. */
const SESSION_LIFE = 90 * DAY;

/** Carries the user's latest sequence number, so that an idle poll needs no second query. */
export type Session = Pick<UserRow, "sequence" | "tag"> & { userId: string; tokenHash: string };

export const hashToken = (token: string): string => createHash("sha256").update(token).digest("base64url");

export const notSignedIn = (): Refusal => new Refusal(401, "unauthorized", "Sign in again.");

export async function openSession({ db, now }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({ tokenHash: hashToken(token), userId, expiresAt: now() + SESSION_LIFE })
    .execute();
  return token;
}

const compileLookUp = (db: Db) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["userId", "expiresAt", "sequence", "tag"])
    .where("tokenHash", "=", "")
    .compile();

const lookUps = new WeakMap<Db, ReturnType<typeof compileLookUp>>();

/** Every request runs this query, so it is built once. */
async function findSession(db: Db, tokenHash: string) {
  const query = lookUps.get(db) ?? compileLookUp(db);
  lookUps.set(db, query);
  return (await db.executeQuery({ ...query, parameters: [tokenHash] } as typeof query)).rows[0];
}

export async function resumeSession({ db, now }: Context, token: string): Promise<Session> {
  const [tokenHash, time] = [hashToken(token), now()];
  const found = await findSession(db, tokenHash);
  if (!found || found.expiresAt <= time) throw notSignedIn();
  // At most daily, so that polling does not write.
  if (found.expiresAt < time + SESSION_LIFE - DAY) {
    await db
      .updateTable("sessions")
      .set("expiresAt", time + SESSION_LIFE)
      .where("tokenHash", "=", tokenHash)
      .execute();
  }
  return { ...found, tokenHash };
}

export async function endSession({ db }: Context, { tokenHash }: Session): Promise<void> {
  await db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
}
