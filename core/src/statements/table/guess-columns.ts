import { isBlankAmount, readWrittenAmount } from "../written-amount";
import { isWrittenDate } from "../written-date";
import { BARE_LAYOUTS, type BareLayout } from "./bank-layouts";
import { cellsAt, type Columns, filledWidth, firstFilled, holdsForMost, type Line } from "./columns";

const centsIn = (cell = "") => readWrittenAmount(cell)?.cents;

const isWords = (cell: string) => !isBlankAmount(cell) && !isWrittenDate(cell) && centsIn(cell) === undefined;

function fillsOneSide(line: Line, sides: readonly number[]): boolean {
  const filled = cellsAt(line, sides).filter((cell) => !isBlankAmount(cell));
  const amounts = filled.map((cell) => centsIn(cell));
  return filled.length > 0 && !amounts.includes(undefined) && amounts.filter(Boolean).length <= 1;
}

const neighbours = (sample: readonly Line[]) =>
  sample.slice(1).map((line, index) => [sample[index] ?? line, line] as const);

function growsWithSpending(sample: readonly Line[], { out, in: moneyIn }: Columns, position: number): boolean {
  const spent = (line: Line) => (centsIn(firstFilled(line, out)) ?? 0) - (centsIn(firstFilled(line, moneyIn)) ?? 0);
  const balance = (line: Line) => centsIn(line.cells[position]) ?? NaN;
  const follows = (sign: number, later: Line, earlier: Line) =>
    balance(later) - balance(earlier) === sign * spent(later);
  const steps = (sign: number) =>
    neighbours(sample).filter(([a, b]) => follows(sign, a, b) || follows(sign, b, a)).length;
  return steps(1) > steps(-1);
}

function fits({ columns, width: [fewest, most], marks = {}, owedAt }: BareLayout, sample: readonly Line[]): boolean {
  const { date, description = [], fallback = [], amount, out = [], in: moneyIn = [] } = columns;
  if (owedAt !== undefined && !growsWithSpending(sample, columns, owedAt)) return false;
  // A signed amount with a trailing separator is not a column of withdrawals.
  if (!amount && holdsForMost(sample, (line) => (centsIn(firstFilled(line, out)) ?? 0) < 0)) return false;
  return (
    sample.some(({ cells }) => cells.length >= fewest) &&
    holdsForMost(
      sample,
      (line) =>
        filledWidth(line) <= most &&
        isWrittenDate(firstFilled(line, date)) &&
        isWords(firstFilled(line, [...description, ...fallback])) &&
        fillsOneSide(line, amount ?? [...out, ...moneyIn]) &&
        Object.entries(marks).every(([position, mark]) => mark.test(line.cells[Number(position)] ?? "")),
    )
  );
}

export const bareLayoutOf = (sample: readonly Line[]): BareLayout | undefined =>
  BARE_LAYOUTS.find((layout) => fits(layout, sample));

/** A balance moves from row to row by another column's amount. */
function isBalance(sample: readonly Line[], position: number, others: readonly number[]): boolean {
  return holdsForMost(neighbours(sample), (pair) => {
    const [before = NaN, after = NaN] = pair.map(({ cells }) => centsIn(cells[position]));
    const amounts = pair.flatMap((line) => cellsAt(line, others)).map((cell) => Math.abs(centsIn(cell) ?? NaN));
    return amounts.includes(Math.abs(after - before));
  });
}

function guessMoney(sample: readonly Line[], positions: readonly number[], filledAt: (at: number) => string[]) {
  const numeric = positions.filter((at) => holdsForMost(filledAt(at), (cell) => centsIn(cell) !== undefined));
  // Whole numbers without a sign are likelier to be line, cheque or account numbers.
  const priced = numeric.filter((at) => filledAt(at).some((cell) => /[.,$]|^[-−(]/.test(cell)));
  const candidates = priced.length > 0 ? priced : numeric;
  const othersOf = (at: number) => candidates.filter((other) => other !== at);
  const money = candidates.filter((at) => !isBalance(sample, at, othersOf(at)));
  for (const out of money) {
    const moneyIn = money.find((at) => at > out && holdsForMost(sample, (line) => fillsOneSide(line, [out, at])));
    const isAlwaysFilled = sample.every(({ cells }) => centsIn(cells[out]));
    if (moneyIn !== undefined && !isAlwaysFilled) return { out: [out], in: [moneyIn] };
  }
  return money.length > 0 ? { amount: money.slice(0, 1) } : {};
}

/** Works the columns out from what they hold, for a file whose headings or shape are not known. */
export function guessColumns(sample: readonly Line[]): Columns {
  const width = Math.max(0, ...sample.map(filledWidth));
  const positions = Array.from({ length: width }, (_, position) => position);
  const filledAt = (at: number) => sample.map(({ cells }) => cells[at] ?? "").filter((cell) => !isBlankAmount(cell));
  const dates = positions.filter((at) => holdsForMost(sample, ({ cells }) => isWrittenDate(cells[at] ?? "")));
  const rest = positions.filter((at) => !dates.includes(at));
  const variety = (at: number) => [...new Set(filledAt(at).filter(isWords))].join("").replace(/[^a-z]/gi, "").length;
  const texts = rest.filter((at) => variety(at) > 0).sort((a, b) => variety(b) - variety(a));
  return {
    date: dates.slice(0, 1),
    description: texts.slice(0, 1),
    fallback: texts.slice(1),
    ...guessMoney(sample, rest, filledAt),
  };
}
