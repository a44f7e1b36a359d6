import type { SortingRule } from "@tracker/core/records/sorting-rule";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { NothingHere } from "@/components/ui/NothingHere";
import { Screen } from "@/components/ui/Screen";
import { openTab } from "@/lib/navigation/destinations";
import { useBooks } from "@/lib/store/books";
import { useToday } from "@/lib/hooks/use-today";
import { taxChoiceLabel } from "@/lib/transactions/tax-wording";
import { joined, sortingLabel } from "@/lib/transactions/wording";
import { RulePanel } from "./RulePanel";

export function RulesScreen() {
  const { t } = useTranslation();
  const books = useBooks();
  const today = useToday();
  const [openId, setOpenId] = useState<string | null>(null);
  const rules = [...books.rules].sort((a, b) => a.merchantName.localeCompare(b.merchantName));
  const open = rules.find(({ id }) => id === openId);

  const detailOf = (rule: SortingRule) =>
    joined(
      rule.direction === "income" && t("transactions.totals.in"),
      sortingLabel(books, rule),
      rule.classification === "business" && rule.taxChoice && taxChoiceLabel(rule.taxChoice, today),
    );

  return (
    <Screen kind="more" title={t("common.places.rules")}>
      {rules.length === 0 ? (
        <NothingHere icon="flash-outline" title={t("transactions.rules.none")} text={t("transactions.rules.noneText")}>
          <Button label={t("transactions.rules.toInbox")} onPress={() => openTab("/")} />
        </NothingHere>
      ) : (
        <>
          <AppText tone="secondary">{t("transactions.rules.about")}</AppText>
          <Card>
            {rules.map((rule) => (
              <ListRow
                key={rule.id}
                icon={rule.classification === "business" ? "briefcase-outline" : "person-outline"}
                title={rule.merchantName}
                detail={detailOf(rule)}
                onPress={() => setOpenId(rule.id)}
              />
            ))}
          </Card>
        </>
      )}
      {open && <RulePanel books={books} rule={open} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
