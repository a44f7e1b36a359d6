import { expect } from "@playwright/test";
import { aTransaction } from "../../core/test/support/records";
import { button, swipe } from "../../scripts/support/browser-actions";
import { storedRecords } from "./stored-records";

/** An unsorted transaction as a bank sends it. */
export const aBankRow = (description, fields = {}) =>
  aTransaction({ description, origin: "imported", classification: "unsorted", categoryId: null, ...fields });

/** The third quarter of 2026, filed with nothing in it. */
export const aFiledPeriod = () => ({
  id: "third-quarter",
  updatedAt: "2026-10-15T00:00:00.000Z",
  businessId: "business",
  start: "2026-07-01",
  end: "2026-09-30",
  dueDate: "2026-10-31",
  status: "filed",
  collectedCents: 0,
  itcCents: 0,
});

export const rowOf = (page, title) => button(page, new RegExp(`^${title}, `));

export const sheetOf = (page) => page.getByRole("dialog").first();

export const pickCategory = (page, name) =>
  button(sheetOf(page), new RegExp(`^${name}(,|$)`))
    .first()
    .click();

export async function sortAsBusiness(page, title, category) {
  await swipe(rowOf(page, title).first(), "right");
  await pickCategory(page, category);
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

export const expectSaved = (page, token, id) =>
  expect.poll(async () => (await storedRecords(page, token)).find((row) => row.id === id), { timeout: 15_000 });
