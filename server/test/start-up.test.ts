import { readdirSync } from "node:fs";
import { readSettings } from "../src/settings";
import { captureLog, refusalOf, serve } from "./support/api";
import { describeOnPostgres, newSqliteDatabase } from "./support/databases";
import { freePort, runOn } from "./support/postgres";
import { launch, serveApart } from "./support/process";

test("with no settings it listens on loopback only, and an empty variable counts as unset", () => {
  const defaults = readSettings({ PORT: "", DATABASE_URL: " " });
  expect(defaults).toMatchObject({ HOST: "127.0.0.1", PORT: 3000, TRUST_PROXY: 0 });
  expect(defaults.DATA_DIR).toContain("self-employed-expense-tracker");
  expect(defaults.DATABASE_URL).toBeUndefined();
});

test.each([
  [{ PORT: "eighty" }, "PORT must be a whole number from 0 to 65535."],
  [{ DATA_KEY: "secret" }, "DATA_KEY must be 32 bytes in base64 or hex, such as from `openssl rand -base64 32`."],
  [{ DATABASE_URL: "mysql://user:secret@example.com" }, "DATABASE_URL must start with postgres://."],
  [{ AGGREGATOR_URL: "http://example.com" }, "AGGREGATOR_URL must be an https:// address."],
  [{ NODE_ENV: "production" }, "SMTP_URL is required in production; DATA_KEY is required in production."],
])("the settings %j are refused", (env, message) => {
  expect(() => readSettings(env)).toThrow(new Error(message));
});

test.each(["SIGINT", "SIGTERM"])("%s stops it cleanly, with a connection still open", async (signal) => {
  const env = await newSqliteDatabase();
  const server = await serveApart(env);
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: "ok" });
  expect(await server.stop(signal)).toEqual({ code: 0, output: `Listening on ${server.url}\n` });
  expect(readdirSync(env.DATA_DIR).sort()).toEqual(["books.sqlite", "data.key"]);
});

test("what the operator must fix is told in one line", async () => {
  const { port } = new URL((await serve(await newSqliteDatabase())).url);
  const env = await newSqliteDatabase();
  for (const [name, settings, cause] of [
    ["backup-command", {}, "There is no database at"],
    ["main", { PORT: port }, `Port ${port} is in use`],
    ["main", { PORT: "-1" }, "PORT must be"],
    ["main", { WEB_DIR: env.DATA_DIR }, "WEB_DIR holds no index.html"],
    ["main", { DATA_DIR: `${env.DATA_DIR}/data.key/inside` }, "ENOTDIR"],
    ["main", { DATABASE_URL: `postgres://user:secret@127.0.0.1:${await freePort()}/books` }, "ECONNREFUSED"],
  ] as const) {
    const { code, output } = await launch(name, { ...env, ...settings }).exited;
    expect([code, output.split("\n")]).toEqual([1, [expect.stringContaining(cause), ""]]);
    expect(output).not.toContain("secret");
  }
});

describeOnPostgres("Losing the database", (newDatabase) => {
  test("the health check fails, and the server carries on once the database is back", async () => {
    captureLog();
    const { env, stranger, signIn } = await serve(await newDatabase());
    const owner = await signIn();
    const name = new URL(env.DATABASE_URL).pathname.slice(1);
    const admin = (statement) => runOn(env.DATABASE_URL.replace(name, "postgres"), statement);
    await admin(`alter database ${name} allow_connections false`);
    await admin(`select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}'`);
    expect(refusalOf(await stranger.get("/health"))).toBe("503 database_unreachable");
    // Not a 401, which would send the user to sign-in.
    expect(refusalOf(await owner.get("/sync"))).toBe("500 server_error");
    await admin(`alter database ${name} allow_connections true`);
    await owner.get("/sync").expect(200);
  });
});
