import { useNavigation } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";
import { goBack } from "@/lib/navigation/destinations";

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
    window.addEventListener("popstate", stay, { capture: true });
    return () => window.removeEventListener("popstate", stay, { capture: true });
  }, [hasUnsavedChanges, navigation]);
}
