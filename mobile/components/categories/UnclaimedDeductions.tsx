import { taxYearRange } from "@tracker/core/calendar/fiscal-year";
import { unclaimedDeductions } from "@tracker/core/categories/occupations";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { openCategory } from "@/lib/categories/open-category";
import { useFormat } from "@/lib/i18n/format";
import { useBooks, useBooksStatus } from "@/lib/store/books";
import { CategoryRow } from "./CategoryRow";

/** Deductions that the user's occupation usually claims and that the tax year has none of. */
export function UnclaimedDeductions({ taxYear }: { taxYear: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const isComplete = useBooksStatus((status) => status.complete);
  const { occupation, fiscalYearStart } = books.business;
  if (!occupation) {
    const action = { label: t("common.choose"), onPress: () => router.push("/settings/profile") };
    return <Notice kind="info" icon="bulb-outline" text={t("categories.unclaimed.noOccupation")} action={action} />;
  }
  const unclaimed = isComplete ? unclaimedDeductions(books, taxYearRange(taxYear, fiscalYearStart)) : [];
  if (unclaimed.length === 0) return null;
  return (
    <Section caption={t("categories.unclaimed.caption")}>
      <AppText variant="small" tone="secondary">
        {t("categories.unclaimed.text", { year: format.taxYear(taxYear, fiscalYearStart) })}
      </AppText>
      <Card>
        {unclaimed.map((category) => (
          <CategoryRow key={category.id} category={category} onPress={openCategory} />
        ))}
      </Card>
    </Section>
  );
}
