import {
  aBusiness,
  aTransaction,
  button,
  expect,
  expectAccessible,
  field,
  goTo,
  storedRecords,
  swipe,
  test,
  text,
} from "./support";
import { chooseCategory, fillIn, openAddForm, saveEntry } from "./support/entry";
import { aBankRow, expectSaved, rowOf, sheetOf } from "./support/lists";

const FORM_LINES = {
  Advertising: "8521",
  "Meals and entertainment": "8523",
  Insurance: "8690",
  Interest: "8710",
  Office: "8810",
  Supplies: "8811",
  "Legal and accounting": "8860",
  Rent: "8910",
  Travel: "9200",
  "Telephone and utilities": "9220",
  Vehicle: "9281",
  "Home office": "9945",
  Other: "9270",
  Sales: "8000",
  Fees: "8000",
};

const bankRow = (description, fields = {}) => aBankRow(description, { id: "row", date: "2027-01-05", ...fields });

async function openSheet(page, title) {
  await swipe(rowOf(page, title), "right");
  return sheetOf(page);
}

test("each of the tax form's main lines is picked in one tap", async ({ page, openBooks }) => {
  test.slow();
  await openBooks();
  await openAddForm(page);
  for (const [name, line] of Object.entries(FORM_LINES)) {
    await chooseCategory(page, name);
    await expect(button(page, new RegExp(`^Category: ${name}, (Refund, )?${line}$`))).toBeVisible();
  }
});

test("the picker suggests, follows the occupation, and opens kinds only by the chevron", async ({
  page,
  openBooks,
}) => {
  const business = aBusiness({ occupation: "designer" });
  const { token } = await openBooks({ business, transactions: [bankRow("PETROCAN-2808 TORONTO ON")] });
  const sheet = await openSheet(page, "Petro-Canada");
  await expect(sheet.getByRole("heading", { level: 2 })).toContainText(["Suggested", "Common for designers"]);
  await expect(button(sheet, /^Fuel, Gas/)).toHaveCount(1);
  await expect(button(sheet, /^Sales, Refund/)).toHaveCount(1);
  expect((await sheet.getByRole("heading", { name: "Petro-Canada" }).boundingBox()).y).toBeGreaterThan(100);
  await button(sheet, "Kinds of Vehicle").click();
  await expect(button(sheet, /^Business parking,/)).toHaveCount(1);
  await button(sheet, /^Vehicle,/).click();
  await expectSaved(page, token, "row").toMatchObject({ categoryId: "vehicle" });
});

test("a word's homes stand side by side, and guidance leads to the right one", async ({ page, openBooks }) => {
  const { token } = await openBooks({ transactions: [bankRow("ACME")] });
  const sheet = await openSheet(page, "Acme");
  await field(sheet, "Search categories").fill("insurence");
  await expect(button(sheet, /^(Insurance|Home insurance|Vehicle insurance),/)).toHaveCount(3);
  await expectAccessible(page);
  await field(sheet, "Search categories").fill("électricité");
  await button(sheet, /About Home electricity/).click();
  await expectAccessible(page);
  await button(page, /^Internet and phone/).click();
  await button(page, "Choose Telephone and utilities").click();
  await expectSaved(page, token, "row").toMatchObject({ categoryId: "telephone-utilities" });
});

test("$500 in Office asks whether it is equipment", async ({ page, openBooks }) => {
  const { token } = await openBooks({ transactions: [bankRow("STAPLES #212", { amountCents: 50_000 })] });
  const sheet = await openSheet(page, "Staples");
  await button(sheet, /^Office,/)
    .first()
    .click();
  await button(page, "Yes, it is equipment").click();
  await expectSaved(page, token, "row").toMatchObject({ categoryId: "equipment" });
});

test("Save asks about equipment when the amount came after the category, and only then", async ({
  page,
  openBooks,
}) => {
  const { token } = await openBooks();
  const saved = async () => (await storedRecords(page, token)).map(({ categoryId }) => categoryId).sort();
  await openAddForm(page);
  await chooseCategory(page, "Office");
  await fillIn(page, { "Amount, tax included": "2280", Description: "Laptop" });
  await button(page, "Save and add another").click();
  await button(page, "Cancel").click();
  await expect(field(page, "Description")).toHaveValue("Laptop");
  await button(page, "Save and add another").click();
  await button(page, "Yes, it is equipment").click();
  await expect.poll(saved).toEqual(["equipment"]);

  await fillIn(page, { "Amount, tax included": "600", Description: "Toner" });
  await button(page, /^Category:/).click();
  await button(sheetOf(page), /^Supplies,/)
    .first()
    .click();
  await button(page, /^No, /).click();
  await saveEntry(page);
  await expect.poll(saved).toEqual(["equipment", "supplies"]);

  await goTo(page, "Transactions");
  await button(page, /^Toner, /).click();
  await fillIn(page, { Note: "For the laser printer" });
  await saveEntry(page);
  await expect(text(page, "Toner saved")).toBeVisible();
});

