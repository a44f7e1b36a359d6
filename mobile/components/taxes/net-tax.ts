import type { TFunction } from "i18next";
import type { Format } from "@/lib/i18n/format";

/** A net figure in words: below zero it is a refund, shown without its sign. */
export function netTax(t: TFunction, format: Format, cents: number, tax: "gstHst" | "qst" = "gstHst") {
  return { label: t(`taxes.net.${tax}.${cents < 0 ? "refund" : "owed"}`), value: format.money(Math.abs(cents)) };
}
