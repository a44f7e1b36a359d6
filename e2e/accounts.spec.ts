import {
  anAccount,
  aTransaction,
  button,
  choice,
  expect,
  expectAccessible,
  field,
  goTo,
  headline,
  test,
  text,
  working,
} from "./support";
import { onboard, signUp } from "./support/journeys";

const EXPIRING = "Sample bank (consent expires)";
const BANNER = `${EXPIRING} needs relinking. New transactions are not arriving.`;

const rowOf = (page, name) => page.getByRole("button").filter({ hasText: name }).filter({ visible: true });
const institution = (page, name) => page.getByText(name, { exact: true });

async function link(page, name) {
  await page.goto("/link-account");
  await institution(page, name).click();
  await expect(text(page, "2 accounts linked")).toBeVisible();
}

async function expectCount(page, account, count) {
  await page.goto("/accounts");
  await rowOf(page, account).click();
  await expect(working(page, `Transactions: ${count}`)).toBeVisible();
}

test("linking from onboarding notes what is not in Canadian dollars and ends in Inbox", async ({ page, server }) => {
  await signUp(page, server);
  await onboard(page, { province: "Ontario", link: true });
  await expect(institution(page, "Another institution")).toBeVisible();
  await expectAccessible(page);
  await institution(page, "Sample bank").click();
  await expect(headline(page)).toContainText("24");
  await expect(text(page, "only Canadian-dollar accounts can be linked: US dollar savings")).toBeVisible();
  await expect(text(page, "1 transaction in another currency was left out.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Go to Inbox").click();
  await expect(text(page, "24 to sort")).toBeVisible();
});

test("check 10: an expired consent shows needs relinking and a banner, and relinking doubles nothing", async ({
  page,
  openBooks,
}) => {
  await openBooks();
  await link(page, EXPIRING);
  await button(page, "Go to Inbox").click();
  await goTo(page, "More");
  await button(page, /^Accounts/).click();
  await expect(rowOf(page, "Cash back Visa")).toContainText("Active");
  await button(page, "Refresh linked accounts").click();
  await expect(rowOf(page, "Cash back Visa")).toContainText("Needs relinking");
  await expect(text(page, BANNER)).toBeVisible();
  await expectAccessible(page);

  await goTo(page, "Inbox");
  await text(page, BANNER).click();
  await expect(headline(page)).toHaveText("New transactions0");
  await button(page, "Go to Inbox").click();
  await expect(text(page, "24 to sort")).toBeVisible();
  await expect(text(page, BANNER)).toHaveCount(0);
});

test("opening the app on a second device refreshes the bank and takes no row twice", async ({
  page,
  openBooks,
  anotherDevice,
}) => {
  const { email } = await openBooks();
  await link(page, EXPIRING);
  const other = await anotherDevice(email);
  await expect(text(other, BANNER)).toBeVisible();
  await expect(text(other, "24 to sort")).toBeVisible();
});

test("an unknown institution, a bank out of reach and being offline each say what to do", async ({
  page,
  context,
  openBooks,
}) => {
  await openBooks();
  await page.goto("/link-account");
  await institution(page, "Another institution").click();
  await expect(text(page, "Institution not supported. Add transactions manually")).toBeVisible();
  await expect(button(page, "Add a transaction")).toBeVisible();

  const error = { code: "bank_unreachable", message: "" };
  await page.route("**/links/complete", (route) => route.fulfill({ status: 502, json: { error } }), { times: 1 });
  await institution(page, "Sample bank").click();
  await button(page, /can't be reached.*Retry/).click();
  await expect(text(page, "2 accounts linked")).toBeVisible();

  await page.goto("/accounts");
  await expect(button(page, "Link account")).toBeEnabled();
  await context.setOffline(true);
  await expect(button(page, "Link account")).toBeDisabled();
  await expect(button(page, "Refresh linked accounts")).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, "Link account")).toBeEnabled();
});

