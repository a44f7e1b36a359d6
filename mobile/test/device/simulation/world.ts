import assert from "node:assert/strict";
import { assembleBooks } from "@tracker/core/books/assemble";
import { autoCreate } from "@tracker/core/books/change";
import { idOf } from "@tracker/core/sync/step";
import { ApiError, unreachable } from "@/lib/api/api-error";
import { NotSavedError } from "@/lib/sync/recorder";
import { aBusiness } from "../../../../core/test/support/records";
import { seededRandom } from "../../../../scripts/support/generated-books";
import type { SyncServer } from "../support/sync-server";
import { TestDevice } from "../support/test-device";
import { Model } from "./model";

const EMAIL = "owner@example.com";

export class Client extends TestDevice {
  name: string;
  token: string;
  skew = 0;
  /** It has heard the server's time since its clock was last changed, and has not been restarted. */
  knowsTheTime = false;
  receipts = [];
  /** Runs once, after the server has committed a request and before its reply arrives. */
  inFlight?: () => Promise<unknown>;

  override start() {
    this.knowsTheTime = false;
    this.receipts = [];
    super.start();
  }
}

/** Three real engines and the real server, with a model that watches what they acknowledge. */
export class World {
  model = new Model();
  hasBackup = false;
  readonly clients: Client[];
  readonly random: () => number;

  constructor(
    readonly server: SyncServer,
    seed: number,
  ) {
    this.random = seededRandom(seed);
    this.clients = ["A", "B", "C"].map((name) => {
      const client = new Client({ randomMark: () => this.below(2 ** 32).toString(16) });
      return Object.assign(client, { name, now: () => server.now + client.skew, remote: this.remoteFor(client) });
    });
  }

  below(limit: number) {
    return Math.floor(this.random() * limit);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)];
  }

  /** As the app does after a 401: the same user keeps the cache, and another does not. */
  async signIn(client: Client, email = EMAIL) {
    const { token, user } = await this.server.signIn(email);
    Object.assign(client, { token, userId: user.id });
    await client.open();
  }

  async signEveryoneIn() {
    for (const client of this.clients) await this.signIn(client);
    await this.clients[0].commit(autoCreate("business", aBusiness()));
  }

  /** Faults that the action itself arranged are expected. Any other is a bug. */
  async sync(client: Client) {
    try {
      await client.engine.sync();
    } catch (fault) {
      const isArranged = fault instanceof ApiError ? fault.code === "unreachable" || fault.status === 401 : false;
      if (!isArranged && !client.disk.isDead && client.disk.room > 0) throw fault;
    }
  }

  async commit(client: Client, changes) {
    const receipt = await this.watchStep(client, changes.map(idOf), () => client.engine.commit(changes));
    if (receipt) client.receipts.push(receipt);
  }

  /** Tells the model what a step did. Resolves with nothing if the step was not acknowledged. */
  async watchStep<Result>(client: Client, ids: string[], step: () => Promise<Result>): Promise<Result | undefined> {
    const versions = () => ids.map((id) => client.engine.versionOf("transaction", id));
    const before = versions();
    const saving = step();
    const after = versions();
    const tell = (keeper) =>
      after.forEach((one, at) => one !== before[at] && this.model.wrote(keeper, before[at], one));
    try {
      const result = await saving;
      tell(client.name);
      return result;
    } catch (fault) {
      if (!(fault instanceof NotSavedError)) throw fault;
      assert.deepEqual(versions(), before, "a failed save stayed on screen");
      if (!client.disk.isDead) return undefined;
      tell(undefined);
      await client.open();
      const isKept = (version, at) =>
        version?.life === after[at].life && version.data?.writeId === after[at].data.writeId;
      const kept = versions().flatMap((version, at) => (after[at] === before[at] ? [] : isKept(version, at)));
      assert.ok(new Set(kept).size <= 1, "a kill left part of a step");
      return undefined;
    }
  }

  /** Ends the faults, lets everyone sync, and checks the outcome, also after a restart. */
  async settle() {
    for (const client of this.clients) {
      client.disk.room = Infinity;
      await this.signIn(client);
    }
    await this.clients[0].commit(autoCreate("business", aBusiness()));
    for (let round = 0; round < 3; round++) for (const { engine } of this.clients) await engine.sync();

    const records = (await this.server.records(this.clients[0].token)).filter(({ type }) => type === "transaction");
    const onServer = new Map(records.map((record) => [record.id, record]));
    const ids = [...new Set([...this.model.ids(), ...onServer.keys()])];
    for (const id of ids) this.model.check(id, onServer.get(id));

    const live = records.filter(({ deleted }) => !deleted).map(({ data }) => data);
    const expected = assembleBooks({ business: aBusiness(), transactions: live });
    for (const client of this.clients) {
      if (client.state.refused.length > 0) await client.engine.discard(client.state.refused);
      await client.engine.fold();
      for (const moment of ["after syncing", "after a restart"]) {
        const { books, waiting, refused, downloaded, unsortedCount } = client.state;
        const label = `${client.name} differs from the server ${moment}`;
        const essences = (versionOf) => ids.map((id) => [id, this.model.essenceOf(versionOf(id))]);
        const held = essences((id) => client.engine.versionOf("transaction", id));
        assert.deepEqual(held, essences(onServer.get.bind(onServer)), label);
        assert.deepEqual([...books.transactionsByMonth], [...expected.transactionsByMonth], label);
        assert.equal(unsortedCount, live.filter(({ classification }) => classification === "unsorted").length);
        assert.deepEqual({ waiting, refused, downloaded }, { waiting: 0, refused: [], downloaded: true });
        await client.open();
      }
      const journal = client.disk.keysLike(new RegExp(`${client.userId}/journal`));
      assert.deepEqual(journal, [], `${client.name} keeps a journal that it no longer needs`);
    }
  }

  private remoteFor(client: Client) {
    const real = this.server.remote(() => client.token);
    const call = async (request: () => Promise<any>) => {
      if (client.disk.isDead) throw unreachable();
      const reply = await request();
      const { inFlight } = client;
      client.inFlight = undefined;
      await inFlight?.();
      return reply;
    };
    return {
      pull: (since, history) => call(() => real.pull(since, history)),
      push: (operations, history) =>
        call(async () => {
          const reply = await real.push(operations, history);
          operations.forEach((one, at) => "error" in reply.body.results[at] || this.model.serverTook(one));
          return reply;
        }),
    };
  }
}
