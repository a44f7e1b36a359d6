import type { Account, AccountType } from "@tracker/core/records/account";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";

const ICONS: Record<AccountType, IconName> = {
  chequing: "wallet-outline",
  savings: "cash-outline",
  credit: "card-outline",
};
const TONES = { active: "positive", needs_reauth: "danger", disconnected: "danger", manual: "secondary" } as const;

export const statusOf = ({ source, linkStatus }: Account) => (source === "manual" ? source : linkStatus);

export function AccountRow({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { id, name, type, mask, institution, businessOnly } = account;
  const status = statusOf(account);
  const statusText = t(`accounts.status.${status}`);
  const facts = [institution || t(`accounts.types.${type}`), mask && `··${mask}`].filter(Boolean).join(" ");
  const detail = businessOnly ? `${facts} · ${t("accounts.businessOnly")}` : facts;
  return (
    <ListRow
      icon={ICONS[type]}
      title={name}
      detail={detail}
      spokenLabel={`${name}, ${detail}, ${statusText}`}
      trailing={<Badge label={statusText} tone={TONES[status]} />}
      onPress={() => router.push({ pathname: "/account/[id]", params: { id } })}
    />
  );
}
