import { manualAccount } from "@tracker/core/accounts/accounts";
import { type Day, daysFrom, plusDays, yearOf } from "@tracker/core/calendar/day";
import { categoriesById } from "@tracker/core/categories/catalogue";
import { ratio, scaleCents } from "@tracker/core/money/fraction";
import { type Account, FIRST_ACCOUNT_ID } from "@tracker/core/records/account";
import { type Business, BUSINESS_ID } from "@tracker/core/records/business";
import type { RecordOf, RecordType } from "@tracker/core/records/record-types";
import type { Transaction } from "@tracker/core/records/transaction";
import type { UseRecord } from "@tracker/core/records/use-record";
import { type Spending, SPENDING } from "./generated-spending";

export interface GeneratedBooks {
  business: Business;
  accounts: Account[];
  useRecords: UseRecord[];
  /** Oldest first. */
  transactions: Transaction[];
}

interface Options {
  seed: number;
  count: number;
  today: Day;
  /** How many calendar years before this one the books begin. */
  years?: number;
  /** How many wait in the Inbox. They are among the newest. */
  unsorted?: number;
}

const ONTARIO_TAX_INSIDE = ratio(13, 113);
const CATEGORIES = categoriesById([]);
const CITIES = ["TORONTO ON", "OTTAWA ON", "HAMILTON ON", "MARKHAM ON", "OAKVILLE ON"];

/** Numbers from 0 up to 1, the same for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = (Math.imul(seed, 0x9e3779b1) ^ 0x2545f491) >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

const stampedOn = (day: Day) => ({ createdAt: `${day}T00:00:00.000Z`, updatedAt: `${day}T00:00:00.000Z` });

function sortedAs({ categoryId, businessUsePct = 100 }: Spending, amountCents: number): Partial<Transaction> {
  if (!categoryId) return { classification: "personal" };
  const sorted = { classification: "business", categoryId, businessUsePct } as const;
  if (!CATEGORIES.get(categoryId)?.usuallyTaxed) return sorted;
  const taxChoice = { kind: "rate", province: "ON", both: false } as const;
  return { ...sorted, taxChoice, gstHstCents: scaleCents(amountCents, ONTARIO_TAX_INSIDE) };
}

export const ROWS_IN_A_USUAL_YEAR = SPENDING.reduce((sum, { timesAYear }) => sum + timesAYear, 0);

/** Each kind of spending at even steps from 0 to 1, so that a monthly bill comes once a month. Earliest first. */
function spreadOverTime(count: number, random: () => number): { spending: Spending; position: number }[] {
  const rowsUpTo = (weight: number) => Math.round((count * weight) / ROWS_IN_A_USUAL_YEAR);
  let weightSoFar = 0;
  const rows = SPENDING.flatMap((spending) => {
    const length = rowsUpTo(weightSoFar + spending.timesAYear) - rowsUpTo(weightSoFar);
    weightSoFar += spending.timesAYear;
    const phase = random();
    return Array.from({ length }, (_, step) => ({ spending, position: (step + phase) / length }));
  });
  return rows.sort((a, b) => a.position - b.position);
}

function generateTransactions({ seed, count, today, unsorted = 40 }: Options, start: Day): Transaction[] {
  const random = seededRandom(seed);
  const between = (low: number, high: number) => low + Math.floor(random() * (high - low + 1));
  const days = Array.from({ length: daysFrom(start, today) + 1 }, (_, offset) => plusDays(start, offset));
  return spreadOverTime(count, random).map(({ spending, position }, index) => {
    const date = days[Math.floor(position * days.length)] ?? today;
    const fromEnd = count - 1 - index;
    const isUnsorted = fromEnd < 2 * unsorted && fromEnd % 2 === 0;
    const amountCents = between(spending.dollars[0] * 100, spending.dollars[1] * 100);
    const store = spending.inStore ? ` #${between(100, 9999)} ${CITIES[between(0, CITIES.length - 1)]}` : "";
    return {
      id: `generated-${seed}-${index}`,
      ...stampedOn(date),
      accountId: spending.fromChequing ? "account-chequing" : "account-visa",
      externalId: null,
      origin: "imported",
      date,
      description: spending.description + store,
      amountCents,
      direction: spending.income ? "income" : "expense",
      classification: "unsorted",
      categoryId: null,
      businessUsePct: 100,
      gstHstCents: 0,
      pstCents: 0,
      note: "",
      ...(!isUnsorted && sortedAs(spending, amountCents)),
    };
  });
}

/** The made-up books of a Toronto designer, for the demo, the benchmarks and tests. */
export function generateBooks(options: Options): GeneratedBooks {
  const { today, years = 6 } = options;
  const firstYear = yearOf(today) - years;
  const start = `${firstYear}-01-01`;
  const owned = { ...stampedOn(start), businessId: BUSINESS_ID };
  const account = (id: string, name: string, mask: string, type: Account["type"]): Account => ({
    ...stampedOn(start),
    ...manualAccount({ id, name, mask, type, institution: "" }),
  });
  return {
    business: {
      id: BUSINESS_ID,
      ...stampedOn(start),
      name: "Sample Design Studio",
      structure: "sole",
      province: "ON",
      occupation: "designer",
      salesTaxRegistered: true,
      filingFrequency: "quarterly",
      registrationDate: start,
      fiscalYearStart: "01-01",
    },
    accounts: [
      account(FIRST_ACCOUNT_ID, "Cash and other", "", "chequing"),
      account("account-chequing", "Chequing", "0921", "chequing"),
      account("account-visa", "Visa", "4410", "credit"),
    ],
    useRecords: Array.from({ length: years + 1 }, (_, offset) => firstYear + offset).flatMap((taxYear): UseRecord[] => [
      { ...owned, id: `home-${taxYear}`, kind: "home", taxYear, totalQty: 80, businessQty: 12 },
      {
        ...owned,
        id: `vehicle-${taxYear}`,
        kind: "vehicle",
        name: "Corolla",
        taxYear,
        totalQty: 20_000,
        businessQty: 12_000,
      },
    ]),
    transactions: generateTransactions(options, start),
  };
}

export type TypedRecord = { [T in RecordType]: { type: T; record: RecordOf<T> } }[RecordType];

export function typedRecords(books: GeneratedBooks): TypedRecord[] {
  return [
    { type: "business", record: books.business },
    ...books.accounts.map((record) => ({ type: "account", record }) as const),
    ...books.useRecords.map((record) => ({ type: "useRecord", record }) as const),
    ...books.transactions.map((record) => ({ type: "transaction", record }) as const),
  ];
}
