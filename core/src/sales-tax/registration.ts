import type { Day, DayRange } from "../calendar/day";
import type { Category } from "../categories/catalogue";
import type { Business } from "../records/business";
import { isTaxEntered, type Portion } from "../records/transaction";

const NO_END: Day = "9999-12-31";

/** The days on which the business is registered for GST/HST, or null if it never was. */
export function registeredDays(business: Business): DayRange | null {
  if (!business.salesTaxRegistered || !business.registrationDate) return null;
  return { start: business.registrationDate, end: business.registrationEndDate ?? NO_END };
}

export function isRegisteredOn(business: Business, day: Day): boolean {
  const { salesTaxRegistered, registrationDate, registrationEndDate } = business;
  return salesTaxRegistered && day >= (registrationDate ?? NO_END) && day <= (registrationEndDate ?? NO_END);
}

/** In Quebec the PST field holds QST, which a registrant owes and recovers. */
export const usesQst = ({ province }: Pick<Business, "province">): boolean => province === "QC";

/** Blank is not zero: a registered business line, in a usually taxed category, whose tax was never entered. */
export function lacksTax(business: Business, portion: Portion, date: Day, category: Category | undefined): boolean {
  return (
    portion.classification === "business" &&
    category?.usuallyTaxed === true &&
    !isTaxEntered(portion) &&
    isRegisteredOn(business, date)
  );
}
