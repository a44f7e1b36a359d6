import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { Inter_900Black } from "@expo-google-fonts/inter/900Black";
import { PixelRatio, type TextStyle } from "react-native";

export const TYPEFACES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  Inter_900Black,
};

const face = (fontFamily: keyof typeof TYPEFACES, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TYPE = {
  headline: { ...face("Inter_900Black", 36, 44), letterSpacing: -0.8 },
  title: face("Inter_800ExtraBold", 19, 26),
  total: face("Inter_800ExtraBold", 17, 22),
  strong: face("Inter_700Bold", 15, 20),
  rowTitle: face("Inter_600SemiBold", 15, 20),
  action: face("Inter_700Bold", 14, 20),
  value: face("Inter_500Medium", 14, 20),
  body: face("Inter_400Regular", 14, 20),
  label: face("Inter_500Medium", 13, 18),
  small: face("Inter_400Regular", 12.5, 17),
  badge: face("Inter_700Bold", 11, 15),
  tab: face("Inter_500Medium", 11, 15),
  caption: { ...face("Inter_700Bold", 11, 16), letterSpacing: 1.2, textTransform: "uppercase" },
} as const satisfies Record<string, TextStyle>;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const SIZE = { touch: 44, control: 46, header: 56, sidebar: 220, wideFrom: 768, column: 640 } as const;

/** For the words beside a figure, in a row that wraps: with large text, the figure drops under them. */
export const GIVES_WAY_TO_FIGURE = { flexGrow: 1, flexShrink: 1, flexBasis: 96 * PixelRatio.getFontScale() } as const;

/** From this size on, words need the room that icons take. */
export const HAS_LARGE_TEXT = PixelRatio.getFontScale() >= 1.5;

/** How far large text grows in a heading or a crowded bar, which has no room to wrap. */
export const CROWDED_TEXT_SCALE = 1.3;
