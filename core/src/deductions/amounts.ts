/** The figures of one line, or the sum of many. A refund's are negative. */
export interface Amounts {
  /** As it went through the account, tax included. */
  amountCents: number;

  /** Money earned before tax, a capital sale's included. */
  salesCents: number;
  incomeCents: number;
  collectedCents: number;
  qstCollectedCents: number;
  /** The PST field on income, where it is not a registrant's QST. */
  pstCollectedCents: number;
  /** GST/HST charged on a day when the business was not registered. */
  unregisteredTaxCents: number;

  /** An expense or a capital purchase, before recoverable tax. */
  costCents: number;
  /** The cost times the line's own business-use %, before the meals half or a home or vehicle share. */
  businessCostCents: number;
  /** The cost before every sales tax, times the business-use %, in hundredths of a cent so that it stays exact. */
  untaxedCostHundredths: number;
  deductibleCents: number;
  /** GST/HST paid while registered. The claimable part of it is `itcCents`. */
  taxPaidCents: number;
  itcCents: number;
  qstRefundCents: number;
  /** The PST field on an expense, where it is not a registrant's QST. */
  pstPaidCents: number;
}

export function noAmounts(): Amounts {
  return {
    amountCents: 0,
    salesCents: 0,
    incomeCents: 0,
    collectedCents: 0,
    qstCollectedCents: 0,
    pstCollectedCents: 0,
    unregisteredTaxCents: 0,
    costCents: 0,
    businessCostCents: 0,
    untaxedCostHundredths: 0,
    deductibleCents: 0,
    taxPaidCents: 0,
    itcCents: 0,
    qstRefundCents: 0,
    pstPaidCents: 0,
  };
}

// Spelled out because it runs once for every line, and a loop over the keys is many times slower.
export function addAmounts(sum: Amounts, more: Readonly<Amounts>): void {
  sum.amountCents += more.amountCents;
  sum.salesCents += more.salesCents;
  sum.incomeCents += more.incomeCents;
  sum.collectedCents += more.collectedCents;
  sum.qstCollectedCents += more.qstCollectedCents;
  sum.pstCollectedCents += more.pstCollectedCents;
  sum.unregisteredTaxCents += more.unregisteredTaxCents;
  sum.costCents += more.costCents;
  sum.businessCostCents += more.businessCostCents;
  sum.untaxedCostHundredths += more.untaxedCostHundredths;
  sum.deductibleCents += more.deductibleCents;
  sum.taxPaidCents += more.taxPaidCents;
  sum.itcCents += more.itcCents;
  sum.qstRefundCents += more.qstRefundCents;
  sum.pstPaidCents += more.pstPaidCents;
}

export function totalOf(items: readonly { readonly amounts: Readonly<Amounts> }[]): Amounts {
  const sum = noAmounts();
  for (const { amounts } of items) addAmounts(sum, amounts);
  return sum;
}

export function sumOf<Item>(items: readonly Item[], value: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + value(item), 0);
}
