import {
  aTransaction,
  button,
  expect,
  expectAccessible,
  field,
  goTo,
  storedRecords,
  test,
  text,
  TODAY,
} from "./support";
import { openEditForm } from "./support/entry";

const paper = aTransaction({ gstHstCents: 1300 });

async function deletePaper(page) {
  await button(page, "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await expect(text(page, "Paper deleted")).toBeVisible();
}

test("deleting asks first, and can be undone", async ({ page, openBooks }) => {
  const { token } = await openBooks({ transactions: [paper] });
  await openEditForm(page);
  await button(page, "Delete").click();
  await button(page, "Cancel").click();
  await expect(field(page, "Description")).toHaveValue("Paper");

  await deletePaper(page);
  await expect.poll(() => storedRecords(page, token)).toEqual([]);
  await button(page, "Undo").click();
  await expect.poll(() => storedRecords(page, token)).toMatchObject([{ id: paper.id, gstHstCents: 1300 }]);
});

test("a deleted transaction leaves the list and the report", async ({ page, openBooks }) => {
  const rows = [{ ...paper, date: TODAY }, aTransaction({ description: "Pens", amountCents: 700, date: TODAY })];
  await openBooks({ transactions: rows });
  await goTo(page, "Reports");
  await expect(text(page, "$107.00").first()).toBeVisible();
  await openEditForm(page);
  await deletePaper(page);
  await expect(button(page, /^(Paper|Pens), /)).toHaveText([/Pens/]);
  await goTo(page, "Reports");
  await expect(text(page, "$7.00").first()).toBeVisible();
  await expect(text(page, "$107.00")).toHaveCount(0);
});

test("Recently deleted restores on another device", async ({ page, openBooks, anotherDevice }) => {
  const { email, token } = await openBooks({ transactions: [paper] });
  await openEditForm(page);
  await deletePaper(page);
  await expect.poll(() => storedRecords(page, token)).toEqual([]);
  await page.goto(`/transaction/${paper.id}`);
  await expect(text(page, "This transaction is not in your books")).toBeVisible();

  const other = await anotherDevice(email);
  await goTo(other, "More");
  await button(other, /^Recently deleted/).click();
  await expect(text(other, "30 days left")).toBeVisible();
  await expectAccessible(other);
  await button(other, "Restore Paper").click();
  await expect(text(other, "Nothing deleted lately")).toBeVisible();
  await expect.poll(() => storedRecords(page, token)).toMatchObject([{ id: paper.id }]);
});
