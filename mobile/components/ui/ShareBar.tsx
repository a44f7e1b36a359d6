import { View } from "react-native";
import { themedStyles } from "@/lib/theme/styles";

/** A gold bar filled to `part` of `whole`. Decoration: the figure stands beside it in words. */
export function ShareBar({ part, whole, onHeadline }: { part: number; whole: number; onHeadline?: boolean }) {
  const styles = useStyles();
  const filled = whole > 0 ? Math.min(1, Math.max(0, part / whole)) : 0;
  return (
    <View aria-hidden style={onHeadline ? styles.headlineTrack : styles.track}>
      <View style={[styles.fill, { width: `${filled * 100}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { backgroundColor: palette.border },
  headlineTrack: { backgroundColor: palette.barTrack, marginBottom: 4 },
  fill: { height: 6, backgroundColor: palette.gold },
}));
