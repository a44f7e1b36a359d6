import { categoriesById } from "@tracker/core/categories/catalogue";
import type { EntryField } from "@tracker/core/entry/merge";
import type { EntryContext } from "@tracker/core/entry/values";
import type { Transaction } from "@tracker/core/records/transaction";
import { useTranslation } from "react-i18next";
import type { Arrivals } from "@/lib/entry/use-arrivals";
import { i18n } from "@/lib/i18n";
import { currentFormat } from "@/lib/i18n/format";
import { categoryName } from "@/lib/categories/category-name";
import { Button } from "../ui/Button";
import { ask } from "../ui/dialogs";
import { Notice } from "../ui/Notice";
import { SideBySide } from "../ui/SideBySide";

function savedValues(saved: Transaction, { books }: EntryContext): Record<EntryField, string> {
  const { t } = i18n;
  const { money, day, percent } = currentFormat();
  const category = categoriesById(books.categories).get(saved.categoryId ?? "");
  return {
    direction: t(`common.direction.${saved.direction}`),
    amount: money(saved.amountCents),
    date: day(saved.date),
    description: saved.description,
    account: books.accounts.find(({ id }) => id === saved.accountId)?.name ?? "",
    classification: t(`common.classification.${saved.classification}`),
    category: category ? categoryName(category) : t("common.uncategorized"),
    businessUse: percent(saved.businessUsePct),
    tax: (saved.pstCents ? [saved.gstHstCents, saved.pstCents] : [saved.gstHstCents]).map(money).join(" + "),
    split: saved.parts?.map(({ amountCents }) => money(amountCents)).join(", ") ?? "",
    note: saved.note,
  };
}

function clashText({ saved, clashes }: Arrivals, context: EntryContext): string {
  const { t } = i18n;
  const theirs = savedValues(saved, context);
  const changes = clashes.map((field) => `${t(`entry.fields.${field}`)} (${theirs[field] || t("entry.arrival.none")})`);
  return t("entry.arrival.clash", { changes: changes.join(", ") });
}

/** Asks before a save replaces what another device put in the same fields. */
export async function mayOverwrite(arrivals: Arrivals, context: EntryContext): Promise<boolean> {
  if (arrivals.clashes.length === 0) return true;
  const { t } = i18n;
  const winner = await ask<"mine" | "theirs">({
    title: t("entry.arrival.title"),
    message: clashText(arrivals, context),
    answers: [
      { value: "mine", label: t("entry.arrival.saveMine") },
      { value: "theirs", label: t("entry.arrival.useTheirs"), kind: "plain" },
    ],
  });
  if (winner === "theirs") arrivals.settleClashes(winner);
  return winner === "mine";
}

export function ArrivalNotices({ arrivals, context }: { arrivals: Arrivals; context: EntryContext }) {
  const { t } = useTranslation();
  const fields = arrivals.taken.map((field) => t(`entry.fields.${field}`)).join(", ");
  return (
    <>
      {arrivals.wasDeleted && <Notice kind="danger" icon="trash-outline" text={t("entry.arrival.deleted")} />}
      {fields ? <Notice kind="info" icon="sync-outline" text={t("entry.arrival.taken", { fields })} /> : null}
      {arrivals.clashes.length > 0 && (
        <>
          <Notice kind="danger" text={clashText(arrivals, context)} />
          <SideBySide>
            <Button kind="plain" label={t("entry.arrival.keepMine")} onPress={() => arrivals.settleClashes("mine")} />
            <Button
              kind="plain"
              label={t("entry.arrival.useTheirs")}
              onPress={() => arrivals.settleClashes("theirs")}
            />
          </SideBySide>
        </>
      )}
    </>
  );
}
