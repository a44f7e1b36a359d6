import { aTransaction, button, expect, field, goTo, PASSWORD, storedRecords, test, text } from "./support";
import { fillIn, saveEntry } from "./support/entry";

const unsorted = (...descriptions) =>
  descriptions.map((description, index) =>
    aTransaction({ description, date: `2026-12-${20 - index}`, classification: "unsorted", categoryId: null }),
  );

const row = (page, description) => button(page, new RegExp(`^${description}, `));
const markPersonal = (page, description) => button(page, `Mark ${description} Personal`).click();

/** Cuts the page off from the API only, so that it can still be reloaded. */
const cutOffApi = (context) => context.route(/\/(sync|records|auth)\b/, (route) => route.abort());

async function classificationsOn(page, token) {
  const rows = await storedRecords(page, token);
  return Object.fromEntries(rows.map(({ description, classification }) => [description, classification]));
}

/** Every key and value that the origin holds, as text, and whether each key could be read out. */
function storedInBrowser(page) {
  return page.evaluate(async () => {
    const result = (request) => new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const stored = [...Object.entries(localStorage), ...Object.entries(sessionStorage), ["cookie", document.cookie]];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
        values.forEach((value, at) => {
          const isKey = value instanceof CryptoKey;
          stored.push([keys[at], isKey ? `extractable: ${value.extractable}` : new TextDecoder().decode(value)]);
        });
      }
      database.close();
    }
    return Object.fromEntries(stored);
  });
}

test("acceptance 8: a transaction added offline reaches a second device within 5 s of reconnecting", async ({
  page,
  context,
  openBooks,
  anotherDevice,
}) => {
  const { email } = await openBooks({ transactions: [aTransaction({ description: "Paper" })] });
  const other = await anotherDevice(email);
  for (const device of [page, other]) {
    await goTo(device, "Transactions");
    await expect(row(device, "Paper")).toBeVisible();
  }

  await context.setOffline(true);
  await button(page, "Add transaction").click();
  await fillIn(page, { "Amount, tax included": "42", Description: "Ferry" });
  await saveEntry(page);
  await expect(row(page, "Ferry")).toBeVisible();
  await expect(text(page, "Offline · 1 change waiting")).toBeVisible();
  await expect(row(other, "Ferry")).toBeHidden();

  await context.setOffline(false);
  await expect(row(other, "Ferry")).toBeVisible({ timeout: 5_000 });
  await expect(text(page, /^Offline/)).toBeHidden();
});

test("a reload without the server keeps the books and the queue", async ({ page, context, openBooks }) => {
  const { token } = await openBooks({ transactions: unsorted("Bakery", "Cinema") });
  await expect(row(page, "Cinema")).toBeVisible();
  await cutOffApi(context);
  await markPersonal(page, "Bakery");
  await expect(text(page, "Offline · 1 change waiting")).toBeVisible();

  await page.reload();
  await expect(text(page, "Offline · 1 change waiting")).toBeVisible();
  await expect(row(page, "Cinema")).toBeVisible();
  await expect(row(page, "Bakery")).toBeHidden();
  await context.unrouteAll();
  await expect.poll(() => classificationsOn(page, token)).toEqual({ Bakery: "personal", Cinema: "unsorted" });
});

test("two tabs on one cache both work offline, follow each other, and lose nothing", async ({
  page,
  context,
  openBooks,
}) => {
  const { token } = await openBooks({ transactions: unsorted("Bakery", "Cinema", "Florist", "Garage") });
  await expect(row(page, "Garage")).toBeVisible();
  await cutOffApi(context);
  const other = await context.newPage();
  await other.goto("/");

  for (const [acting, watching, description] of [
    [page, other, "Bakery"],
    [other, page, "Cinema"],
    [page, other, "Florist"],
  ]) {
    await expect(row(watching, description)).toBeVisible();
    await markPersonal(acting, description);
    await expect(row(watching, description)).toBeHidden();
  }
  await expect(text(other, "Offline · 3 changes waiting")).toBeVisible();

  // The tab that is left sends the queue without being touched.
  await page.close();
  await context.unrouteAll();
  await expect
    .poll(() => classificationsOn(page, token))
    .toEqual({ Bakery: "personal", Cinema: "personal", Florist: "personal", Garage: "unsorted" });
});

