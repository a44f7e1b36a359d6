import { setFiled } from "../core/src/sales-tax/marks";
import { filingPeriods } from "../core/src/sales-tax/periods";
import {
  aTransaction,
  button,
  choice,
  expect,
  expectAccessible,
  field,
  goTo,
  booksWith,
  TODAY,
  storedRecords,
  test,
  text,
  working,
} from "./support";
import { chooseCategory, fillIn, openEditForm, saveEntry } from "./support/entry";

const AMOUNT = "Amount, tax included";
const paper = aTransaction({ gstHstCents: 1300 });

test("any field can be changed offline, and reaches the server later", async ({ page, context, openBooks }) => {
  const { token } = await openBooks({ transactions: [{ ...paper, ruleId: "rule-1", fromANewerPhone: true }] });
  await openEditForm(page);
  await expect(text(page, "Sorted by one of your rules.")).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(true);
  await fillIn(page, { [AMOUNT]: "226", Date: "2026-10-01", Description: "Toner", Note: "Two boxes" });
  await chooseCategory(page, "Supplies");
  await saveEntry(page);
  await context.setOffline(false);
  const changed = { amountCents: 22600, date: "2026-10-01", description: "Toner", note: "Two boxes" };
  await expect
    .poll(() => storedRecords(page, token))
    .toMatchObject([{ ...changed, categoryId: "supplies", gstHstCents: 1300, ruleId: null, fromANewerPhone: true }]);
});

test("money in under an expense category is a refund", async ({ page, openBooks }) => {
  await openBooks({ transactions: [paper] });
  await openEditForm(page);
  await choice(page, "Income").click();
  await expect(text(page, /^Refund$/)).toBeVisible();
  await expect(working(page, "Input tax credit: −$13.00")).toBeVisible();
  await expect(working(page, "Deductible: −$100.00")).toBeVisible();
});

test("a change in a filed period says by how much the return would be off", async ({ page, openBooks }) => {
  const books = booksWith({ transactions: [paper] });
  const period = filingPeriods(books, TODAY).find(({ start }) => start === "2026-10-01");
  const [{ record }]: any = setFiled(books, period, paper.updatedAt);
  await openBooks({ transactions: [paper], taxPeriods: [{ ...record, updatedAt: paper.updatedAt }] });
  await openEditForm(page);
  await fillIn(page, { "GST/HST": "10" });
  await expect(text(page, /Oct – Dec 2026.*\$3\.00/)).toBeVisible();
  await button(page, "Delete").click();
  await expect(page.getByRole("dialog")).toContainText(/Oct – Dec 2026.*\$13\.00/);
});

test("leaving with unsaved changes asks first", async ({ page, openBooks }) => {
  await openBooks({ transactions: [paper] });
  await openEditForm(page);
  await fillIn(page, { Note: "Half a thought" });
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(field(page, "Note")).toHaveValue("Half a thought");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(field(page, "Note")).toHaveCount(0);
});

test("the browser's Back asks too, and a double tap on Save goes back only once", async ({ page, openBooks }) => {
  await openBooks({ transactions: [paper] });
  await openEditForm(page);
  await fillIn(page, { Description: "Toner" });
  await page.evaluate("history.back()");
  await button(page, "Keep editing").click();
  await expect(field(page, "Description")).toHaveValue("Toner");
  // On a timer, so that the app runs under the page's security policy and not the test tool's.
  await button(page, "Save").evaluate((save: HTMLElement) => setTimeout(() => [save.click(), save.click()]));
  await expect(button(page, /^Toner, /)).toBeVisible();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Transactions");

  await button(page, /^Toner, /).click();
  await fillIn(page, { Description: "Ink" });
  await page.evaluate("history.back()");
  await button(page, "Discard").click();
  await expect(button(page, /^Toner, /)).toBeVisible();
  await expect(page).toHaveURL(/\/transactions$/);
});

test.describe("on a wide screen", () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test("the sidebar does not lose what was typed", async ({ page, openBooks }) => {
    await openBooks({ transactions: [paper] });
    await openEditForm(page);
    await fillIn(page, { Note: "Half a thought" });
    for (const place of ["Reports", "Settings"]) {
      await goTo(page, place);
      await button(page, "Keep editing").click();
      await expect(field(page, "Note")).toHaveValue("Half a thought");
    }
  });
});

test.describe("while the form is open, another device", () => {
  const changedThere = (server, token, fields) =>
    server.upload(token, [{ type: "transaction", record: { ...paper, ...fields, updatedAt: "2026-12-01T00:00:00Z" } }]);

  test("changes another field, and both changes are saved", async ({ page, openBooks, server }) => {
    const { token } = await openBooks({ transactions: [paper] });
    await openEditForm(page);
    await fillIn(page, { Note: "Typed here" });
    await changedThere(server, token, { amountCents: 22600 });
    await expect(text(page, "Updated from another device: amount.")).toBeVisible();
    await expect(field(page, AMOUNT)).toHaveValue("226.00");
    await saveEntry(page);
    await expect.poll(() => storedRecords(page, token)).toMatchObject([{ amountCents: 22600, note: "Typed here" }]);
  });

  test("changes the same field, and Save asks which to keep", async ({ page, openBooks, server }) => {
    const { token } = await openBooks({ transactions: [paper] });
    await openEditForm(page);
    await fillIn(page, { [AMOUNT]: "50", Note: "Typed here" });
    await changedThere(server, token, { amountCents: 22600 });
    await expect(text(page, /Another device also changed: amount \(\$226\.00\)/)).toBeVisible();
    await expect(field(page, AMOUNT)).toHaveValue("50");
    await button(page, "Save").click();
    await button(page.getByRole("dialog"), "Use the other").click();
    await expect(field(page, AMOUNT)).toHaveValue("226.00");
    await saveEntry(page);
    await expect.poll(() => storedRecords(page, token)).toMatchObject([{ amountCents: 22600, note: "Typed here" }]);
  });

  test("deletes it, and saving brings it back", async ({ page, openBooks, anotherDevice }) => {
    const { email, token } = await openBooks({ transactions: [paper] });
    await openEditForm(page);
    await fillIn(page, { Note: "Typed here" });
    const other = await anotherDevice(email);
    await openEditForm(other);
    await button(other, "Delete").click();
    await button(other.getByRole("dialog"), "Delete").click();
    await expect(text(page, /was deleted on another device/)).toBeVisible();
    await saveEntry(page);
    await expect.poll(() => storedRecords(page, token)).toMatchObject([{ id: paper.id, note: "Typed here" }]);
  });
});
