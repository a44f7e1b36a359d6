import { useBankRefresh } from "@/lib/banks/use-bank-refresh";
import { useRepeats } from "@/lib/entry/use-repeats";

/** What the app does by itself while it is open. It stands apart so that its updates draw no screen again. */
export function BackgroundWork() {
  useBankRefresh();
  useRepeats();
  return null;
}
