import type { InstitutionList, LinkCompletion, LinkStart, LinkSync } from "@tracker/core/banks/link-wire";

export type Institution = InstitutionList["institutions"][number];

/** All that the app knows of an aggregator. Bank credentials stay on the server. */
export interface BankLinkProvider {
  institutions(): Promise<Institution[]>;
  /** With a `linkId` it relinks. */
  start(institution: string, linkId?: string): Promise<LinkStart>;
  complete(linkId: string, setupToken?: string): Promise<LinkCompletion>;
  sync(linkId: string): Promise<LinkSync>;
  remove(linkId: string): Promise<void>;
}
