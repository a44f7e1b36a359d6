import {
  addressOf,
  belongsTo,
  isCacheKey,
  isOfNewerFormat,
  type ListAddress,
  manifestKey,
  othersSpareKeys,
  ownerOf,
  partKeys,
  wholeLists,
} from "./cache-keys";
import type { Host } from "./ports";
import type { Vault } from "./vault";

/** At three bytes a character, sealed and in base64, this stays under 512 KiB. Android fails at about 2 MB. */
const MAX_PART_CHARACTERS = 130_000;

export interface ShardEntry extends ListAddress {
  readonly unsorted: number;
}

/** Where this device stands with the server. */
export interface Marks {
  readonly cursor: number;
  readonly history?: string;
  /** The server's clock less the device's, in milliseconds. */
  readonly clockOffset: number;
  /** The device has held everything that the server had. */
  readonly downloaded: boolean;
  /** The server may lack records that are no longer queued. */
  readonly mustResend: boolean;
  /** Changes that the server may never have had could not be read, and the user has yet to acknowledge it. */
  readonly lostChanges?: boolean;
}

/** The first step that is still queued, and how many of its writes the server has answered. */
export interface QueueHead {
  readonly step: number;
  readonly sent: number;
}

/** Writing it is what makes a fold happen: until then, the new shards are only litter. */
export interface Manifest {
  readonly shards: readonly ShardEntry[];
  /** The last journal step that the shards hold. */
  readonly folded: number;
  readonly queueHead: QueueHead;
  readonly marks: Marks;
}

export const FIRST_MARKS: Marks = { cursor: 0, clockOffset: 0, downloaded: false, mustResend: false };

export class NewerFormatError extends Error {
  constructor() {
    super("The books on this device were saved by a newer version of the app.");
  }
}

/** Removes a user's cache. If no one else's is left, the key goes first, so that what a crash leaves cannot be read. */
export async function clearCache(
  storage: Pick<Vault, "keys" | "remove">,
  userId: string,
  destroyKey: () => Promise<void>,
): Promise<void> {
  const keys = (await storage.keys()).filter(isCacheKey);
  const own = keys.filter((key) => ownerOf(key) === userId);
  if (own.length === keys.length) await destroyKey();
  await storage.remove(own);
}

const isStep = ({ area }: ListAddress) => area === "journal";

/** Without its manifest, a cache is read from every whole shard, and squared with the server from the start. */
function salvagedManifest(lists: readonly ListAddress[], mustResend: boolean): Manifest {
  const shards = lists.filter(({ area }) => area === "shard").map((shard) => ({ ...shard, unsorted: 0 }));
  return { shards, folded: 0, queueHead: { step: 0, sent: 0 }, marks: { ...FIRST_MARKS, mustResend } };
}

/** One user's manifest, shards and journal on disk. */
export class Cache {
  private lastSerial = 0;
  private isShut = false;

  constructor(
    private readonly vault: Vault,
    private readonly userId: string,
    private readonly host: Host,
  ) {}

  /** Removes other users' books, but not their unsent changes. Throws `NewerFormatError` before it touches anything. */
  async open(): Promise<{ manifest: Manifest; journal: ListAddress[]; lastStep: number }> {
    const keys = (await this.vault.keys()).filter(isCacheKey);
    if (keys.some(isOfNewerFormat)) throw new NewerFormatError();
    await this.remove(othersSpareKeys(this.userId, keys));

    const ownKeys = keys.filter((key) => belongsTo(this.userId, key));
    const lists = wholeLists(ownKeys);
    const text = await this.vault.get(manifestKey(this.userId));
    const wasFolded = ownKeys.some((key) => addressOf(key)?.area !== "journal");
    const manifest = text === undefined ? salvagedManifest(lists, wasFolded) : (JSON.parse(text) as Manifest);
    const addresses = ownKeys.flatMap((key) => addressOf(key) ?? []);
    const lastOf = (some: ListAddress[]) => some.reduce((last, { serial }) => Math.max(last, serial), manifest.folded);
    this.lastSerial = lastOf(addresses);
    // A step that was cut short counts as the last too, so that the next fold sweeps it away.
    return { manifest, journal: lists.filter(isStep), lastStep: lastOf(addresses.filter(isStep)) };
  }

  /** Hands over each part as it opens. Resolves with whether every part did. */
  async read<Item>(address: ListAddress, take: (items: Item[]) => void): Promise<boolean> {
    const texts = await Promise.all(partKeys(this.userId, address).map((key) => this.vault.get(key)));
    for (const text of texts) {
      if (text !== undefined) take(JSON.parse(text) as Item[]);
      await this.host.breathe();
    }
    return !texts.includes(undefined);
  }

  /** Never overwrites: each list gets a serial of its own. */
  async write(
    area: ListAddress["area"],
    name: string,
    items: readonly object[],
    onProgress?: (share: number) => void,
  ): Promise<ListAddress> {
    const serial = ++this.lastSerial;
    const texts = await this.cutIntoParts(items);
    const address = { area, serial, name, parts: texts.length };
    const keys = partKeys(this.userId, address);
    try {
      for (const [part, key] of keys.entries()) {
        await this.set(key, texts[part] ?? "[]");
        onProgress?.((part + 1) / keys.length);
      }
    } catch (fault) {
      // If this fails too, the next sweep removes them.
      await this.remove(keys).catch(() => undefined);
      throw fault;
    }
    return address;
  }

  writeManifest(manifest: Manifest): Promise<void> {
    return this.set(manifestKey(this.userId), JSON.stringify(manifest));
  }

  async discard(lists: readonly ListAddress[]): Promise<void> {
    await this.remove(lists.flatMap((list) => partKeys(this.userId, list)));
  }

  /** Removes the shards that a written manifest does not list, and the folded steps that are no longer queued. */
  async sweep({ shards, folded }: Manifest, queuedSteps: readonly number[]): Promise<void> {
    const kept = new Set([...shards.map(({ serial }) => serial), ...queuedSteps]);
    const litter = (await this.vault.keys()).filter((key) => {
      const address = belongsTo(this.userId, key) && addressOf(key);
      return address && !kept.has(address.serial) && (address.area === "shard" || address.serial <= folded);
    });
    await this.remove(litter);
  }

  /** From now on every write fails, since the storage may be another tab's or another user's. */
  shut(): void {
    this.isShut = true;
  }

  private async set(key: string, text: string): Promise<void> {
    if (this.isShut) throw new Error("The cache is closed.");
    await this.vault.set(key, text);
  }

  private async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0 && !this.isShut) await this.vault.remove(keys);
  }

  private async cutIntoParts(items: readonly object[]): Promise<string[]> {
    const parts: string[] = [];
    let lines: string[] = [];
    let length = 0;
    for (const item of items) {
      const line = JSON.stringify(item);
      if (lines.length > 0 && length + line.length > MAX_PART_CHARACTERS) {
        parts.push(`[${lines.join()}]`);
        [lines, length] = [[], 0];
        await this.host.breathe();
      }
      lines.push(line);
      length += line.length + 1;
    }
    return [...parts, `[${lines.join()}]`];
  }
}
