import { expect, type Locator, type Page } from "@playwright/test";
import { cachedBy } from "@tracker/core/books/cached";

export const PASSWORD = "a long test password";

// Screens under the current one stay in the page. Roles skip them, and these helpers do too.

const exactly = (name: string | RegExp) => ({ name, exact: typeof name === "string" });

export const button = (scope: Page | Locator, name: string | RegExp) => scope.getByRole("button", exactly(name));
export const choice = (scope: Page | Locator, name: string | RegExp) => scope.getByRole("radio", exactly(name));
export const field = (scope: Page | Locator, label: string | RegExp) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (scope: Page | Locator, words: string | RegExp) => scope.getByText(words).filter({ visible: true });
export const headline = (page: Page) => page.getByTestId("headline").filter({ visible: true });

/** A row of workings, by its label and figure: `working(page, "Net owed: $30.00")`. */
export const working = field;

export const place = (page: Page, name: string | RegExp) =>
  page.getByRole("tab", exactly(name)).or(page.getByRole("link", exactly(name)));

/** Opens a tab on a phone, or a sidebar entry on a wide screen. */
export const goTo = (page: Page, name: string) => place(page, name).click();

export async function signIn(page: Page, email: string) {
  await page.goto("/");
  await field(page, /^(E-mail|Courriel)$/).fill(email);
  await field(page, /^(Password|Mot de passe)$/).fill(PASSWORD);
  await button(page, /^(Sign in|Se connecter)$/).click();
  await expect(place(page, /^(Inbox|À trier)$/)).toBeVisible({ timeout: 60_000 });
}

const touchScreenOf = cachedBy((page: Page) => page.context().newCDPSession(page));

/** Puts a finger at a point, or lifts it. One session serves a page, since closing one keeps the page busy. */
export async function touch(page: Page, type: "touchStart" | "touchMove" | "touchEnd", at?: { x: number; y: number }) {
  const session = await touchScreenOf(page);
  await session.send("Input.dispatchTouchEvent", { type, touchPoints: at ? [at] : [] });
}

export async function boxOf(target: Locator) {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error("There is nothing to touch on the screen.");
  return box;
}

/** Drags one finger across a row. Playwright has no swipe of its own. */
export async function swipe(row: Locator, towards: "left" | "right", distance = 200) {
  const box = await boxOf(row);
  const sign = towards === "right" ? 1 : -1;
  const point = (step: number) => ({
    x: box.x + box.width / 2 + sign * distance * (step / 8 - 0.5),
    y: box.y + box.height / 2,
  });
  await touch(row.page(), "touchStart", point(0));
  for (let step = 1; step <= 8; step++) await touch(row.page(), "touchMove", point(step));
  await touch(row.page(), "touchEnd");
}
