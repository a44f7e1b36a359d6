import type { ArrivingRow } from "../../banks/arriving-row";
import { type Books, transactionsIn } from "../../books/books";
import { type Day, type DayRange, plusDays } from "../../calendar/day";
import { signedCents, type Transaction } from "../../records/transaction";
import { foldText } from "../../text/fold";
import type { StatementFormat } from "../statement";
import { cameFrom } from "./row-ids";

/** A purchase is posted up to a long weekend after it is made. Nearer days are matched first. */
const DAYS_APART = [0, -1, 1, -2, 2, -3, 3, -4, 4];
const MOST_COMPARED = 50;

const wordsOf = (description: string): string[] => foldText(description).match(/[a-z]{4,}/g) ?? [];

function resembles(row: ArrivingRow, held: Transaction, format: StatementFormat): boolean {
  if (held.origin !== "linked" && held.origin !== "imported") return true;
  const isSameAccount = held.accountId === row.accountId;
  // One kind of file dates a row the same way each time, so yesterday's coffee is not today's.
  if (cameFrom(format, held.id) && held.date !== row.date) return false;
  const heldWords = isSameAccount ? [] : wordsOf(held.description);
  return isSameAccount || wordsOf(row.description).some((word) => heldWords.includes(word));
}

/**
 * Pairs new rows, one to one, with transactions of the same amount and about the same day that came another way.
 * `ownIds` are the file's own rows that the books already hold.
 */
export function findLookalikes(
  books: Books,
  rows: readonly ArrivingRow[],
  { range, format, ownIds }: { range: DayRange; format: StatementFormat; ownIds: ReadonlySet<string> },
): Map<string, Transaction> {
  const reach = Math.max(...DAYS_APART);
  const unpaired = new Map<number, Map<Day, Transaction[]>>();
  for (const held of transactionsIn(books, { start: plusDays(range.start, -reach), end: plusDays(range.end, reach) })) {
    if (ownIds.has(held.id)) continue;
    const byDay = unpaired.get(signedCents(held)) ?? new Map<Day, Transaction[]>();
    const sameDay = byDay.get(held.date) ?? [];
    sameDay.push(held);
    unpaired.set(signedCents(held), byDay.set(held.date, sameDay));
  }

  const pairs = new Map<string, Transaction>();
  const suspects = rows.filter((row) => unpaired.has(signedCents(row)));
  const days = [...new Set(suspects.map(({ date }) => date))];
  for (const apart of DAYS_APART) {
    const shifted = new Map(days.map((day) => [day, plusDays(day, apart)]));
    for (const row of suspects) {
      const near = unpaired.get(signedCents(row))?.get(shifted.get(row.date) ?? "");
      if (!near || pairs.has(row.id)) continue;
      const held = near.slice(-MOST_COMPARED).find((candidate) => resembles(row, candidate, format));
      if (!held) continue;
      pairs.set(row.id, held);
      near.splice(near.lastIndexOf(held), 1);
    }
  }
  return pairs;
}
