import type { Books } from "@tracker/core/books/books";
import { taxYearRange } from "@tracker/core/calendar/fiscal-year";
import type { CategoryTotal } from "@tracker/core/deductions/category-totals";
import { isProvisionalYear } from "@tracker/core/deductions/year-end";
import type { UseKind } from "@tracker/core/records/use-record";
import { usesQst } from "@tracker/core/sales-tax/registration";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import { Footnote } from "@/components/ui/Footnote";
import { Section } from "@/components/ui/Section";
import type { Working } from "@/components/ui/Workings";
import { useCategories, useCategoryNames, useFormLine } from "@/lib/categories/use-category-names";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { openMatches } from "@/lib/navigation/destinations";

/** Makes a category's row, which opens the transactions behind it. */
export function useCostRow({ business }: Books, taxYear: number) {
  const { money } = useFormat();
  const nameOf = useCategoryNames();
  const year = taxYearRange(taxYear, business.fiscalYearStart);
  return ({ category, amounts }: CategoryTotal, useRecord?: string): Working => ({
    label: nameOf(category.id),
    value: money(amounts.businessCostCents),
    onPress: () => openMatches({ ...year, status: "business", category: category.id, ...(useRecord && { useRecord }) }),
  });
}

/** The form's line for all of a kind's costs, in words. */
export const useLineOf = (kind: UseKind): string => useFormLine(useCategories().get(kind)).inWords;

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

/** Why a row can differ from its receipts, and a share from its multiplication. */
export function CostsFootnote({ books }: { books: Books }) {
  const { t } = useTranslation();
  const tax = books.business.salesTaxRegistered
    ? `${t(`homeVehicle.sheet.${usesQst(books.business) ? "beforeQst" : "beforeTax"}`)} `
    : "";
  return <Footnote text={tax + t("homeVehicle.sheet.rounding")} />;
}
