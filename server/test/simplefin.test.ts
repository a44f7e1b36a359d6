import { DAY, HOUR, MINUTE, utcDay } from "../src/time";
import { bankAccount, bankRow, startAggregator } from "./support/aggregator";
import { captureLog, refusalOf, START } from "./support/api";
import { describeOnBoth } from "./support/databases";
import { withAggregator } from "./support/linked-bank";

const COFFEE = "2027-03-10 -271 COFFEE";

describeOnBoth("SimpleFIN", (newDatabase) => {
  const withRows = async (rows = [bankRow("1", "2027-03-10", "-2.71")]) =>
    withAggregator(await newDatabase(), [bankAccount("A", "Chequing 1234", rows)]);

  test("it links the Canadian accounts and reads their rows to the cent", async () => {
    const { bank, owner, start, link, sync, lines } = await withAggregator(await newDatabase(), [
      bankAccount("A", "Business Chequing (...1234)", [
        bankRow("1", "2027-03-10", "-2.71"),
        bankRow("2", "2027-03-10", "-2.71"),
        bankRow("2", "2027-03-10", "-2.71"),
        bankRow("3", "2027-03-11", "1130.1", " DÉPÔT \n DIRECT "),
        bankRow("4", "2027-03-12", "-19.9900", ""),
        bankRow("5", "2027-03-12", "0.00"),
        bankRow("6", "2027-03-14", "-5.00", "HOLD", { pending: true, posted: 0 }),
      ]),
      bankAccount("A", "Visa 4510123412349876", [bankRow("1", "2027-03-10", "-2.71")], { conn_id: "CON-2" }),
      bankAccount("C", "US Savings", [bankRow("1", "2027-03-10", "-9.00")], { currency: "USD" }),
      bankAccount("D", "Points", [], { currency: "https://www.example.com/flight-miles" }),
    ]);
    expect((await owner.get("/links/institutions")).body.institutions.map(({ id }) => id)).toEqual([
      "simplefin",
      "other",
    ]);
    expect(await start()).toMatchObject({ needs: "setup_token", setupUrl: `${bank.url}/create` });
    const { linkId, accounts, leftOut } = await link();
    expect(leftOut).toEqual(["US Savings", "Points"]);
    expect(accounts).toEqual([
      {
        externalId: expect.any(String),
        name: "Business Chequing (...1234)",
        institution: "Maple Bank",
        mask: "1234",
        type: "chequing",
      },
      expect.objectContaining({ mask: "9876", type: "credit" }),
    ]);
    await sync(linkId);
    expect(lines()).toEqual([
      ...Array(3).fill(COFFEE),
      "2027-03-11 +113010 DÉPÔT DIRECT",
      "2027-03-12 -1999 Business Chequing (...1234)",
    ]);
  });

  test("it fetches back to the start of last year, and across a long absence, in windows of 44 days", async () => {
    const days = Array.from({ length: 640 }, (_, index) => utcDay(Date.parse("2025-12-20") + index * DAY));
    const { bank, link, sync, lines, passDays, clock } = await withRows(days.map((day) => bankRow(day, day, "-1")));
    const { linkId } = await link();
    const expected = () =>
      days.filter((day) => day >= "2026-01-01" && day <= utcDay(clock.time)).map((day) => `${day} -100 COFFEE`);
    await sync(linkId);
    expect(lines()).toEqual(expected());
    passDays(89);
    await sync(linkId);
    expect(lines()).toEqual(expected());
    expect(Math.max(...bank.windows.map(({ start, end }) => end - start))).toBe(44 * 86_400);
  });

  test("a row posted late is caught, and one dated tomorrow in Canada waits", async () => {
    const { bank, link, sync, lines, clock } = await withRows();
    const { linkId } = await link();
    await sync(linkId);
    clock.time = Date.parse("2027-03-16T02:00:00Z");
    bank.accounts[0].transactions.push(
      bankRow("late", "2027-03-10", "-2.71"),
      bankRow("evening", "2027-03-16", "-8.00", "TAXI", { posted: clock.time / 1000 - 60 }),
    );
    await sync(linkId);
    expect(lines()).toEqual([COFFEE, COFFEE]);
    clock.time += 6 * HOUR;
    await sync(linkId);
    expect(lines()).toEqual([COFFEE, COFFEE, "2027-03-16 -800 TAXI"]);
  });

  test("however often devices ask, it makes at most 20 calls in 24 hours, and each device gets every row", async () => {
    const { bank, link, sync, clock } = await withRows();
    const { linkId } = await link();
    for (; clock.time < START + DAY; clock.time += 30 * MINUTE) {
      const [first, second] = await Promise.all([sync(linkId), sync(linkId)]);
      expect([first.accounts[0].transactions.length, second.accounts[0].transactions.length]).toEqual([1, 1]);
    }
    expect(bank.windows).toHaveLength(20);
  });

  test("a row is offered on 30 days of use, however far apart, and then forgotten", async () => {
    const { link, sync, passDays } = await withRows([
      bankRow("0", "2026-06-01", "-1"),
      bankRow("1", "2027-03-10", "-1"),
    ]);
    const { linkId } = await link();
    const offered = [];
    for (let day = 0; day < 31; day += 1, passDays(day === 1 ? 80 : 1)) {
      offered.push((await sync(linkId)).accounts[0].transactions.length);
    }
    expect(offered).toEqual([...Array(30).fill(2), 1]);
  });

  test("an account and its rows keep the ids that devices have stored", async () => {
    const { link, sync } = await withRows();
    const [{ externalId, transactions }] = (await sync((await link()).linkId)).accounts;
    expect([externalId, transactions[0].externalId]).toEqual([
      "feed-6143e40107b25fb868996cc2",
      "feed-d10eaab8f710d383b7ab5aba",
    ]);
  });

  test("days that came back incomplete are fetched again", async () => {
    const { bank, link, sync, lines, passDays } = await withRows([]);
    bank.errlist = [{ code: "act.missingdata", msg: "Try again later.", account_id: "A" }];
    const { linkId } = await link();
    passDays(20);
    expect((await sync(linkId)).status).toBe("active");
    bank.errlist = [];
    bank.accounts[0].transactions = [bankRow("1", "2027-02-05", "-1"), bankRow("2", "2027-03-20", "-1")];
    passDays(1);
    await sync(linkId);
    expect(lines()).toHaveLength(2);
  });

  test.each([
    ["expired consent", (bank) => (bank.errlist = [{ code: "con.auth", msg: "Sign in", conn_id: "CON-1" }])],
    ["revoked access", (bank) => (bank.fault = (response) => response.sendStatus(403))],
  ])("%s needs relinking, and the rows of the gap arrive afterwards", async (_name, expire) => {
    const { bank, link, sync, lines, passDays } = await withRows();
    const { linkId, accounts } = await link();
    await sync(linkId);
    expire(bank);
    passDays(60);
    expect(await sync(linkId)).toMatchObject({ status: "needs_reauth" });
    Object.assign(bank, { errlist: [], fault: null });
    bank.accounts[0].transactions.push(bankRow("2", "2027-03-20", "-9.99", "IN THE GAP"));
    expect(await link(linkId)).toMatchObject({ linkId, accounts });
    await sync(linkId);
    expect(lines()).toEqual([COFFEE, "2027-03-20 -999 IN THE GAP"]);
  });

  test("the aggregator's messages are passed on, as short lines, for as long as it sends them", async () => {
    const { bank, owner, start, complete, link, sync, passDays } = await withRows();
    const slow = { code: "act.missingdata", msg: "Maple <b>Bank</b>\n\u0007is slow." };
    bank.errlist = [slow, slow, { code: "gen.api", msg: "Bad parameter" }, { code: "con.", msg: "x".repeat(999) }];
    const told = ["Maple <b>Bank</b> is slow.", "x".repeat(300)];
    const { linkId, bankMessages } = await link();
    expect([bankMessages, (await sync(linkId)).bankMessages, (await sync(linkId)).bankMessages]).toEqual([
      told,
      told,
      told,
    ]);

    const syncWith = async (errlist) => {
      bank.errlist = errlist;
      passDays(1);
      return (await owner.post(`/links/${linkId}/sync`)).body;
    };
    expect(await syncWith([])).not.toHaveProperty("bankMessages");
    expect(await syncWith([{ code: "con.auth", msg: "Sign in" }])).toEqual({
      status: "needs_reauth",
      bankMessages: ["Sign in"],
    });
    bank.accounts = [];
    const down = { error: { code: "bank_unreachable", bankMessages: ["Down"] } };
    expect(await syncWith([{ code: "gen.", msg: "Down" }])).toMatchObject(down);
    expect((await complete((await start()).linkId)).body).toMatchObject(down);
  });

  test("an outage, a redirect or an unreadable answer is a 502, and loses nothing", async () => {
    captureLog();
    const { bank, owner, link, sync, lines, clock } = await withRows();
    const { linkId } = await link();
    const unreadable = bankAccount("A", "Chequing", [bankRow("9", "2027-03-10", "1,5")]);
    for (const fault of [
      (response) => response.sendStatus(500),
      (response) => response.sendStatus(402),
      (response) => response.destroy(),
      (response) => response.redirect(`${bank.url}/elsewhere`),
      (response) => response.send("<html>"),
      (response) => response.json({ errlist: [{ code: "gen.", msg: "Down" }], connections: [], accounts: [] }),
      (response) => response.json({ errlist: [], connections: [], accounts: [unreadable] }),
    ]) {
      bank.fault = fault;
      const calls = bank.windows.length;
      expect(refusalOf(await owner.post(`/links/${linkId}/sync`))).toBe("502 bank_unreachable");
      expect(bank.windows).toHaveLength(calls + 1);
      clock.time += HOUR;
    }
    expect(bank.paths).not.toContain("/simplefin/elsewhere");
    bank.fault = null;
    await sync(linkId);
    expect(lines()).toEqual([COFFEE]);
  });

  test("a token for another server is refused unsent, and so is access on another server", async () => {
    captureLog();
    const [{ bank, start, complete }, elsewhere] = [await withRows(), await startAggregator()];
    const { linkId } = await start();
    for (const token of [elsewhere.newToken(), "not a token", ""]) {
      expect(refusalOf(await complete(linkId, token))).toBe("400 invalid_setup_token");
    }
    expect(refusalOf(await complete(linkId, btoa(`${bank.url}/claim/spent`)))).toBe("400 setup_token_used");
    bank.accessUrl = elsewhere.accessUrl;
    expect(refusalOf(await complete(linkId))).toBe("502 bank_unreachable");
    expect(elsewhere.paths).toEqual([]);
  });

  test("a one-time token can be sent again after a failure or a lost reply, and no reply holds the credentials", async () => {
    captureLog();
    const { bank, owner, start, complete, sync, lines } = await withRows();
    const token = bank.newToken();
    const [failed, lost, last] = [(await start()).linkId, (await start()).linkId, (await start()).linkId];
    bank.fault = (response) => response.sendStatus(503);
    await complete(failed, token).expect(502);
    bank.fault = null;
    const { accounts } = (await complete(lost, token).expect(200)).body;
    const reply = await complete(last, ` ${token.slice(0, 40)}\n${token.slice(40)} `).expect(200);
    expect(reply.body.accounts).toEqual(accounts);
    expect(reply.text + JSON.stringify(await sync(last))).not.toMatch(/s3cret|reader/);
    expect(lines()).toEqual([COFFEE]);
    for (const linkId of [failed, lost]) await owner.post(`/links/${linkId}/sync`).expect(404);
  });
});
