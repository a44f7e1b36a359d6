// Every screen and sheet at three widths, in both themes and both languages, and with text at 200%.
// Set SCREENSHOTS to a folder to keep pictures.
import { aTrip } from "../core/test/support/trips";
import { en } from "../mobile/lib/i18n/locales/en";
import { fr } from "../mobile/lib/i18n/locales/fr";
import { demoRecords } from "../scripts/support/demo-books";
import { aTransaction, button, expect, expectAccessible, PASSWORD, signInToStay, test, TODAY } from "./support";
import { enlargeText } from "./support/large-text";
import { worded } from "./support/journeys";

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

/** The buttons that lead from a screen to its sheet or dialog. */
const tapsOn = (words) => ({
  "/": [words.inbox.mark.business, words.inbox.tax.edit],
  "/transactions": [words.transactions.select.start, words.transactions.select.all, words.transactions.bulk.more],
  "/transaction/longest": [words.common.delete],
  "/home-vehicle?kind=vehicle&year=2026": [words.homeVehicle.moreDetails, words.homeVehicle.vehicle.add],
  "/categories": [words.categories.own.add],
});

const LOOKS = [
  { width: 320, colorScheme: "light", locale: "fr-CA", words: fr, textScale: 1 },
  { width: 390, colorScheme: "dark", locale: "en-CA", words: en, textScale: 2 },
  { width: 1280, colorScheme: "light", locale: "en-CA", words: en, textScale: 1 },
] as const;

const longest = aTransaction({
  id: "longest",
  date: TODAY,
  description: "Imprimerie et reprographie ".repeat(4).trim(),
  amountCents: 999_999_999,
  categoryId: "management-fees",
  gstHstCents: 115_044_248,
});

const trip = aTrip({ useRecordId: "vehicle-2026", destination: "Saint-Jean-sur-Richelieu", km: 1234.5 });

/** Runs in the page. Worksheets, totals and the end of a long list are drawn after the first frame. */
function untilSettled() {
  return new Promise((resolve) => {
    const wait = () => setTimeout(resolve, 400);
    let timer = wait();
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = wait();
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
}

/** Runs in the page: words that stick out of the window, are broken in the middle, or were never translated. */
function faultsInView() {
  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: element, textContent: words } = walker.currentNode;
    if (element.closest("select, script, noscript") || !element.checkVisibility({ visibilityProperty: true })) continue;
    if (/\b[a-z]+[A-Za-z]*\.[a-z]\w+\.\w+|{{|\bNaN\b|\bundefined\b/.test(words) && !words.includes("@"))
      faults.push(`Not worded: ${words}`);
    const { left, right } = element.getBoundingClientRect();
    if (left < -1 || right > innerWidth + 1) faults.push(`Cut off: ${words}`);
    for (const { 0: word, index } of words.matchAll(/[\p{L}\d.,$]{2,24}/gu)) {
      const range = new Range();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) faults.push(`Broken: ${word}`);
    }
  }
  return faults;
}

for (const { width, words, textScale, ...look } of LOOKS) {
  test.describe(`${width} px, ${look.colorScheme}, ${look.locale}, text at ${textScale * 100}%`, () => {
    const isPhone = width < 768;
    test.use({ ...look, viewport: { width, height: 844 }, isMobile: isPhone, hasTouch: isPhone });

    test("every screen is whole and accessible", async ({ page, server }) => {
      test.slow();
      let pictures = 0;
      async function inspect(address) {
        await expect(page.getByRole("progressbar")).toHaveCount(0);
        await page.evaluate(untilSettled);
        if (process.env.SCREENSHOTS)
          await page.screenshot({
            path: `${process.env.SCREENSHOTS}/${width}-${String(pictures++).padStart(2, "0")}.png`,
          });
        expect.soft(await page.evaluate(faultsInView), address).toEqual([]);
        await expectAccessible(page);
      }

      if (textScale > 1) await enlargeText(page, textScale);
      const email = `screens-${width}@example.com`;
      const { token } = await server.signUp(email, PASSWORD);
      await server.upload(token, [
        ...demoRecords(TODAY),
        { type: "transaction", record: longest },
        { type: "trip", record: trip },
      ]);
      await signInToStay(page, email);
      for (const address of ADDRESSES) {
        await test.step(address, async () => {
          await page.goto(address);
          await page.getByRole("heading", { level: 1 }).waitFor();
          await inspect(address);
          expect(new URL(page.url()).pathname).toBe(address.split("?")[0]);
          const taps = tapsOn(words)[address] ?? [];
          for (const label of taps) await button(page, worded(label)).first().click();
          if (taps.length) {
            await page.getByRole("dialog").last().waitFor();
            await inspect(address);
          }
        });
      }
    });
  });
}

test("a row's words start at its left, though a browser centres the text of a button", async ({ page, openBooks }) => {
  await openBooks({ transactions: [aTransaction({ classification: "unsorted", categoryId: null })] });
  for (const [address, title] of [
    ["/", "Paper"],
    ["/more", "Accounts"],
  ]) {
    await page.goto(address);
    await expect(button(page, worded(`${title},`)).getByText(title, { exact: true })).toHaveCSS(
      "text-align",
      /^(left|start)$/,
    );
  }
});
