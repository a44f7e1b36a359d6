import { categoriesById } from "@tracker/core/categories/catalogue";
import type { TransactionsQuery } from "@tracker/core/transactions/query";
import { searchTexts } from "@tracker/core/transactions/search";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { NothingHere } from "@/components/ui/NothingHere";
import { useCategoryNames } from "@/lib/categories/use-category-names";
import { useToday } from "@/lib/hooks/use-today";
import { openImport, openNewTransaction } from "@/lib/navigation/destinations";
import { useBooks } from "@/lib/store/books";
import { useMatches } from "@/lib/transactions/use-matches";
import { useWarmUp } from "@/lib/transactions/use-month-by-month";
import { useSelection } from "@/lib/transactions/use-selection";
import { Filters } from "./Filters";
import { ListScreen } from "./ListScreen";
import { MatchList } from "./MatchList";
import { MatchTotals } from "./MatchTotals";
import { AboveRows } from "./RowList";
import { SearchBar } from "./SearchBar";
import { useSteps } from "./use-steps";

const EVERYTHING: TransactionsQuery = {};

export function TransactionsScreen() {
  const { t } = useTranslation();
  const books = useBooks();
  const today = useToday();
  const { business, accounts, categories, transactionsByMonth } = books;
  const [query, setQuery] = useState(EVERYTHING);
  const [text, setText] = useState("");
  const [timesCleared, setTimesCleared] = useState(0);

  const nameOf = useCategoryNames();
  const categoryNames = useMemo(
    () => new Map([...categoriesById(categories).keys()].map((id) => [id, nameOf(id)])),
    [categories, nameOf],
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
        <SearchBar key={timesCleared} onSearch={setText}>
          {isNarrowed && (
            <IconButton label={t("transactions.filters.reset")} icon="funnel" tone="goldText" onPress={clear} />
          )}
          <IconButton label={t("transactions.import")} icon="download-outline" tone="icon" onPress={openImport} />
        </SearchBar>
      )}
      <MatchList
        books={books}
        matches={matches}
        selection={selection}
        header={header}
        empty={empty}
        searchText={text}
      />
    </ListScreen>
  );
}
