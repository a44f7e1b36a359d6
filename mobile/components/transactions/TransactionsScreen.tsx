import { categoriesById } from "@tracker/core/categories/catalogue";
import type { TransactionsQuery } from "@tracker/core/transactions/query";
import { searchTexts } from "@tracker/core/transactions/search";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { NothingHere } from "@/components/ui/NothingHere";
import { SearchField } from "@/components/ui/SearchField";
import { useToday } from "@/lib/hooks/use-today";
import { openImport, openNewTransaction } from "@/lib/navigation/destinations";
import { useBooks } from "@/lib/store/books";
import { SPACE } from "@/lib/theme/tokens";
import { useMatches } from "@/lib/transactions/use-matches";
import { useWarmUp } from "@/lib/transactions/use-month-by-month";
import { useSelection } from "@/lib/transactions/use-selection";
import { categoryName } from "@/lib/transactions/wording";
import { Filters } from "./Filters";
import { ListScreen } from "./ListScreen";
import { MatchList } from "./MatchList";
import { MatchTotals } from "./MatchTotals";
import { AboveRows } from "./RowList";
import { useSteps } from "./use-steps";

const EVERYTHING: TransactionsQuery = {};

export function TransactionsScreen() {
  const { t, i18n } = useTranslation();
  const books = useBooks();
  const today = useToday();
  const { business, accounts, categories, transactionsByMonth } = books;
  const [query, setQuery] = useState(EVERYTHING);
  const [text, setText] = useState("");
  const [timesCleared, setTimesCleared] = useState(0);

  const categoryNames = useMemo(
    () => new Map([...categoriesById(categories)].map(([id, category]) => [id, categoryName(category)])),
    [categories, i18n.language],
  );
  const search = useMemo(() => ({ text, categoryNames }), [text, categoryNames]);
  const matches = useMatches(books, query, search);
  useWarmUp(transactionsByMonth, searchTexts);
  const selection = useSelection();
  const steps = useSteps();

  function clear() {
    setQuery(EVERYTHING);
    setText("");
    setTimesCleared(timesCleared + 1);
  }

  const hasAny = transactionsByMonth.size > 0;
  const oldestMonth = [...transactionsByMonth.keys()].at(-1);
  const isNarrowed = Object.values(query).some(Boolean);
  const header = (
    <AboveRows>
      {hasAny && (
        <>
          <Filters
            key={timesCleared}
            business={business}
            accounts={accounts}
            categories={categories}
            earliest={oldestMonth ? `${oldestMonth}-01` : today}
            query={query}
            onChange={setQuery}
          />
          <MatchTotals matches={matches} />
        </>
      )}
    </AboveRows>
  );
  const empty = hasAny ? (
    <NothingHere
      icon="search-outline"
      title={t("transactions.noMatches.title")}
      text={t("transactions.noMatches.text")}
    >
      <Button kind="plain" label={t("transactions.filters.clear")} onPress={clear} />
    </NothingHere>
  ) : (
    <NothingHere icon="list-outline" title={t("transactions.empty.title")} text={t("transactions.empty.text")}>
      <Button label={t("transactions.addFirst")} onPress={openNewTransaction} />
      <Button kind="link" label={t("transactions.import")} onPress={openImport} />
    </NothingHere>
  );
  return (
    <ListScreen
      title={t("common.places.transactions")}
      kind="tab"
      runs={matches.months}
      isComplete={matches.isComplete}
      selection={selection}
      steps={steps}
    >
      {hasAny && (
        <View style={styles.tools}>
          <View style={styles.search}>
            <SearchField
              label={t("transactions.search")}
              placeholder={t("transactions.searchHint")}
              value={text}
              onChangeText={setText}
            />
          </View>
          {isNarrowed && (
            <IconButton label={t("transactions.filters.reset")} icon="funnel" tone="goldText" onPress={clear} />
          )}
          <IconButton label={t("transactions.import")} icon="download-outline" tone="icon" onPress={openImport} />
        </View>
      )}
      <MatchList books={books} matches={matches} selection={selection} header={header} empty={empty} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: "row", alignItems: "center", paddingLeft: SPACE.lg, paddingRight: 6, paddingTop: SPACE.md },
  search: { flex: 1, marginRight: SPACE.xs },
});
