import { expect, type Locator, type Page } from "@playwright/test";
import { button, field, goTo } from "../../scripts/support/browser-actions";

export const openAddForm = (page: Page) => button(page, "Add transaction").click();

export async function openEditForm(page: Page, description = "Paper") {
  await goTo(page, "Transactions");
  await button(page, new RegExp(`^${description}, `))
    .first()
    .click();
}

/** Fills fields by their labels, in order. */
export async function fillIn(scope: Page | Locator, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

export async function chooseCategory(page: Page, name: string, scope: Page | Locator = page) {
  await button(scope, /^Category:/).click();
  const sheet = page.getByRole("dialog", { name: "Choose a category" });
  await button(sheet, new RegExp(`^${name},`))
    .first()
    .click();
  await expect(sheet).toHaveCount(0);
}

export async function saveEntry(page: Page) {
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: /^(Add|Edit) transaction$/ })).toHaveCount(0);
}

/** The live records of a type as the server now holds them, oldest date first. Use it with `expect.poll`. */
export async function storedRecords(server, token: string, type = "transaction") {
  const reply = await fetch(`${server.url}/sync?since=0`, { headers: { authorization: `Bearer ${token}` } });
  const { records }: any = await reply.json();
  const live = records.filter((record) => record.type === type && !record.deleted).map(({ data }) => data);
  return live.sort((a, b) => a.date?.localeCompare(b.date));
}
