import type { SignInReply } from "@tracker/core/sync/wire";
import { anonymousApi, api } from "./client";
import { bearer } from "./http";

export async function postCodeRequest(email: string, language: string): Promise<void> {
  await anonymousApi.post("/auth/code", { email, language });
}

export async function postCode(email: string, code: string, password: string | undefined): Promise<SignInReply> {
  return (await anonymousApi.post<SignInReply>("/auth/verify", { email, code, password })).data;
}

export async function postPassword(email: string, password: string): Promise<SignInReply> {
  return (await anonymousApi.post<SignInReply>("/auth/login", { email, password })).data;
}

export async function postLogout(token: string): Promise<void> {
  await anonymousApi.post("/auth/logout", undefined, { headers: bearer(token) });
}

export async function deleteCloudData(): Promise<void> {
  await api.delete("/me/data");
}
