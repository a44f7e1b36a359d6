import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";

const LONG_FIGURE = 12;

interface Props {
  caption: string;
  figure: string;
  /** A second figure, in gold. */
  aside?: string;
  detail?: string;
  children?: ReactNode;
}

/** The one number that a screen is for. */
export function HeadlineCard({ caption, figure, aside, detail, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.card} testID="headline">
      <AppText variant="caption" tone="gold">
        {caption}
      </AppText>
      <View style={styles.figures}>
        <AppText
          variant="headline"
          tone="onBar"
          maxFontSizeMultiplier={1.2}
          style={figure.length > LONG_FIGURE && styles.long}
        >
          {figure}
        </AppText>
        {aside ? (
          <AppText variant="strong" tone="gold">
            {aside}
          </AppText>
        ) : null}
      </View>
      {children}
      {detail ? (
        <AppText variant="label" tone="onBarSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.bar,
    borderWidth: 1,
    borderColor: palette.barBorder,
    paddingHorizontal: 20,
    paddingVertical: 18,
    gap: SPACE.xs,
  },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
  long: { fontSize: 27 },
}));
