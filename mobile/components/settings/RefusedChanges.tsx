import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { confirm } from "@/components/ui/dialogs";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { SideBySide } from "@/components/ui/SideBySide";
import { useAttempt } from "@/components/ui/use-attempt";
import { openTransaction } from "@/lib/navigation/destinations";
import { versionOf } from "@/lib/store/books";
import { discardRefused, retryRefused, useSyncStatus } from "@/lib/store/sync-status";

const MOST_LISTED = 20;

/** The writes that the server refused for good, which wait on this device for a decision. */
export function RefusedChanges() {
  const { t } = useTranslation();
  const refused = useSyncStatus((status) => status.refused);
  const { attempt, busy, failure } = useAttempt();
  if (refused.length === 0) return null;

  async function discard() {
    const warning = {
      title: t("common.unsaved.title"),
      message: t("settings.refused.notice", { count: refused.length }),
      confirmLabel: t("settings.refused.discard"),
      danger: true,
    };
    if (await confirm(warning)) await attempt(() => discardRefused(...refused));
  }

  return (
    <Section caption={t("settings.refused.caption")}>
      <Card>
        {refused.slice(0, MOST_LISTED).map(({ type, id, message }) => {
          const transaction = type === "transaction" ? versionOf(type, id)?.data : null;
          return (
            <ListRow
              key={type + id}
              title={transaction?.description ?? t("settings.refused.record")}
              detail={message}
              onPress={transaction ? () => openTransaction(id) : undefined}
            />
          );
        })}
      </Card>
      {failure}
      <SideBySide>
        <Button label={t("common.retry")} disabled={busy} onPress={() => attempt(() => retryRefused(...refused))} />
        <Button label={t("settings.refused.discard")} kind="danger" disabled={busy} onPress={discard} />
      </SideBySide>
    </Section>
  );
}
