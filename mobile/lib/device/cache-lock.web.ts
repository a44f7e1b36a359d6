import type * as phone from "./cache-lock";

const NAME = "books-cache";
const ASK_EVERY_MS = 250;
/** A tab that the browser has put to sleep never answers. */
const TAKE_AFTER_SILENCE_MS = 2_500;
const QUIET_MS = 200;
const SIGNS_OF_USE = ["focus", "pointerdown", "keydown", "visibilitychange"];

/**
 * One tab at a time writes the cache: the one in use. Touching another tab asks for it, and a tab that has handed it
 * over waits in line, so that it carries on with the queue when the other closes.
 */
export const lockCache: typeof phone.lockCache = (holder) => {
  const channel = new BroadcastChannel(NAME);
  let inLine: AbortController | undefined;
  let letGo: (() => void) | undefined;
  let asking: ReturnType<typeof setInterval> | undefined;
  let quiet: ReturnType<typeof setTimeout> | undefined;
  let lastAnswerAt = 0;
  let isHandingOver = false;
  let isReleased = false;

  function stopAsking() {
    clearInterval(asking);
    asking = undefined;
  }

  function hold() {
    inLine = undefined;
    stopAsking();
    if (isReleased) return undefined;
    const held = new Promise<void>((resolve) => (letGo = resolve));
    holder.onGained();
    return held;
  }

  function request(steal = false) {
    inLine?.abort();
    inLine = steal ? undefined : new AbortController();
    const signal = inLine?.signal;
    navigator.locks.request(NAME, { signal, steal }, hold).catch(() => {
      if (signal?.aborted || isReleased) return;
      letGo = undefined;
      holder.onTaken();
      request();
    });
  }

  function claim() {
    if ((letGo && !isHandingOver) || asking || isReleased) return;
    lastAnswerAt = performance.now();
    channel.postMessage("wanted");
    asking = setInterval(() => {
      if (performance.now() - lastAnswerAt < TAKE_AFTER_SILENCE_MS || letGo) return channel.postMessage("wanted");
      stopAsking();
      request(true);
    }, ASK_EVERY_MS);
  }

  async function giveWay() {
    if (isHandingOver) return channel.postMessage("finishing");
    // A tab that is only waiting goes to the back of the line, behind the one that asks.
    if (!letGo) return asking ? undefined : request();
    isHandingOver = true;
    await holder.onAsked();
    isHandingOver = false;
    letGo?.();
    letGo = undefined;
    if (!isReleased) request();
  }

  function followWrites() {
    clearTimeout(quiet);
    // A hidden tab catches up when it is shown and claims the cache.
    quiet = setTimeout(() => letGo || document.hidden || holder.onWrittenElsewhere(), QUIET_MS);
  }

  channel.onmessage = ({ data }) => {
    if (data === "wanted") void giveWay();
    else if (data === "written") followWrites();
    else lastAnswerAt = performance.now();
  };

  const listening = new AbortController();
  const onUse = () => document.hidden || claim();
  for (const sign of SIGNS_OF_USE) window.addEventListener(sign, onUse, { capture: true, signal: listening.signal });
  request();
  claim();

  return {
    claim,
    announce: () => isReleased || channel.postMessage("written"),
    release() {
      isReleased = true;
      listening.abort();
      clearTimeout(quiet);
      stopAsking();
      inLine?.abort();
      letGo?.();
      channel.close();
    },
  };
};
