import type { RecordType } from "@tracker/core/records/record-types";
import type { Kysely } from "kysely";

// Times are milliseconds since 1970. A column named "sealed…" is encrypted, and one named "…Hash" cannot be read back.

export interface UserRow {
  id: string;
  emailHash: string;
  sealedEmail: Buffer;
  sealedKey: Buffer;
  passwordHash: string | null;
  createdAt: number;
  /** The last sequence number taken, and its tag. */
  sequence: number;
  tag: string;
  recordCount: number;
}

export interface RecordRow {
  userId: string;
  type: RecordType;
  id: string;
  sequence: number;
  life: number;
  deletedAt: number | null;
  withdrawn: 0 | 1;
  sealedData: Buffer | null;
}

export interface Tables {
  format: { version: number; keyFingerprint: string | null };
  users: UserRow;
  sessions: { tokenHash: string; userId: string; expiresAt: number };
  codes: { emailHash: string; codeHash: string; tries: number; expiresAt: number };
  attempts: { subjectHash: string; count: number; expiresAt: number };
  records: RecordRow;
  history: { userId: string; sequence: number; tag: string };
  banks: { userId: string; sealedData: Buffer };
}

export type Db = Kysely<Tables>;

/** The little that differs between SQLite and PostgreSQL. */
export interface Engine {
  readonly db: Db;
  readonly bytesType: "blob" | "bytea";
  /** Statements that open a transaction which no other process's migration can overlap. */
  readonly beginAlone: readonly string[];
  /** Removes what the engine's own files still hold of deleted rows, as far as it can. */
  scrub(): Promise<void>;
}
