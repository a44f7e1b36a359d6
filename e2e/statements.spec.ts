import { readFileSync } from "node:fs";
import { join } from "node:path";
import {
  anAccount,
  aTransaction,
  button,
  choice,
  expect,
  expectAccessible,
  field,
  goTo,
  headline,
  swipe,
  test,
  text,
  working,
} from "./support";
import { rowOf, sortAsBusiness } from "./support/lists";

const sample = (name) => join(__dirname, "../core/test/statements/fixtures", name);
const typed = (...lines) => ({ name: "statement.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) });

async function pick(page, file, label = "Choose a file") {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, label).click()]);
  await chooser.setFiles(file);
}

async function importFromInbox(page, file) {
  await button(page, "Import a statement").click();
  await pick(page, file);
}

test("a statement is previewed, imported and sorted, and reaches the report and the export", async ({
  page,
  openBooks,
}) => {
  await openBooks();
  await button(page, "Import a statement").click();
  await expectAccessible(page);
  await pick(page, sample("rbc-chequing.csv"));
  await expect(headline(page)).toContainText("6Jan 5 – Jan 30, 2026");
  await expect(working(page, "Money in: $2,260.00")).toBeVisible();
  await expect(working(page, "Money out: $1,305.46")).toBeVisible();
  await expect(working(page, "Not in Canadian dollars: 1")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Import 6 transactions").click();
  await expect(text(page, "6 to sort")).toBeVisible();

  await sortAsBusiness(page, "Northwind Studio.*", "Fees");
  await swipe(rowOf(page, "Tim Hortons").first(), "left");
  await expect(text(page, "4 to sort")).toBeVisible();

  await goTo(page, "Reports");
  await field(page, "Tax year").selectOption("2026");
  await expect(headline(page)).toContainText("$2,000.00");
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, "Export").click()]);
  const [, ...rows] = readFileSync(await file.path(), "utf8")
    .trim()
    .split("\r\n");
  expect(rows).toEqual(["2026-01-05,NORTHWIND STUDIO INC,Fees,8000,2260.00,260.00,0.00,100,"]);
});

test("one Undo takes an import back, and the same file twice adds nothing", async ({ page, openBooks }) => {
  await openBooks();
  await importFromInbox(page, sample("ofx-td-chequing-sgml.ofx"));
  await button(page, "Import 6 transactions").click();
  await button(page, "Undo").click();
  await expect(text(page, "All sorted")).toBeVisible();

  await importFromInbox(page, sample("ofx-td-chequing-sgml.ofx"));
  await expect(text(page, "New account: Chequing ··0001").first()).toBeVisible();
  await button(page, "Import 6 transactions").click();
  await expect(text(page, "6 to sort")).toBeVisible();

  await importFromInbox(page, sample("ofx-td-chequing-sgml.ofx"));
  await expect(working(page, "Already imported: 6")).toBeVisible();
  await expect(button(page, "Nothing to import")).toBeDisabled();
});

test("a row like a typed one is flagged, and imported unless it is unticked", async ({ page, openBooks }) => {
  await openBooks({ transactions: [aTransaction({ date: "2026-03-04", amountCents: 41836, description: "Flight" })] });
  await importFromInbox(page, sample("td-visa.csv"));
  await expect(text(page, "Like Flight, Mar 4, 2026, in Cash and other")).toBeVisible();
  await expect(working(page, "Money out: $459.43")).toBeVisible();
  await page.getByRole("checkbox", { name: /^AIR CANADA/ }).click();
  await expect(working(page, "Money out: $41.07")).toBeVisible();
  await button(page, "Import 6 transactions").click();
  await expect(text(page, "6 to sort")).toBeVisible();
});

test("doubtful dates and signs are asked about, and every choice is remembered for the account", async ({
  page,
  openBooks,
}) => {
  await openBooks();
  const header = "Date,Description,Memo,Amount";
  await importFromInbox(page, typed(header, "03/04/2026,POS,Paper,5.00", "04/04/2026,POS,Ink,five"));
  await expect(choice(page, "March 4, 2026")).toBeVisible();
  await expectAccessible(page);
  await choice(page, "April 3, 2026").click();
  await choice(page, "Money in").click();
  await expect(working(page, "Money in: $5.00")).toBeVisible();
  await expect(text(page, "Line 3: The amount can't be read")).toBeVisible();
  await button(page, "Swap money in and out").click();
  await button(page, "Choose columns").click();
  await field(page, "Description").selectOption({ label: "Memo · Paper" });
  await expectAccessible(page);
  await button(page, "Done").click();
  await button(page, "Import 1 transaction").click();
  await expect(rowOf(page, "Paper")).toHaveAccessibleName(/^Paper, \$5.00, Apr 3, 2026/);

  await importFromInbox(page, typed(header, "03/04/2026,POS,Paper,5.00", "01/05/2026,POS,Toner,7.00"));
  await expect(headline(page)).toContainText("May 1");
  await expect(working(page, "Money out: $7.00")).toBeVisible();
  await expect(text(page, "Toner")).toBeVisible();
});

test("a file of two accounts is split, offline too, and a business-only account's rows skip the Inbox", async ({
  page,
  context,
  openBooks,
}) => {
  await openBooks({
    accounts: [anAccount(), anAccount({ id: "visa", name: "Studio Visa", mask: "1111", businessOnly: true })],
  });
  await importFromInbox(page, sample("rbc-french.csv"));
  await expect(field(page, "Account for RBC Credit card ··1111")).toHaveValue("visa");
  await context.setOffline(true);
  await field(page, "Account for RBC Chequing ··0001").selectOption({ label: "Cash and other" });
  await button(page, "Import 3 transactions").click();
  await expect(text(page, "2 to sort")).toBeVisible();
  await expect(text(page, "1 business transaction is uncategorized.")).toBeVisible();
});

test("a file that is no statement gets a message that says what to do", async ({ page, openBooks }) => {
  await openBooks();
  await importFromInbox(page, typed("%PDF-1.7"));
  await expect(text(page, /That is a PDF.*as CSV, OFX/)).toBeVisible();
  await pick(page, typed("x".repeat(20 * 1024 * 1024 + 1)));
  await expect(text(page, "That file is over 20 MB. Download a shorter range of dates.")).toBeVisible();
});

test.describe("in French, at 320 px", () => {
  test.use({ locale: "fr-CA", viewport: { width: 320, height: 640 } });

  test("a Desjardins statement is imported from its account", async ({ page, openBooks }) => {
    await openBooks();
    await page.goto("/account/account-manual");
    await button(page, "Importer un relevé").click();
    await pick(page, sample("desjardins-chequing.csv"), "Choisir un fichier");
    await expect(field(page, "Compte")).toHaveValue("account-manual");
    await expect(text(page, "Dépôt direct /ATELIER BORÉAL INC.")).toBeVisible();
    await button(page, "Importer 6 transactions").click();
    await expect(text(page, "6 à trier")).toBeVisible();
  });
});