test("a category of one's own is added from the guide, and a name in use is refused", async ({ page, openBooks }) => {
  await openBooks();
  await goTo(page, "More");
  await button(page, /^Categories/).click();
  await button(page, /^Supplies,/).click();
  await expect(text(page, "T2125 line 8811")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Add your own under this one").click();
  await field(page, "Name").fill("travel");
  await button(page, "Save").click();
  await expect(text(page, "A category already has this name.")).toBeVisible();
  await field(page, "Name").fill("Glazes");
  await button(page, "Save").click();
  await expect(button(page, /^Glazes, Counts as Supplies/)).toBeVisible();
});

test("it is renamed, hidden, and deleted by moving its transactions", async ({ page, openBooks }) => {
  const updatedAt = "2026-01-01T00:00:00.000Z";
  const { token } = await openBooks({
    categories: [{ id: "glazes", label: "Glazes", kind: "expense", formLine: "8811", parentId: "supplies", updatedAt }],
    transactions: [aTransaction({ id: "row", categoryId: "glazes" })],
  });
  await goTo(page, "More");
  await button(page, /^Categories/).click();
  await button(page, /^Glazes,/).click();
  await button(page, "Rename").click();
  await field(page, "Name").fill("Clay");
  await button(page, "Save").click();
  await button(page, /^Hide from the picker/).click();
  await expect(button(page, /^Show in the picker/)).toBeVisible();
  await button(page, "Delete category").click();
  await expect(text(page, "Delete Clay?")).toBeVisible();
  await button(page, "Move to another category…").click();
  await button(sheetOf(page), /^Materials and goods for resale,/).click();
  await expectSaved(page, token, "row").toMatchObject({ categoryId: "materials" });
  await expect(button(page, /^Clay,/)).toHaveCount(0);
});

test("the whole guide is accessible, and gives a corporation Schedule 125 codes", async ({ page, openBooks }) => {
  await openBooks({ business: aBusiness({ structure: "incorporated" }) });
  await goTo(page, "More");
  await rowOf(page, "Categories").click();
  await expect(rowOf(page, "Sales")).toBeAttached();
  await expectAccessible(page);
  await field(page, "Search categories").fill("adobe");
  await rowOf(page, "Software and subscriptions").click();
  await expect(text(page, "Schedule 125 code 9150")).toBeVisible();
});

test("a year's report names the occupation's deductions that are not claimed", async ({ page, openBooks }) => {
  await openBooks({
    business: aBusiness({ occupation: "rideshare-driver" }),
    transactions: ["vehicle-fuel", "vehicle-insurance"].map((categoryId) => aTransaction({ categoryId })),
  });
  await goTo(page, "Reports");
  await field(page, "Tax year").selectOption("2026");
  const missing = text(page, "People in your line of work often claim these, and you have none in 2026.").locator("..");
  await expect(missing.getByRole("button")).toHaveText([
    /Vehicle maintenance and repairs/,
    /Platform, agent and brokerage fees/,
    /Telephone and utilities/,
    /Licence and registration/,
    /Supplies/,
  ]);
  await rowOf(missing, "Supplies").click();
  await expect(text(page, "T2125 line 8811")).toBeVisible();
});

test.describe("on a wide screen", () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test("Escape closes the picker from its search field and picks nothing", async ({ page, openBooks }) => {
    const { token } = await openBooks({ transactions: [bankRow("STAPLES #212")] });
    await rowOf(page, "Staples").waitFor();
    await page.keyboard.press("ArrowRight");
    await expect(field(sheetOf(page), "Search categories")).toBeFocused();
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expectSaved(page, token, "row").toMatchObject({ classification: "business", categoryId: null });
  });

  test("typing searches, the arrows move and Enter picks", async ({ page, openBooks }) => {
    const { token } = await openBooks({ transactions: [bankRow("ACME")] });
    await rowOf(page, "Acme").waitFor();
    await page.keyboard.press("ArrowRight");
    await expect(field(sheetOf(page), "Search categories")).toBeFocused();
    await page.keyboard.type("rent");
    await page.keyboard.press("ArrowDown");
    await page.keyboard.press("Enter");
    await expectSaved(page, token, "row").toMatchObject({ categoryId: "home-rent" });
  });
});
