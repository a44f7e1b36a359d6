import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { NothingHere, Waiting } from "@/components/ui/NothingHere";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { loadReader } from "@/lib/banks/load-reader";
import { type FileRefusal, pickStatement, type StatementFile } from "@/lib/banks/statement-file";
import { useBooksStatus } from "@/lib/store/books";
import { ImportPreview } from "./ImportPreview";

type Stage = StatementFile | FileRefusal | { reading: string } | undefined;

export function ImportScreen() {
  const { t } = useTranslation();
  const { account } = useLocalSearchParams<{ account?: string }>();
  const isComplete = useBooksStatus(({ complete }) => complete);
  const [stage, setStage] = useState<Stage>();

  // A failure to load is reported when a file is picked, which tries again.
  useEffect(() => void loadReader().catch(() => undefined), []);

  async function pick() {
    const picked = await pickStatement((name) => setStage({ reading: name }));
    if (picked) setStage(picked);
  }

  // Duplicates cannot be told until every transaction is loaded.
  if (!isComplete || (stage && "reading" in stage)) {
    const text =
      stage && "reading" in stage ? t("statements.pick.reading", { name: stage.reading }) : t("common.loading");
    return (
      <Screen title={t("statements.title")}>
        <Waiting text={text} />
      </Screen>
    );
  }
  if (stage && "read" in stage) return <ImportPreview file={stage} startedFrom={account} onPickAnother={pick} />;

  const problem = stage && t(`statements.fileProblems.${stage.problem}`);
  return (
    <Screen title={t("statements.title")}>
      {problem && (
        <Notice kind="danger" text={stage.line ? t("statements.atLine", { line: stage.line, problem }) : problem} />
      )}
      <NothingHere icon="document-text-outline" title={t("statements.pick.title")} text={t("statements.pick.text")}>
        <Button label={t("statements.pick.button")} icon="folder-open-outline" onPress={pick} />
      </NothingHere>
    </Screen>
  );
}
