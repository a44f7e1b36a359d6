import type { NameTable } from "./table";

/** Words that say what was bought wherever they stand, even beside a chain's name: "FAIRMONT PARKING". */
export const DECISIVE_WORDS: NameTable = {
  meals: `restaurant, cafe, sushi, pizza, pub, resto`,
  "vehicle-parking": `parking, stationnement`,
  "bank-fees": `monthly fee, annual fee, service charge, frais mensuels`,
  interest: `purchase interest, interest charge, ~interest`,
  transfer: `payment thank you, paiement merci`,
};

/** Words that count when no chain is named. */
export const TELLTALE_WORDS: NameTable = {
  travel: `taxi, hotel`,
  insurance: `insurance, assurance`,
};
