import {
  aBusiness,
  aTransaction,
  aUseRecord,
  button,
  choice,
  expect,
  expectAccessible,
  field,
  headline,
  test,
  text,
  working,
} from "./support";

const rent = (date, dollars) => aTransaction({ categoryId: "home-rent", date, amountCents: dollars * 100 });
const earned = (date, dollars) =>
  aTransaction({ categoryId: "fees", direction: "income", date, amountCents: dollars * 100 });
const flat = (fields = {}) => aUseRecord({ kind: "home", totalQty: 80, businessQty: 12, ...fields });
const tick = (page, name) => page.getByRole("checkbox", { name, exact: true }).click();

async function expectWorkings(page, rows) {
  for (const row of rows) await expect(working(page, row)).toBeVisible();
}

test("a renter moves in September and carries an amount forward", async ({ page, openBooks }) => {
  await openBooks({
    transactions: [
      rent("2026-08-31", 16000),
      rent("2026-09-01", 8400),
      earned("2026-05-05", 2000),
      rent("2027-01-01", 2100),
      earned("2027-01-05", 9000),
    ],
  });
  await page.goto("/home-vehicle");
  await button(page, /^2026: \$24,400.00 of home costs are not claimed yet/).click();
  await field(page, "Total area").fill("80");
  await field(page, "Business area").fill("12");
  await expect(headline(page)).toContainText("15%$3,660.00 business part");
  await button(page, "Save").click();

  await button(page, "Add another home").click();
  await button(page, "I moved").click();
  await expect(headline(page)).toBeInViewport();
  await field(page, "Name").fill("King Street");
  await choice(page, "Square feet").click();
  await field(page, "Total area").fill("1,000");
  await field(page, "Business area").fill("200");
  await button(page, /^More details/).click();
  await tick(page, "I also live in this space");
  await field(page, "Business hours a week").fill("40");
  await button(page, "Save").click();
  await expect(page.getByRole("alert").filter({ visible: true })).toHaveText("Enter a date.");
  await field(page, "In use from").fill("2026-09-01");
  await button(page, "Save").click();
  await expect(text(page, "Home saved")).toBeVisible();
  await expect(headline(page)).toContainText("200 of 1,000 sq ft, 40 of 168 hours a week");
  await expectWorkings(page, [
    "Home rent: $24,400.00",
    "Personal part: −$21,600.00",
    "Home 1, 15% of $16,000.00: $2,400.00",
    "King Street, 200/1,000 × 40/168 of $8,400.00: $400.00",
    "Limit: net income before home costs: $2,000.00",
    "Deductible: $2,000.00",
    "Carried forward to 2027: $800.00",
  ]);
  await expectAccessible(page);

  await field(page, "Tax year").selectOption("2027");
  await button(page, "Start from 2026").click();
  await expect(field(page, "Total area")).toHaveValue("1000");
  await button(page, "Save").click();
  await expect(button(page, "Save")).toBeHidden();
  await expectWorkings(page, [
    "Carried in from 2026: $800.00",
    "Deductible: $900.00",
    "Carried forward to 2028: $0.00",
  ]);

  await button(page, /^More details/).click();
  await field(page, "Carried in from last year’s return").fill("750");
  await expectWorkings(page, ["Carried in, as you entered it: $750.00", "Deductible: $850.00"]);
});

test("what is typed outlives a change of year or kind, and leaving asks first", async ({ page, openBooks }) => {
  await openBooks();
  await page.goto("/more");
  await button(page, /^Home & Vehicle/).click();
  await field(page, "Total area").fill("80");
  await field(page, "Tax year").selectOption("2026");
  await expect(field(page, "Total area")).toHaveValue("");
  await choice(page, "Vehicle").click();
  await field(page, "Total km").fill("not sure");
  await button(page, /^Home, 2027: your changes are not saved yet/).click();
  await expect(field(page, "Total area")).toHaveValue("80");

  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, /^Vehicle, 2026: your changes/).click();
  await expect(field(page, "Total km")).toHaveValue("not sure");
});

test("a space that does not qualify deducts nothing, and a week has 168 hours", async ({ page, openBooks }) => {
  await openBooks({ useRecords: [flat()], transactions: [rent("2026-03-01", 1000), earned("2026-03-02", 5000)] });
  await page.goto("/home-vehicle?kind=home&year=2026");
  await expect(headline(page)).toContainText("15%$150.00 deductible");
  await tick(page, "This space qualifies");
  await expect(headline(page)).toContainText("0%$0.00 deductible");
  await button(page, "Cancel").click();
  await expect(headline(page)).toContainText("15%");

  await button(page, /^More details/).click();
  await tick(page, "I also live in this space");
  await field(page, "Business hours a week").fill("169");
  await expect(text(page, "A week has 168 hours.")).toBeVisible();
});

test("a corporation sees its share with no limit and nothing carried", async ({ page, openBooks }) => {
  const business = aBusiness({ structure: "incorporated", fiscalYearStart: "07-01" });
  await openBooks({ business, useRecords: [flat()], transactions: [rent("2025-08-01", 1000)] });
  await page.goto("/home-vehicle?kind=home&year=2026");
  await expectWorkings(page, ["Business share, 15% of $1,000.00: $150.00", "Deductible: $150.00"]);
  await expect(page.getByRole("heading", { name: /code 8910/ })).toBeVisible();
  await expect(text(page, "costs that the company pays, or repays to you")).toBeVisible();
  await button(page, /^More details/).click();
  await expect(text(page, /Carried|Limit/)).toHaveCount(0);
});
