import type { BankMessages } from "@tracker/core/banks/link-wire";
import { abandonedLinks, forgetLink, linksInUse, markLink } from "@tracker/core/banks/linked-accounts";
import { type Fetched, takeFetched } from "@tracker/core/banks/linked-rows";
import { localDay } from "@tracker/core/calendar/day";
import { create } from "zustand";
import { ApiError } from "../api/api-error";
import { bankLinks } from "../api/links";
import { commit, currentBooks, useBooksStatus, versionOf } from "../store/books";
import { useSession } from "../store/session";
import { syncNow, useSyncStatus } from "../store/sync-status";

interface RefreshOutcome {
  /** How many transactions arrived. */
  added: number;
  /** A bank, or the server, could not be reached. */
  failed: boolean;
}

interface RefreshStatus {
  refreshing: boolean;
  /** Of the last refresh. */
  failed: boolean;
  /** When it began. */
  at: number;
  /** What the aggregator last said, by link. */
  messages: Readonly<Record<string, string[] | undefined>>;
}

export const useRefreshStatus = create<RefreshStatus>(() => ({
  refreshing: false,
  failed: false,
  at: 0,
  messages: {},
}));

function noteMessages(linkId: string, { bankMessages }: BankMessages): void {
  useRefreshStatus.setState(({ messages }) => ({ messages: { ...messages, [linkId]: bankMessages } }));
}

useSession.subscribe(({ user }, before) => {
  if (user?.id !== before.user?.id) useRefreshStatus.setState(useRefreshStatus.getInitialState());
});

const isGone = (fault: unknown) => fault instanceof ApiError && fault.code === "link_not_found";

/** Fetches one link's rows into the books. Rejects when the bank or the server cannot be reached. */
export async function fetchLink(linkId: string): Promise<Pick<Fetched, "added" | "foreign">> {
  useRefreshStatus.setState({ at: Date.now() });
  try {
    const sync = await bankLinks.sync(linkId);
    noteMessages(linkId, sync);
    const now = new Date();
    const fetched = takeFetched(currentBooks(), linkId, sync, {
      now: now.toISOString(),
      today: localDay(now),
      versionOf,
    });
    await commit(fetched.changes);
    return fetched;
  } catch (fault) {
    if (fault instanceof ApiError) noteMessages(linkId, fault);
    if (!isGone(fault)) throw fault;
    await commit(markLink(currentBooks(), linkId, "disconnected"));
    return { added: 0, foreign: 0 };
  }
}

/** Has the server drop the credentials of links whose accounts were all removed. A failure waits for the next refresh. */
export async function dropAbandonedLinks(): Promise<void> {
  await Promise.allSettled(
    abandonedLinks(currentBooks()).map(async (linkId) => {
      await bankLinks.remove(linkId).catch((fault: unknown) => (isGone(fault) ? undefined : Promise.reject(fault)));
      await commit(forgetLink(currentBooks(), linkId));
    }),
  );
}

async function refresh(): Promise<RefreshOutcome> {
  // Another device may have relinked, removed an account or made a rule.
  await syncNow();
  if (!useBooksStatus.getState().complete) return { added: 0, failed: false };
  const links = linksInUse(currentBooks());
  if (!useSyncStatus.getState().online) return { added: 0, failed: links.length > 0 };
  const [results] = await Promise.all([Promise.allSettled(links.map(fetchLink)), dropAbandonedLinks()]);
  return {
    added: results.reduce((sum, result) => sum + (result.status === "fulfilled" ? result.value.added : 0), 0),
    failed: results.some(({ status }) => status === "rejected"),
  };
}

let running: Promise<RefreshOutcome> | undefined;

/** Syncs, then fetches every linked account. It never rejects, and calls made meanwhile share the one refresh. */
export function refreshLinkedAccounts(): Promise<RefreshOutcome> {
  if (running) return running;
  useRefreshStatus.setState({ refreshing: true });
  running = refresh().then((outcome) => {
    running = undefined;
    useRefreshStatus.setState({ refreshing: false, failed: outcome.failed });
    return outcome;
  });
  return running;
}
