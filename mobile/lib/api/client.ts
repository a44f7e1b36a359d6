import type { AxiosInstance } from "axios";
import { Platform } from "react-native";
import { checkedAddress } from "./address";
import { ApiError } from "./api-error";
import { bearer, createHttp } from "./http";

function serverAddress(): string {
  return checkedAddress(Platform.OS === "web" ? window.location.origin : process.env.EXPO_PUBLIC_API_URL, !__DEV__);
}

function createClient(): AxiosInstance {
  const http = createHttp();
  http.interceptors.request.use((request) => Object.assign(request, { baseURL: serverAddress() }));
  return http;
}

/** For the calls that make a session, where a 401 means a wrong code or password. */
export const anonymousApi = createClient();

/** Sends the session's token. A 401 ends the session; every failure is an `ApiError`. */
export const api = createClient();

/** Returns what takes the token away again. */
export function authorize(token: string, onRefused: () => void): () => void {
  // A request keeps the interceptors that it started with, so a late 401 reaches only the session that it was for.
  let isCurrent = true;
  Object.assign(api.defaults.headers.common, bearer(token));
  const interceptor = api.interceptors.response.use(undefined, (fault) => {
    if (isCurrent && fault instanceof ApiError && fault.status === 401) onRefused();
    return Promise.reject(fault);
  });
  return () => {
    isCurrent = false;
    api.interceptors.response.eject(interceptor);
    delete api.defaults.headers.common.Authorization;
  };
}
