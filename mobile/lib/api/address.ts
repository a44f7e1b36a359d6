import { ApiError } from "./api-error";

const LOOPBACK_HTTP = /^http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$)/i;

/** A release build sends tokens and books only over HTTPS, or to the device itself. */
export function checkedAddress(address: string | undefined, isRelease: boolean): string {
  if (!address) throw new ApiError("no_server_address", "This build has no server address. Set EXPO_PUBLIC_API_URL.");
  if (isRelease && !/^https:\/\//i.test(address) && !LOOPBACK_HTTP.test(address)) {
    throw new ApiError("insecure_server_address", "The server's address must start with https://.");
  }
  return address;
}
