import type { CSSProperties } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

/** In a browser, `StyleSheet` is also the function that `Text` calls to turn styles into CSS. */
const toCss = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

/** `Text` costs several times as much as the element that it draws, which is all that most text needs. */
export function PlainText(props: TextProps) {
  const { children, style, allowFontScaling, maxFontSizeMultiplier, "aria-hidden": isHidden, ...others } = props;
  if (Object.values(others).some((value) => value !== undefined)) return <Text {...props} />;
  const [className, inline] = toCss([styles.text, style]);
  return (
    <span dir="auto" aria-hidden={isHidden} className={className} style={inline ?? undefined}>
      {children}
    </span>
  );
}

const styles = StyleSheet.create({
  text: { boxSizing: "border-box", whiteSpace: "pre-wrap", wordWrap: "break-word" } as TextStyle,
});
