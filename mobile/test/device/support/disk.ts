import type { KeyValues } from "@/lib/sync/ports";

/** A device's storage, which can fill up, and under which the app can be killed. */
export class Disk {
  readonly values: Map<string, string>;
  writes = 0;
  /** How many more values fit. */
  room = Infinity;
  /** How many more writes the app lives to make. Removing one key is one write. */
  writesBeforeDeath = Infinity;

  constructor(values: Record<string, string> = {}) {
    this.values = new Map(Object.entries(values));
  }

  get isDead() {
    return this.writesBeforeDeath < 0;
  }

  readonly storage: KeyValues<string> = {
    keys: async () => [...this.values.keys()],
    get: async (key) => this.values.get(key),
    set: async (key, value) => {
      this.spendWrite();
      if (this.room-- <= 0) throw new Error("database or disk is full");
      this.values.set(key, value);
    },
    remove: async (keys) => {
      for (const key of keys) {
        this.spendWrite();
        this.values.delete(key);
      }
    },
  };

  keysLike(pattern: RegExp) {
    return [...this.values.keys()].filter((key) => pattern.test(key));
  }

  damage(key: string) {
    this.values.set(key, this.values.get(key).slice(0, -8));
  }

  snapshot() {
    return Object.fromEntries(this.values);
  }

  private spendWrite() {
    if (--this.writesBeforeDeath < 0) throw new Error("The app was killed");
    this.writes++;
  }
}
