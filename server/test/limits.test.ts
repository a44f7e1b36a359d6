import { MAX_BODY_BYTES } from "@tracker/core/sync/wire";
import { aBusiness, anAccount, aTransaction, aUseRecord } from "../../core/test/support/records";
import { MAX_RECORDS } from "../src/services/write-records";
import { putting, refusalOf, serve } from "./support/api";
import { describeOnBoth, inDatabase } from "./support/databases";

const PATH = "/records/transaction/paper";
const paper = (fields = {}) => aTransaction({ id: "paper", ...fields });

const BAD_RECORDS = [
  ["transaction", paper({ amountCents: 0 }), "amountCents: must be above zero"],
  ["transaction", paper({ amountCents: 1_000_000_001 }), "amountCents: is above ten million"],
  ["transaction", paper({ amountCents: 12.5 }), "amountCents: is not whole cents"],
  ["transaction", paper({ amountCents: "1250" }), "amountCents: is not a number"],
  ["transaction", paper({ description: "  " }), "description: is required"],
  ["transaction", paper({ description: "x".repeat(121) }), "description: is over 120 characters"],
  ["transaction", paper({ note: "x".repeat(2_001) }), "note: is over 2000 characters"],
  ["transaction", paper({ date: "2027-02-30" }), "date: is not a date"],
  ["transaction", paper({ date: "2027-03-17" }), "date: is later than today"],
  ["transaction", paper({ businessUsePct: 101 }), "businessUsePct: is not a whole percentage"],
  ["transaction", paper({ gstHstCents: 11_300 }), "gstHstCents: tax must be less than the amount"],
  ["transaction", paper({ updatedAt: "yesterday" }), "updatedAt: is not an iso time"],
  ["account", anAccount({ currency: "USD" }), "currency: must be canadian dollars"],
  ["business", aBusiness({ province: "WA" }), "province: must be chosen"],
  ["useRecord", aUseRecord({ businessQty: 20_001 }), "businessQty: is more than the total"],
];

describeOnBoth("Limits and bad input", (newDatabase) => {
  async function signedIn() {
    const server = await serve(await newDatabase());
    return { ...server, owner: await server.signIn() };
  }

  test("a record that breaks a rule is refused with its cause, and nothing is written", async () => {
    const { owner } = await signedIn();
    for (const [type, record, message] of BAD_RECORDS) {
      await owner.save(record, type as string).expect(400, { error: { code: "invalid_record", message } });
    }
    expect(await owner.download()).toEqual({ records: [], cursor: 0 });
  });

  test("a record at every limit is kept as it was sent", async () => {
    const { owner } = await signedIn();
    const id = "i".repeat(128);
    const part = { ...paper(), amountCents: 20_000_000, categoryId: id, useRecordId: id };
    const record = paper({
      id,
      amountCents: 1_000_000_000,
      // Already today in Auckland, though not in Canada.
      date: "2027-03-16",
      description: `'; drop table users; -- <b>\u0000é🧾`.padEnd(120, "x"),
      note: "語".repeat(2_000),
      parts: Array(50).fill(part),
    });
    await owner.save(record).expect(200);
    expect((await owner.download()).records[0].data).toEqual(record);
  });

  test("a request that cannot be read gets a clear 4xx", async () => {
    const { owner, stranger } = await signedIn();
    const raw = (text) => owner.put(PATH).type("json").send(text);
    const deep = `{"deep":${"[".repeat(100_000)}${"]".repeat(100_000)}}`;
    const cases = [
      [() => raw('{"amountCents":'), "400 malformed_json"],
      [() => raw("null"), "400 malformed_json"],
      [() => raw("[]"), "400 invalid_input"],
      [() => owner.put(PATH), "400 invalid_input"],
      [() => owner.put(PATH).type("text").send("hello"), "400 invalid_input"],
      [() => owner.put(PATH).type("application/json; charset=latin1").send("{}"), "415 unsupported_encoding"],
      [() => raw(deep), "413 record_too_large"],
      [() => owner.save(paper({ scan: "x".repeat(70_000) })), "413 record_too_large"],
      [() => owner.save(paper({ scan: "x".repeat(MAX_BODY_BYTES) })), "413 body_too_large"],
      [() => owner.put(PATH, paper({ id: "another" })), "400 invalid_record"],
      [() => owner.save(paper({ life: -2 })), "400 invalid_input"],
      [() => owner.save(paper({ life: 2 ** 40 })), "400 invalid_input"],
      [() => owner.save(paper(), "invoice"), "400 unknown_type"],
      [() => owner.save(paper(), "constructor"), "400 unknown_type"],
      [() => owner.delete("/records/transaction/a%00b"), "400 invalid_input"],
      [() => owner.delete("/records/transaction/%E0%A4%A"), "400 bad_request"],
      [() => owner.delete(`${PATH}?life=2`), "400 invalid_input"],
      [() => owner.delete(`${PATH}?life=one`), "400 invalid_input"],
      [() => owner.get("/sync?since=-1"), "400 invalid_input"],
      [() => owner.get("/sync?since=1&since=2"), "400 invalid_input"],
      [() => owner.post("/records/batch", {}), "400 invalid_input"],
      [() => owner.post("/records/batch", { ops: Array(501).fill(putting(paper())) }), "400 invalid_input"],
      [() => owner.post("/links/start", {}), "400 invalid_input"],
      [() => owner.post("/links/complete", { linkId: 7 }), "400 invalid_input"],
      [() => owner.get("/records"), "404 not_found"],
      [() => stranger.post("/auth/code"), "400 invalid_input"],
      [() => stranger.post("/auth/code", { email: "a@example.com\r\nBcc: b@example.com" }), "400 invalid_input"],
      [
        () => stranger.post("/auth/login", { email: "a@example.com", password: "x".repeat(20_000) }),
        "413 body_too_large",
      ],
    ] as const;
    const answers = [];
    for (const [send] of cases) answers.push(refusalOf(await send()));
    expect(answers).toEqual(cases.map(([, answer]) => answer));
    expect((await owner.download()).cursor).toBe(0);
  });

  test("at the most records, a new one is refused and the others can still be edited and deleted", async () => {
    const { owner, env } = await signedIn();
    await inDatabase(env, (db) =>
      db
        .updateTable("users")
        .set("recordCount", MAX_RECORDS - 1)
        .execute(),
    );
    await owner.save(paper()).expect(200);
    expect(refusalOf(await owner.save(paper({ id: "one-more" })))).toBe("400 too_many_records");
    await owner.save(paper({ updatedAt: "2027-01-01T00:00:00Z" })).expect(200);
    await owner.delete(PATH).expect(200);
  });
});
