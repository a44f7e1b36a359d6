import { button, choice, expect, expectAccessible, field, PASSWORD, test, text } from "./support";
import { onboard, signUp } from "./support/journeys";

test("acceptance 1: a new Ontario sole proprietor who files quarterly lands on All sorted", async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await onboard(page, { province: "Ontario", frequency: "Quarterly" });
  await expect(text(page, "All sorted")).toBeVisible();
});

test("onboarding names what is missing at its field, and keeps what was typed", async ({ page, server }) => {
  await signUp(page, server);
  await button(page, "Continue").click();
  await expect(page.getByRole("alert")).toHaveText(["Fill this in.", "Choose one.", "Choose one."]);
  await expect(text(page, "Check the fields marked in red.")).toBeInViewport();
  await field(page, "Business name").fill("Studio Nord");
  await choice(page, "Incorporated").click();
  await field(page, "Province or territory").selectOption("BC");
  await expect(text(page, "Check the fields marked in red.")).toBeHidden();
  await expectAccessible(page);
  await button(page, "Continue").click();

  await choice(page, "Yes").click();
  await choice(page, "Annual").click();
  await button(page, "Continue").click();
  await expect(page.getByRole("alert")).toHaveText("Fill this in.");
  await field(page, "Registration start date").fill("2027-02-01");
  await expect(page.getByRole("alert")).toHaveText("The date can't be later than today.");
  await button(page, "I registered before last year").click();
  await expect(field(page, "Registration start date")).toHaveValue("2025-01-01");
  await button(page, "Continue").click();

  await field(page, "Start month").selectOption("02");
  await field(page, "Start day").selectOption("29");
  await button(page, "Continue").click();
  await expect(page.getByRole("alert")).toHaveText("That month does not have this day every year.");
  await button(page, "Back").click();
  await button(page, "Back").click();
  await expect(field(page, "Business name")).toHaveValue("Studio Nord");
});

test("a wrong password or code is refused in place", async ({ page, server }) => {
  await server.signUp("known@example.com", PASSWORD);
  await page.goto("/");
  await field(page, "E-mail").fill(" Known@Example.com ");
  await field(page, "Password").fill("not the password");
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText("That e-mail address or password is wrong.");
  await expectAccessible(page);

  await button(page, "E-mail me a code").click();
  await expect(text(page, "We sent a 6-digit code to known@example.com")).toBeVisible();
  const code = server.codeFor("known@example.com");
  await field(page, "Code").fill(code === "000000" ? "111111" : "000000");
  await button(page, "Continue").click();
  await expect(page.getByRole("alert")).toHaveText("That code is wrong or has expired.");
  await field(page, "Code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, "Continue").click();
  await expect(text(page, "Step 1 of 3")).toBeVisible();
});

test("a server that does not answer in 10 seconds gives a retry and no session", async ({ page, server }) => {
  await server.signUp("slow@example.com", PASSWORD);
  await page.route("**/auth/login", () => undefined, { times: 1 });
  await page.goto("/");
  await field(page, "E-mail").fill("slow@example.com");
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toHaveText("Can't reach the server", { timeout: 20_000 });
  await expect(field(page, "E-mail")).toHaveValue("slow@example.com");
  await button(page, /Retry$/).click();
  await expect(text(page, "Step 1 of 3")).toBeVisible();
});

test("a second device waits for its first sync and never starts onboarding", async ({ page, openBooks }) => {
  const { email } = await openBooks();
  await page.goto("/settings");
  await button(page, "Sign out").click();
  await page.route("**/sync?*", (route) => route.abort());
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Sign in").click();
  await expect(text(page, "This device needs a connection once")).toBeVisible();
  await page.unroute("**/sync?*");
  await expect(page.getByRole("heading", { name: "Inbox" })).toBeVisible();
});
