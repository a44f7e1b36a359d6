import { hasChanges, mergeArrival, takeFields } from "@tracker/core/entry/merge";
import { startSplit } from "@tracker/core/entry/splits";
import { valuesOf } from "@tracker/core/entry/values";
import { aTransaction } from "../support/records";
import { contextWith, HST, typeIn } from "./support";

const context = contextWith();
const base = valuesOf(aTransaction({ gstHstCents: 1300, taxChoice: HST }), ".");
const changed = (...changes) => typeIn(context, base, ...changes);
const merge = (mine, theirs) => mergeArrival({ base, mine, theirs }, [], context);

test("retyping the same figure is no change", () => {
  expect(hasChanges(changed({ amount: "$113" }), base, ".")).toBe(false);
  expect(hasChanges(changed({ amount: "114" }), base, ".")).toBe(true);
});

test("accepting the same rate again is a change when it corrects the figure", () => {
  const stale = { ...base, gstHst: "5.00" };
  expect(hasChanges(typeIn(context, stale, { taxChoice: null }, { taxChoice: HST }), stale, ".")).toBe(true);
});

test("changes to different fields are both kept", () => {
  expect(merge({ ...base, note: "Mine" }, changed({ categoryId: "supplies" }))).toMatchObject({
    values: { note: "Mine", categoryId: "supplies" },
    taken: ["category"],
    clashes: [],
  });
});

test("a rate chosen there follows the amount typed here", () => {
  const { values, clashes } = merge(changed({ amount: "210" }), changed({ taxChoice: { ...HST, province: "AB" } }));
  expect(values).toMatchObject({ amount: "210", gstHst: "10.00" });
  expect(clashes).toEqual([]);
});

test("a field changed on both keeps what was typed, until theirs is taken", () => {
  const theirs = changed({ amount: "226" });
  const { values, clashes } = merge(changed({ amount: "50" }), theirs);
  expect([values.amount, clashes]).toEqual(["50", ["amount"]]);
  expect(takeFields(values, theirs, clashes, context)).toMatchObject({ amount: "226", gstHst: "26.00" });
});

test("the same change on both is no clash", () => {
  expect(merge(changed({ amount: "50" }), changed({ amount: "50.00" }))).toMatchObject({ taken: [], clashes: [] });
});

test("a clash outlives a second arrival", () => {
  const [mine, first] = [changed({ amount: "50" }), changed({ amount: "226" })];
  const second = mergeArrival({ base: first, mine, theirs: { ...first, note: "Theirs" } }, ["amount"], context);
  expect(second).toMatchObject({ values: { amount: "50", note: "Theirs" }, clashes: ["amount"] });
});

test("a split made there does not hide a category chosen here", () => {
  const mine = changed({ categoryId: "meals" });
  expect(merge(mine, startSplit(base, context))).toEqual({ values: mine, taken: [], clashes: ["split"] });
});
