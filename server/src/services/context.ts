import type { Keyring } from "../crypto/keyring";
import type { Engine } from "../db/schema";
import type { Clock } from "../time";

/** What every service works with. Nothing else outlives a request, so any process can serve any call. */
export interface Context extends Pick<Engine, "db" | "scrub"> {
  readonly keyring: Keyring;
  readonly now: Clock;
}
