import Ionicons from "@expo/vector-icons/Ionicons";
import type { Palette } from "@/lib/theme/palette";
import { usePalette } from "@/lib/theme/styles";

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: Exclude<keyof Palette, "scheme">;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = "icon" }: Props) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
