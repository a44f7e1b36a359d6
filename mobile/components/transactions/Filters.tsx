import type { Books } from "@tracker/core/books/books";
import type { Day } from "@tracker/core/calendar/day";
import { categoriesById } from "@tracker/core/categories/catalogue";
import { CLASSIFICATIONS } from "@tracker/core/records/transaction";
import { type PeriodChoice, periodChoices } from "@tracker/core/transactions/periods";
import type { TransactionsQuery } from "@tracker/core/transactions/query";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Choice } from "@/components/ui/ChoiceRow";
import { DateField } from "@/components/ui/DateField";
import { SelectField } from "@/components/ui/SelectField";
import { SideBySide } from "@/components/ui/SideBySide";
import { useToday } from "@/lib/hooks/use-today";
import { problemText } from "@/lib/i18n";
import { useFormat } from "@/lib/i18n/format";
import { categoryName } from "@/lib/categories/category-name";
import { accountLabel } from "@/lib/transactions/wording";

interface Props extends Pick<Books, "business" | "accounts" | "categories"> {
  /** A day in the oldest month of the books. */
  earliest: Day;
  query: TransactionsQuery;
  onChange: (query: TransactionsQuery) => void;
}

const ANY = "any";
const CUSTOM = "custom";
const WHOLE_GROUPS = ["vehicle", "home"] as const;

/** A choice, with the part of the query that it stands for. */
type Filter = Choice<string> & { query: TransactionsQuery };

export const Filters = memo(function Filters({ business, accounts, categories, earliest, query, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [wantsCustom, setWantsCustom] = useState(false);

  const statuses: Filter[] = [
    ...CLASSIFICATIONS.map((status) => ({
      value: status,
      label: t(`common.classification.${status}`),
      query: { status },
    })),
    { value: "uncategorized", label: t("common.uncategorized"), query: { flag: "uncategorized" } },
  ];
  if (business.salesTaxRegistered) {
    statuses.push({
      value: "tax-not-entered",
      label: t("transactions.flags.tax-not-entered"),
      query: { flag: "tax-not-entered" },
    });
  }

  const categoryFilters = [...categoriesById(categories).values()]
    .map((category): Filter => {
      const group = WHOLE_GROUPS.find((id) => id === category.id);
      return {
        value: category.id,
        label: categoryName(category),
        query: group ? { group } : { category: category.id },
      };
    })
    .sort((a, b) => a.label.localeCompare(b.label));

  const accountFilters = accounts.map((account): Filter => ({
    value: account.id,
    label: accountLabel(account),
    query: { account: account.id },
  }));

  function periodLabel(period: PeriodChoice): string {
    if (period.kind === "year") return format.taxYear(period.taxYear, business.fiscalYearStart);
    const months = format.period(period.range);
    return period.kind === "month" ? months : t("transactions.filters.quarter", { quarter: period.quarter, months });
  }
  const periods: Filter[] = [
    ...periodChoices(business.fiscalYearStart, earliest, today).map((period) => ({
      value: period.id,
      label: periodLabel(period),
      query: period.range,
    })),
    { value: CUSTOM, label: t("transactions.filters.custom"), query: { start: query.start, end: query.end } },
  ];

  function select(
    name: "status" | "category" | "account" | "period",
    keys: (keyof TransactionsQuery)[],
    filters: Filter[],
  ) {
    const choices = [{ value: ANY, label: t(`transactions.filters.any.${name}`), query: {} }, ...filters] as Filter[];
    const chosen = choices.find((choice) => keys.every((key) => choice.query[key] === query[key]));
    const choose = (value: string) => {
      const cleared = Object.fromEntries(keys.map((key) => [key, undefined]));
      if (name === "period") setWantsCustom(value === CUSTOM);
      onChange({ ...query, ...cleared, ...choices.find((choice) => choice.value === value)?.query });
    };
    const value = name === "period" && wantsCustom ? CUSTOM : chosen?.value;
    return (
      <SelectField
        hideLabel
        label={t(`transactions.filters.${name}`)}
        choices={choices}
        value={value}
        onChange={choose}
      />
    );
  }

  const { start, end } = query;
  const dateField = (key: "start" | "end", error?: string) => (
    <DateField
      label={t(`transactions.filters.${key}`)}
      value={query[key] ?? ""}
      error={error}
      onChange={(day) => onChange({ ...query, [key]: day || undefined })}
    />
  );
  return (
    <>
      <SideBySide gap={8} narrowest={136}>
        {select("status", ["status", "flag"], statuses)}
        {select("category", ["category", "group"], categoryFilters)}
        {select("account", ["account"], accountFilters)}
        {select("period", ["start", "end"], periods)}
      </SideBySide>
      {wantsCustom && (
        <SideBySide gap={8}>
          {dateField("start")}
          {dateField("end", start && end && end < start ? problemText("is_before_the_start") : undefined)}
        </SideBySide>
      )}
    </>
  );
});
