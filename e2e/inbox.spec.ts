import {
  aBusiness,
  anAccount,
  button,
  expect,
  expectAccessible,
  field,
  goTo,
  swipe,
  storedRecords,
  test,
  text,
  touch,
} from "./support";
import { aBankRow, aFiledPeriod, expectSaved, pickCategory, rowOf, sheetOf, sortAsBusiness } from "./support/lists";

const staples = (fields = {}) => aBankRow("STAPLES #212 TORONTO ON", { id: "staples", date: "2027-01-05", ...fields });
const netflix = () => aBankRow("NETFLIX.COM", { id: "netflix", date: "2027-01-04", amountCents: 1899 });
const taxBox = (page) => sheetOf(page).getByRole("checkbox", { name: /^Includes/ });

test("a left swipe leaves the Inbox, is listed as Personal and counts in no report", async ({ page, openBooks }) => {
  const { token } = await openBooks({
    accounts: [anAccount({ name: "Visa", mask: "4410" })],
    transactions: [staples({ categoryId: "office" })],
  });
  await expect(button(page, "Staples, $113.00, Jan 5 · Visa ··4410, Office, suggested")).toBeVisible();
  await expectAccessible(page);
  await swipe(rowOf(page, "Staples"), "left");
  await expect(text(page, "All sorted")).toBeVisible();
  await expect(button(page, "Add a transaction")).toBeVisible();
  await goTo(page, "Transactions");
  await expect(rowOf(page, "Staples")).toHaveAccessibleName(/Personal$/);
  await expectSaved(page, token, "staples").toMatchObject({ classification: "personal" });
  await page.goto("/matches?flag=deductions");
  await expect(text(page, "No transactions here")).toBeVisible();
});

test("a row follows the finger, and a short drag sorts nothing", async ({ page, openBooks }) => {
  await openBooks({ transactions: [staples()] });
  const row = rowOf(page, "Staples");
  const { x, y } = await row.boundingBox();
  const at = (dx) => ({ x: x + 60 + dx, y: y + 20 });
  await touch(page, "touchStart", at(0));
  for (const dx of [20, 40, 80, 160]) await touch(page, "touchMove", at(dx));
  await expect.poll(async () => (await row.boundingBox()).x - x).toBeGreaterThan(110);
  await touch(page, "touchMove", at(50));
  await expect.poll(async () => (await row.boundingBox()).x - x).toBeLessThan(60);
  await touch(page, "touchEnd");
  await expect.poll(async () => (await row.boundingBox()).x).toBe(x);
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(text(page, "1 to sort")).toBeVisible();
});

test("a right swipe and a pick record the category and the tax, and undo as one", async ({ page, openBooks }) => {
  const { token } = await openBooks({ transactions: [staples()] });
  await swipe(rowOf(page, "Staples"), "right");
  await expect(taxBox(page)).toHaveAccessibleName("Includes $13.00 HST (13%)");
  await expect(taxBox(page)).toBeChecked();
  await expectAccessible(page);
  await pickCategory(page, "Office");
  await expect(text(page, "Staples marked Business: Office · $13.00 HST (13%)")).toBeVisible();
  await button(page, "Undo").click();
  await expect(rowOf(page, "Staples")).toBeVisible();
  await expectSaved(page, token, "staples").toMatchObject({
    classification: "unsorted",
    categoryId: null,
    gstHstCents: 0,
  });

  await sortAsBusiness(page, "Staples", "Office");
  await expectSaved(page, token, "staples").toMatchObject({
    classification: "business",
    categoryId: "office",
    gstHstCents: 1300,
  });
});

test("closing the sheet leaves it Uncategorized, and the Inbox leads back to it", async ({ page, openBooks }) => {
  const { token } = await openBooks({ transactions: [staples()] });
  await swipe(rowOf(page, "Staples"), "right");
  await expectSaved(page, token, "staples").toMatchObject({ classification: "business", categoryId: null });
  await page.keyboard.press("Escape");
  await button(page, /^1 business transaction is uncategorized/).click();
  await expect(rowOf(page, "Staples")).toHaveAccessibleName(/Uncategorized$/);
  await sortAsBusiness(page, "Staples", "Office");
  await expect(text(page, "Nothing left here")).toBeVisible();
  await expectSaved(page, token, "staples").toMatchObject({ categoryId: "office", gstHstCents: 1300 });
});

