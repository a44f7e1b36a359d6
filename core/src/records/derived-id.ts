import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

/**
 * An id that any device computes alike from what the record stands for. It is hashed because ids are not encrypted
 * on the server.
 */
export function derivedId(prefix: string, ...parts: readonly (string | number)[]): string {
  return `${prefix}-${bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts))).subarray(0, 12))}`;
}
