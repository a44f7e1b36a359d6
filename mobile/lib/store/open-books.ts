import { type CacheLock, lockCache } from "../device/cache-lock";
import { destroyCacheKey, openCacheCipher } from "../device/cipher";
import { storage } from "../device/storage";
import { clearCache, NewerFormatError } from "../sync/cache";
import { NotSavedError } from "../sync/recorder";
import { Turns } from "../sync/turns";
import { sealedVault, type Vault } from "../sync/vault";
import { readBooks, RunningBooks } from "./running-books";
import { booksStatusStore, patch, showEngine, showNothing } from "./state";

interface Waiter {
  resolve(books: RunningBooks): void;
  reject(fault: unknown): void;
}

/** The signed-in user's books, which run for as long as this copy of the app has the cache. */
export class OpenBooks {
  private running: RunningBooks | undefined;
  private readonly waiters: Waiter[] = [];
  private readonly handovers = new Turns();
  private readonly lock: CacheLock;
  private fault: unknown;

  constructor(
    private readonly userId: string,
    /** Asked each time that the cache is gained, since another tab may have signed out meanwhile. */
    private readonly isStillSignedIn: () => Promise<boolean>,
  ) {
    this.lock = lockCache({
      onGained: () => void this.handovers.take(() => this.start()),
      onAsked: async () => this.handovers.take(() => this.stop()),
      onTaken: () => {
        this.running?.engine.abandon();
        void this.handovers.take(() => this.stop());
      },
      onWrittenElsewhere: () => void this.handovers.take(() => this.follow()),
    });
  }

  /** Runs `task` in the caller's own tick when the books are running, and otherwise once the cache is back. */
  async use<Result>(task: (books: RunningBooks) => Promise<Result>): Promise<Result> {
    if (this.running) return task(this.running);
    if (this.fault) throw new NotSavedError(this.fault);
    const started = new Promise<RunningBooks>((resolve, reject) => this.waiters.push({ resolve, reject }));
    this.lock.claim();
    return task(await started);
  }

  /** With `erase`, the user's cache goes too. */
  async close({ erase }: { erase: boolean }): Promise<void> {
    this.fail(new Error("No one is signed in."));
    try {
      await this.handovers.take(() => this.stop());
      showNothing();
      if (erase) await eraseBooks(this.userId);
    } finally {
      this.lock.release();
    }
  }

  private async start(): Promise<void> {
    try {
      if (this.fault || !(await this.isStillSignedIn())) return;
      const running = new RunningBooks(this.userId, await this.openVault());
      this.running = running;
      running.engine.loaded.catch((fault: unknown) => this.running === running && this.refuse(fault));
      for (const { resolve } of this.waiters.splice(0)) resolve(running);
    } catch (fault) {
      this.refuse(fault);
    }
  }

  private async follow(): Promise<void> {
    try {
      if (this.running || this.fault || !(await this.isStillSignedIn())) return;
      const engine = await readBooks(this.userId, await this.openVault());
      // Shards that the other tab replaced during the reading look damaged.
      if (engine.state().downloaded) showEngine(engine);
    } catch {
      // What is on screen stays until the other tab's next write, or until this one has the cache.
    }
  }

  private async openVault(): Promise<Vault> {
    const vault = sealedVault(storage, await openCacheCipher());
    return { ...vault, set: (key, text) => vault.set(key, text).then(() => this.lock.announce()) };
  }

  private async stop(): Promise<void> {
    const { running } = this;
    this.running = undefined;
    await running?.stop();
  }

  private refuse(fault: unknown): void {
    this.fail(fault);
    void this.handovers.take(() => this.stop());
    const problem = fault instanceof NewerFormatError ? "newer-format" : "storage";
    patch(booksStatusStore, { phase: "unreadable", problem, complete: false });
  }

  private fail(fault: unknown): void {
    this.fault = fault;
    for (const { reject } of this.waiters.splice(0)) reject(new NotSavedError(fault));
  }
}

export const eraseBooks = (userId: string): Promise<void> => clearCache(storage, userId, destroyCacheKey);