test("an aggregator's setup token is asked for, and kept when it is refused", async ({ page, openBooks }) => {
  await openBooks();
  await page.route("**/links/start", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), needs: "setup_token" } });
  });
  const error = { code: "invalid_setup_token", message: "" };
  await page.route("**/links/complete", (route) => route.fulfill({ status: 400, json: { error } }), { times: 1 });
  await page.goto("/link-account");
  await institution(page, "Sample bank").click();
  await field(page, "Setup token").fill("dG9rZW4");
  await button(page, "Link").click();
  await expect(text(page, "That is not a setup token")).toBeVisible();
  await expectAccessible(page);
  const sent = page.waitForRequest("**/links/complete");
  await button(page, "Link").click();
  expect((await sent).postDataJSON().setupToken).toBe("dG9rZW4");
  await expect(text(page, "2 accounts linked")).toBeVisible();
});

test("a manual account is added, renamed and marked business only", async ({ page, openBooks }) => {
  await openBooks({ transactions: [aTransaction({ classification: "unsorted", categoryId: null })] });
  await page.goto("/accounts");
  await button(page, "Add a manual account").click();
  await field(page, "Last four digits").fill("12");
  await button(page, "Save").click();
  await expect(text(page, "Fill this in.")).toBeVisible();
  await expect(text(page, "Enter four digits")).toBeVisible();
  await expectAccessible(page);
  await field(page, "Name").fill("Studio Visa");
  await choice(page, "Credit card").click();
  await field(page, "Last four digits").fill("1234");
  await button(page, "Save").click();
  await expect(rowOf(page, "Studio Visa")).toContainText("Credit card ··1234");

  await rowOf(page, "Cash and other").click();
  await button(page, "Edit details").click();
  await field(page, "Name").fill("Petty cash");
  await button(page, "Save").click();
  await page.getByRole("switch", { name: "Business only" }).click();
  await expect(text(page, "Petty cash is business only")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Back").click();
  await goTo(page, "Inbox");
  await expect(text(page, "All sorted")).toBeVisible();
});

test("removing an account keeps its transactions under its name, or deletes them", async ({ page, openBooks }) => {
  const accounts = [
    anAccount(),
    anAccount({ id: "old", name: "Old Visa" }),
    anAccount({ id: "wrong", name: "Wrong card" }),
  ];
  const transactions = [
    aTransaction({ accountId: "old", description: "Kept paper", classification: "unsorted", categoryId: null }),
    aTransaction({ accountId: "wrong", description: "Gone ink", classification: "unsorted", categoryId: null }),
  ];
  await openBooks({ accounts, transactions });
  await page.goto("/accounts");
  for (const [name, answer] of [
    ["Old Visa", "Keep its transactions"],
    ["Wrong card", "Delete its transactions"],
  ]) {
    await rowOf(page, name).click();
    await button(page, "Remove account").click();
    await button(page, answer).click();
    await expect(text(page, `${name} removed`)).toBeVisible();
    await expect(rowOf(page, name)).toHaveCount(0);
  }
  await goTo(page, "Inbox");
  await expect(text(page, "1 to sort")).toBeVisible();
  await expect(text(page, "Old Visa")).toBeVisible();
});

test("removing a bank's last account ends its link, and linking it again doubles nothing", async ({
  page,
  openBooks,
}) => {
  await openBooks();
  await link(page, "Sample bank");
  await page.goto("/accounts");
  const ended = page.waitForResponse(
    (reply) => reply.request().method() === "DELETE" && reply.url().includes("/links/"),
  );
  for (const [name, answer] of [
    ["Cash back Visa", "Keep its transactions"],
    ["Everyday chequing", "Delete its transactions"],
  ]) {
    await rowOf(page, name).click();
    await button(page, "Remove account").click();
    await button(page, answer).click();
    await expect(text(page, `${name} removed`)).toBeVisible();
  }
  expect((await ended).status()).toBe(204);
  await link(page, "Sample bank");
  await expectCount(page, "Cash back Visa", 14);
  await expectCount(page, "Everyday chequing", 10);
});
