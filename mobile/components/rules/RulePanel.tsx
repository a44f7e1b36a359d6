import { zodResolver } from "@hookform/resolvers/zod";
import type { Books } from "@tracker/core/books/books";
import { edit, remove } from "@tracker/core/books/change";
import { categoriesById } from "@tracker/core/categories/catalogue";
import type { SortingRule } from "@tracker/core/records/sorting-rule";
import { ruleForm, ruleFormValues, ruleTaxChoices, taxKey } from "@tracker/core/transactions/rule-form";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CategoryField } from "@/components/categories/CategoryField";
import { Button } from "@/components/ui/Button";
import { FormChoice, FormSelect, FormText } from "@/components/ui/form-fields";
import { Panel } from "@/components/ui/Panel";
import { save } from "@/components/ui/save";
import { SideBySide } from "@/components/ui/SideBySide";
import { useToday } from "@/lib/hooks/use-today";
import { problemText } from "@/lib/i18n";
import { useFormat } from "@/lib/i18n/format";
import { openMatches } from "@/lib/navigation/destinations";
import { taxChoiceLabel } from "@/lib/transactions/tax-wording";

const SIDES = ["business", "personal"] as const;

export function RulePanel({ books, rule, onClose }: { books: Books; rule: SortingRule; onClose: () => void }) {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const today = useToday();
  const taxChoices = ruleTaxChoices(books, rule, today);
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: ruleFormValues(rule),
    resolver: zodResolver(ruleForm(taxChoices, decimalMark)),
  });
  const isBusiness = useWatch({ control, name: "classification" }) === "business";
  const merchant = rule.merchantName;

  const submit = handleSubmit(async (sorting) => {
    if (await save([edit("rule", { ...rule, ...sorting })], t("transactions.rules.saved", { merchant }))) onClose();
  });
  const removeRule = () => save([remove("rule", rule.id)], t("transactions.rules.removed", { merchant }));
  const showSorted = () => {
    onClose();
    openMatches({ rule: rule.id });
  };

  const footer = (
    <SideBySide>
      <Button kind="danger" label={t("transactions.rules.remove")} onPress={removeRule} />
      <Button label={t("common.save")} onPress={submit} />
    </SideBySide>
  );
  return (
    <Panel title={merchant} onClose={onClose} footer={footer}>
      <FormChoice
        control={control}
        name="classification"
        label={t(`transactions.rules.sortAs.${rule.direction}`)}
        choices={SIDES.map((value) => ({ value, label: t(`common.classification.${value}`) }))}
      />
      {isBusiness && (
        <>
          <Controller
            control={control}
            name="categoryId"
            render={({ field, fieldState }) => (
              <CategoryField
                label={t("transactions.filters.category")}
                subject={null}
                value={field.value}
                error={fieldState.error && problemText(fieldState.error.message ?? "")}
                onChange={(id) => {
                  field.onChange(id);
                  if (!categoriesById(books.categories).get(id)?.usuallyTaxed)
                    setValue("tax", taxKey({ kind: "none" }));
                }}
              />
            )}
          />
          <SideBySide>
            <FormText
              control={control}
              name="businessUsePct"
              label={t("transactions.businessUse")}
              unit="%"
              inputMode="numeric"
            />
            {books.business.salesTaxRegistered && (
              <FormSelect
                control={control}
                name="tax"
                label={t("inbox.tax.title")}
                choices={taxChoices.map((choice) => ({ value: taxKey(choice), label: taxChoiceLabel(choice, today) }))}
              />
            )}
          </SideBySide>
        </>
      )}
      <Button kind="link" label={t("transactions.rules.showSorted")} onPress={showSorted} />
    </Panel>
  );
}
