import { statSync } from "node:fs";
import { join } from "node:path";
import { aTransaction } from "../../core/test/support/records";
import { bankAccount, bankRow, SECRET, startAggregator } from "./support/aggregator";
import { captureLog, clientOf, OWNER, PASSWORD, putting, refusalOf, serve } from "./support/api";
import { describeOnBoth, everyTable, inDatabase, storedBytes } from "./support/databases";
import { serveApart } from "./support/process";

const MARKER = "Zebra-marker";
const PATH = "/records/transaction/paper";
const paper = (fields = {}) => aTransaction({ id: "paper", description: MARKER, ...fields });

async function linkSample(client) {
  const { linkId } = (await client.post("/links/start", { institution: "sample" })).body;
  await client.post("/links/complete", { linkId }).expect(200);
  return linkId;
}

/** Every route that needs a token. */
const callsOn = (client, linkId) => [
  () => client.get("/sync?since=0"),
  () => client.put(PATH, paper({ updatedAt: "2030-01-01T00:00:00Z", description: "Overwritten" })),
  () => client.delete(PATH),
  () => client.post("/records/batch", { ops: [putting(paper({ life: 5, description: "Overwritten" }))] }),
  () => client.get("/links/institutions"),
  () => client.post("/links/start", { linkId }),
  () => client.post("/links/complete", { linkId }),
  () => client.post(`/links/${linkId}/sync`),
  () => client.delete(`/links/${linkId}`),
  () => client.delete("/me/data"),
  () => client.post("/auth/logout"),
];

describeOnBoth("Privacy", (newDatabase) => {
  test("no text, amount, address or secret reaches the database or the output in the clear", async () => {
    const bank = await startAggregator();
    const yesterday = new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);
    bank.accounts = [bankAccount("A", `${MARKER} chequing`, [bankRow("1", yesterday, "-9876543.21", MARKER)])];
    const env = { ...(await newDatabase()), AGGREGATOR_URL: bank.url };
    const server = await serveApart(env);
    const owner = await server.signIn(OWNER, PASSWORD);
    await owner.save(paper({ date: yesterday, amountCents: 987654321 })).expect(200);
    await owner.save(paper({ date: MARKER })).expect(400);
    await owner.put(PATH).type("json").send(`{"note": ${MARKER}`).expect(400);
    const { linkId } = (await owner.post("/links/start", { institution: "simplefin" })).body;
    await owner.post("/links/complete", { linkId, setupToken: bank.newToken() }).expect(200);
    bank.fault = (response) => response.send(`${MARKER}\n    at ${bank.accessUrl}`);
    await owner.post(`/links/${linkId}/sync`).expect(502);

    const { output } = await server.stop("SIGKILL");
    const stored = await storedBytes(env);
    expect(output).toContain("A call to the aggregator failed");
    expect(stored.includes(owner.user.id)).toBe(true);
    expect(stored.includes("$argon2id$")).toBe(true);
    const secrets = ["Zebra", "987654321", PASSWORD, owner.token, SECRET, encodeURIComponent(SECRET)];
    expect(secrets.filter((secret) => output.includes(secret))).toEqual([]);
    expect([...secrets, OWNER, "127.0.0.1"].filter((secret) => stored.includes(secret))).toEqual([]);
    for (const file of env.DATABASE_URL ? ["data.key"] : ["data.key", "books.sqlite"]) {
      expect(statSync(join(env.DATA_DIR, file)).mode & 0o077).toBe(0);
    }
  });

  test("every route refuses a missing or made-up token", async () => {
    const { url, signIn } = await serve(await newDatabase());
    const linkId = await linkSample(await signIn());
    for (const token of [undefined, "made-up"]) {
      for (const call of callsOn(clientOf(url, token), linkId))
        expect(refusalOf(await call())).toBe("401 unauthorized");
    }
  });

  test("no route lets one user read or change another's records or links", async () => {
    const { signIn } = await serve(await newDatabase());
    const [owner, other] = [await signIn(), await signIn("other@example.com")];
    const pair = (await owner.save(paper())).headers["x-history"];
    const linkId = await linkSample(owner);
    const ownersView = async () => [
      await owner.download(),
      (await owner.post(`/links/${linkId}/sync`).expect(200)).body,
    ];
    const before = await ownersView();

    await other.get("/sync").set("x-history", pair).expect(409);
    expect((await other.post("/links/start", { institution: "sample", linkId })).body.linkId).not.toBe(linkId);
    const replies = [];
    for (const call of callsOn(other, linkId)) replies.push(await call());
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 404, 404, 404, 404, 204, 401]);
    expect(replies.map(({ text }) => text).join()).not.toContain(MARKER);
    expect(await ownersView()).toEqual(before);
  });

  test("a sealed record does not open under another id", async () => {
    const { signIn, env } = await serve(await newDatabase());
    const owner = await signIn();
    await owner.save(paper());
    await inDatabase(env, (db) => db.updateTable("records").set("id", "moved").execute());
    const log = captureLog();
    expect(refusalOf(await owner.get("/sync"))).toBe("500 server_error");
    expect(log).toEqual([expect.stringContaining("GET /sync failed")]);
  });

  test("after delete-all, nothing of the user remains, even in free pages, and their tokens are dead", async () => {
    const { signIn, stranger, env } = await serve(await newDatabase());
    const [owner, secondDevice, other] = [
      await signIn(OWNER, PASSWORD),
      await signIn(),
      await signIn("other@example.com"),
    ];
    // Two users' rows, mixed and edited, make the database move them from page to page and leave copies behind.
    const clients = Object.entries({ mine: owner, theirs: other });
    for (let round = 0; round < 300; round += 1) {
      const [name, client] = clients[round % 2];
      const edit = (serial) => ({
        id: `${name}-${(serial * 7_919) % 701}`,
        note: "n".repeat((serial * 131) % 900),
        updatedAt: new Date(1_000 + serial).toISOString(),
      });
      await client.saveAll(Array.from({ length: 15 }, (_, index) => paper(edit(round * 15 + index))));
    }
    await linkSample(owner);
    await stranger.post("/auth/code", { email: OWNER });
    const othersBooks = await other.download();
    const { users, banks } = (await everyTable(env)) as any;
    const { id, emailHash, sealedKey, passwordHash } = users.find((user) => user.id === owner.user.id);

    await owner.delete("/me/data").expect(204);
    const stored = await storedBytes(env);
    const traces = [id, emailHash, sealedKey, passwordHash, banks[0].sealedData, "mine-"];
    expect(traces.filter((trace) => stored.includes(trace))).toEqual([]);
    await owner.get("/sync").expect(401);
    await secondDevice.save(paper()).expect(401);
    await stranger.post("/auth/login", { email: OWNER, password: PASSWORD }).expect(401);
    expect(await other.download()).toEqual(othersBooks);

    const returned = await signIn();
    expect(returned.user.id).not.toBe(id);
    expect(await returned.download()).toEqual({ records: [], cursor: 0 });
  });

  test("writes that race with delete-all leave nothing behind", async () => {
    const { signIn, env } = await serve(await newDatabase());
    const owner = await signIn();
    const calls = Array.from({ length: 21 }, (_, index) =>
      index === 10 ? owner.delete("/me/data") : owner.save(paper({ id: `row-${index}` })),
    );
    for (const { status } of await Promise.all(calls)) expect([200, 204, 401]).toContain(status);
    expect(await everyTable(env)).toMatchObject({ users: [], records: [], history: [], sessions: [] });
  });
});
