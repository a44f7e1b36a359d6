import { categoriesById } from "@tracker/core/categories/catalogue";
import { unclaimedDeductions } from "@tracker/core/categories/occupations";
import { addOwnCategory, deleteOwnCategory, ownCategoryFormSchema } from "@tracker/core/categories/own";
import { mayBeEquipment, shortlistsFor } from "@tracker/core/categories/picker";
import { checkRecord } from "@tracker/core/records/record-types";
import { aBusiness, aTransaction, booksWith, TODAY } from "./support/records";

const glazes = { id: "glazes", label: "Glazes", kind: "expense", formLine: "8811", parentId: "supplies" };
const byId = categoriesById([glazes]);
const ids = (categories) => categories.map(({ id }) => id);
const spent = (description, amountCents = 1000) => ({ description, amountCents, direction: "expense" });

describe("the picker's shortlists", () => {
  const books = booksWith({
    business: aBusiness({ occupation: "designer" }),
    transactions: [
      aTransaction({ categoryId: "travel", date: "2026-02-01", updatedAt: "2026-12-02T00:00:00.000Z" }),
      aTransaction({ categoryId: "meals", updatedAt: "2026-12-01T00:00:00.000Z" }),
      aTransaction({ categoryId: "fees", direction: "income" }),
    ],
  });

  it("offer the suggestion, then the latest choices, then the occupation's, each once", () => {
    const { suggested, recent, common } = shortlistsFor(books, spent("ADOBE"));
    expect([suggested.category.id, ids(recent), ids(common)]).toEqual([
      "software",
      ["travel", "meals"],
      ["advertising", "home", "telephone-utilities"],
    ]);
  });

  it("follow the money's direction", () => {
    const { recent, common } = shortlistsFor(books, { ...spent("ACME"), direction: "income" });
    expect([ids(recent), ids(common)]).toEqual([["fees"], ["sales"]]);
  });

  it("ask what an insurer insures", () => {
    const { suggested, homes } = shortlistsFor(books, spent("INTACT INSURANCE"));
    expect([suggested, ids(homes)]).toEqual([undefined, ["insurance", "home-insurance", "vehicle-insurance"]]);
  });
});

it.each([
  ["office", spent("", 50_000), true],
  ["glazes", spent("", 50_000), true],
  ["supplies", spent("", 49_999), false],
  ["software", spent("", 50_000), false],
  ["office", { ...spent("", 50_000), direction: "income" }, false],
])("whether %s for %j may be equipment is %s", (id, subject, expected) => {
  expect(mayBeEquipment(byId.get(id), subject)).toBe(expected);
});

it("lists the occupation's deductions that the year lacks, counting parts, own categories and kinds", () => {
  const part = (categoryId) => aTransaction({ categoryId, amountCents: 5650 });
  const books = booksWith({
    business: aBusiness({ occupation: "rideshare-driver" }),
    categories: [glazes],
    transactions: [
      aTransaction({ parts: [part("vehicle"), part("glazes")], date: "2026-07-15" }),
      aTransaction({ categoryId: "management-fees", date: "2026-07-14" }),
      aTransaction({ categoryId: "licences", classification: "personal" }),
    ],
  });
  const year = { start: "2026-07-15", end: "2027-07-14" };
  expect(ids(unclaimedDeductions(books, year))).toEqual(["management-fees", "telephone-utilities", "licences"]);
});

describe("the user's own categories", () => {
  it.each(["meals", "tips", "transfer", "equipment"])("take their line and rule from %s", (parentId) => {
    const [{ record }] = addOwnCategory("new", "Mine", byId.get(parentId));
    expect(checkRecord("category", { ...record, updatedAt: "2026-01-01T00:00:00Z" }, TODAY).ok).toBe(true);
    expect(categoriesById([record]).get("new")).toEqual({ ...byId.get(parentId), id: "new", own: record });
  });

  it.each([
    [" ", "is_required"],
    ["x".repeat(121), "is_over_120_characters"],
    [" CAFE  runs", "is_already_a_category"],
  ])("refuse the name %j", (label, problem) => {
    expect(ownCategoryFormSchema(["Café runs"]).safeParse({ label, parentId: "meals" }).error.issues[0].message).toBe(
      problem,
    );
  });

  it("are deleted by moving their transactions, parts, rules and repeats", () => {
    const whole = aTransaction({ categoryId: "glazes", fromNewerPhone: 1 });
    const split = aTransaction({ date: "2026-01-05", parts: [{ categoryId: "glazes" }, { categoryId: "meals" }] });
    const books = booksWith({
      transactions: [whole, split, aTransaction()],
      rules: [
        { id: "rule", categoryId: "glazes" },
        { id: "other", categoryId: "meals" },
      ],
      repeats: [{ id: "repeat", categoryId: "glazes" }],
    });
    expect(deleteOwnCategory(books, "glazes", "materials").map((change) => change.record ?? change)).toEqual([
      { ...whole, categoryId: "materials" },
      { ...split, parts: [{ categoryId: "materials" }, { categoryId: "meals" }] },
      { id: "rule", categoryId: "materials" },
      { id: "repeat", categoryId: "materials" },
      { kind: "delete", type: "category", id: "glazes" },
    ]);
  });
});
