import { totalsOfMatches } from "@tracker/core/transactions/matches";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, type Tone } from "@/components/ui/AppText";
import { useFormat } from "@/lib/i18n/format";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";
import type { Matches } from "@/lib/transactions/use-matches";

const NOT_YET = "…";

/** How many transactions match, and the money in and out among them. */
export function MatchTotals({ matches: { months, isComplete } }: { matches: Matches }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { count, inCents, outCents } = totalsOfMatches(months);
  const cell = (label: string, figure: string, tone: Tone = "text") => {
    const value = isComplete ? figure : NOT_YET;
    return (
      <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.cell}>
        <AppText variant="small" tone="secondary">
          {label}
        </AppText>
        <AppText variant="action" tone={tone} figure>
          {value}
        </AppText>
      </View>
    );
  };
  return (
    <View style={styles.totals}>
      {cell(t("transactions.totals.count"), format.quantity(count))}
      {cell(t("transactions.totals.in"), format.money(inCents), inCents > 0 ? "positive" : "text")}
      {cell(t("transactions.totals.out"), format.money(outCents))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  cell: { alignItems: "flex-start" },
}));
