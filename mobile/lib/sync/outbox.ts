import type { Version } from "@tracker/core/sync/version";
import { ByRecord, type RecordAddress } from "./by-record";
import type { QueueHead } from "./cache";

/** A write that the server refused for good. The record stays as it is on this device. */
export interface Refusal extends RecordAddress {
  readonly code: string;
  readonly message: string;
}

interface QueuedStep {
  readonly serial: number;
  readonly writes: readonly Version[];
  sent: number;
}

/** The journal's writes that the server has not answered, in order, and those that it refused. */
export class Outbox {
  private readonly steps: QueuedStep[] = [];
  private readonly refusals = new ByRecord<Refusal>();
  private listedRefusals: readonly Refusal[] | undefined;

  add(serial: number, writes: readonly Version[], sent = 0): void {
    if (sent >= writes.length) return;
    const later = this.steps.at(-1);
    this.steps.push({ serial, writes, sent });
    if (later && later.serial > serial) this.steps.sort((a, b) => a.serial - b.serial);
  }

  waiting(): number {
    return this.steps.reduce((count, { writes, sent }) => count + writes.length - sent, 0);
  }

  first(limit: number): Version[] {
    const writes: Version[] = [];
    for (const step of this.steps) {
      if (writes.length === limit) break;
      for (const write of step.writes.slice(step.sent, step.sent + limit - writes.length)) writes.push(write);
    }
    return writes;
  }

  dropFirst(count: number): void {
    for (let left = count, step = this.steps[0]; step && left > 0; step = this.steps[0]) {
      const dropped = Math.min(left, step.writes.length - step.sent);
      step.sent += dropped;
      left -= dropped;
      if (step.sent === step.writes.length) this.steps.shift();
    }
  }

  withoutQueued<Address extends RecordAddress>(addresses: readonly Address[]): Address[] {
    if (addresses.length === 0) return [];
    const queued = new ByRecord<true>();
    for (const write of this.first(Infinity)) queued.set(write, true);
    return addresses.filter((address) => !queued.get(address));
  }

  head(): QueueHead | undefined {
    const [step] = this.steps;
    return step && { step: step.serial, sent: step.sent };
  }

  serials(): number[] {
    return this.steps.map(({ serial }) => serial);
  }

  /** The same list for as long as nothing changes. */
  refused(): readonly Refusal[] {
    return (this.listedRefusals ??= this.refusals.values());
  }

  isRefused(address: RecordAddress): boolean {
    return this.refusals.get(address) !== undefined;
  }

  setAside(refusal: Refusal): void {
    this.refusals.set(refusal, refusal);
    this.listedRefusals = undefined;
  }

  forgetRefusal(address: RecordAddress): void {
    if (this.refusals.delete(address)) this.listedRefusals = undefined;
  }
}
