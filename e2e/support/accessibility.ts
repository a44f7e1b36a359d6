import { expect, type Page } from "@playwright/test";

/** Runs in the page. axe compares a label with the text in view, so it faults any row that the window's edge cuts. */
async function seriousFaults() {
  const isWhollyInView = (element) =>
    new Promise((resolve) =>
      new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio > 0.99)).observe(element),
    );
  const { violations } = await (window as any).axe.run({ elementRef: true });
  const faults = [];
  for (const { id, nodes } of violations.filter(({ impact }) => impact === "serious" || impact === "critical")) {
    for (const { element, html } of nodes) {
      if (id !== "label-content-name-mismatch" || (await isWhollyInView(element)))
        faults.push(`${id}: ${html.slice(0, 300)}`);
    }
  }
  return faults;
}

/** Fails on anything that axe rates serious or critical on the screen in view. */
export async function expectAccessible(page: Page) {
  await page.evaluate(require("axe-core").source);
  expect.soft(await page.evaluate(seriousFaults)).toEqual([]);
}
