import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValues } from "../sync/ports";

export const storage: KeyValues<string> = {
  keys: () => AsyncStorage.getAllKeys(),
  get: async (key) => (await AsyncStorage.getItem(key)) ?? undefined,
  set: (key, value) => AsyncStorage.setItem(key, value),
  async remove(keys) {
    // AsyncStorage throws on an empty list.
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
