import { useNavigation } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";
import { goBack } from "@/lib/navigation/destinations";

const guards = new Set<(event: PopStateEvent) => void>();

/** Call it before the router mounts: a window's listeners run in the order that they were added. */
export function listenForBrowserBack(): void {
  if (Platform.OS === "web") window.addEventListener("popstate", (event) => guards.forEach((guard) => guard(event)));
}

/** The browser's Back resets the router without asking any screen. This turns it into the app's own, which does ask. */
export function useBrowserBackGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS !== "web" || !hasUnsavedChanges) return;
    const { state } = window.history;
    const address = window.location.href;
    function stay(event: PopStateEvent) {
      if (!navigation.isFocused() || window.location.href === address) return;
      event.stopImmediatePropagation();
      window.history.pushState(state, "", address);
      goBack();
    }
    guards.add(stay);
    return () => void guards.delete(stay);
  }, [hasUnsavedChanges, navigation]);
}
