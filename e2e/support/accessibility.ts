import { expect, type Page } from "@playwright/test";

/** Fails on anything that axe rates serious or critical on the screen in view. */
export async function expectAccessible(page: Page) {
  await page.evaluate(require("axe-core").source);
  const { violations } = await page.evaluate<any>("axe.run()");
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect.soft(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);
}
