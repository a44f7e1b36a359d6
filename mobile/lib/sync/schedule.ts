import { ApiError } from "../api/api-error";
import type { BooksEngine } from "./engine";

const POLL_MS = 3_000;
/** The screen answers the tap before the request is made. */
const SEND_AFTER_MS = 150;
/** A server that cannot be reached is not burdened by being tried, and its return should be noticed soon. */
const LONGEST_WAIT_UNREACHABLE_MS = 5_000;
const LONGEST_WAIT_MS = 60_000;

/** Decides when an engine syncs and folds: on demand, and every few seconds while the app is in front. */
export class SyncSchedule {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private isPolling = false;
  private isStopped = false;

  constructor(
    private readonly engine: Pick<BooksEngine, "sync" | "fold">,
    /** Told how each sync ended: with nothing, or with its fault. */
    private readonly onOutcome: (fault: unknown) => void,
  ) {}

  resume(): void {
    this.isPolling = true;
    void this.syncNow();
  }

  pause(): void {
    this.isPolling = false;
    clearTimeout(this.timer);
  }

  /** For good: a save that is still landing starts no sync. */
  stop(): void {
    this.isStopped = true;
    this.pause();
  }

  /** After a save, paused or not. */
  syncSoon(): void {
    setTimeout(() => void this.syncNow(), SEND_AFTER_MS);
  }

  /** Never rejects. */
  async syncNow(): Promise<void> {
    if (this.isStopped) return;
    const fault = await this.engine.sync().catch((thrown: unknown) => thrown);
    this.failures = fault ? this.failures + 1 : 0;
    this.onOutcome(fault);
    clearTimeout(this.timer);
    if (this.isPolling) this.timer = setTimeout(() => void this.poll(), this.waitAfter(fault));
  }

  /** A fold that fails loses nothing, since the journal stays, and the next poll tries again. */
  async fold(): Promise<void> {
    await this.engine.fold().catch(() => undefined);
  }

  // Each save puts the next poll off, so a fold waits for a pause in a run of swipes.
  private async poll(): Promise<void> {
    await Promise.all([this.fold(), this.syncNow()]);
  }

  private waitAfter(fault: unknown): number {
    const isUnreachable = fault instanceof ApiError && fault.code === "unreachable";
    const backedOff = POLL_MS * 2 ** Math.max(0, this.failures - 1);
    return Math.min(backedOff, isUnreachable ? LONGEST_WAIT_UNREACHABLE_MS : LONGEST_WAIT_MS);
  }
}
