import type { BankMessages } from "../banks/link-wire";
import type { RecordType } from "../records/record-types";
import { AUTOMATIC_STAMP, isDeleted, type Version } from "./version";

export const MAX_BATCH_OPERATIONS = 500;
export const MAX_BODY_BYTES = 4 * 1024 * 1024;

/** On every reply: the server's clock, in milliseconds since 1970. */
export const SERVER_TIME_HEADER = "x-server-time";

/**
 * On `/sync` and `/records` replies: the user's latest `sequence:tag` pair, which a device returns with its next such
 * request. A pair that the server never issued means that it was restored from a backup: 409 `history_unknown`.
 */
export const HISTORY_HEADER = "x-history";

export interface ApiErrorBody {
  error: { code: string; message: string } & BankMessages;
}

export interface User {
  id: string;
  email: string;
  createdAt: string;
}

export interface SignInReply {
  token: string;
  user: User;
}

export type WireRecord = Version & { updatedAt: string; deleted: boolean };

export interface SyncPage {
  records: WireRecord[];
  cursor: number;
  more: boolean;
}

/** `record` is the flat record, with an optional `life` beside its fields. */
export type Operation =
  | { method: "PUT"; type: RecordType; id: string; record: object }
  | { method: "DELETE"; type: RecordType; id: string; life?: number; withdrawn?: boolean };

/** One result for each operation, in order: the version that won, or why it was refused for good. */
export interface BatchReply {
  results: (WireRecord | ApiErrorBody)[];
}

export function toWireRecord(version: Version): WireRecord {
  return { ...version, updatedAt: version.data?.updatedAt ?? AUTOMATIC_STAMP, deleted: isDeleted(version) };
}
