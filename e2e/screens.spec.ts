// Every screen at three widths, in both themes and both languages. Set SCREENSHOTS to a folder to keep pictures.
import { demoRecords } from "../scripts/support/demo-books";
import { aTransaction, expect, expectAccessible, PASSWORD, signIn, test, TODAY } from "./support";

const ADDRESSES = [
  "/",
  "/transactions",
  "/taxes",
  "/reports",
  "/more",
  "/transaction/new",
  "/transaction/longest",
  "/matches?flag=deductions&start=2026-01-01&end=2026-12-31",
  "/tax-period?day=2026-11-01",
  "/tax-form?year=2026",
  "/home-vehicle?kind=home&year=2026",
  "/home-vehicle?kind=vehicle&year=2026",
  "/logbook?vehicle=vehicle-2026&year=2026",
  "/trip?vehicle=vehicle-2026&year=2026",
  "/accounts",
  "/account/account-visa",
  "/link-account",
  "/import",
  "/categories",
  "/category/meals",
  "/rules",
  "/repeats",
  "/recently-deleted",
  "/settings",
  "/settings/profile",
  "/settings/password",
  "/settings/delete-all",
];

const LOOKS = [
  { width: 320, colorScheme: "light", locale: "fr-CA" },
  { width: 390, colorScheme: "dark", locale: "en-CA" },
  { width: 1280, colorScheme: "light", locale: "en-CA" },
] as const;

const longest = aTransaction({
  id: "longest",
  date: TODAY,
  description: "Imprimerie et reprographie ".repeat(4).trim(),
  amountCents: 999_999_999,
  categoryId: "management-fees",
  gstHstCents: 115_044_248,
});

/** Runs in the page: words that stick out of the window, are broken in the middle, or were never translated. */
function faultsInView() {
  const faults = [];
  const walker = document.createTreeWalker(document.getElementById("root"), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: element, textContent: words } = walker.currentNode;
    if (element.closest("select") || !element.checkVisibility({ visibilityProperty: true })) continue;
    if (/\b[a-z]+[A-Za-z]*\.[a-z]\w+\.\w+|{{|\bNaN\b|\bundefined\b/.test(words) && !words.includes("@"))
      faults.push(`Not worded: ${words}`);
    if (element.getBoundingClientRect().right > innerWidth + 1) faults.push(`Cut off: ${words}`);
    for (const { 0: word, index } of words.matchAll(/[\p{L}\d.,$]{2,24}/gu)) {
      const range = new Range();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) faults.push(`Broken: ${word}`);
    }
  }
  return faults;
}

for (const { width, ...look } of LOOKS) {
  test.describe(`${width} px, ${look.colorScheme}, ${look.locale}`, () => {
    test.use({ ...look, viewport: { width, height: 844 }, isMobile: width < 768, hasTouch: width < 768 });

    test("every screen is whole and accessible", async ({ page, server }) => {
      test.slow();
      const email = `screens-${width}@example.com`;
      const { token } = await server.signUp(email, PASSWORD);
      await server.upload(token, [...demoRecords(TODAY), { type: "transaction", record: longest }]);
      await signIn(page, email);
      for (const [position, address] of ADDRESSES.entries()) {
        await test.step(address, async () => {
          await page.goto(address);
          await page.getByRole("heading", { level: 1 }).waitFor();
          await expect(page.getByRole("progressbar")).toHaveCount(0);
          expect(new URL(page.url()).pathname).toBe(address.split("?")[0]);
          if (process.env.SCREENSHOTS)
            await page.screenshot({
              path: `${process.env.SCREENSHOTS}/${width}-${String(position).padStart(2, "0")}.png`,
            });
          expect.soft(await page.evaluate(faultsInView), address).toEqual([]);
          await expectAccessible(page);
        });
      }
    });
  });
}
