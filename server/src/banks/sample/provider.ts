import type { BankRow } from "@tracker/core/banks/link-wire";
import { plusDays, type Day } from "@tracker/core/calendar/day";
import { earliestDayInCanada } from "../../time";
import { linkIncomplete } from "../bank-file";
import { amountFields, type BankLinkProvider } from "../provider";
import { SAMPLE_ACCOUNTS, SAMPLE_FOREIGN_ACCOUNT } from "./accounts";

interface SampleBank {
  id: string;
  name: string;
  masks: readonly string[];
  /** How many syncs work before the first consent expires. Null for never. */
  consentSyncs: number | null;
}

/** Ids do not depend on the link or the day, so linking it again adds nothing twice. */
function sampleProvider({ id, name: institution, masks, consentSyncs }: SampleBank): BankLinkProvider {
  const accounts = SAMPLE_ACCOUNTS.map((account, index) => ({
    ...account,
    externalId: `${id}-${account.type}`,
    institution,
    mask: masks[index] ?? "",
  }));

  const rowsOf = ({ externalId, rows }: (typeof accounts)[number], linkedOn: Day): BankRow[] =>
    rows.map(([daysBefore, description, cents, currency = "CAD"], index) => ({
      externalId: `${externalId}-${index + 1}`,
      date: plusDays(linkedOn, -daysBefore),
      description,
      ...amountFields(cents),
      currency,
    }));

  return {
    id,
    name: institution,
    asks: { needs: "nothing" },
    complete: ({ update, now }) =>
      update((link) => {
        link.sample ??= { linkedOn: earliestDayInCanada(now()), syncsLeft: consentSyncs };
        if (link.sample.syncsLeft === 0) link.sample.syncsLeft = null;
        return { accounts: accounts.map(({ rows, ...account }) => account), leftOut: [SAMPLE_FOREIGN_ACCOUNT] };
      }),
    sync: ({ update }) =>
      update(({ sample }) => {
        if (!sample) throw linkIncomplete();
        if (sample.syncsLeft === 0) return { status: "needs_reauth" };
        if (sample.syncsLeft !== null) sample.syncsLeft -= 1;
        return {
          status: "active",
          accounts: accounts.map((each) => ({
            externalId: each.externalId,
            transactions: rowsOf(each, sample.linkedOn),
          })),
        };
      }),
  };
}

export const SAMPLE_PROVIDERS = [
  sampleProvider({ id: "sample", name: "Sample bank", masks: ["4821", "7730"], consentSyncs: null }),
  sampleProvider({
    id: "sample-expiring",
    name: "Sample bank (consent expires)",
    masks: ["1164", "9052"],
    consentSyncs: 1,
  }),
];
