import { accountsOnLink } from "@tracker/core/banks/linked-accounts";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { HeadlineCard } from "@/components/ui/HeadlineCard";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import type { LinkOutcome } from "@/lib/banks/link";
import { useFormat } from "@/lib/i18n/format";
import { useBooks } from "@/lib/store/books";
import { AccountRow } from "./AccountRow";
import { BankMessageNotices } from "./BankMessageNotices";

export function LinkResult({ outcome: { linkId, leftOut, fetched, bankMessages } }: { outcome: LinkOutcome }) {
  const { t } = useTranslation();
  const format = useFormat();
  const accounts = accountsOnLink(useBooks(), linkId);
  return (
    <>
      {fetched ? (
        <HeadlineCard caption={t("accounts.linking.arrived")} figure={format.quantity(fetched.added)} />
      ) : (
        <Notice text={t("accounts.linking.notFetched")} />
      )}
      <BankMessageNotices messages={bankMessages} />
      <Section caption={t("accounts.linking.done", { count: accounts.length })}>
        {accounts.length > 0 && (
          <Card>
            {accounts.map((account) => (
              <AccountRow key={account.id} account={account} />
            ))}
          </Card>
        )}
      </Section>
      {leftOut.length > 0 && <Notice kind="info" text={t("accounts.linking.leftOut", { names: leftOut.join(", ") })} />}
      {fetched && fetched.foreign > 0 && (
        <Notice kind="info" text={t("accounts.linking.foreignRows", { count: fetched.foreign })} />
      )}
    </>
  );
}
