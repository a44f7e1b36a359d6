// Four people go from signing up to the figures that they would file. Each expected figure is worked out beside it.
import { aTrip } from "../core/test/support/trips";
import { en } from "../mobile/lib/i18n/locales/en";
import { fr } from "../mobile/lib/i18n/locales/fr";
import { aTransaction, aUseRecord, button, choice, expect, field, goTo, swipe, test, text, working } from "./support";
import { onboard, signUp, worded } from "./support/journeys";

/** `tax` is a figure in the suggestion to accept. */
async function add(page, { income = false, amount, date, description, category, tax = null }, words = en) {
  await goTo(page, words.common.places.transactions);
  await button(page, words.transactions.add).click();
  if (income) await choice(page, words.common.direction.income).click();
  await field(page, words.entry.amount).fill(amount);
  await field(page, words.entry.date).fill(date);
  await field(page, words.entry.description).fill(description);
  await button(page, worded(words.entry.category)).click();
  const name = words.categories.names[category];
  await page.getByRole("searchbox").fill(name);
  await button(page.getByRole("dialog"), worded(`${name},`))
    .first()
    .click();
  if (tax) await button(page, worded(words.entry.includes)).filter({ hasText: tax }).first().click();
  await button(page, words.common.save).click();
  await expect(field(page, words.entry.amount)).toHaveCount(0);
}

async function openYear(page, words = en) {
  await goTo(page, words.common.places.reports);
  await field(page, words.reports.taxYear).selectOption("2026");
}

async function expectForm(page, form, lines) {
  await button(page, worded(form)).click();
  for (const [line, figure] of Object.entries(lines))
    await expect(working(page, new RegExp(` ${line}: `))).toContainText(figure);
}

test("a Toronto rideshare driver sorts a statement and claims 80% of the car", async ({ page, server }) => {
  await signUp(page, server);
  await onboard(page, { province: "Ontario", occupation: "rideshare-driver", frequency: "Quarterly" });
  await button(page, "Import a statement").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, /^Choose/).click();
  const rows = [
    "Date,Description,Amount,Balance",
    "2026-11-02,UBER DRIVER PAYOUT,22600.00,22600.00",
    "2026-11-03,PETRO-CANADA 9001 TORONTO ON,-3390.00,19210.00",
    "2026-11-04,LOBLAWS #12,-80.00,19130.00",
  ];
  await (await chooser).setFiles({ name: "november.csv", mimeType: "text/csv", buffer: Buffer.from(rows.join("\n")) });
  await button(page, /^Import 3/).click();

  await swipe(button(page, /^Loblaws, /), "left");
  for (const [merchant, category] of [
    [/^Petro-Canada, /, /^Fuel,/],
    [/^Uber.*, \+/, /^Sales,/],
  ]) {
    await swipe(button(page, merchant), "right");
    await button(page.getByRole("dialog"), category).first().click();
  }
  await expect(text(page, "All sorted")).toBeVisible();
  await add(page, {
    amount: "5,650",
    date: "2026-11-30",
    description: "Service fees",
    category: "management-fees",
    tax: "$650.00",
  });

  await openYear(page);
  await button(page, /^\$3,000\.00 of vehicle costs is not yet claimed/).click();
  await field(page, "Total km").fill("30,000");
  await field(page, "Business km").fill("24,000");
  await button(page, "Save").click();

  // $2,600 collected − $650 − 80% of $390.
  await goTo(page, "Taxes");
  await expect(text(page, "$1,638.00 for Oct – Dec 2026 is due in 25 days")).toBeVisible();
  await openYear(page);
  await expectForm(page, "T2125", {
    8299: "$20,000.00",
    8871: "$5,000.00",
    9281: "$2,400.00",
    9368: "$7,400.00",
    9946: "$12,600.00",
  });

  // After filing, a quarter of the fees turns out to be personal: $650 × 25% less in credits.
  await button(page, "Back").click();
  await goTo(page, "Taxes");
  await button(page, "Mark Filed, Oct – Dec 2026").click();
  await goTo(page, "Transactions");
  await button(page, /^Service fees, /).click();
  await field(page, "Business use").fill("75 %");
  await expect(text(page, "would be off: $162.50 more GST/HST owed")).toBeVisible();
  await button(page, "Save").click();
  await openYear(page);
  await expectForm(page, "T2125", { 8871: "$3,750.00", 9946: "$13,850.00" });
});

