import type { Books } from "@tracker/core/books/books";
import { homeWorksheet } from "@tracker/core/deductions/year-end";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Footnote } from "@/components/ui/Footnote";
import { Workings } from "@/components/ui/Workings";
import { recordName, shareText } from "@/lib/home-vehicle/wording";
import { useFormat } from "@/lib/i18n/format";
import { CostsFootnote, useCostRow, useLineOf, YearSection } from "./worksheet-parts";

/** T2125 Part 7, for all of the year's homes together. */
export const HomeWorkings = memo(function HomeWorkings({ books, taxYear }: { books: Books; taxYear: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const costRow = useCostRow(books, taxYear);
  const line = useLineOf("home");
  const sheet = homeWorksheet(books, taxYear);
  const { homes, costs, missing, isLimited } = sheet;
  const row = (label: string, cents: number) => ({ label, value: format.money(cents) });
  const yearText = (year: number) => format.taxYear(year, books.business.fiscalYearStart);

  const shareRows = homes.map((home) => {
    const words = {
      name: recordName(books, home.record),
      share: shareText(books, home),
      cost: format.money(home.costCents),
    };
    return row(
      t(homes.length > 1 ? "homeVehicle.sheet.namedShare" : "homeVehicle.sheet.share", words),
      home.deductibleCents,
    );
  });
  const costRows = [
    ...costs.map((cost) => costRow(cost)),
    costs.length > 1 && row(t("homeVehicle.sheet.allCosts"), sheet.costCents),
    missing && row(t("homeVehicle.sheet.withoutRecord"), -missing.unclaimedCents),
    homes.length > 0 && row(t("homeVehicle.sheet.personalPart"), -sheet.personalPartCents),
    ...shareRows,
  ];
  const carriedIn = sheet.isCarriedInTyped
    ? t("homeVehicle.sheet.carriedInTyped")
    : t("homeVehicle.sheet.carriedIn", { year: yearText(taxYear - 1) });
  const limitRows = [
    row(carriedIn, sheet.carriedInCents),
    row(t("homeVehicle.sheet.available"), sheet.availableCents),
    sheet.hasQualifyingHome
      ? row(t("homeVehicle.sheet.incomeLimit"), sheet.limitCents)
      : row(t("homeVehicle.sheet.noQualifyingHome"), 0),
  ];

  const isEmpty = costs.length === 0 && sheet.carriedInCents === 0;
  return (
    <YearSection books={books} taxYear={taxYear} caption={`${t("homeVehicle.home.sheet")} · ${line}`}>
      {!isEmpty && (
        <Workings
          rows={[
            ...costRows,
            ...(isLimited ? limitRows : []),
            { ...row(t("homeVehicle.sheet.deductible"), sheet.claimCents), total: true },
            isLimited && row(t("homeVehicle.sheet.carriedOut", { year: yearText(taxYear + 1) }), sheet.carriedOutCents),
          ]}
        />
      )}
      {isEmpty && <Footnote text={t("homeVehicle.home.noCosts")} />}
      {!isLimited && <Footnote text={t("homeVehicle.home.corporation")} />}
      {isLimited && !isEmpty && <Footnote text={t("homeVehicle.home.noLoss")} />}
      {costs.length > 0 && <CostsFootnote books={books} />}
    </YearSection>
  );
});
