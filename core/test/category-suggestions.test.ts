import { MERCHANT_TABLES } from "@tracker/core/categories/data/merchants";
import { lastChoiceFor } from "@tracker/core/categories/history";
import { spellingsIn } from "@tracker/core/categories/recognize";
import { suggestCategory, suggestFor } from "@tracker/core/categories/suggest";
import { anAccount, aTransaction, booksWith } from "./support/records";

describe("suggestCategory", () => {
  it.each([
    ["SQ *CORNER CAFE      TORONTO   ON", "meals"],
    ["TST-Harbour Street Vancouver, BC", "meals"],
    ["EXAMPLE RESTAUR   _F", "meals"],
    ["MRSUSHIEXPRESS", "meals"],
    ["UBER   *EATS HELP", "meals"],
    ["CAMPUS CHATIME DC", "meals"],
    ["PRES/5D405ABC56   _T", "travel"],
    ["FROM - *****01*1234", "transfer"],
    ["UBER* TRIP", "travel"],
    ["SQ *EXAMPLE ICE CRE", "meals"],
    ["HARBOUR GUESTHOUSE HALIFAX, NS", "travel"],
    ["VESTA *LUCKY MOBILE 800-555-0100", "telephone-utilities"],
    ["EXAMPLE.AI SUBSCRIPTION", "software"],
    ["AIR CAN* 0142183545572", "travel"],
    ["[PR]ESSO #1234   RED DEER   AB   CAN", "vehicle-fuel"],
    ["Contactless Interac purchase - 1111 SHELL C01234", "vehicle-fuel"],
    ["CANADIAN TIRE GAS BAR #1", "vehicle-fuel"],
    ["ESSO CAR WASH", "vehicle-repairs"],
    ["FPOS CITY PARKING AUTHOR", "vehicle-parking"],
    ["FAIRMONT PARKING", "vehicle-parking"],
    ["CITY PARKING TICKET", "not-deductible"],
    ["STAPLES#12      _F", "office"],
    ["[DS]ACME INS   INS/ASS", "insurance"],
    ["Paiement facture - AccèsD Internet /S.A.A.Q. PERCEPTIONS", "vehicle-licence"],
    ["NOVA SCOTIA POW", "home-electricity"],
    ["Câble /VIDEOTRON LTEE", "telephone-utilities"],
    ["Frais fixes d'utilisation", "bank-fees"],
    ["E-TRANSFER FEE", "bank-fees"],
    ["PURCHASE INTEREST", "interest"],
    ["PAIEMENT - MERCI", "transfer"],
    ["Online Banking payment - 4867 WALMART MC", "transfer"],
    ["CRA (REVENUE) TAX INSTALMENT", "income-tax-payment"],
    ["Remise gouvernementale TPS-TVQ", "sales-tax-payment"],
  ])("reads %s as %s", (description, id) => {
    expect(suggestCategory(description)).toBe(id);
  });

  it.each([
    "AMZN Mktp CA*2K4LL19Z2",
    "CANADIAN TIRE #600",
    "COSTCO WHOLESALE",
    "BELL STREET FRAMING",
    "SHELLEY'S GIFTS",
    "MCDONALD SMITH",
    "THAI MASSAGE",
    "ITALIAN SHOE OUTLET",
    "BAKER STREET GIFTS",
    "DOORDASHSOBEYS TORONTO",
    "ACME CORPORATION",
    "TD ATM WITHDRAWAL",
    "VISA DEBIT PURCHASE - 1111 ACME",
    "e-Transfer to Shell",
    "PAYROLL DEPOSIT ACME SOFTWARE",
    "",
  ])("suggests nothing for %j", (description) => expect(suggestCategory(description)).toBeNull());

  it("finds each of well over a thousand merchants under each of its spellings", () => {
    const listed = [...new Set(spellingsIn(MERCHANT_TABLES).map(({ meaning }) => meaning.listed))];
    expect(listed.length).toBeGreaterThan(1200);
    const missed = listed.filter(({ name, verdict, spellings }) =>
      [name, ...spellings].some((text) => (suggestCategory(`${text} #1234 TORONTO ON`) ?? "none") !== verdict),
    );
    expect(missed.map(({ name }) => name)).toEqual([]);
  });
});

