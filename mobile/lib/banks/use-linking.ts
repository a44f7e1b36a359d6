import type { Account } from "@tracker/core/records/account";
import { useMemo, useState } from "react";
import { ApiError } from "../api/api-error";
import { bankLinks } from "../api/links";
import { finishLink, type LinkOutcome, type StartedLink } from "./link";
import type { Institution } from "./provider";

type Step =
  | { name: "opening" }
  | { name: "choosing"; institutions: Institution[] }
  | { name: "token"; link: StartedLink }
  | { name: "linked"; outcome: LinkOutcome };

type Move = () => Promise<Step>;

interface Linking {
  step: Step;
  busy: boolean;
  failed?: { problem: string; bankMessages?: string[]; move: Move };
}

const finish = async (link: StartedLink, token?: string): Promise<Step> => ({
  name: "linked",
  outcome: await finishLink(link, token),
});

async function start(institutionId: string, linkId?: string): Promise<Step> {
  const link = { ...(await bankLinks.start(institutionId, linkId)), institutionId };
  return link.needs === "setup_token" ? { name: "token", link } : finish(link);
}

async function open(relinked: Account | undefined): Promise<Step> {
  if (relinked?.institutionId) return start(relinked.institutionId, relinked.linkId);
  return { name: "choosing", institutions: await bankLinks.institutions() };
}

/** The steps of linking a bank, or of relinking that of an account. A failed move leaves the step as it was. */
export function useLinking(relinked: Account | undefined) {
  const [{ step, busy, failed }, setLinking] = useState<Linking>({ step: { name: "opening" }, busy: false });

  const { make, begin } = useMemo(() => {
    async function make(move: Move): Promise<void> {
      setLinking((now) => ({ step: now.step, busy: true }));
      try {
        setLinking({ step: await move(), busy: false });
      } catch (fault) {
        const { code: problem = "unknown", bankMessages }: Partial<ApiError> = fault instanceof ApiError ? fault : {};
        setLinking((now) => ({ step: now.step, busy: false, failed: { problem, bankMessages, move } }));
      }
    }
    return { make, begin: () => void make(() => open(relinked)) };
  }, [relinked]);

  return {
    step,
    busy,
    problem: failed?.problem,
    bankMessages: failed?.bankMessages,
    begin,
    choose: (institutionId: string) => make(() => start(institutionId)),
    submitToken: (link: StartedLink, token: string) => make(() => finish(link, token)),
    retry: () => failed && make(failed.move),
  };
}
