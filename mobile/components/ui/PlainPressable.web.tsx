import "./plain.css";
import type { ButtonHTMLAttributes } from "react";
import { Pressable, type PressableProps } from "react-native";
import { toCss } from "./to-css";

const AT_REST = { pressed: false, hovered: false };

/** `Pressable` renders again at each press, hover and focus. A browser's button needs none of that, but has no long press. */
export function PlainPressable(props: PressableProps) {
  if (props.onLongPress) return <Pressable {...props} />;
  const { onPress, style, testID, accessibilityHint, ...attributes } = props;
  return (
    <button
      type="button"
      {...(attributes as ButtonHTMLAttributes<HTMLButtonElement>)}
      data-testid={testID}
      onClick={onPress as () => void}
      {...toCss("plain-pressable", typeof style === "function" ? style(AT_REST) : style)}
    />
  );
}
