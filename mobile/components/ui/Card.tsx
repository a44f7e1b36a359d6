import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";

/** A bordered card. Its children are rows with hairlines between them, unless it is `padded`. */
export function Card({ children, padded }: { children: ReactNode; padded?: boolean }) {
  const styles = useStyles();
  if (padded) return <View style={[styles.card, styles.padded]}>{children}</View>;
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={isValidElement(row) ? row.key : index} style={index > 0 && styles.hairline}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border },
  padded: { padding: 14, gap: SPACE.md },
  hairline: { borderTopWidth: 1, borderTopColor: palette.border },
}));
