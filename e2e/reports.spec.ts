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
  headline,
  test,
  text,
  TODAY,
  working,
} from "./support";

const spent = (categoryId, amountCents, fields = {}) => aTransaction({ categoryId, amountCents, ...fields });
const fees = (amountCents, fields = {}) =>
  spent("fees", amountCents, { direction: "income", description: "Logo design", ...fields });

async function openReport(page, year = "2026") {
  await goTo(page, "Reports");
  await field(page, "Tax year").selectOption(year);
}

async function expectRows(page, rows) {
  for (const row of rows) await expect(working(page, row)).toBeVisible();
}

test("acceptance 4 and 5: $100 of vehicle costs at 25% is $25.00, and an $80 meal is $40.00", async ({
  page,
  openBooks,
}) => {
  const transactions = [spent("vehicle", 10000, { date: TODAY }), spent("meals", 8000, { date: TODAY })];
  await openBooks({ transactions, useRecords: [aUseRecord({ taxYear: 2027 })] });
  await goTo(page, "Reports");
  await expectRows(page, [
    "Vehicle 9281: $25.00 of $100.00 spent",
    "Meals and entertainment 8523: $40.00 of $80.00 spent",
    "Total deductions: $65.00",
  ]);
  await expect(headline(page)).toContainText("Net loss · 2027 · Provisional−$65.00");
  await expectAccessible(page);
});

test("acceptance 9: a custom period that is backwards or too long says so and cannot be exported", async ({
  page,
  openBooks,
}) => {
  await openBooks({ transactions: [fees(50000)] });
  await goTo(page, "Reports");
  await choice(page, "Custom").click();
  await field(page, "Start date").fill("2026-12-01");
  await field(page, "End date").fill("2026-11-30");
  await expect(text(page, "The end can't be before the start.")).toBeVisible();
  await expect(button(page, "Export")).toBeDisabled();
  await expect(button(page, "For accountant")).toBeDisabled();
  await expect(headline(page)).toBeHidden();

  await field(page, "Start date").fill("2024-11-29");
  await expect(text(page, "The end can be at most 24 months after the start.")).toBeVisible();
  await expect(button(page, "Export")).toBeDisabled();

  await field(page, "Start date").fill("2024-11-30");
  await expect(headline(page)).toContainText("$500.00");
  await expect(button(page, "Export")).toBeEnabled();
});

test("quarters follow the fiscal year", async ({ page, openBooks }) => {
  const transactions = [fees(10000, { date: "2025-09-30" }), fees(20000, { date: "2025-10-01" })];
  await openBooks({ business: aBusiness({ fiscalYearStart: "07-01" }), transactions });
  await openReport(page);
  await expect(headline(page)).toContainText("Jul 2025 – Jun 2026$300.00");
  await choice(page, "Q1").click();
  await expect(headline(page)).toContainText("Jul – Sep 2025$100.00");
  await choice(page, "Q3").click();
  await expect(text(page, "Nothing to report for this period")).toBeVisible();
});

test("a whole year shows its limits under the deductions, and the T2125 after them", async ({ page, openBooks }) => {
  await openBooks({
    transactions: [fees(500000), spent("vehicle-interest", 600000), spent("home-rent", 1200000)],
    useRecords: [
      aUseRecord({ businessQty: 20000, acquiredYear: 2025 }),
      aUseRecord({ kind: "home", totalQty: 100, businessQty: 10 }),
    ],
  });
  await openReport(page);
  await expectRows(page, [
    "Total deductions: $7,200.00",
    "Over the vehicle interest and lease limits: −$1,741.67",
    "Home costs carried to next year: −$458.33",
    "Deductions to claim: $5,000.00",
  ]);
  await expect(headline(page)).toContainText("Net income · 2026$0.00");

  await button(page, /^Vehicle worksheet, \$4,258\.33/).click();
  await expect(page).toHaveURL(/home-vehicle\?kind=vehicle&year=2026/);
  await page.goBack();
  await button(page, /^T2125, line by line/).click();
  await expectRows(page, [
    "Gross income 8299: $5,000.00",
    "Total expenses 9368: $4,258.33",
    "Net income before adjustments 9369: $741.67",
    "Business-use-of-home expenses 9945: $741.67",
    "Your net income 9946: $0.00",
  ]);
  await expectAccessible(page);
});

test("a corporation gets Schedule 125, with meals whole and half added back", async ({ page, openBooks }) => {
  await openBooks({
    business: aBusiness({ structure: "incorporated" }),
    transactions: [fees(500000), spent("meals", 8000), spent("software", 2000)],
  });
  await openReport(page);
  await expect(working(page, "Software and subscriptions 9150: $20.00")).toBeVisible();
  await button(page, /^Schedule 125, line by line/).click();
  await expectRows(page, [
    "Meals and entertainment 8523: $80.00",
    "Net non-farming income 9369: $4,900.00",
    "Non-deductible meals and entertainment 121: $40.00",
    "Net income for tax purposes, on the T2 itself 300: $4,940.00",
  ]);
});

test("capital purchases stand apart, and PST is totalled without a credit", async ({ page, openBooks }) => {
  const transactions = [
    spent("equipment", 224000, { gstHstCents: 10000, pstCents: 14000 }),
    fees(112000, { gstHstCents: 5000, pstCents: 7000 }),
  ];
  await openBooks({ business: aBusiness({ province: "BC" }), transactions });
  await openReport(page);
  await expect(headline(page)).toContainText("$1,000.00 income − $0.00 deductions");
  await expectRows(page, [
    "Paper, Nov 10, 2026 · Equipment purchase · $100.00 GST/HST paid · $100.00 credit, $2,140.00",
    "Refund: $50.00",
    "PST collected: $70.00",
    "PST paid, no credit: $140.00",
  ]);
});

test("a missing record names the dollars and opens its year", async ({ page, openBooks }) => {
  await openBooks({ transactions: [spent("vehicle-fuel", 11300, { gstHstCents: 1300 })] });
  await openReport(page);
  await button(page, /^\$100\.00 of vehicle costs is not yet claimed/).click();
  await expect(page).toHaveURL(/home-vehicle\?kind=vehicle&year=2026/);
});

test("each figure and warning opens the transactions behind it", async ({ page, openBooks }) => {
  const transactions = [
    fees(50000),
    spent("office", 2000, { description: "Toner" }),
    spent("office", 3000, { description: "Stamps", date: TODAY }),
    spent(null, 4000, { description: "Mystery" }),
  ];
  await openBooks({ transactions });
  await openReport(page);
  for (const [figure, description] of [
    ["Total income: $500.00", "Logo design"],
    ["Office 8810: $20.00", "Toner"],
    ["1 uncategorized transaction is not counted Fix", "Mystery"],
  ]) {
    await button(page, figure).click();
    await expect(text(page, /^(Logo design|Toner|Stamps|Mystery)$/)).toHaveText([description]);
    await button(page, "Back").click();
  }
});

test("an empty new year leads to the last one, whose sales tax counts its blank tax fields", async ({
  page,
  openBooks,
}) => {
  await openBooks({ transactions: [fees(50000)] });
  await goTo(page, "Reports");
  await button(page, "See 2026").click();
  await expect(headline(page)).toContainText("Net income · 2026$500.00");
  await expect(button(page, "1 transaction has no tax entered Fix")).toBeVisible();

  await choice(page, "Q4").click();
  await choice(page, "Custom").click();
  await expect(field(page, "Start date")).toHaveValue("2026-10-01");
});
