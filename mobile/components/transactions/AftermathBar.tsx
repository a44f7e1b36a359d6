import { titleOf } from "@tracker/core/transactions/search";
import { othersLike, ruleFrom, saveRule, sortAlike } from "@tracker/core/transactions/rules";
import { merchantOf } from "@tracker/core/categories/merchant";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { differenceWords } from "@/components/taxes/difference-words";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { useBooks } from "@/lib/store/books";
import { GIVES_WAY_TO_FIGURE, SPACE } from "@/lib/theme/tokens";
import { joined, sortingLabel } from "@/lib/transactions/wording";
import type { Aftermath, Offer, Steps } from "./use-steps";

/** After a step: what it did to a filed return, and the offer to repeat it. */
export function AftermathBar({ aftermath: { filed, offer }, steps }: { aftermath: Aftermath; steps: Steps }) {
  const { t } = useTranslation();
  return (
    <>
      {filed.map((effect) => (
        <Notice key={effect.period.id} text={differenceWords(effect, "now")} />
      ))}
      {offer ? (
        <OfferToRepeat offer={offer} steps={steps} />
      ) : (
        <Button kind="plain" label={t("common.close")} onPress={steps.dismiss} />
      )}
    </>
  );
}

function OfferToRepeat({ offer, steps }: { offer: Offer; steps: Steps }) {
  const { t } = useTranslation();
  const books = useBooks();
  const { row, sorting } = offer;
  const others = useMemo(() => othersLike(books, row, sorting), [books, row, sorting]);
  const words = {
    count: others.length,
    merchant: merchantOf(row.description).name,
    choice: sortingLabel(books, sorting),
  };

  const repeat = () => steps.saveStep(sortAlike(books, others, sorting), t("inbox.offer.repeated", words), offer);
  const makeRule = () =>
    steps.saveStep(
      saveRule(books, ruleFrom(books, row, sorting)),
      t(others.length ? "inbox.offer.ruleMadeAndApplied" : "inbox.offer.ruleMade", words),
    );

  return (
    <View style={styles.offer}>
      {others.length > 0 && <Button label={t("inbox.offer.same", words)} onPress={repeat} style={styles.same} />}
      <View style={styles.line}>
        <AppText variant="small" tone="secondary" style={styles.subject}>
          {joined(titleOf(row), words.choice)}
        </AppText>
        <Button
          kind="link"
          icon="flash-outline"
          label={t("inbox.offer.always")}
          onPress={makeRule}
          style={styles.always}
        />
        <IconButton label={t("inbox.offer.dismiss")} icon="close" onPress={steps.dismiss} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { marginVertical: -SPACE.sm },
  same: { marginTop: SPACE.sm },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACE.xs,
    marginRight: -SPACE.md,
  },
  subject: GIVES_WAY_TO_FIGURE,
  always: { maxWidth: "80%" },
});
