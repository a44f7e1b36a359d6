import type { Books } from "@tracker/core/books/books";
import { taxYearRange } from "@tracker/core/calendar/fiscal-year";
import { categoriesById, formLineOf } from "@tracker/core/categories/catalogue";
import type { CategoryTotal } from "@tracker/core/deductions/category-totals";
import { isProvisionalYear } from "@tracker/core/deductions/year-end";
import type { UseKind } from "@tracker/core/records/use-record";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Section } from "@/components/ui/Section";
import type { Working } from "@/components/ui/Workings";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { openMatches } from "@/lib/navigation/destinations";

/** Makes a category's row, which opens the transactions behind it. */
export function useCostRow({ business }: Books, taxYear: number) {
  const { money } = useFormat();
  const { t } = useTranslation();
  const year = taxYearRange(taxYear, business.fiscalYearStart);
  return ({ category, amounts }: CategoryTotal, useRecord?: string): Working => ({
    label: category.own?.label ?? t(`categories.names.${category.builtInId}`),
    value: money(amounts.businessCostCents),
    onPress: () => openMatches({ ...year, status: "business", category: category.id, ...(useRecord && { useRecord }) }),
  });
}

/** "Line 9281", or a corporation's GIFI code. */
export function useFormLine({ business, categories }: Books, kind: UseKind): string {
  const { t } = useTranslation();
  const category = categoriesById(categories).get(kind);
  const line = category && formLineOf(category, business.structure);
  return t(business.structure === "incorporated" ? "homeVehicle.sheet.gifi" : "homeVehicle.sheet.line", { line });
}

interface SectionProps {
  books: Books;
  taxYear: number;
  caption: string;
  children: ReactNode;
}

export function YearSection({ books, taxYear, caption, children }: SectionProps) {
  const { t } = useTranslation();
  const isProvisional = isProvisionalYear(books.business, taxYear, useToday());
  return (
    <Section caption={caption} aside={isProvisional && <Badge label={t("homeVehicle.provisional")} />}>
      {children}
    </Section>
  );
}

export function Footnote({ text }: { text: string }) {
  return (
    <AppText variant="small" tone="secondary">
      {text}
    </AppText>
  );
}

/** Why a row can differ from its receipts, and a share from its multiplication. */
export function CostsFootnote({ books }: { books: Books }) {
  const { t } = useTranslation();
  const tax = books.business.salesTaxRegistered ? `${t("homeVehicle.sheet.beforeTax")} ` : "";
  return <Footnote text={tax + t("homeVehicle.sheet.rounding")} />;
}
