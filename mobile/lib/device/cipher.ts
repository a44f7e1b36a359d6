import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import type { Cipher } from "../sync/ports";
import { deleteSecret, readSecret, writeSecret } from "./secrets";

const KEY_NAME = "cache-key";

/** Twelve bytes of nonce are sixteen whole characters of base64, so the text can be cut there. */
const NONCE_CHARACTERS = 16;
const TAG_BYTES = 16;

const utf8 = (text: string) => new TextEncoder().encode(text);

async function cacheKey(): Promise<AESEncryptionKey> {
  const stored = await readSecret(KEY_NAME);
  if (stored) return AESEncryptionKey.import(stored, "base64");
  const key = await AESEncryptionKey.generate();
  await writeSecret(KEY_NAME, await key.encoded("base64"));
  return key;
}

/** Makes the key if the device has none. */
export async function openCacheCipher(): Promise<Cipher<string>> {
  const key = await cacheKey();
  return {
    async seal(text, label) {
      const sealed = await aesEncryptAsync(utf8(text), key, { additionalData: utf8(label) });
      return sealed.combined("base64");
    },
    async unseal(combined, label) {
      // `fromParts` decodes base64 natively on both platforms, where Android's `fromCombined` takes only bytes.
      const [nonce, rest] = [combined.slice(0, NONCE_CHARACTERS), combined.slice(NONCE_CHARACTERS)];
      const sealed = AESSealedData.fromParts(nonce, rest, TAG_BYTES);
      const opened = await aesDecryptAsync(sealed, key, { additionalData: utf8(label) });
      // Before Android 10 the bytes come with a tag's length of zeros after them.
      return new TextDecoder().decode(opened.subarray(0, sealed.combinedSize - sealed.ivSize - TAG_BYTES));
    },
  };
}

export const destroyCacheKey = (): Promise<void> => deleteSecret(KEY_NAME);
