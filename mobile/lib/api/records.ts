import {
  type BatchReply,
  HISTORY_HEADER,
  type Operation,
  SERVER_TIME_HEADER,
  type SyncPage,
  type WireRecord,
} from "@tracker/core/sync/wire";
import type { AxiosInstance, AxiosRequestConfig } from "axios";
import type { Remote, Reply } from "../sync/ports";
import { unreachable } from "./api-error";

function requestFor(operation: Operation): AxiosRequestConfig {
  const url = `/records/${operation.type}/${encodeURIComponent(operation.id)}`;
  return operation.method === "PUT"
    ? { method: "PUT", url, data: operation.record }
    : { method: "DELETE", url, params: { life: operation.life, withdrawn: operation.withdrawn } };
}

/** Once `signal` is aborted, no request leaves, so one user's queue can never go out under another's token. */
export function remoteOver(http: AxiosInstance, signal?: AbortSignal): Remote {
  async function call<Body>(
    request: AxiosRequestConfig,
    history: string | undefined,
    isWhole: (body: Partial<Body>) => boolean,
  ): Promise<Reply<Body>> {
    const { data, headers } = await http.request<Body>({ ...request, signal, headers: { [HISTORY_HEADER]: history } });
    // A reply that was cut short must not pass for an acknowledgement.
    if (!data || !isWhole(data)) throw unreachable();
    const serverTime = Number(headers[SERVER_TIME_HEADER]) || undefined;
    return { body: data, serverTime, history: headers[HISTORY_HEADER] as string | undefined };
  }

  return {
    pull: (since, history) =>
      call<SyncPage>({ url: "/sync", params: { since } }, history, ({ records }) => Array.isArray(records)),

    async push(operations, history) {
      const [only] = operations;
      if (only && operations.length === 1) {
        const reply = await call<WireRecord>(requestFor(only), history, ({ id }) => id === only.id);
        return { ...reply, body: { results: [reply.body] } };
      }
      const request = { method: "POST", url: "/records/batch", data: { ops: operations } };
      return call<BatchReply>(request, history, ({ results }) => results?.length === operations.length);
    },
  };
}
