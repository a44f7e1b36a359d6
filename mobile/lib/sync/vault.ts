import type { Cipher, KeyValues } from "./ports";

/** Sealed text by key. A value that is missing and one that does not open both read as `undefined`. */
export type Vault = KeyValues<string>;

export function sealedVault<Sealed>(storage: KeyValues<Sealed>, cipher: Cipher<Sealed>): Vault {
  return {
    keys: () => storage.keys(),
    remove: (keys) => storage.remove(keys),
    set: async (key, text) => storage.set(key, await cipher.seal(text, key)),
    async get(key) {
      // A storage fault is passed on, since it may pass. Only what was read and does not open counts as damaged.
      const sealed = await storage.get(key);
      return sealed === undefined ? undefined : cipher.unseal(sealed, key).catch(() => undefined);
    },
  };
}
