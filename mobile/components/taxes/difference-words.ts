import type { Change } from "@tracker/core/books/change";
import { type FiledPeriodEffect, filedPeriodEffects } from "@tracker/core/sales-tax/filed-effects";
import { currentDay } from "@/lib/hooks/use-today";
import { i18n } from "@/lib/i18n";
import { currentFormat } from "@/lib/i18n/format";
import { currentBooks, useBooksStatus } from "@/lib/store/books";

/** By how much a filed return is off now or would be, or how far a period has moved since it was paid. */
export function differenceWords(
  { period, difference }: FiledPeriodEffect,
  tense: "now" | "would" | "sincePayment",
): string {
  const format = currentFormat();
  const { netCents, qst, salesCents } = difference;
  const say = (what: "tax" | "qst" | "sales", cents: number) =>
    i18n.t(`taxes.off.${what}${cents > 0 ? "Up" : "Down"}`, { amount: format.money(Math.abs(cents)) });
  const changes = [netCents && say("tax", netCents), qst?.netCents && say("qst", qst.netCents)].filter(Boolean);
  if (!changes.length) changes.push(salesCents ? say("sales", salesCents) : i18n.t("taxes.off.sameNet"));
  return i18n.t(`taxes.off.${tense}`, {
    period: format.period(period),
    changes: changes.join(i18n.t("taxes.off.and")),
  });
}

/**
 * A sentence for each filed return that some changes would put off, for a dialog or a toast. Call it before saving
 * them, with `now` if it will be shown afterwards.
 */
export function filedEffectTexts(changes: readonly Change[], tense: "now" | "would" = "would"): string[] {
  if (!useBooksStatus.getState().complete) return [];
  return filedPeriodEffects(currentBooks(), changes, currentDay()).map((effect) => differenceWords(effect, tense));
}
