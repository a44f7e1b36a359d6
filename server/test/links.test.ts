import { DAY } from "../src/time";
import { refusalOf, serve } from "./support/api";
import { describeOnBoth } from "./support/databases";

describeOnBoth("The sample bank", (newDatabase) => {
  async function linked(institution) {
    // It is already the 15th in UTC and in Toronto, and still the 14th in Vancouver.
    const server = await serve(await newDatabase(), { time: Date.parse("2027-03-15T05:00:00Z") });
    const owner = await server.signIn();
    async function link(body) {
      const { linkId, needs } = (await owner.post("/links/start", body).expect(200)).body;
      expect(needs).toBe("nothing");
      return (await owner.post("/links/complete", { linkId }).expect(200)).body;
    }
    const completion = await link({ institution });
    const sync = async (linkId = completion.linkId) => (await owner.post(`/links/${linkId}/sync`).expect(200)).body;
    return { ...server, owner, link, completion, sync };
  }
  const rowsOf = ({ accounts }) => accounts.flatMap(({ transactions }) => transactions);

  test("it gives Canadian accounts and the awkward rows of a real bank, the same on every sync", async () => {
    const { completion, sync, clock } = await linked("sample");
    expect(completion.accounts.map(({ type }) => type)).toEqual(["chequing", "credit"]);
    expect(completion.leftOut).toEqual(["US dollar savings"]);
    const first = await sync();
    expect(first.accounts.map(({ externalId }) => externalId)).toEqual(
      completion.accounts.map(({ externalId }) => externalId),
    );

    const rows = rowsOf(first);
    expect(new Set(rows.map(({ externalId }) => externalId)).size).toBe(25);
    expect(
      rows
        .map(({ date }) => date)
        .sort()
        .at(-1),
    ).toBe("2027-03-14");
    expect(rows.filter(({ currency }) => currency !== "CAD")).toHaveLength(1);
    expect(rows.filter(({ description }) => description.length > 120)).toHaveLength(1);
    expect(rows.filter(({ amountCents }) => amountCents === 65_000).map(({ direction }) => direction)).toEqual([
      "expense",
      "income",
    ]);
    const [coffee, twin] = rows.filter(({ description }) => description.startsWith("TIM HORTONS"));
    expect({ ...twin, externalId: coffee.externalId }).toEqual(coffee);

    clock.time += 9 * DAY;
    expect(await sync()).toEqual(first);
  });

  test("removing it and linking it again on another day gives the same ids", async () => {
    const { completion, sync, clock, owner, link } = await linked("Sample bank");
    const ids = rowsOf(await sync()).map(({ externalId }) => externalId);
    await owner.delete(`/links/${completion.linkId}`).expect(204);
    expect(refusalOf(await owner.post(`/links/${completion.linkId}/sync`))).toBe("404 link_not_found");
    clock.time += 3 * DAY;
    const again = await link({ institution: "sample" });
    expect(again.accounts).toEqual(completion.accounts);
    expect(rowsOf(await sync(again.linkId)).map(({ externalId }) => externalId)).toEqual(ids);
  });

  test("an expiring consent works once, then needs relinking, then keeps working", async () => {
    const { completion, sync, link, clock } = await linked("sample-expiring");
    const first = await sync();
    expect(first.status).toBe("active");
    expect([await sync(), await sync()]).toEqual(Array(2).fill({ status: "needs_reauth" }));
    clock.time += DAY;
    expect(await link({ linkId: completion.linkId })).toEqual(completion);
    expect([await sync(), await sync()]).toEqual([first, first]);
  });

  test("an unknown institution and an unfinished link are refused", async () => {
    const { owner } = await linked("sample");
    const { institutions } = (await owner.get("/links/institutions")).body;
    expect(institutions.map(({ id }) => id)).toEqual(["sample", "sample-expiring", "other"]);
    const error = {
      code: "institution_not_supported",
      message: "Institution not supported. Add transactions manually",
    };
    for (const institution of ["other", "simplefin", "Bank of Nowhere"]) {
      await owner.post("/links/start", { institution }).expect(400, { error });
    }
    const { linkId } = (await owner.post("/links/start", { institution: "sample" })).body;
    expect(refusalOf(await owner.post(`/links/${linkId}/sync`))).toBe("400 link_incomplete");
  });

  test("abandoned links make room, and finished ones stop at 50", async () => {
    const { owner, link, sync } = await linked("sample");
    for (let count = 0; count < 55; count += 1) await owner.post("/links/start", { institution: "sample" }).expect(200);
    for (let count = 1; count < 50; count += 1) await link({ institution: "sample" });
    expect(refusalOf(await owner.post("/links/start", { institution: "sample" }))).toBe("400 too_many_links");
    expect((await sync()).status).toBe("active");
  });
});
