import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { startServer } from "../src/start";
import { captureLog, clientOf, OWNER, refusalOf } from "./support/api";
import { afterThisTest } from "./support/clean-up";
import { describeOnBoth } from "./support/databases";

describeOnBoth("Mail", (newDatabase) => {
  async function withMail(password) {
    const inbox = [];
    const smtp = new SMTPServer({
      allowInsecureAuth: true,
      disableReverseLookup: true,
      disabledCommands: ["STARTTLS"],
      onAuth: (auth, _session, done) =>
        done(auth.password === "p@ss" ? null : new Error("No"), { user: auth.username }),
      async onData(stream, { envelope }: any, done) {
        const to = envelope.rcptTo.map(({ address }) => address);
        inbox.push({ from: envelope.mailFrom.address, to, message: await text(stream) });
        done();
      },
    });
    const listener = smtp.listen(0, "127.0.0.1");
    await once(listener, "listening");
    afterThisTest(() => new Promise((resolve) => smtp.close(resolve)));
    const server = await startServer({
      ...(await newDatabase()),
      NODE_ENV: "production",
      DATA_KEY: "ab".repeat(32),
      SMTP_URL: `smtp://mailer:${encodeURIComponent(password)}@127.0.0.1:${(listener.address() as any).port}`,
      MAIL_FROM: "Books <books@example.com>",
    });
    afterThisTest(server.close);
    return { inbox, stranger: clientOf(server.url), printed: jest.spyOn(console, "log") };
  }

  test.each([
    [undefined, /Your sign-in code is (\d{6})/],
    ["fr", /Votre code de connexion est (\d{6})/],
  ])("a code in language %s goes by mail only, and signs in", async (language, wording) => {
    const { inbox, stranger, printed } = await withMail("p@ss");
    await stranger.post("/auth/code", { email: OWNER, language }).expect(204);
    expect(inbox).toEqual([{ from: "books@example.com", to: [OWNER], message: expect.stringMatching(wording) }]);
    await stranger.post("/auth/verify", { email: OWNER, code: wording.exec(inbox[0].message)[1] }).expect(200);
    expect(printed).not.toHaveBeenCalled();
  });

  test("a refusal by the mail server is a 502, logged without the address or the password", async () => {
    const log = captureLog();
    const { stranger } = await withMail("wrong-password");
    expect(refusalOf(await stranger.post("/auth/code", { email: OWNER }))).toBe("502 mail_failed");
    expect(log).toEqual([expect.stringContaining("EAUTH")]);
    expect(log[0]).not.toMatch(/example\.com|wrong-password/);
  });
});
