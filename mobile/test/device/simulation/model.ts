import assert from "node:assert/strict";

/** One thing that a write said of a record: a life, or some contents. */
interface Fact {
  id: string;
  life?: number;
  contents?: { writeId: string; updatedAt: string; createdAt: string };
  /** The device that acknowledged it, for as long as that device is bound to have it. */
  keeper?: string;
  wasSent?: boolean;
  isOnServer?: boolean;
  isInBackup?: boolean;
  mayBeErased?: boolean;
}

const isOwed = (fact: Fact) => !fact.mayBeErased && (fact.isOnServer || fact.keeper !== undefined);

/**
 * What the books may be once all is quiet. A fact is owed while the server or the device that acknowledged it has
 * escaped the faults that may destroy it. The outcome must be made of facts, and be no older than any that is owed.
 */
export class Model {
  private facts: Fact[] = [];
  /** The records that had been deleted when a month last passed. */
  private erasable = new Set<string>();

  /** A write without a keeper was under way when its app died, so it may count or not. */
  wrote(keeper: string | undefined, before, after) {
    const { id, life, data } = after;
    if (life !== before?.life) this.facts.push({ id, life, keeper });
    if (data.writeId !== before?.data?.writeId) this.facts.push({ id, contents: data, keeper });
  }

  serverTook(operation) {
    const life = operation.record?.life ?? operation.life;
    for (const fact of this.facts) {
      const matches = fact.contents ? fact.contents.writeId === operation.record?.writeId : fact.life === life;
      if (fact.id === operation.id && matches) fact.wasSent = fact.isOnServer = true;
    }
  }

  serverBackedUp() {
    for (const fact of this.facts) fact.isInBackup = fact.isOnServer;
  }

  serverRestored() {
    for (const fact of this.facts) fact.isOnServer = fact.isInBackup;
  }

  deviceLostAll(keeper: string) {
    for (const fact of this.facts) if (fact.keeper === keeper) fact.keeper = undefined;
  }

  /** What is still queued is in the journal too, and stays owed. */
  deviceLostShard(keeper: string) {
    for (const fact of this.facts) if (fact.keeper === keeper && fact.wasSent) fact.keeper = undefined;
  }

  monthPassed() {
    this.erasable = new Set(this.facts.filter(({ life }) => life > 0).map(({ id }) => id));
    for (const fact of this.facts) if (fact.contents && this.erasable.has(fact.id)) fact.mayBeErased = true;
  }

  ids() {
    return [...new Set(this.facts.map(({ id }) => id))];
  }

  /** The part of a version on which every device and the server must agree. */
  essenceOf(version) {
    if (!version) return undefined;
    const mayBeErased = version.life % 2 === 1 && this.erasable.has(version.id);
    return { life: version.life, withdrawn: Boolean(version.withdrawn), data: mayBeErased ? null : version.data };
  }

  check(id: string, outcome) {
    const facts = this.facts.filter((fact) => fact.id === id);
    const owed = facts.filter(isOwed);
    if (!outcome) return assert.deepEqual(owed, [], `${id} was lost`);

    assert.ok(
      facts.some(({ life }) => life === outcome.life),
      `${id} was deleted or brought back by no one`,
    );
    assert.ok(!owed.some(({ life }) => life > outcome.life), `a deletion or restore of ${id} was lost`);
    if (!outcome.data) {
      assert.equal(outcome.life % 2, 1, `${id} is live without contents`);
      return assert.ok(this.erasable.has(id) || !owed.some(({ contents }) => contents), `${id} was erased too soon`);
    }

    const written = facts.find(({ contents }) => contents?.writeId === outcome.data.writeId);
    assert.deepEqual(outcome.data, written?.contents, `${id} holds what no one saved`);
    // Of two automatic creations, the earlier one stands.
    const rank = ({ updatedAt, createdAt }) => Date.parse(updatedAt) || -Date.parse(createdAt);
    const lost = owed.find(({ contents }) => contents && rank(contents) > rank(outcome.data));
    assert.equal(lost, undefined, `an edit of ${id} was lost`);
  }
}
