import type { Books, MonthOfTransactions } from "../books/books";
import { cachedBy } from "../books/cached";
import type { Direction, TaxChoice, Transaction } from "../records/transaction";
import { categoriesById } from "./catalogue";
import { merchantOf, type Reading, readingOf } from "./merchant";
import { lettersByLine, lettersOf, MIN_CUT_LETTERS, wordsOf } from "./phrases";

export interface LastChoice {
  readonly classification: "business" | "personal";
  /** Null when personal. */
  readonly categoryId: string | null;
  readonly businessUsePct: number;
  readonly taxChoice: TaxChoice | null;
  /** How many of the merchant's latest transactions in a row were sorted this way, counted up to 50. */
  readonly timesRunning: number;
}

const MAX_TIMES_RUNNING = 50;

const isChoice = ({ classification, categoryId, parts }: Transaction) =>
  !parts?.length && (classification === "personal" || (classification === "business" && categoryId !== null));

const monthIndex = cachedBy((month: MonthOfTransactions) => {
  const rows = month.filter(isChoice);
  return {
    rows,
    lines: lettersByLine(rows.map(({ description }) => description)),
    byMerchant: new Map<string, Transaction[]>(),
  };
});

/** Letters that every description of this merchant holds. Looking for them spares reading all the others. */
function cluesTo({ chain, payee, merchant }: Reading): readonly string[] {
  if (chain) return chain.spellings.map((letters) => letters.slice(0, MIN_CUT_LETTERS));
  return [payee.kind === "e-transfer" ? (wordsOf(payee.name)[0] ?? "") : lettersOf(merchant.key.split(":")[0] ?? "")];
}

function choicesIn(month: MonthOfTransactions, reading: Reading): readonly Transaction[] {
  const { rows, lines, byMerchant } = monthIndex(month);
  const { key } = reading.merchant;
  let choices = byMerchant.get(key);
  if (!choices) {
    const clues = cluesTo(reading).filter((clue) => lines.includes(clue));
    const letters = clues.length > 0 ? lines.split("\n") : [];
    choices = rows
      .filter((row, at) => clues.some((clue) => letters[at]?.includes(clue)) && merchantOf(row.description).key === key)
      .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
    byMerchant.set(key, choices);
  }
  return choices;
}

const categoryChosen = (row: Transaction) => (row.classification === "business" ? row.categoryId : null);

/** How the user last sorted this merchant, for money going the same way. The transaction with `id` is left out. */
export function lastChoiceFor(
  books: Books,
  { description, direction, id }: { description: string; direction: Direction; id?: string },
): LastChoice | null {
  const reading = readingOf(description);
  if (!reading.namesSomeone) return null;
  const categories = categoriesById(books.categories);
  let last: Transaction | undefined;
  let timesRunning = 0;
  search: for (const month of books.transactionsByMonth.values()) {
    for (const row of choicesIn(month, reading)) {
      const categoryId = categoryChosen(row);
      if (row.direction !== direction || row.id === id || (categoryId && !categories.has(categoryId))) continue;
      last ??= row;
      if (categoryId !== categoryChosen(last) || ++timesRunning === MAX_TIMES_RUNNING) break search;
    }
  }
  if (!last) return null;
  const categoryId = categoryChosen(last);
  return {
    classification: categoryId ? "business" : "personal",
    categoryId,
    businessUsePct: last.businessUsePct,
    taxChoice: last.taxChoice ?? null,
    timesRunning,
  };
}
