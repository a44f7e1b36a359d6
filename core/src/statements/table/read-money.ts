import type { Direction } from "../../records/transaction";
import { foldText } from "../../text/fold";
import { unreadable } from "../accept-row";
import type { UnreadableRow } from "../statement";
import { decimalMarkOf, isBlankAmount, readWrittenAmount, type WrittenAmount } from "../written-amount";
import { cellsAt, type Columns, firstFilled, holdsForMost, type Line } from "./columns";

type MoneyReader = (line: Line) => WrittenAmount | UnreadableRow;

const LINES_SAMPLED = 500;

function directionNamed(cell: string): Direction | undefined {
  const word = foldText(cell);
  if (/^(?:debit|dr|d|out|withdrawal|retrait|expense|depense|purchase|achat)$/.test(word)) return "expense";
  return /^(?:credit|cr|c|in|deposit|depot|income|revenu|refund|remboursement)$/.test(word) ? "income" : undefined;
}

/** Reads a row's money as one signed figure. Of a pair of columns, money out comes back negative. */
export function moneyReader(lines: readonly Line[], columns: Columns, isKnownLayout: boolean): MoneyReader {
  const { amount = [], out = [], in: moneyIn = [], foreignAmount = [] } = columns;
  const positions = [...amount, ...out, ...moneyIn, ...foreignAmount];
  const sample = lines.slice(0, LINES_SAMPLED);
  const mark = decimalMarkOf(sample.flatMap((line) => cellsAt(line, positions)));
  const centsAt = (at: number) =>
    sample.map(({ cells }) => readWrittenAmount(cells[at] ?? "", mark)?.cents ?? 0).filter(Boolean);

  // Some files put a minus on a whole column of the pair. Elsewhere a minus is a reversal.
  const usualSign = (at: number) => (holdsForMost(centsAt(at), (cents) => cents < 0) ? -1 : 1);
  const signs = positions.map((at) => (out.includes(at) ? -usualSign(at) : moneyIn.includes(at) ? usualSign(at) : 1));
  const isUnsigned = !isKnownLayout && amount.length > 0 && amount.flatMap(centsAt).every((cents) => cents > 0);
  const side = columns.side?.filter((at) => holdsForMost(sample, ({ cells }) => directionNamed(cells[at] ?? "")));

  return (line) => {
    let found: WrittenAmount | undefined;
    for (const [index, at] of positions.entries()) {
      const cell = line.cells[at] ?? "";
      if (isBlankAmount(cell)) continue;
      const written = readWrittenAmount(cell, mark);
      if (!written) return unreadable(line.number, "bad_amount", cell);
      if (found && written.cents === 0) continue;
      if (found?.cents) return unreadable(line.number, "two_amounts", cell);
      const foreign = written.foreign || foreignAmount.includes(at);
      found = { cents: written.cents * (signs[index] ?? 1), direction: written.direction, foreign };
    }
    if (!found) return firstFilled(line, positions) ? { cents: 0 } : unreadable(line.number, "no_amount");
    if (!isUnsigned || !side?.length) return found;
    const direction = directionNamed(firstFilled(line, side));
    return direction ? { ...found, direction } : unreadable(line.number, "no_direction", firstFilled(line, side));
  };
}
