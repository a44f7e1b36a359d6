import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

type Props = Omit<TappableProps, "children" | "onPress"> & {
  icon: ComponentProps<typeof Icon>["name"];
  tone?: ComponentProps<typeof Icon>["tone"];
  onPress: () => void;
};

export function IconButton({ icon, tone = "secondary", onPress, style, ...props }: Props) {
  return (
    <Tappable {...props} onPress={() => onPress()} style={[styles.button, style]}>
      <Icon name={icon} tone={tone} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center" } });
