import {
  anAccount,
  aTransaction,
  aUseRecord,
  button,
  expect,
  expectAccessible,
  field,
  goTo,
  test,
  text,
  working,
} from "./support";
import { aBankRow, rowOf } from "./support/lists";

const books = () => ({
  accounts: [anAccount(), anAccount({ id: "visa", name: "Visa", mask: "4410" })],
  useRecords: [aUseRecord()],
  transactions: [
    aTransaction({
      description: "Café Dépôt",
      date: "2027-01-04",
      amountCents: 8000,
      categoryId: "meals",
      note: "Client lunch",
    }),
    aTransaction({
      description: "Logo design",
      date: "2026-12-15",
      amountCents: 226000,
      direction: "income",
      categoryId: "fees",
      gstHstCents: 26000,
    }),
    aTransaction({
      description: "Gas",
      date: "2026-12-01",
      categoryId: "vehicle-fuel",
      gstHstCents: 1300,
      accountId: "visa",
    }),
    aTransaction({
      description: "Mystery",
      date: "2026-11-20",
      amountCents: 2260,
      categoryId: null,
      gstHstCents: 260,
      accountId: "visa",
    }),
    aTransaction({
      description: "Groceries",
      date: "2026-08-02",
      amountCents: 14217,
      classification: "personal",
      accountId: "visa",
    }),
    aBankRow("NETFLIX.COM", { date: "2025-03-09", amountCents: 1899 }),
  ],
});

/** The rows from top to bottom, as a screen reader meets them. */
function expectRows(page, titles) {
  const names = () =>
    button(page, /^[^,]+, \+?\$[\d,.]+, /).evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(",")[0]));
  return expect.poll(names).toEqual(titles);
}

test("the list has month headings, badges and totals, and a row opens its form", async ({ page, openBooks }) => {
  await openBooks(books());
  await goTo(page, "Transactions");
  await expectRows(page, ["Café Dépôt", "Logo design", "Gas", "Mystery", "Groceries", "Netflix"]);
  await expect(page.getByRole("heading", { name: "December 2026" })).toBeVisible();
  await expect(rowOf(page, "Mystery")).toContainText("Uncategorized");
  for (const total of ["Count: 6", "Money in: $2,260.00", "Money out: $376.76"])
    await expect(working(page, total)).toBeVisible();
  await expectAccessible(page);
  await rowOf(page, "Gas").click();
  await expect(field(page, "Description")).toHaveValue("Gas");
});

test("search reads descriptions, notes, categories and amounts, whatever the case and accents", async ({
  page,
  openBooks,
}) => {
  await openBooks(books());
  await goTo(page, "Transactions");
  const searches = {
    "CAFE depot": "Café Dépôt",
    fees: "Logo design",
    lunch: "Café Dépôt",
    "142,17": "Groceries",
    "$2,260.00": "Logo design",
  };
  for (const [words, title] of Object.entries(searches)) {
    await field(page, "Search transactions").fill(words);
    await expectRows(page, [title]);
  }
  await field(page, "Search transactions").fill("zebra");
  await button(page, "Show everything").click();
  await expectRows(page, ["Café Dépôt", "Logo design", "Gas", "Mystery", "Groceries", "Netflix"]);
});

test("filters combine", async ({ page, openBooks }) => {
  await openBooks(books());
  await goTo(page, "Transactions");
  const filter = async (name, label, titles) => {
    await field(page, name).selectOption({ label });
    await expectRows(page, titles);
  };
  await filter("Account", "Visa ··4410", ["Gas", "Mystery", "Groceries"]);
  await filter("Period", "Q4 · Oct – Dec 2026", ["Gas", "Mystery"]);
  await expect(working(page, "Money out: $135.60")).toBeVisible();
  await filter("Status", "Uncategorized", ["Mystery"]);
  await filter("Status", "Business", ["Gas", "Mystery"]);
  await filter("Category", "Vehicle", ["Gas"]);
  await button(page, "Clear filters").click();
  await filter("Status", "Tax not entered", ["Café Dépôt"]);
  await filter("Status", "Any status", ["Café Dépôt", "Logo design", "Gas", "Mystery", "Groceries", "Netflix"]);

  await field(page, "Period").selectOption({ label: "Custom dates" });
  await field(page, "From").fill("2026-08-02");
  await field(page, "To").fill("2026-11-20");
  await expectRows(page, ["Mystery", "Groceries"]);
  await field(page, "To").fill("2026-01-01");
  await expect(text(page, "The end can't be before the start.")).toBeVisible();
});

test("a long list scrolls to its oldest row, and a search returns to the top", async ({ page, openBooks }) => {
  const transactions = Array.from({ length: 320 }, () => aTransaction());
  await openBooks({ transactions: [...transactions, aTransaction({ description: "Oldest", date: "2020-01-01" })] });
  await goTo(page, "Transactions");
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(rowOf(page, "Oldest")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 60_000 });
  await field(page, "Search transactions").fill("paper");
  await expect(working(page, "Count: 320")).toBeInViewport();
});

test("the transactions behind a figure add up to it", async ({ page, openBooks }) => {
  await openBooks(books());
  await expect(text(page, "1 to sort")).toBeVisible();
  await page.goto("/matches?group=vehicle&start=2026-01-01&end=2026-12-31");
  await expect(working(page, "Deductible: $25.00")).toBeVisible();
  await expect(rowOf(page, "Gas")).toContainText("Deductible $25.00");
  await expectAccessible(page);

  await page.goto("/matches?flag=tax-paid&start=2026-10-01&end=2026-12-31");
  for (const line of [
    "Categorized, as in Reports: $3.25",
    "Uncategorized, counted only in Taxes: $2.60",
    "Input tax credit: $5.85",
  ]) {
    await expect(working(page, line)).toBeVisible();
  }

  await page.goto("/matches?start=soon");
  await expect(text(page, "This address names no transactions")).toBeVisible();
});
