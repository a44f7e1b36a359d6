import { DAY, MINUTE } from "../src/time";
import { clientOf, OWNER, PASSWORD, refusalOf, serve, START } from "./support/api";
import { describeOnBoth, everyTable } from "./support/databases";

const otherThan = (code) => (code === "000000" ? "000001" : "000000");
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const counted = (replies, status) => replies.filter((reply) => reply.status === status).length;

describeOnBoth("Signing in", (newDatabase) => {
  async function withCode(settings = {}) {
    const server = await serve({ ...(await newDatabase()), ...settings });
    const ask = async () => (
      await server.stranger.post("/auth/code", { email: OWNER }).expect(204),
      server.codes.get(OWNER)
    );
    const verify = (code, password?) => server.stranger.post("/auth/verify", { email: OWNER, code, password });
    const login = (password, email = OWNER) => server.stranger.post("/auth/login", { email, password });
    return { ...server, ask, verify, login, code: await ask() };
  }

  test("a code creates the user once, however the address and the code are typed", async () => {
    const { stranger, code, signIn } = await withCode();
    const typed = { email: " Owner@Example.COM ", code: ` ${code.slice(0, 3)} ${code.slice(3)}` };
    const { body } = await stranger.post("/auth/verify", typed).expect(200);
    expect(body.user).toEqual({ id: expect.any(String), email: OWNER, createdAt: new Date(START).toISOString() });
    expect((await signIn()).user).toEqual(body.user);
  });

  test("a code works once, even when sent several times at once", async () => {
    const { code, verify } = await withCode();
    expect(counted(await times(4, () => verify(code)), 200)).toBe(1);
    expect(refusalOf(await verify(code))).toBe("401 invalid_code");
  });

  test("a code lasts ten minutes and five tries, and only for its own address", async () => {
    const { code, verify, ask, clock, stranger } = await withCode();
    await stranger.post("/auth/verify", { email: "other@example.com", code }).expect(401);
    clock.time += 10 * MINUTE;
    await verify(code).expect(401);

    const second = await ask();
    await times(5, () => verify(otherThan(second)).expect(401));
    await verify(second).expect(401);

    const third = await ask();
    await times(4, () => verify(otherThan(third)).expect(401));
    clock.time += 10 * MINUTE - 1;
    await verify(third).expect(200);
  });

  test("a password that is too short is refused without spending the code", async () => {
    const { code, verify, login } = await withCode();
    expect((await verify(code, "short").expect(400)).body.error.message).toBe("password: is under 10 characters");
    await verify(code, "mot de passe été").expect(200);
    await login("mot de passe été".normalize("NFD")).expect(200);
    expect(refusalOf(await login("mot de passe ete"))).toBe("401 invalid_credentials");
  });

  test("setting a password ends the other sessions, and a plain sign-in ends none", async () => {
    const { signIn, login, url, ask } = await withCode();
    const [first, second] = [await signIn(OWNER, PASSWORD), await signIn()];
    await first.get("/sync").expect(200);
    const change = { email: OWNER, code: await ask(), password: "another long password" };
    const { body } = await clientOf(url).post("/auth/verify", change).expect(200);
    await first.get("/sync").expect(401);
    await second.get("/sync").expect(401);
    await clientOf(url, body.token).get("/sync").expect(200);
    await login(PASSWORD).expect(401);
    await login(change.password).expect(200);
  });

  test("no answer tells who has an account", async () => {
    const { signIn, stranger, login } = await withCode();
    await signIn(OWNER, PASSWORD);
    await signIn("no-password@example.com");
    async function answersFor(email) {
      const replies = [];
      for (let round = 0; round < 11; round += 1) {
        replies.push(
          await stranger.post("/auth/verify", { email, code: "000000" }),
          await login("not the password", email),
        );
      }
      for (let round = 0; round < 6; round += 1) replies.push(await stranger.post("/auth/code", { email }));
      return replies.map(({ status, text, headers }) => ({ status, text, headers: Object.keys(headers) }));
    }
    const unknown = await answersFor("nobody@example.com");
    expect(await answersFor(OWNER)).toEqual(unknown);
    expect(await answersFor("no-password@example.com")).toEqual(unknown);
  });

  test("an address gets five codes in 15 minutes", async () => {
    const { stranger, clock, ask } = await withCode();
    const replies = await times(8, () => stranger.post("/auth/code", { email: OWNER }));
    expect([counted(replies, 204), counted(replies, 429)]).toEqual([4, 4]);
    expect(replies.find(({ status }) => status === 429).headers["retry-after"]).toBe("900");
    await stranger.post("/auth/code", { email: "other@example.com" }).expect(204);
    clock.time += 15 * MINUTE;
    await ask();
  });

  test("an address gets ten wrong passwords in 15 minutes, counted across restarts, and a code still works", async () => {
    const { signIn, login, env, close } = await withCode();
    await signIn(OWNER, PASSWORD);
    await times(10, () => login("not the password").expect(401));
    await close();
    const restarted = await serve(env);
    const again = () => restarted.stranger.post("/auth/login", { email: OWNER, password: PASSWORD });
    expect(refusalOf(await again())).toBe("429 too_many_attempts");
    await restarted.signIn();
    await again().expect(200);
  });

  test("new codes do not buy more than 30 guesses a day", async () => {
    const { verify, ask, clock } = await withCode();
    for (let round = 0; round < 6; round += 1) {
      clock.time += 15 * MINUTE;
      const code = await ask();
      await times(5, () => verify(otherThan(code)).expect(401));
    }
    await verify(await ask()).expect(429);
    clock.time += DAY;
    await verify(await ask()).expect(200);
  });

  test.each([
    ["is ignored by default", {}, 429],
    ["names the client behind a trusted proxy", { TRUST_PROXY: "1" }, 204],
  ])("a client is limited across addresses, and X-Forwarded-For %s", async (_name, settings, status) => {
    const { stranger, clock } = await serve({ ...(await newDatabase()), SIGN_IN_LIMIT: "3", ...settings });
    const ask = (index, from = "192.0.2.1") =>
      stranger.post("/auth/code", { email: `user${index}@example.com` }).set("x-forwarded-for", from);
    expect(counted(await times(5, (index) => ask(index)), 204)).toBe(3);
    await ask(5, "192.0.2.9, 192.0.2.1").expect(429);
    await ask(6, "192.0.2.2").expect(status);
    clock.time += 15 * MINUTE;
    await ask(7).expect(204);
  });

  test("a session lasts while it is used, and ends after 90 idle days or on sign-out", async () => {
    const { signIn, clock, env, close } = await withCode();
    const [used, idle, leaving] = [await signIn(), await signIn(), await signIn()];
    await leaving.post("/auth/logout").expect(204);
    expect(refusalOf(await leaving.get("/sync"))).toBe("401 unauthorized");
    clock.time += 89 * DAY;
    await used.get("/sync").expect(200);
    clock.time += DAY;
    await idle.get("/sync").expect(401);
    await used.get("/sync").expect(200);

    await close();
    await serve(env, clock);
    const { sessions, attempts, codes } = (await everyTable(env)) as any;
    expect([sessions.length, attempts.length, codes.length]).toEqual([1, 0, 0]);
  });
});
