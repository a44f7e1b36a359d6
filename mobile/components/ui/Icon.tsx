import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";
import type { Palette } from "@/lib/theme/palette";
import { usePalette } from "@/lib/theme/styles";
import { PlainText } from "./PlainText";

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: Exclude<keyof Palette, "scheme">;
}

/**
 * Decoration only: the control around it carries the label. The font is loaded before any screen, so the glyph is
 * drawn without the library's component, which checks for it at every mount.
 */
export function Icon({ name, size = 20, tone = "icon" }: Props) {
  const color = usePalette()[tone];
  return (
    <PlainText aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </PlainText>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" } });
