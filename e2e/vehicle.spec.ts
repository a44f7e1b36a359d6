import { readFileSync } from "node:fs";
import { aTrip } from "../core/test/support/trips";
import {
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
  working,
} from "./support";
import { fillIn } from "./support/entry";

const spent = (categoryId, date, dollars, fields = {}) =>
  aTransaction({ categoryId, date, amountCents: dollars * 100, ...fields });
const tick = (page, name) => page.getByRole("checkbox", { name, exact: true }).click();
const civic = (fields = {}) => aUseRecord({ id: "car", name: "Civic", ...fields });

async function logTrip(page, values) {
  await button(page, "Add a trip").click();
  await fillIn(page, values);
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Logbook" })).toBeVisible();
}

test("two numbers give the share, and $100 at 5,000 of 20,000 km deducts $25.00", async ({ page, openBooks }) => {
  await openBooks({ transactions: [spent("vehicle", "2027-01-04", 100)] });
  await goTo(page, "More");
  await button(page, /^Home & Vehicle/).click();
  await choice(page, "Vehicle").click();
  await expect(text(page, "$100.00 of costs count at 0%")).toBeVisible();

  await fillIn(page, { "Total km": "20,000", "Business km": "500" });
  await expect(headline(page)).toContainText("2.5%$2.50 deductible");
  await field(page, "Business km").press("0");
  await expect(headline(page)).toContainText("25%$25.00 deductible");
  await button(page, "Save").click();
  await expect(headline(page)).toContainText("5,000 of 20,000 km · Provisional");
  await expect(working(page, "Business share, 25% of $100.00: $25.00")).toBeVisible();
  await expectAccessible(page);

  await goTo(page, "Reports");
  await choice(page, "Year").click();
  await expect(working(page, "Vehicle 9281: $25.00 of $100.00 spent")).toBeVisible();
});

