import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { bearer, createHttp } from "@/lib/api/http";
import { remoteOver } from "@/lib/api/records";
import { startServer } from "../../../../server/src/start";

export const START = Date.parse("2026-12-15T17:00:00Z");
export const DAY = 24 * 60 * 60 * 1000;

/** The real server on a throwaway folder, with a clock that the test moves. */
export class SyncServer {
  now = START;

  private readonly folder = mkdtempSync(join(tmpdir(), "sync-server-"));
  private readonly codes = new Map<string, string>();
  private running;

  static async start() {
    const server = new SyncServer();
    await server.listen();
    return server;
  }

  http(token?: string) {
    return createHttp({
      baseURL: this.running.url,
      proxy: false,
      timeout: 50_000,
      headers: token ? bearer(token) : {},
    });
  }

  /** Follows the server to its new port after a restart. */
  remote(token: () => string) {
    return {
      pull: (since, history) => remoteOver(this.http(token())).pull(since, history),
      push: (operations, history) => remoteOver(this.http(token())).push(operations, history),
    };
  }

  async signIn(email: string) {
    await this.http().post("/auth/code", { email });
    return (await this.http().post("/auth/verify", { email, code: this.codes.get(email) })).data;
  }

  async records(token: string) {
    const records = [];
    for (let page = { cursor: 0, more: true, records: [] }; page.more; records.push(...page.records)) {
      page = (await this.http(token).get("/sync", { params: { since: page.cursor } })).data;
    }
    return records;
  }

  backUp() {
    return this.copyWhileStopped("data", "backup");
  }

  restore() {
    return this.copyWhileStopped("backup", "data");
  }

  async stop() {
    await this.running.close();
    rmSync(this.folder, { recursive: true });
  }

  private async listen() {
    this.running = await startServer(
      { PORT: "0", DATA_DIR: join(this.folder, "data"), SIGN_IN_LIMIT: "1000000" },
      { now: () => this.now, sendCode: async (email, code) => void this.codes.set(email, code) },
    );
  }

  private async copyWhileStopped(from: string, to: string) {
    await this.running.close();
    rmSync(join(this.folder, to), { recursive: true, force: true });
    cpSync(join(this.folder, from), join(this.folder, to), { recursive: true });
    await this.listen();
  }
}
