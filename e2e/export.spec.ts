import { readFileSync } from "node:fs";
import { aTransaction, button, choice, expect, field, goTo, test, text } from "./support";

const transactions = [
  aTransaction({
    date: "2026-10-05",
    description: "Café Noël",
    categoryId: "meals",
    amountCents: 8000,
    note: "@client",
  }),
  aTransaction({ date: "2026-11-10", description: "=1+1", gstHstCents: 1300 }),
  aTransaction({ date: "2026-11-11", description: "Groceries", classification: "personal" }),
  aTransaction({ date: "2026-09-30", description: "Third quarter" }),
];

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, label).click()]);
  return { name: file.suggestedFilename(), rows: readFileSync(await file.path(), "utf8").split("\r\n") };
}

test("acceptance 12: a quarter exports as a CSV of nine columns", async ({ page, openBooks }) => {
  await openBooks({ transactions });
  await goTo(page, "Reports");
  await field(page, "Tax year").selectOption("2026");
  await choice(page, "Q4").click();
  expect(await download(page, "Export")).toEqual({
    name: "report-2026-10-01-2026-12-31.csv",
    rows: [
      "\uFEFFdate,description,category,formLine,amount,gstHst,pst,businessUsePct,deductible",
      "2026-10-05,Café Noël,Meals and entertainment,8523,80.00,0.00,0.00,100,40.00",
      "2026-11-10,'=1+1,Office,8810,113.00,13.00,0.00,100,100.00",
      "",
    ],
  });
});

test("both exports are disabled offline, and come back with the network", async ({ page, context, openBooks }) => {
  await openBooks({ transactions });
  await goTo(page, "Reports");
  await expect(button(page, "Export")).toBeEnabled();
  await context.setOffline(true);
  await expect(text(page, "Exporting needs a connection.")).toBeVisible();
  await expect(button(page, "Export")).toBeDisabled();
  await expect(button(page, "For accountant")).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, "Export")).toBeEnabled();
});

test.describe("in French", () => {
  test.use({ locale: "fr-CA" });

  test("words are French, while numbers and the nine headers stay as they are", async ({ page, openBooks }) => {
    await openBooks({ transactions });
    await goTo(page, "Rapports");
    await field(page, "Année d’imposition").selectOption("2026");
    expect((await download(page, "Exporter")).rows[0]).toContain("date,description,category,formLine");
    const { rows } = await download(page, "Comptable");
    expect(rows).toEqual(expect.arrayContaining(["Total des déductions,253.00", "Votre revenu net,-253.00,9946"]));
    expect(rows).toContainEqual(
      expect.stringMatching(/^2026-10-05,Café Noël,Repas.*,40\.00,Sortie,Cash and other,.*,'@client$/),
    );
  });
});
