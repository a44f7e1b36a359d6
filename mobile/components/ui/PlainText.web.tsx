import "./plain.css";
import { Text, type TextProps } from "react-native";
import { toCss } from "./to-css";

/** `Text` costs several times as much as the element that it draws, which is all that most text needs. */
export function PlainText(props: TextProps) {
  const { children, style, allowFontScaling, maxFontSizeMultiplier, "aria-hidden": isHidden, ...others } = props;
  if (Object.values(others).some((value) => value !== undefined)) return <Text {...props} />;
  return (
    <span dir="auto" aria-hidden={isHidden} {...toCss("plain-text", style)}>
      {children}
    </span>
  );
}
