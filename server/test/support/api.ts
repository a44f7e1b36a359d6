import request from "supertest";
import { startServer } from "../../src/start";
import { afterThisTest } from "./clean-up";

export const START = Date.parse("2027-03-15T17:00:00Z");
export const OWNER = "owner@example.com";
export const PASSWORD = "a long enough password";

export function clientOf(url, token?) {
  const call = (method) => (path, body?) => {
    const pending = request(url)[method](path);
    if (token) pending.auth(token, { type: "bearer" });
    return body === undefined ? pending : pending.send(body);
  };
  const [get, post, put] = [call("get"), call("post"), call("put")];
  return {
    token,
    get,
    post,
    put,
    delete: call("delete"),
    save: (record, type = "transaction") => put(`/records/${type}/${record.id}`, record),
    async saveAll(records) {
      for (let from = 0; from < records.length; from += 500) {
        await post("/records/batch", { ops: records.slice(from, from + 500).map(putting) }).expect(200);
      }
    },
    async download(since = 0) {
      const records = [];
      for (let page: any = { cursor: since, more: true }; ; records.push(...page.records)) {
        if (!page.more) return { records, cursor: page.cursor };
        page = (await get(`/sync?since=${page.cursor}`).expect(200)).body;
      }
    },
  };
}

export const putting = (record) => ({ method: "PUT", type: "transaction", id: record.id, record });

/** Signs in by code. `codeFor` gives the last code sent to an address. */
export async function signInAt(url, codeFor, email = OWNER, password?) {
  await clientOf(url).post("/auth/code", { email }).expect(204);
  const { body } = await clientOf(url)
    .post("/auth/verify", { email, code: await codeFor(email), password })
    .expect(200);
  return { ...clientOf(url, body.token), user: body.user };
}

/** A server in this process, with a clock that only the test moves and codes that only the test receives. */
export async function serve(env, clock = { time: START }) {
  const codes = new Map();
  const sendCode = (email, code) => codes.set(email, code);
  const { url, close } = await startServer(env, { now: () => clock.time, sendCode });
  afterThisTest(close);
  return {
    url,
    close,
    env,
    clock,
    codes,
    stranger: clientOf(url),
    signIn: (email?, password?) => signInAt(url, (address) => codes.get(address), email, password),
  };
}

export const refusalOf = ({ status, body }) => `${status} ${body.error?.code}`;

/** Holds back, and returns, what the server in this process logs. */
export function captureLog() {
  const lines = [];
  jest.spyOn(require("winston").transports.Console.prototype, "log").mockImplementation((entry, done: any) => {
    lines.push(entry[Symbol.for("message")]);
    done();
  });
  return lines;
}
