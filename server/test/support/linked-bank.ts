import { DAY } from "../../src/time";
import { startAggregator } from "./aggregator";
import { serve } from "./api";

/** A user with a real server, an aggregator, and books that take each row once by its ids, as the app does. */
export async function withAggregator(env, accounts) {
  const bank = await startAggregator();
  bank.accounts = accounts;
  const server = await serve({ ...env, AGGREGATOR_URL: bank.url });
  const owner = await server.signIn();
  const books = new Map();
  const start = async (body = { institution: "simplefin" } as object) =>
    (await owner.post("/links/start", body).expect(200)).body;
  const complete = (linkId, setupToken = bank.newToken()) => owner.post("/links/complete", { linkId, setupToken });

  async function sync(linkId) {
    const { body } = await owner.post(`/links/${linkId}/sync`).expect(200);
    for (const { externalId, transactions } of body.accounts ?? []) {
      for (const row of transactions) {
        const key = `${externalId} ${row.externalId}`;
        if (!books.has(key)) books.set(key, row);
      }
    }
    return body;
  }

  return {
    ...server,
    bank,
    owner,
    start,
    complete,
    sync,
    link: async (linkId?) => (await complete((await start(linkId && { linkId })).linkId).expect(200)).body,
    passDays: (days) => (server.clock.time += days * DAY),
    lines: () =>
      [...books.values()]
        .map((row) => `${row.date} ${row.direction === "income" ? "+" : "-"}${row.amountCents} ${row.description}`)
        .sort(),
  };
}