test("a driver keeps a logbook and changes cars in June", async ({ page, openBooks, anotherDevice }) => {
  const { email } = await openBooks({
    transactions: [
      spent("vehicle-fuel", "2026-06-14", 1000),
      spent("vehicle-fuel", "2026-06-15", 600),
      spent("vehicle-lease", "2026-12-01", 11000),
      spent("vehicle-parking", "2026-08-03", 45),
    ],
  });
  await page.goto("/home-vehicle?kind=vehicle&year=2026");
  await button(page, /^Logbook/).click();
  await logTrip(page, { Date: "2026-03-02", Destination: "Ottawa", Purpose: "Fare", Kilometres: "450" });

  await button(page, /^Log again: Ottawa/).click();
  await choice(page, "Several days").click();
  for (let month = 12; month > 6; month--) await button(page, "Previous month").click();
  for (const day of [1, 14, 20]) await tick(page, `June ${day}, 2026`);
  await page.getByRole("switch", { name: "Round trip" }).click();
  await expect(text(page, "3 trips · 2,700 km")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(headline(page)).toContainText("3,150 km4 trips");
  await expect(text(page, "1 trip · 450 km")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Back").click();
  await expect(headline(page)).toContainText("The share shows once the total km is in");
  await button(page, /^More details/).click();
  await fillIn(page, { "Total km": "9000", Name: "Civic" });
  await button(page, "Save").click();
  await expect(headline(page)).toContainText("35%");

  await button(page, "Add another vehicle").click();
  await button(page, "I changed vehicles").click();
  await button(page, /^More details/).click();
  await tick(page, "Take total km from the odometer");
  await fillIn(page, {
    Name: "Kona",
    "In use from": "2026-06-15",
    "Opening odometer": "12",
    "Closing odometer": "1,812",
  });
  await expect(text(page, /Civic will end on Jun 14, 2026.* 1 trip logged after that day moves/)).toBeVisible();
  await button(page, "Save").click();
  await expect(headline(page)).toContainText("900 of 1,800 km");
  for (const row of [
    "Business share, 50% of $11,600.00: $5,800.00",
    "Limit, $1,100.00 × 200 days ÷ 30: $7,333.33",
    "Lease over the limit: −$1,833.33",
    "Business parking, in full: $45.00",
    "Deductible: $4,011.67",
    "Civic: $250.00",
    "Deductible for the year: $4,261.67",
  ]) {
    await expect(working(page, row)).toBeVisible();
  }

  await field(page, "Tax year").selectOption("2027");
  await button(page, "Start from 2026").click();
  await expect(field(page, "Opening odometer")).toHaveValue("1812");
  await expect(field(page, "Closing odometer")).toHaveValue("");
  await button(page, "Save").click();
  await button(page, /^Logbook/).click();
  await button(page, /^Log again: Ottawa, Fare · 900/).click();
  await button(page, "Save").click();
  await expect(button(page, /^Ottawa, Jan 6 · Fare · Round trip, 900/)).toBeVisible();

  const second = await anotherDevice(email);
  await second.goto("/home-vehicle?kind=vehicle&year=2027");
  await expect(headline(second)).toContainText("Kona");
  await expect(button(second, /^Logbook, 1 trip · 900/)).toBeVisible();
});

test("trips are edited, deleted, brought back and exported", async ({ page, openBooks }) => {
  const trips = [aTrip({ destination: "=HYPERLINK()" }), aTrip({ date: "2026-04-01", destination: "Lévis" })];
  await openBooks({ useRecords: [civic()], trips });
  await page.goto("/logbook?vehicle=car&year=2026");
  await button(page, /^Lévis, Apr 1/).click();
  await choice(page, "Odometer").click();
  await fillIn(page, { "Start reading": "1000.1", "End reading": "1030.4" });
  await button(page, "Save").click();
  await expect(headline(page)).toContainText("55.3 km");

  await button(page, /^Lévis, Apr 1/).click();
  await button(page, "Delete this trip").click();
  await expect(headline(page)).toContainText("25 km1 trip");
  await button(page, "Undo").click();
  await expect(headline(page)).toContainText("2 trips");

  const download = page.waitForEvent("download");
  await button(page, "Export").click();
  expect(
    readFileSync(await (await download).path(), "utf8")
      .split("\r\n")
      .slice(1, 3),
  ).toEqual([
    "2026-03-10,'=HYPERLINK(),Client pickup,25,no,,,Civic",
    "2026-04-01,Lévis,Client pickup,30.3,no,1000.1,1030.4,Civic",
  ]);

  await button(page, /does not take its business km from the logbook/).click();
  await expect(text(page, "Typed, not from the logbook")).toBeVisible();
  await tick(page, "Take business km from the logbook");
  await expect(headline(page)).toContainText("55.3 of 20,000 km");
});

test("deleting a vehicle takes its trips with it, and one Undo brings all back", async ({ page, openBooks }) => {
  await openBooks({ useRecords: [civic({ usesLogbook: true })], trips: [aTrip(), aTrip()] });
  await page.goto("/home-vehicle?kind=vehicle&year=2026");
  await button(page, "Delete this vehicle").click();
  await expect(text(page, "Its 2 trips are deleted with it.")).toBeVisible();
  await button(page, "Delete").click();
  await expect(field(page, "Total km")).toHaveValue("");
  await button(page, "Undo").click();
  await expect(headline(page)).toContainText("50 of 20,000 km");
});

test("each bad figure gets its message at the field, and what was typed stays", async ({ page, openBooks }) => {
  await openBooks();
  await page.goto("/home-vehicle?kind=vehicle&year=2026");
  async function expectRefused(values, message) {
    await fillIn(page, values);
    await button(page, "Save").click();
    await expect(page.getByRole("alert").filter({ visible: true })).toHaveText([message]);
    await expect(field(page, Object.keys(values).at(-1))).toHaveAttribute("aria-invalid", "true");
    for (const [label, value] of Object.entries<string>(values)) await expect(field(page, label)).toHaveValue(value);
  }

  await expectRefused({ "Business km": "0", "Total km": "0" }, "Enter more than 0.");
  await expectRefused({ "Total km": "a lot" }, /Enter a number/);
  await expectRefused({ "Total km": "100", "Business km": "101" }, "This can't be more than the total.");
  await button(page, /^More details/).click();
  const dates = { "In use from": "2026-06-02", "In use until": "2026-06-01" };
  await expectRefused({ "Business km": "50", ...dates }, "The end can't be before the start.");
  await expectRefused({ "In use until": "2027-01-01" }, "Choose a date in this tax year.");
  await expectRefused(
    { "In use until": "2026-12-01", "Year acquired": "2027" },
    "This can't be later than the tax year.",
  );
  await tick(page, "Take total km from the odometer");
  const readings = { "Opening odometer": "5000", "Closing odometer": "4000" };
  await expectRefused({ "Year acquired": "2024", ...readings }, "This reading is lower than the one before it.");
  await fillIn(page, { "Closing odometer": "6000" });

  await button(page, /^Logbook/).click();
  await button(page, "Add a trip").click();
  await expectRefused(
    { Destination: "Depot", Purpose: "Parts", Kilometres: "5", Date: "2026-06-01" },
    /was not in use/,
  );
  await expectRefused({ Date: "2026-07-01", Kilometres: "-5" }, "Leave out the minus sign.");
  await choice(page, "Odometer").click();
  await expectRefused(
    { "Start reading": "5100", "End reading": "5099" },
    "This reading is lower than the one before it.",
  );
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(field(page, "Destination")).toHaveValue("Depot");
});

test("a total from part-way through a year that has ended is pointed out", async ({ page, openBooks }) => {
  await openBooks({ useRecords: [civic({ totalAsOf: "2026-03-03" })] });
  await page.goto("/home-vehicle?kind=vehicle&year=2026");
  const notice = button(page, /The total km dates from Mar 3, 2026/);
  await notice.click();
  await expect(notice).toBeHidden();
});

test("a change that moves a filed return says by how much, and a row opens its transactions", async ({
  page,
  openBooks,
}) => {
  const filed = {
    start: "2026-01-01",
    end: "2026-03-31",
    dueDate: "2026-04-30",
    status: "filed",
    collectedCents: 0,
    itcCents: 650,
  };
  await openBooks({
    useRecords: [civic({ totalQty: 100, businessQty: 0, usesLogbook: true })],
    trips: [aTrip({ km: 50 })],
    transactions: [spent("vehicle-fuel", "2026-02-01", 113, { gstHstCents: 1300, description: "Petro-Canada" })],
    taxPeriods: [{ ...filed, id: "first-quarter", businessId: "business", updatedAt: "2026-04-20T00:00:00.000Z" }],
  });
  await page.goto("/home-vehicle?kind=vehicle&year=2026");
  await field(page, "Total km").fill("200");
  await expect(text(page, /filed return for Jan – Mar 2026 would be off.*\$3\.25/)).toBeVisible();
  await button(page, "Cancel").click();
  await button(page, "Delete this vehicle").click();
  await expect(text(page, /would be off.*\$6\.50/)).toBeVisible();
  await button(page, "Cancel").click();

  await button(page, "Fuel: $100.00").click();
  await expect(button(page, /^Petro-Canada/)).toBeVisible();
  await button(page, "Back").click();

  await button(page, /^Logbook/).click();
  await button(page, /^Log again/).click();
  await field(page, "Date").fill("2026-05-01");
  await expect(text(page, /would be off.*\$6\.50/)).toBeVisible();
});

test("with two cars at once, an expense takes the lower share until one is chosen", async ({ page, openBooks }) => {
  await openBooks({
    useRecords: [civic()],
    transactions: [spent("vehicle-fuel", "2026-02-01", 100, { description: "Petro-Canada" })],
  });
  await page.goto("/home-vehicle?kind=vehicle&year=2026");
  await button(page, "Add another vehicle").click();
  await button(page, "I use both").click();
  await fillIn(page, { Name: "Van", "Total km": "1000", "Business km": "900" });
  await button(page, "Save").click();
  await expect(working(page, "Deductible for the year: $25.00")).toBeVisible();
  await button(page, /^1 expense could belong to more than one vehicle/).click();
  await expect(button(page, /^Petro-Canada/)).toBeVisible();
});

test("a lease's notice leads to the list price, which lowers the claim", async ({ page, openBooks }) => {
  await openBooks({
    transactions: [aTransaction({ categoryId: "vehicle-lease", amountCents: 1_200_000 })],
    useRecords: [aUseRecord({ businessQty: 20000, acquiredYear: 2026 })],
  });
  await page.goto("/home-vehicle?kind=vehicle&year=2026");
  await button(page, /^Enter the list price/).click();
  await expect(field(page, "List price, if leased")).toBeFocused();
  await page.keyboard.type("80,000");
  // $12,000 × $39,000 × 1.13 ÷ (85% × $80,000)
  await expect(headline(page)).toContainText("$7,777.06 deductible");
});
