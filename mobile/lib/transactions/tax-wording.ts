import type { Day } from "@tracker/core/calendar/day";
import type { Business } from "@tracker/core/records/business";
import type { TaxChoice } from "@tracker/core/records/transaction";
import { salesTaxRates } from "@tracker/core/sales-tax/rates";
import type { TaxFigures } from "@tracker/core/transactions/inbox-pick";
import { i18n } from "../i18n";
import { currentFormat } from "../i18n/format";

type TaxName = "GST" | "HST" | "GST/HST" | "PST" | "QST";

const nameOf = (name: TaxName) => i18n.t(`inbox.tax.names.${name}`);

/** "$13.00 HST (13%)", "$5.00 GST (5%) and $7.00 PST (7%)", or "no tax". A typed figure has no rate. */
export function taxLabel(business: Business, { taxChoice, gstHstCents, pstCents }: TaxFigures, date: Day): string {
  const format = currentFormat();
  const rate = taxChoice?.kind === "rate" ? taxChoice : null;
  const rates = salesTaxRates(rate?.province ?? business.province, date);
  const one = (cents: number, name: TaxName, percent: number | null) => {
    const words = i18n.t("inbox.tax.amount", { amount: format.money(cents), name: nameOf(name) });
    return percent === null ? words : `${words} (${format.percent(percent)})`;
  };
  const federal = one(gstHstCents, rate ? rates.gstHstName : "GST/HST", rate && rates.gstHstPercent);
  if (pstCents === 0) return gstHstCents > 0 || rate ? federal : i18n.t("inbox.tax.none");
  const provincial = one(pstCents, rates.provincialName ?? "PST", rate?.both ? rates.provincialPercent : null);
  return i18n.t("inbox.tax.both", { federal, provincial });
}

/** A choice apart from any amount: "HST 13%", "GST 5% and PST 7%". */
export function taxChoiceLabel(choice: TaxChoice | null, date: Day): string {
  if (choice?.kind !== "rate")
    return i18n.t(choice?.kind === "none" ? "inbox.tax.noneChoice" : "inbox.tax.blankChoice");
  const { gstHstName, gstHstPercent, provincialName, provincialPercent } = salesTaxRates(choice.province, date);
  const one = (name: TaxName, percent: number) => `${nameOf(name)} ${currentFormat().percent(percent)}`;
  const federal = one(gstHstName, gstHstPercent);
  if (!choice.both || !provincialName) return federal;
  return i18n.t("inbox.tax.both", { federal, provincial: one(provincialName, provincialPercent) });
}