test("undoing the pick for an Uncategorized row leaves it as it arrived", async ({ page, openBooks }) => {
  await openBooks({ transactions: [staples({ classification: "business" })] });
  await button(page, /uncategorized/).click();
  await sortAsBusiness(page, "Staples", "Office");
  await button(page, "Undo").click();
  await expect(rowOf(page, "Staples")).toHaveAccessibleName(/Uncategorized$/);
  await rowOf(page, "Staples").click();
  await expect(field(page, "Description")).toHaveValue("STAPLES #212 TORONTO ON");
});

test("the tax can be typed, taken from another province, or unticked", async ({ page, openBooks }) => {
  const { token } = await openBooks({ transactions: [staples({ amountCents: 11200 }), netflix()] });
  await swipe(rowOf(page, "Staples"), "right");
  await button(page, "Edit the tax").click();
  await field(page, "GST/HST").fill("112");
  await button(page, "Apply").click();
  await expect(text(page, "The tax must be less than the amount.")).toBeVisible();
  await field(page, "GST/HST").fill("4,50");
  await button(page, "Apply").click();
  await expect(taxBox(page)).toHaveAccessibleName("Includes $4.50 GST/HST");
  await button(page, "Edit the tax").click();
  await field(page, "Rate of").selectOption("BC");
  await button(page, "$5.00 GST (5%) and $7.00 PST (7%)").click();
  await pickCategory(page, "Office");
  await expectSaved(page, token, "staples").toMatchObject({ gstHstCents: 500, pstCents: 700 });

  await swipe(rowOf(page, "Netflix"), "right");
  await taxBox(page).click();
  await pickCategory(page, "Advertising");
  await expectSaved(page, token, "netflix").toMatchObject({ gstHstCents: 0, taxChoice: { kind: "none" } });
});

test("someone who is not registered sees no tax box", async ({ page, openBooks }) => {
  const business = aBusiness({ salesTaxRegistered: false, filingFrequency: null, registrationDate: null });
  await openBooks({ business, transactions: [staples()] });
  await button(page, "Mark Staples Business").click();
  await expect(button(sheetOf(page), /^Office/).first()).toBeVisible();
  await expect(taxBox(page)).toHaveCount(0);
});

test("every step can be taken back, one after the other", async ({ page, openBooks }) => {
  await openBooks({ transactions: [staples(), netflix()] });
  await button(page, "Mark Staples Personal").click();
  await sortAsBusiness(page, "Netflix", "Advertising");
  await expect(text(page, "Netflix marked Business")).toBeVisible();
  await button(page, "Take back the last step").click();
  await expect(text(page, "1 to sort")).toBeVisible();
  await button(page, "Take back the last step").click();
  await expect(text(page, "2 to sort")).toBeVisible();
  await expect(button(page, "Take back the last step")).toHaveCount(0);
});

test("an edit from another device survives a pick made meanwhile", async ({ page, openBooks, server }) => {
  const { token } = await openBooks({ transactions: [staples()] });
  await swipe(rowOf(page, "Staples"), "right");
  await expectSaved(page, token, "staples").toMatchObject({ classification: "business" });
  const [swiped] = await storedRecords(page, token);
  const updatedAt = new Date(Date.parse(swiped.updatedAt) + 1000).toISOString();
  const arrived = page.waitForResponse(
    async (reply) => reply.url().includes("/sync") && (await reply.text()).includes("Printer ink"),
  );
  await server.upload(token, [
    { type: "transaction", record: { ...swiped, note: "Printer ink", updatedAt, writeId: "pother" } },
  ]);
  await arrived;
  await page.waitForRequest(/\/sync/);
  await pickCategory(page, "Office");
  await expectSaved(page, token, "staples").toMatchObject({ categoryId: "office", note: "Printer ink" });
});

test("a swipe that moves a filed return says by how much", async ({ page, openBooks }) => {
  await openBooks({ transactions: [staples({ date: "2026-08-05" })], taxPeriods: [aFiledPeriod()] });
  await sortAsBusiness(page, "Staples", "Office");
  await expect(text(page, /filed.*\$13\.00|\$13\.00.*filed/i)).toBeVisible();
});

