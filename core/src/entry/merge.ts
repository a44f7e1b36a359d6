// A change that arrives from another device while the form is open is merged field by field.
import { type DecimalMark, readCents } from "../money/typed-number";
import { centsIn, refreshed } from "./edits";
import type { EntryContext, EntryValues, PortionValues } from "./values";

const SORTING = ["classification", "categoryId", "useRecordId", "businessUse", "gstHst", "pst", "taxChoice"] as const;

/** Values that only make sense together are taken together. */
const VALUES_OF_FIELD = {
  direction: ["direction"],
  amount: ["amount"],
  date: ["date"],
  description: ["description"],
  account: ["accountId"],
  classification: ["classification"],
  category: ["categoryId", "useRecordId"],
  businessUse: ["businessUse"],
  tax: ["gstHst", "pst", "taxChoice"],
  split: [...SORTING, "parts"],
  note: ["note"],
} as const satisfies Record<string, readonly (keyof EntryValues)[]>;

export type EntryField = keyof typeof VALUES_OF_FIELD;

const FIELDS = Object.keys(VALUES_OF_FIELD) as EntryField[];
const WITHIN_A_SPLIT: readonly EntryField[] = ["classification", "category", "businessUse", "tax"];

/** What a portion means: "113" is "113.00", and a figure that follows a rate is no change of its own. */
function portionMeaning(values: PortionValues, decimalMark: DecimalMark) {
  const figure = (text: string) => {
    const reading = readCents(text, decimalMark);
    return reading.ok ? reading.value : text.trim();
  };
  const { direction, classification, taxChoice } = values;
  const rate = taxChoice?.kind === "rate" ? taxChoice : null;
  return {
    direction,
    classification,
    amount: figure(values.amount),
    category: [values.categoryId, values.useRecordId],
    businessUse: values.businessUse.trim(),
    tax: [rate?.province ?? figure(values.gstHst), rate?.both || figure(values.pst) || 0],
  };
}

function meaningOf(values: EntryValues, decimalMark: DecimalMark): Record<EntryField, unknown> {
  const { date, description, accountId, note, parts } = values;
  const own = portionMeaning(values, decimalMark);
  const split = parts.length
    ? parts.map((part) => portionMeaning(part, decimalMark))
    : [own.classification, own.category, own.businessUse, own.tax];
  return { ...own, date, description: description.trim(), account: accountId, note, split };
}

function differences(a: EntryValues, b: EntryValues, decimalMark: DecimalMark, isSplit: boolean): EntryField[] {
  const [first, second] = [meaningOf(a, decimalMark), meaningOf(b, decimalMark)];
  return FIELDS.filter((field) => (isSplit ? !WITHIN_A_SPLIT.includes(field) : field !== "split")).filter(
    (field) => JSON.stringify(first[field]) !== JSON.stringify(second[field]),
  );
}

const anySplit = (...all: EntryValues[]) => all.some(({ parts }) => parts.length > 0);

export function hasChanges(values: EntryValues, base: EntryValues, decimalMark: DecimalMark): boolean {
  // Accepting the same rate again can correct a figure that another client left behind.
  const taxFigures = (entry: EntryValues) =>
    (entry.parts.length ? entry.parts : [entry])
      .flatMap(({ gstHst, pst }) => [gstHst, pst])
      .map((text) => centsIn(text, decimalMark))
      .join();
  const fields = differences(values, base, decimalMark, anySplit(values, base));
  return values.repeatsMonthly || fields.length > 0 || taxFigures(values) !== taxFigures(base);
}

export function takeFields(
  mine: EntryValues,
  theirs: EntryValues,
  fields: readonly EntryField[],
  context: EntryContext,
): EntryValues {
  const taken = fields.flatMap((field) => VALUES_OF_FIELD[field].map((key) => [key, theirs[key]]));
  const values: EntryValues = { ...mine, ...Object.fromEntries(taken) };
  return hasChanges(values, theirs, context.decimalMark) ? refreshed(values, context) : theirs;
}

interface Merge {
  readonly values: EntryValues;
  /** Changed only on the other device, and now in the form. */
  readonly taken: readonly EntryField[];
  /** Changed on both, and differently. The form keeps what was typed here. */
  readonly clashes: readonly EntryField[];
}

/** `base` is what the form last knew of the record. A clash from an earlier merge lasts while the two sides differ. */
export function mergeArrival(
  { base, mine, theirs }: Record<"base" | "mine" | "theirs", EntryValues>,
  earlierClashes: readonly EntryField[],
  context: EntryContext,
): Merge {
  const isSplit = anySplit(base, mine, theirs);
  const between = (a: EntryValues, b: EntryValues) => differences(a, b, context.decimalMark, isSplit);
  const [arrived, typed, apart] = [between(base, theirs), between(base, mine), between(mine, theirs)];
  const taken = apart.filter((field) => arrived.includes(field) && !typed.includes(field));
  const isContested = (field: EntryField) => arrived.includes(field) || earlierClashes.includes(field);
  const clashes = apart.filter((field) => typed.includes(field) && isContested(field));
  return { values: taken.length ? takeFields(mine, theirs, taken, context) : mine, taken, clashes };
}
