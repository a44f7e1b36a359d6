import { edit, restore } from "@tracker/core/books/change";
import { daysLeftToRestore } from "@tracker/core/entry/restoring";
import { signedCents } from "@tracker/core/records/transaction";
import type { Version } from "@tracker/core/sync/version";
import { titleOf } from "@tracker/core/transactions/search";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { openTab } from "@/lib/navigation/destinations";
import { useBooksStatus, useRecentlyDeleted } from "@/lib/store/books";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";
import { amountLabel, joined } from "@/lib/transactions/wording";
import { filedEffectTexts } from "../taxes/difference-words";
import { RowList } from "../transactions/RowList";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { NothingHere, Waiting } from "../ui/NothingHere";
import { save } from "../ui/save";
import { Screen } from "../ui/Screen";

export function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const deleted = useRecentlyDeleted();
  const firstItems = useCallback((count: number) => deleted.slice(0, count), [deleted]);
  const isComplete = useBooksStatus((status) => status.complete);
  const empty = isComplete ? (
    <NothingHere icon="trash-outline" title={t("entry.deleted.none")}>
      <Button kind="plain" label={t("entry.deleted.seeTransactions")} onPress={() => openTab("/transactions")} />
    </NothingHere>
  ) : (
    <Waiting text={t("common.loading")} />
  );
  return (
    <Screen kind="more" list title={t("common.places.recentlyDeleted")}>
      <RowList
        firstItems={firstItems}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DeletedRow version={item} isFirst={item === deleted[0]} />}
        ListEmptyComponent={empty}
        ListHeaderComponent={
          <AppText variant="small" tone="secondary" style={styles.introduction}>
            {t("entry.deleted.kept")}
          </AppText>
        }
      />
    </Screen>
  );
}

function DeletedRow({ version, isFirst }: { version: Version<"transaction">; isFirst: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const today = useToday();
  const { id, data } = version;
  if (!data) return null;
  const description = titleOf(data);
  const daysLeft = t("entry.deleted.daysLeft", { count: daysLeftToRestore(version, today) });
  function bringBack() {
    const effects = data ? filedEffectTexts([edit("transaction", data)], "now") : [];
    void save([restore("transaction", id)], [t("entry.deleted.restored", { description }), ...effects].join(". "));
  }
  const trailing = (
    <Button
      kind="link"
      label={t("entry.deleted.restore")}
      spokenLabel={t("entry.deleted.restoreNamed", { description })}
      onPress={bringBack}
    />
  );
  return (
    <View style={[styles.row, isFirst && styles.first]}>
      <ListRow
        title={description}
        detail={joined(amountLabel(signedCents(data)), format.shortDay(data.date, today), daysLeft)}
        trailing={trailing}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  introduction: { paddingBottom: SPACE.md },
  row: { backgroundColor: palette.card, borderWidth: 1, borderTopWidth: 0, borderColor: palette.border },
  first: { borderTopWidth: 1 },
}));
