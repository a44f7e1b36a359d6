import { cachedBy } from "@tracker/core/books/cached";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { lightPalette, type Palette } from "./palette";

export const PaletteContext = createContext(lightPalette);

export const usePalette = (): Palette => use(PaletteContext);

/** Makes a hook that gives a style sheet for the current palette. Each sheet is built once. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet,
): () => Sheet {
  const sheetFor = cachedBy((palette: Palette) => StyleSheet.create(build(palette)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
