import { editAt, withDate } from "@tracker/core/entry/edits";
import { entrySchema } from "@tracker/core/entry/schema";
import { blankValues } from "@tracker/core/entry/values";
import { booksWith, TODAY } from "../support/records";

export const contextWith = (records = {}, decimalMark: "." | "," = ".") => ({
  books: booksWith(records),
  today: TODAY,
  decimalMark,
});

export const HST = { kind: "rate", province: "ON", both: false } as const;

/** Makes each change in turn, as a person filling the form would. */
export function typeIn(context, values, ...changes) {
  return changes.reduce(
    (soFar, { at = null, date, ...change }) =>
      date === undefined ? editAt(soFar, at, change, context) : withDate(soFar, date, context),
    values,
  );
}

export const filled = (context, ...changes) =>
  typeIn(context, { ...blankValues(context), description: "Paper" }, ...changes);

export const entryOf = (context, values) => entrySchema(context).parse(values);

export function problemsOf(context, values) {
  const issues = entrySchema(context).safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join("."), message]));
}
