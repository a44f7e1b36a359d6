/**
 * What a column is for. `fallback` describes a row whose description is empty, `side` says debit or credit,
 * `account` splits a file among accounts, and `card` only gives the last four digits.
 */
export type ColumnRole =
  | "date"
  | "description"
  | "fallback"
  | "amount"
  | "out"
  | "in"
  | "foreignAmount"
  | "currency"
  | "status"
  | "side"
  | "account"
  | "card";

/** The positions that serve each role, best first. */
export type Columns = Partial<Record<ColumnRole, readonly number[]>>;

export interface Line {
  /** Counted from 1, as an editor shows it. */
  readonly number: number;
  readonly cells: readonly string[];
}

export function firstFilled({ cells }: Line, positions: readonly number[] = []): string {
  for (const position of positions) {
    const cell = cells[position];
    if (cell) return cell;
  }
  return "";
}

export const cellsAt = ({ cells }: Line, positions: readonly number[] = []): string[] =>
  positions.map((position) => cells[position] ?? "");

/** Up to its last filled cell. */
export function filledWidth({ cells }: Line): number {
  let width = cells.length;
  while (width > 0 && !cells[width - 1]) width--;
  return width;
}

/** True of enough of them that a damaged row or two does not change the answer. */
export function holdsForMost<Item>(items: readonly Item[], test: (item: Item) => unknown): boolean {
  return items.length > 0 && items.filter(test).length >= items.length * 0.6;
}
