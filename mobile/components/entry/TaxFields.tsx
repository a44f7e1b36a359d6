import { dayOf, taxOffers } from "@tracker/core/entry/edits";
import { type Province, PROVINCES } from "@tracker/core/records/business";
import { type SalesTaxRates, salesTaxRates } from "@tracker/core/sales-tax/rates";
import { usesQst } from "@tracker/core/sales-tax/registration";
import type { TaxOption } from "@tracker/core/sales-tax/suggestion";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { fieldAt, portionAt, useValues } from "@/lib/entry/use-editor";
import { useFormat } from "@/lib/i18n/format";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { FormText } from "../ui/form-fields";
import { SelectField } from "../ui/SelectField";
import { SideBySide } from "../ui/SideBySide";
import { Tappable } from "../ui/Tappable";
import { DollarField } from "./dollar-fields";
import type { PortionProps } from "./choices";

export function TaxFields({ editor, at, hasBusinessUse }: PortionProps & { hasBusinessUse: boolean }) {
  const { t } = useTranslation();
  const provincial = usesQst(editor.context.books.business) ? "QST" : "PST";
  return (
    <>
      <SideBySide narrowest={96}>
        <DollarField editor={editor} at={at} name="gstHst" label={t("entry.gstHst")} placeholder="$" />
        <DollarField editor={editor} at={at} name="pst" label={t(`entry.tax.${provincial}`)} placeholder="$" />
        {hasBusinessUse && (
          <FormText
            control={editor.form.control}
            name={fieldAt(at, "businessUse")}
            label={t("entry.businessUse")}
            placeholder="100"
            inputMode="numeric"
            autoComplete="off"
            selectTextOnFocus
            unit="%"
          />
        )}
      </SideBySide>
      <TaxSuggestion editor={editor} at={at} />
    </>
  );
}

/** Offers the tax that the amount may hold while the field is blank, and then says which offer the field follows. */
function TaxSuggestion({ editor, at }: PortionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { context } = editor;
  const [elsewhere, setElsewhere] = useState<Province>();
  const { date, ...portion } = useValues(editor, (values) => ({ ...portionAt(values, at), date: values.date }));
  const day = dayOf(date, context);
  const offers = taxOffers(portion, day, context, elsewhere);
  const { taxChoice } = portion;
  if (offers.length === 0 || taxChoice?.kind === "typed" || (!taxChoice && portion.gstHst.trim())) return null;

  const rateNames = (rates: SalesTaxRates, both: boolean) => {
    const federal = `${t(`entry.tax.${rates.gstHstName}`)} ${format.percent(rates.gstHstPercent)}`;
    if (!both || !rates.provincialName) return federal;
    return `${federal} + ${t(`entry.tax.${rates.provincialName}`)} ${format.percent(rates.provincialPercent)}`;
  };

  if (taxChoice) {
    const rates = taxChoice.kind === "rate" && rateNames(salesTaxRates(taxChoice.province, day), taxChoice.both);
    return (
      <View style={styles.accepted}>
        <AppText variant="small" tone="secondary">
          {rates ? t("entry.followsAmount", { rates }) : t("entry.noTax")}
        </AppText>
        <Button
          kind="link"
          label={t("entry.change")}
          spokenLabel={t("entry.changeTax")}
          onPress={() => editor.edit(at, { taxChoice: null })}
        />
      </View>
    );
  }

  function wordsOf({ choice, rates, gstHstCents, pstCents }: TaxOption): [string, string?] {
    if (choice.kind !== "rate" || !rates) return [t("entry.noTax")];
    const figures = (choice.both ? [gstHstCents, pstCents] : [gstHstCents]).map(format.money).join(" + ");
    return [t("entry.includes", { figures }), rateNames(rates, choice.both)];
  }

  return (
    <>
      <View role="group" aria-label={t("entry.suggestedTax")} style={styles.offers}>
        {offers.map((offer, index) => {
          const [title, detail] = wordsOf(offer);
          return (
            <Tappable
              key={index}
              label={detail ? `${title} ${detail}` : title}
              onPress={() => editor.edit(at, { taxChoice: offer.choice })}
              style={[styles.offer, index === 0 && styles.likeliest]}
            >
              <AppText variant="action" tone={index === 0 ? "goldText" : "text"}>
                {title}
              </AppText>
              {detail && (
                <AppText variant="small" tone="secondary">
                  {detail}
                </AppText>
              )}
            </Tappable>
          );
        })}
        {!elsewhere && (
          <Tappable
            label={t("entry.otherProvince")}
            onPress={() => setElsewhere(context.books.business.province)}
            style={styles.offer}
          >
            <AppText variant="value" tone="secondary">
              {t("entry.otherProvince")}
            </AppText>
          </Tappable>
        )}
      </View>
      {elsewhere && (
        <SelectField
          label={t("entry.rateOf")}
          choices={PROVINCES.map((value) => ({ value, label: t(`common.provinces.${value}`) }))}
          value={elsewhere}
          onChange={setElsewhere}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  accepted: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.md,
    marginVertical: -SPACE.md,
  },
  offers: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  offer: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  likeliest: { borderColor: palette.gold, borderStyle: "dashed" },
}));
