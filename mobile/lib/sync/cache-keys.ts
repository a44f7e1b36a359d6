/** Part of every key, so that it can be read without the device's key. Raise it when the layout changes. */
const CACHE_FORMAT = 1;

const ROOT = "books/";

/** A list is stored in parts, and exists only when all of them do. */
export interface ListAddress {
  readonly area: "journal" | "shard";
  /** A step's number, or the number of the fold that wrote the shard. */
  readonly serial: number;
  readonly name: string;
  readonly parts: number;
}

/** Holds refusals, where every other shard holds versions. */
export const REFUSED_SHARD = "refused";

export const isCacheKey = (key: string): boolean => key.startsWith(ROOT);

export const isOfNewerFormat = (key: string): boolean => isCacheKey(key) && Number(key.split("/")[1]) > CACHE_FORMAT;

const prefixFor = (userId: string) => `${ROOT}${CACHE_FORMAT}/${encodeURIComponent(userId)}/`;

export const belongsTo = (userId: string, key: string): boolean => key.startsWith(prefixFor(userId));

/** The id of the user whose key it is, in any format. */
export const ownerOf = (key: string): string => decodeURIComponent(key.split("/")[2] ?? "");

export const manifestKey = (userId: string): string => `${prefixFor(userId)}manifest`;

export function partKeys(userId: string, { area, serial, name, parts }: ListAddress): string[] {
  return Array.from({ length: parts }, (_, part) => `${prefixFor(userId)}${area}/${serial}/${name}/${parts}/${part}`);
}

export function addressOf(key: string): ListAddress | undefined {
  const [, , , area, serial, name = "", parts] = key.split("/");
  if (area !== "journal" && area !== "shard") return undefined;
  return { area, serial: Number(serial), name, parts: Number(parts) };
}

/** The lists among a user's keys that have all their parts, oldest first. */
export function wholeLists(keys: readonly string[]): ListAddress[] {
  const partsSeen = new Map<string, number>();
  const lists: ListAddress[] = [];
  for (const key of keys) {
    const list = key.slice(0, key.lastIndexOf("/"));
    const seen = (partsSeen.get(list) ?? 0) + 1;
    partsSeen.set(list, seen);
    const address = addressOf(key);
    if (address?.parts === seen) lists.push(address);
  }
  return lists.sort((a, b) => a.serial - b.serial);
}

/**
 * Of what other users left on the device, all that the server can give back. Their journals wait for their return.
 * A refused record is in no journal, so a user who has one keeps everything.
 */
export function othersSpareKeys(userId: string, keys: readonly string[]): string[] {
  const keptWhole = new Set([userId, ...keys.filter((key) => addressOf(key)?.name === REFUSED_SHARD).map(ownerOf)]);
  return keys.filter((key) => !keptWhole.has(ownerOf(key)) && addressOf(key)?.area !== "journal");
}
