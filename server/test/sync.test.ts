import { RECORD_TYPES } from "@tracker/core/records/record-types";
import { AUTOMATIC_STAMP } from "@tracker/core/sync/version";
import { aBusiness, aTransaction } from "../../core/test/support/records";
import { DAY } from "../src/time";
import { putting, refusalOf, serve, START } from "./support/api";
import { describeOnBoth, everyTable } from "./support/databases";

const at = (minute) => `2027-03-01T10:${String(minute).padStart(2, "0")}:00.000Z`;
const paper = (fields = {}) => aTransaction({ id: "paper", updatedAt: at(0), ...fields });
const PATH = "/records/transaction/paper";

describeOnBoth("Records and sync", (newDatabase) => {
  async function signedIn() {
    const server = await serve(await newDatabase());
    return { ...server, owner: await server.signIn() };
  }

  test("a client written from the spec alone can save, fetch and delete", async () => {
    const { owner } = await signedIn();
    const { id, note, businessUsePct, createdAt, ...bare } = paper({ updatedAt: "2027-03-01T05:00:00-05:00" });
    const data = { ...bare, id, note: "", businessUsePct: 100 };
    const saved = { type: "transaction", id, life: 0, deleted: false, updatedAt: bare.updatedAt, data };
    await owner.put(PATH, bare).expect(200, saved).expect("x-server-time", String(START));
    await owner.get("/sync?since=").expect(200, { records: [saved], cursor: 1, more: false });
    await owner.get("/sync?since=1").expect(200, { records: [], cursor: 1, more: false });

    const deleted = { ...saved, life: 1, deleted: true, deletedAt: new Date(START).toISOString() };
    await owner.delete(PATH).expect(200, deleted);
    await owner.delete(PATH).expect(200, deleted);
    await owner.get("/sync?since=1").expect(200, { records: [deleted], cursor: 2, more: false });
  });

  test("the later stamp wins in either order, a write id breaks a tie, and unknown fields survive", async () => {
    const { owner } = await signedIn();
    const winnerOf = async (fields) => (await owner.save(paper(fields)).expect(200)).body.data;
    await winnerOf({ updatedAt: at(5), note: "later", writeId: "m", receipt: { pages: 2 } });
    expect(await winnerOf({ updatedAt: at(4), note: "earlier" })).toMatchObject({
      note: "later",
      receipt: { pages: 2 },
    });
    expect((await winnerOf({ updatedAt: AUTOMATIC_STAMP })).note).toBe("later");
    expect((await winnerOf({ updatedAt: at(5), note: "tie lost", writeId: "a" })).note).toBe("later");
    expect((await winnerOf({ updatedAt: at(5), note: "tie won", writeId: "z" })).note).toBe("tie won");
    expect((await winnerOf({ updatedAt: "2031-01-01T00:00:00.000Z" })).updatedAt).toBe("2031-01-01T00:00:00.000Z");
  });

  test("a retry or a losing write takes no sequence number", async () => {
    const { owner, clock } = await signedIn();
    await owner.save(paper({ updatedAt: at(5) }));
    const { headers, body } = await owner.delete(`${PATH}?life=1`);
    clock.time += DAY;
    await owner.save(paper({ updatedAt: at(5) })).expect("x-history", headers["x-history"]);
    await owner.save(paper({ updatedAt: at(1), life: 1 })).expect("x-history", headers["x-history"]);
    await owner.delete(`${PATH}?life=1`).expect(200, body).expect("x-history", headers["x-history"]);
  });

  test("an edit does not revive a deleted record, and a late deletion does not undo a restore", async () => {
    const { owner } = await signedIn();
    await owner.delete(`${PATH}?life=1`).expect(200);
    expect((await owner.save(paper({ note: "late" }))).body).toMatchObject({ deleted: true, data: { note: "late" } });
    const restored = (await owner.save(paper({ note: "late", life: 2 }))).body;
    expect(restored).toEqual({
      type: "transaction",
      id: "paper",
      life: 2,
      deleted: false,
      updatedAt: at(0),
      data: paper({ note: "late" }),
    });
    await owner.delete(`${PATH}?life=1`).expect(200, restored);
  });

  test("a deletion by hand outranks an undo, and keeps the first deletion's time", async () => {
    const { owner, clock } = await signedIn();
    const undone = (await owner.save(paper({ life: 1, withdrawn: true }))).body;
    expect(undone).toMatchObject({ deleted: true, withdrawn: true });
    expect(undone.data).toEqual(paper());
    clock.time += DAY;
    const { withdrawn, ...byHand } = undone;
    await owner.delete(`${PATH}?life=1`).expect(200, byHand);
    await owner.delete(`${PATH}?life=1&withdrawn=true`).expect(200, byHand);
  });

  test("a deleted record's contents are erased after 30 days, and a stale device cannot put them back", async () => {
    const { owner, clock, env, close } = await signedIn();
    await owner.saveAll([paper(), paper({ id: "kept" })]);
    await owner.delete(PATH);
    const contents = async () => (await owner.download()).records.find(({ id }) => id === "paper").data;
    clock.time += 30 * DAY - 1;
    expect(await contents()).toEqual(paper());
    clock.time += 1;
    expect(await contents()).toBeNull();

    await close();
    const later = await (await serve(env, clock)).signIn();
    expect((await later.save(paper({ life: 1, updatedAt: at(9) }))).body).toMatchObject({ deleted: true, data: null });
    const { records } = (await everyTable(env)) as any;
    expect(records.filter(({ sealedData }) => sealedData).map(({ id }) => id)).toEqual(["kept"]);
    expect((await later.download()).cursor).toBe(3);
    expect((await later.save(paper({ life: 2 }))).body).toMatchObject({ deleted: false, data: paper() });
  });

  test("a batch runs in order, and a bad operation does not stop the rest", async () => {
    const { owner } = await signedIn();
    const ops = [
      putting(paper()),
      putting(paper({ id: "free", amountCents: 0 })),
      { method: "DELETE", type: "transaction", id: "paper" },
      { method: "PUT", type: "invoice", id: "one", record: {} },
      null,
      { method: "PUT", type: "business", id: "paper", record: aBusiness({ id: "paper" }) },
    ];
    const { results } = (await owner.post("/records/batch", { ops }).expect(200)).body;
    const outcomes = results.map(({ error, life }) => error?.code ?? life);
    expect(outcomes).toEqual([0, "invalid_record", 1, "unknown_type", "invalid_input", 0]);
    expect((await owner.download()).records).toEqual([results[2], results[5]]);
    await owner.post("/records/batch", { ops: [] }).expect(200, { results: [] });
  });

  test("every type of record can be deleted", async () => {
    const { owner } = await signedIn();
    for (const type of RECORD_TYPES) await owner.delete(`/records/${type}/same-id`).expect(200);
    expect((await owner.download()).records.map(({ type }) => type)).toEqual(RECORD_TYPES);
  });

  test("pages hold every record, even one edited between two pages", async () => {
    const { owner } = await signedIn();
    const records = Array.from({ length: 2_500 }, (_, index) => paper({ id: `row-${index}` }));
    await owner.saveAll(records);
    const first = (await owner.get("/sync?since=0")).body;
    expect(first.more).toBe(true);
    await owner.saveAll([0, 2_400].map((index) => ({ ...records[index], note: "edited", updatedAt: at(1) })));
    const seen = [...first.records, ...(await owner.download(first.cursor)).records];
    const latest = [...new Map(seen.map(({ id, data }) => [id, data])).values()];
    expect(latest).toHaveLength(2_500);
    expect(latest.filter(({ note }) => note === "edited").map(({ id }) => id)).toEqual(["row-0", "row-2400"]);
  });

  test("a page of large records is cut by size", async () => {
    const { owner } = await signedIn();
    for (const half of ["a", "b"]) {
      await owner.saveAll(
        Array.from({ length: 50 }, (_, index) => paper({ id: half + index, scan: "x".repeat(60_000) })),
      );
    }
    expect((await owner.get("/sync")).body.records.length).toBeLessThan(100);
    expect((await owner.download()).records).toHaveLength(100);
  });

  test("any pair that was issued is accepted, and any other is a 409 that writes nothing", async () => {
    const { owner } = await signedIn();
    const pairs = [(await owner.get("/sync")).headers["x-history"], (await owner.save(paper())).headers["x-history"]];
    await owner.save(paper({ id: "second" }));
    for (const pair of pairs) await owner.get("/sync").set("x-history", pair).expect(200);
    for (const pair of ["1:0000", "99:abcd", "nonsense", `${"9".repeat(40)}:a`]) {
      expect(refusalOf(await owner.get("/sync").set("x-history", pair))).toBe("409 history_unknown");
      expect(refusalOf(await owner.delete(PATH).set("x-history", pair))).toBe("409 history_unknown");
    }
    expect(refusalOf(await owner.get("/sync?since=3"))).toBe("409 history_unknown");
    expect((await owner.download()).cursor).toBe(2);
  });
});
