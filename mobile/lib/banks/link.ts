import type { BankMessages, LinkStart } from "@tracker/core/banks/link-wire";
import { adoptLink, linksInUse } from "@tracker/core/banks/linked-accounts";
import { bankLinks } from "../api/links";
import { commit, currentBooks } from "../store/books";
import { fetchLink } from "./refresh";

export interface StartedLink extends LinkStart {
  institutionId: string;
}

export interface LinkOutcome extends BankMessages {
  linkId: string;
  /** The names of the accounts that are not in Canadian dollars. */
  leftOut: string[];
  /** Absent when the accounts were linked but their first fetch failed. */
  fetched?: { added: number; foreign: number };
}

/** Saves the bank's accounts and fetches their rows. After a failure it can be called again with the same token. */
export async function finishLink({ linkId, institutionId }: StartedLink, setupToken?: string): Promise<LinkOutcome> {
  const completion = await bankLinks.complete(linkId, setupToken);
  const before = linksInUse(currentBooks());
  await commit(adoptLink(currentBooks(), completion, institutionId));

  // Linking a bank again moves its accounts to the new link, and a link may have brought no account at all.
  const inUse = linksInUse(currentBooks());
  const unused = [...new Set([...before, linkId])].filter((id) => !inUse.includes(id));
  await Promise.allSettled(unused.map((id) => bankLinks.remove(id)));

  return {
    linkId,
    leftOut: completion.leftOut,
    bankMessages: completion.bankMessages,
    fetched: inUse.includes(linkId) ? await fetchLink(linkId).catch(() => undefined) : { added: 0, foreign: 0 },
  };
}
