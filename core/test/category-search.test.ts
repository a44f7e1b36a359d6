import { BUILT_IN_CATEGORIES } from "@tracker/core/categories/catalogue";
import { pickableCategories } from "@tracker/core/categories/picker";
import { searchCategories } from "@tracker/core/categories/search";
import english from "../../mobile/lib/i18n/locales/en/categories.json";
import french from "../../mobile/lib/i18n/locales/fr/categories.json";

const AUDIENCE_WORDS = {
  advertising: "ads, website, publicité, LinkedIn ads, portfolio, staging, signs, photos, headshots, reel, booth",
  meals: "coffee, client lunch, repas",
  insurance: "liability, E&O, WSIB, Pro-Demnity",
  "bank-fees": "Stripe, Square, monthly fee",
  office: "pens, stamps",
  "legal-accounting": "accountant, comptable",
  travel: "flight, hotel, transit, conference",
  "telephone-utilities": "cell, internet",
  "vehicle-fuel": "gas, essence",
  "home-rent": "loyer",
  "home-electricity": "hydro",
  training: "course, formation, coaching, CPR",
  equipment: "laptop, camera, desk, tablet, monitor, instrument, kiln",
  "management-fees":
    "Upwork fee, agency fee, Uber service fee, Lyft service fee, Uber or Lyft service fee, brokerage split, agent, gallery commission, Etsy",
  rent: "loyer, coworking, desk fee, rehearsal space, studio, gym rental, location de salle",
  software: "Zoom, Dropbox, Adobe, Figma, fonts, stock photos, Revit, AutoCAD, Mindbody",
  subcontracts: "subcontractor, drafter, engineer, substitute",
  licences:
    "CPA, PMP, CPA dues, PMP dues, CPA or PMP dues, city permit, RECO, CREA, MLS, board dues, OAA, AIBC, permit, ACTRA, Equity, UDA, canfitpro, music licence",
  supplies:
    "small tools, safety gear, passenger water, phone mount, proofs, lockbox, plots, models, strings, stage makeup, mats, bands",
  materials: "lumber, paint, canvas, clay, framing",
  "vehicle-repairs": "tires, oil change, car wash",
  "vehicle-licence": "plates",
  vehicle: "tolls",
  delivery: "courier, shipping",
  tips: "tips",
  commissions: "commissions",
  grants: "grants",
  "not-deductible": "fines, tickets, commuting, ordinary clothes, gym, golf dues, everyday meals alone",
  loan: "mortgage principal, car-loan principal",
};

const search = (typed, names = english.names, categories = BUILT_IN_CATEGORIES) =>
  searchCategories(typed, categories, (id) => names[id]);

function found(...args: Parameters<typeof search>) {
  const { homes, matches } = search(...args);
  return [...homes, ...matches.map(({ category }) => category)].map(({ id }) => id);
}

describe.each([
  ["English", english],
  ["French", french],
])("with the app in %s", (_language, { names, guide }) => {
  it.each(Object.entries(AUDIENCE_WORDS))("the audience's words for %s find it in the top three", (id, words) => {
    expect(words.split(", ").filter((word) => !found(word, names).slice(0, 3).includes(id))).toEqual([]);
  });

  it("each category's name finds it first", () => {
    expect(Object.keys(names).filter((id) => found(names[id], names)[0] !== id)).toEqual([]);
  });

  it("each category has a name and guidance that leads to other categories", () => {
    const ids = BUILT_IN_CATEGORIES.map(({ id }) => id);
    expect([Object.keys(names), Object.keys(guide)]).toEqual([ids, ids]);
    for (const id of ids)
      expect(ids.filter((other) => other !== id)).toEqual(expect.arrayContaining(Object.keys(guide[id].elsewhere)));
  });
});

describe("searchCategories", () => {
  it.each([
    ["8810", "office"],
    ["9150", "software"],
    ["PUBLICITE", "advertising"],
    ["sofware", "software"],
    ["hotle", "travel"],
    ["acountant", "legal-accounting"],
    ["starbuks", "meals"],
    ["petro", "vehicle-fuel"],
    ["park", "vehicle-parking"],
    ["lunch with a client", "meals"],
    ["car insurance", "vehicle-insurance"],
    ["internet", "telephone-utilities"],
  ])("puts %s first in %s", (typed, id) => expect(found(typed)[0]).toBe(id));

  it.each(["rent", "insurance", "interest", "gas", "repairs", "assurance", "insurence"])(
    "offers the business, home and vehicle choices for %s",
    (typed) => {
      expect(
        search(typed)
          .homes.map(({ group }) => group)
          .sort(),
      ).toEqual(["expenses", "home", "vehicle"]);
    },
  );

  it("names the merchant that matched", () => {
    expect(search("figm").matches[0]).toMatchObject({ category: { id: "software" }, via: "Figma" });
  });

  it("finds the user's own categories, but not hidden ones", () => {
    const own = (id, hidden) => ({ id, label: id, kind: "expense", formLine: "8811", parentId: "supplies", hidden });
    const names = { ...english.names, shown: "Glazes", gone: "Glazes, old" };
    expect(found("glazes", names, pickableCategories([own("shown", false), own("gone", true)]))).toEqual(["shown"]);
  });

  it.each(["", " ?! ", "zzzzqq", "Walmart", "x".repeat(10_000)])(
    "finds nothing for text that points to no category",
    (typed) => {
      expect(found(typed)).toEqual([]);
    },
  );
});
