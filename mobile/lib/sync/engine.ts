import type { Books } from "@tracker/core/books/books";
import type { Change } from "@tracker/core/books/change";
import type { RecordType } from "@tracker/core/records/record-types";
import type { Version } from "@tracker/core/sync/version";
import type { RecordAddress } from "./by-record";
import { Cache } from "./cache";
import type { Refusal } from "./outbox";
import type { Host, Remote } from "./ports";
import { type CommitOptions, type Receipt, Recorder } from "./recorder";
import { Replica } from "./replica";
import { Synchronizer } from "./synchronizer";
import { Turns } from "./turns";
import type { Vault } from "./vault";

interface EngineSetup {
  userId: string;
  vault: Vault;
  remote: Remote;
  host: Host;
  /** Called whenever `state()` may have changed. */
  onChange?: () => void;
}

export interface EngineState {
  /** Nothing until there is a business. */
  readonly books: Books | undefined;
  /** Every shard is in memory. */
  readonly loaded: boolean;
  /** The first download has finished. */
  readonly downloaded: boolean;
  readonly unsortedCount: number;
  /** Changes whenever any version does. */
  readonly revision: number;
  readonly deleted: readonly Version<"transaction">[];
  readonly waiting: number;
  readonly refused: readonly Refusal[];
  /** Changes that may not have been sent could not be read. True, across restarts, until `acknowledgeLoss`. */
  readonly lostChanges: boolean;
}

/** One user's books on one device. It starts to load when made, and has no timer: its owner says when to sync and fold. */
export class BooksEngine {
  /** Rejects with `NewerFormatError`, or with the storage's own fault, and has then changed nothing. */
  readonly loaded: Promise<void>;

  private readonly host: Host;
  private readonly onChange: () => void;
  private readonly cache: Cache;
  private readonly replica: Replica;
  private readonly recorder: Recorder;
  private readonly synchronizer: Synchronizer;
  private readonly requests = new Turns();
  private nextSync: Promise<void> | undefined;

  constructor({ userId, vault, remote, host, onChange: tell }: EngineSetup) {
    const onChange = () => void (this.recorder.isHalfLaid || tell?.());
    this.host = host;
    this.onChange = onChange;
    this.cache = new Cache(vault, userId, host);
    this.replica = new Replica(this.cache);
    this.recorder = new Recorder(this.replica, host, { whenLoaded: () => this.loaded, onChange });
    this.synchronizer = new Synchronizer(this.replica, remote, host, onChange);
    this.loaded = this.replica.load(onChange).then(onChange);
  }

  state(): EngineState {
    const { ledger, outbox, marks, isLoaded } = this.replica;
    return {
      books: ledger.view.books(),
      loaded: isLoaded,
      downloaded: marks.downloaded,
      unsortedCount: this.replica.unsortedCount(),
      revision: ledger.revision,
      deleted: ledger.view.deleted(),
      waiting: outbox.waiting(),
      refused: outbox.refused(),
      lostChanges: Boolean(marks.lostChanges),
    };
  }

  versionOf<T extends RecordType>(type: T, id: string): Version<T> | undefined {
    return this.replica.ledger.shown({ type, id }) as Version<T> | undefined;
  }

  /** The device's clock, corrected to the server's. */
  now(): number {
    return this.host.now() + this.replica.marks.clockOffset;
  }

  commit(changes: readonly Change[], options?: CommitOptions): Promise<Receipt> {
    return this.recorder.commit(changes, options);
  }

  undo(receipt: Receipt): Promise<number> {
    return this.recorder.undo(receipt);
  }

  /** Resolves after a whole sync that began after this call. Calls made while one is waiting share it. */
  sync(): Promise<void> {
    this.nextSync ??= Promise.resolve(
      this.requests.take(async () => {
        await this.loaded;
        this.nextSync = undefined;
        await this.synchronizer.run();
      }),
    );
    return this.nextSync;
  }

  fold(): Promise<void> {
    return this.replica.fold();
  }

  /** Queues refused records again, as they now stand. They stay listed until the server takes them. */
  async retry(addresses: readonly RecordAddress[]): Promise<void> {
    await this.loaded;
    await this.replica.append(addresses.flatMap((address) => this.replica.ledger.saved(address) ?? []));
  }

  /** Needs the server, whose versions take the place of the refused ones. */
  async discard(addresses: readonly RecordAddress[]): Promise<void> {
    await this.sync();
    await this.requests.take(() => this.synchronizer.discard(addresses));
  }

  async acknowledgeLoss(): Promise<void> {
    await this.loaded;
    this.replica.marks = { ...this.replica.marks, lostChanges: undefined };
    this.onChange();
    await this.fold();
  }

  /** Lets the steps under way reach the disk, and writes nothing after them. */
  async close(): Promise<void> {
    await this.recorder.drained();
    await this.replica.close();
  }

  /** Writes nothing more, not even what is under way. */
  abandon(): void {
    this.cache.shut();
  }
}
