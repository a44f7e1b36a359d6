// Prints one line of JSON for each worked case. docs/figures.md describes the files.
import { readFileSync } from "node:fs";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { figuresOfCase } from "@tracker/core/reports/worked-case";

const files = process.argv.slice(2);
if (!files.length) {
  console.error("Usage: npm run -s figures -- FILE...");
  process.exitCode = 2;
}

for (const file of files) {
  try {
    console.log(JSON.stringify(figuresOfCase(JSON.parse(legacyHookDecode(readFileSync(file))))));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    console.error(`${file}: ${error instanceof SyntaxError ? `not valid JSON (${reason})` : reason}`);
    process.exitCode = 1;
  }
}
