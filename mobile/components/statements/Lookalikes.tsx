import { signedCents } from "@tracker/core/records/transaction";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import type { ImportDraft } from "@/lib/banks/use-import-draft";
import { useFormat } from "@/lib/i18n/format";
import { useBooks } from "@/lib/store/books";
import { ShortList } from "./ShortList";

/** Rows that resemble a transaction in the books. Each is imported unless the user unticks it. */
export function Lookalikes({ draft: { plan, rows, leftOut, setLeftOut } }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { accounts } = useBooks();
  const pairs = useMemo(
    () =>
      plan.rows.flatMap((row) => {
        const held = plan.lookalikes.get(row.id);
        return held ? { row, held } : [];
      }),
    [plan],
  );
  if (pairs.length === 0) return null;
  const areAllLeftOut = plan.rows.length - rows.length === pairs.length;

  function keep(id: string, isKept: boolean) {
    const next = new Set(leftOut);
    if (isKept) next.delete(id);
    else next.add(id);
    setLeftOut(next);
  }

  return (
    <Section
      caption={t("statements.lookalikes.caption")}
      aside={
        <Button
          kind="link"
          label={t(areAllLeftOut ? "statements.lookalikes.keepAll" : "statements.lookalikes.leaveAll")}
          onPress={() => setLeftOut(new Set(areAllLeftOut ? [] : plan.lookalikes.keys()))}
        />
      }
    >
      <Notice icon="copy-outline" text={t("statements.lookalikes.notice", { count: pairs.length })} />
      <ShortList
        items={pairs}
        rowOf={({ row, held }) => (
          <CheckRow
            key={row.id}
            label={`${row.description} · ${format.day(row.date)} · ${format.signedMoney(signedCents(row))}`}
            detail={t("statements.lookalikes.like", {
              description: held.description,
              day: format.day(held.date),
              account: accounts.find(({ id }) => id === held.accountId)?.name ?? "",
            })}
            checked={!leftOut.has(row.id)}
            onChange={(isKept) => keep(row.id, isKept)}
          />
        )}
      />
    </Section>
  );
}
