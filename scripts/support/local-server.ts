import { type BatchReply, MAX_BATCH_OPERATIONS, type SignInReply } from "@tracker/core/sync/wire";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startServer } from "../../server/src/start";
import type { TypedRecord } from "./generated-books";

export type LocalServer = Awaited<ReturnType<typeof startLocalServer>>;

/** The real server on a throwaway database, with the sign-in codes kept in place of being mailed. */
export async function startLocalServer(settings: Record<string, string | undefined> = {}, now?: () => number) {
  const dataDir = mkdtempSync(join(tmpdir(), "expense-tracker-"));
  const codes = new Map<string, string>();
  const server = await startServer(
    { PORT: "0", DATA_DIR: dataDir, SIGN_IN_LIMIT: "100000", ...settings },
    { now, sendCode: async (email, code) => void codes.set(email, code) },
  );

  async function post<Reply>(path: string, body: object, token?: string): Promise<Reply> {
    const headers = { "content-type": "application/json", ...(token && { authorization: `Bearer ${token}` }) };
    const response = await fetch(server.url + path, { method: "POST", headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Reply;
  }

  return {
    url: server.url,
    codeFor: (email: string) => codes.get(email),

    async signUp(email: string, password?: string): Promise<SignInReply> {
      await post("/auth/code", { email });
      return post("/auth/verify", { email, password, code: codes.get(email) });
    },

    async upload(token: string, records: readonly TypedRecord[]): Promise<void> {
      for (let from = 0; from < records.length; from += MAX_BATCH_OPERATIONS) {
        const batch = records.slice(from, from + MAX_BATCH_OPERATIONS);
        const ops = batch.map(({ type, record }) => ({ method: "PUT", type, id: record.id, record }));
        const { results } = await post<BatchReply>("/records/batch", { ops }, token);
        const refusal = results.find((result) => "error" in result);
        if (refusal) throw new Error(`A record was refused: ${refusal.error.message}`);
      }
    },

    async close(): Promise<void> {
      await server.close();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
