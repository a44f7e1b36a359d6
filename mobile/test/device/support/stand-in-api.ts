import { mergeVersions, type Version } from "@tracker/core/sync/version";
import { toWireRecord } from "@tracker/core/sync/wire";
import { AxiosError, type InternalAxiosRequestConfig } from "axios";
import { bearer, createHttp } from "@/lib/api/http";

export const TEST_EMAIL = "owner@example.com";
export const TEST_TOKEN = "test-token";

const USER = { id: "test-user", email: TEST_EMAIL, createdAt: "2026-01-01T00:00:00.000Z" };

const refusal = (status: number, code: string) => ({ status, data: { error: { code, message: code } } });

/** Sign-in and the records API with no server or database: one known user, with records in memory. It checks no record. */
export class StandInApi {
  isOffline = false;

  /** Every write that changed a record. A cursor is a place in it. */
  private log: Version[] = [];

  http(token?: string) {
    return createHttp({ headers: token ? bearer(token) : {}, adapter: async (request) => this.carry(request) });
  }

  private carry(config: InternalAxiosRequestConfig) {
    if (this.isOffline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const response = { status: 200, statusText: "", headers: {}, config, data: undefined, ...this.answer(config) };
    if (response.status >= 400) throw new AxiosError("Refused", AxiosError.ERR_BAD_REQUEST, config, null, response);
    return response;
  }

  private answer({ method, url, headers, params, data }: InternalAxiosRequestConfig) {
    const route = `${method.toUpperCase()} ${url}`;
    const body = data && JSON.parse(data);
    if (route === "POST /auth/code") return { status: 204 };
    if (route === "POST /auth/verify" || route === "POST /auth/login") {
      return body.email === TEST_EMAIL
        ? { data: { token: TEST_TOKEN, user: USER } }
        : refusal(401, "invalid_credentials");
    }
    if (headers.Authorization !== bearer(TEST_TOKEN).Authorization) return refusal(401, "unauthorized");
    if (route === "GET /sync") {
      return {
        data: { records: this.log.slice(params.since).map(toWireRecord), cursor: this.log.length, more: false },
      };
    }
    if (route === "POST /records/batch") return { data: { results: body.ops.map((each) => this.write(each)) } };
    const [, type, id] = /^(?:PUT|DELETE) \/records\/(\w+)\/(.+)$/.exec(route) ?? [];
    if (!id) return refusal(404, "not_found");
    return { data: this.write({ ...params, type, id: decodeURIComponent(id), record: body }) };
  }

  private write({ type, id, record, ...deletion }) {
    const { life, withdrawn, ...data } = record ?? deletion;
    const holder = this.log.findLast((version) => version.type === type && version.id === id);
    const winner = mergeVersions(holder, { type, id, life, withdrawn, data: record ? data : null });
    if (winner !== holder) this.log.push(winner);
    return toWireRecord(winner);
  }
}
