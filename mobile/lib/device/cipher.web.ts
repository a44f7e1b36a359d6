import type { Cipher } from "../sync/ports";
import { type Bytes, database } from "./storage.web";

const CACHE_KEY = "cache";
const NONCE_BYTES = 12;

const utf8 = (text: string) => new TextEncoder().encode(text);

/** The key cannot be exported: a script can use it on this origin, and never read it. */
async function keyNamed(name: string): Promise<CryptoKey> {
  const fresh = await crypto.subtle.generateKey({ name: "AES-GCM", length: 256 }, false, ["encrypt", "decrypt"]);
  // One transaction, so that two tabs starting together agree on the key.
  const { store, done } = (await database()).transaction("keys", "readwrite", { durability: "strict" });
  const stored = await store.get(name);
  await Promise.all([stored ?? store.add(fresh, name), done]);
  return stored ?? fresh;
}

export async function cipherUnder(keyName: string): Promise<Cipher<Bytes>> {
  const key = await keyNamed(keyName);
  const parameters = (iv: Bytes, label: string) => ({ name: "AES-GCM", iv, additionalData: utf8(label) });
  return {
    async seal(text, label) {
      const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const body = new Uint8Array(await crypto.subtle.encrypt(parameters(nonce, label), key, utf8(text)));
      const sealed = new Uint8Array(NONCE_BYTES + body.length);
      sealed.set(nonce);
      sealed.set(body, NONCE_BYTES);
      return sealed;
    },
    async unseal(sealed, label) {
      const [nonce, body] = [sealed.subarray(0, NONCE_BYTES), sealed.subarray(NONCE_BYTES)];
      return new TextDecoder().decode(await crypto.subtle.decrypt(parameters(nonce, label), key, body));
    },
  };
}

export const openCacheCipher = (): Promise<Cipher<Bytes>> => cipherUnder(CACHE_KEY);

export const destroyCacheKey = async (): Promise<void> => (await database()).delete("keys", CACHE_KEY);
