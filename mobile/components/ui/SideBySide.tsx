import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACE } from "@/lib/theme/tokens";

interface Props {
  children: ReactNode;
  /** Children wrap onto a new line before they get narrower than this. Large text raises it. */
  narrowest?: number;
  gap?: number;
  /** When they wrap, the first child ends up lowest. */
  upwards?: boolean;
}

/** Fields, buttons or columns of equal width. */
export function SideBySide({ children, narrowest = 130, gap = 10, upwards }: Props) {
  const flexBasis = narrowest * useWindowDimensions().fontScale;
  return (
    <View style={[styles.row, upwards && styles.upwards, { columnGap: gap }]}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={[styles.cell, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** Two columns where there is room, and one under the other on a phone. For a `Screen` that is `fullWidth`. */
export function TwoColumns({ left, right }: { left: ReactNode; right: ReactNode }) {
  return (
    <SideBySide narrowest={340} gap={32}>
      <>{left}</>
      <>{right}</>
    </SideBySide>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.md },
  upwards: { flexWrap: "wrap-reverse", alignItems: "flex-end" },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: 0, gap: SPACE.md },
});
