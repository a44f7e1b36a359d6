import { ASSIGNABLE_COLUMNS, withColumn } from "@tracker/core/statements/choices";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { Section } from "@/components/ui/Section";
import { SelectField } from "@/components/ui/SelectField";
import type { ImportDraft } from "@/lib/banks/use-import-draft";
import { DateOrderChoice } from "./questions";

const LONGEST_EXAMPLE = 20;

const shortened = (text: string) => (text.length > LONGEST_EXAMPLE ? `${text.slice(0, LONGEST_EXAMPLE)}…` : text);

export function Adjustments({ draft }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { plan, choices, choose } = draft;
  const { table, outIsPositive } = plan.statement;
  const columns = (table?.columns ?? []).map(({ name, example }, position) => ({
    value: position,
    label: [name || t("statements.adjust.column", { number: position + 1 }), shortened(example)]
      .filter(Boolean)
      .join(" · "),
  }));
  const close = () => setOpen(false);
  return (
    <Section caption={t("statements.adjust.caption")}>
      <Button
        kind="plain"
        icon="swap-vertical"
        label={t("statements.adjust.flip")}
        onPress={() => choose({ ...choices, outIsPositive: !outIsPositive })}
      />
      {table && (
        <Button kind="plain" icon="grid-outline" label={t("statements.adjust.columns")} onPress={() => setOpen(true)} />
      )}
      {table && isOpen && (
        <Panel
          title={t("statements.adjust.columns")}
          onClose={close}
          footer={<Button label={t("common.done")} onPress={close} />}
        >
          {ASSIGNABLE_COLUMNS.map((role) => (
            <SelectField<number | null>
              key={role}
              label={t(`statements.adjust.roles.${role}`)}
              choices={[{ value: null, label: t("statements.adjust.unused") }, ...columns]}
              value={table.assigned[role]}
              onChange={(position) => choose(withColumn(choices, role, position))}
            />
          ))}
          <DateOrderChoice draft={draft} />
        </Panel>
      )}
    </Section>
  );
}
