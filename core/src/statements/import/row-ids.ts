import { derivedId } from "../../records/derived-id";
import { foldText } from "../../text/fold";
import type { StatementFormat, StatementRow } from "../statement";

/**
 * Gives a file's rows their ids, in order. An id stands for what the row says and for how many rows like it came
 * before, so two coffees on one day stay two, and the same two in another download are known.
 */
export function rowIdentifier(format: StatementFormat): (accountId: string, row: StatementRow) => string {
  const seen = new Map<string, number>();
  return (accountId, { date, amountCents, direction, description, bankId = "" }) => {
    const words = foldText(description).replace(/[^a-z0-9]/g, "");
    const content = `${accountId} ${date} ${amountCents}${direction[0]} ${words} ${bankId}`;
    const occurrence = seen.get(content) ?? 0;
    seen.set(content, occurrence + 1);
    return derivedId(format, content, occurrence);
  };
}

export const cameFrom = (format: StatementFormat, id: string): boolean => id.startsWith(`${format}-`);
