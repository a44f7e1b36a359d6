import { randomUUID } from "node:crypto";
import type { InstitutionList, LinkStart } from "@tracker/core/banks/link-wire";
import { foldText } from "@tracker/core/text/fold";
import { findLink, linkHandle, linkNotFound, updateBanks } from "../banks/bank-file";
import type { BankState } from "../banks/bank-state";
import type { BankLinkProvider } from "../banks/provider";
import { SAMPLE_PROVIDERS } from "../banks/sample/provider";
import { releaseAccounts } from "../banks/simplefin/ledger";
import { simplefinProvider } from "../banks/simplefin/provider";
import { Refusal } from "../errors";
import type { Context } from "./context";

const MAX_LINKS = 50;

const notSupported = () =>
  new Refusal(400, "institution_not_supported", "Institution not supported. Add transactions manually");

function addLink(state: BankState, providerId: string): string {
  if (state.links.length >= MAX_LINKS) {
    const abandoned = state.links.findIndex(({ sample, feed }) => !sample && !feed?.covered);
    if (abandoned < 0) throw new Refusal(400, "too_many_links", `A user can keep at most ${MAX_LINKS} bank links.`);
    state.links.splice(abandoned, 1);
  }
  const id = randomUUID();
  state.links.push({ id, providerId });
  return id;
}

export function createLinkService(context: Context, aggregatorUrl: string | undefined) {
  const real = aggregatorUrl ? [simplefinProvider(new URL(aggregatorUrl))] : [];
  const providers = [...real, ...SAMPLE_PROVIDERS];
  // Where real banks can be linked, made-up rows are not offered.
  const offered = [...(aggregatorUrl ? real : SAMPLE_PROVIDERS), { id: "other", name: "Another institution" }];
  const institutions: InstitutionList = { institutions: offered.map(({ id, name }) => ({ id, name })) };

  function providerFor(institution: string): BankLinkProvider {
    const wanted = foldText(institution);
    const provider = providers.find(({ id, name }) => id === wanted || foldText(name) === wanted);
    if (!provider) throw notSupported();
    return provider;
  }

  async function open(userId: string, linkId: string) {
    const handle = linkHandle(context, userId, linkId);
    return { handle, provider: providerFor(await handle.update((link) => link.providerId)) };
  }

  return {
    institutions,

    /** A known `linkId` relinks. An unknown one, as after a restore of the server, starts afresh at `institution`. */
    start: (userId: string, institution: string | undefined, linkId: string | undefined): Promise<LinkStart> =>
      updateBanks(context, userId, (state) => {
        const known = state.links.find(({ id }) => id === linkId);
        const wanted = known?.providerId ?? institution;
        if (!wanted) throw linkNotFound();
        const provider = providerFor(wanted);
        return { linkId: known?.id ?? addLink(state, provider.id), ...provider.asks };
      }),

    async complete(userId: string, linkId: string, setupToken: string | undefined) {
      const { handle, provider } = await open(userId, linkId);
      return { linkId, ...(await provider.complete(handle, setupToken)) };
    },

    async sync(userId: string, linkId: string) {
      const { handle, provider } = await open(userId, linkId);
      return provider.sync(handle);
    },

    remove: (userId: string, linkId: string): Promise<void> =>
      updateBanks(context, userId, (state) => {
        state.links.splice(state.links.indexOf(findLink(state, linkId)), 1);
        releaseAccounts(state, linkId);
      }),
  };
}
