import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform, useColorScheme } from "react-native";
import { usePreferences } from "@/lib/preferences/preferences";
import { darkPalette, lightPalette } from "@/lib/theme/palette";
import { PaletteContext } from "@/lib/theme/styles";

const LOOKS = {
  light: {
    palette: lightPalette,
    navigation: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: lightPalette.page } },
  },
  dark: {
    palette: darkPalette,
    navigation: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkPalette.page } },
  },
};

/** Applies the chosen theme, and tells a browser the page's colours and language. */
export function Appearance({ children }: { children: ReactNode }) {
  const { t, i18n } = useTranslation();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = usePreferences(({ appearance }) => (appearance === "system" ? systemScheme : appearance));

  useEffect(() => {
    if (Platform.OS !== "web") return;
    document.documentElement.style.colorScheme = scheme;
    document.documentElement.lang = `${i18n.language}-CA`;
    document.title = t("common.appName");
  }, [scheme, i18n.language, t]);

  return (
    <PaletteContext value={LOOKS[scheme].palette}>
      <StatusBar style="light" />
      <ThemeProvider value={LOOKS[scheme].navigation}>{children}</ThemeProvider>
    </PaletteContext>
  );
}
