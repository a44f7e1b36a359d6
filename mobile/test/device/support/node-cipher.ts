import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import type { Cipher } from "@/lib/sync/ports";

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** What a phone stores: base64 of the nonce, the AES-256-GCM ciphertext and the tag. */
export function nodeCipher(key: Buffer): Cipher<string> {
  return {
    async seal(text, label) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv("aes-256-gcm", key, nonce).setAAD(Buffer.from(label));
      return Buffer.concat([nonce, cipher.update(text, "utf8"), cipher.final(), cipher.getAuthTag()]).toString(
        "base64",
      );
    },
    async unseal(sealed, label) {
      const bytes = Buffer.from(sealed, "base64");
      const decipher = createDecipheriv("aes-256-gcm", key, bytes.subarray(0, NONCE_BYTES));
      decipher.setAAD(Buffer.from(label)).setAuthTag(bytes.subarray(-TAG_BYTES));
      const text = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)).toString();
      decipher.final();
      return text;
    },
  };
}
