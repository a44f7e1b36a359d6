import type { RecordOf, RecordType } from "../records/record-types";

export const DAYS_KEPT_AFTER_DELETION = 30;

/** The stamp of a record that the app created under a derived id, which any person's edit beats. */
export const AUTOMATIC_STAMP = "1970-01-01T00:00:00.000Z";

/** One state of a record. Its life and its contents are merged apart. */
export interface Version<T extends RecordType = RecordType> {
  readonly type: T;
  readonly id: string;
  /** Even is live and odd is deleted. A deletion or a restore adds one. */
  readonly life: number;
  /** While deleted: since when. The server's clock has the last word. */
  readonly deletedAt?: string;
  /** While deleted: an undo took back its creation, so it may be created again. */
  readonly withdrawn?: boolean;
  /** Null once erased. */
  readonly data: RecordOf<T> | null;
}

export const isDeleted = ({ life }: Pick<Version, "life">): boolean => life % 2 === 1;

const timeOf = (moment: string | undefined) => (moment === undefined ? Infinity : Date.parse(moment));

function contentsBeat(challenger: Version["data"], holder: Version["data"]): boolean {
  if (!challenger || !holder) return challenger !== null;
  const [challengerStamp, holderStamp] = [timeOf(challenger.updatedAt), timeOf(holder.updatedAt)];
  if (challengerStamp !== holderStamp) return challengerStamp > holderStamp;
  if (challengerStamp === 0 && timeOf(challenger.createdAt) !== timeOf(holder.createdAt)) {
    return timeOf(challenger.createdAt) < timeOf(holder.createdAt);
  }
  return (challenger.writeId ?? "") > (holder.writeId ?? "");
}

function lifeBeats(challenger: Version, holder: Version): boolean {
  if (challenger.life !== holder.life) return challenger.life > holder.life;
  // A deletion by hand outranks an undo, so that the row does not come back with the next import.
  return Boolean(holder.withdrawn) && !challenger.withdrawn;
}

/** The same on the device and the server. Returns `holder` itself when the challenger adds nothing. */
export function mergeVersions(holder: Version | undefined, challenger: Version): Version {
  if (!holder || holder === challenger) return challenger;
  const life = lifeBeats(challenger, holder) ? challenger : holder;
  const contents = contentsBeat(challenger.data, holder.data) ? challenger : holder;
  return life === contents ? life : { ...life, data: contents.data };
}

/** Whether `version` holds a life or contents that `other` lacks. */
export const isAheadOf = (version: Version, other: Version): boolean => mergeVersions(other, version) !== other;

/** Whether a deleted record's contents are due to be erased. */
export function isPastKeeping({ deletedAt }: Pick<Version, "deletedAt">, now: number): boolean {
  return now - timeOf(deletedAt) >= DAYS_KEPT_AFTER_DELETION * 24 * 60 * 60 * 1000;
}
