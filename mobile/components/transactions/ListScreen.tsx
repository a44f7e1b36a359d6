import type { Transaction } from "@tracker/core/records/transaction";
import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform } from "react-native";
import { HeaderAction } from "@/components/ui/HeaderAction";
import { Screen } from "@/components/ui/Screen";
import { openNewTransaction } from "@/lib/navigation/destinations";
import type { Selection } from "@/lib/transactions/use-selection";
import { AftermathBar } from "./AftermathBar";
import { BulkBar } from "./BulkBar";
import type { Steps } from "./use-steps";

interface Props {
  title: string;
  kind: "tab" | "page";
  /** Every row that matches, in runs. Only these can be selected. */
  runs: readonly { readonly rows: readonly Transaction[] }[];
  isComplete: boolean;
  selection: Selection;
  steps: Steps;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a list of transactions, which turns into the frame for selecting them. */
export function ListScreen({ title, kind, runs, isComplete, selection, steps, actions, children }: Props) {
  const { t } = useTranslation();
  const { ids, select, stop } = selection;
  const isSelecting = ids !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        stop();
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, stop]),
  );

  const hasRows = runs.some(({ rows }) => rows.length > 0);
  const browsing = (
    <>
      {actions}
      {hasRows && <HeaderAction label={t("transactions.select.start")} onPress={() => select([])} />}
      {kind === "tab" && <HeaderAction label={t("transactions.add")} icon="add" onPress={openNewTransaction} />}
    </>
  );
  const footer = ids ? (
    <BulkBar runs={runs} isComplete={isComplete} ids={ids} selection={selection} saveStep={steps.saveStep} />
  ) : (
    steps.aftermath && <AftermathBar aftermath={steps.aftermath} steps={steps} />
  );
  return (
    <Screen
      list
      title={title}
      kind={kind}
      actions={ids ? <HeaderAction label={t("common.done")} onPress={stop} /> : browsing}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
