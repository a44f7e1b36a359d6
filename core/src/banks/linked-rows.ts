import type { Books } from "../books/books";
import { autoEdit, type Change } from "../books/change";
import type { Day } from "../calendar/day";
import { derivedId } from "../records/derived-id";
import { calendarDay, positiveCents } from "../records/fields";
import { arrive, canArrive, type VersionLookup } from "./arriving-row";
import { fitDescription } from "./bank-text";
import type { BankRow, LinkSync } from "./link-wire";
import { accountsOnLink, markLink } from "./linked-accounts";

export interface Fetched {
  readonly changes: Change[];
  readonly added: number;
  /** Rows that are not in Canadian dollars. */
  readonly foreign: number;
}

interface Occasion {
  readonly now: string;
  readonly today: Day;
  readonly versionOf: VersionLookup;
}

/** A row dated after the device's today is offered again at a later refresh. */
const canBeKept = ({ date, amountCents }: BankRow, today: Day) =>
  date <= today && calendarDay.safeParse(date).success && positiveCents.safeParse(amountCents).success;

/** A row's id comes from its account and the bank's own id, so it is taken once however often it is fetched. */
export function takeFetched(
  books: Books,
  linkId: string,
  sync: LinkSync,
  { now, today, versionOf }: Occasion,
): Fetched {
  if (sync.status === "needs_reauth") return { changes: markLink(books, linkId, sync.status), added: 0, foreign: 0 };
  const statuses: Change[] = [];
  const arrivals = new Map<string, Change>();
  let foreign = 0;
  for (const account of accountsOnLink(books, linkId)) {
    const rows = sync.accounts.find(({ externalId }) => externalId === account.externalId)?.transactions;
    const status = rows
      ? ({ linkStatus: "active", lastSyncAt: now } as const)
      : ({ linkStatus: "disconnected" } as const);
    statuses.push(autoEdit("account", { ...account, ...status }));
    for (const row of rows ?? []) {
      const { externalId, date, amountCents, direction } = row;
      const id = derivedId("bank", account.id, externalId);
      if (row.currency !== "CAD") foreign++;
      else if (!arrivals.has(id) && canArrive(versionOf("transaction", id)) && canBeKept(row, today)) {
        const description = fitDescription(row.description);
        const arriving = { id, accountId: account.id, externalId, date, description, amountCents, direction };
        arrivals.set(id, arrive(books, arriving, "linked"));
      }
    }
  }
  return { changes: [...statuses, ...arrivals.values()], added: arrivals.size, foreign };
}
