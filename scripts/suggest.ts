// Reads descriptions from standard input, one a line, and prints the suggested category id, or "-", for each.
import { createInterface } from "node:readline";
import { suggestCategory } from "@tracker/core/categories/suggest";

createInterface({ input: process.stdin, crlfDelay: Infinity }).on("line", (description) => {
  console.log(suggestCategory(description) ?? "-");
});
