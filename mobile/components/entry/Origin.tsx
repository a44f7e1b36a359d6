import type { Transaction } from "@tracker/core/records/transaction";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Notice } from "../ui/Notice";

/** Says when the app, and not a person, made or sorted a transaction, and leads to where that is changed. */
export function Origin({ saved }: { saved: Transaction }) {
  const { t } = useTranslation();
  const leadingTo = (path: "/repeats" | "/rules") => ({ label: t("common.open"), onPress: () => router.push(path) });
  return (
    <>
      {saved.repeatId && (
        <Notice kind="info" icon="repeat" text={t("entry.origin.repeat")} action={leadingTo("/repeats")} />
      )}
      {saved.ruleId && (
        <Notice kind="info" icon="flash-outline" text={t("entry.origin.rule")} action={leadingTo("/rules")} />
      )}
    </>
  );
}