test("a tab takes the cache from one that the browser has put to sleep", async ({ page, context, openBooks }) => {
  await openBooks({ transactions: unsorted("Bakery", "Cinema", "Florist") });
  await expect(row(page, "Florist")).toBeVisible();
  await cutOffApi(context);
  await markPersonal(page, "Bakery");
  await expect(text(page, "Offline · 1 change waiting")).toBeVisible();
  const sleeper = await context.newCDPSession(page);
  await sleeper.send("Debugger.enable");
  await sleeper.send("Debugger.pause");

  const other = await context.newPage();
  await other.goto("/");
  await markPersonal(other, "Cinema");
  await expect(text(other, "Offline · 2 changes waiting")).toBeVisible();
  await sleeper.detach();
  await markPersonal(page, "Florist");
  await expect(text(page, "Offline · 3 changes waiting")).toBeVisible();
});

test("signing out offline clears the browser, and signs its other tab out", async ({ page, context, openBooks }) => {
  await openBooks({ transactions: unsorted("Bakery") });
  await expect(row(page, "Bakery")).toBeVisible();
  const other = await context.newPage();
  await other.goto("/");
  await expect(row(other, "Bakery")).toBeVisible();
  await context.setOffline(true);
  await markPersonal(page, "Bakery");
  await expect(text(page, "Offline · 1 change waiting")).toBeVisible();
  await goTo(page, "More");
  await button(page, /^Settings/).click();
  await button(page, "Sign out").click();
  await button(page.getByRole("alertdialog").or(page.getByRole("dialog")), "Sign out").click();

  for (const tab of [page, other]) await expect(field(tab, "E-mail")).toBeVisible();
  expect(Object.keys(await storedInBrowser(page)).filter((key) => /^(books\/|secrets\/|cache$)/.test(key))).toEqual([]);
});

test("a 401 leads to sign-in, and the queue is sent after it", async ({ page, context, server, openBooks }) => {
  const { email, token } = await openBooks({ transactions: unsorted("Bakery") });
  await expect(row(page, "Bakery")).toBeVisible();
  const { authorization } = (await page.waitForRequest(/\/sync\?/)).headers();
  await context.setOffline(true);
  await markPersonal(page, "Bakery");
  await expect(text(page, "Offline · 1 change waiting")).toBeVisible();
  await fetch(`${server.url}/auth/logout`, { method: "POST", headers: { authorization } });
  await context.setOffline(false);

  await expect(text(page, "You were signed out.")).toBeVisible();
  expect(await classificationsOn(page, token)).toEqual({ Bakery: "unsorted" });
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Sign in").click();
  await expect(text(page, "All sorted")).toBeVisible();
  await expect.poll(() => classificationsOn(page, token)).toEqual({ Bakery: "personal" });
});

test("an unsent change that was lost with the key is told once", async ({ page, context, openBooks }) => {
  await openBooks({ transactions: unsorted("Bakery") });
  await expect(row(page, "Bakery")).toBeVisible();
  await context.route("**/records/**", (route) => route.abort());
  await markPersonal(page, "Bakery");
  await expect(text(page, "Offline · 1 change waiting")).toBeVisible();
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open("books");
        opening.onsuccess = () => {
          opening.result.transaction("keys", "readwrite").objectStore("keys").delete("cache").onsuccess = resolve;
        };
      }),
  );
  await page.reload();

  const notice = page.getByRole("button", { name: /could not be read/ });
  await expect(notice).toBeVisible();
  await expect(row(page, "Bakery")).toBeVisible();
  await notice.click();
  await expect(notice).toBeHidden();
});

test("no description, address or token can be read in the browser's storage", async ({ page, context, openBooks }) => {
  const { email } = await openBooks({ transactions: unsorted("Marker7391") });
  const { authorization } = (await page.waitForRequest(/\/sync\?/)).headers();
  await context.setOffline(true);
  await markPersonal(page, "Marker7391");
  await expect(text(page, "Offline · 1 change waiting")).toBeVisible();

  const stored = await storedInBrowser(page);
  expect(Object.keys(stored).join()).toMatch(/journal.*shard/);
  expect([stored.cache, stored.secrets]).toEqual(["extractable: false", "extractable: false"]);
  for (const secret of ["Marker7391", "Test Studio", email, authorization.replace("Bearer ", "")]) {
    expect(JSON.stringify(stored)).not.toContain(secret);
  }
});
