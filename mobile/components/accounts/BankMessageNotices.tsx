import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";

/** The aggregator's own words, as plain text. */
export function BankMessageNotices({ messages }: { messages: readonly string[] | undefined }) {
  const { t } = useTranslation();
  return [...new Set(messages)].map((message) => (
    <Notice key={message} kind="info" text={t("accounts.bankMessage", { message })} />
  ));
}
