import { assembleBooks } from "@tracker/core/books/assemble";
import { idOf, versionAfter, versionAfterUndo } from "@tracker/core/sync/step";
import { isDeleted } from "@tracker/core/sync/version";
import { aBusiness, anAccount, TODAY } from "./records";

const OCCASION = { now: `${TODAY}T16:00:00.000Z`, today: TODAY, mark: "test" };

/** Records that take changes by the store's own rules, deleted ones included. */
export function aLedger({ accounts = [anAccount()], transactions = [], rules = [], repeats = [] } = {}) {
  const versions = new Map();
  const put = (version) => version && versions.set(version.id, version);
  for (const [type, records] of Object.entries({
    account: accounts,
    transaction: transactions,
    rule: rules,
    repeat: repeats,
  })) {
    for (const data of records) put({ type, id: data.id, life: 0, data });
  }
  const live = (type) =>
    [...versions.values()].filter((each) => each.type === type && !isDeleted(each)).map(({ data }) => data);
  return {
    live,
    versionOf: (_type, id) => versions.get(id),
    books: () =>
      assembleBooks({
        business: aBusiness(),
        accounts: live("account"),
        transactions: live("transaction"),
        rules: live("rule"),
        repeats: live("repeat"),
      }),
    commit: (changes) =>
      changes.flatMap((change) => {
        const before = versions.get(idOf(change));
        const after = versionAfter(change, before, OCCASION);
        return put(after) ? { before, after } : [];
      }),
    undo: (effects) =>
      effects.forEach((effect) => put(versionAfterUndo(effect, versions.get(effect.after.id), OCCASION))),
  };
}
