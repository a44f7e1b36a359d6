import type { BatchReply, Operation, SyncPage } from "@tracker/core/sync/wire";

// All that the engine needs from outside, so that the same code runs in the app, the simulation and the benchmark.

/** Each write is atomic by itself. Nothing is assumed of two writes together. */
export interface KeyValues<Value> {
  keys(): Promise<readonly string[]>;
  get(key: string): Promise<Value | undefined>;
  set(key: string, value: Value): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

/** AES-256-GCM under the device's key. `label` is authenticated, so a value opens only where it was stored. */
export interface Cipher<Sealed> {
  seal(text: string, label: string): Promise<Sealed>;
  /** Rejects when the value is damaged or was sealed under another key. */
  unseal(sealed: Sealed, label: string): Promise<string>;
}

export interface Reply<Body> {
  body: Body;
  serverTime?: number;
  history?: string;
}

/** Both calls reject with an `ApiError`. */
export interface Remote {
  pull(since: number, history: string | undefined): Promise<Reply<SyncPage>>;
  push(operations: readonly Operation[], history: string | undefined): Promise<Reply<BatchReply>>;
}

export interface Host {
  now(): number;
  /** At least 12 random characters. */
  randomMark(): string;
  /** Called between slices of long work, to let the screen draw. */
  breathe(): Promise<void>;
}
