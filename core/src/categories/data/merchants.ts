import type { NameTable } from "./table";

export const MERCHANT_TABLES: readonly NameTable[] = [
  {
    "vehicle-fuel": `Petro-Canada|petrocan, Esso, Shell, Ultramar, Husky, Chevron, Irving, Costco Gas`,
    meals: `Tim Hortons, Starbucks, McDonald's, Subway, A&W, Uber Eats, DoorDash, SkipTheDishes`,
    office: `Staples, Bureau en Gros`,
    software: `Adobe, Figma, Zoom, Dropbox, Microsoft|msft, Google Workspace|google gsuite`,
    travel: `Air Canada, WestJet, VIA Rail, Uber, Lyft, Presto`,
    "telephone-utilities": `Rogers, ~Bell|bell canada|bell mobility, Telus, Fido, Koodo, Vidéotron`,
    "home-electricity": `Hydro-Québec, Hydro One, Toronto Hydro, BC Hydro`,
    delivery: `Canada Post, Purolator, FedEx, UPS`,
    none: `Amazon|amzn, Walmart, Costco, Canadian Tire`,
  },
];

export const PAYERS: NameTable = {
  sales: `Stripe, Square, Shopify, Etsy`,
  fees: `Uber, Lyft, Upwork`,
};
