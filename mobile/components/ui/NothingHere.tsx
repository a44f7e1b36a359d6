import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { usePalette } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function NothingHere({ icon, title, text, children }: Props) {
  return (
    <View style={styles.centre}>
      <Icon name={icon} size={56} tone="faint" />
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      {text ? (
        <AppText tone="secondary" style={styles.text}>
          {text}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function Waiting({ text }: { text: string }) {
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={text} color={usePalette().goldText} size="large" />
      <AppText tone="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 40,
  },
  text: { textAlign: "center", maxWidth: 340, flexShrink: 0 },
  actions: { gap: SPACE.xs, marginTop: SPACE.md, minWidth: 220 },
});
