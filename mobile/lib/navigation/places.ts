/** The places that the tab bar, the sidebar and More lead to. An icon is named by its filled form. */
export const MAIN_TABS = [
  { path: "/", name: "inbox", icon: "file-tray" },
  { path: "/transactions", name: "transactions", icon: "list" },
  { path: "/taxes", name: "taxes", icon: "calculator" },
  { path: "/reports", name: "reports", icon: "stats-chart" },
] as const;

export const MORE_TAB = { path: "/more", name: "more", icon: "ellipsis-horizontal" } as const;

export const MORE_PLACES = [
  { path: "/home-vehicle", name: "homeVehicle", icon: "home" },
  { path: "/accounts", name: "accounts", icon: "card" },
  { path: "/categories", name: "categories", icon: "pricetags" },
  { path: "/rules", name: "rules", icon: "flash" },
  { path: "/repeats", name: "repeats", icon: "repeat" },
  { path: "/recently-deleted", name: "recentlyDeleted", icon: "trash" },
  { path: "/settings", name: "settings", icon: "settings" },
] as const;
