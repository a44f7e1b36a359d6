const NAVY = "#0F2A42";
const GOLD = "#D4A843";

export const lightPalette = {
  scheme: "light" as "light" | "dark",
  page: "#f3f4f6",
  card: "#ffffff",
  border: "#e5e7eb",
  /** The header bar, the headline card and the toast. */
  bar: NAVY,
  barBorder: NAVY,
  barTrack: "#334a5e",
  onBar: "#ffffff",
  onBarSecondary: "#cbd5e1",
  gold: GOLD,
  onGold: NAVY,
  /** Gold that can be read on the page and on a card. */
  goldText: "#85650f",
  /** A selected or total row. Opaque, so that it looks the same on the page and on a card. */
  tint: "#fbf6ec",
  text: "#1f2937",
  secondary: "#5b6472",
  icon: NAVY,
  faint: "#b6bcc6",
  positive: "#15803d",
  positiveTint: "#eefaf1",
  danger: "#b91c1c",
  dangerTint: "#fef2f2",
  amber: "#fde68a",
  onAmber: "#4a3205",
  scrim: "rgba(0, 0, 0, 0.5)",
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...lightPalette,
  scheme: "dark",
  page: "#0a0a0a",
  card: "#161616",
  border: "#292929",
  bar: "#111111",
  barBorder: "#292929",
  barTrack: "#2e2e2e",
  onBarSecondary: "#a1a1aa",
  goldText: GOLD,
  tint: "#29251b",
  text: "#e5e7eb",
  secondary: "#a1a1aa",
  icon: "#e5e7eb",
  faint: "#52525b",
  positive: "#4ade80",
  positiveTint: "#16271c",
  danger: "#f87171",
  dangerTint: "#2b1818",
  amber: "#4a3205",
  onAmber: "#fde68a",
  scrim: "rgba(0, 0, 0, 0.7)",
};
