import {
  aBusiness,
  aTransaction,
  aUseRecord,
  button,
  choice,
  expect,
  expectAccessible,
  field,
  goTo,
  storedRecords,
  test,
  text,
  TODAY,
  working,
} from "./support";
import { chooseCategory, fillIn, openAddForm, openEditForm, saveEntry } from "./support/entry";

const AMOUNT = "Amount, tax included";

test("an expense of $113 in Office takes its $13 of HST in one tap", async ({ page, openBooks }) => {
  const { token } = await openBooks();
  await openAddForm(page);
  await fillIn(page, { [AMOUNT]: "113", Description: "Printer paper" });
  await chooseCategory(page, "Office");
  await expectAccessible(page);
  await button(page, "Includes $13.00 HST 13%").click();
  await expect(working(page, "Input tax credit: $13.00")).toBeVisible();
  await expect(working(page, "Deductible: $100.00")).toBeVisible();
  await saveEntry(page);
  await expect
    .poll(() => storedRecords(page, token))
    .toMatchObject([{ date: TODAY, amountCents: 11300, gstHstCents: 1300, categoryId: "office" }]);
  await goTo(page, "Transactions");
  await expect(button(page, /^Printer paper, \$113\.00/)).toBeVisible();
  await goTo(page, "Taxes");
  await expect(working(page, /^Input tax credits.*\$13\.00$/)).toBeVisible();
});

test("a meal of $80 with the tax left blank deducts $40", async ({ page, openBooks }) => {
  const { token } = await openBooks();
  await openAddForm(page);
  await fillIn(page, { [AMOUNT]: "80", Description: "Client lunch" });
  await chooseCategory(page, "Meals and entertainment");
  await expect(working(page, "Deductible: $40.00")).toBeVisible();
  await saveEntry(page);
  await expect.poll(() => storedRecords(page, token)).toMatchObject([{ gstHstCents: 0, taxChoice: null }]);
});

test("an accepted suggestion follows the amount, and a typed figure stays", async ({ page, openBooks }) => {
  await openBooks({ business: aBusiness({ province: "QC" }) });
  await openAddForm(page);
  await fillIn(page, { [AMOUNT]: "114.98" });
  await button(page, "Includes $5.00 + $9.98 GST 5% + QST 9.975%").click();
  await fillIn(page, { [AMOUNT]: "229.95" });
  await expect(field(page, "GST/HST")).toHaveValue("10.00");
  await expect(field(page, "QST")).toHaveValue("19.95");

  await button(page, "Change the tax").click();
  await button(page, "Other province").click();
  await field(page, "Use the rate of").selectOption("ON");
  await button(page, "Includes $26.45 HST 13%").click();
  await expect(field(page, "QST")).toHaveValue("");

  await fillIn(page, { "GST/HST": "20", [AMOUNT]: "500" });
  await expect(field(page, "GST/HST")).toHaveValue("20");
});

test("no tax is suggested to someone who is not registered", async ({ page, openBooks }) => {
  await openBooks({ business: aBusiness({ salesTaxRegistered: false }) });
  await openAddForm(page);
  await fillIn(page, { [AMOUNT]: "113", "GST/HST": "" });
  await chooseCategory(page, "Office");
  await expect(working(page, "Deductible: $113.00")).toBeVisible();
  await expect(button(page, /^Includes/)).toHaveCount(0);
});

test("bad input is named at its field, and nothing typed is lost", async ({ page, openBooks }) => {
  const { token } = await openBooks();
  await openAddForm(page);
  await fillIn(page, { [AMOUNT]: "10,000,000.01", Date: "2027-01-07", "Business use": "120", Note: "Keep me" });
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "The most is 10,000,000.",
    "The date can't be later than today.",
    "Fill this in.",
    "Enter a whole number from 0 to 100.",
  ]);
  await fillIn(page, { [AMOUNT]: "12,50", Date: TODAY, Description: "Pens", "Business use": "50", "GST/HST": "13" });
  await expect(page.getByRole("alert")).toHaveText(["The tax must be less than the amount."]);
  await fillIn(page, { [AMOUNT]: "1 234,56 $" });
  await expect(page.getByRole("alert")).toHaveCount(0);
  await saveEntry(page);
  await expect.poll(() => storedRecords(page, token)).toMatchObject([{ amountCents: 123456, note: "Keep me" }]);
});

