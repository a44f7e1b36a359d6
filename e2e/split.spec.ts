import {
  aTransaction,
  button,
  choice,
  expect,
  expectAccessible,
  field,
  storedRecords,
  test,
  text,
  working,
} from "./support";
import { chooseCategory, fillIn, openEditForm, saveEntry } from "./support/entry";

const AMOUNT = "Amount, tax included";
const part = (page, number) => page.getByRole("group", { name: `Part ${number}`, exact: true });

test("a payout is split into a commission and a fee that runs the other way", async ({ page, openBooks }) => {
  const payout = aTransaction({
    amountCents: 904000,
    direction: "income",
    classification: "unsorted",
    categoryId: null,
  });
  const { token } = await openBooks({ transactions: [payout] });
  await openEditForm(page);
  await button(page, "Split").click();
  await fillIn(part(page, 1), { [AMOUNT]: "11,300" });
  await chooseCategory(page, "Commissions", part(page, 1));
  await button(part(page, 1), /^Includes \$1,300\.00/).click();
  await expect(working(page, "Over the amount by: $2,260.00")).toBeVisible();

  await button(part(page, 2), "Use the rest: $2,260.00 out").click();
  await chooseCategory(page, "Platform, agent and brokerage fees", part(page, 2));
  await button(part(page, 2), /^Includes \$260\.00/).click();
  await expect(working(page, "Left to assign: $0.00")).toBeVisible();
  await expect(working(page, "Income: $10,000.00")).toBeVisible();
  await expect(working(page, "Deductible: $2,000.00")).toBeVisible();
  await expectAccessible(page);
  await saveEntry(page);

  const parts = [
    { amountCents: 1130000, direction: "income", categoryId: "commissions", gstHstCents: 130000 },
    { amountCents: 226000, direction: "expense", categoryId: "management-fees", gstHstCents: 26000 },
  ];
  await expect.poll(() => storedRecords(page, token)).toMatchObject([{ classification: "business", parts }]);
});

test("parts that do not add up are not saved, and removing parts makes it whole", async ({ page, openBooks }) => {
  const bill = aTransaction({ amountCents: 20000 });
  const { token } = await openBooks({ transactions: [bill] });
  await openEditForm(page);
  await button(page, "Split").click();
  await fillIn(part(page, 1), { [AMOUNT]: "56.50" });
  await fillIn(part(page, 2), { [AMOUNT]: "100" });
  await choice(part(page, 2), "Personal").click();
  await button(page, "Save").click();
  await expect(text(page, "The parts must add up to the amount.")).toBeVisible();

  await button(page, "Add a part").click();
  await expect(field(part(page, 3), AMOUNT)).toHaveValue("43.50");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await button(page, "Remove part 1").click();
  await expect(field(part(page, 1), AMOUNT)).toHaveValue("100");
  await expect(working(page, "Left to assign: $56.50")).toBeVisible();
  await button(page, "Remove part 2").click();
  await expect(choice(page, "Personal")).toBeChecked();
  await saveEntry(page);
  await expect
    .poll(() => storedRecords(page, token))
    .toMatchObject([{ amountCents: 20000, classification: "personal", parts: null }]);
});
