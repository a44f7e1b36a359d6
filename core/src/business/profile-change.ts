import type { Books } from "../books/books";
import { type Change, edit } from "../books/change";
import { fitVehiclesTo } from "../business-use/new-fiscal-year";
import { formFor } from "../reports/tax-form";
import { usesQst } from "../sales-tax/registration";
import type { Profile } from "./profile-form";

export function changeProfile(books: Books, profile: Profile): Change[] {
  const { business } = books;
  const hasNewYear = profile.fiscalYearStart !== business.fiscalYearStart;
  return [
    edit("business", { ...business, ...profile }),
    ...(hasNewYear ? fitVehiclesTo(books, profile.fiscalYearStart) : []),
  ];
}

/** The books keep one profile for all of their years. These are the ways in which a new one changes the past ones. */
export function effectsOnPastYears({ business, transactionsByMonth, useRecords }: Books, profile: Profile) {
  const hasTransactions = transactionsByMonth.size > 0;
  const effects = [
    ["form", hasTransactions && formFor(profile.structure) !== formFor(business.structure)],
    ["qst", hasTransactions && profile.salesTaxRegistered && usesQst(profile) !== usesQst(business)],
    ["useRecords", useRecords.length > 0 && profile.fiscalYearStart !== business.fiscalYearStart],
  ] as const;
  return effects.filter(([, applies]) => applies).map(([effect]) => effect);
}
