import { signedCents } from "@tracker/core/records/transaction";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { HeaderAction } from "@/components/ui/HeaderAction";
import { HeadlineCard } from "@/components/ui/HeadlineCard";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { TwoColumns } from "@/components/ui/SideBySide";
import { Workings } from "@/components/ui/Workings";
import type { StatementFile } from "@/lib/banks/statement-file";
import { type ImportDraft, useImportDraft } from "@/lib/banks/use-import-draft";
import { useFormat } from "@/lib/i18n/format";
import { AccountChoices } from "./AccountChoices";
import { Adjustments } from "./Adjustments";
import { ImportButton } from "./ImportButton";
import { Lookalikes } from "./Lookalikes";
import { DateOrderChoice, SignsChoice } from "./questions";
import { SkippedRows, UnreadableNotice } from "./SkippedRows";

const FIRST_ROWS = 5;

interface Props {
  file: StatementFile;
  startedFrom: string | undefined;
  onPickAnother: () => void;
}

export function ImportPreview({ file, startedFrom, onPickAnother }: Props) {
  const { t } = useTranslation();
  const draft = useImportDraft(file, startedFrom);
  const { question } = draft.plan.statement;
  const another = (
    <HeaderAction icon="folder-open-outline" label={t("statements.pick.another")} onPress={onPickAnother} />
  );
  if (question) {
    return (
      <Screen key={question} title={t("statements.title")} actions={another}>
        <Notice icon="help-circle-outline" text={t("statements.question.notice")} />
        <AccountChoices draft={draft} />
        {question === "dateOrder" ? <DateOrderChoice draft={draft} /> : <SignsChoice draft={draft} />}
      </Screen>
    );
  }
  return (
    <Screen fullWidth title={t("statements.title")} actions={another} footer={<ImportButton draft={draft} />}>
      <TwoColumns
        left={
          <>
            <Summary fileName={file.name} draft={draft} />
            <UnreadableNotice draft={draft} />
            <AccountChoices draft={draft} />
            <Lookalikes draft={draft} />
          </>
        }
        right={
          <>
            <FirstRows draft={draft} />
            <SkippedRows draft={draft} />
            <Adjustments draft={draft} />
          </>
        }
      />
    </Screen>
  );
}

function Summary({ fileName, draft: { totals } }: { fileName: string; draft: ImportDraft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { count, range, inCents, outCents } = totals;
  return (
    <View>
      <HeadlineCard
        caption={t("statements.summary.caption")}
        figure={format.quantity(count)}
        detail={`${range ? format.range(range) : t("statements.summary.nothing")} · ${fileName}`}
      />
      {count > 0 && (
        <Workings
          rows={[
            { label: t("statements.summary.in"), value: format.money(inCents) },
            { label: t("statements.summary.out"), value: format.money(outCents) },
          ]}
        />
      )}
    </View>
  );
}

function FirstRows({ draft: { rows } }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (rows.length === 0) return null;
  return (
    <Section caption={t("statements.firstRows")}>
      <Card>
        {rows.slice(0, FIRST_ROWS).map((row) => (
          <ListRow
            key={row.id}
            title={row.description}
            detail={format.day(row.date)}
            trailing={
              <AppText figure variant="strong" tone={row.direction === "income" ? "positive" : "text"}>
                {format.signedMoney(signedCents(row))}
              </AppText>
            }
          />
        ))}
      </Card>
    </Section>
  );
}
