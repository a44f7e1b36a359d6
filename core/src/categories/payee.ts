import { foldText } from "../text/fold";
import {
  CHANNEL,
  CHANNEL_CODE,
  COMMON_LEAD,
  E_TRANSFER,
  E_TRANSFER_WORDS,
  PROCESSOR,
  RBC_REFERENCE,
  CARD_BILL,
  TRAILING_WORDS,
} from "./data/bank-wording";
import { CITIES, REGION_CODES } from "./data/places";
import { entriesOf, lettersOf, wordsOf } from "./phrases";

/** A bank's description, taken apart. */
export interface Payee {
  /** What follows the bank's and the processor's prefixes. */
  readonly text: string;
  /** That text without store number, reference or place. Empty when it names nobody. */
  readonly name: string;
  /** In lower case: "sq", "tst". */
  readonly processor: string | undefined;
  readonly kind: "e-transfer" | "card-bill" | "other";
}

const setOf = (list: string) => new Set(entriesOf(list).map(lettersOf));
const [cities, regions] = [setOf(CITIES), setOf(REGION_CODES)];
const [eTransferWords, trailingWords] = [setOf(E_TRANSFER_WORDS), setOf(TRAILING_WORDS)];

const MAX_CITY_WORDS = 3;
const NUMBERED_COMPANY = /^\d[\d-]{5,} (?:ontario|ont|alberta|ab|b\.?c|canada|quebec|qc|manitoba|sask|n\.?[bs])/i;
const LEADING_STORE_NUMBER = /^(?:#\s?\d+|0\d+|\d{4,})[\s-]+(?=[a-z])/i;
const REFERENCE =
  /\s{2,}|\s?#|\s[a-z]{0,3}-?\d[\d-]{2,}|\s\S*\d\S*\d\S*\d|[-*/]?\d{3,}|\s?\*+\s?\S*\d|\/[a-z]?\d[a-z\d]{5}|\s[@(]/i;

/** One letter for each, so that a place found in the folded text is the same place in the original. */
const foldInPlace = (text: string) => text.replace(/[^ -~]/g, (letter) => foldText(letter)[0] ?? " ").toLowerCase();

function withoutChannel(description: string): string {
  let text = description;
  for (;;) {
    const folded = foldInPlace(text);
    const length = (CHANNEL_CODE.exec(folded) ?? CHANNEL.exec(folded))?.[0].length;
    if (!length || !/[a-z]/.test(folded.slice(length))) return text;
    text = text.slice(length);
  }
}

function withoutPlace(words: readonly string[]): readonly string[] {
  let end = words.length;
  const last = (count: number) => lettersOf(words.slice(end - count, end).join(""));
  while (end > 1 && regions.has(last(1))) end -= 1;
  for (let count = Math.min(MAX_CITY_WORDS, end - 1); count > 0; count -= 1) {
    if (!cities.has(last(count))) continue;
    const before = `${wordsOf(words.slice(0, end - count).join(" ")).join(" ")} `;
    const isPartOfName = /\b(?:of|de|to|in) $/.test(before) || before.replace(COMMON_LEAD, "") === "";
    return words.slice(0, isPartOfName ? end : end - count);
  }
  // Before a province, the last word is a town that the list lacks.
  return words.slice(0, end < words.length && end > 2 ? end - 1 : end);
}

function shopName(text: string): string {
  const company = NUMBERED_COMPANY.exec(text);
  if (company) return company[0];
  const unnumbered = text.replace(LEADING_STORE_NUMBER, "").replace(/^(?:www\.|[\s*#-]+)/i, "");
  const firstLetter = Math.max(unnumbered.search(/[^\d\s-]/), 0);
  const cut = unnumbered.slice(firstLetter + 1).search(REFERENCE);
  const head = cut < 0 ? unnumbered : unnumbered.slice(0, firstLetter + 1 + cut);
  const words = [...withoutPlace(head.split(/[\s,*]+/).filter(Boolean))];
  const isTrailing = (word: string) => /^[\d\W]*$/.test(word) || trailingWords.has(lettersOf(word));
  while (words.length > 1 && isTrailing(foldText(words.at(-1) ?? "")) && lettersOf(words[0] ?? "")) words.pop();
  return words.join(" ").replace(/\.(?:com|ca|net|io)(?![a-z]).*|[\s.,:;/-]+$/i, "");
}

const isUnpronounceable = (word: string) => /[^AEUY]{4}|Q[^U]/.test(word) || !/[AEUY].*[AEUY]/.test(word);

function personName(text: string): string {
  const isReference = (word: string) => /\d|\*|^CA.*[a-z].*[A-Z]/.test(word) && !word.includes("@");
  const isWording = (word = "") => word.split("-").every((part) => !part || eTransferWords.has(lettersOf(part)));
  const words = text
    .replace(/(envoy[ée]|interac) [aà] /i, "$1 ")
    .split(/[\s:;,/()®]+/)
    .filter((word) => word && !isReference(word));
  while (words.length > 0 && isWording(words[0])) words.shift();
  // A last initial is part of the name.
  while (words.length > 0 && isWording(words.at(-1)) && !/^[a-z]$/i.test(words.at(-1) ?? "")) words.pop();
  const reference = RBC_REFERENCE.exec(text)?.slice(1).find(Boolean);
  // After one word it may be a surname.
  if (reference && (words.length !== 2 || isUnpronounceable(reference))) words.pop();
  return words.join(" ");
}

export function payeeOf(description: string): Payee {
  const whole = description.trim();
  const unchannelled = withoutChannel(whole);
  const folded = foldText(whole);
  if (E_TRANSFER.test(folded) && !/\b(?:fees?|frais|charge|s\/c)\b/.test(folded)) {
    return { text: unchannelled, name: personName(unchannelled), processor: undefined, kind: "e-transfer" };
  }
  const mark = PROCESSOR.exec(unchannelled);
  const text = unchannelled.slice(mark?.[0].length ?? 0) || unchannelled;
  return {
    text,
    name: shopName(text),
    processor: (mark?.[1] ?? mark?.[2])?.toLowerCase(),
    kind: CARD_BILL.test(folded) ? "card-bill" : "other",
  };
}
