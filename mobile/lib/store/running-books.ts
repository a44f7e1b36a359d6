import { randomUUID } from "expo-crypto";
import { ApiError } from "../api/api-error";
import { api } from "../api/client";
import { remoteOver } from "../api/records";
import { isInForeground, watchForeground } from "../device/foreground";
import { watchNetwork } from "../device/network";
import { breathe } from "../sync/breathing";
import { BooksEngine } from "../sync/engine";
import type { Host } from "../sync/ports";
import { SyncSchedule } from "../sync/schedule";
import type { Vault } from "../sync/vault";
import { patch, showEngine, syncStatusStore, useShown } from "./state";

const host: Host = {
  now: () => Date.now(),
  randomMark: () => randomUUID().slice(-12),
  // Out of sight there is nothing to draw, and timers are slowed or stopped.
  breathe: async () => (isInForeground() ? breathe() : undefined),
};

/** Books as another tab has left them on disk. They write and send nothing. */
export async function readBooks(userId: string, vault: Vault): Promise<BooksEngine> {
  const engine = new BooksEngine({ userId, vault, remote: remoteOver(api), host });
  engine.abandon();
  await engine.loaded;
  return engine;
}

/** An engine that is wired to the device: it syncs by itself and feeds the screens until it is stopped. */
export class RunningBooks {
  readonly engine: BooksEngine;
  readonly schedule: SyncSchedule;

  private readonly stopped = new AbortController();
  private readonly watches: (() => void)[];
  private isConnected = true;
  private isReachable = true;

  constructor(userId: string, vault: Vault) {
    // Books that are on screen from before another tab had the cache stay there until these are whole.
    const isReopening = useShown.getState().engine !== undefined;
    const onChange = () => {
      if (!this.stopped.signal.aborted && (!isReopening || this.engine.state().loaded)) showEngine(this.engine);
    };
    this.engine = new BooksEngine({ userId, vault, remote: remoteOver(api, this.stopped.signal), host, onChange });
    this.schedule = new SyncSchedule(this.engine, (fault) => this.noteOutcome(fault));
    this.watches = [
      watchNetwork((isConnected) => this.noteNetwork(isConnected)),
      watchForeground((isInFront) => this.notePlace(isInFront)),
    ];
    this.notePlace(isInForeground());
  }

  /** Resolves once the steps under way are on disk. */
  stop(): Promise<void> {
    this.stopped.abort();
    this.schedule.stop();
    for (const stopWatching of this.watches.splice(0)) stopWatching();
    return this.engine.close();
  }

  private notePlace(isInFront: boolean): void {
    if (isInFront) return this.schedule.resume();
    this.schedule.pause();
    void this.schedule.fold();
    void this.schedule.syncNow();
  }

  private noteNetwork(isConnected: boolean): void {
    const isBack = isConnected && !(this.isConnected && this.isReachable);
    this.isConnected = isConnected;
    patch(syncStatusStore, { online: this.isConnected && this.isReachable });
    if (isBack) void this.schedule.syncNow();
  }

  private noteOutcome(fault: unknown): void {
    if (this.stopped.signal.aborted) return;
    this.isReachable = !(fault instanceof ApiError);
    patch(syncStatusStore, { online: this.isConnected && this.isReachable, ...(!fault && { hasSynced: true }) });
  }
}
