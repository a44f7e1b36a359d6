import type { CSSProperties } from "react";
import { StyleSheet } from "react-native";

/** In a browser, `StyleSheet` is also the function that `View` and `Text` call to turn styles into CSS. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

/** The props that give a browser's own element a style, over one of the classes in `plain.css`. */
export function toCss(plainClass: string, styles: unknown): { className: string; style?: CSSProperties } {
  const [classes, inline] = resolve([styles]);
  return { className: `${plainClass} ${classes}`, style: inline ?? undefined };
}
