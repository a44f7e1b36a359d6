import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const steps = [];

afterEach(async () => {
  for (const step of steps.splice(0).reverse()) await step();
  jest.restoreAllMocks();
});

/** Steps run after the current test, last first. */
export const afterThisTest = (step) => void steps.push(step);

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "tracker-test-"));
  afterThisTest(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
