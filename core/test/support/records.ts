import { assembleBooks } from "@tracker/core/books/assemble";

export const TODAY = "2027-01-06";

const STAMP = "2026-01-01T00:00:00.000Z";
let sequence = 0;
const stamped = (prefix) => ({ id: `${prefix}-${++sequence}`, createdAt: STAMP, updatedAt: STAMP });

export const aBusiness = (fields = {}) => ({
  ...stamped("business"),
  id: "business",
  name: "Test Studio",
  structure: "sole",
  province: "ON",
  salesTaxRegistered: true,
  filingFrequency: "quarterly",
  registrationDate: "2025-01-01",
  fiscalYearStart: "01-01",
  ...fields,
});

export const anAccount = (fields = {}) => ({
  ...stamped("account"),
  id: "account-manual",
  businessId: "business",
  name: "Cash and other",
  institution: "",
  mask: "",
  type: "chequing",
  currency: "CAD",
  source: "manual",
  linkStatus: "active",
  businessOnly: false,
  lastSyncAt: null,
  ...fields,
});

export const aTransaction = (fields = {}) => ({
  ...stamped("transaction"),
  accountId: "account-manual",
  externalId: null,
  date: "2026-11-10",
  description: "Paper",
  amountCents: 11300,
  direction: "expense",
  classification: "business",
  categoryId: "office",
  businessUsePct: 100,
  gstHstCents: 0,
  pstCents: 0,
  note: "",
  ...fields,
});

export const aUseRecord = (fields = {}) => ({
  ...stamped("use"),
  businessId: "business",
  kind: "vehicle",
  taxYear: 2026,
  totalQty: 20000,
  businessQty: 5000,
  ...fields,
});

export const booksWith = (records = {}) =>
  assembleBooks({ business: aBusiness(), accounts: [anAccount()], ...records });

const TYPE_OF_LIST = {
  accounts: "account",
  transactions: "transaction",
  categories: "category",
  useRecords: "useRecord",
  trips: "trip",
  taxPeriods: "taxPeriod",
  rules: "rule",
  repeats: "repeat",
};

/** The same lists as `booksWith` takes, as typed records for a server. */
export const recordsToUpload = ({ business = aBusiness(), accounts = [anAccount()], ...rest } = {}) => [
  { type: "business", record: business },
  ...Object.entries<any>({ accounts, ...rest }).flatMap(([list, records]) =>
    records.map((record) => ({ type: TYPE_OF_LIST[list], record })),
  ),
];
