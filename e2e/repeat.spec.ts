import { aTransaction, button, expect, expectAccessible, field, goTo, storedRecords, test, text } from "./support";
import { chooseCategory, fillIn, openAddForm, saveEntry } from "./support/entry";

const AMOUNT = "Amount, tax included";
const datesOf = async (page, token) => (await storedRecords(page, token)).map(({ date }) => date);

test("a repeat fills past months, takes a new amount, and keeps them when stopped", async ({ page, openBooks }) => {
  const { token } = await openBooks();
  await openAddForm(page);
  await fillIn(page, { [AMOUNT]: "1130", Date: "2026-10-31", Description: "Studio rent" });
  await chooseCategory(page, "Rent");
  await button(page, /^Includes \$130\.00/).click();
  await page.getByRole("checkbox", { name: "Repeat monthly" }).click();
  await expect(text(page, "Adds 2 more months now, then the next on Jan 31, 2027.")).toBeVisible();
  await saveEntry(page);
  await expect.poll(() => datesOf(page, token)).toEqual(["2026-10-31", "2026-11-30", "2026-12-31"]);

  await goTo(page, "More");
  await button(page, /^Monthly repeats/).click();
  await button(page, /^Studio rent/).click();
  await fillIn(page, { [AMOUNT]: "2260" });
  await expect(field(page, "GST/HST")).toHaveValue("260.00");
  await expectAccessible(page);
  await button(page, "Save").click();
  await button(page, /^Studio rent, .*\$2,260\.00/).click();
  await button(page, "Stop repeating").click();
  await expect(text(page, "Stopped on Jan 6, 2027")).toBeVisible();
  await expect
    .poll(() => storedRecords(page, token, "repeat"))
    .toMatchObject([{ amountCents: 226000, gstHstCents: 26000, stoppedOn: "2027-01-06" }]);
  expect((await storedRecords(page, token)).map(({ amountCents }) => amountCents)).toEqual([113000, 113000, 113000]);
});

test("two devices make each month once, and a deleted one stays away", async ({
  page,
  openBooks,
  anotherDevice,
  server,
}) => {
  const { date, ...bill } = aTransaction({ description: "Phone" });
  const { email, token } = await openBooks({ repeats: [{ ...bill, firstDate: "2026-11-06" }] });
  await expect.poll(() => datesOf(page, token)).toEqual(["2026-12-06", "2027-01-06"]);

  await goTo(page, "Transactions");
  await button(page, /^Phone, .*Dec 6/).click();
  await button(page, "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await expect.poll(() => datesOf(page, token)).toEqual(["2027-01-06"]);

  // The newer repeat's month shows that the other device has looked for what is due.
  const other = await anotherDevice(email);
  await page.close();
  await server.upload(token, [{ type: "repeat", record: { ...bill, id: "newer", firstDate: "2026-12-01" } }]);
  await expect.poll(() => datesOf(page, token)).toEqual(["2027-01-01", "2027-01-06"]);
  await other.goto("/recently-deleted");
  await expect(button(other, "Restore Phone")).toHaveCount(1);
});
