import { foldText } from "@tracker/core/text/fold";
import type { KnownAccount } from "../bank-state";
import type { FetchedAccount } from "./account-set";
import { signatureOf } from "./ledger";

const AGREEMENT_NEEDED = 0.6;
const ROWS_THAT_PROVE = 3;

type Rows = readonly { date: string; cents: number }[];

/** Compares two accounts' rows by day and amount, over the days that both lists span. */
function compareRows(known: Rows, fetched: Rows): { shared: number; compared: number } {
  const within = (rows: Rows, others: Rows) => {
    const days = others.map(({ date }) => date).sort();
    const [first = "", last = ""] = [days[0], days.at(-1)];
    return rows.filter(({ date }) => first <= date && date <= last).map(signatureOf);
  };
  const [ours, theirs] = [within(known, fetched), within(fetched, known)];
  const compared = Math.max(ours.length, theirs.length);
  const shared = theirs.filter((signature) => {
    const index = ours.indexOf(signature);
    if (index >= 0) ours.splice(index, 1);
    return index >= 0;
  }).length;
  return { shared, compared };
}

/**
 * Zero when they are not known to be one account, and higher the surer it is. Wrongly keeping two apart doubles the
 * books and wrongly joining them mixes two accounts, so rows outrank names in both directions.
 */
function likeness(known: KnownAccount, fetched: FetchedAccount, linkId: string | null, tokenHash: string): number {
  const sameSource = known.sourceId === fetched.sourceId;
  if (sameSource && known.tokenHash === tokenHash) return Number.MAX_SAFE_INTEGER;

  const { shared, compared } = compareRows(known.rows, fetched.rows);
  if (compared >= 2 && shared * 2 < compared) return 0;

  const onThisLink = known.linkId === linkId;
  const bothNumbered = known.mask !== "" && fetched.mask !== "";
  const sameNumber = bothNumbered && known.mask === fetched.mask;
  const otherNumber = bothNumbered && !sameNumber;
  const sameName = foldText(known.name) === foldText(fetched.name);
  const sameBank = onThisLink || foldText(known.institution) === foldText(fetched.institution);
  // Two logins at one bank can each have a "Visa", so a name alone takes no account from another link.
  const nameSuffices = sameName && (onThisLink || known.linkId === null);

  const rowsNeeded = sameBank && !otherNumber && (onThisLink || sameName) ? 1 : ROWS_THAT_PROVE;
  const byRows = shared >= rowsNeeded && shared >= compared * AGREEMENT_NEEDED;
  const byLabel = sameBank && !otherNumber && (sameNumber || sameSource || nameSuffices);
  if (!byRows && !byLabel) return 0;
  return (
    (byRows ? shared * 16 : 0) +
    Number(sameNumber) * 8 +
    Number(sameName) * 4 +
    Number(sameSource) * 2 +
    Number(onThisLink)
  );
}

/** Pairs fetched accounts, by source id, with known ones: one to one, surest first, and after any pairs in `earlier`. */
export function matchAccounts(
  candidates: readonly KnownAccount[],
  fetchedAccounts: readonly FetchedAccount[],
  { linkId, tokenHash }: Pick<KnownAccount, "linkId" | "tokenHash">,
  earlier: ReadonlyMap<string, KnownAccount> = new Map(),
): Map<string, KnownAccount> {
  const pairs = fetchedAccounts
    .flatMap((fetched) =>
      candidates.map((known) => ({ fetched, known, score: likeness(known, fetched, linkId, tokenHash) })),
    )
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  const matches = new Map(earlier);
  for (const { fetched, known } of pairs) {
    if (!matches.has(fetched.sourceId) && ![...matches.values()].includes(known)) matches.set(fetched.sourceId, known);
  }
  return matches;
}

/** Points a known account at what the aggregator now calls it. */
export function followSource(known: KnownAccount, { rows, ...labels }: FetchedAccount, tokenHash: string): void {
  // A row's id means something only under the account and the token that it came with.
  if (known.sourceId !== labels.sourceId || known.tokenHash !== tokenHash) {
    for (const row of known.rows) row.sourceId = null;
  }
  Object.assign(known, labels, { tokenHash, missing: false });
}
