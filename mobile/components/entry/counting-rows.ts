// The steps and remarks under "How this counts", put into words. Every figure comes from core.
import type { LineFigures } from "@tracker/core/deductions/line";
import { percentOf } from "@tracker/core/money/fraction";
import type { Business } from "@tracker/core/records/business";
import type { UseRecord } from "@tracker/core/records/use-record";
import { usesQst } from "@tracker/core/sales-tax/registration";
import type { ComponentProps } from "react";
import { i18n } from "@/lib/i18n";
import { currentFormat } from "@/lib/i18n/format";
import { openHomeVehicle } from "@/lib/navigation/destinations";
import type { Notice } from "../ui/Notice";
import type { Working } from "../ui/Workings";

export const recordName = ({ name, kind }: Pick<UseRecord, "name" | "kind">): string =>
  name ?? i18n.t(`entry.recordKind.${kind}`);

type Step = Working | false | null;

const cents = (label: string, value: number, total?: boolean): Working => ({
  label,
  value: currentFormat().money(value),
  total,
});

const times = (label: string, percent: number): Working => ({ label, value: `× ${currentFormat().percent(percent)}` });

function incomeSteps({ amounts, category, isRegistered }: LineFigures): Step[] {
  const { t } = i18n;
  const isCapital = category?.group === "capital";
  return [
    cents(t("entry.counts.received"), amounts.amountCents),
    isRegistered && cents(t("entry.counts.collected"), amounts.collectedCents),
    amounts.qstCollectedCents !== 0 && cents(t("entry.counts.qstCollected"), amounts.qstCollectedCents),
    amounts.pstCollectedCents !== 0 && cents(t("entry.counts.pstCollected"), amounts.pstCollectedCents),
    isCapital && cents(t("entry.counts.proceeds"), amounts.salesCents),
    cents(t("entry.counts.income"), amounts.incomeCents, true),
  ];
}

function expenseSteps(line: LineFigures, business: Business): Step[] {
  const { t } = i18n;
  const { amounts, category, use, businessUsePct, isRegistered } = line;
  const isCapital = category?.group === "capital";
  const share = use && {
    name: recordName(use.record ?? use),
    year: currentFormat().taxYear(use.taxYear, business.fiscalYearStart),
  };
  return [
    cents(t(isRegistered ? "entry.counts.costBeforeTax" : "entry.counts.cost"), amounts.costCents),
    !isCapital && businessUsePct < 100 && times(t("entry.counts.ownUse"), businessUsePct),
    line.isHalved && times(t("entry.counts.meals"), 50),
    use && share && times(t("entry.counts.share", share), percentOf(use.share)),
    isRegistered && cents(t("entry.counts.credit"), amounts.itcCents),
    isRegistered && usesQst(business) && cents(t("entry.counts.qstRefund"), amounts.qstRefundCents),
    cents(t("entry.counts.deductible"), amounts.deductibleCents, true),
  ];
}

export const countingSteps = (line: LineFigures, business: Business): Step[] =>
  line.side === "income" ? incomeSteps(line) : expenseSteps(line, business);

type Remark = ComponentProps<typeof Notice>;

function shareRemark({ use, businessUsePct, amounts }: LineFigures, business: Business): Remark | null {
  if (!use) return null;
  const { t } = i18n;
  const { kind, taxYear } = use;
  const format = currentFormat();
  if (!use.record || use.record.awaiting) {
    const year = format.taxYear(taxYear, business.fiscalYearStart);
    const action = { label: t("entry.counts.addRecord"), onPress: () => openHomeVehicle({ kind, year: taxYear }) };
    return {
      text: t(`entry.counts.noRecord.${kind}`, { year, amount: format.money(amounts.businessCostCents) }),
      action,
    };
  }
  if (businessUsePct === 100) return null;
  return { text: t(`entry.counts.twoShares.${kind}`, { percent: format.percent(businessUsePct) }) };
}

export function countingRemarks(line: LineFigures, business: Business): Remark[] {
  const { t } = i18n;
  const { category, amounts } = line;
  const rule = category?.rule;
  const isApart = rule === "none" || rule === "equipment" || rule === "vehicle-purchase" || rule === "capital-sale";
  const remarks: (Remark | false | null)[] = [
    isApart && { kind: "info", text: t(`entry.counts.rule.${rule}`) },
    shareRemark(line, business),
    amounts.unregisteredTaxCents !== 0 && { text: t("entry.counts.taxWhileUnregistered") },
    amounts.taxPaidCents !== 0 && category?.usuallyTaxed === false && { text: t("entry.counts.rarelyTaxed") },
  ];
  return remarks.filter((remark) => remark !== false && remark !== null);
}
