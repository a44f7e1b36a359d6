import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type Language = "en" | "fr";

/** Choices that belong to this device and not to the books. They hold nothing private, so they are not sealed. */
export interface Preferences {
  language: Language | "system";
  appearance: "system" | "light" | "dark";
  remindOfDeadlines: boolean;
  remindToSort: boolean;
}

// On a full disk a choice still holds until the app is closed.
const storage = {
  ...AsyncStorage,
  setItem: (key: string, value: string) => AsyncStorage.setItem(key, value).catch(() => undefined),
};

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({ language: "system", appearance: "system", remindOfDeadlines: true, remindToSort: true }),
    {
      name: "preferences",
      storage: createJSONStorage(() => storage),
    },
  ),
);
