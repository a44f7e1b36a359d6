import { button, choice, expect, expectAccessible, field, goTo, swipe, storedRecords, test, text } from "./support";
import { aBankRow, expectSaved, pickCategory, rowOf, sortAsBusiness } from "./support/lists";

const purchases = () => [
  aBankRow("STAPLES #212 TORONTO ON", { id: "first", date: "2027-01-05" }),
  aBankRow("STAPLES #0048 OTTAWA ON", { id: "second", date: "2026-12-20", amountCents: 2260 }),
  aBankRow("STAPLES STORE 77 HAMILTON", { id: "third", date: "2026-12-02", amountCents: 5650 }),
];
const newest = "Staples, \\$113.00";

test("the last choice shows as a chip and can be repeated, with one Undo", async ({ page, openBooks }) => {
  const { token } = await openBooks({ transactions: purchases() });
  await sortAsBusiness(page, newest, "Advertising");
  await expect(button(page, /^Staples, .*Advertising, your last choice$/)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, "Do the same for 2 more from Staples").click();
  await expect(text(page, "2 more from Staples: Advertising")).toBeVisible();
  await button(page, "Undo").click();
  await expect(text(page, "2 to sort")).toBeVisible();
  await expectSaved(page, token, "first").toMatchObject({ categoryId: "advertising" });
});

test("a rule marks what it sorted, spares a choice made by hand, and can be edited and removed", async ({
  page,
  openBooks,
}) => {
  const { token } = await openBooks({ transactions: purchases() });
  await swipe(rowOf(page, "Staples, \\$56.50"), "left");
  await sortAsBusiness(page, newest, "Office");
  await button(page, "Always do this").click();
  await expect(text(page, "Rule made for Staples. It sorted 1 more.")).toBeVisible();
  await expectSaved(page, token, "second").toMatchObject({ categoryId: "office", gstHstCents: 260 });
  await expectSaved(page, token, "third").toMatchObject({ classification: "personal" });

  await goTo(page, "More");
  await text(page, "Sorting rules").click();
  await button(page, "Staples, Office · HST 13%").click();
  await expectAccessible(page);
  await button(page, /^Category:/).click();
  await pickCategory(page, "Supplies");
  await field(page, "Business use").fill("140");
  await button(page, "Save").click();
  await expect(text(page, "Enter a whole number from 0 to 100.")).toBeVisible();
  await field(page, "Business use").fill("40");
  await button(page, "Save").click();
  await button(page, "Staples, Supplies · 40% · HST 13%").click();
  await button(page, "See what it sorted").click();
  await expect(rowOf(page, "Staples")).toHaveAccessibleName(/\$22\.60.*By rule, Office$/);

  await button(page, "Back").click();
  await rowOf(page, "Staples").click();
  await button(page, "Remove rule").click();
  await expect(text(page, "No rules yet")).toBeVisible();
  await expect.poll(() => storedRecords(page, token, "rule")).toEqual([]);
  await expectSaved(page, token, "second").toMatchObject({ categoryId: "office" });
});

test("a Personal rule needs a category to become a Business one", async ({ page, openBooks }) => {
  await openBooks({ transactions: purchases() });
  await swipe(rowOf(page, newest), "left");
  await button(page, "Always do this").click();
  await expect(text(page, "Rule made for Staples. It sorted 2 more.")).toBeVisible();
  await goTo(page, "More");
  await text(page, "Sorting rules").click();
  await button(page, "Staples, Personal").click();
  await choice(page, "Business").click();
  await button(page, "Save").click();
  await expect(text(page, "Choose one.")).toBeVisible();
  await button(page, /^Category:/).click();
  await pickCategory(page, "Insurance");
  await button(page, "Save").click();
  await expect(button(page, "Staples, Insurance · No tax")).toBeVisible();
});
