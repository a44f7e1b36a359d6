import type { SkippedRow } from "@tracker/core/statements/statement";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Workings } from "@/components/ui/Workings";
import type { ImportDraft } from "@/lib/banks/use-import-draft";
import { useFormat } from "@/lib/i18n/format";
import { ShortList } from "./ShortList";

type Reason = SkippedRow["reason"] | "alreadyImported" | "deletedBefore" | "leftOut";

const unreadableIn = ({ plan }: ImportDraft) => plan.statement.skipped.filter((row) => row.reason === "unreadable");

function countsOf({ plan, rows }: ImportDraft): [Reason, number][] {
  const counts = new Map<Reason, number>([
    ["alreadyImported", plan.alreadyImported],
    ["deletedBefore", plan.deletedBefore],
    ["leftOut", plan.rows.length - rows.length],
  ]);
  for (const { reason } of plan.statement.skipped) counts.set(reason, (counts.get(reason) ?? 0) + 1);
  return [...counts].filter(([, count]) => count > 0);
}

export function UnreadableNotice({ draft }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const count = unreadableIn(draft).length;
  return count > 0 && <Notice text={t("statements.skipped.notice", { count })} />;
}

/** Everything in the file that will not be saved, and why. */
export function SkippedRows({ draft }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [counts, unreadable] = [countsOf(draft), unreadableIn(draft)];
  if (counts.length === 0) return null;
  return (
    <Section caption={t("statements.skipped.caption")}>
      <Workings
        rows={counts.map(([reason, count]) => ({
          label: t(`statements.skipped.${reason}`),
          value: format.quantity(count),
        }))}
      />
      {unreadable.length > 0 && (
        <ShortList
          items={unreadable}
          rowOf={({ line, problem, value }, index) => (
            <ListRow
              key={index}
              title={t("statements.atLine", { line, problem: t(`statements.rowProblems.${problem}`) })}
              detail={value}
            />
          )}
        />
      )}
    </Section>
  );
}
