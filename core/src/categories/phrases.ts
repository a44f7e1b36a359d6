import { foldText } from "../text/fold";

/** Text as one run of letters and digits, since banks add and drop spaces at will, with the places where words end. */
interface Run {
  readonly letters: string;
  readonly wordEnds: readonly number[];
}

export function wordsOf(text: string): string[] {
  return (
    foldText(text)
      .replace(/['`]/g, "")
      .match(/[a-z]+|\d+|[\u0100-\u1fff\u3040-\ud7ff]+/g) ?? []
  );
}

export const lettersOf = (text: string): string => foldText(text).replace(/[^a-z\d\u0100-\u1fff\u3040-\ud7ff]+/g, "");

/** The letters of each text, one a line. One pass over a month's descriptions is much quicker than one for each. */
export function lettersByLine(texts: readonly string[]): string {
  return foldText(texts.map((text) => text.replaceAll("\n", " ")).join("\n")).replace(
    /[^\na-z\d\u0100-\u1fff\u3040-\ud7ff]+/g,
    "",
  );
}

export function runOf(text: string): Run {
  const words = wordsOf(text);
  let end = 0;
  return { letters: words.join(""), wordEnds: words.map((word) => (end += word.length)) };
}

export interface Phrase<Meaning> {
  readonly letters: string;
  readonly meaning: Meaning;
}

export interface Found<Meaning> {
  readonly meaning: Meaning;
  readonly start: number;
  readonly end: number;
  /** How many of the phrase's letters were cut off. */
  readonly missing: number;
}

/** Phrases are filed under their first letters. None has fewer than two. */
const BUCKET_LETTERS = 3;
/** A shorter phrase turns up by chance at the start of longer words. */
const MIN_RUN_ON_LETTERS = 7;
export const MIN_CUT_LETTERS = 9;
const MIN_WORD_LETTERS = 3;
const NO_PHRASES: readonly never[] = [];

function sharedLength(letters: string, start: number, phrase: string): number {
  let length = 0;
  while (length < phrase.length && letters.charCodeAt(start + length) === phrase.charCodeAt(length)) length += 1;
  return length;
}

/** Whether the first `length` letters of a phrase, found at `start`, are that phrase and no accident. */
function isCredible({ letters, wordEnds }: Run, start: number, length: number, phrase: string, cutAt: number): boolean {
  const end = start + length;
  if (length < phrase.length) return end === cutAt && length >= MIN_CUT_LETTERS;
  if (wordEnds.includes(end)) return true;
  if (length > MIN_WORD_LETTERS && letters[end] === "s" && wordEnds.includes(end + 1)) return true;
  // "STARBUCKSTORONTO" holds Starbucks, but "MCDONALD SMITH" does not hold McDonald's.
  return length >= MIN_RUN_ON_LETTERS && !wordEnds.some((at) => at < end && end - at < MIN_WORD_LETTERS);
}

/**
 * Returns a function that lists the phrases in a run, leftmost first and then longest first. `cutAt` is where the bank
 * may have cut the text short: a phrase that breaks off exactly there still counts, after any whole one.
 */
export function phraseFinder<Meaning>(listPhrases: () => readonly Phrase<Meaning>[]) {
  let buckets: Map<string, Phrase<Meaning>[]> | undefined;

  function fillBuckets() {
    const filled = new Map<string, Phrase<Meaning>[]>();
    for (const phrase of listPhrases()) {
      const lead = phrase.letters.slice(0, BUCKET_LETTERS);
      const bucket = filled.get(lead);
      if (bucket) bucket.push(phrase);
      else filled.set(lead, [phrase]);
    }
    return filled;
  }

  return (run: Run, cutAt: number): Found<Meaning>[] => {
    buckets ??= fillBuckets();
    const found: Found<Meaning>[] = [];
    let start = 0;
    for (const wordEnd of run.wordEnds) {
      for (let lead = BUCKET_LETTERS - 1; lead <= BUCKET_LETTERS && start + lead <= run.letters.length; lead += 1) {
        for (const { letters, meaning } of buckets.get(run.letters.slice(start, start + lead)) ?? NO_PHRASES) {
          const length = sharedLength(run.letters, start, letters);
          if (isCredible(run, start, length, letters, cutAt)) {
            found.push({ meaning, start, end: start + length, missing: letters.length - length });
          }
        }
      }
      start = wordEnd;
    }
    return found.sort((a, b) => a.start - b.start || b.end - a.end || a.missing - b.missing);
  };
}

/** The entries of a data table, which commas or line ends separate. */
export function entriesOf(list: string): string[] {
  return list
    .split(/[,\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
}
