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
