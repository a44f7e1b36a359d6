import { distance } from "fastest-levenshtein";
import type { BuiltInCategoryId, Category } from "./catalogue";
import { MERCHANT_TABLES } from "./data/merchants";
import { SEARCH_WORDS, SEVERAL_HOMES } from "./data/search-words";
import { entriesOf, lettersOf, wordsOf } from "./phrases";
import { spellingsIn } from "./recognize";
import { suggestCategory } from "./suggest";

export interface CategoryMatch {
  readonly category: Category;
  /** The everyday word or the merchant that matched, where it was not the category's own name or line. */
  readonly via?: string;
}

export interface CategoryMatches {
  /** The business, home and vehicle choices for a word such as "insurance". They are not repeated in `matches`. */
  readonly homes: readonly Category[];
  readonly matches: readonly CategoryMatch[];
}

interface Term {
  readonly text: string;
  readonly letters: string;
  readonly words: readonly string[];
}

const SCORE = {
  same: 100,
  starts: 80,
  merchant: 75,
  allWords: 70,
  merchantStarts: 60,
  described: 58,
  typo: 50,
  wordTypo: 44,
  merchantTypo: 40,
  someWords: 57,
};
const OWN_NAME_BONUS = 5;
const MAX_MATCHES = 12;
const MAX_QUERY_LENGTH = 60;
const MIN_LETTERS = 3;

const singular = (letters: string) =>
  letters.length > MIN_LETTERS && letters.endsWith("s") ? letters.slice(0, -1) : letters;

/** Plurals are dropped, so that "tires" and "tire" are one word. */
const termOf = (text: string): Term => ({
  text,
  letters: singular(lettersOf(text)),
  words: wordsOf(text).map(singular),
});

/** Two letters that changed places are one slip, though they are two edits. */
function isSwapOf(typed: string, letters: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== letters[index]);
  return `${typed.slice(0, at)}${typed[at + 1]}${typed[at]}${typed.slice(at + 2)}` === letters;
}

function isTypoOf(typed: string, letters: string): boolean {
  const slips = typed.length >= 8 ? 2 : 1;
  if (typed.length <= MIN_LETTERS || Math.abs(typed.length - letters.length) > slips) return false;
  // A slip spares at least one of the first two letters, and checking that is far quicker than the distance.
  if (typed[0] !== letters[0] && typed[1] !== letters[1] && typed[0] !== letters[1] && typed[1] !== letters[0])
    return false;
  const edits = distance(typed, letters);
  return edits <= slips || (edits === 2 && isSwapOf(typed, letters));
}

const startsAWord = (typed: string, term: Term) => term.words.some((word) => word.startsWith(typed));
const isNearAWord = (typed: string, term: Term) =>
  term.words.some((word) => word.startsWith(typed) || isTypoOf(typed, word));

function scoreOf(query: Term, term: Term): number {
  if (term.letters === query.letters) return SCORE.same;
  if (term.letters.startsWith(query.letters)) return SCORE.starts;
  if (query.words.every((typed) => startsAWord(typed, term))) return SCORE.allWords;
  if (isTypoOf(query.letters, term.letters)) return SCORE.typo;
  if (query.words.every((typed) => isNearAWord(typed, term))) return SCORE.wordTypo;
  // "lunch with a client" holds the whole of "client lunch".
  const isHeld = term.words.length > 0 && term.words.every((word) => query.words.includes(word));
  return isHeld ? SCORE.someWords + term.words.length : 0;
}

const termsByCategory = new Map<BuiltInCategoryId, Term[]>();

function everydayTerms(id: BuiltInCategoryId): Term[] {
  const terms = termsByCategory.get(id) ?? entriesOf(SEARCH_WORDS[id]).map(termOf);
  termsByCategory.set(id, terms);
  return terms;
}

let merchants: ReturnType<typeof spellingsIn> | undefined;

interface Scored {
  score: number;
  via?: string;
}

function merchantScores({ text, letters }: Term): Map<string, Scored> {
  const scores = new Map<string, Scored>();
  const described = suggestCategory(text);
  if (described) scores.set(described, { score: SCORE.described });
  if (letters.length < MIN_LETTERS) return scores;
  merchants ??= spellingsIn(MERCHANT_TABLES);
  for (const { letters: spelling, meaning } of merchants) {
    const { verdict, name } = meaning.listed;
    let score = 0;
    if (spelling.startsWith(letters)) score = singular(spelling) === letters ? SCORE.merchant : SCORE.merchantStarts;
    else if (letters.length > MIN_LETTERS + 1 && isTypoOf(letters, singular(spelling))) score = SCORE.merchantTypo;
    if (score > (scores.get(verdict)?.score ?? 0)) scores.set(verdict, { score, via: name });
  }
  // "Walmart" is the shop, which could be anything, and not the start of "Walmart Mastercard".
  return scores.get("none")?.score === SCORE.merchant ? new Map() : scores;
}

function bestScore(query: Term, category: Category, name: string, merchant: Scored | undefined): Scored {
  const isOnLine = [category.t2125Line, category.gifiCode].some((line) => line.startsWith(query.letters));
  const byName = scoreOf(query, termOf(name));
  let best: Scored = { score: isOnLine ? SCORE.same : byName && byName + OWN_NAME_BONUS };
  if (category.own) return best;
  for (const term of everydayTerms(category.builtInId)) {
    const score = scoreOf(query, term);
    if (score > best.score) best = { score, via: term.text };
  }
  return merchant && merchant.score > best.score ? merchant : best;
}

function homesFor(query: Term, categories: readonly Category[]): Category[] {
  const means = ({ letters }: Term) =>
    letters === query.letters ||
    (query.letters.length > MIN_LETTERS + 1 && (letters.startsWith(query.letters) || isTypoOf(query.letters, letters)));
  const ids = SEVERAL_HOMES.find(({ words }) => entriesOf(words).map(termOf).some(means))?.ids ?? [];
  return ids.flatMap((id) => categories.filter((category) => category.id === id));
}

/** Finds categories by name, by an everyday word in English or French, by merchant or by line number, best first. */
export function searchCategories(
  typed: string,
  categories: readonly Category[],
  nameOf: (id: string) => string,
): CategoryMatches {
  const query = termOf(typed.slice(0, MAX_QUERY_LENGTH));
  if (!query.letters) return { homes: [], matches: [] };
  const byMerchant = merchantScores(query);
  const scored = categories
    .map((category) => ({ category, ...bestScore(query, category, nameOf(category.id), byMerchant.get(category.id)) }))
    .sort((a, b) => b.score - a.score);
  const best = scored[0];
  const offered = homesFor(query, categories);
  // "internet" is two slips from "interest", and has one home.
  const isAnotherWord = best && best.score >= SCORE.starts && !best.category.own && !offered.includes(best.category);
  const homes = isAnotherWord ? [] : offered;
  // Guesses are for when nothing matches as typed.
  const least = best && best.score >= SCORE.described ? SCORE.described : 1;
  const matches = scored.filter(({ category, score }) => score >= least && !homes.includes(category));
  return { homes, matches: matches.slice(0, MAX_MATCHES).map(({ category, via }) => ({ category, via })) };
}
