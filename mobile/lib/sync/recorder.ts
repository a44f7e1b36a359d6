import type { Change } from "@tracker/core/books/change";
import { localDay } from "@tracker/core/calendar/day";
import { type Effect, idOf, type Occasion, versionAfter, versionAfterUndo } from "@tracker/core/sync/step";
import { isDeleted, type Version } from "@tracker/core/sync/version";
import { ByRecord, type RecordAddress } from "./by-record";
import type { Step } from "./ledger";
import type { Host } from "./ports";
import type { Replica } from "./replica";
import { isInBaseShard } from "./shards";
import { Turns } from "./turns";

/** A step of up to this many changes shows in the tick that asked for it. A longer one is done in such slices. */
const SLICE = 200;

/** What one step did, which is all that undoing it needs. A change that had no effect is not in it. */
export interface Receipt {
  readonly effects: readonly Effect[];
}

export interface CommitOptions {
  /** `done` runs from 0 to `total`, the number of changes, as the step is checked and then written. */
  onProgress?: (done: number, total: number) => void;
}

/** The device's storage refused a step. Nothing of the step is kept. */
export class NotSavedError extends Error {
  constructor(cause: unknown) {
    super("The change could not be saved on this device.", { cause });
  }
}

interface Plan<Item> {
  readonly items: readonly Item[];
  addressOf(item: Item): RecordAddress;
  versionAfter(item: Item, current: Version | undefined, occasion: Occasion): Version | undefined;
}

/** A plain deletion is journalled, and sent, without the contents that it leaves as they were. */
const toWrite = ({ before, after }: Effect): Version =>
  isDeleted(after) && before?.data === after.data ? { ...after, data: null } : after;

/** Turns changes into one step that shows at once, reaches the disk whole or not at all, and can be undone. */
export class Recorder {
  /** Only part of a long step is in memory, which is no state to put on screen. */
  isHalfLaid = false;

  private readonly preparing = new Turns();

  constructor(
    private readonly replica: Replica,
    private readonly host: Host,
    private readonly events: { whenLoaded(): Promise<void>; onChange(): void },
  ) {}

  commit(changes: readonly Change[], options: CommitOptions = {}): Promise<Receipt> {
    const addressOf = (change: Change) => ({ type: change.type, id: idOf(change) });
    return this.record({ items: changes, addressOf, versionAfter }, options);
  }

  /** Resolves with how many records were left alone because they have changed since. */
  async undo({ effects }: Receipt): Promise<number> {
    const plan = { items: effects, addressOf: ({ after }: Effect) => after, versionAfter: versionAfterUndo };
    return effects.length - (await this.record(plan, {})).effects.length;
  }

  drained(): Promise<void> {
    return this.preparing.drained();
  }

  private async record<Item>(plan: Plan<Item>, { onProgress }: CommitOptions): Promise<Receipt> {
    const total = plan.items.length;
    const report = (share: number) => onProgress?.(Math.floor(share * total), total);
    const { saving } = await this.preparing.take(() =>
      total <= SLICE && this.knowsAllOf(plan) ? this.prepareAtOnce(plan, report) : this.prepareInSlices(plan, report),
    );
    return saving;
  }

  /** Until every shard is in, a record that is not in memory may still exist. */
  private knowsAllOf<Item>({ items, addressOf }: Plan<Item>): boolean {
    const { isLoaded, isCurrent, ledger } = this.replica;
    const isKnown = (address: RecordAddress) => isInBaseShard(address.type) || ledger.shown(address)?.data;
    return isLoaded || (isCurrent && items.every((item) => isKnown(addressOf(item))));
  }

  private prepareAtOnce<Item>(plan: Plan<Item>, report: (share: number) => void) {
    const { ledger } = this.replica;
    const draft: Step = new ByRecord();
    this.workOut(plan, plan.items, draft, this.occasion());
    const step = ledger.newStep();
    ledger.lay(step, draft.values());
    return this.showAndSave(step, report);
  }

  private async prepareInSlices<Item>(plan: Plan<Item>, report: (share: number) => void) {
    await this.events.whenLoaded();
    const { ledger } = this.replica;
    const draft: Step = new ByRecord();
    const occasion = this.occasion();
    await this.inSlices(plan.items, (slice, share) => {
      this.workOut(plan, slice, draft, occasion);
      report(share / 2);
    });
    const step = ledger.newStep();
    this.isHalfLaid = true;
    await this.inSlices(draft.values(), (slice) => ledger.lay(step, slice));
    while (ledger.view.rebuildOneMonth()) await this.host.breathe();
    this.isHalfLaid = false;
    return this.showAndSave(step, (share) => report((1 + share) / 2));
  }

  /** The promise is wrapped so that the next step need not wait for the disk. */
  private showAndSave(step: Step, onProgress: (share: number) => void) {
    const saving = this.save(step, onProgress);
    this.events.onChange();
    return { saving };
  }

  private workOut<Item>(plan: Plan<Item>, items: readonly Item[], step: Step, occasion: Occasion): void {
    for (const item of items) {
      const address = plan.addressOf(item);
      const earlier = step.get(address);
      const current = earlier?.after ?? this.replica.ledger.shown(address);
      const after = plan.versionAfter(item, current, occasion);
      if (after) step.set(address, { before: earlier ? earlier.before : current, after });
    }
  }

  private async save(step: Step, onProgress: (share: number) => void): Promise<Receipt> {
    const { ledger } = this.replica;
    const effects = step.values();
    const onDisk = () => this.inSlices(effects, (slice) => slice.forEach(({ after }) => ledger.merge(after)));
    try {
      await this.replica.append(effects.map(toWrite), { onProgress, onDisk });
      ledger.settle(step);
      return { effects };
    } catch (fault) {
      ledger.lift(step);
      throw new NotSavedError(fault);
    } finally {
      this.events.onChange();
    }
  }

  private async inSlices<Item>(items: readonly Item[], work: (slice: Item[], shareDone: number) => void) {
    for (let start = 0; start < items.length; start += SLICE) {
      if (start > 0) await this.host.breathe();
      work(items.slice(start, start + SLICE), Math.min(1, (start + SLICE) / items.length));
    }
  }

  private occasion(): Occasion {
    const deviceNow = this.host.now();
    const now = deviceNow + this.replica.marks.clockOffset;
    // A form offers the device's own day, and a device whose clock is behind must still accept the true one.
    const today = localDay(new Date(Math.max(deviceNow, now)));
    return { now: new Date(now).toISOString(), today, mark: this.host.randomMark() };
  }
}
