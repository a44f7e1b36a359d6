import { sql } from "kysely";
import { Refusal } from "../errors";
import { DAY, MINUTE } from "../time";
import type { Context } from "./context";

export const SIGN_IN_WINDOW = 15 * MINUTE;

/** Counted alike whether or not the address has an account, and forgotten when its owner signs in. */
const ADDRESS_LIMITS = {
  codeRequests: { most: 5, window: SIGN_IN_WINDOW },
  codeGuesses: { most: 30, window: DAY },
  passwordGuesses: { most: 10, window: SIGN_IN_WINDOW },
};

export class TooManyAttempts extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(wait: number) {
    const minutes = Math.ceil(wait / MINUTE);
    super(429, "too_many_attempts", `Too many attempts. Try again in ${minutes} minute${minutes === 1 ? "" : "s"}.`);
    this.retryAfterSeconds = Math.ceil(wait / 1000);
  }
}

/** One statement, so that attempts made at once, on any process, all count. */
export function countAttempt({ db, now }: Context, subjectHash: string, window: number) {
  const time = now();
  const lapsed = sql`${sql.ref("attempts.expiresAt")} <= ${time}`;
  return db
    .insertInto("attempts")
    .values({ subjectHash, count: 1, expiresAt: time + window })
    .onConflict((conflict) =>
      conflict.column("subjectHash").doUpdateSet(({ ref }) => ({
        count: sql`case when ${lapsed} then 1 else ${ref("attempts.count")} + 1 end`,
        expiresAt: sql`case when ${lapsed} then ${ref("excluded.expiresAt")} else ${ref("attempts.expiresAt")} end`,
      })),
    )
    .returning(["count", "expiresAt"])
    .executeTakeFirstOrThrow();
}

export async function refundAttempt({ db }: Context, subjectHash: string): Promise<void> {
  await db
    .updateTable("attempts")
    .set((column) => ({ count: column("count", "-", 1) }))
    .where("subjectHash", "=", subjectHash)
    .execute();
}

export async function forgetAttempts({ db }: Context, subjectHashes: string[]): Promise<void> {
  await db.deleteFrom("attempts").where("subjectHash", "in", subjectHashes).execute();
}

export async function limitAddress(context: Context, emailHash: string, kind: keyof typeof ADDRESS_LIMITS) {
  const { most, window } = ADDRESS_LIMITS[kind];
  const { count, expiresAt } = await countAttempt(context, context.keyring.blind(kind, emailHash), window);
  if (count > most) throw new TooManyAttempts(expiresAt - context.now());
}

export function forgetAddress(context: Context, emailHash: string): Promise<void> {
  const subjects = Object.keys(ADDRESS_LIMITS).map((kind) => context.keyring.blind(kind, emailHash));
  return forgetAttempts(context, subjects);
}
