import type { RecordType } from "@tracker/core/records/record-types";
import { DAYS_KEPT_AFTER_DELETION, type Version } from "@tracker/core/sync/version";
import { sealJson, unsealJson } from "../crypto/seal";
import { DAY } from "../time";
import type { Db, RecordRow } from "./schema";

export const placeOf = ({ type, id }: { type: RecordType; id: string }): string => `${type}/${id}`;

/** The contents of a record deleted at or before this time are no longer kept. */
const erasureLine = (now: number) => now - DAYS_KEPT_AFTER_DELETION * DAY;

export function withoutExpiredContents(version: Version, now: number): Version {
  const expired = version.data && version.deletedAt && Date.parse(version.deletedAt) <= erasureLine(now);
  return expired ? { ...version, data: null } : version;
}

export function versionFromRow(row: Omit<RecordRow, "userId">, key: Buffer, now: number): Version {
  const { type, id, life, deletedAt, sealedData } = row;
  const data = sealedData && (unsealJson(key, placeOf(row), sealedData) as Version["data"]);
  if (deletedAt === null) return { type, id, life, data };
  const deletion = { deletedAt: new Date(deletedAt).toISOString(), ...(row.withdrawn ? { withdrawn: true } : {}) };
  return withoutExpiredContents({ type, id, life, ...deletion, data }, now);
}

export function rowFromVersion(version: Version, key: Buffer): Omit<RecordRow, "userId" | "sequence"> {
  return {
    type: version.type,
    id: version.id,
    life: version.life,
    deletedAt: version.deletedAt ? Date.parse(version.deletedAt) : null,
    withdrawn: version.withdrawn ? 1 : 0,
    sealedData: version.data && sealJson(key, placeOf(version), version.data),
  };
}

export async function saveRecordRows(db: Db, rows: RecordRow[]): Promise<void> {
  await db
    .insertInto("records")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["userId", "id", "type"]).doUpdateSet(({ ref }) => ({
        sequence: ref("excluded.sequence"),
        life: ref("excluded.life"),
        deletedAt: ref("excluded.deletedAt"),
        withdrawn: ref("excluded.withdrawn"),
        sealedData: ref("excluded.sealedData"),
      })),
    )
    .execute();
}

/** Takes no sequence number, since every device erases its own copy by the same rule. */
export async function eraseExpiredContents(db: Db, now: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("records")
    .set("sealedData", null)
    .where("deletedAt", "<=", erasureLine(now))
    .where("sealedData", "is not", null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
