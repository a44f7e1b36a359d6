import { merchantOf } from "@tracker/core/categories/merchant";
import fc from "fast-check";

const SAME_MERCHANT: [string, string[]][] = [
  [
    "Petro-Canada",
    [
      "PETRO-CANADA 12345 TORONTO ON",
      "PETROCAN-2808 MAIN ST",
      "Petro Canada02879 KELOWNA, BC",
      "[PR]PETRO-CANADA #77   RED DEER   AB   CAN",
      "Contactless Interac purchase - 1111 PETRO-CANADA",
      "PETRO-CANADA    _F",
    ],
  ],
  [
    "Tim Hortons",
    [
      "TIM HORTONS #3578 604-555-0100, BC",
      "tim hortons #31",
      "FPOS TIM HORTONS #0407",
      "Achat /TIM HORTONS",
      "TIMHORTONSTORONTO",
    ],
  ],
  ["Amazon", ["AMZN Mktp CA*2K4LL19Z2 WWW.AMAZON.CA ON", "Amazon.ca*XO57I3C43"]],
  [
    "Hydro-Québec",
    ["Paiement facture - AccèsD Internet /HYDRO-QUEBEC", "HYDRO-QUÉBEC", "Online Banking payment - 4410 HYDRO QUEBEC"],
  ],
  ["Shoppers Drug Mart", ["SHOPPERS DRUG MART #28 VANCOUVER, BC", "SHOPPERS DRUG M   _F"]],
  [
    "Corner Cafe",
    [
      "SQ *CORNER CAFE      TORONTO   ON",
      "CORNER CAFE #12 OTTAWA ON",
      "TST-Corner Cafe North Vancouv, BC",
      "CORNER CAFE 416-555-0100 ON",
      "CORNER CAFE INC",
      "Point of Sale - Interac RETAIL PURCHASE 000001234567 CORNER CAFE",
    ],
  ],
  [
    "Northwind Studio",
    ["NORTHWIND STUDIO", "NORTHWIND STUDI", "PAYPAL *NORTHWIND STUDIO 4029357733", "Invoice 1042 Northwind Studio"],
  ],
  [
    "e-Transfer Client Alpha",
    [
      "INTERAC E-TRANSFER RECEIVE CLIENT ALPHA",
      "Internet Banking E-TRANSFER 105012345678 Client Alpha",
      "E-TRANSFER RECEIVED CLIENT ALPHA CADRSVNY",
      "E-TRANSFER SENT CLIENT ALPHA 8A4LX7",
      "Virement Interac de /Client Alpha /",
      "Virement envoyé à /Client Alpha",
    ],
  ],
];

describe("merchantOf", () => {
  it.each(SAME_MERCHANT)("gives every way of writing %s one key", (name, descriptions) => {
    expect(merchantOf(descriptions[0]).name).toBe(name);
    const { key } = merchantOf(name);
    expect(descriptions.filter((description) => merchantOf(description).key !== key)).toEqual([]);
  });

  it.each([
    ["UBER CANADA/UBERTRIP", "UBER CANADA/UBEREATS"],
    ["COSTCO GAS W1234", "COSTCO WHOLESALE W1234"],
    ["BELL CANADA", "BELL STREET FRAMING"],
    ["ROGERS *123456789", "ROGERS BANK"],
    ["SQ *CORNER CAFE", "SQ *CORNER BOOKS"],
    ["PAYPAL *ALPHA", "PAYPAL *BETA"],
    ["RESTAURANT LE PETIT NORD", "RESTAURANT LE PETIT SUD"],
    ["CITY OF TORONTO", "CITY OF OTTAWA"],
    ["CAFÉ MONTRÉAL", "CAFÉ QUÉBEC"],
    ["NORTHERN LIGHTS CAFE", "NORTHERN LIGHTS DENTAL"],
    ["1234567 ONTARIO INC", "7654321 ONTARIO INC"],
    ["e-Transfer to Client Alpha", "e-Transfer to Client Beta"],
    ["E-TRANSFER SENT CLIENT PARKER", "E-TRANSFER SENT CLIENT HARPER"],
    ["e-Transfer to Client A", "e-Transfer to Client B"],
    ["e-Transfer to Rogers", "ROGERS"],
    ["寿司屋", "花店"],
  ])("tells %s from %s", (one, other) => {
    expect(merchantOf(one).key).not.toBe(merchantOf(other).key);
  });

  it.each(["Lunch with a client", "Coffee for 2 clients", "Café du Marché", "Flight to Calgary"])(
    "leaves %s as typed",
    (typed) => {
      expect(merchantOf(typed).name).toBe(typed);
    },
  );

  it("gives any text a key and a name of 1 to 120 characters", () => {
    const bankLike = fc.array(
      fc.constantFrom("SQ *", "#12", " ", "ON", "e-Transfer", "POS", "-", "é", "TORONTO", "ß"),
      { maxLength: 60 },
    );
    fc.assert(
      fc.property(
        fc.oneof(
          fc.string({ unit: "binary", maxLength: 300 }),
          bankLike.map((parts) => parts.join("")),
        ),
        (text) => {
          for (const part of Object.values(merchantOf(text))) expect(part).toMatch(/^\S[^]{0,119}$/);
        },
      ),
      { numRuns: 1000 },
    );
  });
});
