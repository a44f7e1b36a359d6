import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

// Kept out of backups and transfers, and readable while a sync finishes behind the lock screen.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = async (name: string): Promise<string | undefined> =>
  (await getItemAsync(name, OPTIONS)) ?? undefined;

export const writeSecret = (name: string, value: string): Promise<void> => setItemAsync(name, value, OPTIONS);

export const deleteSecret = (name: string): Promise<void> => deleteItemAsync(name, OPTIONS);
