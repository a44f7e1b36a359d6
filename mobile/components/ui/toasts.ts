import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const SHOWN_FOR_MS = 8_000;

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
  /** A failure stays until it is closed or replaced. */
  failure?: boolean;
}

export const useShownToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useShownToast.setState({ toast: null });
}

export function showToast(toast: Toast): void {
  clearTimeout(timer);
  useShownToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.text);
  if (!toast.failure) timer = setTimeout(hideToast, SHOWN_FOR_MS);
}
