import type { Books } from "../books/books";
import type { UseKind } from "../records/use-record";
import { sharedBy } from "./line";
import { talliesIn, type Tally } from "./tally";

/** Home or vehicle expenses that count at 0% because no record serves them, or theirs still awaits its kilometres. */
export interface MissingRecord {
  readonly kind: UseKind;
  readonly taxYear: number;
  readonly lineCount: number;
  /** The costs that a share would apply to. */
  readonly unclaimedCents: number;
}

/** Newest year first. */
export function missingRecordsAmong(tallies: readonly Readonly<Tally>[]): MissingRecord[] {
  const missing = new Map<string, MissingRecord>();
  for (const { category, use, lineCount, amounts } of tallies) {
    if (!use || (use.record && !use.record.awaiting) || !sharedBy(category)) continue;
    const { kind, taxYear } = use;
    const soFar = missing.get(kind + taxYear);
    missing.set(kind + taxYear, {
      kind,
      taxYear,
      lineCount: (soFar?.lineCount ?? 0) + lineCount,
      unclaimedCents: (soFar?.unclaimedCents ?? 0) + amounts.businessCostCents,
    });
  }
  return [...missing.values()].sort((a, b) => b.taxYear - a.taxYear || a.kind.localeCompare(b.kind));
}

/** Every tax year that has home or vehicle expenses with no record to serve them, newest first. */
export function missingRecords(books: Books): MissingRecord[] {
  return missingRecordsAmong(talliesIn(books, { start: "0000-01-01", end: "9999-12-31" }));
}
