import { randomBytes } from "node:crypto";
import type { Db, UserRow } from "../db/schema";
import { Refusal } from "../errors";

/** A point in a user's history. After a restore, the same sequence number gets another tag. */
export type Head = Pick<UserRow, "sequence" | "tag">;

export const headAt = (sequence: number): Head => ({ sequence, tag: randomBytes(8).toString("hex") });

export const pairOf = ({ sequence, tag }: Head): string => `${sequence}:${tag}`;

export const historyUnknown = (): Refusal =>
  new Refusal(409, "history_unknown", "The server was restored from a backup. Sync from 0 and resend every record.");

export async function logHead(db: Db, userId: string, { sequence, tag }: Head): Promise<void> {
  await db.insertInto("history").values({ userId, sequence, tag }).execute();
}

/** Refuses a device that has seen writes which this database no longer holds. */
export async function checkHistory(db: Db, userId: string, head: Head, claimedPair: string | undefined): Promise<void> {
  if (!claimedPair || claimedPair === pairOf(head)) return;
  const logged = await db
    .selectFrom("history")
    .select(["sequence", "tag"])
    .where("userId", "=", userId)
    .where("sequence", "=", Number(/^\d{1,15}(?=:)/.exec(claimedPair)?.[0] ?? -1))
    .executeTakeFirst();
  if (!logged || pairOf(logged) !== claimedPair) throw historyUnknown();
}