test("300 rows from 40 merchants are sorted in at most 130 gestures", async ({ page, openBooks }) => {
  test.slow();
  const names = ["Alder", "Birch", "Cedar", "Elm", "Fir", "Hazel", "Larch", "Maple", "Oak", "Pine"];
  const merchants = ["Grove", "Ridge", "Valley", "Creek"].flatMap((place) => names.map((name) => `${name} ${place}`));
  const cities = ["TORONTO ON", "OTTAWA ON", "HAMILTON ON"];
  const transactions = Array.from({ length: 300 }, (_, n) =>
    aBankRow(`${merchants[n % 40].toUpperCase()} #${1000 + n} ${cities[n % 3]}`, {
      date: `2026-${String(1 + (n % 12)).padStart(2, "0")}-${String(1 + (n % 28)).padStart(2, "0")}`,
      amountCents: 1000 + n * 7,
    }),
  );
  const { token } = await openBooks({ transactions });
  await expect(text(page, "300 to sort")).toBeVisible();

  let gestures = 0;
  const isBusiness = (merchant) => merchants.indexOf(merchant) % 4 !== 0;
  for (let left = 300; left > 0;) {
    await expect(text(page, new RegExp(`^${left} to sort`))).toBeVisible();
    const top = await button(page, /^Mark .* Personal$/).getAttribute("aria-label");
    const merchant = top.slice("Mark ".length, -" Personal".length);
    await swipe(
      button(page, top).locator("../..").getByRole("button").first(),
      isBusiness(merchant) ? "right" : "left",
    );
    if (isBusiness(merchant)) await pickCategory(page, "Advertising");
    await button(page, new RegExp(`^Do the same for \\d+ more from ${merchant}$`)).click();
    gestures += isBusiness(merchant) ? 3 : 2;
    left -= transactions.filter(({ description }) => description.startsWith(merchant.toUpperCase())).length;
  }
  await expect(text(page, "All sorted")).toBeVisible();
  expect(gestures).toBeLessThanOrEqual(130);
  const withTax = async () =>
    (await storedRecords(page, token)).filter((row) => row.categoryId === "advertising" && row.gstHstCents > 0);
  await expect.poll(withTax).toHaveLength(transactions.filter((_, n) => isBusiness(merchants[n % 40])).length);
});

test("a long Inbox under another screen draws only a few rows, and works on return", async ({ page, openBooks }) => {
  await openBooks({ transactions: Array.from({ length: 2000 }, () => aBankRow("STAPLES #212")) });
  const drawn = page.locator("[aria-label^='Staples, ']");
  await rowOf(page, "Staples").first().click();
  await button(page, "Back").waitFor();
  expect(await drawn.count()).toBeLessThan(40);
  await page.reload();
  await expect(field(page, "Description")).toHaveValue("STAPLES #212");
  expect(await drawn.count()).toBeLessThan(40);
  await button(page, "Back").click();
  await expect(text(page, "2,000 to sort")).toBeVisible();
  await expect(rowOf(page, "Staples").nth(7)).toBeInViewport();
  await swipe(rowOf(page, "Staples").nth(2), "left");
  await expect(text(page, "1,999 to sort")).toBeVisible();
});

test.describe("on a wide screen", () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

  test("the arrow keys sort, Enter picks and Z undoes", async ({ page, openBooks }) => {
    const { token } = await openBooks({ transactions: [staples(), netflix()] });
    await expect(text(page, "2 to sort")).toBeVisible();
    await page.keyboard.press("ArrowDown");
    await page.keyboard.press("ArrowLeft");
    await expect(text(page, "Netflix marked Personal")).toBeVisible();
    await page.keyboard.press("ArrowRight");
    await expect(taxBox(page)).toBeVisible();
    await page.keyboard.press("Enter");
    await expectSaved(page, token, "staples").toMatchObject({ categoryId: "office", gstHstCents: 1300 });
    await page.keyboard.press("z");
    await expect(rowOf(page, "Staples")).toBeVisible();
  });

  test("a drag with the mouse does not open the row", async ({ page, openBooks }) => {
    await openBooks({ transactions: [staples(), netflix()] });
    const { x, y } = await rowOf(page, "Staples").boundingBox();
    await page.mouse.move(x + 300, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 100, y + 20, { steps: 8 });
    await page.mouse.up();
    await expect(text(page, "Staples marked Personal")).toBeVisible();
    await expect(text(page, "1 to sort")).toBeVisible();
  });
});
