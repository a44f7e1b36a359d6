import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";

interface Props {
  caption: string;
  /** Stands at the right of the caption. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ caption, aside, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="caption" tone="secondary" role="heading" aria-level={2}>
          {caption}
        </AppText>
        {aside}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, paddingTop: SPACE.xs },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
});
