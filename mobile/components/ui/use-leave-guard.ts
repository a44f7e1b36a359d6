import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";
import { goBack } from "@/lib/navigation/destinations";
import { confirmDiscard } from "./dialogs";
import { useBrowserBackGuard } from "./use-browser-back-guard";

/** Asks before a screen with unsaved changes is left. Returns a way to leave without asking, for after a save. */
export function useLeaveGuard(hasUnsavedChanges: boolean): (leave?: () => void) => void {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (mayLeave.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useBrowserBackGuard(hasUnsavedChanges);

  useEffect(() => {
    if (Platform.OS !== "web" || !hasUnsavedChanges) return;
    const holdPage = (event: Event) => event.preventDefault();
    window.addEventListener("beforeunload", holdPage);
    return () => window.removeEventListener("beforeunload", holdPage);
  }, [hasUnsavedChanges]);

  return (leave = goBack) => {
    mayLeave.current = true;
    leave();
  };
}
