import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

/**
 * An id that any device computes alike from what the record stands for. It is hashed because ids are not encrypted
 * on the server. Stored records depend on it, and on what each caller passes: see `core/test/stored-ids.test.ts`.
 */
export function derivedId(prefix: string, ...parts: readonly (string | number)[]): string {
  return `${prefix}-${bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts))).subarray(0, 12))}`;
}

/** The first in a series of derived ids that is free. */
export function firstUnusedId(isTaken: (id: string) => boolean, prefix: string, ...parts: (string | number)[]): string {
  for (let ordinal = 0; ; ordinal++) {
    const id = derivedId(prefix, ...parts, ordinal);
    if (!isTaken(id)) return id;
  }
}
