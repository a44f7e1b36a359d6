import { sealedVault } from "../sync/vault";
import { cipherUnder } from "./cipher.web";
import type * as phone from "./secrets";
import { storage } from "./storage.web";

const keyOf = (name: string) => `secrets/${name}`;

const openSecrets = async () => sealedVault(storage, await cipherUnder("secrets"));

export const readSecret: typeof phone.readSecret = async (name) => (await openSecrets()).get(keyOf(name));

export const writeSecret: typeof phone.writeSecret = async (name, value) =>
  (await openSecrets()).set(keyOf(name), value);

export const deleteSecret: typeof phone.deleteSecret = (name) => storage.remove([keyOf(name)]);
