import type { Effect } from "@tracker/core/sync/step";
import { mergeVersions, type Version } from "@tracker/core/sync/version";
import { BooksView } from "./books-view";
import { ByRecord, type RecordAddress } from "./by-record";
import { shardOf } from "./shards";

export type Step = ByRecord<Effect>;

/**
 * Every version in memory, in two layers: those that are safe on disk or on the server, and over them the steps that
 * are still being written. The view shows both, so a failed write is taken back by lifting its step.
 */
export class Ledger {
  readonly view = new BooksView();
  /** Counts changes to what is shown. */
  revision = 0;

  private readonly safe = new ByRecord<Version>();
  private readonly shards = new Map<string, Set<Version>>();
  private readonly changedShards = new Set<string>();
  private unsafe: Step[] = [];

  shown(address: RecordAddress): Version | undefined {
    let version = this.safe.get(address);
    for (const step of this.unsafe) {
      const effect = step.get(address);
      if (effect) version = mergeVersions(version, effect.after);
    }
    return version;
  }

  saved(address: RecordAddress): Version | undefined {
    return this.safe.get(address);
  }

  allSaved(): Version[] {
    return this.safe.values();
  }

  /** Merges a version that was read from a shard. */
  load(version: Version, shard: string): void {
    if (this.safe.get(version)) {
      this.changedShards.add(shard);
      this.merge(version);
    } else {
      this.showing(version, () => this.file(version, shard));
    }
  }

  merge(version: Version): void {
    this.put(version, mergeVersions(this.safe.get(version), version));
  }

  /** Sets a record's version whatever it held, or forgets the record. */
  put(address: RecordAddress, version: Version | undefined): void {
    const previous = this.safe.get(address);
    if (version === previous) return;
    this.showing(address, () => {
      if (previous) {
        const shard = shardOf(previous);
        this.shards.get(shard)?.delete(previous);
        this.changedShards.add(shard);
      }
      if (!version) return this.safe.delete(address);
      const shard = shardOf(version);
      this.changedShards.add(shard);
      return this.file(version, shard);
    });
  }

  /** Starts an empty step on top of the others. */
  newStep(): Step {
    const step: Step = new ByRecord();
    this.unsafe.push(step);
    return step;
  }

  lay(step: Step, effects: readonly Effect[]): void {
    for (const effect of effects) this.showing(effect.after, () => step.set(effect.after, effect));
  }

  /** Takes back a step that was not written. */
  lift(step: Step): void {
    for (const { after } of step.values()) this.showing(after, () => step.delete(after));
    this.settle(step);
  }

  /** Drops a step whose versions have all been merged, which changes nothing that is shown. */
  settle(step: Step): void {
    this.unsafe = this.unsafe.filter((other) => other !== step);
  }

  markChanged(shard: string): void {
    this.changedShards.add(shard);
  }

  /** The present contents of each shard that has changed since the last call. */
  takeChangedShards(): Map<string, Version[]> {
    const changed = new Map([...this.changedShards].map((name) => [name, [...(this.shards.get(name) ?? [])]]));
    this.changedShards.clear();
    return changed;
  }

  private showing(address: RecordAddress, change: () => unknown): void {
    const before = this.shown(address);
    change();
    this.show(before, this.shown(address));
  }

  private show(before: Version | undefined, after: Version | undefined): void {
    if (before === after) return;
    this.revision++;
    this.view.replace(before, after);
  }

  private file(version: Version, shard: string): void {
    this.safe.set(version, version);
    const members = this.shards.get(shard);
    if (members) members.add(version);
    else this.shards.set(shard, new Set([version]));
  }
}
