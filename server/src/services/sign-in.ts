import { randomInt } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import type { SignInReply } from "@tracker/core/sync/wire";
import { Refusal } from "../errors";
import { MINUTE } from "../time";
import { forgetAddress, limitAddress } from "./attempts";
import type { Context } from "./context";
import { openSession } from "./sessions";
import { describeUser, ensureUser, findUser, hashEmail, openUser, withUserLocked, type OpenedUser } from "./users";

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

const wrongCode = () => new Refusal(401, "invalid_code", "That code is wrong or has expired.");
const wrongPassword = () => new Refusal(401, "invalid_credentials", "That e-mail address or password is wrong.");

/** Keyboards differ in how they compose an accented letter. */
const tidyPassword = (password: string) => password.normalize("NFKC");

/** The library's defaults are argon2id with 19 MiB and two passes. */
const hashPassword = (password: string) => hash(tidyPassword(password));

/** Makes a code, which replaces any earlier one for the address. */
export async function issueCode(context: Context, email: string): Promise<string> {
  const emailHash = hashEmail(context, email);
  await limitAddress(context, emailHash, "codeRequests");
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const fresh = {
    codeHash: context.keyring.blind("code", emailHash, code),
    tries: 0,
    expiresAt: context.now() + CODE_MINUTES * MINUTE,
  };
  await context.db
    .insertInto("codes")
    .values({ emailHash, ...fresh })
    .onConflict((conflict) => conflict.column("emailHash").doUpdateSet(fresh))
    .execute();
  return code;
}

async function admit(context: Context, user: OpenedUser): Promise<SignInReply> {
  await forgetAddress(context, user.emailHash);
  return { token: await openSession(context, user.id), user: describeUser(user) };
}

/** A password, when given, replaces the old one and ends every earlier session. */
export async function signInWithCode(
  context: Context,
  { email, code, password }: { email: string; code: string; password?: string | null },
): Promise<SignInReply> {
  const emailHash = hashEmail(context, email);
  const codeHash = context.keyring.blind("code", emailHash, code);
  await limitAddress(context, emailHash, "codeGuesses");
  const issued = await context.db
    .updateTable("codes")
    .set((column) => ({ tries: column("tries", "+", 1) }))
    .where("emailHash", "=", emailHash)
    .where("tries", "<", TRIES_PER_CODE)
    .where("expiresAt", ">", context.now())
    .returning("codeHash")
    .executeTakeFirst();
  if (issued?.codeHash !== codeHash) throw wrongCode();
  const passwordHash = password ? await hashPassword(password) : null;

  return context.db.transaction().execute(async (db) => {
    const within = { ...context, db };
    const spent = await db
      .deleteFrom("codes")
      .where("emailHash", "=", emailHash)
      .where("codeHash", "=", codeHash)
      .executeTakeFirstOrThrow();
    if (spent.numDeletedRows === 0n) throw wrongCode();
    const userId = await ensureUser(within, email);
    if (passwordHash) {
      await db.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
      await db.deleteFrom("sessions").where("userId", "=", userId).execute();
    }
    return admit(within, await openUser(within, userId));
  });
}

export async function signInWithPassword(context: Context, email: string, password: string): Promise<SignInReply> {
  const emailHash = hashEmail(context, email);
  await limitAddress(context, emailHash, "passwordGuesses");
  const known = await findUser(context, emailHash);
  if (!known?.passwordHash) {
    // The same work as a real check, so that the time taken does not tell who has an account.
    await hashPassword(password);
    throw wrongPassword();
  }
  if (!(await verify(known.passwordHash, tidyPassword(password)))) throw wrongPassword();
  return withUserLocked(context, known.id, (locked, user) => {
    // The password may have been changed while this one was being checked.
    if (user.passwordHash !== known.passwordHash) throw wrongPassword();
    return admit(locked, user);
  });
}
