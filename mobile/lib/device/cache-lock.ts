interface CacheHolder {
  /** The cache is now this holder's alone. */
  onGained(): void;
  /** Another wants the cache, and gets it once this resolves. */
  onAsked(): Promise<void>;
  /** Another has taken the cache, after waiting in vain. */
  onTaken(): void;
  /** Another has the cache and has written to it. */
  onWrittenElsewhere(): void;
}

export interface CacheLock {
  /** Asks for the cache back. */
  claim(): void;
  /** Tells the others that the cache was written to. */
  announce(): void;
  release(): void;
}

/** A phone runs one copy of the app, which has the cache from the start. */
export function lockCache(holder: CacheHolder): CacheLock {
  holder.onGained();
  return { claim: () => undefined, announce: () => undefined, release: () => undefined };
}
