import { isAheadOf, isDeleted, isPastKeeping, mergeVersions, type Version } from "@tracker/core/sync/version";
import { MAX_BATCH_OPERATIONS, type Operation, type WireRecord } from "@tracker/core/sync/wire";
import { ApiError } from "../api/api-error";
import type { RecordAddress } from "./by-record";
import type { Marks } from "./cache";
import type { Host, Remote, Reply } from "./ports";
import type { Replica } from "./replica";

const SLOW_BATCH_SIZE = 25;
const ERASURE_INTERVAL_MS = 60 * 60 * 1000;

/** A smaller difference is the time that a reply took, and storing it would make every poll write to the disk. */
const CLOCK_TOLERANCE_MS = 2_000;

function toOperation({ type, id, life, withdrawn, data }: Version): Operation {
  return data
    ? { method: "PUT", type, id, record: { ...data, life, withdrawn } }
    : { method: "DELETE", type, id, life, withdrawn };
}

function toVersion({ type, id, life = 0, deletedAt, withdrawn, data }: WireRecord): Version {
  return { type, id, life, ...(deletedAt && { deletedAt }), ...(withdrawn && { withdrawn }), data };
}

/** Sends the queue and takes in the server's changes. Its caller runs one of its methods at a time. */
export class Synchronizer {
  private batchSize = MAX_BATCH_OPERATIONS;
  private lastErasureAt = -Infinity;

  constructor(
    private readonly replica: Replica,
    private readonly remote: Remote,
    private readonly host: Host,
    private readonly onChange: () => void,
  ) {}

  async run(): Promise<void> {
    try {
      await this.exchange();
    } catch (fault) {
      if (!(fault instanceof ApiError && fault.code === "history_unknown")) throw fault;
      // The server was restored from a backup.
      this.mark({ cursor: 0, history: undefined, mustResend: true });
      await this.exchange();
    }
    this.eraseExpired();
  }

  /** Gives refused records the server's versions again, or forgets those that it never had. */
  async discard(addresses: readonly RecordAddress[]): Promise<void> {
    const { ledger, outbox } = this.replica;
    const wanted = new Set(addresses.map(({ id }) => id));
    const found: Version[] = [];
    for (let cursor = 0, more = true; more;) {
      const { body } = await this.remote.pull(cursor, this.replica.marks.history);
      for (const record of body.records) if (wanted.has(record.id)) found.push(toVersion(record));
      ({ cursor, more } = body);
    }
    for (const address of outbox.withoutQueued(addresses).filter((one) => outbox.isRefused(one))) {
      const theirs = found.findLast(({ type, id }) => type === address.type && id === address.id);
      ledger.put(address, theirs);
      outbox.forgetRefusal(address);
    }
    this.onChange();
    await this.replica.fold();
  }

  private async exchange(): Promise<void> {
    await this.push();
    if (this.replica.marks.mustResend) {
      await this.replica.append(this.replica.ledger.allSaved());
      this.mark({ mustResend: false });
      await this.push();
    }
    await this.pull();
    await this.push();
  }

  private async push(): Promise<void> {
    const { outbox } = this.replica;
    for (let writes = outbox.first(this.batchSize); writes.length > 0; writes = outbox.first(this.batchSize)) {
      const reply = await this.send(writes);
      if (!reply) continue;
      writes.forEach(({ type, id }, index) => {
        const result = reply.body.results[index];
        if (!result) return;
        if ("error" in result) return outbox.setAside({ type, id, ...result.error });
        outbox.forgetRefusal(result);
        this.adopt(toVersion(result));
      });
      outbox.dropFirst(writes.length);
      this.note(reply);
      this.batchSize = Math.min(this.batchSize * 2, MAX_BATCH_OPERATIONS);
      this.onChange();
    }
  }

  /** Resolves with nothing when the batch was refused as a whole and is to be tried in halves. */
  private async send(writes: readonly Version[]) {
    try {
      return await this.remote.push(writes.map(toOperation), this.replica.marks.history);
    } catch (fault) {
      if (!(fault instanceof ApiError)) throw fault;
      // A slow connection may carry a smaller batch in time.
      if (fault.code === "unreachable") this.batchSize = Math.max(Math.ceil(this.batchSize / 2), SLOW_BATCH_SIZE);
      if (!fault.isFinal) throw fault;
      this.batchSize = Math.ceil(writes.length / 2);
      const error = { code: fault.code, message: fault.message };
      return writes.length > 1 ? undefined : { body: { results: [{ error }] } };
    }
  }

  private async pull(): Promise<void> {
    const { ledger, outbox } = this.replica;
    let hasNews = !this.replica.marks.downloaded;
    for (let more = true; more;) {
      const reply = await this.remote.pull(this.replica.marks.cursor, this.replica.marks.history);
      const revision = ledger.revision;
      const ahead: Version[] = [];
      for (const theirs of reply.body.records.map(toVersion)) {
        const ours = this.adopt(theirs);
        if (!isAheadOf(ours, theirs)) outbox.forgetRefusal(ours);
        else if (!isDeleted(ours) && !outbox.isRefused(ours)) ahead.push(ours);
      }
      hasNews ||= ledger.revision !== revision;
      // The rows are in memory from here on, so the history that they came from must be too.
      this.note(reply);
      await this.replica.append(outbox.withoutQueued(ahead));
      more = reply.body.more;
      this.mark({ cursor: reply.body.cursor, downloaded: this.replica.marks.downloaded || !more });
      while (ledger.view.rebuildOneMonth()) await this.host.breathe();
      this.onChange();
    }
    // A full disk must not look like a failed sync. Until a fold succeeds, a restart only downloads the rows again.
    if (hasNews) await this.replica.fold().catch(() => undefined);
  }

  /** Merges the server's version of a record, and returns what this device now holds. */
  private adopt(theirs: Version): Version {
    const { ledger } = this.replica;
    const merged = mergeVersions(ledger.saved(theirs), theirs);
    const takesTheirTime = merged.life === theirs.life && merged.deletedAt !== theirs.deletedAt;
    const ours = takesTheirTime ? { ...merged, deletedAt: theirs.deletedAt } : merged;
    ledger.put(theirs, ours);
    return ours;
  }

  /** Only just after a reply, so that a device whose clock is wrong erases nothing early. */
  private eraseExpired(): void {
    const { ledger, marks } = this.replica;
    const now = this.host.now() + marks.clockOffset;
    if (Math.abs(now - this.lastErasureAt) < ERASURE_INTERVAL_MS) return;
    this.lastErasureAt = now;
    for (const version of ledger.allSaved()) {
      if (version.data && isDeleted(version) && isPastKeeping(version, now)) {
        ledger.put(version, { ...version, data: null });
      }
    }
    this.onChange();
  }

  private note({ history, serverTime }: Reply<unknown>): void {
    if (history !== undefined) this.mark({ history });
    if (serverTime === undefined) return;
    const clockOffset = serverTime - this.host.now();
    if (Math.abs(clockOffset - this.replica.marks.clockOffset) > CLOCK_TOLERANCE_MS) this.mark({ clockOffset });
  }

  private mark(marks: Partial<Marks>): void {
    this.replica.marks = { ...this.replica.marks, ...marks };
  }
}
