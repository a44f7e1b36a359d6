import { test as base, expect } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { recordsToUpload, TODAY } from "../../core/test/support/records";
import { shiftClock } from "../../core/test/support/clock";
import { PHONE } from "../../scripts/support/browser";
import { startLocalServer } from "../../scripts/support/local-server";
import { WEB_DIR } from "../../scripts/support/web-build";
import { PASSWORD, signIn } from "../../scripts/support/browser-actions";

// Browser and server both run on from late morning of TODAY in Toronto, so that tests can name their dates.
const CLOCK_SHIFT = Date.parse(`${TODAY}T16:00:00Z`) - Date.now();

/** Sets the clock, and notes what no test may cause: an uncaught error, or a request to another host. */
async function watch(context, serverUrl, faults) {
  await context.addInitScript(shiftClock, CLOCK_SHIFT);
  context.on("weberror", (error) => faults.push(error.error().stack));
  context.on("request", (request) => {
    if (request.url().startsWith("http") && !request.url().startsWith(serverUrl)) faults.push(request.url());
  });
}

/** Runs in the page. A reload before this would download the books again, and lose the address to that wait. */
function isCacheWritten() {
  return new Promise((resolve) => {
    const opening = indexedDB.open("books");
    opening.onsuccess = () => {
      const keys = opening.result.transaction("values").objectStore("values").getAllKeys();
      keys.onsuccess = () => resolve(keys.result.some((key) => String(key).endsWith("/manifest")));
      opening.result.close();
    };
  });
}

/** After this, `page.goto` opens any address. */
export async function signInToStay(page, email) {
  await signIn(page, email);
  await expect.poll(() => page.evaluate(isCacheWritten)).toBe(true);
}

export const test = base.extend<any, any>({
  server: [
    async ({}, provide) => {
      const server = await startLocalServer({ WEB_DIR }, () => Date.now() + CLOCK_SHIFT);
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  context: async ({ context, server }, provide) => {
    const faults = [];
    await watch(context, server.url, faults);
    await provide(context);
    expect(faults).toEqual([]);
  },

  /** Gives a new user these records on the server, and signs `page` in as that user. */
  openBooks: ({ server, page }, provide) =>
    provide(async (records = {}) => {
      const email = `owner-${randomUUID()}@example.com`;
      const { token } = await server.signUp(email, PASSWORD);
      await server.upload(token, recordsToUpload(records));
      await signInToStay(page, email);
      return { email, token };
    }),

  /** Another phone, signed in as the same user. */
  anotherDevice: async ({ browser, server }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async (email) => {
      const context = await browser.newContext({ ...PHONE, baseURL: server.url });
      contexts.push(context);
      await watch(context, server.url, faults);
      const page = await context.newPage();
      await signInToStay(page, email);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export { expect };
