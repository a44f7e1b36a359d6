import type { AccountType } from "@tracker/core/records/account";

/** Money in is positive. The currency is Canadian dollars unless given. */
type SampleRow = readonly [daysBeforeLinking: number, description: string, cents: number, currency?: string];

interface SampleAccount {
  name: string;
  type: AccountType;
  rows: readonly SampleRow[];
}

export const SAMPLE_FOREIGN_ACCOUNT = "US dollar savings";

export const SAMPLE_ACCOUNTS: readonly SampleAccount[] = [
  {
    name: "Everyday chequing",
    type: "chequing",
    rows: [
      [1, "E-TRANSFER RECEIVED LAKESHORE DESIGN INC", 282_500],
      [3, "LOBLAWS #1029 TORONTO ON", -8_742],
      [5, "ROGERS WIRELESS PREAUTHORIZED DEBIT", -9_605],
      [8, "ONLINE BANKING PAYMENT TO VISA", -65_000],
      [11, "TORONTO HYDRO BILL PAYMENT", -11_834],
      [14, "STRIPE PAYMENTS CANADA TRANSFER", 96_050],
      [17, "INTACT INSURANCE PREAUTHORIZED DEBIT", -14_200],
      [20, "MONTHLY ACCOUNT FEE", -1_695],
      [24, "E-TRANSFER SENT RENT", -185_000],
      [
        27,
        "ELECTRONIC FUNDS TRANSFER CREDIT HARBOURFRONT COMMUNITY ARTS AND RECREATION ASSOCIATION ACCOUNTS PAYABLE INVOICE 0418 WORKSHOP SERIES FINAL INSTALMENT",
        135_600,
      ],
    ],
  },
  {
    name: "Cash back Visa",
    type: "credit",
    rows: [
      [0, "STAPLES STORE #0257 TORONTO ON", -5_649],
      [1, "PETRO-CANADA 35021 MISSISSAUGA ON", -6_815],
      [2, "TIM HORTONS #2381 TORONTO ON", -271],
      [2, "TIM HORTONS #2381 TORONTO ON", -271],
      [4, "ADOBE *CREATIVE CLOUD 408-536-6000", -8_813],
      [6, "UBER CANADA/UBERTRIP TORONTO ON", -2_346],
      [7, "FIGMA MONTHLY SAN FRANCISCO CA", -1_500, "USD"],
      [8, "PAYMENT - THANK YOU / PAIEMENT - MERCI", 65_000],
      [9, "THE KEG - KING WEST TORONTO ON", -12_475],
      [12, "NETFLIX.COM 866-716-0414 ON", -2_146],
      [13, "CPC / SCP #104420 TORONTO ON", -1_892],
      [16, "AMZN Mktp CA*2K4L81RT3 WWW.AMAZON.CA ON", -4_519],
      [19, "FACEBK *ADS 7XQ2M9 fb.me/ads", -7_500],
      [22, "PETRO-CANADA 77310 OAKVILLE ON", -7_260],
      [26, "CAFÉ OLIMPICO MONTRÉAL QC", -1_035],
    ],
  },
];
