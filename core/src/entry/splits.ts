import { type DecimalMark, plainDecimal } from "../money/typed-number";
import { type Direction, MAX_PARTS, unassignedCents } from "../records/transaction";
import { centsIn, editAt, refreshed } from "./edits";
import { BLANK_PORTION, type EntryContext, type EntryValues, portionIn, type PortionValues } from "./values";

type Typed = Pick<PortionValues, "amount" | "direction">;

interface Remainder {
  readonly amountCents: number;
  /** The way that a part would have to run to take it up. */
  readonly direction: Direction;
}

/** What the parts leave of the whole, or null once they add up. */
export function remainderOf(whole: Typed, parts: readonly Typed[], decimalMark: DecimalMark): Remainder | null {
  const read = ({ amount, direction }: Typed) => ({ amountCents: centsIn(amount, decimalMark), direction });
  const cents = unassignedCents(read(whole), parts.map(read));
  return cents === 0 ? null : { amountCents: Math.abs(cents), direction: cents > 0 ? "income" : "expense" };
}

/** Gives one part whatever the others leave, so that they all add up. */
export function giveRestTo(values: EntryValues, at: number, context: EntryContext): EntryValues {
  const others = values.parts.filter((_part, index) => index !== at);
  const rest = remainderOf(values, others, context.decimalMark);
  if (!rest) return values;
  const amount = plainDecimal(rest.amountCents, context.decimalMark);
  return editAt(values, at, { amount, direction: rest.direction }, context);
}

export function addPart(values: EntryValues, context: EntryContext): EntryValues {
  if (values.parts.length >= MAX_PARTS) return values;
  const parts = [...values.parts, { ...BLANK_PORTION, direction: values.direction }];
  return giveRestTo({ ...values, parts }, values.parts.length, context);
}

/** The first part starts as the whole transaction, with its sorting. */
export function startSplit(values: EntryValues, context: EntryContext): EntryValues {
  const classification = values.classification === "unsorted" ? "business" : values.classification;
  return addPart({ ...values, repeatsMonthly: false, parts: [{ ...portionIn(values), classification }] }, context);
}

/** When one part is left, the transaction is whole again and sorted as that part was. */
export function removePart(values: EntryValues, at: number, context: EntryContext): EntryValues {
  const parts = values.parts.filter((_part, index) => index !== at);
  if (parts.length > 1) return { ...values, parts };
  const { amount, direction, ...sorting } = portionIn(parts[0] ?? values);
  return refreshed({ ...values, ...sorting, parts: [] }, context);
}
