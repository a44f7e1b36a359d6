import { isDeleted, mergeVersions, type Version } from "@tracker/core/sync/version";
import { toWireRecord, type WireRecord } from "@tracker/core/sync/wire";
import { placeOf, rowFromVersion, saveRecordRows, versionFromRow, withoutExpiredContents } from "../db/record-rows";
import { Refusal } from "../errors";
import { latestDayOnEarth } from "../time";
import type { Context } from "./context";
import { checkHistory, headAt, logHead, type Head } from "./history";
import { readOperation, type Proposal } from "./operations";
import { withUserLocked, type OpenedUser } from "./users";

/** Deleted records count, since their ids are kept for good. */
export const MAX_RECORDS = 1_000_000;

function toChallenger({ type, id, data, withdrawn, ...proposal }: Proposal, holder: Version | undefined, now: number) {
  const current = holder?.life ?? 0;
  const life = proposal.life ?? (isDeleted({ life: current }) ? current : current + 1);
  if (!isDeleted({ life })) return { type, id, life, data };
  const deletedAt = (life === current && holder?.deletedAt) || new Date(now).toISOString();
  return { type, id, life, deletedAt, ...(withdrawn ? { withdrawn } : {}), data };
}

/** Returns `holder` itself when the proposal changes nothing. */
function settle(holder: Version | undefined, proposal: Proposal, now: number): Version {
  // A device that resends a long-deleted record must not put its erased contents back.
  const winner = withoutExpiredContents(mergeVersions(holder, toChallenger(proposal, holder, now)), now);
  const same = holder?.life === winner.life && holder.withdrawn === winner.withdrawn && holder.data === winner.data;
  return same ? holder : winner;
}

async function loadHolders({ db, now }: Context, user: OpenedUser, ids: string[]): Promise<Map<string, Version>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom("records")
    .selectAll()
    .where("userId", "=", user.id)
    .where("id", "in", ids)
    .execute();
  const time = now();
  return new Map(rows.map((row) => [placeOf(row), versionFromRow(row, user.key, time)]));
}

async function commit({ db }: Context, user: OpenedUser, changed: Version[], recordCount: number): Promise<Head> {
  const rows = changed.map((version, index) => ({
    ...rowFromVersion(version, user.key),
    userId: user.id,
    sequence: user.sequence + index + 1,
  }));
  const head = headAt(user.sequence + rows.length);
  await saveRecordRows(db, rows);
  await logHead(db, user.id, head);
  await db
    .updateTable("users")
    .set({ ...head, recordCount })
    .where("id", "=", user.id)
    .execute();
  return head;
}

/** Applies operations in order, in one transaction. Each gets the version that won, or its own refusal. */
export function writeRecords(
  context: Context,
  userId: string,
  operations: readonly unknown[],
  claimedPair: string | undefined,
): Promise<{ results: (WireRecord | Refusal)[]; head: Head }> {
  const now = context.now();
  const today = latestDayOnEarth(now);
  const proposals = operations.map((operation) => readOperation(operation, today));
  const ids = proposals.flatMap((proposal) => (proposal instanceof Refusal ? [] : proposal.id));

  return withUserLocked(context, userId, async (locked, user) => {
    await checkHistory(locked.db, userId, user, claimedPair);
    const holders = await loadHolders(locked, user, ids);
    const changed = new Map<string, Version>();
    let { recordCount } = user;
    const results = proposals.map((proposal) => {
      if (proposal instanceof Refusal) return proposal;
      const place = placeOf(proposal);
      const holder = changed.get(place) ?? holders.get(place);
      if (!holder && recordCount >= MAX_RECORDS) {
        return new Refusal(400, "too_many_records", `A user can keep at most ${MAX_RECORDS} records.`);
      }
      if (!holder) recordCount += 1;
      const winner = settle(holder, proposal, now);
      if (winner !== holder) changed.set(place, winner);
      return toWireRecord(winner);
    });
    const { sequence, tag } = changed.size ? await commit(locked, user, [...changed.values()], recordCount) : user;
    return { results, head: { sequence, tag } };
  });
}
