import { confirm } from "@/components/ui/dialogs";
import { i18n } from "@/lib/i18n";
import { useSyncStatus } from "@/lib/store/sync-status";

/** Asks first only if signing out would erase changes that the server does not have. */
export async function confirmSignOut(): Promise<boolean> {
  const { waiting, refused } = useSyncStatus.getState();
  const count = waiting + refused.length;
  if (count === 0) return true;
  return confirm({
    title: i18n.t("settings.signOutTitle"),
    message: i18n.t("settings.signOutUnsent", { count }),
    confirmLabel: i18n.t("settings.signOut"),
    danger: true,
  });
}
