import { foldText } from "../text/fold";
import { MERCHANT_TABLES } from "./data/merchants";
import type { NameTable, Verdict } from "./data/table";
import { DECISIVE_WORDS, INSIDE_WORDS, TELLTALE_WORDS } from "./data/telltales";
import { PAYERS } from "./data/work";
import type { Payee } from "./payee";
import { entriesOf, type Found, lettersOf, type Phrase, phraseFinder, runOf, wordsOf } from "./phrases";

export interface Listed {
  readonly name: string;
  readonly verdict: Verdict;
  readonly spellings: readonly string[];
}

interface Spelling {
  readonly listed: Listed;
  readonly standsAlone: boolean;
  readonly lastWordLetters: number;
}

export function spellingsIn(tables: readonly NameTable[]): Phrase<Spelling>[] {
  return tables
    .flatMap((table) => Object.entries(table) as [Verdict, string][])
    .flatMap(([verdict, list]) =>
      entriesOf(list).flatMap((entry) => {
        const written = entry.split("|");
        const words = written.map(wordsOf);
        const spellings = words.map((each) => each.join(""));
        const listed = { name: (written[0] ?? "").replace("~", ""), verdict, spellings };
        return spellings.map((letters, at) => ({
          letters,
          meaning: { listed, standsAlone: written[at]?.[0] === "~", lastWordLetters: words[at]?.at(-1)?.length ?? 0 },
        }));
      }),
    );
}

const findMerchants = phraseFinder(() => spellingsIn(MERCHANT_TABLES));
const findPayers = phraseFinder(() => spellingsIn([PAYERS]));
const findDecisiveWords = phraseFinder(() => spellingsIn([DECISIVE_WORDS]));
const findTelltaleWords = phraseFinder(() => spellingsIn([TELLTALE_WORDS]));

/** A shorter name was not cut by the bank. */
const SHORTEST_CUT = 13;
/** Toast serves only restaurants. */
const RESTAURANT_PROCESSOR = "tst";
/** A name this long is no accident, even in the middle of other text. */
const DISTINCT_LETTERS = 8;

const verdictOf = ({ meaning }: Found<Spelling>) => meaning.listed.verdict;

const isDistinct = ({ start, end }: Found<Spelling>) => end - start >= DISTINCT_LETTERS;
/** Campuses, airports and hospitals put their own name before that of a food chain. */
const isFoodCounter = (found: Found<Spelling>) =>
  verdictOf(found) === "meals" && found.end - found.start >= DISTINCT_LETTERS - 2;

export interface Recognized {
  /** The chain that the payee is, if it is one. */
  readonly chain?: Listed;
  readonly verdict?: Verdict;
  /** Where the words that gave the verdict end, in letters. */
  readonly end?: number;
}

function finderFor(payee: Payee) {
  const run = runOf(payee.kind === "e-transfer" ? payee.name : payee.text);
  const name = lettersOf(payee.name);
  const nameStart = Math.max(run.letters.indexOf(name), 0);
  const nameEnd = nameStart + name.length;
  const cutAt = payee.name.length >= SHORTEST_CUT ? nameEnd : -1;

  function fits({ meaning, start, end, missing }: Found<Spelling>, isChain: boolean): boolean {
    if (meaning.standsAlone) return missing === 0 && start <= nameStart && end >= nameEnd;
    if (missing === 0) return true;
    // "ACME CORPORATION" is not a cut "Corporations Canada", nor "ATM WITHDRAWAL" a cut "withdrawal fee".
    return isChain ? start <= nameStart : missing < meaning.lastWordLetters;
  }

  function find(finder: typeof findMerchants): Found<Spelling>[] {
    const all = finder(run, cutAt).filter((found) => fits(found, finder === findMerchants));
    const isContested = (cut: Found<Spelling>) =>
      all.some((other) => other.start === cut.start && other.end === cut.end && verdictOf(other) !== verdictOf(cut));
    return all.filter((found) => found.missing === 0 || !isContested(found));
  }
  return { nameStart, find };
}

function verdictInsideWords({ name, processor, kind }: Payee): Verdict | undefined {
  if (processor === RESTAURANT_PROCESSOR) return "meals";
  const folded = foldText(name);
  return kind === "e-transfer" ? undefined : INSIDE_WORDS.find(([pattern]) => pattern.test(folded))?.[1];
}

/** What the tables make of a payee. */
export function recognize(payee: Payee): Recognized {
  if (payee.kind === "card-bill") return { verdict: "transfer" };
  const { nameStart, find } = finderFor(payee);
  // People share names with chains and with short words, so an e-transfer is judged by long words alone.
  const isPerson = payee.kind === "e-transfer";
  const chains = isPerson ? [] : find(findMerchants);
  const leading = chains.find(({ start }) => start <= nameStart);
  const chain = leading ?? chains.find((found) => isDistinct(found) || isFoodCounter(found));
  const decisive = find(findDecisiveWords).find(({ start, end }) => !chain || start >= chain.end || end > chain.end);
  const telltales = decisive || chain ? [] : find(findTelltaleWords).filter((word) => !isPerson || isDistinct(word));
  const found = decisive ?? chain ?? telltales.find((word) => verdictOf(word) === "none") ?? telltales[0];
  if (!found) return { verdict: verdictInsideWords(payee) };
  const verdict = verdictOf(found);
  return {
    chain: leading && verdictOf(leading) === verdict ? leading.meaning.listed : undefined,
    verdict,
    end: found.end,
  };
}

/** The category of money that comes in from a platform, a funder or the bank itself. */
export function payoutVerdict(payee: Payee): Verdict | undefined {
  return payee.kind === "e-transfer" ? undefined : finderFor(payee).find(findPayers)[0]?.meaning.listed.verdict;
}
