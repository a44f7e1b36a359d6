import { uncategorizedRows, unsortedRows } from "@tracker/core/transactions/piles";
import { searchTexts } from "@tracker/core/transactions/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { RelinkNotice } from "@/components/accounts/RelinkNotice";
import { RefusedNotice } from "@/components/settings/RefusedNotice";
import { DeadlineNotice } from "@/components/taxes/DeadlineNotice";
import { Button } from "@/components/ui/Button";
import { NothingHere } from "@/components/ui/NothingHere";
import { Notice } from "@/components/ui/Notice";
import { refreshLinkedAccounts } from "@/lib/banks/refresh";
import { openImport, openMatches, openNewTransaction } from "@/lib/navigation/destinations";
import { useBooks, useBooksStatus } from "@/lib/store/books";
import { usePalette } from "@/lib/theme/styles";
import { useWarmUp } from "@/lib/transactions/use-month-by-month";
import { counted } from "@/lib/transactions/wording";
import { SortingScreen } from "./SortingScreen";

export function InboxScreen() {
  const { t } = useTranslation();
  const books = useBooks();
  const isComplete = useBooksStatus(({ complete }) => complete);
  const rows = unsortedRows(books);
  const uncategorized = isComplete ? uncategorizedRows(books).length : 0;
  // This reads every row's merchant, which the offer after the first swipe needs.
  useWarmUp(isComplete ? books.transactionsByMonth : null, searchTexts);

  const { goldText } = usePalette();
  const [isPulled, setIsPulled] = useState(false);
  async function refresh() {
    setIsPulled(true);
    await refreshLinkedAccounts();
    setIsPulled(false);
  }

  const importButton = (
    <Button kind="link" icon="download-outline" label={t("transactions.import")} onPress={openImport} />
  );
  const notices = (
    <>
      <RefusedNotice />
      <RelinkNotice />
      <DeadlineNotice />
      {uncategorized > 0 && (
        <Notice
          icon="pricetag-outline"
          text={t("inbox.uncategorized", counted(uncategorized))}
          action={{ label: t("common.fix"), onPress: () => openMatches({ flag: "uncategorized" }) }}
        />
      )}
    </>
  );
  const empty = (
    <NothingHere icon="checkmark-done-outline" title={t("inbox.allSorted")} text={t("inbox.allSortedText")}>
      <Button label={t("transactions.addFirst")} onPress={openNewTransaction} />
      {importButton}
    </NothingHere>
  );
  return (
    <SortingScreen
      title={t("common.places.inbox")}
      kind="tab"
      books={books}
      rows={rows}
      count={isComplete ? rows.length : null}
      notices={notices}
      empty={empty}
      closing={importButton}
      refreshControl={
        <RefreshControl refreshing={isPulled} onRefresh={refresh} tintColor={goldText} colors={[goldText]} />
      }
    />
  );
}
