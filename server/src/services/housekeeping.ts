import { eraseExpiredContents } from "../db/record-rows";
import { logFailure } from "../log";
import { HOUR } from "../time";
import type { Context } from "./context";

async function sweep({ db, now, scrub }: Context): Promise<void> {
  for (const table of ["sessions", "codes", "attempts"] as const) {
    await db.deleteFrom(table).where("expiresAt", "<=", now()).execute();
  }
  if (await eraseExpiredContents(db, now())) await scrub();
}

/** Clears what has expired, now and every hour. Returns a function that stops it. */
export async function startHousekeeping(context: Context): Promise<() => Promise<void>> {
  const run = () => sweep(context).catch((error: unknown) => logFailure("Housekeeping", error));
  let latest = run();
  await latest;
  const timer = setInterval(() => (latest = run()), HOUR).unref();
  return () => {
    clearInterval(timer);
    return latest;
  };
}
