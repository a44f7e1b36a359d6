import { createHmac, hkdfSync, randomBytes } from "node:crypto";
import { KEY_BYTES, seal, unseal } from "./seal";

/** Everything that the server does with `DATA_KEY`. */
export interface Keyring {
  /** Tells a wrong key from the right one without revealing either. */
  readonly fingerprint: string;
  /** A keyed hash, by which an address or a code can be looked up without being stored. */
  blind(...parts: string[]): string;
  newSealedUserKey(userId: string): Buffer;
  openUserKey(userId: string, sealed: Buffer): Buffer;
}

export function createKeyring(dataKey: Buffer): Keyring {
  const keyFor = (purpose: string) => Buffer.from(hkdfSync("sha256", dataKey, "", purpose, KEY_BYTES));
  const [wrappingKey, blindingKey] = [keyFor("user keys"), keyFor("lookups")];
  return {
    fingerprint: keyFor("fingerprint").toString("base64url"),
    blind: (...parts) => createHmac("sha256", blindingKey).update(JSON.stringify(parts)).digest("base64url"),
    newSealedUserKey: (userId) => seal(wrappingKey, userId, randomBytes(KEY_BYTES)),
    openUserKey: (userId, sealed) => unseal(wrappingKey, userId, sealed),
  };
}
