import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { figuresOfCase } from "@tracker/core/reports/worked-case";

const folder = join(__dirname, "fixtures/tax-cases");
const names = readdirSync(folder);
const read = (name) => JSON.parse(readFileSync(join(folder, name), "utf8"));

function runFigures(files, TZ = "UTC") {
  const options = { cwd: join(__dirname, "../.."), env: { ...process.env, TZ }, encoding: "utf8" } as const;
  const run = spawnSync(process.execPath, ["--import", "tsx", "scripts/figures.ts", ...files], options);
  const printed = run.stdout.split("\n").filter(Boolean);
  return { ...run, figures: printed.map((line) => JSON.parse(line)) };
}

test.each(names)("%s is right to the cent", (name) => {
  const { expected, ...workedCase } = read(name);
  expect(figuresOfCase(workedCase)).toEqual(expected);
});

test.each(["America/Vancouver", "America/St_Johns"])("the command gives the same figures in %s", (zone) => {
  const files = names.map((name) => join(folder, name));
  expect(runFigures(files, zone)).toMatchObject({ status: 0, figures: names.map((name) => read(name).expected) });
});

test("the command names each bad file and its fault, and still figures the good ones", () => {
  const scratch = mkdtempSync(join(tmpdir(), "figures-"));
  const good = read("core-office.json");
  const contents = {
    "cut.json": '{"today":',
    "negative.json": JSON.stringify({ ...good, transactions: [{ ...good.transactions[0], amountCents: -5 }] }),
    "notepad.json": `\uFEFF${JSON.stringify(good)}`,
  };
  for (const [name, text] of Object.entries(contents)) writeFileSync(join(scratch, name), text);
  const run = runFigures([...Object.keys(contents), "absent.json"].map((name) => join(scratch, name)));
  rmSync(scratch, { recursive: true });

  expect(run).toMatchObject({ status: 1, figures: [good.expected] });
  expect(run.stderr).toContain("cut.json: not valid JSON");
  expect(run.stderr).toContain("negative.json: transactions.0.amountCents: must be above zero");
  expect(run.stderr).toMatch(/absent\.json: .*no such file/);
});
