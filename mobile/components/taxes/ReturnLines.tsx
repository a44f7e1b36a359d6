import type { FilingPeriod } from "@tracker/core/sales-tax/periods";
import type { ReturnFigures } from "@tracker/core/sales-tax/return-figures";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/ui/Section";
import { Workings } from "@/components/ui/Workings";
import { useFormat } from "@/lib/i18n/format";
import type { TransactionsQuery } from "@/lib/navigation/destinations";
import { opening } from "./opening";

const RETURN_LINES = [
  { line: "101", cents: (figures: ReturnFigures) => figures.salesCents, query: { flag: "sales" } },
  { line: "105", cents: (figures: ReturnFigures) => figures.collectedCents, query: { flag: "tax-collected" } },
  { line: "108", cents: (figures: ReturnFigures) => figures.itcCents, query: { flag: "tax-paid" } },
  { line: "109", cents: (figures: ReturnFigures) => figures.netCents, query: {} },
] as const satisfies readonly { query: TransactionsQuery; [more: string]: unknown }[];

/** The four figures to copy onto the GST/HST return. */
export function ReturnLines({ period }: { period: FilingPeriod }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = RETURN_LINES.map(({ line, cents, query }) => ({
    line,
    label: t(`taxes.return.lines.${line}`),
    value: format.money(cents(period.figures)),
    total: line === "109",
    onPress: opening(period.countedDays, query),
  }));
  return (
    <Section caption={t(period.filedAt ? "taxes.return.asFiled" : "taxes.return.title")}>
      <Workings rows={rows} />
    </Section>
  );
}

/** Filed, now and difference, for each line that has moved since the return was filed. */
export function ChangesSinceFiling({ period, difference }: { period: FilingPeriod; difference: ReturnFigures }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = [
    ...RETURN_LINES.map(({ line, cents, query }) => ({
      caption: `${t(`taxes.return.lines.${line}`)} · ${line}`,
      cents,
      query,
    })),
    {
      caption: t("taxes.qst.net"),
      cents: ({ qst }: ReturnFigures) => qst?.netCents ?? 0,
      query: { flag: "provincial-tax" } as const,
    },
  ];
  return lines
    .filter(({ cents }) => cents(difference) !== 0)
    .map(({ caption, cents, query }) => (
      <Section key={caption} caption={caption}>
        <Workings
          rows={[
            { label: t("taxes.compare.filed"), value: format.money(cents(period.figures)) },
            {
              label: t("taxes.compare.now"),
              value: format.money(cents(period.current)),
              onPress: opening(period.countedDays, query),
            },
            { label: t("taxes.compare.difference"), value: format.signedMoney(cents(difference)), total: true },
          ]}
        />
      </Section>
    ));
}
