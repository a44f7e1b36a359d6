import { MAX_BODY_BYTES, toWireRecord, type SyncPage } from "@tracker/core/sync/wire";
import { versionFromRow } from "../db/record-rows";
import type { Context } from "./context";
import { checkHistory, historyUnknown, type Head } from "./history";
import type { Session } from "./sessions";
import { openUser } from "./users";

const PAGE_RECORDS = 2_000;

/** The records written after `since`, oldest first. */
export async function readChanges(
  context: Context,
  session: Session,
  since: number,
  claimedPair: string | undefined,
): Promise<{ page: SyncPage; head: Head }> {
  await checkHistory(context.db, session.userId, session, claimedPair);
  if (since > session.sequence) throw historyUnknown();
  if (since === session.sequence) return { page: { records: [], cursor: since, more: false }, head: session };

  const rows = await context.db
    .selectFrom("records")
    .select(["type", "id", "sequence", "life", "deletedAt", "withdrawn", "sealedData"])
    .where("userId", "=", session.userId)
    .where("sequence", ">", since)
    .orderBy("sequence")
    .limit(PAGE_RECORDS)
    .execute();
  // Read after the rows, so that the head that the device keeps is never older than a record that it holds.
  const { key, sequence, tag } = await openUser(context, session.userId);
  const now = context.now();
  let bytes = 0;
  const fitting = rows.filter((row) => (bytes += row.sealedData?.length ?? 0) <= MAX_BODY_BYTES);
  const cursor = fitting.at(-1)?.sequence ?? sequence;
  const records = fitting.map((row) => toWireRecord(versionFromRow(row, key, now)));
  return { page: { records, cursor, more: cursor < sequence }, head: { sequence, tag } };
}
