import { mergeVersions, type Version } from "@tracker/core/sync/version";
import { type Cache, FIRST_MARKS, type Manifest, type Marks, type ShardEntry } from "./cache";
import { type ListAddress, REFUSED_SHARD } from "./cache-keys";
import { Ledger } from "./ledger";
import { Outbox, type Refusal } from "./outbox";
import { BASE_SHARD, inLoadingOrder, isUnsorted, shareRepeatedTexts } from "./shards";
import { Turns } from "./turns";

type ChangedShards = Map<string, readonly (Version | Refusal)[]>;

/** An unsent change is in its step and, once folded, in a shard too. A refused one is only in a shard. */
function mayHaveLostChanges(damaged: readonly ListAddress[], { shards, folded }: Manifest): boolean {
  const steps = damaged.filter(({ area }) => area === "journal");
  if (steps.some(({ serial }) => serial > folded)) return true;
  const lostRecords = damaged.some(({ area, name }) => area === "shard" && name !== REFUSED_SHARD);
  return lostRecords && (steps.length > 0 || shards.some(({ name }) => name === REFUSED_SHARD));
}

/** This device's copy of the books: in memory, and on disk as shards plus the journal of steps since. */
export class Replica {
  readonly ledger = new Ledger();
  readonly outbox = new Outbox();
  /** They reach the disk with the next fold, together with the rows that they stand for. */
  marks: Marks = FIRST_MARKS;
  /** The base shard and the steps since the last fold are in memory, so whatever is there is up to date. */
  isCurrent = false;
  /** Every shard and the whole queue are in memory. */
  isLoaded = false;

  private stored: Manifest | undefined;
  private storedRefusals = this.outbox.refused();
  private unloaded: ShardEntry[] = [];
  private lastStep = 0;
  private readonly damaged: ListAddress[] = [];
  /** True at the start, since the last run may have been cut short. */
  private mayHaveLitter = true;
  private readonly appending = new Turns();
  private readonly folding = new Turns();

  constructor(private readonly cache: Cache) {}

  /** Calls `onShowable` once the newest month is in, and again each time that the months loaded have doubled. */
  async load(onShowable: () => void): Promise<void> {
    const { manifest, journal, lastStep } = await this.cache.open();
    const { shards, folded, queueHead } = manifest;
    this.stored = manifest;
    this.marks = manifest.marks;
    this.lastStep = lastStep;
    this.unloaded = inLoadingOrder(shards.filter(({ name }) => name !== BASE_SHARD));

    for (const shard of shards) if (shard.name === BASE_SHARD) await this.loadShard(shard);
    for (const step of journal) if (step.serial > folded) await this.loadStep(step, manifest);
    this.isCurrent = true;
    for (const [index, shard] of [...this.unloaded].entries()) {
      await this.loadShard(shard);
      this.unloaded.shift();
      if (Number.isInteger(Math.log2(index + 1))) onShowable();
    }
    for (const step of journal) {
      if (queueHead.step <= step.serial && step.serial <= folded) await this.loadStep(step, manifest);
    }
    if (mayHaveLostChanges(this.damaged, manifest)) this.marks = { ...this.marks, lostChanges: true };
    this.storedRefusals = this.outbox.refused();
    this.isLoaded = true;
  }

  /** Errs on the high side while loading, so that Inbox never says too soon that all is sorted. */
  unsortedCount(): number {
    return this.unloaded.reduce((count, { unsorted }) => count + unsorted, this.ledger.view.unsortedCount);
  }

  /** Writes one journal step, which is both the change and its queue entry. `onDisk` runs before any fold counts it. */
  async append(
    writes: readonly Version[],
    { onProgress, onDisk }: { onProgress?: (share: number) => void; onDisk?: () => Promise<void> } = {},
  ): Promise<void> {
    if (writes.length === 0) return;
    await this.appending.take(async () => {
      const { serial } = await this.cache.write("journal", "step", writes, onProgress);
      await onDisk?.();
      this.outbox.add(serial, writes);
      this.lastStep = serial;
    });
  }

  /** Brings the shards and the manifest up to date. Writes nothing when they are. */
  async fold(): Promise<void> {
    await this.folding.take(() => this.writeFold());
  }

  /** Waits for the writes under way, and refuses any after them. */
  async close(): Promise<void> {
    await this.appending.drained();
    await this.folding.drained();
    this.cache.shut();
  }

  private async loadShard(shard: ShardEntry): Promise<void> {
    const isWhole =
      shard.name === REFUSED_SHARD
        ? await this.cache.read<Refusal>(shard, (refusals) => refusals.forEach((one) => this.outbox.setAside(one)))
        : await this.cache.read<Version>(shard, (versions) => {
            shareRepeatedTexts(versions);
            for (const version of versions) this.ledger.load(version, shard.name);
          });
    if (isWhole) return;
    this.ledger.markChanged(shard.name);
    this.startAfresh(shard);
  }

  private async loadStep(step: ListAddress, { folded, queueHead }: Manifest): Promise<void> {
    const sent = step.serial === queueHead.step ? queueHead.sent : 0;
    const writes: Version[] = [];
    const isWhole = await this.cache.read<Version>(step, (part) => {
      for (const write of part) {
        if (writes.push(write) <= sent) continue;
        const held = this.ledger.saved(write);
        // A tie goes to whichever was stored later. A folded step adds something only if its shard was damaged.
        if (held && step.serial > folded) this.ledger.put(write, mergeVersions(write, held));
        else this.ledger.merge(write);
      }
    });
    if (!isWhole) this.startAfresh(step);
    this.outbox.add(step.serial, writes, isWhole ? sent : 0);
  }

  /** After damage, each side may hold what the other has lost. */
  private startAfresh(damaged: ListAddress): void {
    this.damaged.push(damaged);
    this.marks = { ...this.marks, cursor: 0, downloaded: false, mustResend: true };
  }

  private async writeFold(): Promise<void> {
    if (!this.isLoaded || !this.stored) return;
    const { stored, marks, lastStep: folded } = this;
    const changed: ChangedShards = this.ledger.takeChangedShards();
    const refusals = this.outbox.refused();
    if (refusals !== this.storedRefusals || changed.has(REFUSED_SHARD)) changed.set(REFUSED_SHARD, refusals);
    const queueHead = this.outbox.head() ?? { step: folded + 1, sent: 0 };
    const queuedSteps = this.outbox.serials();
    const next = { ...stored, folded, queueHead, marks };
    if (changed.size > 0 || JSON.stringify(next) !== JSON.stringify(stored)) {
      this.mayHaveLitter = true;
      this.stored = await this.writeChanged(changed, next);
      this.storedRefusals = refusals;
    }
    if (this.mayHaveLitter) await this.cache.sweep(this.stored, queuedSteps);
    this.mayHaveLitter = false;
  }

  private async writeChanged(changed: ChangedShards, next: Manifest): Promise<Manifest> {
    const written: ShardEntry[] = [];
    try {
      for (const [name, items] of changed) {
        const unsorted = items.filter((item) => "life" in item && isUnsorted(item)).length;
        if (items.length > 0) written.push({ ...(await this.cache.write("shard", name, items)), unsorted });
      }
      const manifest = { ...next, shards: [...next.shards.filter(({ name }) => !changed.has(name)), ...written] };
      await this.cache.writeManifest(manifest);
      return manifest;
    } catch (fault) {
      for (const name of changed.keys()) this.ledger.markChanged(name);
      await this.cache.discard(written);
      throw fault;
    }
  }
}