const accounts = [anAccount({ id: "chequing" }), anAccount({ id: "card", type: "credit" })];
const row = (fields) => aTransaction({ accountId: "chequing", description: "ESSO #1", ...fields });
const unsorted = (fields) => row({ classification: "unsorted", categoryId: null, date: "2026-12-01", ...fields });
const suggestion = (subject, transactions = [], rest = {}) =>
  suggestFor(booksWith({ accounts, transactions: [subject, ...transactions], ...rest }), subject);

describe("the user's history", () => {
  it("gives the last choice for the merchant, and how many times running it was made", () => {
    const transactions = [
      row({ date: "2026-11-02", categoryId: "vehicle", businessUsePct: 60, taxChoice: { kind: "none" } }),
      row({ date: "2026-10-02", categoryId: "vehicle", description: "IMPERIAL OIL 77 LAVAL QC" }),
      row({ date: "2026-10-01", categoryId: "meals", description: "SUBWAY" }),
      row({ date: "2026-09-02", categoryId: "travel" }),
      row({ date: "2026-08-02", categoryId: "vehicle" }),
    ];
    expect(lastChoiceFor(booksWith({ transactions }), { description: "ESSO 99", direction: "expense" })).toEqual({
      classification: "business",
      categoryId: "vehicle",
      businessUsePct: 60,
      taxChoice: { kind: "none" },
      timesRunning: 2,
    });
  });

  it("comes before the table, and can be Personal", () => {
    expect(suggestion(unsorted({}), [row({ classification: "personal" })])).toMatchObject({
      classification: "personal",
      categoryId: null,
      reason: "history",
    });
  });

  it("passes over split, uncategorized and deleted choices, and hidden categories", () => {
    const hidden = { id: "own", label: "Van", kind: "expense", formLine: "9281", parentId: "vehicle", hidden: true };
    const fromTable = { categoryId: "vehicle-fuel", reason: "merchant" };
    const others = [row({ parts: [row({})] }), row({ categoryId: null }), row({ categoryId: "gone" })];
    expect(suggestion(unsorted({}), others)).toMatchObject(fromTable);
    expect(suggestion(unsorted({}), [row({ categoryId: "own" })], { categories: [hidden] })).toMatchObject(fromTable);
  });

  it.each(["SEND E-TFR ***abc", "CHEQUE 104", "MOBILE DEPOSIT"])(
    "learns nothing from %s, which names nobody",
    (description) => {
      expect(suggestion(unsorted({ description }), [row({ description })])).toBeNull();
    },
  );
});

describe("transfers", () => {
  const out = unsorted({ description: "WITHDRAWAL 77", date: "2026-11-30" });
  const into = (fields) =>
    unsorted({ description: "DEPOSIT", direction: "income", accountId: "card", date: "2026-12-03", ...fields });

  it("are suggested on both sides, across a month's end", () => {
    expect(suggestion(out, [into({})])).toMatchObject({ categoryId: "transfer", reason: "transfer" });
    expect(suggestion(into({}), [out])).toMatchObject({ categoryId: "transfer", reason: "transfer" });
  });

  it.each([
    { amountCents: 11301 },
    { date: "2026-12-06" },
    { accountId: "chequing" },
    { direction: "expense" },
    { classification: "business", categoryId: "fees" },
    { description: "STAPLES" },
  ])("are not suggested when the other side has %j", (fields) => expect(suggestion(out, [into(fields)])).toBeNull());
});

describe("money in", () => {
  it.each([
    ["STAPLES #12", "chequing", "office"],
    ["CORNER CAFE", "card", "meals"],
    ["CORNER CAFE", "chequing", undefined],
    ["UBER", "chequing", "fees"],
    ["UBER", "card", "travel"],
    ["STRIPE   MSP", "chequing", "sales"],
    ["INTEREST", "chequing", "other-income"],
    ["Interest earned", "chequing", "other-income"],
    ["PAYMENT - THANK YOU", "card", "transfer"],
  ])("from %s to %s is %s", (description, accountId, id) => {
    expect(suggestion(unsorted({ description, accountId, direction: "income" }))?.categoryId).toBe(id);
  });

  it("goes back to where the user put the purchase", () => {
    const refund = unsorted({ description: "AMAZON.CA", direction: "income", accountId: "card" });
    expect(suggestion(refund, [row({ description: "AMZN MKTP CA", categoryId: "supplies" })])?.categoryId).toBe(
      "supplies",
    );
  });
});