test("a past description completes, and brings its sorting", async ({ page, openBooks }) => {
  const taxChoice = { kind: "rate", province: "ON", both: false };
  const bill = { description: "Rogers", categoryId: "telephone-utilities", businessUsePct: 60, taxChoice };
  await openBooks({ transactions: [aTransaction(bill)] });
  await openAddForm(page);
  await fillIn(page, { [AMOUNT]: "56.50", Description: "rog" });
  await button(page, /^Rogers, .*60%/).click();
  await expect(field(page, "Description")).toHaveValue("Rogers");
  await expect(field(page, "GST/HST")).toHaveValue("6.50");
  await expect(working(page, "Deductible: $30.00")).toBeVisible();
});

test("Save and add another keeps the date, and warns of the same amount", async ({ page, openBooks }) => {
  const { token } = await openBooks();
  await openAddForm(page);
  await fillIn(page, { [AMOUNT]: "4.25", Date: "2026-12-30", Description: "Parking" });
  await button(page, "Save and add another").click();
  await expect(field(page, AMOUNT)).toHaveValue("");
  await expect(field(page, "Date")).toHaveValue("2026-12-30");
  await fillIn(page, { [AMOUNT]: "4.25", Date: "2027-01-02", Description: "Bus" });
  await expect(text(page, /Already entered\? .*Parking for \$4\.25/)).toBeVisible();
  await button(page, "Save").dblclick();
  await expect
    .poll(() => storedRecords(page, token))
    .toMatchObject([{ description: "Parking" }, { description: "Bus" }]);
});

test("a duplicate is a new transaction of today, with no tie to the bank", async ({ page, openBooks }) => {
  const original = aTransaction({ externalId: "bank-1", origin: "linked", gstHstCents: 1300 });
  const { token } = await openBooks({ transactions: [original] });
  await openEditForm(page);
  await button(page, "Duplicate").click();
  await expect(field(page, "Date")).toHaveValue(TODAY);
  await saveEntry(page);
  await expect
    .poll(() => storedRecords(page, token))
    .toMatchObject([{ id: original.id }, { date: TODAY, description: "Paper", gstHstCents: 1300, externalId: null }]);
});

test.describe("a vehicle's costs", () => {
  async function startVehicleCost(page) {
    await openAddForm(page);
    await fillIn(page, { [AMOUNT]: "100", Date: "2026-03-10" });
    await chooseCategory(page, "Vehicle");
  }

  test("take its share, and show both multiplications when there are two", async ({ page, openBooks }) => {
    await openBooks({ useRecords: [aUseRecord({ name: "Corolla" })] });
    await startVehicleCost(page);
    await expect(working(page, "Corolla, business use in 2026: × 25%")).toBeVisible();
    await expect(working(page, "Deductible: $25.00")).toBeVisible();
    await expect(field(page, "Which vehicle?")).toHaveCount(0);
    await fillIn(page, { "Business use": "25" });
    await expect(working(page, "Business use of this expense: × 25%")).toBeVisible();
    await expect(working(page, "Deductible: $6.25")).toBeVisible();
    await expect(text(page, /Both shares apply/)).toBeVisible();
  });

  test("ask which vehicle only while two overlap", async ({ page, openBooks }) => {
    const van = aUseRecord({ name: "Van", businessQty: 18000, endDate: "2026-06-30" });
    await openBooks({ useRecords: [aUseRecord({ name: "Corolla" }), van] });
    await startVehicleCost(page);
    await choice(page, "Van").click();
    await expect(working(page, "Deductible: $90.00")).toBeVisible();
    await fillIn(page, { Date: "2026-07-01" });
    await expect(choice(page, "Van")).toHaveCount(0);
    await expect(working(page, "Deductible: $25.00")).toBeVisible();
  });

  test("lead to the right year when it has no record", async ({ page, openBooks }) => {
    await openBooks();
    await startVehicleCost(page);
    await expect(working(page, "Deductible: $0.00")).toBeVisible();
    await button(page, /\$100\.00 is not claimed yet/).click();
    await expect(page).toHaveURL(/home-vehicle\?kind=vehicle&year=2026/);
  });
});

test("capital and not-counted categories say what they do", async ({ page, openBooks }) => {
  const rows = ["equipment", "transfer"].map((categoryId) =>
    aTransaction({ categoryId, description: categoryId, gstHstCents: 1300 }),
  );
  await openBooks({ transactions: rows });
  await openEditForm(page, "equipment");
  await expect(working(page, "Input tax credit: $13.00")).toBeVisible();
  await expect(working(page, "Deductible: $0.00")).toBeVisible();
  await expect(text(page, /capital cost allowance/)).toBeVisible();
  await button(page, "Back").click();
  await openEditForm(page, "transfer");
  await expect(text(page, /neither income nor an expense/)).toBeVisible();
  await expect(field(page, "GST/HST")).toHaveCount(0);
});
