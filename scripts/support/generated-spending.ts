import type { BuiltInCategoryId } from "@tracker/core/categories/catalogue";

export interface Spending {
  description: string;
  timesAYear: number;
  dollars: readonly [low: number, high: number];
  /** Personal when absent. */
  categoryId?: BuiltInCategoryId;
  businessUsePct?: number;
  income?: boolean;
  fromChequing?: boolean;
  /** The bank adds a store number and a city. */
  inStore?: boolean;
}

const row = (
  description: string,
  timesAYear: number,
  low: number,
  high: number,
  rest: Partial<Spending> = {},
): Spending => ({
  description,
  timesAYear,
  dollars: [low, high],
  ...rest,
});

const client = { categoryId: "fees", income: true, fromChequing: true } as const;

export const SPENDING: readonly Spending[] = [
  row("E-TRANSFER NORTHWIND STUDIO INC", 14, 1400, 3900, client),
  row("DIRECT DEPOSIT ATELIER BORÉAL", 10, 900, 3200, client),
  row("STRIPE PAYOUT", 16, 250, 1500, { ...client, categoryId: "sales" }),
  row("PETRO-CANADA", 26, 42, 82, { categoryId: "vehicle-fuel", inStore: true }),
  row("ESSO CIRCLE K", 12, 38, 75, { categoryId: "vehicle-fuel", inStore: true }),
  row("MR LUBE", 3, 85, 160, { categoryId: "vehicle-repairs", inStore: true }),
  row("BELAIRDIRECT AUTO INS", 12, 175, 175, { categoryId: "vehicle-insurance", fromChequing: true }),
  row("TORONTO PARKING AUTHORITY", 18, 4, 22, { categoryId: "vehicle-parking" }),
  row("LAKESHORE APARTMENTS RENT", 12, 2150, 2150, { categoryId: "home-rent", fromChequing: true }),
  row("TORONTO HYDRO", 12, 70, 125, { categoryId: "home-electricity", fromChequing: true }),
  row("ENBRIDGE GAS", 8, 45, 140, { categoryId: "home-heat", fromChequing: true }),
  row("ROGERS WIRELESS", 12, 96, 108, { categoryId: "telephone-utilities", businessUsePct: 60 }),
  row("ADOBE *CREATIVE CLOUD", 12, 89, 89, { categoryId: "software" }),
  row("FIGMA MONTHLY", 12, 24, 26, { categoryId: "software" }),
  row("STAPLES", 14, 12, 140, { categoryId: "office", inStore: true }),
  row("CANADA POST", 8, 14, 45, { categoryId: "delivery", inStore: true }),
  row("SQ *CAFÉ DU MARCHÉ", 20, 9, 68, { categoryId: "meals" }),
  row("GOOGLE *ADS", 8, 40, 160, { categoryId: "advertising" }),
  row("VIA RAIL CANADA", 4, 95, 290, { categoryId: "travel" }),
  row("MONTHLY ACCOUNT FEE", 12, 7, 7, { categoryId: "bank-fees", fromChequing: true }),
  row("VISA PAYMENT", 12, 600, 1800, { categoryId: "transfer", fromChequing: true }),
  row("LOBLAWS", 50, 25, 190, { inStore: true }),
  row("TIM HORTONS", 60, 2, 14, { inStore: true }),
  row("SHOPPERS DRUG MART", 18, 6, 70, { inStore: true }),
  row("AMZN MKTP CA", 24, 11, 150),
  row("NETFLIX.COM", 12, 21, 21),
  row("LCBO", 12, 15, 80, { inStore: true }),
];
