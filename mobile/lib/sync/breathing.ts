/** Long work holds the thread for about this long at a time, which leaves a tap answered well within 100 ms. */
const LONGEST_HOLD_MS = 24;

let lastBreathAt = 0;

/** Gives the thread to the screen if it has not had it lately. */
export async function breathe(): Promise<void> {
  if (performance.now() - lastBreathAt < LONGEST_HOLD_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  lastBreathAt = performance.now();
}