test("a Halifax designer who registers in July earns credits only from then", async ({ page, server }) => {
  await signUp(page, server);
  await onboard(page, {
    province: "Nova Scotia",
    occupation: "designer",
    frequency: "Annual",
    registeredOn: "2026-07-01",
  });
  await add(page, { amount: "114", date: "2026-03-10", description: "Fonts", category: "software" });
  await add(page, {
    amount: "114",
    date: "2026-09-10",
    description: "Stock photos",
    category: "software",
    tax: "$14.00",
  });
  await add(page, {
    income: true,
    amount: "11400",
    date: "2026-10-01",
    description: "Logo",
    category: "fees",
    tax: "$1,400.00",
  });
  await add(page, { amount: "12000", date: "2026-12-01", description: "Apartment", category: "home-rent" });

  await openYear(page);
  await button(page, /of home costs is not yet claimed/).click();
  await field(page, "Total area").fill("80");
  await field(page, "Business area").fill("10");
  await button(page, "Save").click();

  // $1,400 − $14, payable by April 30.
  await goTo(page, "Taxes");
  await expect(text(page, "$1,386.00 for Jul – Dec 2026 is due in 114 days")).toBeVisible();
  await openYear(page);
  await expectForm(page, "T2125", {
    8810: "$214.00",
    9368: "$214.00",
    9369: "$9,786.00",
    9945: "$1,500.00",
    9946: "$8,286.00",
  });
});

test("an incorporated Vancouver consultant with a July year gets Schedule 125", async ({ page, server }) => {
  await signUp(page, server);
  await onboard(page, {
    structure: "Incorporated",
    province: "British Columbia",
    occupation: "consultant",
    frequency: "Annual",
    registeredOn: "2025-07-01",
    fiscalMonth: "07",
  });
  await add(page, {
    income: true,
    amount: "52500",
    date: "2025-09-01",
    description: "Audit",
    category: "fees",
    tax: "$2,500.00",
  });
  await add(page, { amount: "210", date: "2026-02-01", description: "Client lunch", category: "meals", tax: "$10.00" });
  await add(page, { amount: "112", date: "2026-06-30", description: "Notes app", category: "software", tax: "$7.00" });
  await add(page, { amount: "999", date: "2026-07-01", description: "Next year's paper", category: "advertising" });

  // $2,500 − half of $10 − $5, due three months after the year's end.
  await goTo(page, "Taxes");
  await expect(text(page, "$2,490.00 for Jul 2025 – Jun 2026 is 98 days late")).toBeVisible();
  await openYear(page);
  // PST stays in the cost: $112 − $5. Meals go in whole, and half is added back.
  await expectForm(page, "Schedule 125", {
    8299: "$50,000.00",
    8523: "$200.00",
    9150: "$107.00",
    9367: "$307.00",
    300: "$49,793.00",
  });
});

test.describe("in French", () => {
  test.use({ locale: "fr-CA" });

  test("a Montreal fitness instructor sees QST beside GST", async ({ page, server }) => {
    await signUp(page, server, fr);
    await onboard(page, { province: "Québec", occupation: "fitness-instructor", frequency: "Trimestrielle" }, fr);
    await add(
      page,
      {
        income: true,
        amount: "11 497,50 $",
        date: "2026-11-01",
        description: "Cours de groupe",
        category: "fees",
        tax: "997,50",
      },
      fr,
    );
    await add(
      page,
      { amount: "1149,75", date: "2026-11-02", description: "Location de salle", category: "rent", tax: "99,75" },
      fr,
    );

    // $500 − $50 of GST, and $997.50 − $99.75 of QST.
    await openYear(page, fr);
    await expect(working(page, worded(fr.taxes.net.gstHst.owed))).toContainText("450,00 $");
    await expect(working(page, worded(fr.taxes.net.qst.owed))).toContainText("897,75 $");
    await expectForm(page, "T2125", { 8299: "10 000,00 $", 8910: "1 000,00 $", 9946: "9 000,00 $" });
  });
});

test("a driver who moves the fiscal year is told what follows, and each year keeps its own trips", async ({
  page,
  openBooks,
}) => {
  await openBooks({
    transactions: [aTransaction({ date: "2026-03-10", categoryId: "vehicle-fuel", amountCents: 10000 })],
    useRecords: [aUseRecord({ id: "car", totalQty: 1000, businessQty: 0, usesLogbook: true })],
    trips: [aTrip({ date: "2026-03-10", km: 100 }), aTrip({ date: "2026-11-10", km: 300 })],
  });
  await page.goto("/settings/profile");
  await field(page, "Start month").selectOption("07");
  await expect(text(page, /^Every tax year gets new dates/)).toBeVisible();
  await button(page, "Save").click();
  await openYear(page);
  // 100 of 1,000 km, without November's trip.
  await expect(working(page, "Total deductions: $10.00")).toBeVisible();
});
