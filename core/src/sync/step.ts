import type { Change, Write } from "../books/change";
import type { Day } from "../calendar/day";
import {
  checkRecord,
  describeProblems,
  type FieldProblem,
  type RecordOf,
  type RecordType,
} from "../records/record-types";
import { AUTOMATIC_STAMP, isDeleted, type Version } from "./version";

type Contents = RecordOf<RecordType>;

/** When, and under which random mark, one step is written. */
export interface Occasion {
  /** The device's clock, corrected to the server's. */
  readonly now: string;
  readonly today: Day;
  readonly mark: string;
}

/** What one step did to one record. */
export interface Effect {
  readonly before: Version | undefined;
  readonly after: Version;
}

export class InvalidRecordError extends Error {
  constructor(
    readonly type: RecordType,
    readonly id: string,
    readonly problems: readonly FieldProblem[],
  ) {
    super(`The ${type} was not saved. ${describeProblems(problems)}`);
  }
}

// The first letter of a writeId. A person's sorts after the app's, so that a person also wins a tie.
const BY_PERSON = "p";
const BY_APP = "a";

const justAfter = (stamp: string) => new Date(Date.parse(stamp) + 1).toISOString();

function personStamps(previous: Contents | null | undefined, { now, mark }: Occasion) {
  const clockIsBehind = previous && Date.parse(previous.updatedAt) >= Date.parse(now);
  return { updatedAt: clockIsBehind ? justAfter(previous.updatedAt) : now, writeId: BY_PERSON + mark };
}

function appStamps(previous: Contents | null | undefined, { mark }: Occasion) {
  return { updatedAt: previous ? justAfter(previous.updatedAt) : AUTOMATIC_STAMP, writeId: BY_APP + mark };
}

function sameContents(a: Contents | null, b: Contents | null): boolean {
  const unstamped = (contents: Contents | null) => JSON.stringify({ ...contents, updatedAt: 0, writeId: 0 });
  return a === b || unstamped(a) === unstamped(b);
}

function asLive(version: Version, data: Contents | null): Version {
  return { type: version.type, id: version.id, life: version.life + (isDeleted(version) ? 1 : 0), data };
}

function asDeleted(version: Version, { now }: Occasion, withdrawn: boolean): Version {
  return { ...version, life: version.life + 1, deletedAt: now, ...(withdrawn && { withdrawn }) };
}

function mayWrite({ kind, record }: Write, before: Version | undefined): boolean {
  if (kind === "edit") return true;
  if (kind === "auto-create") return !before || Boolean(before.withdrawn);
  if (!before?.data || isDeleted(before)) return false;
  // An automatic edit that was worked out from an older copy must not undo what a person has written since.
  const isStale = "writeId" in record && record.writeId !== before.data.writeId;
  return !(isStale && before.data.writeId?.startsWith(BY_PERSON));
}

function written(write: Write, before: Version | undefined, occasion: Occasion): Version | undefined {
  if (!mayWrite(write, before)) return undefined;
  const { kind, type, record } = write;
  const previous = before?.data;
  const stamps = (kind === "edit" ? personStamps : appStamps)(previous, occasion);
  // A day that a device further east has already reached stays acceptable here.
  const today = previous && "date" in previous && previous.date > occasion.today ? previous.date : occasion.today;
  const checked = checkRecord(type, { ...record, createdAt: previous?.createdAt ?? occasion.now, ...stamps }, today);
  if (!checked.ok) throw new InvalidRecordError(type, record.id, checked.problems);
  if (kind === "auto-edit" && sameContents(checked.record, previous ?? null)) return undefined;
  return before ? asLive(before, checked.record) : { type, id: record.id, life: 0, data: checked.record };
}

export const idOf = (change: Change): string => ("record" in change ? change.record.id : change.id);

/** The version that a change makes, or nothing if it has no effect. Throws `InvalidRecordError`. */
export function versionAfter(change: Change, before: Version | undefined, occasion: Occasion): Version | undefined {
  if ("record" in change) return written(change, before, occasion);
  if (!before?.data) return undefined;
  if (change.kind === "delete") return isDeleted(before) ? undefined : asDeleted(before, occasion, false);
  return isDeleted(before) ? asLive(before, before.data) : undefined;
}

/**
 * The new write that reverses an effect, or nothing if the record has changed since. Contents are compared, not
 * stamps, because undoing a later step restores the contents under a new stamp.
 */
export function versionAfterUndo(
  { before, after }: Effect,
  current: Version | undefined,
  occasion: Occasion,
): Version | undefined {
  if (!current || isDeleted(current) !== isDeleted(after) || !sameContents(current.data, after.data)) return undefined;
  const data =
    before?.data && !sameContents(before.data, current.data)
      ? { ...before.data, ...personStamps(current.data, occasion) }
      : current.data;
  if (before && !isDeleted(before)) return asLive(current, data);
  const withdrawn = !before || Boolean(before.withdrawn);
  if (isDeleted(current) && Boolean(current.withdrawn) === withdrawn) return { ...current, data };
  return asDeleted(asLive(current, data), occasion, withdrawn);
}
