import {
  anAccount,
  aTransaction,
  button,
  expect,
  expectAccessible,
  field,
  goTo,
  storedRecords,
  test,
  text,
  working,
} from "./support";
import { aBankRow, aFiledPeriod, expectSaved, pickCategory, rowOf } from "./support/lists";

const tick = (page, title) => page.getByRole("checkbox", { name: new RegExp(`^${title}, `) });

async function selectAll(page) {
  await button(page, "Select").click();
  await button(page, /^Select all/).click();
}

async function fromMenu(page, name) {
  await button(page, "More…").click();
  await button(page, name).click();
}

test("a long press selects in the Inbox, and one Undo reverses the step", async ({ page, openBooks }) => {
  const transactions = ["Staples", "Rogers", "Loblaws"].map((name) => aBankRow(name, { id: name }));
  const { token } = await openBooks({ transactions });
  await rowOf(page, "Staples").click({ delay: 900 });
  await expect(tick(page, "Staples")).toBeChecked();
  await tick(page, "Rogers").click();
  await expect(text(page, "2 selected")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Personal").click();
  await expect(text(page, "2 transactions changed")).toBeVisible();
  await button(page, "Undo").click();
  await expect(text(page, "3 to sort")).toBeVisible();

  await selectAll(page);
  await button(page, "Category").click();
  await expect(page.getByRole("checkbox", { name: "Apply the suggested tax" })).toBeChecked();
  await pickCategory(page, "Advertising");
  await expect(text(page, "All sorted")).toBeVisible();
  await expectSaved(page, token, "Loblaws").toMatchObject({
    classification: "business",
    categoryId: "advertising",
    gstHstCents: 1300,
  });
});

test("all that match, on screen or not, take a share, an account and the suggested tax", async ({
  page,
  openBooks,
}) => {
  const bills = Array.from({ length: 150 }, (_, n) => aTransaction({ description: `Phone bill ${n}` }));
  const { token } = await openBooks({
    accounts: [anAccount(), anAccount({ id: "visa", name: "Visa", mask: "4410" })],
    transactions: [
      ...bills,
      aTransaction({ id: "typed", description: "Phone case", gstHstCents: 200 }),
      aTransaction({ id: "paper" }),
    ],
  });
  await goTo(page, "Transactions");
  await field(page, "Search transactions").fill("phone");

  await selectAll(page);
  await fromMenu(page, "Set business use");
  await field(page, "Business use").fill("60.5");
  await button(page, "Apply").click();
  await expect(text(page, "Enter a whole number from 0 to 100.")).toBeVisible();
  await field(page, "Business use").fill("60 %");
  await button(page, "Apply").click();
  await expect(text(page, "151 transactions changed")).toBeVisible();

  await selectAll(page);
  await fromMenu(page, "Move to an account");
  await button(page, "Visa ··4410").click();
  await selectAll(page);
  await fromMenu(page, /^Apply the suggested tax/);
  await expect(text(page, "150 transactions changed. 1 was left as it was.")).toBeVisible();

  const isDone = (row) => row.businessUsePct === 60 && row.accountId === "visa" && row.gstHstCents === 1300;
  await expect.poll(async () => (await storedRecords(page, token)).filter(isDone)).toHaveLength(150);
  await expectSaved(page, token, "typed").toMatchObject({ gstHstCents: 200 });
  await expectSaved(page, token, "paper").toMatchObject({ businessUsePct: 100, gstHstCents: 0 });
});

test("deleting asks first, leaves the list and its totals, and can be undone", async ({ page, openBooks }) => {
  await openBooks({ transactions: [aTransaction(), aTransaction({ description: "Toner", amountCents: 5000 })] });
  await goTo(page, "Transactions");
  await button(page, "Select").click();
  await tick(page, "Paper").click();
  await fromMenu(page, "Delete");
  await button(page, "Cancel").click();
  await expect(tick(page, "Paper")).toBeChecked();
  await fromMenu(page, "Delete");
  await expect(text(page, "Delete 1 transaction?")).toBeVisible();
  await button(page, "Delete").click();
  await expect(working(page, "Money out: $50.00")).toBeVisible();
  await expect(rowOf(page, "Paper")).toHaveCount(0);
  await button(page, "Undo").click();
  await expect(working(page, "Money out: $163.00")).toBeVisible();
});

test("a selected row that a search then hides is not touched", async ({ page, openBooks }) => {
  await openBooks({ transactions: [aTransaction(), aTransaction({ description: "Toner" })] });
  await goTo(page, "Transactions");
  await selectAll(page);
  await field(page, "Search transactions").fill("toner");
  await expect(text(page, "1 selected")).toBeVisible();
  await button(page, "Personal").click();
  await button(page, "Clear search").click();
  await expect(rowOf(page, "Toner")).toHaveAccessibleName(/Personal$/);
  await expect(rowOf(page, "Paper")).toHaveAccessibleName(/Office$/);
});

test("a change to many that moves a filed return says by how much", async ({ page, openBooks }) => {
  const transactions = [aTransaction({ date: "2026-08-05" }), aTransaction({ date: "2026-09-05" })];
  await openBooks({ transactions, taxPeriods: [aFiledPeriod()] });
  await page.goto("/matches?flag=tax-not-entered");
  await selectAll(page);
  await fromMenu(page, /^Apply the suggested tax/);
  await expect(text(page, /filed.*\$26\.00|\$26\.00.*filed/i)).toBeVisible();
});
