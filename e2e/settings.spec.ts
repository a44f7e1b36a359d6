import { readFileSync } from "node:fs";
import { aTransaction, button, choice, expect, expectAccessible, field, goTo, signIn, test, text } from "./support";

test("the profile is edited, asks before losing changes, and needs the day on which registration ended", async ({
  page,
  openBooks,
}) => {
  await openBooks();
  await page.goto("/settings");
  await expect(text(page, "Reminders need the phone app. Due dates stay in the Taxes tab.")).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Business profile/).click();
  await choice(page, "No longer registered").click();
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Enter a date.");
  await field(page, "Last registered day").fill("2024-12-31");
  await expect(page.getByRole("alert")).toHaveText("The end can't be before the start.");
  await field(page, "Last registered day").fill("2026-05-15");
  await field(page, "Province or territory").selectOption("NS");
  await expectAccessible(page);
  await button(page, "Save").click();

  await button(page, /^Business profile, Test Studio · Sole proprietor · Nova Scotia/).click();
  await expect(field(page, "Last registered day")).toHaveValue("2026-05-15");
});

test("the language and the theme are kept across a restart", async ({ page, openBooks }) => {
  await openBooks();
  await page.goto("/settings");
  await choice(page, "Dark").click();
  await choice(page, "Français").click();
  await page.reload();
  await expect(page.getByRole("heading", { name: "Réglages" })).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "fr-CA");
  await expect(page.locator("html")).toHaveCSS("color-scheme", "dark");
});

test("the tabs that are already drawn follow a change of language", async ({ page, openBooks }) => {
  const row = aTransaction({ description: "Paper", date: "2026-12-01", amountCents: 123456, categoryId: "office" });
  await openBooks({ transactions: [row] });
  await goTo(page, "Transactions");
  await expect(button(page, /^Paper, \$1,234\.56, Dec 1, 2026.*Office$/)).toBeVisible();
  await goTo(page, "More");
  await button(page, /^Settings/).click();
  await choice(page, "Français").click();
  await goTo(page, "Transactions");
  await expect(button(page, /^Paper, 1\s234,56\s\$, 1er déc\. 2026.*[Bb]ureau$/)).toBeVisible();
});

test("setting a password takes a code and signs the other devices out", async ({
  page,
  server,
  openBooks,
  anotherDevice,
}) => {
  const { email } = await openBooks();
  const other = await anotherDevice(email);
  await page.goto("/settings");
  await button(page, "Set a password").click();
  await field(page, "New password").fill("short");
  await button(page, "Continue").click();
  await expect(page.getByRole("alert")).toHaveText("Use 10 characters or more.");
  await field(page, "New password").fill("another long password");
  await button(page, "Continue").click();
  await field(page, "Code").waitFor();
  await field(page, "Code").fill(server.codeFor(email));
  await button(page, "Continue").click();
  await expect(text(page, "Your password is set")).toBeVisible();

  await expect(text(other, "You were signed out.")).toBeVisible();
  await field(other, "E-mail").fill(email);
  await field(other, "Password").fill("another long password");
  await button(other, "Sign in").click();
  await expect(other.getByRole("heading", { name: "Inbox" })).toBeVisible();
});

test("signing out with unsent changes warns first", async ({ page, context, openBooks }) => {
  const { email } = await openBooks();
  await page.goto("/settings");
  await button(page, /^Business profile/).click();
  await context.setOffline(true);
  await field(page, "Business name").fill("Renamed offline");
  await button(page, "Save").click();
  await expect(text(page, "Offline · 1 change waiting")).toBeVisible();
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("1 change has not reached the server.");
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();

  await context.setOffline(false);
  await signIn(page, email);
  await page.goto("/settings");
  await expect(button(page, /^Business profile, Test Studio/)).toBeVisible();
});

test("deleting all data offers the export first, then ends the account", async ({ page, server, openBooks }) => {
  const { token } = await openBooks({
    transactions: [aTransaction({ date: "2021-03-04", description: "Old paper" }), aTransaction()],
  });
  await page.goto("/settings");
  await button(page, "Delete all data").click();
  await expect(text(page, "The CRA expects you to keep your records for six years.")).toBeVisible();
  const download = page.waitForEvent("download");
  await button(page, "Export").click();
  const exported = readFileSync(await (await download).path(), "utf8");
  expect(exported.match(/^\d{4}-\d\d-\d\d/gm).sort()).toEqual(["2021-03-04", "2026-11-10"]);

  await button(page, "Delete all data").click();
  await button(page, "Delete everything").click();
  await expect(button(page, "Sign in")).toBeVisible();
  const reply = await fetch(`${server.url}/sync?since=0`, { headers: { authorization: `Bearer ${token}` } });
  expect(reply.status).toBe(401);
});
