import type { ApiErrorBody } from "@tracker/core/sync/wire";
import { type AxiosInstance, create, type CreateAxiosDefaults, isAxiosError } from "axios";
import { ApiError, unreachable } from "./api-error";

const TIMEOUT_MS = 10_000;

function toApiError(fault: unknown): unknown {
  if (!isAxiosError<Partial<ApiErrorBody> | null>(fault)) return fault;
  const error = fault.response?.data?.error;
  // Any other answer is a proxy's or a hotel's sign-in page, and must neither end a session nor refuse a write.
  return typeof error?.code === "string"
    ? new ApiError(error.code, error.message, fault.response?.status, error.bankMessages)
    : unreachable();
}

/** A client whose every failure is an `ApiError`. */
export function createHttp(defaults: CreateAxiosDefaults = {}): AxiosInstance {
  const http = create({ timeout: TIMEOUT_MS, ...defaults });
  http.interceptors.response.use(
    (response) => (/html/.test(String(response.headers["content-type"])) ? Promise.reject(unreachable()) : response),
    (fault) => Promise.reject(toApiError(fault)),
  );
  return http;
}

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });
