import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";
import { SIZE } from "@/lib/theme/tokens";

function onResize(notify: () => void) {
  const subscription = Dimensions.addEventListener("change", notify);
  return () => subscription.remove();
}

export function useIsWide(): boolean {
  return useSyncExternalStore(onResize, () => Dimensions.get("window").width >= SIZE.wideFrom);
}
