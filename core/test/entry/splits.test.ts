import { entryChanges } from "@tracker/core/entry/changes";
import { entrySchema } from "@tracker/core/entry/schema";
import { addPart, giveRestTo, remainderOf, removePart, startSplit } from "@tracker/core/entry/splits";
import { valuesOf } from "@tracker/core/entry/values";
import { plainDecimal } from "@tracker/core/money/typed-number";
import { checkRecord } from "@tracker/core/records/record-types";
import fc from "fast-check";
import { aTransaction, TODAY } from "../support/records";
import { contextWith, entryOf, filled, HST, problemsOf, typeIn } from "./support";

const context = contextWith();
const split = (whole, ...changes) => typeIn(context, startSplit(filled(context, whole), context), ...changes);

test("a payout is a commission less a fee that runs the other way", () => {
  const typed = split(
    { amount: "9040", direction: "income", categoryId: "commissions", taxChoice: HST },
    { at: 0, amount: "11300" },
    { at: 1, categoryId: "management-fees", taxChoice: HST },
  );
  expect(remainderOf(typed, typed.parts, ".")).toEqual({ amountCents: 226000, direction: "expense" });
  expect(entryOf(context, giveRestTo(typed, 1, context))).toMatchObject({
    amountCents: 904000,
    categoryId: null,
    gstHstCents: 0,
    parts: [
      { amountCents: 1130000, direction: "income", gstHstCents: 130000 },
      { amountCents: 226000, direction: "expense", gstHstCents: 26000 },
    ],
  });
});

test("a part's problem is named at that part, and a gap at the parts", () => {
  expect(problemsOf(context, split({ amount: "200" }))).toEqual({ "parts.1.amount": "is_required" });
  expect(problemsOf(context, split({ amount: "200" }, { at: 1, amount: "5" }))).toEqual({
    parts: "parts_must_add_up_to_the_amount",
  });
});

test.each([
  ["personal", "business", "business"],
  ["personal", "personal", "personal"],
  ["business", "unsorted", "unsorted"],
])("%s and %s parts make the whole %s", (first, second, whole) => {
  const parts = [first, second].map((classification, at) => ({ at, amount: "100", classification }));
  expect(entryOf(context, split({ amount: "200" }, ...parts)).classification).toBe(whole);
});

test("the last part left sorts the whole amount", () => {
  const typed = split({ amount: "226" }, { at: 1, amount: "113", categoryId: "supplies", taxChoice: HST });
  const whole = { amountCents: 22600, categoryId: "supplies", gstHstCents: 2600, parts: null };
  expect(entryOf(context, removePart(typed, 0, context))).toMatchObject(whole);
});

test("a part keeps the fields that this version does not know", () => {
  const parts = [6000, 5300].map((amountCents) => aTransaction({ amountCents, later: amountCents }));
  const entry = entryOf(context, valuesOf(aTransaction({ parts }), "."));
  expect(entry.parts).toMatchObject([{ later: 6000 }, { later: 5300 }]);
});

test("whatever is done to a split, it saves exactly when its parts add up", () => {
  const amount = fc.integer({ min: 1, max: 2_000_000 }).map((cents) => plainDecimal(cents));
  const change = fc.oneof(
    fc.record({ amount }),
    fc.record({ direction: fc.constantFrom("income", "expense") }),
    fc.record({ classification: fc.constantFrom("business", "personal") }),
    fc.constant({ taxChoice: HST }),
  );
  const step = fc.tuple(fc.constantFrom("part", "part", "whole", "add", "remove", "rest"), fc.nat(), change);
  const signed = ({ amountCents, direction }) => (direction === "income" ? amountCents : -amountCents);
  let splitsSaved = 0;

  const property = fc.property(amount, fc.array(step, { maxLength: 25 }), (total, steps) => {
    let values = filled(context, { amount: total });
    for (const [action, pick, edit] of steps) {
      if (!values.parts.length) values = startSplit(values, context);
      const at = pick % values.parts.length;
      if (action === "add") values = addPart(values, context);
      else if (action === "remove") values = removePart(values, at, context);
      else if (action === "rest") values = giveRestTo(values, at, context);
      else values = typeIn(context, values, { ...edit, at: action === "part" ? at : null });
      if (!values.parts.length) continue;

      const { data } = entrySchema(context).safeParse(values);
      const addsUp = !remainderOf(values, values.parts, ".") && values.parts.every((part) => part.amount);
      expect(Boolean(data)).toBe(addsUp);
      if (!data) continue;
      splitsSaved += 1;
      expect(data.parts.reduce((sum, part) => sum + signed(part), 0)).toBe(signed(data));
      const [{ record }]: any = entryChanges(data, { id: "t", repeatsMonthly: false }, context);
      expect(checkRecord("transaction", { ...record, updatedAt: `${TODAY}T00:00:00Z` }, TODAY).ok).toBe(true);
    }
  });
  fc.assert(property, { seed: 20270106, numRuns: 1000 });
  expect(splitsSaved).toBeGreaterThan(100);
});
