import type { AccountType } from "../../records/account";
import type { Columns } from "./columns";
import type { Heading, HeadingsByRole } from "./headings";

/** What a bank's download does not say about itself. */
export interface BankLayout {
  readonly institution: string;
  readonly type: AccountType;
  /** A purchase is positive. The account's type does not tell. */
  readonly outIsPositive?: true;
  /** It writes 3/2/2026 for March 2. */
  readonly monthFirst?: true;
  /** What it adds to every description. */
  readonly noise?: RegExp;
}

interface HeadedLayout extends BankLayout {
  /** Known by these headings, in any order and among any others. */
  readonly headings: readonly Heading[];
  readonly roles?: HeadingsByRole;
}

export interface BareLayout extends BankLayout {
  readonly columns: Columns;
  /** The fewest and the most columns that it has. */
  readonly width: readonly [number, number];
  /** Cells that tell it from a layout with the same columns. */
  readonly marks?: Readonly<Record<number, RegExp>>;
  /** A balance in this column grows with spending. */
  readonly owedAt?: number;
}

const bank = (institution: string) => ({ institution, type: "chequing" }) as const;
const card = (institution: string) => ({ institution, type: "credit" }) as const;

const TANGERINE = { monthFirst: true, roles: { description: ["name"], fallback: ["memo", "description"] } } as const;

/** The first that fits is taken. */
export const HEADED_LAYOUTS: readonly HeadedLayout[] = [
  {
    ...bank("RBC"),
    headings: ["description1", "description2", "cad"],
    roles: { description: ["description2"], fallback: ["description1"] },
    monthFirst: true,
    noise: /^[\d.,]+ [A-Z]{3} @ [\d.,]+$/,
  },
  {
    ...bank("Scotiabank"),
    headings: ["subDescription", "type", "amount", "balance"],
    roles: { description: ["subDescription"], fallback: ["description"] },
  },
  {
    ...card("Scotiabank"),
    headings: ["subDescription", "type", "amount", "status"],
    roles: { description: ["description"] },
    outIsPositive: true,
  },
  { ...bank("BMO"), headings: ["bankCard", "amount"], noise: /^\[[A-Z]{2}\]/i },
  { ...card("BMO"), headings: ["item", "card", "transactionDate", "postedDate", "amount"], outIsPositive: true },
  { ...bank("National Bank"), headings: ["date", "description", "category", "out", "in", "balance"] },
  { ...card("National Bank"), headings: ["date", "card", "description", "category", "out", "in"] },
  { ...bank("Tangerine"), headings: ["date", "transaction", "name", "amount"], ...TANGERINE },
  { ...card("Tangerine"), headings: ["transactionDate", "transaction", "name", "amount"], ...TANGERINE },
  { ...card("Simplii"), headings: ["date", "details", "out", "in", "card"], monthFirst: true },
  { ...bank("Simplii"), headings: ["date", "details", "out", "in"], monthFirst: true },
  { ...bank("EQ Bank"), headings: ["transferDate", "description", "amount", "balance"] },
  { ...bank("EQ Bank"), headings: ["date", "description", "transfer", "balance"] },
  {
    ...card("American Express"),
    headings: ["date", "processedDate", "amount"],
    roles: { description: ["description"], fallback: ["merchant"], account: [] },
    outIsPositive: true,
  },
  { ...card("PC Financial"), headings: ["description", "type", "cardholder", "date", "amount"], monthFirst: true },
  { ...bank("Wealthsimple"), headings: ["date", "transaction", "description", "amount", "balance"] },
  {
    ...card("Wealthsimple"),
    headings: ["transactionDate", "postedDate", "type", "details", "amount", "currency"],
    outIsPositive: true,
  },
  {
    ...card("Wealthsimple"),
    headings: ["transactionDate", "type", "status", "merchant", "amount", "currency"],
    roles: { fallback: ["type"] },
  },
  { ...card("Rogers Bank"), headings: ["postedDate", "amount", "nameOnCard"], outIsPositive: true },
];

const OUT_THEN_IN = { date: [0], description: [1], out: [2], in: [3] };

/** Downloads without a header. The first that fits is taken. */
export const BARE_LAYOUTS: readonly BareLayout[] = [
  { ...card("CIBC"), columns: { ...OUT_THEN_IN, card: [4] }, width: [5, 5], marks: { 4: /[*x]{2}/i } },
  { ...card("TD"), columns: OUT_THEN_IN, width: [5, 5], owedAt: 4, monthFirst: true },
  { ...bank("TD"), columns: OUT_THEN_IN, width: [5, 5], marks: { 4: /\d/ }, monthFirst: true },
  { ...bank("CIBC"), columns: OUT_THEN_IN, width: [4, 4] },
  {
    ...card("American Express"),
    columns: { date: [0], amount: [2], description: [3], fallback: [4] },
    width: [4, 6],
    marks: { 1: /^r[eé]f[eé]rence/i },
    outIsPositive: true,
    monthFirst: true,
  },
  {
    ...bank("Scotiabank"),
    columns: { date: [0], amount: [1], fallback: [3], description: [4] },
    width: [4, 5],
    marks: { 2: /^(?:-|\d*)$/ },
    monthFirst: true,
  },
  { ...card("Scotiabank"), columns: { date: [0], description: [1], amount: [2] }, width: [3, 3], monthFirst: true },
  { ...bank("Vancity"), columns: { account: [0], date: [1], description: [2], out: [4], in: [5] }, width: [7, 7] },
  // An account's rows and a card's can share a file, each with its own pair of columns.
  {
    ...bank("Desjardins"),
    columns: { account: [0, 1, 2], date: [3], description: [5], out: [7, 11], in: [8, 12] },
    width: [12, 16],
  },
];
