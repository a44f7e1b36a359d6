import type { InstitutionList, LinkCompletion, LinkStart, LinkSync } from "@tracker/core/banks/link-wire";
import type { BankLinkProvider } from "../banks/provider";
import { api } from "./client";

/** These calls wait for the bank as well as for our server. */
const THROUGH_TO_THE_BANK = { timeout: 45_000 };

const linkPath = (linkId: string) => `/links/${encodeURIComponent(linkId)}`;

export const bankLinks: BankLinkProvider = {
  institutions: async () => (await api.get<InstitutionList>("/links/institutions")).data.institutions,
  start: async (institution, linkId) => (await api.post<LinkStart>("/links/start", { institution, linkId })).data,
  complete: async (linkId, setupToken) =>
    (await api.post<LinkCompletion>("/links/complete", { linkId, setupToken }, THROUGH_TO_THE_BANK)).data,
  sync: async (linkId) => (await api.post<LinkSync>(`${linkPath(linkId)}/sync`, undefined, THROUGH_TO_THE_BANK)).data,
  remove: async (linkId) => void (await api.delete(linkPath(linkId))),
};
