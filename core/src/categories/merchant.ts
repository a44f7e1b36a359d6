import { MAX_DESCRIPTION_LENGTH } from "../records/fields";
import { COMMON_LEAD, NOBODY } from "./data/bank-wording";
import { type Payee, payeeOf } from "./payee";
import { entriesOf, lettersOf, wordsOf } from "./phrases";
import { recognize, type Recognized } from "./recognize";

export interface Merchant {
  /** The same for one merchant however the bank decorates it. */
  readonly key: string;
  readonly name: string;
}

/** All that is known about a description. */
export interface Reading extends Recognized {
  readonly merchant: Merchant;
  readonly payee: Payee;
  /** False for "CHEQUE 104" or an e-transfer without a name: the next one may be to someone else. */
  readonly namesSomeone: boolean;
}

const E_TRANSFER_NAME = "e-Transfer";
/** The shortest that a bank cuts a name. */
const KEY_CHARACTERS = 15;
const MAX_REMEMBERED = 60_000;
const SMALL_WORDS = /^(?:of|and|the|to|for|de|du|des|et|en|au|la|le)$/;

const nobody = new Set(entriesOf(NOBODY).map(lettersOf));

function tidy(name: string): string {
  const lower = name.toLowerCase();
  if (name !== lower && name !== name.toUpperCase()) return name;
  return lower.replace(/[a-zà-ÿœ][a-zà-ÿœ'’]*/g, (word, at: number) => {
    if (at > 0 && SMALL_WORDS.test(word)) return word;
    const isInitials = word.length <= 4 && !/[aeiouyà-ÿ]|^(?:st|mr|dr)$/.test(word);
    return isInitials ? word.toUpperCase() : word.charAt(0).toUpperCase() + word.slice(1);
  });
}

/** Only the start of the name, which every bank keeps, and what tells "… CAFE" from "… DENTAL" after it. */
function shopKey(name: string, { verdict, end = 0 }: Recognized): string {
  const spaced = wordsOf(name).join(" ");
  const lead = COMMON_LEAD.exec(spaced)?.[0].length ?? 0;
  const key = spaced.slice(0, lead + KEY_CHARACTERS).replaceAll(" ", "");
  const isToldApartLater = verdict && end > key.length && spaced.length > lead + KEY_CHARACTERS;
  return isToldApartLater ? `${key}:${verdict}` : key;
}

function identify(description: string, payee: Payee, recognized: Recognized): Merchant {
  if (recognized.chain) return { key: lettersOf(recognized.chain.name), name: recognized.chain.name };
  if (payee.kind === "e-transfer") {
    return { key: `etransfer:${lettersOf(payee.name)}`, name: `${E_TRANSFER_NAME} ${tidy(payee.name)}`.trim() };
  }
  const name = tidy(payee.name) || description.trim() || "?";
  return { key: shopKey(name, recognized) || name, name };
}

function read(description: string): Reading {
  const payee = payeeOf(description.slice(0, 2 * MAX_DESCRIPTION_LENGTH));
  const recognized = recognize(payee);
  const { key, name } = identify(description, payee, recognized);
  const clip = (text: string) => text.slice(0, MAX_DESCRIPTION_LENGTH).trim();
  const merchant = { key: clip(key), name: clip(name) };
  return { ...recognized, payee, merchant, namesSomeone: !nobody.has(lettersOf(name)) };
}

const readings = new Map<string, Reading>();

function remembered(description: string, work: (description: string) => Reading): Reading {
  let reading = readings.get(description);
  if (!reading) {
    if (readings.size >= MAX_REMEMBERED) readings.clear();
    reading = work(description);
    readings.set(description, reading);
  }
  return reading;
}

/** Store, phone and reference numbers. Descriptions that differ only in them are read once, and share the result. */
const CHANGING_NUMBER = /#\s?\d+|\d{4,}/g;

function readByShape(description: string): Reading {
  const shape = description.replace(CHANGING_NUMBER, (number) =>
    number[0] === "#" ? "#0" : "0".repeat(number.length),
  );
  const reading = shape === description ? undefined : remembered(shape, read);
  // A numbered company's number is its name.
  return reading && !reading.merchant.name.includes("0") ? reading : read(description);
}

export const readingOf = (description: string): Reading => remembered(description, readByShape);

export const merchantOf = (description: string): Merchant => readingOf(description).merchant;
