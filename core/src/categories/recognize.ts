import { MERCHANT_TABLES } from "./data/merchants";
import type { NameTable, Verdict } from "./data/table";
import { DECISIVE_WORDS, TELLTALE_WORDS } from "./data/telltales";
import { PAYERS } from "./data/work";
import type { Payee } from "./payee";
import { entriesOf, type Found, lettersOf, type Phrase, phraseFinder, runOf } from "./phrases";

export interface Listed {
  readonly name: string;
  readonly verdict: Verdict;
  readonly spellings: readonly string[];
}

interface Spelling {
  readonly listed: Listed;
  readonly standsAlone: boolean;
}

export function spellingsIn(tables: readonly NameTable[]): Phrase<Spelling>[] {
  return tables
    .flatMap((table) => Object.entries(table) as [Verdict, string][])
    .flatMap(([verdict, list]) =>
      entriesOf(list).flatMap((entry) => {
        const written = entry.split("|");
        const listed = { name: (written[0] ?? "").replace("~", ""), verdict, spellings: written.map(lettersOf) };
        return listed.spellings.map((letters, at) => ({
          letters,
          meaning: { listed, standsAlone: written[at]?.[0] === "~" },
        }));
      }),
    );
}

const findMerchants = phraseFinder(() => spellingsIn(MERCHANT_TABLES));
const findPayers = phraseFinder(() => spellingsIn([PAYERS]));
const findDecisiveWords = phraseFinder(() => spellingsIn([DECISIVE_WORDS]));
const findTelltaleWords = phraseFinder(() => spellingsIn([TELLTALE_WORDS]));

/** Banks cut text from this many characters on, prefixes included. */
const SHORTEST_CUT = 11;
/** A name this long is no accident, even in the middle of other text. */
const DISTINCT_LETTERS = 8;

export interface Recognized {
  /** The chain that the payee is, if it is one. */
  readonly chain?: Listed;
  readonly verdict?: Verdict;
  /** Where the words that gave the verdict end, in letters. */
  readonly end?: number;
}

function finderFor(payee: Payee) {
  const run = runOf(payee.isETransfer ? payee.name : payee.text);
  const name = lettersOf(payee.name);
  const nameStart = Math.max(run.letters.indexOf(name), 0);
  const nameEnd = nameStart + name.length;
  const cutAt = payee.name.length >= SHORTEST_CUT ? nameEnd : -1;
  const fits = ({ meaning, start, end }: Found<Spelling>) =>
    !meaning.standsAlone || (start <= nameStart && end >= nameEnd);
  return { nameStart, find: (finder: typeof findMerchants) => finder(run, cutAt).filter(fits) };
}

/** What the tables make of a payee. */
export function recognize(payee: Payee): Recognized {
  const { nameStart, find } = finderFor(payee);
  // People share names with chains, so an e-transfer is judged by telltale words alone.
  const chains = payee.isETransfer ? [] : find(findMerchants);
  const leading = chains.find(({ start }) => start <= nameStart);
  const chain = leading ?? chains.find(({ start, end }) => end - start >= DISTINCT_LETTERS);
  const decisive = find(findDecisiveWords).find(({ start, end }) => !chain || start >= chain.end || end > chain.end);
  const found = decisive ?? chain ?? find(findTelltaleWords)[0];
  if (!found) return payee.processor === "tst" ? { verdict: "meals" } : {};
  const { verdict } = found.meaning.listed;
  const listed = leading?.meaning.listed;
  return { chain: listed?.verdict === verdict ? listed : undefined, verdict, end: found.end };
}

/** The category of money that comes in from a platform, a funder or the bank itself. */
export function payoutVerdict(payee: Payee): Verdict | undefined {
  return payee.isETransfer ? undefined : finderFor(payee).find(findPayers)[0]?.meaning.listed.verdict;
}
