import type { UseKind } from "@tracker/core/records/use-record";
import type { TransactionsQuery } from "@tracker/core/transactions/query";
import { router } from "expo-router";

export type { TransactionsQuery };

export type TabPath = "/" | "/transactions" | "/taxes" | "/reports" | "/more";

/** Closes any screens that lie over the tabs, where `navigate` alone would stack a second set of tabs on them. */
export function openTab(path: TabPath): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** A screen opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export const openMatches = (query: TransactionsQuery) => router.push({ pathname: "/matches", params: query });
export const openTransaction = (id: string) => router.push({ pathname: "/transaction/[id]", params: { id } });
export const openNewTransaction = () => router.push("/transaction/new");
export const openHomeVehicle = (params: { kind: UseKind; year: number }) =>
  router.push({ pathname: "/home-vehicle", params });
export const openLinkAccount = () => router.push("/link-account");
export const openImport = (account?: string) =>
  router.push({ pathname: "/import", params: account ? { account } : {} });
