import {
  aBusiness,
  aTransaction,
  button,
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

const sale = (fields = {}) =>
  aTransaction({
    description: "Logo design",
    direction: "income",
    categoryId: "fees",
    amountCents: 113000,
    gstHstCents: 13000,
    ...fields,
  });
const paper = (fields = {}) => aTransaction({ gstHstCents: 1300, ...fields });
const lastQuarter = (page) => button(page, /^Oct – Dec 2026, /);

test("acceptance 2: an expense with $13.00 of HST is a credit in the current period", async ({ page, openBooks }) => {
  await openBooks({ transactions: [paper({ date: TODAY })] });
  await goTo(page, "Taxes");
  await expect(working(page, "Input tax credits: $13.00")).toBeVisible();
  await expect(headline(page)).toContainText("Refund · Jan 1 – Mar 31, 2027$13.00");
});

test("acceptance 6: $50 collected and $20 of credits is $30.00 owed, a month after the quarter", async ({
  page,
  openBooks,
}) => {
  const transactions = [
    sale({ date: TODAY, amountCents: 43462, gstHstCents: 5000 }),
    paper({ date: TODAY, amountCents: 17385, gstHstCents: 2000 }),
  ];
  await openBooks({ business: aBusiness({ registrationDate: "2026-10-01" }), transactions });
  await goTo(page, "Taxes");
  await expect(working(page, "Net owed: $30.00")).toBeVisible();
  await expect(headline(page)).toContainText("Due April 30, 2027 · 114 days left");
  await expectAccessible(page);
});

test("acceptance 7: someone who is not registered sees that tracking is off, with a link to Settings", async ({
  page,
  openBooks,
}) => {
  await openBooks({
    business: aBusiness({ salesTaxRegistered: false, filingFrequency: null, registrationDate: null }),
  });
  await goTo(page, "Taxes");
  await expect(text(page, "Sales tax tracking is off")).toBeVisible();
  await button(page, "Open Settings").click();
  await expect(page.getByRole("heading", { name: "Settings", level: 1 })).toBeVisible();
});

test("an ended period is marked Paid and Filed, which another device sees and can undo", async ({
  page,
  openBooks,
  anotherDevice,
}) => {
  const { email } = await openBooks({ transactions: [sale(), paper()] });
  await goTo(page, "Taxes");
  await expect(text(page, "$117.00 for Oct – Dec 2026 is due in 25 days")).toBeVisible();
  await button(page, "Mark Paid, Oct – Dec 2026").click();
  await expect(text(page, "The return for Oct – Dec 2026 is due in 25 days")).toBeVisible();
  await button(page, "Mark Filed, Oct – Dec 2026").click();
  await expect(lastQuarter(page)).toContainText("$117.00Paid");
  await expect(text(page, /is due in/)).toBeHidden();

  const other = await anotherDevice(email);
  await goTo(other, "Taxes");
  await lastQuarter(other).click();
  for (const line of [
    "Sales and other revenue 101: $1,000.00",
    "Total GST/HST 105: $130.00",
    "Total input tax credits 108: $13.00",
    "Net tax 109: $117.00",
  ]) {
    await expect(working(other, line)).toBeVisible();
  }
  await expectAccessible(other);
  await button(other, "Undo Paid, Oct – Dec 2026").click();
  await expect(lastQuarter(page)).toContainText("To pay");
  await button(other, "Undo Filed, Oct – Dec 2026").click();
  await expect(lastQuarter(page)).toContainText("To file");
});

test("a change after filing shows as filed, now and difference, until it is filed again", async ({
  page,
  openBooks,
  server,
}) => {
  const { token } = await openBooks({ transactions: [sale()] });
  await goTo(page, "Taxes");
  await button(page, "Mark Filed, Oct – Dec 2026").click();
  await expect(lastQuarter(page)).toContainText("To pay");
  await server.upload(token, [{ type: "transaction", record: paper() }]);
  await expect(lastQuarter(page)).toContainText("Changed since filing$130.00");

  await lastQuarter(page).click();
  await expect(text(page, "Your filed return for Oct – Dec 2026 is now off: $13.00 less GST/HST owed.")).toBeVisible();
  for (const row of ["Filed: $130.00", "Now: $117.00", "Difference: −$13.00"])
    await expect(working(page, row)).toBeVisible();
  await button(page, /^I have filed the new figures/).click();
  await expect(working(page, "Net tax 109: $117.00")).toBeVisible();
  await expect(text(page, /is now off/)).toBeHidden();
});

test("an annual sole proprietor sees both dates, and an overdue payment is called late", async ({
  page,
  openBooks,
}) => {
  await openBooks({ business: aBusiness({ filingFrequency: "annual" }), transactions: [sale({ date: "2025-06-01" })] });
  await goTo(page, "Taxes");
  await expect(headline(page)).toContainText("Pay by April 30, 2028, file by June 15, 2028");
  await expect(text(page, "$130.00 for Jan – Dec 2025 is 251 days late")).toBeVisible();
});

test("each figure and notice opens the transactions behind it", async ({ page, openBooks }) => {
  const transactions = [
    sale({ date: TODAY }),
    paper({ date: TODAY, description: "Client lunch", categoryId: "meals" }),
    aTransaction({ date: TODAY, description: "Toner" }),
    paper({ description: "Last year's paper" }),
  ];
  await openBooks({ transactions });
  await goTo(page, "Taxes");
  await expect(working(page, /^Not claimable.*: −\$6\.50$/)).toBeVisible();
  const descriptions = text(page, /^(Logo design|Client lunch|Toner|Last year's paper)$/);
  for (const [figure, description] of [
    ["Tax collected: $130.00", "Logo design"],
    ["Input tax credits: $6.50", "Client lunch"],
    ["1 transaction has no tax entered Fix", "Toner"],
  ]) {
    await button(page, figure).click();
    await expect(descriptions).toHaveText([description]);
    await button(page, "Back").click();
  }
});

test.describe("in French", () => {
  test.use({ locale: "fr-CA" });

  test("a Quebec registrant sees QST beside GST, and never inside it", async ({ page, openBooks }) => {
    const transactions = [
      sale({ date: TODAY, amountCents: 114975, gstHstCents: 5000, pstCents: 9975 }),
      paper({ date: TODAY, amountCents: 80483, businessUsePct: 60, gstHstCents: 3500, pstCents: 6983 }),
    ];
    await openBooks({ business: aBusiness({ province: "QC" }), transactions });
    await goTo(page, "Taxes");
    for (const row of [
      /^Solde à payer: 29,00/,
      /^TVQ perçue: 99,75/,
      /^TVQ récupérable.*: 41,90/,
      /^TVQ à payer: 57,85/,
    ]) {
      await expect(working(page, row)).toBeVisible();
    }
  });
});

test("an unfinished period says so beside Mark Filed, and one that moves after payment says by how much", async ({
  page,
  openBooks,
  server,
}) => {
  const { token } = await openBooks({ transactions: [sale(), aTransaction({ id: "toner" })] });
  await goTo(page, "Taxes");
  await button(page, "Mark Paid, Oct – Dec 2026").click();
  await button(page, /^Oct – Dec 2026 has unfinished transactions/).click();
  await expect(text(page, "1 transaction has no tax entered")).toBeVisible();

  await server.upload(token, [{ type: "transaction", record: paper() }]);
  await expect(text(page, "has changed since you marked it Paid: $13.00 less GST/HST owed.")).toBeVisible();
  await button(page, "Mark Filed, Oct – Dec 2026").click();
  await expect(text(page, /Copy these lines|since you marked/)).toBeHidden();

  await server.upload(token, [{ type: "transaction", record: sale() }]);
  await expect(button(page, /^I have filed the new figures and paid the difference/)).toBeVisible();
});

test("the profile says what a later registration date would do to a filed return", async ({ page, openBooks }) => {
  await openBooks({ transactions: [sale({ date: "2026-10-05" }), paper({ date: "2026-12-01" })] });
  await goTo(page, "Taxes");
  await button(page, "Mark Filed, Oct – Dec 2026").click();
  await goTo(page, "More");
  await button(page, /^Settings/).click();
  await button(page, /^Business profile/).click();
  await field(page, "Registration start date").fill("2026-11-01");
  await expect(text(page, "would be off: $130.00 less GST/HST owed")).toBeVisible();
});
