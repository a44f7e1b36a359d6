import { randomBytes } from "node:crypto";
import { edit } from "@tracker/core/books/change";
import { unreachable } from "@/lib/api/api-error";
import { BooksEngine } from "@/lib/sync/engine";
import type { Remote } from "@/lib/sync/ports";
import { sealedVault } from "@/lib/sync/vault";
import { aBusiness } from "../../../../core/test/support/records";
import { Disk } from "./disk";
import { nodeCipher } from "./node-cipher";
import { START } from "./sync-server";

const NO_SERVER: Remote = { pull: () => Promise.reject(unreachable()), push: () => Promise.reject(unreachable()) };

/** The app's engine on a disk, a key and a clock that outlive it. */
export class TestDevice {
  engine: BooksEngine;
  userId = "user-1";
  disk = new Disk();
  key = randomBytes(32);
  remote = NO_SERVER;
  now = () => START;
  randomMark = () => randomBytes(6).toString("hex");
  onChange = () => undefined;

  constructor(fields: Partial<TestDevice> = {}) {
    Object.assign(this, fields);
  }

  static async withBusiness(fields: Partial<TestDevice> = {}) {
    const device = await new TestDevice(fields).open();
    await device.commit(edit("business", aBusiness()));
    return device;
  }

  /** Starts the app, as after a kill if it was running. */
  start() {
    this.engine?.abandon();
    this.disk.writesBeforeDeath = Infinity;
    this.engine = new BooksEngine({
      userId: this.userId,
      vault: sealedVault(this.disk.storage, nodeCipher(this.key)),
      remote: { pull: (...call) => this.remote.pull(...call), push: (...call) => this.remote.push(...call) },
      host: { now: () => this.now(), randomMark: this.randomMark, breathe: async () => undefined },
      onChange: () => this.onChange(),
    });
  }

  async open() {
    this.start();
    await this.engine.loaded;
    return this;
  }

  commit(...changes) {
    return this.engine.commit(changes);
  }

  get state() {
    return this.engine.state();
  }

  get transactions() {
    return [...(this.state.books?.transactionsByMonth.values() ?? [])].flat();
  }

  transaction(id: string) {
    return this.transactions.find((transaction) => transaction.id === id);
  }
}
