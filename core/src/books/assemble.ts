import { type Month, monthOf } from "../calendar/day";
import type { Transaction } from "../records/transaction";
import { type Books, newestFirst } from "./books";

export type LooseRecords = Pick<Books, "business"> &
  Partial<Omit<Books, "transactionsByMonth">> & { transactions?: readonly Transaction[] };

export const NO_SIDE_RECORDS: Omit<Books, "business" | "transactionsByMonth"> = {
  accounts: [],
  categories: [],
  useRecords: [],
  trips: [],
  taxPeriods: [],
  rules: [],
  repeats: [],
};

/** Books from plain lists, for figures that are computed outside the store. */
export function assembleBooks({ transactions = [], ...records }: LooseRecords): Books {
  const transactionsByMonth = new Map<Month, Transaction[]>();
  for (const transaction of [...transactions].sort(newestFirst)) {
    const month = monthOf(transaction.date);
    const rows = transactionsByMonth.get(month);
    if (rows) rows.push(transaction);
    else transactionsByMonth.set(month, [transaction]);
  }
  return { ...NO_SIDE_RECORDS, ...records, transactionsByMonth };
}
