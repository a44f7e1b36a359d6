import type { DayRange } from "@tracker/core/calendar/day";
import { formLineOf } from "@tracker/core/categories/catalogue";
import { type DeductionBar, deductionBars } from "@tracker/core/reports/deduction-bars";
import type { Report } from "@tracker/core/reports/report";
import { formFor } from "@tracker/core/reports/tax-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { inCategories, opening } from "@/components/taxes/opening";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { ShareBar } from "@/components/ui/ShareBar";
import { Tappable } from "@/components/ui/Tappable";
import { Workings } from "@/components/ui/Workings";
import { useCategoryNames } from "@/lib/categories/use-category-names";
import { useFormat } from "@/lib/i18n/format";
import { useBooks } from "@/lib/store/books";
import { GIVES_WAY_TO_FIGURE, SPACE } from "@/lib/theme/tokens";

function Bar({ bar, largestCents, range }: { bar: DeductionBar; largestCents: number; range: DayRange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { structure } = useBooks().business;
  const { category, categories, amounts } = bar;
  const name = useCategoryNames()(category.id);
  const value = format.money(amounts.deductibleCents);
  const line = formLineOf(category, structure);
  const countsInFull = amounts.amountCents === amounts.deductibleCents;
  const spent = countsInFull ? "" : t("reports.spent", { amount: format.money(amounts.amountCents) });
  return (
    <Tappable
      label={`${name} ${line}: ${value} ${spent}`.trim()}
      onPress={opening(range, inCategories(categories))}
      style={styles.bar}
    >
      <View style={styles.words}>
        <AppText variant="rowTitle" style={styles.name}>
          {name}
          <AppText variant="small" tone="secondary">{`  ${line}`}</AppText>
        </AppText>
        <AppText variant="strong" figure>
          {value}
        </AppText>
      </View>
      <ShareBar part={amounts.deductibleCents} whole={largestCents} />
      {!countsInFull && (
        <AppText variant="small" tone="secondary">
          {spent}
        </AppText>
      )}
    </Tappable>
  );
}

/** The most that a tall phone has room for under the headline. */
const BARS_IN_VIEW = 5;

/** Expenses by category, with what each leaves to deduct after business use. Until `isWhole`, only the top is drawn. */
export function Deductions({ report: { expenses, totals, range }, isWhole }: { report: Report; isWhole: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = formFor(useBooks().business.structure);
  const bars = deductionBars(expenses);
  const drawn = isWhole ? bars : bars.slice(0, BARS_IN_VIEW);
  const largestCents = bars[0]?.amounts.deductibleCents ?? 0;
  const total = { label: t("reports.totalDeductions"), value: format.money(totals.deductibleCents), total: true };
  if (!bars.length) return null;
  return (
    <Section caption={`${t("reports.deductions")} · ${t(`reports.forms.${form}`)}`}>
      <View>
        <Card>
          {drawn.map((bar, position) => (
            <Bar key={position} bar={bar} largestCents={largestCents} range={range} />
          ))}
        </Card>
        {drawn.length === bars.length && (
          <View style={styles.joined}>
            <Workings rows={[{ ...total, onPress: opening(range, inCategories(expenses)) }]} />
          </View>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingHorizontal: 14, paddingVertical: SPACE.md },
  words: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", columnGap: SPACE.md },
  name: GIVES_WAY_TO_FIGURE,
  joined: { marginTop: -1 },
});
