import type { Books } from "@tracker/core/books/books";
import type { Portion, Transaction } from "@tracker/core/records/transaction";
import { type TransactionsQuery, transactionsQuerySchema } from "@tracker/core/transactions/query";
import { contributionOf, type Figure, figuresBehind } from "@tracker/core/transactions/reconcile";
import { useLocalSearchParams } from "expo-router";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { SortingScreen } from "@/components/inbox/SortingScreen";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { NothingHere } from "@/components/ui/NothingHere";
import { Screen } from "@/components/ui/Screen";
import { type Working, Workings } from "@/components/ui/Workings";
import { useFormat } from "@/lib/i18n/format";
import { goBack } from "@/lib/navigation/destinations";
import { useBooks } from "@/lib/store/books";
import { describeQuery } from "@/lib/transactions/describe-query";
import { type Matches, useMatches } from "@/lib/transactions/use-matches";
import { useSelection } from "@/lib/transactions/use-selection";
import { joined } from "@/lib/transactions/wording";
import { ListScreen } from "./ListScreen";
import { MatchList } from "./MatchList";
import { MatchTotals } from "./MatchTotals";
import { AboveRows } from "./RowList";
import { useSteps } from "./use-steps";

/** The transactions behind a figure or a warning. */
export function MatchesScreen() {
  const { t } = useTranslation();
  const address = JSON.stringify(useLocalSearchParams());
  const query = useMemo(() => transactionsQuerySchema.safeParse(JSON.parse(address)).data, [address]);
  if (query) return <MatchesOf query={query} />;
  return (
    <Screen title={t("common.places.transactions")}>
      <NothingLeft title={t("transactions.badAddress")} />
    </Screen>
  );
}

function NothingLeft({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <NothingHere icon="list-outline" title={title}>
      <Button kind="plain" label={t("transactions.goBack")} onPress={goBack} />
    </NothingHere>
  );
}

interface Props {
  books: Books;
  query: TransactionsQuery;
  matches: Matches;
}

function MatchesOf({ query }: { query: TransactionsQuery }) {
  const books = useBooks();
  const props = { books, query, matches: useMatches(books, query) };
  return query.flag === "uncategorized" || query.status === "unsorted" ? <ToSort {...props} /> : <ToCheck {...props} />;
}

function Scope({ text }: { text: string }) {
  return text ? <AppText tone="secondary">{text}</AppText> : null;
}

/** Rows that still wait are swiped here as in the Inbox. */
function ToSort({ books, query, matches }: Props) {
  const { t } = useTranslation();
  const { title, scope, advice } = describeQuery(books, query);
  const rows = useMemo(() => ([] as Transaction[]).concat(...matches.months.map(({ rows }) => rows)), [matches.months]);
  return (
    <SortingScreen
      title={title}
      kind="page"
      books={books}
      rows={rows}
      count={matches.isComplete ? rows.length : null}
      notices={
        <>
          <Scope text={scope} />
          {rows.length > 0 && <Scope text={advice} />}
        </>
      }
      empty={<NothingLeft title={t("transactions.nothingLeft")} />}
    />
  );
}

function ToCheck({ books, query, matches }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const selection = useSelection();
  const steps = useSteps();
  const { months, isComplete } = matches;
  const { title, scope, advice } = describeQuery(books, query);
  const figures = useMemo(
    () => (isComplete ? figuresBehind(books, query, months) : []),
    [books, query, months, isComplete],
  );

  const footnoteOf = useCallback(
    (row: Transaction, someParts: readonly Portion[] | undefined) =>
      joined(
        ...contributionOf(books, query, row, someParts).map(
          ({ name, cents }) => `${t(`transactions.figures.${name}`)} ${format.money(cents)}`,
        ),
      ),
    [books, query, t, format],
  );

  function workingsOf({ name, cents, categorizedCents, uncategorizedCents, isResult }: Figure): Working[] {
    const figure = { label: t(`transactions.figures.${name}`), value: format.money(cents), total: isResult };
    if (!isResult || uncategorizedCents === 0) return [figure];
    return [
      { label: t("transactions.figures.inReports"), value: format.money(categorizedCents) },
      { label: t("transactions.figures.notInReports"), value: format.money(uncategorizedCents) },
      figure,
    ];
  }

  const header = (
    <AboveRows>
      <Scope text={scope} />
      <Scope text={advice} />
      <MatchTotals matches={matches} />
      {figures.length > 0 && <Workings rows={figures.flatMap(workingsOf)} />}
    </AboveRows>
  );
  return (
    <ListScreen title={title} kind="page" runs={months} isComplete={isComplete} selection={selection} steps={steps}>
      <MatchList
        books={books}
        matches={matches}
        selection={selection}
        header={header}
        empty={<NothingLeft title={t("transactions.noneBehind")} />}
        footnoteOf={footnoteOf}
      />
    </ListScreen>
  );
}
